export const CHECK_ITEMS_BY_PHASE = {
  opening: [
    {
      key: 'cold_equipment',
      label: {
        en: 'Fridges, cold displays and freezers are working',
        tr: 'Buzdolapları, soğuk vitrinler ve dondurucular çalışıyor',
      },
      linkedLog: 'temperature',
      safeMethodKey: 'chilled_storage',
    },
    {
      key: 'other_equipment',
      label: {
        en: 'Ovens and other equipment are working',
        tr: 'Fırınlar ve diğer cihazlar çalışıyor',
      },
      linkedLog: null,
      safeMethodKey: 'maintenance',
    },
    {
      key: 'staff_fitness',
      label: {
        en: 'Everyone is well and in clean work clothes',
        tr: 'Herkes sağlıklı ve iş kıyafeti temiz',
      },
      linkedLog: null,
      safeMethodKey: 'personal_hygiene',
    },
    {
      key: 'prep_areas',
      label: {
        en: 'Worktops, boards and tools are clean and disinfected',
        tr: 'Tezgâhlar, tahtalar ve aletler temiz ve dezenfekte edilmiş',
      },
      linkedLog: null,
      safeMethodKey: 'cleaning_effectively',
    },
    {
      key: 'pests',
      label: { en: 'No signs of pests anywhere', tr: 'Hiçbir yerde haşere izi yok' },
      linkedLog: null,
      safeMethodKey: 'pest_control',
    },
    {
      key: 'supplies',
      label: {
        en: 'Enough soap, paper towels and sanitiser',
        tr: 'Yeterli sabun, kâğıt havlu ve dezenfektan var',
      },
      linkedLog: null,
      safeMethodKey: 'handwashing',
    },
    {
      key: 'hot_water',
      label: {
        en: 'Every sink and hand basin has hot water',
        tr: 'Her evyede ve lavaboda sıcak su var',
      },
      linkedLog: null,
      safeMethodKey: 'handwashing',
    },
    {
      key: 'probe',
      label: {
        en: 'The probe works and its wipes are ready',
        tr: 'Prob çalışıyor ve mendilleri hazır',
      },
      linkedLog: null,
      safeMethodKey: 'prove_it',
    },
    {
      key: 'allergen_information',
      label: {
        en: 'Allergen details are right for everything we sell today',
        tr: 'Bugün satılan her ürünün alerjen bilgisi doğru',
      },
      linkedLog: null,
      safeMethodKey: 'allergen_information',
    },
    {
      key: 'cleaning',
      label: { en: 'Scheduled cleaning is up to date', tr: 'Planlı temizlikte eksik yok' },
      linkedLog: 'cleaning',
      safeMethodKey: 'cleaning_schedule',
    },
  ],
  closing: [
    {
      key: 'food_storage',
      label: {
        en: 'Food is put away, covered and labelled',
        tr: 'Gıdalar üstü kapalı ve etiketli olarak kaldırıldı',
      },
      linkedLog: null,
      safeMethodKey: 'chilled_storage',
    },
    {
      key: 'use_by_dates',
      label: {
        en: 'Anything with a use-by date of today or earlier is thrown away',
        tr: 'Son tüketim tarihi bugün dolan veya geçen gıdalar atıldı',
      },
      linkedLog: null,
      safeMethodKey: 'stock_control',
    },
    {
      key: 'cloths',
      label: {
        en: 'Dirty cloths and mops are washed or binned',
        tr: 'Kirli bezler ve paspaslar yıkandı veya atıldı',
      },
      linkedLog: null,
      safeMethodKey: 'cloths',
    },
    {
      key: 'waste',
      label: {
        en: 'Rubbish is out and bins have fresh bags',
        tr: 'Çöpler çıkarıldı ve kovalara yeni poşet takıldı',
      },
      linkedLog: null,
      safeMethodKey: 'clear_and_clean',
    },
    {
      key: 'prep_areas',
      label: {
        en: 'Worktops, boards and tools are clean and disinfected',
        tr: 'Tezgâhlar, tahtalar ve aletler temizlenip dezenfekte edildi',
      },
      linkedLog: null,
      safeMethodKey: 'cleaning_effectively',
    },
    {
      key: 'washing_up',
      label: { en: 'No washing-up is left', tr: 'Bulaşık kalmadı' },
      linkedLog: null,
      safeMethodKey: 'cleaning_effectively',
    },
    {
      key: 'floors',
      label: { en: 'The floors have been swept and cleaned', tr: 'Yerler süpürüldü ve temizlendi' },
      linkedLog: null,
      safeMethodKey: 'cleaning_effectively',
    },
    {
      key: 'prove_it',
      label: {
        en: "Today's Prove it checks are in the diary",
        tr: 'Bugünkü kanıtlama kontrolleri günlüğe yazıldı',
      },
      linkedLog: 'prove_it',
      safeMethodKey: 'prove_it',
    },
    {
      key: 'cleaning',
      label: { en: "Today's scheduled cleaning is done", tr: 'Bugünkü planlı temizlik yapıldı' },
      linkedLog: 'cleaning',
      safeMethodKey: 'cleaning_schedule',
    },
  ],
};
