import { openBlob } from './openBlob.js';

/** Opens the HTML in a new tab, where the browser's Print command makes the PDF. */
export const printer = {
  createPdf: async ({ html }) => new Blob([html], { type: 'text/html;charset=utf-8' }),
  sharePdf: async (htmlBlob) => openBlob(htmlBlob),
};
