import { getKitchen } from '@apronlog/domain';
import { joinParts } from '../../i18n/records/index.js';
import { renderHtml } from './markup.js';
import { getTableHeight, measureTable } from './measurement.js';
import { paginateSections } from './pagination.js';
import { PAGE_MARGIN, PAGE_SIZES } from './styles.js';

const FOOTER_CLEARANCE = 16;

function buildBar(leftContent, rightContent, rightWeight) {
  const columns = [{}, { weight: rightWeight, align: 'right' }];
  return { variant: 'text', columns, rows: [[leftContent, rightContent]] };
}

/**
 * Lays out a document whose every page has the kitchen, `title`, `dateText`, the disclaimer and the
 * page number. iOS repeats neither table headings nor fixed footers, so pages are built here.
 */
export function createDocumentLayout({ orientation, title, dateText }, context) {
  const { t, formatters, recordSet } = context;
  const pageSize = PAGE_SIZES[orientation];
  const width = pageSize.width - 2 * PAGE_MARGIN.x;
  const kitchenName = joinParts(getKitchen(recordSet).name);
  const subtitle = `${title} · ${dateText}`;
  const header = measureTable(
    buildBar({ text: kitchenName, style: 'heading' }, { text: subtitle, style: 'large' }, 1.3),
    width,
  );

  function measureFooter(pageNumber, pageCount) {
    const disclaimer = { text: t('common.disclaimer'), style: 'smallMuted' };
    const position = { text: t('reports.page', { pageNumber, pageCount }), style: 'smallMuted' };
    return measureTable(buildBar(disclaimer, position, 0.17), width);
  }

  function buildPage(sections, index, pages) {
    return {
      header,
      footer: measureFooter(index + 1, pages.length),
      sections: sections.map(({ title: heading, isContinued, tables }) => ({
        heading: heading && isContinued ? t('reports.continued', { heading }) : heading,
        tables,
      })),
    };
  }

  const frameHeight =
    2 * PAGE_MARGIN.y + getTableHeight(header) + getTableHeight(measureFooter(1, 1));

  return {
    /** Skips falsy and empty `tables`. */
    measureTables: (tables) =>
      tables
        .filter((table) => table && table.rows.length > 0)
        .map((table) => measureTable(table, width)),

    paginateSections: (sections) =>
      paginateSections(sections, pageSize.height - frameHeight - FOOTER_CLEARANCE),

    /** Returns the options of `printer.createPdf`, which truncates the end of a long `fileName`. */
    renderDocument: (pages, fileNamePrefix) => ({
      orientation,
      fileName: `${fileNamePrefix} ${kitchenName}`,
      html: renderHtml({
        title: `${kitchenName} · ${subtitle}`,
        language: formatters.language,
        orientation,
        pages: pages.map(buildPage),
      }),
    }),
  };
}
