import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildBilingualFields, getBilingualText, getLocalizedText } from '@apronlog/domain';

const PRESET_PAYLOAD = {
  name: 'Fridge',
  translations: { en: { name: 'Fridge' }, tr: { name: 'Buzdolabı' } },
};
const TYPED_PAYLOAD = { name: 'Dolap', translations: null };

describe('translations', () => {
  it('returns the translation of preset text', () => {
    assert.equal(getLocalizedText(PRESET_PAYLOAD, 'name', 'tr'), 'Buzdolabı');
  });

  it('returns typed text as typed', () => {
    assert.equal(getLocalizedText(TYPED_PAYLOAD, 'name', 'en'), 'Dolap');
  });

  it('gives a form both languages of preset text', () => {
    assert.deepEqual(getBilingualText(PRESET_PAYLOAD, 'name', 'tr'), {
      en: 'Fridge',
      tr: 'Buzdolabı',
    });
  });

  it('gives a form one language of typed text', () => {
    assert.deepEqual(getBilingualText(TYPED_PAYLOAD, 'name', 'en'), { en: 'Dolap' });
  });

  it('stores both languages, trimmed', () => {
    assert.deepEqual(
      buildBilingualFields({ name: { en: ' Fridge', tr: 'Buzdolabı ' } }),
      PRESET_PAYLOAD,
    );
  });

  it('clears the translations when the other language is dropped', () => {
    assert.deepEqual(buildBilingualFields({ name: { en: ' ', tr: 'Dolap' } }, 'tr'), TYPED_PAYLOAD);
  });
});
