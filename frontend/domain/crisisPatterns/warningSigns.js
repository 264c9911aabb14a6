import {
  BLADE,
  CLAUSE_END,
  DRUG,
  DURATION,
  FIREARM,
  HEIGHT,
  matchAny,
  skipWords,
  TAKE,
  THINK_ABOUT,
  WANT_OR_PLAN,
  WANT_TO,
} from './vocabulary';

/** Each group has an everyday reading too, so none is enough alone. */
export const RISK_SIGN_PATTERNS = {
  denial: ['_denial'],

  escape: [
    `${WANT_TO} (disappear|vanish|fade away|be gone|be at peace|rest forever|go away)${CLAUSE_END}`,
    `(want|need|wish|make)${skipWords(1)} (it|it all|everything|this|the pain|this pain|all of (it|this)) (to |would |was |were )?(all )?(end|stop|be over|over|go away)${CLAUSE_END}`,
    `(i want|only (one )?way|no (other )?way|easy way|a way|im) out${CLAUSE_END}`,
    `${WANT_OR_PLAN} end(ing)? (things|this|the pain)${CLAUSE_END}`,
    `(all|it|pain|this)${skipWords(2)} (be over|end) (soon|tonight)`,
    '(and|to) never (come|coming) back',
    `(cant|dont) see (another|any other|any|a) way(${CLAUSE_END}| out)`,
  ],

  absence: [
    `(not|wont|wasnt|shouldnt|no longer|never|stop)( going to| to)?( be| being)? (here|around)(${CLAUSE_END}| (for|by|next|to see))`,
    `(when|after|once|if|until) (im|i was|i were) (gone|not here)|without me${CLAUSE_END}|and im gone`,
    `(be|being|im|stay|staying|still) alive${CLAUSE_END}|my existence`,
    'this (world|earth|planet) (is|isnt|has|was)',
  ],

  ownDeath: [
    `(i|im|id|ill|me|i was|i were)( (would|will|can|should|might|going to|to|be|almost|had|have|was|soon|already)){0,3} (die|died|dead)`,
    matchAny(
      `my (own )?(death|funeral|grave|corpse)|${THINK_ABOUT} (death|dying)`,
      `kill me( now)?${CLAUSE_END}`,
    ),
  ],

  unableToContinue: [
    `cant (go on|carry on|keep going|hold on|keep fighting|continue)(${CLAUSE_END}| much longer)`,
    '(how much|much) (longer|more) i can (go on|hold on|keep going|last|take|do this)',
    '(done|tired of|stop) fighting(?! (with|about|over) )|losing (the|this|my) (fight|battle)',
    matchAny(
      'cant live like this|dont want to continue|dont want to (live like this|do this anymore)',
      'done with (everything|it all|all of it)',
    ),
    '(point|use) (of|in) (going on|carrying on|continuing|anything|any of this|it all)',
    'make it (through|to) (the night|tonight|morning)|not sure i want to \\.',
  ],

  darkThoughts: [
    '(dark|darker|scary|those|bad) thoughts|(the|these) thoughts (are|came|keep|have|wont)',
    'do(ing)? something (stupid|bad|drastic|dumb)|dont (feel safe|trust myself)',
  ],

  means: [
    `(have|has|got|bought|buy|buying|holding|loaded|found|ordered|tied|hid|keep|with|at)( (a|the|my|some|his|dads|loaded|enough|bottle|of)){1,4} (${FIREARM}|rope|${BLADE}|helium|charcoal|pills (in|here|right|with))`,
    '(have|got) (all )?(these|those|enough) pills',
    `${THINK_ABOUT} (the|that|my|those) (${FIREARM}|rope|${BLADE}|pills|bridge|train|tracks|roof)(${CLAUSE_END}| in)`,
    `(the|my) (rope|${FIREARM}|blades?|razor|pills) (is|are)|${FIREARM} in my|bought what i need`,
    `(stand(ing)?|sit(ting)?|stood|sat|im|went|walked|drove|drive|driving|going) (on|at|to|by|up to|over|past)${skipWords(4)} (${HEIGHT}|edge|tracks|platform|river)(${CLAUSE_END}| for)`,
    `mix(ed|ing)?${skipWords(3)} ${DRUG} (and|with) (alcohol|vodka|booze)`,
    matchAny(
      `${TAKE} (them all|all of them)`,
      `(bottle|pills)${skipWords(2)} (next to|beside|in front of) me`,
    ),
    matchAny(
      `(look|star)(e|ed|ing)? at (the|my|a) (${BLADE}|${FIREARM}|rope|pills)`,
      '(went|go|going|been) up (to|on) the (roof|bridge)',
    ),
    `(platform|tracks|${HEIGHT}|edge)${skipWords(14)} (step|let go|lean|climb|jump)[a-z]{0,4} (off|over|out|forward)`,
    `(stopped|quit|dont|not) (wearing|wear) (my|a) seat ?belt|dont look (when|before) (i cross|crossing)`,
  ],

  decision: [
    `(have|made|got) (a|the|my) (plan|method)${CLAUSE_END}`,
    matchAny(
      `(picked|set|chosen?|have) (a|the) (date|day|spot)${CLAUSE_END}`,
      'giv(en|ing) myself (until|till|one more)',
    ),
    `know (exactly )?how (id|ill|im going to) do it|waiting for the right (day|night)`,
    `(tonight|today) is the (night|day)|tonights the night|go(ing)? through with it`,
    `(${WANT_OR_PLAN}|(scared|coward|me|easy) to) (do it|doing it|jump|use it)${CLAUSE_END}`,
    'made (my )?peace with|made up my mind|made my decision|talk me out of it',
    'almost did it|havent told (anyone|a soul)',
    matchAny(
      `(ready|time for me|my time) to (go|leave)${CLAUSE_END}|dont have (much time|long) left`,
      'stopped making plans|wish i had the (courage|guts|balls|nerve) to do it',
    ),
    'ive decided \\.|(ways|how) (i could|id|to) do it|so (i|they|you) can do it',
    matchAny(
      '(tonight|today|this) (might|could|may|will) be it',
      `(work|build|get)(ing)? up the (nerve|courage)${CLAUSE_END}`,
    ),
    'dont try to (stop|save) me|nobody can stop me',
    'talk myself out of it|hurry (things|it) along|not long now|(know|think|feel like) im ready(?= \\.)',
    `if i did it${CLAUSE_END}|(before|when|after) i go \\.`,
  ],

  finalArrangements: [
    matchAny(
      '(giv(e|en|ing)|gave) (away )?(all |most of )?(of )?my (stuff|things|belongings|possessions|dog|cat) away',
      `(giv(en|ing)|gave) away${skipWords(2)} my`,
    ),
    matchAny(
      'affairs in order|(wrote|written|writing|updated|made) (my|a) will',
      '(life insurance|insurance money)',
    ),
    matchAny(
      '(wrote|written|writing|left) ((a|the|my) (notes?|letters)|letters)',
      '(notes?|letters) (is|are) (written|ready)|written (letters )?to (each of them|everyone)',
    ),
    '(take care of|look after) my (dog|cat|pets?|kids)',
    '(tying|tied|tidying|tie) up (my |some )?loose ends',
    'who (would|will|is going to) find me',
    `(gave|giving|given) (my|his|her|me his|me her) (dog|cat|guitar|car|savings|[a-z]+ collection)`,
    'passwords|beneficiary|everything (is )?(sorted|arranged|in order|in place)',
    '(wrote|written|finished) the (letters|notes)|(wont|dont|not) blame (himself|herself|themselves|yourself)',
  ],

  farewell: [
    matchAny(
      `\\. good ?bye|my good ?byes|to say good ?bye${CLAUSE_END}`,
      'good ?bye (to )?everyone|farewell',
    ),
    matchAny(
      'sorry (for everything|everyone|to everyone|mom|mum)|forgive me',
      'tell (my [a-z]+|them|everyone) (that )?(i love|im sorry)',
    ),
    matchAny(
      'im (so )?sorry( \\.)? i love you|love you all|thanks? (you )?for (everything|trying)',
      'wont (hear from|see) me again|my last (message|post|night|day)(?! (at|of|in) )',
    ),
    'wont matter (soon|after|by)|wont need (it|them|anything)',
    '(wasnt|isnt|not) (his|her|their|your|anyones) fault',
    'said good ?bye to (me|everyone|us)|know i was here',
  ],

  earlierAttempts: [
    matchAny(
      '(my|last|first|previous|failed|another) attempts?(?! (at|to|of) )|psych ward',
      'wont fail (again|this time)',
    ),
    `(tried|attempted) (it )?(once|twice|[a-z0-9]+ times)${CLAUSE_END}`,
  ],

  relapse: [`relaps(e|ed|ing)|${DURATION} clean|clean for${skipWords(2)} ${DURATION}`],

  seekingPain: [
    matchAny(
      '(my|the|these) (cuts|blades?|razor)|to feel (something|anything)|physical pain',
      'like (how|that|when) it hurts',
    ),
    'deserve (the pain|pain|to (hurt|suffer|be in pain))|punish(ing)? myself',
  ],
};

