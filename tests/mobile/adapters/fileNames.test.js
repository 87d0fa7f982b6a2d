import fc from 'fast-check';

import { buildSafeFileName } from '@/adapters/fileNames';

test.each([
  ['İşkembe çorbası', 'İşkembe çorbası.pdf'],
  ['Report.PDF', 'Report.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['Bleach [5%] | "thick"\n', 'Bleach 5 thick.pdf'],
  [' .. ', 'Apronlog.pdf'],
  [`${'a'.repeat(79)}🍟`, `${'a'.repeat(79)}.pdf`],
])('converts %j to %j', (name, expectedFileName) => {
  expect(buildSafeFileName(name, 'application/pdf')).toBe(expectedFileName);
});

test.each([
  ['is one visible path segment', (fileName) => /^[^./\\\0][^/\\\0]*\.jpg$/.test(fileName)],
  ['fits in 255 bytes', (fileName) => Buffer.byteLength(fileName) <= 255],
  [
    'is unchanged by a second call',
    (fileName) => buildSafeFileName(fileName, 'image/jpeg') === fileName,
  ],
])('the file name for any text %s', (_description, isValid) => {
  const names = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));

  fc.assert(
    fc.property(names, (name) => isValid(buildSafeFileName(name, 'image/jpeg'))),
    { seed: 255, numRuns: 300 },
  );
});
