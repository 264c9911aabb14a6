import { decodeHTMLStrict } from 'entities/decode';

// A note mixes markup with unescaped text such as "2 < 3" or "<sigh>", which an HTML parser would
// drop. Only a known element with well-formed attributes counts as markup.
const INLINE_ELEMENTS = 'a|b|big|del|em|font|i|mark|s|small|span|strike|strong|sub|sup|u';
const BLOCK_ELEMENTS = 'blockquote|div|h[1-6]|li|ol|p|ul';
const ATTRIBUTE = `\\s+[\\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\\s"'<>]+)`;
const TAG = new RegExp(
  `<(/?)(br|${INLINE_ELEMENTS}|${BLOCK_ELEMENTS})((?:${ATTRIBUTE})*)\\s*/?>`,
  'gi',
);
const BLOCK_ELEMENT = new RegExp(`^(?:${BLOCK_ELEMENTS})$`);
const LINK_ADDRESS = /href=["']?([^\s"']+)/i;

// Marks the edge of a block until adjacent edges are merged into one line break.
const BLOCK_EDGE = '\0';
const BLOCK_EDGES = /\n?\0[\0\s]*/g;

function replaceTags(html) {
  const openLists = [];
  let linkAddress;
  return html.replace(TAG, (tag, slash, tagName, attributes, tagIndex) => {
    const element = tagName.toLowerCase();
    const isOpening = slash === '';
    if (element === 'br') return '\n';
    if (element === 'a' && isOpening) linkAddress = LINK_ADDRESS.exec(attributes)?.[1];
    if (element === 'a' && !isOpening) {
      return linkAddress && !html.endsWith(linkAddress, tagIndex) ? ` (${linkAddress})` : '';
    }
    if (element === 'ol' || element === 'ul') {
      if (isOpening) openLists.push({ isNumbered: element === 'ol', itemCount: 0 });
      else openLists.pop();
    }
    if (element === 'li' && isOpening) {
      const list = openLists.at(-1);
      if (!list?.isNumbered) return `${BLOCK_EDGE}• `;
      list.itemCount += 1;
      return `${BLOCK_EDGE}${list.itemCount}. `;
    }
    return BLOCK_ELEMENT.test(element) ? BLOCK_EDGE : '';
  });
}

/** Converts Daylio's rich text to plain text, keeping line breaks, list markers and addresses. */
export function convertNoteToText(html) {
  const text = replaceTags(html).replace(BLOCK_EDGES, '\n');
  return decodeHTMLStrict(text).replaceAll('\u00a0', ' ').trim();
}
