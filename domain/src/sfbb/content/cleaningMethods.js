export const CLEANING_METHODS = [
  {
    key: 'handwashing',
    title: { en: 'Handwashing', tr: 'El yıkama' },
    body: {
      en: `Wash when you come into the kitchen, before you touch food and before an allergy order.
Clean hands keep germs and allergens off the food.

Wash again after raw food, the toilet, bins, cleaning, money, your phone or your face.
Each of these leaves germs that you cannot see.

Use liquid soap under a warm tap. Rub palms, backs, between the fingers, thumbs and fingertips, then rinse.
A quick splash leaves most germs behind.

Dry with a paper towel, and use it to close the tap.
The tap would make your hands dirty again.

Wash even if you use gloves or hand gel, and change gloves between jobs.
Gloves get dirty just like hands, and gel is only an extra.`,
      tr: `Mutfağa girince, gıdaya dokunmadan önce ve alerjili siparişten önce ellerinizi yıkayın.
Temiz eller mikropları ve alerjenleri gıdadan uzak tutar.

Tuvaletten ve temizlikten sonra; çiğ gıdaya, çöpe, paraya, telefona veya yüzünüze dokununca yeniden yıkayın.
Bunların her biri gözle görülmeyen mikroplar bırakır.

Akan ılık suda sıvı sabun kullanın. Avuçları, el sırtını, parmak aralarını, başparmakları ve parmak uçlarını ovup durulayın.
Elleri suya tutup çekmek mikropların çoğunu gidermez.

Kâğıt havluyla kurulayın ve musluğu bu havluyla kapatın.
Musluk ellerinizi yeniden kirletir.

Eldiven veya el jeli kullansanız da ellerinizi yıkayın. İşler arasında eldiveni değiştirin.
Eldiven de el gibi kirlenir. Jel yalnızca ek bir önlemdir.`,
    },
    correctiveGuidance: {
      en: 'Ask anyone who forgot to stop and wash now. Refill the soap and towels, and keep the basin easy to reach.',
      tr: 'Unutan kişiden işi bırakıp hemen ellerini yıkamasını isteyin. Sabunu ve havluyu tamamlayın, lavabonun önünü açık tutun.',
    },
  },
  {
    key: 'cleaning_effectively',
    title: { en: 'Cleaning effectively', tr: 'Etkili temizlik' },
    body: {
      en: `Work in 2 stages: first wash off the dirt and grease, then disinfect.
Disinfectant cannot reach bacteria under dirt.

Use a sanitiser marked BS EN 1276 (or 13697). Mix it and leave it on as the label says.
If it is too weak or wiped off early, bacteria survive.

Disinfect after raw food, and often on handles, taps, switches and the till.
Germs pass from these places to hands and food.

Use the dishwasher without overfilling it, or hot water with an antibacterial detergent.
A proper wash removes both bacteria and allergens.

Cover food or move it before you clean. Keep chilled food cold meanwhile.
Spray and dirty water must not land on it.`,
      tr: `2 aşamada çalışın: önce kiri ve yağı yıkayın, sonra dezenfekte edin.
Dezenfektan, kirin altındaki bakterilere ulaşamaz.

BS EN 1276 (veya 13697) işaretli dezenfektan kullanın. Etikette yazdığı gibi sulandırın ve bekletin.
Fazla sulandırılır veya erken silinirse bakteriler canlı kalır.

Çiğ gıdadan sonra dezenfekte edin. Kulpları, muslukları, düğmeleri ve kasayı da sık sık dezenfekte edin.
Mikroplar buralardan ellere ve gıdaya geçer.

Bulaşık makinesini aşırı doldurmadan kullanın veya sıcak su ve antibakteriyel deterjanla yıkayın.
İyi bir yıkama hem bakterileri hem alerjenleri giderir.

Temizlikten önce gıdayı örtün veya kaldırın. Bu sırada soğuk gıdayı soğukta tutun.
Sprey ve kirli su gıdaya gelmemelidir.`,
    },
    correctiveGuidance: {
      en: 'If something is still dirty, do both stages again and let it dry. If it keeps happening, check the product and clean that item more often.',
      tr: 'Bir şey hâlâ kirliyse her iki aşamayı tekrarlayın ve kurumaya bırakın. Sorun sürerse ürünü kontrol edin ve orayı daha sık temizleyin.',
    },
  },
  {
    key: 'clear_and_clean',
    title: { en: 'Clear and clean as you go', tr: 'Çalışırken topla ve temizle' },
    body: {
      en: `Unpack outer boxes away from the kitchen, but keep the allergen details.
Boxes have stood on dirty floors and in vans.

Clear used tools and rubbish, and wash the worktop, before the next job.
Clutter passes germs and allergens from one job to the next.

Wipe up spills at once. Disinfect too if raw food or its wrapping was there.
Raw juices spread bacteria to whatever comes next.

Scrape plates into the bin, use a sink strainer and keep waste away from food.
Scraps block drains and attract pests.`,
      tr: `Dış kolileri mutfağın dışında açın, ancak alerjen bilgisini saklayın.
Koliler kirli zeminlerde ve araçlarda durmuştur.

Sonraki işe geçmeden kullanılmış aletleri ve çöpü kaldırın, tezgâhı yıkayın.
Dağınıklık, mikropları ve alerjenleri bir işten diğerine taşır.

Dökülenleri hemen silin. Çiğ gıda veya ambalajı değdiyse ayrıca dezenfekte edin.
Çiğ gıdanın suyu, oraya konan her şeye bakteri bulaştırır.

Tabakları çöpe sıyırın, evye süzgeci kullanın ve atıkları gıdadan uzak tutun.
Artıklar giderleri tıkar ve haşere çeker.`,
    },
    correctiveGuidance: {
      en: 'Stop and bin any waste that was left out. Clean, disinfect and dry the surface before food goes on it again.',
      tr: 'İşi bırakıp ortada kalan atıkları çöpe atın. Üzerine yeniden gıda koymadan önce yüzeyi temizleyin, dezenfekte edin ve kurutun.',
    },
  },
  {
    key: 'cleaning_schedule',
    title: { en: 'Your cleaning schedule', tr: 'Temizlik planınız' },
    body: {
      en: `Go round the whole kitchen and add each thing that gets dirty to the Cleaning tab.
What is not on the list gets forgotten.

For each task, say how often, how to do it and what protection to wear.
Then everyone cleans in the same safe way.

Put first the things that food or hands touch, and disinfect those.
They spread germs the most.

Tick a task only when it is finished, and update the list when the kitchen changes.
The record should show what really happens.`,
      tr: `Bütün mutfağı dolaşın ve kirlenen her şeyi Temizlik sekmesine ekleyin.
Listede olmayan iş unutulur.

Her iş için sıklığını, nasıl yapılacağını ve hangi koruyucunun kullanılacağını yazın.
Böylece herkes aynı güvenli şekilde temizler.

Gıdanın veya ellerin değdiği yerlere öncelik verin ve buraları dezenfekte edin.
Mikroplar en çok buralardan yayılır.

İşi ancak bitince işaretleyin. Mutfakta değişiklik olunca listeyi güncelleyin.
Kayıt, gerçekte olanı göstermelidir.`,
    },
    correctiveGuidance: {
      en: 'Do a missed task as soon as you can. If it is missed often, change when it is done or who does it.',
      tr: 'Atlanan işi ilk fırsatta yapın. Sık atlanıyorsa zamanını veya yapan kişiyi değiştirin.',
    },
  },
];
