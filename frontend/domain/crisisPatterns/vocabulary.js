/**
 * Fragments shared by the patterns, which are regular expression sources matched against the output
 * of normalizeMessage. No repetition may span an unbounded number of words: that keeps the matching
 * time linear in the length of the message.
 */

/** Matches up to maxWordCount words of the same sentence, each with its leading space. */
export function skipWords(maxWordCount) {
  return `( [a-z0-9]+){0,${maxWordCount}}`;
}

/** Asserts that the verb before it has no object, also in text without punctuation. */
export const CLAUSE_END =
  '(?= (\\.|i|im|ive|ill|id|its|and|but|or|so|because|if|when|before|after|then|already|anymore|again|now|right now|today|tonight|tomorrow|soon|sometimes|lately|forever|for good|for real|at all|at this point|altogether|though|tho|too|either|anyway|nobody|nothing|everyone|everything|theres|whats|every|last|once|twice|man|bro|like this|help) )';

export const WANT_TO =
  '(want(s|ed|ing)? to|wish(ed|ing)? (to|i could)|need to|would (like|love) to|id (like|love) to|long(ing)? to|urges? to|desire to|tempted to|ready to|deserve to|pray(ing)? to|hop(e|ing) to)';
export const INTEND_TO =
  '(going to|about to|plan(s|ned|ning)? (to|on)|decided to|ill|i (might|may|should|could|must)|might as well|time to|have to|should i|close to|courage to|guts to|strength to)';
export const THINK_ABOUT =
  '((think(s|ing)?|thoughts?|fantasi[sz](e|es|ing)|fantasies|daydream(s|ing)?|talk(s|ed|ing)?|obsess(ed|ing)) (about|of)|consider(ed|ing)?|contemplat(e|ed|ing)|imagin(e|ed|ing)|pictur(e|ing)|feel(s|ing)? like|felt like)';
export const TRY_TO = '((try|tried|tries|trying|attempt(s|ed|ing)?) (to|and))';
export const WANT_OR_PLAN = `(${WANT_TO}|${INTEND_TO}|${THINK_ABOUT}|${TRY_TO})`;

export const SELF = '(myself|yourself|himself|herself|themselves|themself|oneself|ones self)';
export const MY = '(my|his|her|their|your|ones)';
export const LOVED_ONES =
  '(everyone|everything|people|they|theyd|theyre|theyll|you|youd|youll|hed|shed|hes|shes|he|she|world|family|kids|children|parents|wife|husband|partner|mom|mum|dad|friends|son|daughter|boyfriend|girlfriend)';

export const DRUG =
  '(pills|tablets|meds|medications?|medicine|painkillers|pain killers|antidepressants|tylenol|paracetamol|acetaminophen|ibuprofen|advil|aspirin|benadryl|xanax|ambien|valium|benzos|oxy|oxycodone|opioids|opiates|codeine|tramadol|morphine|fentanyl|heroin|insulin|sertraline|zoloft|prozac|seroquel|lithium|prescriptions?)';
export const POISON =
  '(bleach|antifreeze|poison|rat poison|cyanide|pesticide|drain cleaner|weed killer|sodium nitrite)';
export const FIREARM = '(gun|pistol|shotgun|rifle|revolver|handgun|firearm)';
export const HEIGHT =
  '(bridge|building|roof|rooftop|cliff|balcony|ledge|overpass|window|tower|parking (garage|structure|deck)|car park)';
export const VEHICLE = '(train|car|bus|truck|lorry|semi|subway|traffic)';
export const BLADE =
  '(razors?|razorblades?|blades?|knife|knives|scissors|box ?cutter|sharpener|scalpel|lighter|broken glass)';
export const BODY_PART =
  '(wrists|arms?|forearms?|thighs?|legs?|skin|stomach|hips?|veins?|throat|neck|flesh|body)';
export const DURATION = '(hours?|days?|weeks?|months?|years?|yrs?)';
