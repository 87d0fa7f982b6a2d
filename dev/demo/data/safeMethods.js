export const NOT_RELEVANT_METHOD_KEY = 'defrosting';
export const UNREVIEWED_METHOD_KEYS = ['acrylamide', 'customers', 'withdrawal_recall'];

export const LOCAL_PROCEDURES_BY_KEY = {
  separating_foods: {
    en: 'Raw meat stays in its own fridge and is cut on the red board by the back sink. Salad is cut on the green board at the front.',
    tr: 'Çiğ et kendi dolabında durur ve arka evyenin yanındaki kırmızı tahtada kesilir. Salata ön taraftaki yeşil tahtada doğranır.',
  },
  food_allergies: {
    en: 'Ask every customer about allergies and write the answer on the ticket.',
    tr: 'Her müşteriye alerjisi olup olmadığını sorun ve cevabı sipariş fişine yazın.',
  },
  cloths: {
    en: 'Use paper towel for raw meat areas. Elif washes the other cloths at 90°C every night.',
    tr: 'Çiğ et alanlarında kâğıt havlu kullanın. Diğer bezleri Elif her gece 90°C’de yıkar.',
  },
  chilling_hot_food: {
    en: 'Put rice and soup in shallow trays over ice. Start a cooling record straight away.',
    tr: 'Pilavı ve çorbayı sığ tepsilere alıp buzun üzerine koyun. Hemen soğutma kaydı başlatın.',
  },
  defrosting: {
    en: 'We do not defrost food. Everything we buy frozen is made to be cooked from frozen.',
    tr: 'Gıda çözdürmüyoruz. Donuk aldığımız her ürün çözdürülmeden pişirilmeye uygundur.',
  },
  hot_holding: {
    en: 'Switch on the cabinet and the bain-marie at 11:15. Food goes in only when it is steaming hot.',
    tr: 'Sıcak tutma dolabını ve benmariyi 11.15’te açın. Yemeği yalnızca buharı tütecek kadar sıcakken koyun.',
  },
};

export const RECENT_CHANGE = {
  daysAgo: 3,
  methodKey: 'food_allergies',
  readerNames: ['Elif', 'Mehmet'],
  localProcedure: {
    en: `${LOCAL_PROCEDURES_BY_KEY.food_allergies.en} Keep baklava in its own lidded box with its own tongs: it has walnuts and pistachios.`,
    tr: `${LOCAL_PROCEDURES_BY_KEY.food_allergies.tr} Baklavayı ayrı, kapaklı bir kutuda tutun ve ayrı maşa kullanın: ceviz ve Antep fıstığı içerir.`,
  },
};

export const DONER_METHOD = {
  section: 'cooking',
  texts: {
    title: { en: 'Doner kebab', tr: 'Döner kebap' },
    body: {
      en: `Choose a cone that will sell in one day, and start cooking as soon as it is on the spit.
Bacteria grow in meat that stands in a warm kitchen.

Keep the burners on and the spit turning until closing.
Meat under the surface is still raw, and must not be left lukewarm.

Cut thin slices from the cooked surface only. They must reach 75°C for 30 seconds.
A deep cut brings raw meat with it.

Throw away what is left on the spit at closing.
A part-cooked cone cannot be cooled or frozen safely.`,
      tr: `Bir günde satılacak büyüklükte döner seçin ve şişe takar takmaz pişirmeye başlayın.
Sıcak mutfakta bekleyen ette bakteriler çoğalır.

Kapanışa kadar ocağı açık, şişi döner durumda tutun.
Yüzeyin altındaki et hâlâ çiğdir ve ılık bırakılmamalıdır.

Yalnızca pişmiş yüzeyden ince dilimler kesin. Dilimler 30 saniye boyunca 75°C’de olmalıdır.
Derin kesim çiğ eti de beraberinde getirir.

Kapanışta şişte kalan eti atın.
Yarı pişmiş döner güvenle soğutulamaz veya dondurulamaz.`,
    },
    correctiveGuidance: {
      en: 'If slices are pink or below 75°C, finish them on the grill and probe again. Wash and disinfect the knife and tray.',
      tr: 'Dilimler pembeyse veya 75°C’nin altındaysa ızgarada pişirip yeniden ölçün. Bıçağı ve tepsiyi yıkayıp dezenfekte edin.',
    },
    localProcedure: {
      en: 'Use a 10 kg cone, or 15 kg on Friday and Saturday. Cut meat goes straight into the hot-hold cabinet.',
      tr: '10 kg’lık, cuma ve cumartesi ise 15 kg’lık döner kullanın. Kesilen et hemen sıcak tutma dolabına konur.',
    },
  },
};
