import { PRECAUTIONS } from './precautions.js';

export const WEEKLY_TASKS = [
  {
    presetKey: 'fridges',
    name: { en: 'Fridge shelves and seals', tr: 'Buzdolabı rafları ve contaları' },
    method: {
      en: 'Empty one fridge at a time and throw away out-of-date food. Wash, rinse and disinfect shelves, walls and seals. Report split seals.',
      tr: 'Dolapları sırayla boşaltın, tarihi geçen yiyecekleri atın. Rafları, iç yüzeyleri ve contaları yıkayın, durulayıp dezenfekte edin. Yırtık contaları bildirin.',
    },
    precautions: PRECAUTIONS.chilledFood,
    safeMethodKey: 'chilled_storage',
  },
  {
    presetKey: 'walk_in',
    name: { en: 'Walk-in fridge', tr: 'Soğuk oda' },
    method: {
      en: 'Clear one rack at a time, then wash and disinfect it from the top down. Clean the door, seal and curtain. Mop and dry the floor.',
      tr: 'Rafları sırayla boşaltın, yukarıdan aşağıya yıkayıp dezenfekte edin. Kapıyı, contayı ve perdeyi temizleyin. Yeri paspaslayıp kurulayın.',
    },
    precautions: {
      en: 'Check that the door opens from inside. Keep food cold and covered, with raw below ready-to-eat.',
      tr: 'Kapının içeriden açıldığını kontrol edin. Yiyecekleri soğuk ve kapalı tutun; çiğ gıdalar yemeye hazır olanların altında dursun.',
    },
    safeMethodKey: 'chilled_storage',
  },
  {
    presetKey: 'dry_store',
    name: { en: 'Dry store and shelves', tr: 'Kuru gıda deposu ve raflar' },
    method: {
      en: 'Move the stock, sweep up spills, then wash and dry the shelves. Look for droppings and chewed packs. Put the earliest dates in front.',
      tr: 'Ürünleri kaldırın, döküntüleri süpürün, rafları yıkayıp kurulayın. Haşere pisliği ve kemirilmiş paket arayın. Tarihi en yakın ürünleri öne koyun.',
    },
    precautions: {
      en: 'Keep food off the floor, and opened packs sealed and labelled.',
      tr: 'Yiyecekleri yere koymayın; açılmış paketleri kapalı ve etiketli tutun.',
    },
    safeMethodKey: 'stock_control',
  },
  {
    presetKey: 'drains',
    name: { en: 'Drains and gullies', tr: 'Giderler ve yer süzgeçleri' },
    method: {
      en: 'Lift the covers and put the debris in the bin. Scrub with the drain brush, flush with hot water and disinfect. Refit every cover.',
      tr: 'Kapakları kaldırıp biriken artıkları çöpe atın. Gider fırçasıyla ovun, sıcak su döküp dezenfekte edin. Tüm kapakları geri takın.',
    },
    precautions: PRECAUTIONS.strongChemical,
    safeMethodKey: 'pest_control',
  },
  {
    presetKey: 'outside_bins',
    name: { en: 'Outside bins', tr: 'Dış çöp konteynerleri' },
    method: {
      en: 'After collection, scrub inside and out, rinse and disinfect. Sweep around them. Check that lids close and drain plugs are in.',
      tr: 'Çöp alındıktan sonra içini ve dışını fırçalayın, durulayıp dezenfekte edin. Çevresini süpürün. Kapakların kapandığını, tıpaların takılı olduğunu kontrol edin.',
    },
    precautions: PRECAUTIONS.gloves,
    safeMethodKey: 'pest_control',
  },
  {
    presetKey: 'fryer_boil_out',
    name: { en: 'Fryer boil-out', tr: 'Fritözü kaynatarak temizleme' },
    method: {
      en: 'Drain the oil into the waste drum. Fill with water and fryer cleaner and simmer as the label says. Cool, drain, rinse and dry fully before adding oil.',
      tr: 'Yağı atık yağ bidonuna boşaltın. Su ve fritöz temizleyicisi doldurup etiketine göre hafifçe kaynatın. Soğuyunca boşaltın, durulayın; yağ koymadan önce iyice kurulayın.',
    },
    precautions: PRECAUTIONS.hotOil,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'canopy_filters',
    name: { en: 'Canopy filters', tr: 'Davlumbaz filtreleri' },
    method: {
      en: 'Take out the filters and soak them in hot water and degreaser. Scrub, rinse and dry. Empty the grease cups before refitting.',
      tr: 'Filtreleri çıkarıp yağ çözücülü sıcak suda bekletin. Fırçalayın, durulayıp kurutun. Takmadan önce yağ kaplarını boşaltın.',
    },
    precautions: PRECAUTIONS.degreaser,
    safeMethodKey: 'maintenance',
  },
  {
    presetKey: 'grease_trap',
    name: { en: 'Grease trap', tr: 'Yağ tutucu' },
    method: {
      en: 'Scoop fat and solids into a sealed tub for collection, never down the drain. Scrape the sides, rinse the basket and close the lid tightly.',
      tr: 'Yağı ve katı atıkları gidere dökmeyin; toplanmak üzere kapalı bir kaba alın. Kenarları kazıyın, sepeti durulayın, kapağı sıkıca kapatın.',
    },
    precautions: PRECAUTIONS.gloves,
    safeMethodKey: 'clear_and_clean',
  },
  {
    presetKey: 'portafilters',
    name: { en: 'Soak the portafilters', tr: 'Portafiltreleri suda bekletme' },
    method: {
      en: 'Take out the baskets. Soak the metal parts in hot water and coffee machine cleaner, with the handles out of the water. Scrub and rinse well.',
      tr: 'Sepetleri çıkarın. Metal kısımları, saplar dışarıda kalacak şekilde kahve makinesi temizleyicili sıcak suda bekletin. Fırçalayıp iyice durulayın.',
    },
    precautions: PRECAUTIONS.strongChemical,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'ice_machine',
    name: { en: 'Ice machine and scoop', tr: 'Buz makinesi ve küreği' },
    method: {
      en: 'Throw away the ice. Wash and disinfect the bin, door and scoop, then rinse with drinking water. Keep the scoop outside the machine.',
      tr: 'Buzu atın. Hazneyi, kapağı ve küreği yıkayıp dezenfekte edin, içme suyuyla durulayın. Küreği makinenin dışında saklayın.',
    },
    precautions: PRECAUTIONS.electrical,
    safeMethodKey: 'ready_to_eat',
  },
  {
    presetKey: 'microwave',
    name: { en: 'Microwave', tr: 'Mikrodalga fırın' },
    method: {
      en: 'Wash and disinfect the plate, roof, walls, door seal and buttons. Clean the air filter. Between cleans, wipe up spills as they happen.',
      tr: 'Tablayı, tavanı, iç yüzeyleri, kapak contasını ve düğmeleri temizleyip dezenfekte edin. Hava filtresini temizleyin. Dökülenleri her zaman hemen silin.',
    },
    precautions: PRECAUTIONS.electrical,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'ovens',
    name: { en: 'Ovens', tr: 'Fırınlar' },
    method: {
      en: 'Soak the racks. Use oven cleaner as the label says, or run the oven’s cleaning cycle. Rinse well, and wipe the glass and seal.',
      tr: 'Rafları suda bekletin. Fırın temizleyicisini etiketine göre uygulayın ya da temizlik programını çalıştırın. İyice durulayın, camı ve contayı silin.',
    },
    precautions: PRECAUTIONS.degreaser,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'doner_burners',
    name: { en: 'Doner burners and heat shields', tr: 'Döner ocağı radyanları ve kanatları' },
    method: {
      en: 'Soak the heat shields and mesh guards in degreaser, then rinse and dry. Dust the burners with a soft dry brush, and report any cracks.',
      tr: 'Kanatları ve koruyucu telleri yağ çözücüde bekletin, durulayıp kurutun. Radyanları yumuşak, kuru fırçayla temizleyin; çatlak varsa bildirin.',
    },
    precautions: PRECAUTIONS.degreaser,
    safeMethodKey: 'maintenance',
  },
  {
    presetKey: 'chip_range_traps',
    name: { en: 'Chip range grease drawers', tr: 'Kızartma ünitesi yağ çekmeceleri' },
    method: {
      en: 'Empty the grease drawers and the fan’s sump into the waste oil drum. Degrease them and the flue filters, rinse and dry.',
      tr: 'Yağ çekmecelerini ve fanın yağ haznesini atık yağ bidonuna boşaltın. Baca filtreleriyle birlikte yağ çözücüyle temizleyin, durulayıp kurutun.',
    },
    precautions: PRECAUTIONS.degreaser,
    safeMethodKey: 'maintenance',
  },
  {
    presetKey: 'ice_cream_machine',
    name: { en: 'Strip down the ice cream machine', tr: 'Dondurma makinesini söküp temizleme' },
    method: {
      en: 'Throw away the mix. Take the machine apart, then wash, rinse and disinfect every part. Do this more often if the maker says so.',
      tr: 'Karışımı dökün. Makineyi sökün; her parçayı yıkayın, durulayıp dezenfekte edin. Üretici öneriyorsa daha sık yapın.',
    },
    precautions: PRECAUTIONS.blades,
    safeMethodKey: 'ready_to_eat',
  },
  {
    presetKey: 'water_tank',
    name: {
      en: 'Disinfect the water tank and pipes',
      tr: 'Su deposunu ve boruları dezenfekte etme',
    },
    method: {
      en: 'Fill with a steriliser made for drinking-water tanks and run it through every tap. Leave for the time on the label, drain and flush well.',
      tr: 'Depoyu içme suyu depolarına uygun dezenfektanlı suyla doldurup her musluktan akıtın. Etiketteki süre kadar bekletin, boşaltıp bol suyla durulayın.',
    },
    precautions: PRECAUTIONS.strongChemical,
    safeMethodKey: 'contamination',
  },
  {
    presetKey: 'generator',
    name: { en: 'Generator', tr: 'Jeneratör' },
    method: {
      en: 'Wipe off oil and dirt, and brush the air vents. Look for fuel leaks and damaged cables.',
      tr: 'Yağı ve kiri silin, hava girişlerini fırçalayın. Yakıt sızıntısı ve hasarlı kablo olup olmadığına bakın.',
    },
    precautions: {
      en: 'Switch off, let it cool and work outdoors. Keep fuel away from food and flames.',
      tr: 'Kapatıp soğumasını bekleyin, açık havada çalışın. Yakıtı yiyeceklerden ve ateşten uzak tutun.',
    },
    safeMethodKey: 'maintenance',
  },
  {
    presetKey: 'serving_hatch',
    name: { en: 'Serving hatch, awning and steps', tr: 'Servis penceresi, tente ve basamaklar' },
    method: {
      en: 'Brush off dirt, wash with hot soapy water and rinse. Disinfect the ledge. Check seals and fly screens for gaps.',
      tr: 'Kiri fırçalayın, sıcak deterjanlı suyla yıkayıp durulayın. Servis rafını dezenfekte edin. Contalarda ve sinekliklerde boşluk olup olmadığına bakın.',
    },
    precautions: {
      en: 'Lock the hatch open before you work under it. Put food away first.',
      tr: 'Altında çalışmadan önce kapağı açık konumda sabitleyin. Önce yiyecekleri kaldırın.',
    },
    safeMethodKey: 'pest_control',
  },
];
