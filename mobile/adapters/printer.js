import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';

import { AppError } from '../errors/AppError.js';
import { buildSafeFileName } from './fileNames.js';
import { shareFile } from './shareFile.js';

const PDF_MIME = 'application/pdf';

// In points. The sides are swapped here because Android ignores the `orientation` option.
const A4_SIZES = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};

async function renderPdf({ html, fileName, orientation = 'portrait' }) {
  try {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZES[orientation],
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android's WebView would otherwise apply the system font scale and overflow the pages.
      textZoom: 100,
    });
    const namedFile = new File(Paths.cache, buildSafeFileName(fileName, PDF_MIME));
    await new File(uri).move(namedFile, { overwrite: true });
    return { uri: namedFile.uri };
  } catch (cause) {
    throw new AppError('pdf_failed', `Rendering failed for fileName "${fileName}"`, { cause });
  }
}

export function createPrinter() {
  // Each render holds a web view with the whole document in memory.
  const runExclusively = pLimit(1);
  return {
    createPdf: (options) => runExclusively(renderPdf, options),
    sharePdf: ({ uri }, { dialogTitle }) => shareFile(uri, { mime: PDF_MIME, dialogTitle }),
  };
}
