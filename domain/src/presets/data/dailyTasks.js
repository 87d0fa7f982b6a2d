import { PRECAUTIONS } from './precautions.js';

export const DAILY_TASKS = [
  {
    presetKey: 'work_surfaces',
    name: { en: 'Work surfaces', tr: 'Çalışma tezgâhları' },
    method: {
      en: 'Wash with hot soapy water and rinse. Spray with sanitiser, leave for the time on the label, then dry with paper towel. Repeat after raw food.',
      tr: 'Sıcak deterjanlı suyla yıkayıp durulayın. Dezenfektan sıkın, etiketteki süre kadar bekletin, kâğıt havluyla kurulayın. Çiğ gıdadan sonra tekrarlayın.',
    },
    precautions: PRECAUTIONS.sanitiser,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'boards_utensils',
    name: {
      en: 'Chopping boards, knives and utensils',
      tr: 'Kesme tahtaları, bıçaklar ve mutfak gereçleri',
    },
    method: {
      en: 'Scrape, then use the dishwasher, or wash, rinse and disinfect by hand. Air dry upright. Throw away deeply scored boards.',
      tr: 'Artıkları sıyırın; bulaşık makinesinde yıkayın ya da elde yıkayıp durulayın ve dezenfekte edin. Dik olarak kurumaya bırakın. Derin çizikli tahtaları atın.',
    },
    precautions: {
      en: 'Wash raw-food equipment separately. Never leave a knife in the sink.',
      tr: 'Çiğ gıda gereçlerini ayrı yıkayın. Evyede asla bıçak bırakmayın.',
    },
    safeMethodKey: 'separating_foods',
  },
  {
    presetKey: 'sinks',
    name: { en: 'Sinks, taps and hand basins', tr: 'Evyeler, musluklar ve lavabolar' },
    method: {
      en: 'Empty the strainers. Scrub bowls and taps with hot soapy water, rinse and disinfect. Top up the soap and paper towels.',
      tr: 'Süzgeçleri boşaltın. Hazneleri ve muslukları sıcak deterjanlı suyla ovun, durulayıp dezenfekte edin. Sabunu ve kâğıt havluyu tamamlayın.',
    },
    precautions: PRECAUTIONS.sanitiser,
    safeMethodKey: 'handwashing',
  },
  {
    presetKey: 'touch_points',
    name: { en: 'Handles and switches', tr: 'Kapı kolları ve düğmeler' },
    method: {
      en: 'Clean, then disinfect, fridge and door handles, switches, scales, the tin opener and the phone. Let them air dry.',
      tr: 'Dolap ve kapı kollarını, düğmeleri, teraziyi, konserve açacağını ve telefonu önce temizleyin, sonra dezenfekte edin. Kurumaya bırakın.',
    },
    precautions: {
      en: 'Spray the cloth, never a switch or socket.',
      tr: 'Spreyi düğmeye veya prize değil, beze sıkın.',
    },
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'cloths',
    name: { en: 'Cloths and mop heads', tr: 'Bezler ve paspas başlıkları' },
    method: {
      en: 'Throw away single-use cloths. Put the others through the washing machine’s hottest cycle and dry them fully. Wash mop heads separately.',
      tr: 'Tek kullanımlık bezleri atın. Diğerlerini çamaşır makinesinin en sıcak programında yıkayıp iyice kurutun. Paspas başlıklarını ayrı yıkayın.',
    },
    precautions: {
      en: 'Keep dirty cloths in their own tub, away from food and clean cloths.',
      tr: 'Kirli bezleri yiyeceklerden ve temiz bezlerden uzakta, ayrı bir kapta tutun.',
    },
    safeMethodKey: 'cloths',
  },
  {
    presetKey: 'bins',
    name: { en: 'Kitchen bins', tr: 'Mutfak çöp kovaları' },
    method: {
      en: 'Tie the bags and take them out. Wash and disinfect lids, rims and pedals, then fit new bags.',
      tr: 'Poşetleri bağlayıp dışarı çıkarın. Kapakları, kenarları ve pedalları yıkayıp dezenfekte edin, yeni poşet takın.',
    },
    precautions: PRECAUTIONS.gloves,
    safeMethodKey: 'clear_and_clean',
  },
  {
    presetKey: 'floors',
    name: { en: 'Floors', tr: 'Yerler' },
    method: {
      en: 'Sweep, including under the counters. Mop with hot water and floor cleaner, working towards the door. Leave to dry.',
      tr: 'Tezgâh altları dâhil süpürün. Sıcak su ve yer temizleyiciyle kapıya doğru paspaslayın. Kurumaya bırakın.',
    },
    precautions: {
      en: 'Put out the wet floor sign. Do not splash food or work surfaces.',
      tr: 'Kaygan zemin levhasını koyun. Yiyeceklere ve tezgâhlara su sıçratmayın.',
    },
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'probe',
    name: { en: 'Probe thermometer', tr: 'Problu termometre' },
    method: {
      en: 'Clean the stem and disinfect it with a fresh probe wipe, as you do between foods. Wipe the handle and put it in its case.',
      tr: 'Her ölçümde olduğu gibi ucunu temizleyip yeni bir prob mendiliyle dezenfekte edin. Sapını silip kılıfına koyun.',
    },
    precautions: {
      en: 'The tip is sharp. Do not put the display under water.',
      tr: 'Ucu sivridir. Ekranını suya sokmayın.',
    },
    safeMethodKey: 'prove_it',
  },
  {
    presetKey: 'counter',
    name: { en: 'Serving counter and till', tr: 'Servis tezgâhı ve kasa' },
    method: {
      en: 'Clear the counter, wash it and disinfect it. Wipe the till, card reader and order screens with a sanitiser cloth.',
      tr: 'Tezgâhı boşaltın, yıkayıp dezenfekte edin. Kasayı, kart okuyucuyu ve sipariş ekranlarını dezenfektanlı bezle silin.',
    },
    precautions: PRECAUTIONS.sanitiser,
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'tables',
    name: { en: 'Tables, trays and high chairs', tr: 'Masalar, tepsiler ve mama sandalyeleri' },
    method: {
      en: 'Clear crumbs and wash with hot soapy water to remove allergens, then disinfect. Wipe menus and salt and pepper pots.',
      tr: 'Kırıntıları alın; alerjen kalmaması için sıcak deterjanlı suyla yıkayıp dezenfekte edin. Menüleri, tuzluk ve biberlikleri silin.',
    },
    precautions: {
      en: 'Use cloths that never go into the kitchen.',
      tr: 'Mutfakta kullanılmayan, ayrı bezler kullanın.',
    },
    safeMethodKey: 'food_allergies',
  },
  {
    presetKey: 'toilets',
    name: { en: 'Toilets', tr: 'Tuvaletler' },
    method: {
      en: 'Clean and disinfect handles and basins first, then seats and bowls. Mop the floor. Refill soap and paper.',
      tr: 'Önce kapı kollarını ve lavaboları, sonra klozetleri temizleyip dezenfekte edin. Yeri paspaslayın. Sabunu ve kâğıdı tamamlayın.',
    },
    precautions: {
      en: 'Use gloves, an apron, cloths and a mop kept only for toilets. Wash your hands afterwards.',
      tr: 'Yalnızca tuvalete ayrılmış eldiven, önlük, bez ve paspas kullanın. Sonra ellerinizi yıkayın.',
    },
    safeMethodKey: 'personal_hygiene',
  },
  {
    presetKey: 'sauce_bottles',
    name: { en: 'Sauce bottles and tubs', tr: 'Sos şişeleri ve kapları' },
    method: {
      en: 'Empty them and take off the nozzles. Wash, rinse, disinfect and air dry. Refill with fresh sauce and add a date label.',
      tr: 'Boşaltıp uçlarını çıkarın. Yıkayın, durulayın, dezenfekte edip kurumaya bırakın. Taze sos doldurup tarih etiketi yapıştırın.',
    },
    precautions: {
      en: 'Never top up old sauce. Keep each bottle for one sauce, because of allergens.',
      tr: 'Eski sosun üstüne ekleme yapmayın. Alerjenler karışmasın diye her şişeyi tek bir sos için kullanın.',
    },
    safeMethodKey: 'food_allergies',
  },
  {
    presetKey: 'delivery_bags',
    name: { en: 'Delivery bags', tr: 'Paket servis çantaları' },
    method: {
      en: 'Shake out crumbs. Wash the lining, zips and handles, disinfect, and leave open to dry.',
      tr: 'Kırıntıları silkeleyin. İç yüzeyi, fermuarları ve sapları yıkayıp dezenfekte edin, ağzı açık kurumaya bırakın.',
    },
    precautions: {
      en: 'Store them off the floor. Replace a bag with a torn lining.',
      tr: 'Çantaları yere koymayın. Astarı yırtılanı değiştirin.',
    },
    safeMethodKey: 'cleaning_effectively',
  },
  {
    presetKey: 'fresh_water',
    name: { en: 'Change the fresh water', tr: 'Temiz suyu yenileme' },
    method: {
      en: 'Drain what is left. Rinse the tank, disinfect its cap and tap, and refill from a mains drinking-water tap before trading.',
      tr: 'Kalan suyu boşaltın. Depoyu çalkalayın, kapağını ve musluğunu dezenfekte edin, satıştan önce şebeke içme suyuyla doldurun.',
    },
    precautions: {
      en: 'Use a food-grade hose and keep its ends off the ground.',
      tr: 'Gıdaya uygun hortum kullanın, uçlarını yere değdirmeyin.',
    },
    safeMethodKey: 'contamination',
  },
  {
    presetKey: 'waste_water',
    name: { en: 'Waste water tank', tr: 'Atık su deposu' },
    method: {
      en: 'Empty it into a foul drain, never a road drain. Rinse with hot soapy water and check for leaks.',
      tr: 'Yağmur mazgalına değil, kanalizasyon giderine boşaltın. Sıcak deterjanlı suyla çalkalayın, sızıntı olup olmadığına bakın.',
    },
    precautions: PRECAUTIONS.gloves,
    safeMethodKey: 'clear_and_clean',
  },
];
