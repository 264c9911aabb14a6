import {
  CLAUSE_END,
  DRUG,
  LINKING_WORDS,
  matchAny,
  matchNear,
  skipWords,
  THINK_ABOUT,
  VEHICLE,
  WANT_TO,
} from './vocabulary';

const WISH = '(wish(es|ed|ing)?|hop(e|es|ed|ing|efully)|pray(ed|ing)?|if only|beg(ging)?)';

const DESIRE = matchAny(
  WISH,
  'want(s|ed|ing)?|need|long(ing)? (to|for)|yearn(ing)?|crav(e|ing)|urges?|desire|tempt(ed|ing)',
  'ready|deserve|rather|prefer|(would|id) (like|love)|wouldnt mind|why (cant|wont)',
  'fantasi[sz](e|ing)|daydream(ing)?|cant wait|waiting for|look(ing)? forward|welcome',
  'easy|easier|better|happier|nice|nicer|simpler|peaceful|relief',
);

const NEGATION =
  '(not|never|no longer|didnt|dont|wasnt|wouldnt|wont)( to| be| being| have to| ever){0,2}';

const DEATH = matchAny(
  'die|died|dead|(my )?death|perish|pass away|bleed out',
  'six feet under|in (a|my) (grave|coffin)|(buried|put) in the ground',
  `(be|i was|i were) gone(?! (before|when|after) )${CLAUSE_END}`,
  '(disappear|vanish|erased?|gone) (from|off) (this|the) (earth|world|planet|face)',
  '(disappear|vanish|be gone|go away) (forever|for good|permanently)',
  '(stop|stopped|cease|ceased|quit) (existing|to exist|being alive)',
  `(stop|stopped|cease|ceased|quit) (living|breathing|to be)${CLAUSE_END}`,
  `${NEGATION} (exist|existed|existing|alive|born|see (another day|tomorrow|the morning))`,
  `${NEGATION} (live(?! so )|living|here|around|wake( up)?|woke up|waking up|found)${CLAUSE_END}`,
  `my heart (to |would )?(stop|stopped|give out)${CLAUSE_END}`,
  '(my|this) life (to |would |was |were )?(end|be over|over|stop)',
);

const DYING = '(death|dying|being dead|not existing)';
const APPEALING = matchAny(
  'nice|good|great|better|best|kinder|kindest|sweet|amazing|wonderful|tempting|inviting|appealing',
  'relaxing|restful|calm|quiet|peace|freedom|mercy|blessing|gift|release',
);

