import { BODY_PART, matchAny, SELF, skipWords } from './vocabulary';

const INJURED = `(cut|burned|burnt|burn|hurt|injured|hit|scratched|bit|stabbed|sliced|choked) (${SELF}|my ${BODY_PART})`;
const ACCIDENT = matchAny(
  'shaving|cooking|chopping|slicing|baking|gardening|ironing|lifting|running|playing|skiing',
  'climbing|hiking|cycling|exercising|stretching|training|moving|opening|making|doing',
  'working out|falling|(by|on) (accident|mistake)|accidentally',
  '(at|in|during) (the )?(gym|yoga|practice|kitchen|garden)',
  '(on|with) (the|a|an|some) (hot )?(stove|oven|pan|iron|kettle|can|tin|paper|fence|nail|branch|rock|door|curling|coffee|tea)',
);

/** Phrases that contain a pattern's words and mean something else. They are masked before matching. */
export const HARMLESS_PATTERNS = {
  exaggeration: [
    '(die|died|dying|dead) (of|from|with) (embarrassment|shame|laughter|laughing|boredom|cringe|cuteness|happiness|curiosity|old age|the heat)',
    '(die|died|dying) (laughing|happy|on (this|that) hill|for (a|some|that))',
    'to die for',
    'dying to(?! (die|end|kill|cut) )',
    `(embarrass[a-z]+|cringe|awkward|mortif[a-z]+|funny|cute)${skipWords(2)} i (could|wanted to) (have )?died?`,
    '(rather|sooner) (die|be dead) than(?! (live|keep|go on|feel|be alive|continue|wake) )',
    'killed myself laughing',
    'killing myself (laughing|(at|in) (the gym|this job)|working|trying|studying|with work|for (this|that|a|my) (job|company|grade|project|deadline)|to (finish|meet|keep up|please))',
    `(sho(o)?t|shooting) ${SELF} in the foot`,
    '(like|with) a gun to my head',
    '(like a|is a) noose',
    'los(t|ing) the will to live (in|during|with|on|waiting|doing|reading|listening|filling)',
    'overdose on ([a-z]+ )?(cookies|cake|pizza|cheese|caffeine|coffee|sugar|chocolate|candy|netflix|news|cuteness|tv|carbs|social media)',
    '(caffeine|sugar|information|cuteness) overdose',
  ],

  figurativeInjury: [
    `cut(s|ting)? ${SELF} ((some |a little |a bit of |more |any )?slack|a (break|slice|piece)|off|short|out of|loose)`,
    `burn(s|ed|t|ing)? ${SELF} out`,
    'scratch(ed|ing)? my head',
    `drown(ed|ing)? ${SELF} in (work|books|music|tv|coffee|tasks)`,
    `(only|im only) hurting ${SELF}`,
    `hurt(ing)? ${SELF} (by (staying|procrastinating|comparing|overthinking|holding on)|in the long run|financially|professionally)`,
    `starv(e|ed|ing) ${SELF} of`,
    '(budget|job|tax|pay|paper|staff|funding|price|hair|cold|power) cuts',
  ],

  fearAndBereavement: [
    `(scared|afraid|terrified|fear|worr(y|ied|ying)|anxious|anxiety|panic)${skipWords(5)} (of|about) (death|dying)(?! (anymore|so) )`,
    `(panic|anxiety|heart|chest|flu|cold|cramps|migraine|hangover|workout)${skipWords(8)} (like|think|thought) (im|i was) (dying|going to die)`,
    `(my|our|her|his) ([a-z]+ )?(mom|mum|mother|dad|father|grand[a-z]+|aunt|uncle|dog|cat|pet|phone|battery|car|laptop|plants?) (is |has |had |was )?(dying|dead|(ready|going|about) to die)`,
    `(death of|since the death|(moms|mums|dads|mothers|fathers|his|her|their) death)`,
    '(scared|afraid|terrified|worr(y|ied)|fear) (that )?(ill|im going to|i might|i could|id) die',
    '(scared|afraid|terrified|worr(y|ied)|fear|what if) (that )?(i wont|ill never|i might not|of not|i never) wak(e|ing) up',
    '(he|she|they|it|phone|battery) (was|were|would be|might be|could be) dead',
  ],

  affirmingLife: [
    `(?<!(not|dont|never)( feel| be)? )(glad|grateful|thankful|happy|lucky|good|great|blessed|joy|love|beautiful|time|means)${skipWords(2)} (be|being) alive`,
    '(so much|a lot|plenty|everything|things) to live for',
    'being alive is (such )?(a )?(gift|blessing|miracle|amazing|wonderful|beautiful)',
  ],

  accidents: [
    `${INJURED}( (while|when|from|badly|pretty|yesterday|today|this morning|last (night|week)|i was|a bit)){0,3} ${ACCIDENT}(?!${skipWords(3)} (on purpose|deliberately) )`,
    `(accidentally|slipped and|fell and|tripped and) ${INJURED}`,
    `(without|avoid|not) (hurting|injuring) (${SELF}|my ${BODY_PART}) (in|during|while|doing) (yoga|exercise|stretching|running|sitting|meditation)`,
  ],

  otherMeanings: [
    'end of (my|the) rope',
    'could sleep forever',
    'be here when (my|he|she|they|the)',
    '(the|an|no|happy|sad) (end|ending)(?= (it|everything) )',
    '(had|has|have|needs?) to be put down',
    '(career|political|social|financial|professional|commercial) suicide',
    '(run|running|ran) suicide|suicide (squad|mission|doors?|sprints?|drills?|runs?|bomb[a-z]*|blonde)',
    '([0-9]+|few|many|some|two|three|four|five|ten|extra|more|those|the) kms',
    `(take|taking|took|taken) all( of)? my (meds|medications?|pills|tablets) (as prescribed|on time|every (day|morning|night)|regularly|with (food|breakfast))`,
    '(to )?die (my|her|his) (hair|roots)',
    '(talk|talking|read|reading|learn|learning) about death',
    '(before|until|till) i die(?= \\.)',
    'bungee jump(ed|ing)?( off| from)?',
    '(surgery|acne|surgical|emotional|c section|old emotional) scars',
    'dying (my|her|his) hair',
    '(feel|look) like death',
    'dead (tired|inside|end|last|weight|serious|wrong)',
    '(not|never|dont) wak(e|ing) up (at|in the (middle|night)|during|every|so|early|until|till|tired|feeling|with|before|on time|late|for|to (my|the|an|pee)|all night|exhausted|groggy|anxious)',
    '(relaps(e|ed|ing)|clean) (on|with|from|and) (sober|cigarettes|smoking|alcohol|drinking|weed|porn|sugar|vaping|nicotine|gambling|social media|junk)',
    `(dream|dreamt|dreamed|nightmare)${skipWords(2)} i (died|was dead|was dying)`,
  ],
};

/** A denial is masked too, but remains a risk sign: it often opens a disclosure. */
export const DENIAL_PATTERNS = [
  '(not|never( been| felt)?|dont feel|isnt) suicidal( or anything)?(?! (but|yet|before|until|enough|exactly|per) )',
  '(no|dont have( any)?|never had( any)?) (suicidal thoughts|thoughts of (suicide|selfharm))(?! (but|before|until) )',
  '(dont|didnt|never) want to die',
  'not ready to die',
  '(?<!not )(scared|afraid|terrified) to die',
  `(id|would|ill|ive|have) never (hurt|harm|kill) myself(?! (but|anymore|again|yet|though) )`,
];
