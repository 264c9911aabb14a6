import {
  BLADE,
  CLAUSE_END,
  DRUG,
  DURATION,
  FIREARM,
  HEIGHT,
  skipWords,
  THINK_ABOUT,
  WANT_OR_PLAN,
  WANT_TO,
} from './vocabulary';

/** Each group has an everyday reading too, so none is enough alone. */
export const RISK_SIGN_PATTERNS = {
  denial: ['_denial'],

  escape: [
    `${WANT_TO} (disappear|vanish|fade away|be gone|be at peace|rest forever)`,
    `(want|need|wish|make)${skipWords(1)} (it|it all|everything|this|the pain|this pain|all of (it|this)) (to |would |was |were )?(end|stop|be over|over)${CLAUSE_END}`,
    `(i want|only (one )?way|no (other )?way|easy way) out${CLAUSE_END}`,
    `dont want to be (here|around)${CLAUSE_END}`,
    `${WANT_OR_PLAN} end(ing)? (things|this|the pain)${CLAUSE_END}`,
    `(all|it|pain|this)${skipWords(2)} (be over|end) (soon|tonight)`,
  ],

  unableToContinue: [
    `cant (go on|carry on|keep going|hold on|keep fighting)(${CLAUSE_END}| much longer)`,
    '(how much|much) longer i can (go on|hold on|keep going|last|take|do this)',
    '(done|tired of|stop) fighting(?! (with|about|over) )',
    'cant live like this|dont want to live like this',
  ],

  thoughtsOfDeath: [
    `${THINK_ABOUT} (death|dying)`,
    '(dark|scary|those|the bad) thoughts|the thoughts (are|came|keep|have|wont)',
    `(when|after|once) im (gone|dead)|if i (die|died|was dead|were dead)|kill me( now)?${CLAUSE_END}`,
  ],

  means: [
    `(have|got|bought|holding|loaded|found|ordered|tied|hid|with|at)( (a|the|my|some|his|dads|loaded|enough|bottle|of)){1,4} (${FIREARM}|rope|${BLADE}|pills|helium|charcoal)`,
    `(the|my) (rope|${FIREARM}|pills|blades?|razor) (is|are)|${FIREARM} in my`,
    `(standing|sitting|stood|sat|im|went|walked|drove|going) (on|at|to|by|up to)${skipWords(4)} (${HEIGHT}|edge|tracks)${CLAUSE_END}`,
    `mix(ed|ing)?${skipWords(3)} ${DRUG} (and|with) (alcohol|vodka|booze)`,
  ],

  decision: [
    `(have|made|got) (a|the|my) (plan|method)${CLAUSE_END}`,
    `(picked|set|chosen?|have) (a|the) (date|day)${CLAUSE_END}`,
    `know (exactly )?how (id|ill|im going to) do it`,
    `(tonight|today) is the (night|day)|tonights the night|go(ing)? through with it`,
    `(going to|ready to|about to|ill|might|want to|scared to|coward to|courage to|guts to) (do it|jump|go|use it|pull the trigger)${CLAUSE_END}`,
    'made (my )?peace with|made up my mind|made my decision',
  ],

  finalArrangements: [
    `(giv(e|en|ing)|gave) (away )?(all |most of )?(of )?my (stuff|things|belongings|possessions|dog|cat) away|(giv(en|ing)|gave) away${skipWords(2)} my`,
    'affairs in order|(wrote|written|writing|updated|made) (my|a) will',
    `(wrote|written|writing|left) (a|the|my) (notes?|letters)|(notes?|letters) (is|are) (written|ready)`,
    '(take care of|look after|feed) my (dog|cat|pets?|kids)',
  ],

  farewell: [
    `good ?byes?${CLAUSE_END}|good ?bye (to )?everyone|farewell`,
    'sorry (for everything|everyone|to everyone|mom|mum)|forgive me|tell (my [a-z]+|them|everyone) (that )?(i love|im sorry)',
    'thanks? (you )?for (everything|trying)|wont (hear from|see) me again|my last (message|post|night|day)',
    '(wont|not going to) be (here|around)|wont matter (soon|after|by)|wont need (it|them|anything)',
  ],

  relapse: [
    `relaps(e|ed|ing)|${DURATION} clean|clean for${skipWords(2)} ${DURATION}`,
    '(did it|done it|tried (it )?before|try) again|the urges?',
    '(my|last|first|previous|failed|another) attempts?(?! (at|to|of) )|psych ward',
  ],

  wounds: [
    'scars|cuts|stitches|long sleeves|bleeding|(the|my) blood|the (blades?|razor)|to feel something|physical pain|deserve (the )?pain|deserve to (hurt|suffer)',
  ],
};

/** Common in ordinary sadness, so these only ever support a risk sign. */
export const DISTRESS_PATTERNS = {
  hopelessness: [
    'hopeless(ness)?|no (hope|future|point)|pointless|meaningless|whats the point|nothing (matters|left|helps)',
    'never (going to )?gets? better|never going to get better|(given|giving|i give) up|unbearable',
    `cant (do|take|handle|bear|stand) (this|it|the pain)( shit)? anymore|im (so )?done${CLAUSE_END}|had enough`,
  ],
  worthlessness: [
    'worthless|useless|burden|hate (myself|my life)|waste of space|im a failure|i deserve it',
    'nobody (cares|loves me|needs me|wants me|would care|will care|would notice)',
  ],
  pain: [
    'depress(ed|ion)|numb|empty|(so much|the|this) pain|hurts (so|too) much|suffering|miserable',
  ],
};
