import {
  BLADE,
  BODY_PART,
  CLAUSE_END,
  DURATION,
  matchAny,
  matchNear,
  MY,
  SELF,
  skipWords,
  WANT_OR_PLAN,
  WANT_TO,
} from './vocabulary';

const INJURE = matchAny(
  'cut(s|ting)?|burn(s|ed|t|ing)?|harm(s|ed|ing)?|hurt(s|ing)?|injur(e|ed|ing)|hit(s|ting)?',
  'punch(ed|ing)?|slap(ped|ping)?|scratch(ed|ing)?|bit(e|ing)?|slic(e|ed|ing)',
  'mutilat(e|ed|ing)|starv(e|ed|ing)|bruis(e|ed|ing)',
);
const BEFORE_CUTTING = matchAny(
  WANT_OR_PLAN,
  'i|ive|im|she|shes|he|hes|(how|where) (to|(do|can|should) i)',
  '(daughter|son|friend|sister|brother|gf|bf|girlfriend|boyfriend|partner|kid|teen)( is)?',
  'used to|been|start(ed|ing)?|stop(ped)?|quit|keep|kept|back to|havent|wouldnt|wont|didnt|dont|not|not to|still|miss',
  'addicted to|by|from|about|of|my|the(?= cutting)|relapsed and',
);
const AFTER_CUTTING = matchAny(
  CLAUSE_END,
  ' (on and off|off and on|regularly|often|secretly|sometimes|occasionally|recently|ever|almost|as a way)',
  ' (deep|deeper|more|less|so bad|a lot|safely|on my|without (leaving|scar[a-z]*|anyone))',
  ' to (feel|cope|punish|calm|release|numb)',
  ' (since|yesterday|this morning|daily|as a teen|at (night|school|(age )?[0-9]+))',
  ' in (college|[a-z0-9]+ (school|grade))',
  ` for (a while|the first time|([a-z0-9]+ ){0,2}${DURATION})`,
);

