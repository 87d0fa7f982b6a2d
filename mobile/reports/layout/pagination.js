import { AppError } from '../../errors/AppError.js';
import { getTableHeight, splitRow } from './measurement.js';
import { SECTION_HEADING_HEIGHT } from './styles.js';

// A row or table up to this height is never split. A taller row starts only where this much fits.
const MAX_UNSPLIT_HEIGHT = 140;

function getMinimumRowHeight({ height }) {
  return Math.min(height, MAX_UNSPLIT_HEIGHT);
}

/** Returns the height that `table` needs to start on a page, which includes its first two rows. */
function getMinimumTableHeight(table) {
  const [firstHeight, secondHeight = 0] = table.rows.slice(0, 2).map(getMinimumRowHeight);
  return Math.max(
    table.leadingHeight + firstHeight + secondHeight,
    Math.min(getTableHeight(table), MAX_UNSPLIT_HEIGHT),
  );
}

/** The last row of a table stays on one page with the row before it. */
function getRequiredHeight(rows, index) {
  const isPenultimate = index === rows.length - 2;
  return getMinimumRowHeight(rows[index]) + (isPenultimate ? getMinimumRowHeight(rows.at(-1)) : 0);
}

/** A table whose caption and headings fill a page would otherwise never be finished. */
function assertTableFits(table, pageHeight) {
  const requiredHeight = SECTION_HEADING_HEIGHT + getMinimumTableHeight(table);
  if (requiredHeight > pageHeight) {
    throw new AppError(
      'pdf_failed',
      `pageHeight must be >= ${requiredHeight}, received ${pageHeight}`,
    );
  }
}

/**
 * Distributes `sections` (`{ title?, tables }`, with measured, non-empty tables) over pages of
 * `pageHeight`. A page lists `{ title, isContinued, tables }`, with only that page's rows.
 */
export function paginateSections(sections, pageHeight) {
  const pages = [[]];
  let remainingHeight = pageHeight;
  const getCurrentSection = () => pages.at(-1).at(-1);

  function startPage() {
    pages.push([]);
    remainingHeight = pageHeight;
  }

  function startSection(title, isContinued) {
    pages.at(-1).push({ title, isContinued, tables: [] });
    if (title) remainingHeight -= SECTION_HEADING_HEIGHT;
  }

  function continueSection() {
    const { title } = getCurrentSection();
    startPage();
    startSection(title, true);
  }

  function startTable(table) {
    getCurrentSection().tables.push({ ...table, rows: [] });
    remainingHeight -= table.leadingHeight;
  }

  function continueTable(table) {
    continueSection();
    startTable(table);
  }

  function appendRow(row) {
    getCurrentSection().tables.at(-1).rows.push(row);
    remainingHeight -= row.height;
  }

  function addRow(table, index) {
    if (getRequiredHeight(table.rows, index) > remainingHeight) continueTable(table);
    let row = table.rows[index];
    while (row.height > remainingHeight) {
      const [headRow, tailRow] = splitRow(row, remainingHeight, table.repeatedCellCount);
      appendRow(headRow);
      continueTable(table);
      row = tailRow;
    }
    appendRow(row);
  }

  for (const { title, tables } of sections) {
    if (SECTION_HEADING_HEIGHT + getMinimumTableHeight(tables[0]) > remainingHeight) startPage();
    startSection(title, false);
    for (const table of tables) {
      assertTableFits(table, pageHeight);
      if (getMinimumTableHeight(table) > remainingHeight) continueSection();
      startTable(table);
      for (const index of table.rows.keys()) addRow(table, index);
    }
  }
  return pages;
}
