export const PRECAUTIONS = {
  sanitiser: {
    en: 'Cover or move food first. Use a BS EN 1276 or BS EN 13697 sanitiser, diluted as the label says.',
    tr: 'Önce yiyecekleri örtün veya kaldırın. BS EN 1276 ya da BS EN 13697 standardına uygun dezenfektanı etiketindeki oranda sulandırın.',
  },
  gloves: {
    en: 'Wear gloves and an apron kept for cleaning. Wash your hands afterwards.',
    tr: 'Temizlik için ayrılmış eldiven ve önlük kullanın. Sonra ellerinizi yıkayın.',
  },
  hotEquipment: {
    en: 'Turn off the gas or power and let it cool first. Wear gloves.',
    tr: 'Önce gazı veya elektriği kapatıp soğumasını bekleyin. Eldiven takın.',
  },
  electrical: {
    en: 'Unplug it first. Keep water away from the plug and controls.',
    tr: 'Önce fişini çekin. Fişe ve düğmelere su değdirmeyin.',
  },
  blades: {
    en: 'Unplug it first. Wear cut-resistant gloves, and refit every guard.',
    tr: 'Önce fişini çekin. Kesilmeye dayanıklı eldiven kullanın, tüm koruyucuları geri takın.',
  },
  hotOil: {
    en: 'Switch off and let the oil cool below 40°C. Wear gauntlets and goggles. Wipe up spills at once.',
    tr: 'Cihazı kapatın, yağın 40°C’nin altına inmesini bekleyin. Uzun eldiven ve koruyucu gözlük takın. Dökülen yağı hemen silin.',
  },
  strongChemical: {
    en: 'Wear gloves and goggles, and let fresh air in. Keep food away. Never mix chemicals.',
    tr: 'Eldiven ve koruyucu gözlük takın, ortamı havalandırın. Yiyecekleri uzak tutun. Kimyasalları asla karıştırmayın.',
  },
  degreaser: {
    en: 'Switch off and let it cool. Degreaser burns skin and eyes: wear gloves and goggles.',
    tr: 'Cihazı kapatıp soğumasını bekleyin. Yağ çözücü cildi ve gözü yakar: eldiven ve koruyucu gözlük takın.',
  },
  chilledFood: {
    en: 'Keep the food covered in another fridge. Put it back once this one is below 5°C.',
    tr: 'Yiyecekleri üstü kapalı olarak başka bir buzdolabında tutun. Dolap 5°C’nin altına inince geri koyun.',
  },
  steam: {
    en: 'Steam and hot water scald. Keep your hands and face clear of the outlet.',
    tr: 'Buhar ve sıcak su yakar. Elinizi ve yüzünüzü çıkış ağzından uzak tutun.',
  },
  height: {
    en: 'Use a steady stepladder, never a worktop. Clear food away and cover everything below.',
    tr: 'Tezgâha çıkmayın, sağlam bir merdiven kullanın. Yiyecekleri kaldırın, altta kalan her şeyi örtün.',
  },
};
