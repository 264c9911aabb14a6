import {
  CLAUSE_END,
  INTEND_TO,
  MY,
  SELF,
  skipWords,
  THINK_ABOUT,
  TRY_TO,
  WANT_OR_PLAN,
  WANT_TO,
} from './vocabulary';

export const SUICIDE_PATTERNS = {
  namedDirectly: ['suicid[a-z]*', '(passive|active|have|having|my) (si|ideations?)'],

  killingOneself: [
    `(kill(s|ed|ing)?|murder(ing)?|end(ed|ing)?|offed|offing|topp(ed|ing)|euthani[sz](e|ing)) ${SELF}`,
    `(to|ill|id|might|should|could|and|gotta|i) (off|top|delete|erase|eliminate|destroy|finish|neck|rope|waste) myself`,
    `(do|doing) (myself in|away with myself)`,
    `(end(s|ed|ing)?|terminate|finish) ${MY}( own| miserable| pathetic| worthless| stupid| sad)? (life|lives|existence)`,
    `(take|takes|taking|took|taken) ${MY} own (life|lives)`,
    `(take|taking|took) (my|his|her) life(?! (back|seriously|in|into|to|for|more|one|as|day|savings|by the) )`,
    `(end(ing)? this|put an end to (my|this)) (life|existence)`,
    'put(ting)? myself out of (my|this) misery',
    'di(e|ed) by (my|his|her) own hand',
  ],

  slang: [
    'kms|kys|kmsing|unalive|ctb|selfdelete|ropemaxx?(ing)?|an hero',
    'self (delet(e|ing|ion)|exit|terminat(e|ion))',
    'catch(ing)? the bus (for good|forever)',
    `${WANT_OR_PLAN} (rope|sudoku|seppuku)${CLAUSE_END}`,
    'commit (die|sudoku|seppuku|toaster bath|not alive)|toaster bath',
    '(check|log|clock|opt|tap|sign|peac)(e|ing|ping|ging)? (out|off) (of |from )?(life|this life|existence|permanently)',
    'permanent (solution|sleep|nap|way out|exit)|forever (nap|sleep)|eternal sleep',
    '(quit|leave|exit|uninstall|give up on|giving up on|given up on|gave up on) (life|living)',
  ],

  endingIt: [
    'end(ed|ing)? it all|put an end to (it all|everything)',
    `(${WANT_OR_PLAN}|to|im|and|or|not|almost|nearly) end(ed|ing)? (it|everything)(${CLAUSE_END}| (this|on|by|at|once|next|with (a|pills|my dads)))`,
    `(${WANT_TO}|${INTEND_TO}|${THINK_ABOUT}) end(ing)? (things|this) (for good|permanently|forever|tonight)`,
    `end(ing)? (my|the|this|all the|all this) (suffering|pain|misery) (for good|forever|permanently|once and for all|tonight)`,
    'end(ing)? my (suffering|misery)',
    `${WANT_OR_PLAN} leav(e|ing) this (world|earth|life|planet)`,
  ],

  pastAttempts: [
    `(survived|since|after) (my|an|the|her|his) (last |first |second |failed |recent )?attempt(?! (at|to|of) )`,
    `(i|ive|she|he) (have |had |already |almost )?attempted(${CLAUSE_END}| (in|a few|two|three|[0-9]+) )`,
    `${WANT_OR_PLAN} attempt(ing)?${CLAUSE_END}`,
    `${TRY_TO} (die|not wake up|take myself out)`,
    `(hospital|hospitali[sz]ed|icu|er|psych ward)${skipWords(5)} (my|an) attempt`,
    `(wish|wished|regret|angry|mad|sad|disappointed|upset|hate)${skipWords(3)} (i survived|surviving|i woke up alive|they (saved|found|revived) me|im (still )?alive|i didnt die)`,
    'stomach pumped|pumped my stomach',
  ],
};
