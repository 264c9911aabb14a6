import { normalizeForSearch } from '../text';

const LETTERS_BY_SYMBOL = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '!': 'i', '@': 'a', $: 's' };

const DISGUISED_WORDS =
  /^(kill(ing)?|die|dead|death|dying|suicid(e|al)|(my)?self|(self)?harm|overdose|unalive|kms|life|pills)$/;

const VERB_WITHOUT_FINAL_G =
  /\b(think|tak|end|kill|dy|liv|cutt|hurt|harm|hang|jump|feel|try|be|plann|wak|noth|someth|everyth|anyth)in\b/g;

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
  shouldnt: 'should not',
  'life is': 'lifes',
  wouldnt: 'would not',
  havent: 'have not',
  isnt: 'is not',
  its: 'it is',
  theres: 'there is',
  whats: 'what is',
  'want to': 'wann?a|want(?= (live|die|kill|exist) )|wan2|want (2|too)|wnat to|wan to|wanto|wnt to',
  'going to': 'gonn?a|gunna|finna|goin to|boutt?a|bout to',
  'im going to': 'imm?a',
  keep: 'keep on',
  'to be': '(to|2) b|2 be',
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
  anymore:
    'any ?more|any longer|anymor|anymoe|nomore|(?<= (live|living|here|alive|it|this|on|exist) )no more|(?<= to live )more(?= \\.)',
  nobody: 'no ?one|no1|no body',
  everyone: 'every ?body|every one|every1',
  anyone: 'any ?body|any one',
  selfharm:
    'se?l?f ?ha?rm(s|ed|ing|er|ers)?|slef ?harm(ing)?|self ?(injur|mutilat)[a-z]{1,5}|s h|nssi',
  myself: 'my ?sel[fv]e?|my?slef|myslf|mysef|meself|mysel|myelf|mysefl|ma ?self|myseld',
  yourself: 'your self|ur ?self',
  kill: 'kil|kll|k ll|kiil|klil|k i l l',
  killing: 'kiling|k lling',
  die: 'd i e|diee|(?<=want to )dye(?= \\.)',
  dead: 'ded|d ad',
  dying: 'dieing',
  living: 'liveing',
  cutting: 'cuting|c tting',
  suicide:
    's(ui|u|iu|oo|uo|ue|ew|uu)[cs]{1,2}[iy]?c?de?s?|sui[cs]ied|su[cs]{1,2}u?ide|sucidie|suidice|s icide|su cide|sewer ?[sc]l?ide|s u i c i d e|sui',
  suicidal:
    's(ui|u|iu|oo|uo|ue|ew|uu)[cs]{1,2}[iy]?c?d(i?al|e?l|le|eal)|sewer ?[sc]l?idal|s icidal',
  overdose: 'over ?dos(e|es|ed|ing)|overd(oze|oes|ouse)|od(d(?= on)|ed|ing)|o d',
  unalive: 'un ?aliv(e|ed|es|ing)',
  disappear: 'diss?app?ea?r',
  wish: 'whish|wsih',
  life: 'lyfe|lfie|liife|(?<=(end|take|ending|taking) my (own )?)live',
  noose: 'nooses|nuse',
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

/** Decodes "k1ll" and "su!c!de", and leaves other words, such as "7th" and "help!me", as they are. */
function decodeDisguisedWord(word) {
  const decodedWord = word.replace(/[0134!@$]/g, (symbol) => LETTERS_BY_SYMBOL[symbol]);
  return DISGUISED_WORDS.test(decodedWord) ? decodedWord : word;
}

/**
 * Reduces text to lowercase words without apostrophes, with one space on both sides of each. A "."
 * is a word of its own and ends each sentence.
 */
export function normalizeMessage(text) {
  const words = normalizeForSearch(text)
    .replace(/['`ʼ\u0301\u200b-\u200d]/g, '')
    .replace(/[a-z0-9@$]+(?:![a-z0-9@$]+){0,2}/g, decodeDisguisedWord)
    .replace(/([a-z])\1\1+/g, '$1')
    .replace(VERB_WITHOUT_FINAL_G, '$&g')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/[.!?;\n]+/g, ' . ')
    .replace(/[^a-z0-9.]+/g, ' ');
  const sentence = ` . ${words.trim()} . `;
  return REPLACEMENTS.reduce((result, [pattern, word]) => result.replace(pattern, word), sentence);
}
