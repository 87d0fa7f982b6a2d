import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import en from '@/constants/locales/en';
import tr from '@/constants/locales/tr';

const SOURCE_DIRECTORIES = [
  'adapters',
  'components',
  'hooks',
  'i18n',
  'navigation',
  'reports',
  'screens',
];

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its placeholders. A singular form may spell out or omit its `count`. */
function getPlaceholdersByKey(messages) {
  const entries = flattenMessages(messages).map(([key, text]) => {
    const placeholders = new Set(text.match(/{{\w+}}/g));
    if (key.endsWith('_one')) placeholders.delete('{{count}}');
    return [key, placeholders];
  });
  return Object.fromEntries(entries);
}

function listLiteralKeys(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => /\.jsx?$/.test(path))
    .flatMap((path) => [
      ...readFileSync(join(directory, path), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map(([, key]) => key);
}

test('has the same keys and placeholders in English and Turkish', () => {
  expect(getPlaceholdersByKey(tr)).toEqual(getPlaceholdersByKey(en));
});

test('defines every key that the source names', () => {
  const definedKeys = new Set(flattenMessages(en).map(([key]) => key.replace(/_(one|other)$/, '')));

  const usedKeys = SOURCE_DIRECTORIES.flatMap((name) => listLiteralKeys(join('mobile', name)));

  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});
