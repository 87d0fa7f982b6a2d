import { PRECAUTIONS } from './precautions.js';

export const DEEP_TASKS = [
  {
    presetKey: 'behind_equipment',
    name: { en: 'Behind and under equipment', tr: 'Ekipmanların arkası ve altı' },
    method: {
      en: 'Pull out whatever moves. Degrease the floor, wall, legs and pipes, then rinse and dry. Look for signs of pests.',
      tr: 'Hareket edebilen ekipmanları çekin. Yeri, duvarı, ayakları ve boruları yağ çözücüyle temizleyin, durulayıp kurulayın. Haşere izi olup olmadığına bakın.',
    },
    precautions: {
      en: 'Switch off first. Move heavy items with two people, and never stretch a gas hose.',
      tr: 'Önce cihazları kapatın. Ağır ekipmanı iki kişi çekin, gaz hortumunu asla germeyin.',
    },
    safeMethodKey: 'pest_control',
  },
  {
    presetKey: 'walls',
    name: { en: 'Walls and doors', tr: 'Duvarlar ve kapılar' },
    method: {
      en: 'Wash with hot water and degreaser, scrubbing grout and corners, then rinse. Disinfect beside work surfaces. Report cracked tiles and flaking paint.',
      tr: 'Sıcak su ve yağ çözücüyle yıkayın, derzleri ve köşeleri fırçalayıp durulayın. Tezgâh kenarlarını dezenfekte edin. Çatlak fayansı ve dökülen boyayı bildirin.',
    },
    precautions: PRECAUTIONS.height,
    safeMethodKey: 'extra_checks',
  },
  {
    presetKey: 'extractor',
    name: { en: 'Extractor canopy', tr: 'Davlumbaz' },
    method: {
      en: 'With the filters out, scrape and degrease the inside, the outside and the grease channel. Rinse and dry, then check that the fan pulls well.',
      tr: 'Filtreleri çıkarın; içini, dışını ve yağ kanalını kazıyıp yağ çözücüyle temizleyin. Durulayıp kurulayın, fanın iyi çektiğini kontrol edin.',
    },
    precautions: {
      en: 'Turn off the fan, and let the equipment below cool before you cover it. Use a stepladder, gloves and goggles.',
      tr: 'Fanı kapatın, alttaki cihazları soğuduktan sonra örtün. Merdiven, eldiven ve koruyucu gözlük kullanın.',
    },
    safeMethodKey: 'maintenance',
  },
  {
    presetKey: 'waste_area',
    name: { en: 'Waste area', tr: 'Çöp alanı' },
    method: {
      en: 'Move the bins and oil drums. Sweep, scrub and disinfect the ground and walls. Clear anything that pests could hide in.',
      tr: 'Konteynerleri ve yağ bidonlarını çekin. Zemini ve duvarları süpürün, fırçalayıp dezenfekte edin. Haşerelerin saklanabileceği eşyaları kaldırın.',
    },
    precautions: PRECAUTIONS.gloves,
    safeMethodKey: 'pest_control',
  },
  {
    presetKey: 'vents',
    name: { en: 'Vents, windows and fly screens', tr: 'Menfezler, pencereler ve sineklikler' },
    method: {
      en: 'Vacuum off the dust. Wash grilles, screens and frames in hot soapy water and dry them. Report torn mesh.',
      tr: 'Tozu elektrikli süpürgeyle alın. Izgaraları, sineklikleri ve çerçeveleri sıcak deterjanlı suyla yıkayıp kurulayın. Yırtık telleri bildirin.',
    },
    precautions: PRECAUTIONS.height,
    safeMethodKey: 'pest_control',
  },
  {
    presetKey: 'freezer_defrost',
    name: { en: 'Defrost and clean the freezers', tr: 'Dondurucuların buzunu çözme ve temizleme' },
    intervalDays: 90,
    method: {
      en: 'Empty, switch off and let the ice melt. Wash, disinfect and dry the inside and seals. Refill once it is colder than −18°C.',
      tr: 'Boşaltın, kapatıp buzun erimesini bekleyin. İçini ve contaları yıkayın, dezenfekte edip kurulayın. −18°C’den daha soğuk olunca doldurun.',
    },
    precautions: {
      en: 'Keep the food frozen in another freezer, or do this when stock has run out. Never chip at ice with a knife.',
      tr: 'Yiyecekleri başka bir dondurucuda tutun ya da bu işi stok bitince yapın. Buzu asla bıçakla kazımayın.',
    },
    safeMethodKey: 'freezing',
  },
  {
    presetKey: 'ceilings',
    name: { en: 'Ceilings and lights', tr: 'Tavanlar ve lambalar' },
    intervalDays: 90,
    method: {
      en: 'With the lights off, remove dust and cobwebs. Wipe the ceiling and light covers with a soapy cloth. Report mould, leaks and cracked covers.',
      tr: 'Lambaları kapatıp tozu ve örümcek ağlarını alın. Tavanı ve lamba kapaklarını deterjanlı bezle silin. Küfü, sızıntıyı ve çatlak kapakları bildirin.',
    },
    precautions: PRECAUTIONS.height,
    safeMethodKey: 'contamination',
  },
  {
    presetKey: 'dishwasher_descale',
    name: { en: 'Descale the dishwasher', tr: 'Bulaşık makinesinin kirecini çözme' },
    method: {
      en: 'Drain it and rinse out all detergent. Run descaler as the maker says, then two empty cycles. Top up the softener salt.',
      tr: 'Suyunu boşaltıp deterjanı tamamen durulayın. Üreticinin talimatına göre kireç çözücüyle, ardından iki kez boş çalıştırın. Tuzunu tamamlayın.',
    },
    precautions: PRECAUTIONS.strongChemical,
    safeMethodKey: 'extra_checks',
  },
  {
    presetKey: 'water_boiler_descale',
    name: { en: 'Descale the water boiler', tr: 'Su ısıtıcısının kirecini çözme' },
    method: {
      en: 'Let it cool and drain it. Use a food-safe descaler as the label says, then flush several times. Clean the tap and drip tray.',
      tr: 'Soğuyunca suyunu boşaltın. Gıdaya uygun kireç çözücüyü etiketine göre uygulayıp birkaç kez durulayın. Musluğu ve damlama tepsisini temizleyin.',
    },
    precautions: PRECAUTIONS.strongChemical,
    safeMethodKey: 'maintenance',
  },
  {
    presetKey: 'ice_machine_descale',
    name: { en: 'Descale the ice machine', tr: 'Buz makinesinin kirecini çözme' },
    intervalDays: 90,
    method: {
      en: 'Empty it and run the maker’s descaling and disinfecting cycles. Check the water filter. Throw away the first batch of ice.',
      tr: 'Boşaltıp üreticinin kireç çözme ve dezenfeksiyon programlarını çalıştırın. Su filtresini kontrol edin. İlk çıkan buzu atın.',
    },
    precautions: PRECAUTIONS.strongChemical,
    safeMethodKey: 'maintenance',
  },
  {
    presetKey: 'condensers',
    name: { en: 'Fridge and freezer condensers', tr: 'Buzdolabı ve dondurucu kondenserleri' },
    intervalDays: 90,
    method: {
      en: 'Take off the grille, then brush and vacuum along the fins. Switch back on and check that the temperature comes down.',
      tr: 'Izgarayı çıkarın, petekleri fırçalayıp tozunu süpürgeyle çekin. Cihazı yeniden çalıştırıp sıcaklığın düştüğünü kontrol edin.',
    },
    precautions: PRECAUTIONS.electrical,
    safeMethodKey: 'maintenance',
  },
  {
    presetKey: 'fly_killer',
    name: { en: 'Electric fly killer', tr: 'Elektrikli sinek tutucu' },
    method: {
      en: 'Away from food, empty and wash the tray or change the glue board. Check that the tubes light. Report a rise in insects.',
      tr: 'Yiyeceklerden uzakta tepsiyi boşaltıp yıkayın ya da yapışkan levhayı değiştirin. Lambaların yandığını kontrol edin. Sinek sayısı artmışsa bildirin.',
    },
    precautions: PRECAUTIONS.electrical,
    safeMethodKey: 'pest_control',
  },
  {
    presetKey: 'ductwork',
    name: { en: 'Extractor ducts and fan', tr: 'Baca kanalları ve fan' },
    intervalDays: 180,
    method: {
      en: 'Have a specialist clean the whole duct and the fan. Keep the certificate in Documents. Heavy use, or your insurer, may call for it more often.',
      tr: 'Tüm kanalı ve fanı uzman bir firmaya temizletin. Sertifikayı Belgeler’de saklayın. Yoğun kullanımda veya sigortanız isterse daha sık yaptırın.',
    },
    precautions: {
      en: 'Do not cook during the work. Clean and disinfect work surfaces afterwards.',
      tr: 'Çalışma sırasında yemek pişirmeyin. Sonra tezgâhları temizleyip dezenfekte edin.',
    },
    safeMethodKey: 'suppliers_contractors',
  },
];
