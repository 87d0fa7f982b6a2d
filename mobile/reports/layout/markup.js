// The only module that writes a report's HTML, so every text is escaped here.

import { escapeHtml } from '@apronlog/domain';
import { buildStyleSheet } from './styles.js';

/** Each estimated line end is a break opportunity, so the engine never needs more lines. */
function renderParagraph({ style, lines, prefixLength }) {
  let offset = 0;
  const renderedLines = lines.map((line) => {
    const boldText = line.slice(0, Math.max(0, prefixLength - offset));
    offset += line.length;
    const boldHtml = boldText && `<b>${escapeHtml(boldText)}</b>`;
    return boldHtml + escapeHtml(line.slice(boldText.length));
  });
  return `<p class="${style}">${renderedLines.join('<wbr>').replaceAll(' <wbr>', ' ')}</p>`;
}

function renderContent({ paragraphs, isRotated }) {
  const html = paragraphs.map(renderParagraph).join('');
  return isRotated ? `<div class="rotated">${html}</div>` : html;
}

function renderRow({ cells }, tagName) {
  const renderedCells = cells.map((cell) => {
    const span = cell.columnSpan > 1 ? ` colspan="${cell.columnSpan}"` : '';
    const alignment = cell.align && !span ? ` class="${cell.align}"` : '';
    return `<${tagName}${span}${alignment}>${renderContent(cell)}</${tagName}>`;
  });
  return `<tr>${renderedCells.join('')}</tr>`;
}

function renderTable({ variant, columns, caption, headingRow, rows }) {
  return [
    `<table class="${variant}">`,
    caption && `<caption>${renderContent(caption.cells[0])}</caption>`,
    columns.map(({ width }) => `<col style="width:${width}px">`).join(''),
    headingRow && `<thead>${renderRow(headingRow, 'th')}</thead>`,
    `<tbody>${rows.map((row) => renderRow(row, 'td')).join('')}</tbody></table>`,
  ]
    .filter(Boolean)
    .join('');
}

function renderSection({ heading, tables }) {
  return (heading ? `<h2>${escapeHtml(heading)}</h2>` : '') + tables.map(renderTable).join('');
}

function renderPage({ header, sections, footer }) {
  return `<div class="page">
<header>${renderTable(header)}</header>
<article>${sections.map(renderSection).join('')}</article>
<footer>${renderTable(footer)}</footer>
</div>`;
}

export function renderHtml({ title, language, orientation, pages }) {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${buildStyleSheet(orientation)}</style>
</head>
<body>${pages.map(renderPage).join('')}</body>
</html>`;
}
