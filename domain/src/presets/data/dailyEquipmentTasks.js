import { PRECAUTIONS } from './precautions.js';

export const DAILY_EQUIPMENT_TASKS = [
  {
    presetKey: 'grill',
    name: { en: 'Grill and griddle', tr: 'Izgara ve pleyt' },
    method: {
      en: 'Scrape the bars and plate. Empty and wash the fat tray. Degrease, rinse and dry, and check for loose brush bristles.',
      tr: 'Izgara demirlerini ve pleyti kazıyın. Yağ tepsisini boşaltıp yıkayın. Yağ çözücüyle temizleyin, durulayıp kurulayın; fırça teli kalmadığına bakın.',
    },
    precautions: PRECAUTIONS.degreaser,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'fryer_filtering',
    name: { en: 'Filter the fryer oil', tr: 'Fritöz yağını süzme' },
    method: {
      en: 'Skim and filter the oil, and change it if it is dark, foams or smells. Wash and dry the baskets. Wipe the outside.',
      tr: 'Kırıntıları alıp yağı süzün; koyulaşmış, köpüren veya kokan yağı değiştirin. Sepetleri yıkayıp kurulayın. Dışını silin.',
    },
    precautions: PRECAUTIONS.hotOil,
    safeMethodKey: 'acrylamide',
  },
  {
    presetKey: 'hot_hold',
    name: { en: 'Hot-hold unit', tr: 'Sıcak tutma ünitesi' },
    method: {
      en: 'Take out the food and drain any water. Wash and disinfect pans, lids, shelves and glass. Leave to air dry.',
      tr: 'Yiyecekleri çıkarın, varsa suyunu boşaltın. Küvetleri, kapakları, rafları ve camı yıkayıp dezenfekte edin. Kurumaya bırakın.',
    },
    precautions: PRECAUTIONS.hotEquipment,
    safeMethodKey: 'hot_holding',
  },
  {
    presetKey: 'soup_kettle',
    name: { en: 'Soup kettle', tr: 'Çorba kazanı' },
    method: {
      en: 'Lift out the pot and empty the water jacket. Wash and disinfect the pot, lid and ladle. Wipe the outside.',
      tr: 'İç kazanı çıkarıp su haznesini boşaltın. Kazanı, kapağı ve kepçeyi yıkayıp dezenfekte edin. Dışını silin.',
    },
    precautions: PRECAUTIONS.hotEquipment,
    safeMethodKey: 'hot_holding',
  },
  {
    presetKey: 'pass',
    name: { en: 'Pass and heat lamps', tr: 'Yemek çıkış tezgâhı ve ısıtıcı lambalar' },
    method: {
      en: 'Clear plates and tickets. Wash and disinfect the shelves and ticket rail. Wipe the lamp shades and check for cracked bulbs.',
      tr: 'Tabakları ve fişleri kaldırın. Rafları ve fiş askısını yıkayıp dezenfekte edin. Lamba başlıklarını silin, çatlak ampul olup olmadığına bakın.',
    },
    precautions: PRECAUTIONS.hotEquipment,
    safeMethodKey: 'hot_holding',
  },
  {
    presetKey: 'chilled_display',
    name: { en: 'Chilled display', tr: 'Soğuk teşhir dolabı' },
    method: {
      en: 'Check the dates as you empty it. Wash and disinfect trays, tongs, shelves and glass. Keep the air vents clear.',
      tr: 'Boşaltırken tarihleri kontrol edin. Tepsileri, maşaları, rafları ve camı yıkayıp dezenfekte edin. Hava kanallarının önünü açık tutun.',
    },
    precautions: PRECAUTIONS.chilledFood,
    safeMethodKey: 'chilled_storage',
  },
  {
    presetKey: 'steam_wand',
    name: { en: 'Steam wand and milk jugs', tr: 'Buhar çubuğu ve süt potları' },
    method: {
      en: 'Purge the wand. Soak its tip in milk cleaner, clear the holes, rinse and purge again. Wash and disinfect the jugs.',
      tr: 'Çubuktan buhar püskürtün. Ucunu süt temizleyicisinde bekletin, delikleri açın, durulayıp tekrar püskürtün. Potları yıkayıp dezenfekte edin.',
    },
    precautions: PRECAUTIONS.steam,
    safeMethodKey: 'food_allergies',
  },
  {
    presetKey: 'coffee_backflush',
    name: { en: 'Backflush the coffee machine', tr: 'Kahve makinesinde ters yıkama' },
    method: {
      en: 'Brush each group head. Backflush with the blind basket and cleaning powder, then with water until it runs clear. Wash the drip tray.',
      tr: 'Grup başlıklarını fırçalayın. Kör filtre ve temizlik tozuyla, ardından su berrak akana kadar yalnızca suyla ters yıkama yapın. Damlama tepsisini yıkayın.',
    },
    precautions: PRECAUTIONS.steam,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'coffee_grinder',
    name: { en: 'Coffee grinder', tr: 'Kahve değirmeni' },
    method: {
      en: 'Empty the hopper, wash it and dry it fully. Brush old grounds from the chute and tray.',
      tr: 'Çekirdek haznesini boşaltın, yıkayıp iyice kurulayın. Çıkış ağzındaki ve tepsideki eski kahveyi fırçalayın.',
    },
    precautions: PRECAUTIONS.electrical,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'panini_grill',
    name: { en: 'Panini grill', tr: 'Tost makinesi' },
    method: {
      en: 'Scrape both plates along the grooves. Wipe with a hot soapy cloth, then a clean damp one. Wash the drip tray and disinfect the handle.',
      tr: 'İki plakayı da oluklar boyunca kazıyın. Önce sıcak deterjanlı, sonra temiz nemli bezle silin. Yağ tepsisini yıkayın, kolu dezenfekte edin.',
    },
    precautions: PRECAUTIONS.hotEquipment,
    safeMethodKey: 'food_allergies',
  },
  {
    presetKey: 'slicer',
    name: { en: 'Slicer', tr: 'Dilimleme makinesi' },
    method: {
      en: 'Take it apart as the maker shows. Wash, rinse and disinfect the blade, guard and carriage. Air dry before refitting.',
      tr: 'Üreticinin gösterdiği şekilde sökün. Bıçağı, koruyucuyu ve kızağı yıkayın, durulayıp dezenfekte edin. Kuruyunca geri takın.',
    },
    precautions: {
      en: 'Unplug it, set the blade to zero and wear cut-resistant gloves. Never use one slicer for both raw and ready-to-eat food.',
      tr: 'Fişini çekin, bıçağı sıfıra getirin, kesilmeye dayanıklı eldiven takın. Aynı makineyi asla hem çiğ hem yemeye hazır gıdada kullanmayın.',
    },
    safeMethodKey: 'separating_foods',
  },
  {
    presetKey: 'hobs',
    name: { en: 'Hobs and splashback', tr: 'Ocaklar ve ocak arkası' },
    method: {
      en: 'Soak and scrub the pan supports. Degrease the top, knobs and splashback, then rinse. Dry the burners before refitting.',
      tr: 'Ocak ızgaralarını suda bekletip ovun. Ocağın üstünü, düğmeleri ve arka paneli yağ çözücüyle temizleyip durulayın. Bekleri kurulayıp takın.',
    },
    precautions: PRECAUTIONS.degreaser,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'dishwasher_filter',
    name: { en: 'Dishwasher filter', tr: 'Bulaşık makinesi filtresi' },
    method: {
      en: 'Drain the machine. Scrub the filters, clear the spray jets and wipe the door seal. Check detergent and rinse aid, and leave it open.',
      tr: 'Makinenin suyunu boşaltın. Filtreleri fırçalayın, püskürtme deliklerini açın, contayı silin. Deterjanı ve parlatıcıyı kontrol edip kapağı açık bırakın.',
    },
    precautions: {
      en: 'Switch off and let it cool. Wear gloves: there may be broken glass in the filter.',
      tr: 'Kapatıp soğumasını bekleyin. Eldiven takın: filtrede cam kırığı olabilir.',
    },
    safeMethodKey: 'extra_checks',
  },
  {
    presetKey: 'doner_grill',
    name: { en: 'Doner grill and knife', tr: 'Döner ocağı ve bıçağı' },
    method: {
      en: 'Take off the skewer, plate and fat tray. Wash, rinse and disinfect them with the knife and scoop. Degrease the body.',
      tr: 'Şişi, tablayı ve yağ tepsisini çıkarın. Bıçak ve kürekle birlikte yıkayın, durulayıp dezenfekte edin. Gövdeyi yağ çözücüyle silin.',
    },
    precautions: {
      en: 'Turn off the gas and let it cool. Unplug an electric knife. Keep the burners dry.',
      tr: 'Gazı kapatıp soğumasını bekleyin. Elektrikli bıçağın fişini çekin. Radyanları ıslatmayın.',
    },
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'chip_range',
    name: { en: 'Chip range', tr: 'Balık ve patates kızartma ünitesi' },
    method: {
      en: 'Sieve and filter each pan. Empty the scrap box into a metal bin outside, as warm scraps can catch fire. Wash and disinfect the chip box.',
      tr: 'Her haznenin yağını süzün. Sıcak kırıntılar tutuşabileceği için kırıntı kutusunu dışarıdaki metal kovaya boşaltın. Patates bölmesini yıkayıp dezenfekte edin.',
    },
    precautions: PRECAUTIONS.hotOil,
    safeMethodKey: 'acrylamide',
  },
  {
    presetKey: 'potato_peeler',
    name: { en: 'Potato peeler and chipper', tr: 'Patates soyma ve dilimleme makinesi' },
    method: {
      en: 'Empty the peel trap. Take out the disc and blades, scrub off the starch, rinse and disinfect. Check for chipped blades.',
      tr: 'Kabuk süzgecini boşaltın. Diski ve bıçakları çıkarın, nişastayı fırçalayın, durulayıp dezenfekte edin. Bıçaklarda kırık olup olmadığına bakın.',
    },
    precautions: PRECAUTIONS.blades,
    safeMethodKey: 'contamination',
  },
  {
    presetKey: 'pizza_oven',
    name: { en: 'Pizza oven and peels', tr: 'Pizza fırını ve kürekleri' },
    method: {
      en: 'Brush burnt flour from the deck or belt and empty the crumb trays. Never wet the stone. Wash and disinfect peels and cutters.',
      tr: 'Tabandaki veya banttaki yanık unu fırçalayın, kırıntı tepsilerini boşaltın. Taşı asla ıslatmayın. Kürekleri ve kesicileri yıkayıp dezenfekte edin.',
    },
    precautions: PRECAUTIONS.hotEquipment,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'dough_mixer',
    name: { en: 'Dough mixer', tr: 'Hamur yoğurma makinesi' },
    method: {
      en: 'Scrape out the dough. Wash, rinse and disinfect the bowl, hook and guard. Lift flour with a damp cloth so that it does not spread.',
      tr: 'Hamuru kazıyın. Kazanı, kancayı ve koruyucuyu yıkayın, durulayıp dezenfekte edin. Unu, etrafa dağılmaması için nemli bezle alın.',
    },
    precautions: PRECAUTIONS.electrical,
    safeMethodKey: 'food_allergies',
  },
  {
    presetKey: 'rice_cooker',
    name: { en: 'Rice cooker', tr: 'Pilav pişirme makinesi' },
    method: {
      en: 'Remove every grain of old rice. Wash and disinfect the pot, inner lid, steam vent and paddle. Leave open to dry.',
      tr: 'İçinde hiç pilav bırakmayın. Hazneyi, iç kapağı, buhar çıkışını ve kaşığı yıkayıp dezenfekte edin. Kapağı açık kurumaya bırakın.',
    },
    precautions: PRECAUTIONS.hotEquipment,
    safeMethodKey: 'extra_care_foods',
  },
  {
    presetKey: 'wok_range',
    name: { en: 'Wok range', tr: 'Wok ocağı' },
    method: {
      en: 'Clear the gully and its strainer. Degrease the deck and rings, then rinse. Scrub, dry and lightly oil the woks.',
      tr: 'Su kanalını ve süzgecini temizleyin. Tablayı ve halkaları yağ çözücüyle temizleyip durulayın. Wokları ovun, kurulayıp hafifçe yağlayın.',
    },
    precautions: PRECAUTIONS.degreaser,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'tandoor',
    name: { en: 'Tandoor and skewers', tr: 'Tandır ve şişler' },
    method: {
      en: 'Remove ash and fallen food, and brush the clay without wetting it. Wash and disinfect the skewers. Change the naan pad’s cover.',
      tr: 'Külü ve düşen yiyecekleri alın, kil yüzeyi ıslatmadan fırçalayın. Şişleri yıkayıp dezenfekte edin. Ekmek yastığının kılıfını değiştirin.',
    },
    precautions: PRECAUTIONS.hotEquipment,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'blender',
    name: { en: 'Blender and food processor', tr: 'Blender ve mutfak robotu' },
    method: {
      en: 'Take apart the jug, lid, seal and blade. Wash, rinse and disinfect each. Do the same between foods with different allergens.',
      tr: 'Hazneyi, kapağı, contayı ve bıçağı ayırın. Hepsini yıkayın, durulayıp dezenfekte edin. Farklı alerjen içeren yiyecekler arasında da tekrarlayın.',
    },
    precautions: PRECAUTIONS.blades,
    safeMethodKey: 'food_allergies',
  },
  {
    presetKey: 'ice_cream_nozzles',
    name: { en: 'Ice cream and shake nozzles', tr: 'Dondurma ve milkshake makinesi ağızları' },
    method: {
      en: 'Brush the nozzles and wash the drip tray, then rinse and disinfect them. Check the date on the mix.',
      tr: 'Çıkış ağızlarını fırçalayın, damlama tepsisini yıkayın; durulayıp dezenfekte edin. Karışımın tarihini kontrol edin.',
    },
    precautions: PRECAUTIONS.sanitiser,
    safeMethodKey: 'ready_to_eat',
  },
  {
    presetKey: 'drinks_nozzles',
    name: { en: 'Drinks dispenser nozzles', tr: 'İçecek makinesi ağızları' },
    method: {
      en: 'Twist off the nozzles, brush them in warm soapy water, rinse and disinfect. Flush the drip tray.',
      tr: 'Ağızları çevirerek çıkarın, ılık deterjanlı suda fırçalayın, durulayıp dezenfekte edin. Damlama tepsisini bol suyla yıkayın.',
    },
    precautions: PRECAUTIONS.sanitiser,
    safeMethodKey: 'cleaning_effectively',
  },
];
