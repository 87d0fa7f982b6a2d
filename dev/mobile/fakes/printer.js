import { buildSafeFileName } from '../../../mobile/adapters/fileNames.js';
import { throwNextError } from './nextValues.js';

export function createFakePrinter() {
  const printer = {
    nextCreateErrorCode: undefined,
    nextShareErrorCode: undefined,
    sharedPdfs: [],

    async createPdf({ html, fileName, orientation = 'portrait' }) {
      throwNextError(printer, 'nextCreateErrorCode');
      return { html, fileName: buildSafeFileName(fileName, 'application/pdf'), orientation };
    },

    async sharePdf(pdf, { dialogTitle }) {
      throwNextError(printer, 'nextShareErrorCode');
      printer.sharedPdfs.push({ ...pdf, dialogTitle });
    },
  };
  return printer;
}
