import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Prints `html` in Chromium. Resolves to each page's `{ text, width, height }`, in points. */
export async function printPdf(page, { html }, path) {
  await page.setContent(html);
  const bytes = await page.pdf({ path, preferCSSPageSize: true });
  const loadingTask = getDocument({ data: new Uint8Array(bytes) });
  const pdf = await loadingTask.promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const pdfPage = await pdf.getPage(pageNumber);
    const { items } = await pdfPage.getTextContent();
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    const { width, height } = pdfPage.getViewport({ scale: 1 });
    pages.push({ text: text.replace(/\s+/g, ' '), width, height });
  }
  await loadingTask.destroy();
  return pages;
}

/** Lists the numbers of the pages whose content reaches the footer or is wider than its cell. */
export async function listOverflowingPages(page, { html }) {
  await page.setContent(html);
  return page.locator('.page').evaluateAll((elements) =>
    elements.flatMap((element, index) => {
      const getBounds = (selector) => element.querySelector(selector).getBoundingClientRect();
      const isTooTall = getBounds('article').bottom > getBounds('footer').top;
      const isTooWide = [element, ...element.querySelectorAll('p')].some(
        ({ scrollWidth, clientWidth }) => scrollWidth > clientWidth,
      );
      return isTooTall || isTooWide ? index + 1 : [];
    }),
  );
}
