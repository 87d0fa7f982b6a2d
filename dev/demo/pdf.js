function escapeText(text) {
  return text.replace(/[\\()]/g, '\\$&');
}

/** Builds the bytes of a one-page A4 PDF. `title` and `lines` must be ASCII, and are not wrapped. */
export function buildPdf(title, lines) {
  const content = [
    `BT /F1 20 Tf 60 760 Td (${escapeText(title)}) Tj`,
    '/F1 12 Tf 20 TL T*',
    ...lines.map((line) => `T* (${escapeText(line)}) Tj`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];

  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferenceTable = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferenceTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferenceTable + trailer, 'ascii');
}
