import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getTableHeight, measureTable } from '../../mobile/reports/layout/measurement.js';
import { paginateSections } from '../../mobile/reports/layout/pagination.js';
import { SECTION_HEADING_HEIGHT } from '../../mobile/reports/layout/styles.js';
import { wrapText } from '../../mobile/reports/layout/textWrapping.js';
import { PROPERTY_OPTIONS } from '../domain/support/fixtures.js';

const PAGE_HEIGHT = 600;

function createTable(lineCounts) {
  const rows = lineCounts.map((length) => [Array.from({ length }, (_, index) => `Line ${index}`)]);
  return measureTable({ title: 'Title', columns: [{ label: 'Label' }], rows }, 300);
}

function listTables(sections) {
  return sections.flatMap(({ tables }) => tables);
}

function listLines(sections) {
  return listTables(sections)
    .flatMap(({ rows }) => rows)
    .flatMap(({ cells }) => cells[0].paragraphs)
    .flatMap(({ lines }) => lines);
}

function getContentHeight(page) {
  return listTables(page).reduce(
    (height, table) => height + getTableHeight(table),
    page.length * SECTION_HEADING_HEIGHT,
  );
}

/** Asserts `predicate(pages, sections)` for generated sections. */
function assertPaginationProperty(predicate) {
  const lineCount = fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 120 }));
  const tables = fc.array(fc.array(lineCount, { minLength: 1 }).map(createTable), {
    minLength: 1,
    maxLength: 3,
  });
  const section = fc.record({ title: fc.constant('Section'), tables });
  fc.assert(
    fc.property(fc.array(section, { minLength: 1, maxLength: 3 }), (sections) =>
      predicate(paginateSections(sections, PAGE_HEIGHT), sections),
    ),
    PROPERTY_OPTIONS,
  );
}

test('never exceeds the page height', () => {
  assertPaginationProperty((pages) => pages.every((page) => getContentHeight(page) <= PAGE_HEIGHT));
});

test('keeps every line once and in order', () => {
  assertPaginationProperty((pages, sections) =>
    assert.deepEqual(listLines(pages.flat()), listLines(sections)),
  );
});

test('leaves no heading without a row under it', () => {
  assertPaginationProperty((pages) =>
    pages
      .flat()
      .every(({ tables }) => tables.length > 0 && tables.every(({ rows }) => rows.length > 0)),
  );
});

test('moves a second row to the page of a last row', () => {
  const table = createTable(Array(20).fill(1));

  const pages = paginateSections([{ tables: [table] }], getTableHeight(table) - 1);

  assert.deepEqual(
    pages.map((page) => listLines(page).length),
    [18, 2],
  );
});

test('fails when the headings leave no room for a row', () => {
  const table = createTable([1]);

  assert.throws(() => paginateSections([{ tables: [table] }], table.leadingHeight), {
    code: 'pdf_failed',
  });
});

test('wraps text without changing it', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'grapheme' })),
      fc.integer({ min: 1, max: 30 }),
      (words, widthEm) => {
        const text = words.join(' ');
        assert.equal(wrapText(text, widthEm).join(''), text);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('does not break a line inside a surrogate pair', () => {
  assert.deepEqual(wrapText('🍟🍟🍟', 4), ['🍟🍟', '🍟']);
});
