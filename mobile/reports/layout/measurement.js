// A table is `{ title?, note?, variant?, columns, rows, repeatedCellCount? }`.
// - `variant` is a key of CELL_PADDINGS.
// - A column is `{ label?, weight?, align?, isRotated? }`, with a width in proportion to `weight`.
// - A row is an array of cells. The last cell of a short row spans the remaining columns.
// - A cell is a paragraph or a nested array of them, in which falsy values are skipped.
// - A paragraph is a string, or `{ text, style?, prefix? }` with a key of TEXT_STYLES and a short
//   bold prefix. All of it is plain text.

import { joinParts } from '../../i18n/records/index.js';
import {
  BORDER_WIDTH,
  CELL_PADDINGS,
  ROTATED_HEADING_HEIGHT,
  TABLE_GAP,
  TEXT_STYLES,
} from './styles.js';
import { wrapText } from './textWrapping.js';

const BOLD_WIDTH_FACTOR = 1.08;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Splits `text` at its line breaks, and reduces consecutive blank lines to one. */
function splitAtLineBreaks(text) {
  return text
    .split(LINE_BREAK)
    .filter((line, index, lines) => line.trim() || lines[index - 1]?.trim());
}

function measureParagraph(paragraph, width) {
  const fields = typeof paragraph === 'string' ? { text: paragraph } : paragraph;
  const { text, style = 'body', prefix = '' } = fields;
  const { fontSize, isBold } = TEXT_STYLES[style];
  const maxWidthEm = width / fontSize / (isBold ? BOLD_WIDTH_FACTOR : 1);
  return splitAtLineBreaks(prefix ? `${prefix} ${text}` : text).map((line, index) => ({
    style,
    lines: wrapText(line, maxWidthEm),
    prefixLength: index === 0 ? prefix.length : 0,
  }));
}

function measureCell(content, width) {
  return [content]
    .flat(Infinity)
    .filter(Boolean)
    .flatMap((paragraph) => measureParagraph(paragraph, width));
}

function getCellHeight({ paragraphs, isRotated }) {
  if (isRotated) return ROTATED_HEADING_HEIGHT;
  return sumValues(
    paragraphs.map(({ style, lines }) => lines.length * TEXT_STYLES[style].lineHeight),
  );
}

function createRow(cells, paddingHeight) {
  return { cells, paddingHeight, height: paddingHeight + Math.max(...cells.map(getCellHeight)) };
}

function measureRow(contents, { columns, variant, isHeading = false }) {
  const padding = CELL_PADDINGS[variant];
  const cells = contents.map((content, index) => {
    const { align, isRotated } = columns[index];
    const spannedColumns = columns.slice(
      index,
      index < contents.length - 1 ? index + 1 : undefined,
    );
    const outerWidth = sumValues(spannedColumns.map(({ width }) => width));
    return {
      align,
      isRotated: isHeading && isRotated,
      columnSpan: spannedColumns.length,
      paragraphs: measureCell(
        content,
        isHeading && isRotated ? ROTATED_HEADING_HEIGHT : outerWidth - 2 * padding.x - BORDER_WIDTH,
      ),
    };
  });
  return createRow(cells, 2 * padding.y + BORDER_WIDTH);
}

function measureCaption({ title, note }, width) {
  if (!title && !note) return null;
  // A caption repeats on each page and cannot be split, so it keeps no line breaks.
  const content = [
    { text: joinParts(title), style: 'heading' },
    { text: joinParts(note), style: 'smallMuted' },
  ];
  return measureRow([content], { columns: [{ width }], variant: 'text' });
}

/** Wraps all text of `table`. `leadingHeight` is the height above its first row on every page. */
export function measureTable(table, width) {
  const { variant = 'list', repeatedCellCount = 1 } = table;
  const totalWeight = sumValues(table.columns.map(({ weight = 1 }) => weight));
  const columns = table.columns.map((column) => ({
    ...column,
    width: Math.floor(((width - BORDER_WIDTH) * (column.weight ?? 1)) / totalWeight),
  }));
  const style = variant === 'grid' ? 'smallStrong' : 'strong';
  const labels = columns.map(({ label }) =>
    typeof label === 'string' ? { text: label, style } : label,
  );
  const caption = measureCaption(table, width);
  const headingRow = labels.some(Boolean)
    ? measureRow(labels, { columns, variant, isHeading: true })
    : null;
  return {
    variant,
    columns,
    caption,
    headingRow,
    repeatedCellCount,
    leadingHeight: TABLE_GAP + BORDER_WIDTH + (caption?.height ?? 0) + (headingRow?.height ?? 0),
    rows: table.rows.map((contents) => measureRow(contents, { columns, variant })),
  };
}

export function getTableHeight({ leadingHeight, rows }) {
  return leadingHeight + sumValues(rows.map(({ height }) => height));
}

function splitParagraphs(paragraphs, maxHeight) {
  const head = [];
  const tail = [];
  let remainingHeight = maxHeight;
  for (const paragraph of paragraphs) {
    const { style, lines } = paragraph;
    const { lineHeight } = TEXT_STYLES[style];
    const lineCount = Math.floor(remainingHeight / lineHeight);
    if (lineCount <= 0) tail.push(paragraph);
    else if (lineCount >= lines.length) head.push(paragraph);
    else {
      head.push({ ...paragraph, lines: lines.slice(0, lineCount) });
      tail.push({ style, lines: lines.slice(lineCount), prefixLength: 0 });
    }
    remainingHeight -= lines.length * lineHeight;
  }
  return { head, tail };
}

/**
 * Splits `row` into one of at most `maxHeight` and the remainder. The remainder repeats those of
 * the first `repeatedCellCount` cells that were not split, so that it can be identified.
 */
export function splitRow({ cells, paddingHeight }, maxHeight, repeatedCellCount) {
  const headCells = [];
  const tailCells = [];
  for (const [index, cell] of cells.entries()) {
    const { head, tail } = splitParagraphs(cell.paragraphs, maxHeight - paddingHeight);
    const isRepeated = index < repeatedCellCount && tail.length === 0;
    headCells.push({ ...cell, paragraphs: head });
    tailCells.push(isRepeated ? cell : { ...cell, paragraphs: tail });
  }
  return [createRow(headCells, paddingHeight), createRow(tailCells, paddingHeight)];
}