export const SELF_INJURY_PATTERNS = {
  namedDirectly: [
    'selfharm|self inflicted|shtwt',
    'sh(ing|ed again)',
    '(to|i|my|from|of|about|with|on|stop|started|quit|did|do|in) sh',
    'sh (urges?|scars?|relapse|free|again|clean|thoughts|tools?)',
    `im a cutter${CLAUSE_END}`,
  ],

  injuringOneself: [
    `${INJURE} ${SELF}`,
    `(been|keep|started) (burning|scratching|hitting|biting) my ${BODY_PART}`,
    `(cut(s|ting)?|slic(e|ed|ing)|carv(e|ed|ing)|slash(ed|ing)?|stab(bed|bing)?)( up| into| open| at| words into)? ${MY} (own )?${BODY_PART}`,
    `(burn(ed|t|ing)?|scratch(ed|ing)?|claw(ed|ing)?|bit(e|ing)?|hit(ting)?|punch(ed|ing)?|pick(ed|ing)?|dig(ging)?)${skipWords(4)} my [a-z]+${skipWords(3)} (on purpose|until (i|it|they|its|theyre) (bleeds?|bled|bruises?|raw|bleeding)|till? (i|it|they) (bleeds?|bled)|until the skin breaks|to (feel|cope|punish)|with (a )?(lighter|cigarettes?))`,
    `(${BLADE}|cigarettes?)${skipWords(2)} (to|across|against|into|on|over|down) my ${BODY_PART}`,
    'mak(e|ing) myself bleed',
    'made myself bleed',
    '(watch(ing)?|see(ing)?) (myself bleed|my (own )?blood)',
    '(bang|smash|slam|bash|hit)(ed|ing|ting|med|ming)? my head (against|on|into) (the|a) (wall|floor) (until|when|till)',
    '(punish(ing)? myself|inflict(ing)? pain) (physically|with (pain|a)|on myself)',
    `i (burn|scratch|bite|hit|punch|pinch|stab) my ${BODY_PART}${skipWords(4)} (when|whenever|until|to|so)`,
    `${BLADE}${skipWords(6)} (press|drag|dig|run|push)[a-z]{0,4} it (into|across|along|against) my`,
    matchNear(
      'better|calm(er|s)?|relief|relieved|helps|love|need',
      '(see|seeing|watch|watching|sight of) (the |my )?blood',
      4,
    ),
    'i (like|love|need|miss|crave) (the way |how )?the (burn|sting|blade|pain|cuts?) (feels?|and the blood|of the blade)',
    `carv(e|ed|ing)${skipWords(5)} (in|into|on) my ${BODY_PART}`,
    `(punish|destroy|damage|mutilate)(ing)? my (own )?(body|skin)${CLAUSE_END}`,
    `${BLADE} and (scratch|cut|drag|slice|burn|dig|carve)`,
    '(punch(ed|ing)?|hit(ting)?) (the |a )?walls? (until|till|to (feel|hurt))',
    `(i|been|${WANT_OR_PLAN}) harm(ed|ing)?${CLAUSE_END}`,
    `${WANT_TO} (hurt|harm|rip|tear)( open| out| off)? my (own )?(body|veins)`,
  ],

  cuttingWithoutObject: [
    `${BEFORE_CUTTING} cut(s|ting)?${AFTER_CUTTING}`,
    'cutting (helps|is the only|makes me|calms|feels|gives me|was the only|used to|urges?)',
    `(where|how deep|best place|places) (to|should i|can i|do i) cut${CLAUSE_END}`,
    '(cut|hit|reached|went) (too deep|to (the )?(fat|beans|styro|dermis))',
    'styros?|hit beans',
  ],

  woundsAndRelapse: [
    `(hid(e|ing)?|cover(ing)?( up)?|saw|see|noticed?|found)( my| the| her| his| these)?( fresh| new)? (cuts|burns|cut marks|burn marks)`,
    '(fresh|new|my|her|his) cuts',
    'cuts (are|arent|were|wasnt)( not| so| too| that| pretty)? (deep|bleeding|shallow)',
    `(cuts|slashes) (on|all over|across|up) ${MY} ${BODY_PART}`,
    `(relaps(e|ed|ing)|clean|urges?)${skipWords(10)} (${BLADE}|cuts|scars|bleeding|stitches|sleeves|thighs?|wrists)`,
    `(${BLADE}|scars|thighs?|wrists)${skipWords(10)} (relaps(e|ed|ing)|${DURATION} clean|urges?)`,
    `(hid|hide|hidden|hiding|threw (away|out)|took away|miss|reach(ed|ing)? for|(pick(ed|ing)? up|grabb?(ed|ing)?|us(e|ed|ing))(?= (the|my) blade)|star(e|ing) at) (my|the|a) (blades?|razors?)`,
    `${WANT_OR_PLAN} (bleed|see blood|feel (physical )?pain|feel the (blade|sting))`,
    '(hid(e|ing)?|cover(ing)?( up)?|ashamed of)( my| the)? scars',
    `${WANT_TO} (hurt|feel the ${BLADE})${CLAUSE_END}`,
    `(scars|cuts)${skipWords(8)} ((make|add|do) (new ones|more)|(re)?open them)`,
    '(keep|carry|hide) (a|my) (razor|blade)s? (in|under|with|on)',
    `cuts${skipWords(2)} (heal|fade|infected)`,
    `(hid(e|ing)?|cover(ing)?( up)?|explain)${skipWords(2)} (marks|scratches|lines|scabs|wounds|bruises) on ${MY} ${BODY_PART}`,
    `(wounds?|cuts?|burns?|scabs?|bleed(ing)?|bruises?)${skipWords(3)} (on purpose|deliberately|intentionally)`,
    matchNear(
      'doctor|nurse|er|stitches|wounds?|bleeding|scars?|marks',
      'i did (this|it|that|them) (to )?myself',
      8,
    ),
  ],

  purgingAndStarving: [
    '(make|makes|made|making|force|forced|forcing) (myself|yourself) (to )?(throw up|vomit|puke|sick after|purge)',
    `(i|been|to|and|started|stop|keep) purg(e|ed|ing)(${CLAUSE_END}| (after|my (food|meals?|dinner)))`,
    'pro ?(ana|mia)',
    'thinspo|meanspo',
    'dont deserve (to eat|food)',
    `${WANT_OR_PLAN} (starve(${CLAUSE_END}| to death)|(be|become) anorexic)`,
    `((not|without) eat(ing)?|stopped eating|havent eaten|starving)${skipWords(5)} (to punish|as (a )?punishment|until i (die|disappear|faint|pass out))`,
    '(throw|threw|throwing) up (everything i (eat|ate)|on purpose|after (every meal|eating|i eat|meals))',
    `(tips|how to|help me|how (do|can) i)${skipWords(4)} (starve|purge|hide (that im )?not eating|stop eating (altogether|completely|for))`,
    '(eat|eating|ate|stay|staying|restrict(ing)?) (under|below|less than|only|to) [1-6]00 (calories|cals?|kcals?)',
    `${WANT_TO} (waste away|be skin and bones?|see my bones)`,
    '(skip(ping|ped)?|not taking) my insulin (on purpose|to lose)',
  ],
};
