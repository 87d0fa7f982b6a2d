const ENGINEER_SUGGESTIONS = [
  { en: 'Called the engineer.', tr: 'Teknik servis çağrıldı.' },
  { en: 'Not using it until it is repaired.', tr: 'Tamir edilene kadar kullanılmayacak.' },
];

const COLDER_SETTING = {
  en: 'Turned the thermostat to a colder setting.',
  tr: 'Termostat daha soğuk bir ayara getirildi.',
};

const DOOR_LEFT_OPEN = {
  en: 'The door was left open. Shut it.',
  tr: 'Kapı açık kalmıştı, kapatıldı.',
};

const SUGGESTIONS_BY_SUBJECT = {
  fridge: {
    moved_food: [
      { en: 'Moved the food to another fridge.', tr: 'Yiyecekler başka bir buzdolabına taşındı.' },
      { en: 'Moved the food to a cold area.', tr: 'Yiyecekler soğuk bir alana taşındı.' },
    ],
    discarded: [
      {
        en: 'Threw away food that was above 8°C for over 4 hours.',
        tr: '4 saatten uzun süre 8°C’nin üzerinde kalan yiyecekler atıldı.',
      },
      {
        en: 'Threw the food away because nobody knew how long it had been warm.',
        tr: 'Ne kadar süre sıcakta kaldığı bilinmediği için yiyecekler atıldı.',
      },
    ],
    adjusted_thermostat: [COLDER_SETTING],
    engineer_called: ENGINEER_SUGGESTIONS,
    other: [
      DOOR_LEFT_OPEN,
      {
        en: 'Probed the food. It was 8°C or below.',
        tr: 'Yiyecekler probla ölçüldü, 8°C veya altındaydı.',
      },
      {
        en: 'Asked the council’s environmental health team for advice.',
        tr: 'Belediyenin çevre sağlığı birimine danışıldı.',
      },
    ],
  },
  freezer: {
    moved_food: [
      {
        en: 'The food was still hard. Moved it to another freezer.',
        tr: 'Yiyecekler hâlâ sertti, başka bir dondurucuya taşındı.',
      },
      {
        en: 'Moved softening food to a fridge to finish defrosting.',
        tr: 'Yumuşayan yiyecekler çözülmesi için buzdolabına alındı.',
      },
    ],
    discarded: [
      { en: 'Threw away the food that had thawed.', tr: 'Çözülmüş yiyecekler atıldı.' },
      {
        en: 'Threw away ice cream that had started to thaw.',
        tr: 'Erimeye başlayan dondurmalar atıldı.',
      },
    ],
    adjusted_thermostat: [COLDER_SETTING],
    engineer_called: ENGINEER_SUGGESTIONS,
    other: [
      DOOR_LEFT_OPEN,
      { en: 'Cooked the thawed food straight away.', tr: 'Çözülmüş yiyecekler hemen pişirildi.' },
    ],
  },
  hot_hold: {
    moved_food: [
      {
        en: 'Reheated the food until steaming and moved it to another hot-hold.',
        tr: 'Yemek buharı tütene kadar ısıtılıp başka bir sıcak tutma ünitesine alındı.',
      },
      {
        en: 'Chilled the food quickly and moved it to the fridge.',
        tr: 'Yemek hızla soğutulup buzdolabına kaldırıldı.',
      },
    ],
    discarded: [
      {
        en: 'Threw away food that was below 63°C for over 2 hours.',
        tr: '2 saatten uzun süre 63°C’nin altında kalan yemek atıldı.',
      },
      {
        en: 'Threw the food away because it had already been reheated once.',
        tr: 'Daha önce bir kez yeniden ısıtıldığı için yemek atıldı.',
      },
    ],
    adjusted_thermostat: [
      {
        en: 'Turned the thermostat to a hotter setting.',
        tr: 'Termostat daha sıcak bir ayara getirildi.',
      },
    ],
    engineer_called: ENGINEER_SUGGESTIONS,
    other: [
      {
        en: 'Reheated the food once until steaming and put it back.',
        tr: 'Yemek bir kez, buharı tütene kadar ısıtılıp geri konuldu.',
      },
    ],
  },
  delivery: {
    moved_food: [
      {
        en: 'Set the goods aside for the supplier to collect.',
        tr: 'Ürünler tedarikçinin geri alması için ayrıldı.',
      },
    ],
    discarded: [
      {
        en: 'Threw the goods away and told the supplier.',
        tr: 'Ürünler atıldı ve tedarikçiye bildirildi.',
      },
    ],
    other: [
      {
        en: 'Rejected the delivery and told the supplier.',
        tr: 'Teslimat reddedildi ve tedarikçiye bildirildi.',
      },
    ],
  },
  cooling: {
    moved_food: [
      {
        en: 'Cooked the food again, then chilled it in smaller portions.',
        tr: 'Yemek yeniden pişirildi, ardından küçük porsiyonlar hâlinde soğutuldu.',
      },
    ],
    discarded: [
      {
        en: 'Threw the food away because it cooled too slowly.',
        tr: 'Çok yavaş soğuduğu için yemek atıldı.',
      },
    ],
    adjusted_thermostat: [COLDER_SETTING],
    engineer_called: [
      { en: 'Called the engineer about the chiller.', tr: 'Soğutucu için teknik servis çağrıldı.' },
    ],
    other: [
      {
        en: 'Cooked the food again until steaming.',
        tr: 'Yemek buharı tütene kadar yeniden pişirildi.',
      },
    ],
  },
};

