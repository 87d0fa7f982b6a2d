// Pagination computes heights from these values, in CSS pixels, and the style sheet is built from
// them. No text is white, because a print engine may omit backgrounds. No cell has its own
// background, which in a zoomed-out viewer would cover the previous cell's border.

// Slightly shorter than A4, so that rounding never adds a blank page.
export const PAGE_SIZES = {
  portrait: { width: 793, height: 1110 },
  landscape: { width: 1122, height: 780 },
};
export const PAGE_MARGIN = { x: 40, y: 28 };
export const SECTION_HEADING_HEIGHT = 42;
export const ROTATED_HEADING_HEIGHT = 100;
export const TABLE_GAP = 8;
export const BORDER_WIDTH = 1;

export const CELL_PADDINGS = {
  text: { x: 0, y: 2 },
  list: { x: 5, y: 2 },
  grid: { x: 2, y: 2 },
  matrix: { x: 5, y: 4 },
  tiles: { x: 10, y: 10 },
};

const COLORS = {
  text: '#11181C',
  secondaryText: '#465158',
  primary: '#0A7189',
  error: '#A32013',
  border: '#B9C1C6',
  fill: '#EEF1F3',
};

export const TEXT_STYLES = {
  title: { fontSize: 24, lineHeight: 32, isBold: true },
  heading: { fontSize: 12, lineHeight: 18, isBold: true },
  large: { fontSize: 11, lineHeight: 16 },
  body: { fontSize: 10, lineHeight: 13 },
  strong: { fontSize: 10, lineHeight: 13, isBold: true },
  muted: { fontSize: 10, lineHeight: 13, color: 'secondaryText' },
  alert: { fontSize: 10, lineHeight: 13, isBold: true, color: 'error' },
  voided: { fontSize: 10, lineHeight: 13, color: 'secondaryText' },
  small: { fontSize: 9, lineHeight: 11 },
  smallStrong: { fontSize: 9, lineHeight: 11, isBold: true },
  smallMuted: { fontSize: 9, lineHeight: 12, color: 'secondaryText' },
  smallAlert: { fontSize: 9, lineHeight: 11, isBold: true, color: 'error' },
  smallVoided: { fontSize: 9, lineHeight: 11, color: 'secondaryText' },
};

function buildTextRule([name, { fontSize, lineHeight, isBold, color = 'text' }]) {
  return `.${name}{font-size:${fontSize}px;line-height:${lineHeight}px;min-height:${lineHeight}px;font-weight:${isBold ? 700 : 400};color:${COLORS[color]}}`;
}

function buildPaddingRule([variant, { x, y }]) {
  return `.${variant} td,.${variant} th{padding:${y}px ${x}px}`;
}

export function buildStyleSheet(orientation) {
  const { width, height } = PAGE_SIZES[orientation];
  const { x, y } = PAGE_MARGIN;
  return `@page{size:A4 ${orientation};margin:0}
*{box-sizing:border-box}
body{margin:0;font-family:Helvetica,Arial,Roboto,sans-serif;font-variant-ligatures:none;-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact}
.page{position:relative;width:${width}px;height:${height}px;padding:${y}px ${x}px;background:#FFF}
.page+.page{page-break-before:always}
header{margin-top:-${TABLE_GAP}px;border-bottom:${BORDER_WIDTH}px solid ${COLORS.text}}
footer{position:absolute;left:${x}px;right:${x}px;bottom:${y}px;border-top:${BORDER_WIDTH}px solid ${COLORS.border}}
h2{height:${SECTION_HEADING_HEIGHT}px;margin:0;padding-top:18px;border-bottom:2px solid;font-size:15px;line-height:20px;color:${COLORS.primary}}
table{width:100%;margin-top:${TABLE_GAP}px;border-spacing:0;table-layout:fixed}
td,th{border:solid transparent;border-width:0 ${BORDER_WIDTH}px ${BORDER_WIDTH}px 0;text-align:left;vertical-align:top}
th{vertical-align:bottom}
thead{background:${COLORS.fill}}
p{margin:0;white-space:pre-wrap;overflow-wrap:break-word;tab-size:1}
.list td,.list th{border-bottom-color:${COLORS.border}}
.grid td,.grid th,.tiles td{border-color:${COLORS.border}}
.grid,.tiles,.matrix{border:solid ${COLORS.border};border-width:${BORDER_WIDTH}px 0 0 ${BORDER_WIDTH}px}
.matrix,.matrix td,.matrix th{border-color:${COLORS.secondaryText}}
.matrix td{vertical-align:middle}
.matrix tbody tr:nth-child(even){background:${COLORS.fill}}
.center{text-align:center}
.right{text-align:right}
.voided,.smallVoided{text-decoration:line-through}
.rotated{position:relative;height:${ROTATED_HEADING_HEIGHT}px}
.rotated p{position:absolute;top:50%;left:50%;width:${ROTATED_HEADING_HEIGHT}px;text-align:left;transform:translate(-50%,-50%) rotate(-90deg)}
${Object.entries(CELL_PADDINGS).map(buildPaddingRule).join('\n')}
caption{text-align:left;padding:${CELL_PADDINGS.text.y}px 0 ${CELL_PADDINGS.text.y + BORDER_WIDTH}px}
${Object.entries(TEXT_STYLES).map(buildTextRule).join('\n')}`;
}
