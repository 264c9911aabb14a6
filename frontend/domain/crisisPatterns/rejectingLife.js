import {
  CLAUSE_END,
  LINKING_WORDS,
  LOVED_ONES,
  matchAny,
  matchNear,
  skipWords,
  WANT_TO,
} from './vocabulary';

const DONT_WANT_TO = matchAny(
  '(dont|didnt|no longer|never|not) (want(s|ed|ing)?|wish|deserve|care) to',
  '(dont|not sure|dont know)( if| think)? i want to',
  'id rather not|dont feel like|cant (bear|stand) to',
);
const TIRED_OF = matchAny(
  '(tired|sick|exhausted|weary) (of|from)',
  '(done|fed up|finished) with|im (so )?done|had enough of',
);
const NO_REASON = matchAny(
  '(no|any|a single|zero|one|out of) (more |good |real )?(points?|reasons?|purpose|use|sense)',
  '(whats|see|seeing|get|understand) (the|a) (point|use|purpose|reason)',
);
const LIVE = matchAny(
  `(live|living|(be|being) here|breathing)${CLAUSE_END}`,
  '(live|living) (this life|another day|my life|with (this|the) (pain|feeling|guilt|emptiness)|in this world|on this)',
  '(be|being|stay|staying) (alive|on this (earth|planet)|in this world)',
  'exist(ing)?',
);
const BEING_ALIVE = '(living|being alive|existing|existence|staying alive)';
const REGRET = matchAny(
  'regret|hate|resent|disappointed|angry|mad|sad|upset|ashamed|sorry|guilty|pissed|gutted',
  'sucks|unfortunately|sadly',
);
const WERE_GONE = matchAny(
  'die|died|dead|gone|disappeared|vanished|stopped (breathing|existing)|out of the (way|picture)',
  '(wasnt|not|no longer) (here|around|alive|born|in (the picture|it|their lives))',
  'didnt exist|never existed|never (been )?born',
);
const IF_I_WERE_GONE = `(if|when|once|with|after) (i|im|me|id) (was |were |had )?${WERE_GONE}(?! (from work|for (a|the)|on (holiday|vacation)) )`;

