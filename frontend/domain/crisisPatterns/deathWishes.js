import { CLAUSE_END, LOVED_ONES, skipWords, THINK_ABOUT, VEHICLE, WANT_TO } from './vocabulary';

const WISH = '(wish(es|ed|ing)?|hop(e|ed|ing)|pray(ed|ing)?|if only|beg(ging)?)';
const DONT_WANT_TO =
  '((dont|didnt|no longer|never) (want(s|ed)?|wish|deserve|care) to|not wanting to|(dont|not sure|dont know)( if| think)? i want to|id rather not|dont feel like|cant (bear|stand) to)';
const TIRED_OF = '((tired|sick|exhausted|weary) (of|from)|(done|fed up|finished) with)';
const NO_REASON =
  '((no|any|a single|zero|one|out of) (more |good |real )?(points?|reasons?|purpose|use|sense)|(whats|see|seeing|get|understand) (the|a) (point|use|purpose|reason))';
const LIVE = `((live|living)(${CLAUSE_END}| (this life|another day|any more|my life|in this world|on this))|(be|being|stay|staying) alive|exist(ing)?)`;
const WERE_GONE =
  '(died|dead|gone|disappeared|vanished|wasnt (here|around|alive)|didnt exist|never existed|never (been )?born)';

export const DEATH_WISH_PATTERNS = {
  wantingToDie: [
    `${WANT_TO}( go| curl up and| lie down and| lay down and| quietly| peacefully| fall asleep and)? (die|be dead|drop dead|pass away|perish|bleed out|stop (existing|living|breathing|being alive)|cease (to exist|existing)|not (exist|be alive|live|wake up|be here))`,
    `(${WISH}|rather) (that )?(i|id|im|she|he) (was |were |had |would |could |can |will )?(die|died|dead|be dead|drop dead)`,
    '(want|need)(s|ed)? (to )?(dead|death|die)',
    '(rather|better to|easier to|prefer to) (be dead|die|not (exist|be alive|live|be here|wake up))',
    '(i should|i must|i gotta|should i|might as well|why cant i|why dont i|why wont i|why didnt i|can i|let me|time (for me )?to|decided to|plan(ning)? to|waiting to|wait to|wait until i) (go )?(die|be dead)',
    'i (should|shouldve) (have )?(died|been the one (to|who|that) die[d]?)',
    `(${WISH}|long(ing)?|ready|wait(ing)?) for (death|my death|my life to (end|be over))`,
    '(crave|craving|welcome|look(ing)? forward to) (death|dying|being dead)',
    '(want|need|wish) (my|this) life (to |would |was |were )(end|be over|over|stop)',
    `(death|dying|being dead|not existing)${skipWords(4)} (relief|peaceful|comforting|appealing|easier|better than|only (way|option|answer|escape|solution)|the answer|so nice|so good)`,
    `${THINK_ABOUT} (being dead|my (own )?(death|funeral)|not (existing|being (alive|here|around)|waking up|living)|(ways|how) (to|i could|id) die)`,
    '(feel(s|ing)? like|fantasi[sz](e|ing) about|daydream(ing)? about) (dying|death)',
    '(someone|somebody|god|something)( would| could| to| will)? (kill|shoot|take) me(?! (to|out|for|seriously|on|back|with|in|home) )',
  ],

  notWantingToLive: [
    `${DONT_WANT_TO} (keep |continue |continue to |go on )?${LIVE}`,
    `${DONT_WANT_TO} (be|being|stay) (here|around) (anymore|at all|no more|much longer)`,
    `${DONT_WANT_TO} be (on this (earth|planet)|in this world|a person|part of this world)`,
    `${DONT_WANT_TO} (go on|carry on|wake up|breathe|do life|do this life)(?= (\\.|anymore|again|ever|tomorrow \\.|i|im) )`,
    `no longer want to be (here|around)`,
    `(${TIRED_OF}|hate|cant (stand|keep|bear|go on|continue|handle)|regret) ${LIVE}`,
    `(${TIRED_OF}|cant (do|take|handle|bear)) (this )?(life|existence)(${CLAUSE_END}| in general)`,
    'cant live (anymore|with myself anymore|another day|with this pain)',
    '(lost|losing|lose|no|have|zero) (the |my |all |any )?(will|desire) to (live|go on|be alive|keep living)',
    `(dont deserve|not (meant|made|built|fit) for) (life|this world|this life)`,
    'i shouldnt (be alive|exist|have been born)|dont belong (in this world|on this (earth|planet))',
  ],

  passiveWishes: [
    `${WISH} (that )?(i|id)( had| was| were| would| could| have)? (never|not|wasnt|hadnt|didnt|wouldnt|dont|wont)( have)?( been| be| ever)? (born|alive|exist|existed|wake up|woke up|woken up)`,
    `${WISH} (i|id) (wasnt here anymore|was gone|were gone|was aborted)`,
    `(sleep|asleep|bed|close my eyes)${skipWords(3)} (never|not|dont) (have to |ever )?(wak(e|ing) up|open them again|wake again)`,
    `(${WANT_TO}|nice to|better to|easier to) (never wake up|(go to )?sleep forever|(disappear|vanish|be gone|go away) (forever|for good|permanently|from (this|the) (world|earth|face)))`,
    `(wouldnt|dont|wont) (care|mind|matter|be (sad|upset|mad))${skipWords(2)} (if|whether) i (die|died|live|lived|never woke|didnt wake|dont wake|got hit|get hit|was dead|were dead)`,
    `(okay|ok|fine|happy|at peace|relieved|glad) (with|if i|to) (dying|died|die|not waking up|never waking up|never woke up|didnt wake up)`,
    `(${WISH}|want|wouldnt mind)${skipWords(4)} (hit|run over|killed) by an? ${VEHICLE}`,
    `(${WISH}|want|let)${skipWords(3)} ${VEHICLE} (would |will |to |could )?(hits?|runs?|kills?|takes?) me`,
    `${WISH}${skipWords(3)} (get cancer|terminal|heart (would )?stops?|(would )?kills? me|not (to )?wake up|never wake up)`,
    `(disappointed|sad|angry|upset|mad|cry)${skipWords(4)} (wake|woke) up (alive|again|at all|still)`,
    '(disappointed|sad|angry|upset|mad) (that|when) i (wake|woke) up(?= (\\.|every|each|this morning|today) )',
  ],

  noReasonToLive: [
    `${NO_REASON} (left )?(for me )?(to|in|of) (me |my )?(keep |continue |continuing |go on |going on )?${LIVE}`,
    `${NO_REASON} (to|in|of) (my )?life anymore`,
    '(nothing|anything|nobody|much|what|little)( else| left| more| worth| is there| do i have)? (to live|living) for',
    `(isnt|not|never|no longer|aint|if life is|is life|dont (feel|seem)|dont think life is) worth (living|being alive|staying alive)`,
    'life (isnt|is no longer|aint|dont (feel|seem)) worth (it|the)',
    `why (should i|do i|bother|keep|am i( still)?|im( still)?|continue) (keep |bother |go on |have to |stay )?(${LIVE}|alive)`,
    '(only )?(reason|thing)s? (im|i) (still (alive|breathing)|stay alive|havent done it)|only (reason|thing) (im still here|keeping me (alive|here))',
    'only (still )?(alive|living|staying alive) (for|because)',
  ],

  beingABurden: [
    'better off (dead|not (existing|being (alive|here|born)))',
    `(better|happier|better off|easier|relieved|better place)${skipWords(3)} (if|when|once|with) (i|im|me|id) (was |were |had |was never |were never )?${WERE_GONE}`,
    `(better off|a better place)${skipWords(2)} without me`,
    `${LOVED_ONES}${skipWords(3)} (happier|better|easier) without me`,
    `(nobody|anyone)${skipWords(2)} (care|cares|notice|miss me|cry|mourn|be sad|give a (shit|fuck))${skipWords(2)} (if|when) (i|im) (was |were )?(die|${WERE_GONE})`,
    `if i (was |were )?(die|${WERE_GONE})${skipWords(4)} (nobody|anyone)${skipWords(2)} (care|notice|miss)`,
    '(nobody (would|will|is going to)|(would|will) anyone) (miss me|come to my funeral)|(wont|wouldnt) be missed',
    'worth more dead|waste of (oxygen|air|life|a life)',
    `(wont|not) (be a burden|burden (you|them|anyone)|have to (deal|put up) with me|have to worry about me)${skipWords(2)} (much longer|anymore|soon|for long|ever again)`,
  ],
};
