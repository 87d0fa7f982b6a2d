// The device's font metrics are unknown, so each width is an upper bound, in em, for the regular
// weights of Helvetica, Arial and Roboto.
const WIDTH_CLASSES = [
  [/[\u0300-\u036F]/, 0],
  [/[ .,:;'’|!·ijlıIİ]/, 0.28],
  [/[frt()“”-]/, 0.35],
  [/[mw]/, 0.88],
  [/[a-z\dà-åç-ÿğş°"*/?_−£]/, 0.57],
  [/[MW@%]/, 1.02],
  [/[A-ZÇĞÖŞÜ -~–]/, 0.78],
  // Multi-em dashes, Arabic word ligatures and cuneiform.
  [/[\u2E3A\u2E3B\uFDF0-\uFDFF\u{12000}-\u{1247F}]/u, 11],
];
// Covers emoji, CJK and every other script.
const DEFAULT_WIDTH_EM = 1.4;
const WIDTH_SAFETY_FACTOR = 1.1;
const WORD_PATTERN = /[^ ]+ *| +/g;

const widthCache = new Map();

function getCharacterWidth(character) {
  if (!widthCache.has(character)) {
    const widthClass = WIDTH_CLASSES.find(([pattern]) => pattern.test(character));
    widthCache.set(character, (widthClass?.[1] ?? DEFAULT_WIDTH_EM) * WIDTH_SAFETY_FACTOR);
  }
  return widthCache.get(character);
}

function getTextWidth(text) {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidth(character);
  return widthEm;
}

/**
 * Splits one paragraph into lines that each fit `maxWidthEm` and that concatenate to `text`. A word
 * wider than a line breaks between code points.
 */
export function wrapText(text, maxWidthEm) {
  if (getTextWidth(text) <= maxWidthEm) return [text];
  const segments = text
    .match(WORD_PATTERN)
    .flatMap((word) => (getTextWidth(word) > maxWidthEm ? [...word] : word));
  const lines = [];
  let remainingEm = -1;
  for (const segment of segments) {
    const widthEm = getTextWidth(segment);
    if (widthEm > remainingEm) {
      lines.push('');
      remainingEm = maxWidthEm;
    }
    lines[lines.length - 1] += segment;
    remainingEm -= widthEm;
  }
  return lines;
}
