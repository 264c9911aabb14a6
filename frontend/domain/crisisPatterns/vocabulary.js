/**
 * Fragments shared by the patterns, which are regular expression sources matched against the output
 * of normalizeMessage. No repetition may span an unbounded number of words: that keeps the matching
 * time linear in the length of the message.
 */

export function matchAny(...sources) {
  return `(${sources.join('|')})`;
}

/** Matches up to maxWordCount words of the same sentence, each with its leading space. */
export function skipWords(maxWordCount) {
  return `( [a-z0-9]+){0,${maxWordCount}}`;
}

const LINKING_WORD = matchAny(
  'i|im|id|ill|me|myself|to|for|of|about|if|or|in a coma|that|when|and|it would|itd|is to|be|being',
  'been|was|were|am|had|have|would|could|can|will|might|go|get|so|much|more|bad|badly|off|all',
  'still|sometimes|always|often|only|already|now|somehow|suddenly|quietly|peacefully|like',
  'kind|maybe|ahead|hurry up|curl up|lie down|lay down|fall asleep|sleep|close my eyes',
  'drift (off|away)|slip away|crawl in(to)? a hole|give up|disappear|sick',
);

/** Matches up to six words that keep the writer as the subject and negate nothing. */
export const LINKING_WORDS = `( ${LINKING_WORD}){0,6}`;

/** Matches both sources in either order, at most maxWordCount words apart in one sentence. */
export function matchNear(firstSource, secondSource, maxWordCount) {
  const gap = skipWords(maxWordCount);
  return `((${firstSource})${gap} (${secondSource})|(${secondSource})${gap} (${firstSource}))`;
}

const CLAUSE_BOUNDARY = matchAny(
  '\\.|i|im|ive|ill|id|its|and|but|or|so|because|if|when|before|after|then|already|anymore',
  'again|now|right now|today|tonight|tomorrow|soon|sometimes|lately|forever|for good|for real',
  'at all|at this point|altogether|though|tho|too|either|anyway|nobody|nothing|everyone',
  'everything|theres|whats|every|last|once|twice|man|bro|like this|help|until|someday|one day',
  'sooner|yet|all the time|constantly|every day|everyday|so bad|so badly|as well|what|why|how',
  'in general|while|whenever|which|since|does|is|was|has|can|should|they|she|he|anyone',
);

/** Asserts that the verb before it has no object, also in text without punctuation. */
export const CLAUSE_END = `(?= ${CLAUSE_BOUNDARY} )`;

export const WANT_TO = matchAny(
  'want(s|ed|ing)? to|wish(ed|ing)? (to|i could)|need to|would (like|love) to',
  'id (like|love) to|long(ing)? to|urges? to|desire to|tempted to|ready to|deserve to',
  'pray(ing)? to|rather|prefer to|hop(e|ing) to',
);
export const INTEND_TO = matchAny(
  'going to|about to|plan(s|ned|ning)? (to|on)|decided to|ill|i (might|may|should|could|must)',
  'might as well|time to|have to|should i|close to|(courage|guts|balls|nerve|strength) to',
  'brave enough to|why not|why dont i|(verge|brink|edge) of|plan is to|maybe ill',
);
export const THINK_ABOUT = matchAny(
  '(think(s|ing)?|thoughts?|fantasi[sz](e|es|ing)|fantasies|daydream(s|ing)?|talk(s|ed|ing)?|obsess(ed|ing)) (about|of)',
  'consider(ed|ing)?|contemplat(e|ed|ing)|imagin(e|ed|ing)|pictur(e|ing)|feel(s|ing)? like',
  'felt like',
);
export const TRY_TO = '((try|tried|tries|trying|attempt(s|ed|ing)?) (to|and))';
export const WANT_OR_PLAN = `(${WANT_TO}|${INTEND_TO}|${THINK_ABOUT}|${TRY_TO})`;

export const SELF = '(myself|yourself|himself|herself|themselves|themself|oneself|ones self)';
export const MY = '(my|his|her|their|your|ones)';
export const LOVED_ONES = matchAny(
  'everyone|everything|people|they|theyd|theyre|theyll|you|youd|youll|hed|shed|hes|shes|he',
  'she|world|family|kids|children|parents|wife|husband|partner|mom|mum|dad|friends|son',
  'daughter|boyfriend|girlfriend',
);

export const DRUG = matchAny(
  'pills?|tablets|meds|medications?|medicine|painkillers|pain killers|antidepressants|tylenol',
  'paracetamol|acetaminophen|ibuprofen|advil|aspirin|benadryl|nyquil|cough syrup|klonopin',
  'lexapro|wellbutrin|gabapentin|propranolol|zopiclone|trazodone|vicodin|percocet|xanax',
  'ambien|valium|benzos|oxy|oxycodone|opioids|opiates|codeine|tramadol|morphine|fentanyl',
  'heroin|insulin|sertraline|zoloft|prozac|seroquel|lithium|prescriptions?',
);
export const POISON =
  '(bleach|antifreeze|poison|rat poison|cyanide|pesticide|drain cleaner|weed killer|sodium nitrite)';
export const FIREARM = '(gun|pistol|shotgun|rifle|revolver|handgun|firearm)';
export const HEIGHT = matchAny(
  'bridge|building|roof|rooftop|cliff|balcony|ledge|overpass|window|tower',
  'parking (garage|structure|deck)|car park',
);
export const VEHICLE = '(train|car|bus|truck|lorry|semi|subway|traffic)';
export const BLADE = matchAny(
  'razors?|razorblades?|blades?|knife|knives|scissors|box ?cutter|sharpener|scalpel|lighter',
  'broken glass|safety pin|x ?acto',
);
export const BODY_PART = matchAny(
  'wrists|arms?|forearms?|thighs?|legs?|skin|stomach|hips?|face|chest|shoulders?|ankles?',
  'veins?|throat|neck|flesh|body',
);
export const DURATION = '(hours?|days?|weeks?|months?|years?|yrs?)';
export const TAKE =
  '(take|taking|took|taken|drank|swallow(ed|ing)?|down(ed|ing)?|ate|eat(ing)?|popp?(ed|ing)?)';