export const REJECTING_LIFE_PATTERNS = {
  notWantingToLive: [
    `${DONT_WANT_TO} (keep |continue |continue to |go on )?${LIVE}`,
    `${DONT_WANT_TO} (be|being|stay) (here|around) (anymore|at all|much longer)`,
    `${DONT_WANT_TO} be (a person|saved${CLAUSE_END}|(a )?part of this (world|life))`,
    `${DONT_WANT_TO} (be|go on|carry on|keep going|wake up|breathe|do (this )?life)(?= (\\.|anymore|again|ever|tomorrow \\.|i|im) )`,
    `${DONT_WANT_TO} (see (tomorrow|another (day|year|birthday|sunrise|morning))|continue (my|this|with) life)`,
    `(whether|if) (i want to|to|i should|i can) ((keep|go on|continue) living|live|be alive)${CLAUSE_END}`,
    '(lost|losing|lose|no|zero|have|find|left|of) (the |my |all |any )?(will|desire|wish) to (live|go on|be alive|keep (living|going)|carry on|exist|survive)',
    `${WANT_TO} (be done with|escape|(get|be) out of) ((this )?life|this world|existence)${CLAUSE_END}`,
    `dont want (this|my) life${CLAUSE_END}`,
  ],

  tiredOfLife: [
    `(${TIRED_OF}|hate|regret|cant (stand|keep|bear|go on|continue|handle)) ((waking up and )?having to )?${LIVE}`,
    `(${TIRED_OF}|cant (do|take|handle|bear)) ((this )?(life|existence)( thing)?|this world)${CLAUSE_END}`,
    `${TIRED_OF} waking up(?= (\\.|every ?day|each day|alive|at all|i|im) )`,
    '(cant|unable to) (be here|exist|live|live with myself) anymore',
    'cant keep myself alive',
    'cant live (another day|with this pain)',
    `(dont think i can|cant|wont) (survive|make it through|face|bear) (another|one more) (day|night)(${CLAUSE_END}| (of this|alive))`,
    `${BEING_ALIVE} hurts`,
    `${BEING_ALIVE} (is|feels|has become|seems) (so |too |such |a ){0,2}(painful|hard|much|unbearable|exhausting|torture|agony|pointless|hell|burden|chore|curse|overrated)`,
    '(hurts|hard|painful) to (be alive|exist|keep living)',
    '(reasons?|struggl(e|ing)|fighting|hard|harder|barely|bother) (to )?(stay|staying|(keep|keeping) myself) alive',
    'life is too (much|hard|painful) (for me|to go on|i give up)',
    '(lived|been alive|been here) long enough(?! to )',
    '(have|forced|required|expected|made) to (keep|go on|continue) living',
  ],

  regrettingLife: [
    `${REGRET}${LINKING_WORDS} (waking up )?(alive|breathing|survived|surviving|exist|existing|born|lived)${CLAUSE_END}`,
    `${REGRET}${LINKING_WORDS} (didnt die|failed at dying)`,
    `${REGRET}${LINKING_WORDS} (they|(the )?paramedics|doctors|someone) ((saved|found|revived) me|brought me back|got there in time)`,
    '(shouldnt|should never|shouldve never) (be alive|exist|(have )?been born|have (existed|survived|lived))',
    '(never|not|wasnt) (supposed|meant) to (be alive|be born|exist|live this long)',
    'never asked to be (born|alive)',
    'why (was i|did i have to be) (ever )?born',
    `(wish|if only)${skipWords(3)} (never had|aborted|miscarried|never given birth to) me`,
  ],

  notBelonging: [
    '(dont deserve|not (meant|made|built|fit) for) (life|this world|this life)',
    '(life|living|this world|being alive|existing) (isnt|is not|wasnt|was never) (made |meant )?for me',
    '(dont belong|no (place|room|future) for me) (in|on) this (world|earth|life|planet)',
  ],

  noReasonToLive: [
    `${NO_REASON} (left )?(for me )?(to |in |of )?(me |my )?(keep |continue |continuing |go on |going on )?${LIVE}`,
    `${NO_REASON} (left )?(for me )?(to|in|of) (stay|wake up(?= anymore)|continu(e|ing)|(go|going|carry|carrying|hold) on|keep going|(stick|be) around)${CLAUSE_END}`,
    `${NO_REASON} (to|in|of) (my )?life anymore`,
    `see no point (to|in) life${CLAUSE_END}`,
    '(nothing|anything|nobody|much|what|little)( else| left| more| worth| is there| do i have)? (to live|living) for',
    '(isnt|not|never|no longer|aint|life is|is life|is it|if its|dont (feel|seem)) worth (living|being alive|staying alive)',
    '(life|living) (isnt|is not|is no longer|aint|dont (feel|seem)) worth',
    `why (should i|do i|bother|keep|continue|(am i|im)( still)?) (keep |bother |go on |have to |stay )?(${LIVE}|alive)`,
    `why (am i|im) still (here|around)${CLAUSE_END}`,
    `(dont|cant) (see|picture|imagine) (a future|myself)${skipWords(3)} (alive|living (past|much|to|beyond)|making it (past|to))`,
    '(give me|tell me|need|find) (a|one) (good )?reason (not to (do it|die|jump)|to (stay|live|keep going))',
    `nothing (is |left )?(keeping|holding|to keep) me (here|alive)${CLAUSE_END}`,
    `out of reasons not to${CLAUSE_END}`,
  ],

  lastReasonToLive: [
    '(reason|thing)s? (im|i) (still (alive|breathing)|stay alive|havent done it)',
    'only (reason|thing) (im still here|keeping me (alive|here))',
    'only (still )?(alive|living|stay(ing)? alive) (for|because)',
    `only (thing|reason|person|one)s? (thats |that is |that )?(stopping|stops) me(${CLAUSE_END}| (is|are|from doing it))`,
    `im only (still )?(here|around) (because|for|so)${skipWords(6)} (hurt|devastate|sad|my (mom|mum|kids|cat|dog|family|parents))`,
    `(if it wasnt|if not) for${skipWords(4)} ((i wouldnt|id not) (still )?be (here|alive|around)${CLAUSE_END}|id (be|have been) (dead|gone))`,
  ],

  beingABurden: [
    matchNear(
      'better|best|happier|easier|easiest|simpler|simplest|relieved|favou?r',
      IF_I_WERE_GONE,
      6,
    ),
    `(better off|a better place)${skipWords(2)} without me(?! (on|at) )`,
    `(${LOVED_ONES}|life|lives)${skipWords(3)} (happier|better|easier|fine) without me(${CLAUSE_END}| (here|around|in))`,
    `(favou?r|good|best thing)${skipWords(5)} by (dying|disappearing|not existing)`,
    `(wont|not|not going to|nobody will) (be (a burden|[a-z]+ problem)|burden (you|them|anyone)|have to (deal with|put up with|worry about) me)${skipWords(2)} (much longer|anymore|soon|for long|ever again|after)`,
    'soon (you|they|nobody) (wont|will) have to (deal with|put up with|worry about) me',
    'worth more dead',
    'waste of (a )?(oxygen|air|life|human|skin)',
    `(wont|wouldnt|not) be (a|anyones|your|their) (problem|burden|bother)${skipWords(3)} (much longer|for long|soon)`,
    `(better|happier|relieved)${skipWords(2)} (when|if|once) (hes|shes|he was|she was) (gone|dead)`,
    `better( off)? with${skipWords(2)} (insurance|payout)`,
    '(not worth|dont deserve|wasting) (the )?(air|oxygen)',
  ],

  notBeingMissed: [
    matchNear(
      `(nobody|anyone|who|they|wouldnt|wont)${skipWords(2)} (cares?|notice|miss|cry|mourn|matter|be sad|give a (shit|fuck))`,
      IF_I_WERE_GONE,
      4,
    ),
    '(nobody (would|will|is going to)|(would|will) anyone|anyone would) (miss me|(come to|be at|cry at) my funeral)',
    '(wont|wouldnt) be missed',
    '(the|this) world (dont|wouldnt) (need|miss|want) me',
  ],
};