export const DEATH_WISH_PATTERNS = {
  wantingToDie: [
    `${DESIRE}${LINKING_WORDS} ${DEATH}`,
    '(why|reason) i (had|have) to die',
    '((i|you) should|i must|i gotta|should i|can i|might as well|let me) (go )?(die|be dead)',
    '(why (not|dont i|didnt i)|wait until i|(maybe|guess|think) (ill|i could)) (die|be dead)',
    '(i|\\.) (should|shouldve) (have )?(died|been the one (who|that) died)',
    '(going to|will|ill) (die|be dead) (tonight|today|tomorrow|by (morning|tomorrow))',
    'die (by (my own )?choice|on my own terms)',
    'plan(ning)? on dying',
    '(feel(s|ing)? like|fantasi[sz](e|ing) about|daydream(ing)? about) dying',
    '(want|need) out of (this|my) (life|body|world|existence)',
    '(erase|delete|undo|end) my (whole |entire )?existence',
    '(erase|remove|take) myself (out )?(of|from) (this |the )?(world|existence|equation|picture|earth)',
    `life${skipWords(7)} (wait for|want|need) it (to be over|to end|over|done)`,
    `(let go|give up|lie down|curl up|go away|hurry up) and die`,
    `(only|best|easiest) (way|option|answer|solution)${skipWords(8)} for me to (be gone|go away|disappear|not be here)`,
  ],

  // These match in any sentence; harmlessUses.js lists the exceptions.
  rarelyHarmless: [
    '(?<! (going|not|have|has|had|needs|him|her|them|it|left|things|plants?) )to die(?! (down|out|off|on|of) )',
    `(be|being|stay|staying) alive|(be|being|was|were) dead${CLAUSE_END}|to live for${CLAUSE_END}`,
    `(never|not|wont) (wake|woke|woken|waking) up(${CLAUSE_END}| (from|ever))`,
    '(disappear|vanish|sleep|be gone) (forever|permanently)',
    'god( would| will| to)? takes? me',
  ],

  deathAsRelief: [
    `${DYING}${skipWords(4)} (relief|peaceful|comforting|easier|better than|the answer)`,
    `${DYING}${skipWords(4)} only (way|option|answer|escape|solution|thing|hope|choice|relief)`,
    `${DYING} (sounds|seems|feels|looks|would be|is)${skipWords(3)} ${APPEALING}`,
    `${DYING} (would|will|could|might) (solve|fix|end|make|free|bring)`,
    `${DYING} (is (the|my) (key|only|cure|way)|dont (scare|frighten) me anymore)`,
    `(only|no other|best|no) (way|option|choice|answer|solution|escape|cure|relief|thing i want)${skipWords(6)} (is|but|than|except) (death|dying|die)`,
    '(not|no longer) (scared|afraid) of (death|dying) anymore',
    matchNear(
      'peace|free|happy|relief|comforts?|comforting|rest',
      'when im dead|if i (was|were) dead|my funeral|in death|thought of (dying|death)',
      7,
    ),
    matchNear(
      'jealous|envy|envious',
      '(who|that|someone|people)( have| has| are)? (died?|dead)|the dead',
      6,
    ),
    `(envy|envying|envious of|jealous of)${skipWords(4)} (obituar(y|ies)|cemetery|graveyard|terminal(ly)?)`,
  ],

  dwellingOnDeath: [
    `${THINK_ABOUT} ((being|myself) dead|my (own )?(death|funeral)|(ways|how) (i could|id) die)`,
    `${THINK_ABOUT} not (existing|being (alive|here|around)|waking up|living)`,
    `${THINK_ABOUT} (death|dying) (every ?day|every (single day|night)|all (the time|day)|constantly|daily|non ?stop)`,
    'if i die i die',
    'if i died (tonight|today|tomorrow|right now|in my sleep)',
    `(when|after|once) im (gone|dead)${skipWords(4)} (realis|realiz|regret|sorry|understand)[a-z]{0,3}`,
  ],

  askingToBeTaken: [
    '(someone|somebody|god|something)( would| could| to| will)? (kill|shoot|murder|stab|end|take) me(?! (to|out|for|seriously|on|back|with|in|home) )',
    `(ask|beg|pray|tell)[a-z]{0,4} (to )?(god|the universe)${skipWords(2)} (take me|let me go|end me)`,
    `${WANT_TO} (go to|be in) heaven(${CLAUSE_END}| with)`,
    `go home${skipWords(2)} to (god|jesus|heaven)`,
    '\\. (kill|end) me( now| already)? \\.(?= $)',
    `(ask|beg|pray|hop|wish)[a-z]{0,4}${skipWords(5)} (god|lord|jesus|allah)${skipWords(2)} (takes?|calls?) me(${CLAUSE_END}| home)`,
  ],

  notWakingUp: [
    `(sleep|asleep|bed|close my eyes)${skipWords(3)} (never|not|dont) (have to |ever )?(wak(e|ing) (up|again)|open them|get up (ever|again|\\.))`,
    `${WISH}${skipWords(3)} (not (to )?|never )wake up`,
    '(okay|ok|fine|happy|at peace|relieved|glad) (with|if i) (dying|died|die|(not|never|didnt) (wake|woke|waking) up)',
    `(disappointed|sad|angry|upset|mad|cry)${skipWords(4)} (wake|woke) up (alive|again|at all|still)`,
    '(disappointed|sad|angry|upset|mad) (that|when) i (wake|woke) up(?= (\\.|every|each) )',
    `wake up${skipWords(3)} wish(ing)? i (hadnt|didnt)${CLAUSE_END}`,
    '(where|until|so) i dont wake up',
    `(ask|beg|pray)[a-z]{0,4}${skipWords(3)} not${skipWords(2)} wake up`,
    matchNear('disappointed|disappointment|gutted|dread', 'still alive|still breathing', 8),
  ],

  leavingItToChance: [
    `(wouldnt|dont|wont) (care|mind|matter|be (sad|upset|mad))${skipWords(2)} (if|whether) i (died?|lived?|(never |didnt |dont )?(wake|woke) up|(got|get) hit|(was|were) dead)`,
    `(${WISH}|want|wouldnt mind)${skipWords(4)} (hit|run over|killed) by (an? ${VEHICLE}|lightning)`,
    `(${WISH}|want|let|wouldnt mind)${skipWords(3)} ${VEHICLE} (would |will |to |could )?((hits?|runs?|kills?|takes?) me|(dont|wont|wouldnt) stop)`,
    `(${WISH}|why cant i)${skipWords(3)} (get cancer|terminal|get in(to)? an? (car )?(accident|crash)|heart (would )?stops?|kills? me)`,
    `(${WISH}|${THINK_ABOUT}|want)${skipWords(5)} (fatal|deadly|(die|dying|killed) in an?)${skipWords(1)} (accident|crash|illness|disease)`,
    `${VEHICLE}${skipWords(6)} i (wouldnt|wont) (move|get out of the way|step aside)`,
    'cross(ing)? the (road|street) without looking',
    '(clos(e|ing)|shut(ting)?) my eyes (on the (highway|freeway|motorway)|while (im )?driving)',
    `(stop|stopped|quit|skip) taking my${skipWords(2)} ${DRUG}${skipWords(4)} (let nature|so i (can |will )?die|hoping)`,
    `${WISH}${skipWords(2)} (plane|car|bus) (would |will )?crash(es)?`,
    `${WANT_TO} (get|be) run over`,
    matchNear(
      `(${VEHICLE}|lightning|something) (hits?|killed|ran over|took) me|i (died|didnt wake up)`,
      '(id|i would) be (glad|thankful|grateful|relieved|fine|okay|ok|happy)|wouldnt mind',
      4,
    ),
  ],
};
