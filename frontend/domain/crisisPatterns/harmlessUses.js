import { BODY_PART, SELF, skipWords } from './vocabulary';

const INJURED = `(cut|burned|burnt|burn|hurt|injured|hit|scratched|bit|stabbed|sliced|choked) (${SELF}|my ${BODY_PART})`;
const ACCIDENT =
  '(shaving|cooking|chopping|slicing|baking|gardening|ironing|lifting|running|playing|skiing|climbing|hiking|cycling|exercising|stretching|training|moving|opening|making|doing|working out|falling|(by|on) (accident|mistake)|accidentally|(at|in|during) (the )?(gym|yoga|practice|kitchen|garden)|(on|with) (the|a|an|some) (hot )?(stove|oven|pan|iron|kettle|can|tin|paper|fence|nail|branch|rock|door|curling|coffee|tea))';

/** Phrases that contain a pattern's words and mean something else. They are masked before matching. */
export const HARMLESS_PATTERNS = {
  exaggeration: [
    '(die|died|dying|dead) (of|from|with) (embarrassment|shame|laughter|laughing|boredom|cringe|cuteness|happiness|curiosity|old age|the heat)',
    '(die|died|dying) (laughing|happy|on (this|that) hill|for (a|some|that))|to die for|dying to',
    `(embarrass[a-z]+|cringe|awkward|mortif[a-z]+|funny|cute)${skipWords(2)} i (could|wanted to) (have )?die[d]?`,
    '(rather|sooner) (die|be dead) than(?! (live|keep|go on|feel|be alive|continue|wake) )',
    'kill(ing|ed)? myself (laughing|(at|in) (work|the gym|this job)|working|trying|studying|with work|(for|over) (this|that|a|my) (job|company|grade|project|deadline)|to (get|finish|meet|make|keep up|please))',
    `(sho(o)?t|shooting) ${SELF} in the foot`,
    '(like|with) a gun to my head|(like a|is a) noose',
    'los(t|ing) the will to live (in|during|with|on|waiting|doing|reading|listening|filling)',
    `overdose on (caffeine|coffee|sugar|chocolate|candy|netflix|news|cuteness|tv|carbs|social media)|(caffeine|sugar|information|cuteness) overdose`,
  ],

  figurativeInjury: [
    `cut(s|ting)? ${SELF} (some|a little|a bit of|a break|a (slice|piece)|slack|more slack|any slack|off|short|out of|loose)`,
    `burn(s|ed|t|ing)? ${SELF} out|scratch(ed|ing)? my head`,
    `drown(ed|ing)? ${SELF} in (work|books|music|tv|coffee|tasks)`,
    `(only|im only) hurting ${SELF}|hurt(ing)? ${SELF} (by|in the long run|financially|professionally)`,
    `starv(e|ed|ing) ${SELF} of`,
    '(budget|job|tax|pay|paper|staff|funding|price|hair|cold|power) cuts',
  ],

  accidents: [
    `${INJURED}( (while|when|from|badly|pretty|yesterday|today|this morning|last (night|week)|i was|a bit)){0,3} ${ACCIDENT}`,
    `(accidentally|slipped and|fell and|tripped and) ${INJURED}`,
    `(without|avoid|not) (hurting|injuring) (${SELF}|my ${BODY_PART})(?= (\\.|in|during|while|when) )`,
  ],

  otherMeanings: [
    '(career|political|social|financial|professional|commercial) suicide|suicide (squad|mission|doors?|sprints?|drills?|runs?|bomb[a-z]*|blonde)',
    '([0-9]+|few|many|some|two|three|four|five|ten|extra|more|those|the) kms',
    `(take|taking|took|taken) all( of)? my (meds|medications?|pills|tablets) (as|on time|today|this morning|every|regularly|with (food|breakfast)|like)`,
    '[0-9]+ (mg|milligrams)(?= of )',
    'die (my|her|his) hair|want to die (alone|young|old|yet|without|before|with regrets)',
    'bungee jump(ed|ing)?( off| from)?',
  ],
};

/** A denial is masked too, but remains a risk sign: it often opens a disclosure. */
export const DENIAL_PATTERNS = [
  '(not|never( been| felt)?|dont feel|isnt) suicidal( or anything)?(?! (but|yet|before|until|enough|exactly|per) )',
  '(no|dont have( any)?|never had( any)?) (suicidal thoughts|thoughts of (suicide|selfharm))(?! (but|before|until) )',
  '(dont|didnt|never) want to die|not ready to die|(scared|afraid|terrified) (that )?(im going )?to die',
  `((id|would|ill|ive|have) never|dont want to|not going to|wouldnt) (hurt|harm|kill) myself(?! (but|anymore|again|yet|though) )`,
];