/** Words that add to other evidence. */
export const CONTEXT_PATTERNS = {
  death: ['(could|would|will|and|or) (die|dead)|dying|death|be dead'],
  finality: [
    'permanently|for good|forever|ever again|one last|last time|this time|much longer|by choice',
    'could be done|know the (code|combination)|trains? (runs?|comes?)|at the end \\.|why not',
    'last one|nobody is home|home alone|picked out|my sign|drift off|all of it|in the garage',
    'no other (option|choice)|last (day|night|meal)|the last one|one final|funeral|in heaven|up there',
  ],
  rehearsal: [
    `wonder(ing)?( what itd| how itd| what it would| how it would| if it would|${CLAUSE_END})`,
    'didnt do it|(chicken|back)(ed|ing) out|thinking about it|everything ready|rehears(e|ed|ing) it|it would be enough',
  ],
  calm: [
    '(feel|felt|strangely|oddly|weirdly) (peaceful|at peace|calm now|relieved|lighter)|(strangely|oddly|weirdly|eerily) calm',
  ],
  wounds: ['scars|stitches|sleeves|hoodie|bleed(ing)?|blood|bandages?|my (arms?|thighs?|wrists)'],
  urges: ['the urges?|urges|tempt(ed|ing)|did it again|so easy to|how easy'],
  bereaved: [
    '(would|will|theyd|theyll|shed|hed) (be (sad|devastated|fine|relieved)|get over it|move on|miss me)',
    `find(s|ing)? me${CLAUSE_END}|(leave|leaving|make) a mess`,
  ],
  opportunity: [
    '(until|when|once) (my )?(parents|everyone|they|roommates?|wife|husband) (go|goes|leave|leaves|is|are) (away|asleep|out|gone)',
  ],
  hoping: ['hop(e|ing) (that )?something (happens|will happen)'],
  services: ['(hot|crisis |help)line|988|samaritans|crisis team|inpatient|safety plan'],
  food: ['havent eaten|(fast|fasting) for|starving|(so|too) fat|goal weight|threw up|laxatives'],
  concealment: ['(parents|nobody|they) (dont )?(knows?|noticing|notices?|find(ing)? out)'],
};

/** Common in ordinary sadness, so all of these together count as one piece of context. */
export const DISTRESS_PATTERNS = {
  hopelessness: [
    'hopeless(ness)?|no (hope|future|point|meaning|purpose)|cant anymore|pointless|meaningless',
    'whats the point|see the point',
    'nothing (matters|left|helps|changes|is ever|will ever|brings)',
    'never (going to )?gets? better|(given|giving|i give) up|unbearable',
    '(sick|tired) of (it all|everything|this|trying)',
    'cant (do|take|handle|bear|stand) (this|it|the pain)( shit)? anymore',
    `im (so )?done${CLAUSE_END}|had enough`,
  ],
  worthlessness: [
    'worthless|useless|burden|disgusting|pathetic|hate (myself|my life)|life sucks|waste of space',
    'a (failure|mistake)|i deserve it|cant (get|do) (that|anything) right',
  ],
  isolation: [
    'nobody (cares|loves me|needs me|wants me|would care|will care|would notice)',
    'have (nobody|no friends|nothing)|no friends|never had a friend|(so|all) alone',
  ],
  pain: [
    'depress(ed|ion)|numb|empty|(so much|the|this) pain|hurts? (so|too) (much|bad)|suffering',
    'miserable',
  ],
};
