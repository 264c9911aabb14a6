import { normalizeForSearch } from '../text';

const LETTERS_BY_SYMBOL = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '!': 'i', '@': 'a', $: 's' };

/** Each key replaces the words or phrases that its pattern matches, in this order. */
const SPELLINGS = {
  im: 'i am|iam',
  ive: 'i have(?= (been|tried|had|thought|decided|made|written|got|started|taken|lost|never))',
  ill: 'i will',
  id: 'i would',
  dont: 'do not|dnt|doesnt|does not',
  cant: 'can not|cannot|cnt',
  wont: 'will not',
  wasnt: 'was not|were not|werent',
  didnt: 'did not',
  wouldnt: 'would not',
  havent: 'have not',
  isnt: 'is not',
  its: 'it is',
  theres: 'there is',
  whats: 'what is',
  'want to': 'wann?a|wan2|want (2|too)|wnat to|wan to|wanto|wnt to',
  'going to': 'gonn?a|gunna|finna|goin to|boutt?a|bout to',
  'im going to': 'imm?a',
  'trying to': 'tryna',
  'i dont want to': 'idw(t|anna)?( to)?',
  'i dont know': 'idk',
  'right now': 'rn',
  about: 'abt|bout',
  without: 'w o|with out',
  because: 'bc|cuz|coz|bcuz',
  people: 'ppl',
  tonight: 'tonite|2nite|2night',
  thoughts: 'thots|thoughs|thougts|thougths',
  anymore: 'any ?more|any longer|anymor|anymoe|nomore',
  nobody: 'no ?one|no1|no body',
  everyone: 'every ?body|every one|every1',
  anyone: 'any ?body|any one',
  myself: 'my ?sel[fv]e?|my?slef|myslf|mysef|meself|mysel|myelf|mysefl|ma ?self|myseld',
  yourself: 'your self|ur ?self',
  kill: 'kil|kll|k ll|kiil|klil|k i l l',
  killing: 'kiling|killin|k lling',
  die: 'd i e|diee|(?<=want to )dye(?= (\\.|$))',
  dead: 'ded|d ad',
  dying: 'dieing|dyin',
  living: 'livin|liveing',
  cutting: 'cuting|cuttin|c tting',
  suicide:
    's(ui|u|iu|oo|uo|ue|ew|uu)[cs]{1,2}[iy]?c?de?s?|sui[cs]ied|su[cs]{1,2}u?ide|sucidie|suidice|s icide|su cide|sewer ?[sc]l?ide|s u i c i d e|sudoku(?= myself)|sui',
  suicidal:
    's(ui|u|iu|oo|uo|ue|ew|uu)[cs]{1,2}[iy]?c?d(i?al|e?l|le|eal)|sewer ?[sc]l?idal|s icidal',
  selfharm:
    'se?l?f ?ha?rm(s|ed|ing|er|ers)?|slef ?harm(ing)?|self ?(injur|mutilat)[a-z]{1,5}|s h|nssi',
  overdose: 'over ?dos(e|es|ed|ing)|overd(oze|oes|ouse)|od(d(?= on)|ed|ing)|o d',
  unalive: 'un ?aliv(e|ed|es|ing)',
  wrists: 'wr?ists?|writs',
};

/** Removing these lets one pattern match "I want to die" and "I really just want to just die". */
const FILLER_WORDS =
  'just|jus|really|rly|rlly|literally|honestly|actually|seriously|genuinely|truly|simply|totally|' +
  'completely|absolutely|basically|finally|desperately|lowkey|highkey|kinda|sorta|very|even|' +
  'f[uc]{0,2}k[a-z]{0,3}(ing?|n)|fkn|freaking|damn|goddamn|effing|lol|lmao|tbh|ngl|fr|haha|please|pls|plz';

const REPLACEMENTS = [...Object.entries(SPELLINGS), ['', FILLER_WORDS]].map(([word, source]) => [
  new RegExp(` (?:${source})(?= )`, 'g'),
  word && ` ${word}`,
]);

/**
 * Reduces text to lowercase words without apostrophes, with one space on both sides of each. A "."
 * is a word of its own and ends each sentence.
 */
export function normalizeMessage(text) {
  const words = normalizeForSearch(text)
    .replace(/['`ʼ\u0301\u200b-\u200d]/g, '')
    .replace(/[a-z][0134!@$]{1,2}(?=[a-z])|\bd[i1!]3|\$(?=[a-z])/g, (match) =>
      match.replace(/[^a-z]/g, (symbol) => LETTERS_BY_SYMBOL[symbol]),
    )
    .replace(/([a-z])\1\1+/g, '$1')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1 ')
    .replace(/[.!?;\n]+/g, ' . ')
    .replace(/[^a-z0-9.]+/g, ' ');
  const sentence = ` . ${words.trim()} . `;
  return REPLACEMENTS.reduce((result, [pattern, word]) => result.replace(pattern, word), sentence);
}
