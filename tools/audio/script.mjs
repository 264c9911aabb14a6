const LINE_PATTERN = /^(?<text>[^[\]]+?[.?!])(?: +\[(?<tilde>~)?(?<pause>\d+(?:\.\d+)?)\])?$/;

/**
 * Parses a script, which has one sentence on each line. A sentence can end with the pause that
 * follows it: "[4]" is exactly 4 s, and "[~10]" is about 10 s and stretches to fill the session.
 * Blank lines and lines that start with "#" are ignored.
 *
 * @returns {{text: string, pauseSec: number, isPauseFlexible: boolean}[]}
 */
export function parseScript(source, { fileName, defaultPauseSec }) {
  const sentences = source.split('\n').flatMap((rawLine, index) => {
    const line = rawLine.trim();
    if (line === '' || line.startsWith('#')) return [];
    const match = line.match(LINE_PATTERN);
    if (!match) {
      throw new Error(
        `${fileName}:${index + 1}: expected a sentence that ends in ".", "?" or "!", ` +
          `optionally followed by a pause such as [4] or [~10], but found: ${line}`,
      );
    }
    const { text, tilde, pause = defaultPauseSec } = match.groups;
    return [{ text, pauseSec: Number(pause), isPauseFlexible: Boolean(tilde) }];
  });
  if (sentences.length === 0) throw new Error(`${fileName} contains no sentence.`);
  return sentences;
}