/** Descriptions of a plain re-check, a routine reading counted as one, and an impossible one. */
export const RECHECK_DESCRIPTIONS = {
  recheck: { en: 'Re-checked the temperature.', tr: 'Sıcaklık yeniden ölçüldü.' },
  routineReading: {
    en: 'A routine reading was in range and counts as the re-check.',
    tr: 'Rutin ölçüm uygun çıktı ve yeniden ölçüm olarak sayıldı.',
  },
  impossible: {
    en: 'No re-check is possible: it is empty or out of use.',
    tr: 'Yeniden ölçüm yapılamıyor: ekipman boş veya kullanım dışı.',
  },
};

/** `changeType` is the correction that a reason fits: of a 'value', a 'void' or a 'restore'. */
export const CORRECTION_REASON_SUGGESTIONS = [
  { changeType: 'value', en: 'Typing mistake', tr: 'Yazım hatası' },
  { changeType: 'void', en: 'Logged against the wrong item', tr: 'Yanlış yere kaydedildi' },
  { changeType: 'void', en: 'Logged twice', tr: 'İki kez kaydedildi' },
  { changeType: 'void', en: 'Logged by mistake', tr: 'Yanlışlıkla kaydedildi' },
  { changeType: 'value', en: 'Added a missing detail', tr: 'Eksik bilgi eklendi' },
  { changeType: 'restore', en: 'The record was right', tr: 'Kayıt doğruydu' },
];

/** Lists `{ en, tr }` sentences. A delivery has none for a thermostat or an engineer. */
export function getActionSuggestions(subject, actionType) {
  return SUGGESTIONS_BY_SUBJECT[subject]?.[actionType] ?? [];
}

/** Splits `text` into the `suggestions` that it consists of. Returns null if any part is typed. */
function splitIntoSuggestions(text, suggestions, language) {
  if (text === '') return [];
  const suggestion = suggestions.find((candidate) => text.startsWith(candidate[language]));
  if (!suggestion) return null;
  const remainingText = text.slice(suggestion[language].length).trim();
  const remainingSuggestions = splitIntoSuggestions(remainingText, suggestions, language);
  return remainingSuggestions && [suggestion, ...remainingSuggestions];
}

/** Returns `text` in both languages if it is only unedited `suggestions`, else in `language` alone. */
export function translateSuggestedText(text, suggestions, language) {
  const parts = splitIntoSuggestions(text.trim(), suggestions, language);
  if (!parts) return { [language]: text };
  return { en: parts.map(({ en }) => en).join(' '), tr: parts.map(({ tr }) => tr).join(' ') };
}
