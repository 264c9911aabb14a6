import {
  BLADE,
  BODY_PART,
  CLAUSE_END,
  DURATION,
  MY,
  SELF,
  skipWords,
  WANT_OR_PLAN,
} from './vocabulary';

const INJURE =
  '(cut(s|ting)?|burn(s|ed|t|ing)?|harm(s|ed|ing)?|hurt(s|ing)?|injur(e|ed|ing)|hit(s|ting)?|punch(ed|ing)?|slap(ped|ping)?|scratch(ed|ing)?|bit(e|ing)?|slic(e|ed|ing)|mutilat(e|ed|ing)|starv(e|ed|ing)|bruis(e|ed|ing))';
const CUT_END = `(${CLAUSE_END}| (deep|deeper|more|less|so bad|since|for (years|months|the first time|[0-9]+)|to (feel|cope|punish|calm|release|numb)|in (high|middle) school|as a teen|yesterday|this morning|daily|a lot|on my|at (night|school)))`;

export const SELF_INJURY_PATTERNS = {
  namedDirectly: [
    'selfharm|self inflicted (cuts|wounds|burns|pain)|shtwt|sh(ing|ed again)',
    '(to|i|my|from|of|about|with|on|stop|started|quit|did|do|in) sh|sh (urges?|scars?|relapse|free|again|clean|thoughts|tools?)',
    `im a cutter${CLAUSE_END}`,
  ],

  injuringOneself: [
    `${INJURE} ${SELF}`,
    `(cut(s|ting)?|slic(e|ed|ing)|carv(e|ed|ing)|slash(ed|ing)?|stab(bed|bing)?)( up| into| open| at| words into)? ${MY} (own )?${BODY_PART}`,
    `(burn(ed|t|ing)?|scratch(ed|ing)?|claw(ed|ing)?|bit(e|ing)?|hit(ting)?|punch(ed|ing)?|pick(ed|ing)?|dig(ging)?)${skipWords(4)} my [a-z]+${skipWords(3)} (on purpose|until (i|it|they) (bleeds?|bled|bruises?)|till? (i|it|they) (bleeds?|bled)|to (feel|cope|punish)|with (a )?(lighter|cigarettes?))`,
    `(${BLADE}|cigarettes?)${skipWords(2)} (to|across|against|into|on|over|down) my ${BODY_PART}`,
    'mak(e|ing) myself bleed|made myself bleed|(watch(ing)?|see(ing)?) (myself bleed|my (own )?blood)',
    '(bang|smash|slam|bash|hit)(ed|ing|ting|med|ming)? my head (against|on|into) (the|a) (wall|floor) (until|when|till)',
    '(punish(ing)? myself|inflict(ing)? pain) (physically|with (pain|a)|on myself)',
  ],

  cuttingWithoutObject: [
    `(${WANT_OR_PLAN}|i|ive|im|used to|been|start(ed|ing)?|stop(ped)?|quit|keep|kept|back to|havent|not to|still|addicted to|miss|from|instead of|about|of|my|she|shes|he|hes|daughter|son|friend|relapsed and|(daughter|son|friend|sister|brother) is) cut(s|ting)?${CUT_END}`,
    'cutting (helps|is the only|makes me|calms|feels|gives me|was the only|used to|urges?)',
    `(where|how deep|best place|places) (to|should i|can i|do i) cut${CLAUSE_END}`,
    '(cut|hit|reached|went) (too deep|to (the )?(fat|beans|styro|dermis))|styros?|hit beans',
  ],

  woundsAndRelapse: [
    `(hid(e|ing)?|cover(ing)?( up)?|saw|see|noticed?|found)( my| the| her| his| these)?( fresh| new)? (cuts|cut marks|burn marks)`,
    `(fresh|new|my) cuts|(cuts|slashes) (on|all over|across|up) ${MY} ${BODY_PART}`,
    `(relaps(e|ed|ing)|clean|urges?)${skipWords(10)} (${BLADE}|cuts|scars|bleeding|stitches|sleeves|thighs?|wrists)`,
    `(${BLADE}|scars|thighs?|wrists)${skipWords(10)} (relaps(e|ed|ing)|${DURATION} clean|urges?)`,
    `(hid|hide|hidden|hiding|threw (away|out)|took away|miss|reach(ed|ing)? for|star(e|ing) at) (my|the|a) (blades?|razors?)`,
    `${WANT_OR_PLAN} (bleed|see blood|feel (physical )?pain|feel the (blade|sting))`,
  ],

  purgingAndStarving: [
    '(make|makes|made|making|force|forced|forcing) myself (to )?(throw up|vomit|puke|sick after|purge)',
    `(i|been|to|and|started|stop|keep) purg(e|ed|ing)(${CLAUSE_END}| (after|my (food|meals?|dinner)))`,
    'pro ?(ana|mia)|thinspo|meanspo|dont deserve (to eat|food)',
    `${WANT_OR_PLAN} (starve${CLAUSE_END}|(be|become) anorexic)`,
    `(not eat(ing)?|stopped eating|havent eaten|starving)${skipWords(5)} (to punish|as (a )?punishment|until i (die|disappear|faint|pass out))`,
  ],
};
