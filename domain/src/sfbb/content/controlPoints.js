// Each `limit` states the limit that the app applies, which can be stricter than the legal one.
export const CONTROL_POINTS = [
  {
    key: 'delivery',
    linkedLog: 'delivery',
    step: { en: 'Delivery', tr: 'Teslimat' },
    hazard: {
      en: 'Bacteria grow in food that got warm on the way.',
      tr: 'Yolda ısınan gıdada bakteri ürer.',
    },
    limit: {
      en: 'Chilled food 8°C or colder. Frozen food −15°C or colder.',
      tr: 'Soğuk gıda 8°C veya daha soğuk. Donuk gıda −15°C veya daha soğuk.',
    },
    action: {
      en: 'Reject the goods and tell the supplier.',
      tr: 'Ürünleri reddedin ve tedarikçiye bildirin.',
    },
  },
  {
    key: 'chilled_storage',
    linkedLog: 'fridge',
    step: { en: 'Chilled storage', tr: 'Soğukta saklama' },
    hazard: {
      en: 'Bacteria grow when a fridge is too warm.',
      tr: 'Buzdolabı yeterince soğuk değilse bakteri ürer.',
    },
    limit: {
      en: 'Fridges below 5°C, so that food never goes above 8°C.',
      tr: "Buzdolapları 5°C'nin altında olmalı, gıda 8°C'yi asla geçmemeli.",
    },
    action: {
      en: 'Move the food to another fridge. Throw away anything not kept cold for over 4 hours.',
      tr: 'Gıdayı başka buzdolabına alın. 4 saatten uzun süre soğutmasız kalanları atın.',
    },
  },
  {
    key: 'frozen_storage',
    linkedLog: 'freezer',
    step: { en: 'Frozen storage', tr: 'Dondurucuda saklama' },
    hazard: {
      en: 'Bacteria grow again when food starts to thaw.',
      tr: 'Gıda çözülmeye başlayınca bakteriler yeniden ürer.',
    },
    limit: { en: 'Freezers below −18°C.', tr: "Dondurucular −18°C'nin altında." },
    action: {
      en: 'Move food that is still hard to another freezer. Cook thawed food or bin it.',
      tr: 'Hâlâ sert olan gıdayı başka dondurucuya alın. Çözülmüş gıdayı pişirin veya atın.',
    },
  },
  {
    key: 'cooking',
    linkedLog: 'prove_it',
    step: { en: 'Cooking', tr: 'Pişirme' },
    hazard: {
      en: 'Bacteria survive in undercooked food.',
      tr: 'Az pişmiş gıdada bakteriler canlı kalır.',
    },
    limit: {
      en: '75°C for 30 seconds in the middle, or an equal pair such as 70°C for 2 minutes.',
      tr: "Ortası 75°C'de 30 saniye veya 70°C'de 2 dakika gibi eşdeğer bir sıcaklık ve süre.",
    },
    action: {
      en: 'Keep cooking, then probe again.',
      tr: 'Pişirmeye devam edin, sonra yeniden ölçün.',
    },
  },
  {
    key: 'cooling',
    linkedLog: 'cooling',
    step: { en: 'Cooling', tr: 'Soğutma' },
    hazard: {
      en: 'Bacteria grow and make poisons in food that cools slowly.',
      tr: 'Yavaş soğuyan yemekte bakteriler ürer ve zehir oluşturur.',
    },
    limit: {
      en: 'Below 8°C within 90 minutes, unless the manager has set other cooling limits.',
      tr: "Yönetici başka soğutma sınırı belirlemediyse 8°C'nin altına 90 dakika içinde inmeli.",
    },
    action: {
      en: 'Cook it again where suitable, or bin it. Always bin rice.',
      tr: 'Uygunsa yeniden pişirin, değilse atın. Pilavı her durumda atın.',
    },
  },
  {
    key: 'hot_holding',
    linkedLog: 'hot_hold',
    step: { en: 'Hot holding', tr: 'Sıcak tutma' },
    hazard: {
      en: 'Bacteria grow in food that is only warm.',
      tr: 'Ilık kalan yemekte bakteri ürer.',
    },
    limit: { en: 'Food above 63°C.', tr: "Yemek 63°C'nin üzerinde." },
    action: {
      en: 'Reheat once until steaming, or cool it quickly. Throw it away after 2 hours out.',
      tr: 'Buharı çıkana kadar bir kez ısıtın veya hızla soğutun. 2 saatten fazla dışarıda kaldıysa atın.',
    },
  },
];
