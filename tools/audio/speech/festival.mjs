import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runProgram } from '../runProgram.mjs';

// With Synth_Method None, utt.synth analyzes the text and generates no waveform.
const PRELUDE = `
(voice_cmu_us_slt_arctic_hts)
(Parameter.set 'Synth_Method 'None)
(format t "%s\\n" (cadr (assoc_string "-m" hts_engine_params)))
(define (format_phones word)
  (apply string-append
    (mapcar
      (lambda (syllable)
        (apply string-append
          (mapcar
            (lambda (phone)
              (if (string-equal (item.feat phone "ph_vc") "+")
                (format nil "%s%s " (item.name phone) (item.feat syllable "stress"))
                (format nil "%s " (item.name phone))))
            (item.daughters syllable))))
      (item.relation.daughters word 'SylStructure))))
(define (analyze_sentence text label_file)
  (let ((utterance (utt.synth (eval (list 'Utterance 'Text text)))))
    (hts_dump_feats utterance hts_feats_list label_file)
    (mapcar
      (lambda (word)
        (format t "%s\\t%d\\t%s\\t%s\\n"
          (item.name word)
          (length (lex.lookup_all (downcase (item.name word))))
          (format_phones word)
          text))
      (utt.relation.items utterance 'Word))))
`;

/**
 * Festival spells out a word that contains a non-ASCII character, such as a curly apostrophe. It
 * also never stresses "in" or "to", so "breathe in" would sound like "breathing": at the end of a
 * phrase they are replaced by their stressed homophones.
 */
export function toSpeechText(text) {
  const speechText = text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\bin(?=[,.?!])/gi, 'inn')
    .replace(/\bto(?=[,.?!])/gi, 'too');
  const [character] = speechText.match(/[^ -~]/u) ?? [];
  if (character) throw new Error(`The synthetic voice cannot read "${character}" in: ${text}`);
  return speechText;
}

/**
 * Writes one HTS label file for each text into outputDirectory. In `words`, entryCount is the
 * number of lexicon entries: 0 means guessed from the spelling, and 2 or more means a homograph.
 *
 * @param {Record<string, string>} pronunciations Phones by word; they override the lexicon.
 */
export async function analyzeTexts(texts, { pronunciations, outputDirectory }) {
  const labelFiles = texts.map((_, index) => path.join(outputDirectory, `${index}.lab`));
  // A JSON string of printable ASCII is also a Scheme string.
  const quote = JSON.stringify;
  const program = [
    PRELUDE,
    ...Object.entries(pronunciations).map(
      ([word, phones]) =>
        `(lex.add.entry (list ${quote(word)} nil (lex.syllabify.phstress '(${phones}))))`,
    ),
    ...texts.map(
      (text, index) =>
        `(analyze_sentence ${quote(toSpeechText(text))} ${quote(labelFiles[index])})`,
    ),
  ];
  const programFile = path.join(outputDirectory, 'analyze.scm');
  await writeFile(programFile, program.join('\n'));

  const { stdout } = await runProgram('festival', ['--batch', programFile]);
  const [voiceFile, ...wordLines] = stdout.toString().trim().split('\n');
  const words = wordLines.map((line) => {
    const [word, entryCount, phones, text] = line.split('\t');
    return {
      word: word.toLowerCase(),
      entryCount: Number(entryCount),
      phones: phones.trim(),
      text,
    };
  });
  return { voiceFile, labelFiles, words };
}
