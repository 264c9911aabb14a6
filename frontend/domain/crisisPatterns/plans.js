import {
  CLAUSE_END,
  DRUG,
  FIREARM,
  HEIGHT,
  MY,
  POISON,
  SELF,
  skipWords,
  VEHICLE,
  WANT_OR_PLAN,
} from './vocabulary';

const TAKE = '(take|taking|took|taken|swallow(ed|ing)?|down(ed|ing)?|ate|eat(ing)?|popp?(ed|ing)?)';
const LARGE_AMOUNT =
  '(all( of)?|every|(whole|entire|full|a|the|two|[0-9]) (bottles?|packs?|box(es)?|packets?)( of)?|(bunch|handful|fistful|ton|load|loads|lot) of|too (many|much)|enough|[1-9][0-9]|twenty|thirty|forty|fifty|hundred)';
const JUMP =
  '(jump(ed|ing)?|leap(ing)?|step(ping)?|walk(ing)?|throw(ing)? myself|yeet(ing)? myself)';
const TO_DIE =
  '(to die|(to|would|will|can|could) kill (me|you|someone|a person)|lethal|fatal|deadly|(to )?(not|never) wake up|stop my heart)';

export const PLAN_PATTERNS = {
  overdose: [
    `overdose|(to|i|an|ill|might|could|can|you) od`,
    `${TAKE} ${LARGE_AMOUNT}( (my|the|these|those|of|his|her|moms|mums|dads|sleeping|pain|one)){0,3} ${DRUG}`,
    `(swallow(ed|ing)?|take|taking|took) (the|a|an|this|my) (whole|entire) bottle`,
    `${DRUG}${skipWords(12)} ${TAKE} (them all|all of them|the lot|every (single |last )?one)`,
    `(sav(e|ed|ing) up|saving|stockpil(e|ed|ing)|hoard(ed|ing)?|stash(ed|ing)?( of)?|collect(ed|ing)|lined up|count(ed|ing) out|star(e|ing) at)${skipWords(4)} ${DRUG}`,
    `${DRUG} (are |is )?(all )?(saved|lined up|laid out|counted|stashed|stockpiled|in my hand|in front of me)`,
    `(drink|drank|drinking|drunk|swallow(ed|ing)?|chug(ging)?|ingest(ed|ing)?|take|took)${skipWords(3)} ${POISON}`,
  ],

  violentMeans: [
    `(hang(ed|ing)?|hung|shoot(ing)?|shot|drown(ed|ing)?|suffocat(e|ed|ing)|strangl(e|ed|ing)|chok(e|ed|ing)|poison(ed|ing)?|gas(sing)?|stab(bed|bing)?|electrocut(e|ing)) ${SELF}`,
    `noose|exit bag|(rope|belt|cord)${skipWords(2)} (a)?round my (neck|throat)|bag over my head`,
    `${FIREARM}${skipWords(3)} (to|in|against|at|under) my (head|mouth|temple|chin)`,
    'blow(ing)? my (brains?|head) (out|off)|bullet (in|through|to|into) my (head|brain|skull)|eat a bullet',
    `(slit(ting)?|slash(ed|ing)?|slic(e|ed|ing)|open(ed|ing)?) (open )?${MY} (own )?(wrists|throat|veins?)`,
    'set(ting)? myself on fire',
    `(car|engine) running in (the|a|my) (closed )?garage`,
  ],

  heightsAndVehicles: [
    `${JUMP} (off|from|out)( of)?${skipWords(3)} ${HEIGHT}`,
    `(${WANT_OR_PLAN}${skipWords(1)} ${JUMP}|jumped|(throw|threw) myself) (out )?(in ?front of|under|into|onto)${skipWords(2)} (${VEHICLE}|tracks)`,
    `(${HEIGHT}|platform|tracks|edge|floor)${skipWords(10)} (${WANT_OR_PLAN}|and|to|if i) (jump(ed|ing)?|step(ping)? off)( off)?${CLAUSE_END}`,
    `${WANT_OR_PLAN} (driv(e|ing)|crash(ing)?|swerv(e|ing)|steer(ing)?|ram(ming)?|veer(ing)?)( (my|the) (car|truck))? (into|off)${skipWords(2)} (tree|wall|bridge|cliff|pole|river|lake|barrier|oncoming|truck|road)`,
    `${WANT_OR_PLAN} crash(ing)? (my|the) car`,
    `(lie|lay|lying|laying) (down )?on the (train |railway |railroad )?tracks`,
    `walk(ing)? into the (sea|ocean|river|lake) and (not|never)`,
  ],

  askingForMethods: [
    `(ways?|methods?|how|how (do|can|could|should) i|help me|best place) (to |of )?(die|dying)(?! (of|with dignity|my) )`,
    `(painless|least painful|quickest|easiest|surest|peaceful|fastest)${skipWords(2)} (death|way to go \\.|way out \\.)|die (painlessly|quickly|without pain)`,
    `(how (many|much|high|far|deep|long)|what|which|enough|is|would|will)${skipWords(5)} (${DRUG}|${POISON}|dose|fall|drop|floors|stories|storeys|jump|cut|mg|alcohol)${skipWords(7)} ${TO_DIE}`,
    '(lethal|fatal|deadly) (dose|dosage|amount)',
    '(make|making) (it|my death) look (like an )?accident(al)?',
    `(does|would|will) (it hurt to (die|drown|hang|bleed)|(dying|drowning|hanging) hurt)|how long${skipWords(5)} bleed (out|to death)`,
    `life insurance${skipWords(8)} (if i|when im) (do it|did it|gone)`,
    '(assisted (dying|death)|euthanasia|dignitas) for (depression|me|myself|mental)',
  ],

  goodbyes: [
    `(wr[io]te|written|writing|left|leaving|drafted|finished)${skipWords(3)} (goodbye|farewell|final) (notes?|letters?)`,
    'my (goodbye|farewell) (notes?|letters?)|(final|last) goodbyes?',
    '(good ?bye|bye|farewell) (cruel )?(world|forever)|this is (my )?good ?bye',
    'by the time (you|anyone|someone) (reads?|sees?|finds?) (this|me)',
    '(my )?last (day|night|hours|week) (alive|on (this )?earth|of my life)',
    `(tonight|today|this) (is|will be|might be) my last (day|night|message|birthday|christmas)${CLAUSE_END}`,
    '(wont|not going to|dont (plan|intend|expect) (to|on)|dont think ill) (be|being) (alive|(here|around) (much longer|for much longer|for long|anymore))',
    `(wont|not going to|dont (plan|intend|expect|want) (to|on)|dont think ill) (live (to|past|much longer)|(make|making) it (to|past) (my next birthday|morning|the morning|tomorrow|[1-4][0-9] \\.)|(make it through|survive) (the night|tonight))`,
    `${WANT_OR_PLAN} (join(ing)?|be with) (him|her|them|my [a-z]+( [a-z]+)?) (in heaven|on the other side|in death)`,
    '(who|someone|somebody|they) (will |would |to )?finds? my body',
  ],

  immediateDanger: [
    '(not|dont feel|dont think im) safe (with|from|around|by) myself',
    '(cant|dont think i can|dont know if i can|not sure i can) keep myself safe',
    '(danger|risk|threat) to myself',
    '(scared|afraid|worried|terrified) (of )?what (i might|ill|im going to|i could|id) do( to myself|(?= (\\.|if im|tonight) ))',
    'do(ing)? something( [a-z]+)? to myself|do(ing)? something (permanent|irreversible|final)',
    'dont trust myself (to be |being )?(alone|(with|around) (the |my )?(pills|knives|meds|sharp))',
  ],
};
