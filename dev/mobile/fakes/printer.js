import { buildSafeFileName } from '../../../mobile/adapters/fileNames.js';
import { throwNextError } from './nextValues.js';

export function createFakePrinter() {
  const printer = {
    nextCreateErrorCode: undefined,
    nextShareErrorCode: undefined,
    createdPdfs: [],
    sharedPdfs: [],

    async createPdf({ html, fileName, orientation = 'portrait' }) {
      throwNextError(printer, 'nextCreateErrorCode');
      const pdf = { html, fileName: buildSafeFileName(fileName, 'application/pdf'), orientation };
      printer.createdPdfs.push(pdf);
      return pdf;
    },

    async sharePdf(pdf, { dialogTitle }) {
      throwNextError(printer, 'nextShareErrorCode');
      printer.sharedPdfs.push({ ...pdf, dialogTitle });
    },
  };
  return printer;
}
