export const CROSS_CONTAMINATION_METHODS = [
  {
    key: 'personal_hygiene',
    title: {
      en: 'Personal hygiene and fitness to work',
      tr: 'Kişisel hijyen ve çalışmaya uygunluk',
    },
    body: {
      en: `Wash your hands well before you touch any food.
Hands carry bacteria and viruses straight to the plate.

Work in clean clothes. Put on a fresh apron after handling raw food.
Dirty clothes and aprons carry germs around the kitchen.

Tie back your hair and wear a hat. Take off watches and jewellery, apart from a plain wedding ring.
They hold dirt and can drop into food.

Never eat, drink, smoke or vape while you work with food.
Germs travel from your mouth to your fingers.

Diarrhoea or vomiting? Tell the manager now, and stay off work until 48 hours after it stops.
You can still pass the illness on after you feel better.

Cover every cut or sore with a bright, waterproof plaster.
Wounds hold bacteria, and a bright plaster is easy to find if it comes off.`,
      tr: `Gıdaya dokunmadan önce ellerinizi iyice yıkayın.
Eller, bakteri ve virüsleri doğrudan tabağa taşır.

Temiz kıyafetle çalışın. Çiğ gıdayla çalıştıktan sonra temiz önlük takın.
Kirli kıyafet ve önlükler mikropları mutfağa yayar.

Saçınızı toplayın ve bone ya da kep takın. Düz alyans dışındaki takıları ve saatinizi çıkarın.
Bunlar kir tutar ve yemeğe düşebilir.

Gıdayla çalışırken bir şey yiyip içmeyin, sigara veya elektronik sigara kullanmayın.
Mikroplar ağzınızdan parmaklarınıza geçer.

İshal veya kusma varsa hemen yöneticiye söyleyin. Belirtiler bitip üzerinden 48 saat geçene kadar işe gelmeyin.
Kendinizi iyi hissetseniz de hastalığı bulaştırabilirsiniz.

Her kesiği ve yarayı parlak renkli, su geçirmez yara bandıyla kapatın.
Yaralarda bakteri bulunur. Renkli bant düşerse kolayca görülür.`,
    },
    correctiveGuidance: {
      en: 'Send anyone who is ill home, or away from all food. Throw away open food that they touched. Go through this method with them again and add a diary note.',
      tr: 'Hasta olan kişiyi eve gönderin veya gıdadan uzaklaştırın. Dokunduğu açık gıdaları atın. Bu yöntemi onunla yeniden gözden geçirin ve günlüğe not ekleyin.',
    },
  },
  {
    key: 'cloths',
    title: { en: 'Cloths', tr: 'Bezler' },
    body: {
      en: `Choose paper towels or single-use cloths, and bin them after each job.
Germs and allergens go in the bin with the cloth.

Take a fresh cloth for anything that food will touch.
A used cloth wipes germs onto a clean surface.

Wash, disinfect and dry reusable cloths after each job. A 90°C machine wash is best.
A cloth can look clean and still be full of bacteria.

Keep dirty cloths in their own tub, and have plenty of clean ones ready.
Then nobody picks up a dirty one by mistake.`,
      tr: `Kâğıt havlu veya tek kullanımlık bez tercih edin ve her işten sonra atın.
Mikroplar ve alerjenler bezle birlikte çöpe gider.

Gıdanın değeceği her yer için temiz bez alın.
Kullanılmış bez, temiz yüzeye mikrop bulaştırır.

Çok kullanımlık bezleri her işten sonra yıkayın, dezenfekte edin ve kurutun. En iyisi makinede 90°C'de yıkamaktır.
Temiz görünen bir bez bakteri dolu olabilir.

Kirli bezleri ayrı bir kapta toplayın ve bol miktarda temiz bez bulundurun.
Böylece kimse yanlışlıkla kirli bezi almaz.`,
    },
    correctiveGuidance: {
      en: 'Take a dirty cloth out of use at once. Clean and disinfect whatever it wiped. Throw away food that it may have reached.',
      tr: 'Kirli bezi hemen kullanımdan kaldırın. Sildiği her yeri temizleyip dezenfekte edin. Bulaşmış olabilecek gıdaları atın.',
    },
  },
  {
    key: 'separating_foods',
    title: { en: 'Separating foods', tr: 'Gıdaları ayrı tutma' },
    body: {
      en: `Give raw food its own fridge. In a shared one, raw meat, fish and eggs go at the bottom, covered.
Raw juices must never drip onto food that is ready to eat.

Prepare raw food in its own area. If space is short, do it at another time, then clean and disinfect.
Bacteria stay on a worktop after the food has gone.

Use colour-coded boards, knives and tongs.
The colour shows everyone which tools have touched raw food.

Never share a slicer, mincer or vacuum packer between raw food and food that is ready to eat.
These machines have parts that cleaning cannot reach.

Never rinse raw chicken or other meat.
Splashes carry bacteria to the sink, the taps and nearby food.`,
      tr: `Çiğ gıdaya ayrı buzdolabı ayırın. Dolap ortaksa çiğ et, balık ve yumurtayı üstü kapalı olarak en alta koyun.
Çiğ gıdanın suyu tüketime hazır gıdaya asla damlamamalıdır.

Çiğ gıdayı ayrı bir alanda hazırlayın. Yer darsa farklı zamanda hazırlayın, sonra temizleyip dezenfekte edin.
Gıda kaldırılsa da bakteriler tezgâhta kalır.

Renk kodlu kesme tahtası, bıçak ve maşa kullanın.
Renk, hangi aletin çiğ gıdaya değdiğini herkese gösterir.

Aynı dilimleme, kıyma veya vakum makinesini hem çiğ hem tüketime hazır gıda için asla kullanmayın.
Bu makinelerin temizlikte ulaşılamayan parçaları vardır.

Çiğ tavuğu ve diğer etleri asla yıkamayın.
Sıçrayan su, bakterileri evyeye, musluklara ve yakındaki gıdalara taşır.`,
    },
    correctiveGuidance: {
      en: 'If raw food may have touched food that is ready to eat, throw that food away. Clean, disinfect and dry the tools and surfaces involved.',
      tr: 'Çiğ gıdanın değdiğinden şüphelendiğiniz tüketime hazır gıdayı atın. İlgili aletleri ve yüzeyleri temizleyin, dezenfekte edin ve kurutun.',
    },
  },
  {
    key: 'food_allergies',
    title: { en: 'Food allergies', tr: 'Gıda alerjileri' },
    body: {
      en: `For an allergy order, read every label, even the oil and the garnish. Tell the customer about any "may contain" warning.
A tiny amount of an allergen can kill.

Wash your hands, clean the worktop and take clean tools before you start.
Traces from the last dish are enough to cause a reaction.

If the wrong ingredient goes in, make the whole dish again.
Picking it out or cooking it does not remove the allergen.

Store opened ingredients sealed and labelled, and wipe up spills quickly.
Allergens move easily between open containers.

Cover and label the allergy order, carry it separately and check who gets it.
Meals are easily mixed up at the table or in a delivery bag.`,
      tr: `Alerjili siparişte yağ ve garnitür dahil her etiketi okuyun. "İçerebilir" uyarısı varsa müşteriye söyleyin.
Çok az miktarda alerjen bile ölüme yol açabilir.

Başlamadan önce ellerinizi yıkayın, tezgâhı temizleyin ve temiz alet alın.
Önceki yemekten kalan izler reaksiyon için yeterlidir.

Yanlış malzeme girerse yemeği baştan yapın.
Malzemeyi ayıklamak veya pişirmek alerjeni yok etmez.

Açılmış malzemeleri kapalı ve etiketli saklayın, dökülenleri hemen silin.
Alerjenler açık kaplar arasında kolayca taşınır.

Alerjili siparişi kapatıp etiketleyin, ayrı taşıyın ve doğru kişiye verildiğini kontrol edin.
Yemekler masada veya paket çantasında kolayca karışır.`,
    },
    correctiveGuidance: {
      en: 'If a customer has a serious reaction, call 999 at once and say "anaphylaxis". Keep them where they are. Help them reach their adrenaline pen if they carry one. Have somebody meet the ambulance at the door.',
      tr: 'Müşteri ciddi bir reaksiyon geçirirse hemen 999\'u arayın ve "anaphylaxis" (anafilaksi) deyin. Müşteriyi yerinden kaldırmayın. Adrenalin kalemi varsa ulaşmasına yardım edin. Birisi ambulansı kapıda karşılasın.',
    },
  },
  {
    key: 'contamination',
    title: { en: 'Physical and chemical contamination', tr: 'Fiziksel ve kimyasal bulaşma' },
    body: {
      en: `Keep chemicals labelled and away from food, and use them as the label says.
Cleaning and pest products can poison food.

Store food covered, in containers made for food. Empty tins once they are open.
Things fall into open food, and the wrong container can leak chemicals.

Bin wrappers, ties and string the moment you take them off.
Small pieces easily end up in a dish.

Keep glass and broken tools out of the kitchen.
Splinters and loose parts can injure a customer.`,
      tr: `Kimyasalları etiketli ve gıdadan uzak tutun, etikette yazdığı gibi kullanın.
Temizlik ve haşere ürünleri gıdayı zehirleyebilir.

Gıdayı, gıdaya uygun kaplarda üstü kapalı saklayın. Açılan konserveyi başka kaba boşaltın.
Açık gıdaya yabancı madde düşer. Yanlış kaptan kimyasal geçebilir.

Ambalajı, bağları ve ipleri çıkarır çıkarmaz çöpe atın.
Küçük parçalar kolayca yemeğe karışır.

Mutfakta cam eşya ve kırık alet bulundurmayın.
Kırıklar ve gevşek parçalar müşteriyi yaralayabilir.`,
    },
    correctiveGuidance: {
      en: 'Throw away food that a chemical or an object has got into. If it arrived that way, refuse it and tell the supplier now.',
      tr: 'İçine kimyasal veya yabancı madde giren gıdayı atın. Bu hâlde geldiyse teslim almayın ve hemen tedarikçiye bildirin.',
    },
  },
  {
    key: 'pest_control',
    title: { en: 'Pest control', tr: 'Haşere kontrolü' },
    body: {
      en: `Look often for droppings, chewed packs, holes, grease marks and insects.
Pests spread disease, and are easier to stop early.

Look over each delivery, and refuse it if pests have been at it.
Pests can arrive inside boxes and sacks.

Keep bin lids shut and the yard tidy. Leave no food or dirty dishes out overnight.
Pests stay where they find food and shelter.

Keep bait and sprays well away from food, packaging and worktops.
They can poison people too.`,
      tr: `Dışkı, kemirilmiş paket, delik, yağ izi ve böcek olup olmadığına sık sık bakın.
Haşereler hastalık yayar. Erken fark edilirse önlemek kolaydır.

Her teslimatı inceleyin, haşere izi varsa teslim almayın.
Haşereler koli ve çuvalların içinde gelebilir.

Çöp kapaklarını kapalı, dış alanı düzenli tutun. Gece ortada yiyecek veya bulaşık bırakmayın.
Haşereler yiyecek ve barınak buldukları yere yerleşir.

Yem ve ilaçları gıdadan, ambalajdan ve tezgâhlardan uzak tutun.
Bunlar insanları da zehirleyebilir.`,
    },
    correctiveGuidance: {
      en: 'Phone a pest controller as soon as you find signs. Throw away food that pests may have reached. Clean, disinfect and dry everything that they may have walked on.',
      tr: 'İz bulur bulmaz ilaçlama firmasını arayın. Haşerelerin ulaşmış olabileceği gıdaları atın. Gezmiş olabilecekleri her yeri temizleyin, dezenfekte edin ve kurutun.',
    },
  },
  {
    key: 'maintenance',
    title: { en: 'Maintenance', tr: 'Bakım ve onarım' },
    body: {
      en: `Get broken tiles, damp plaster and holes fixed quickly.
Damage traps dirt and lets pests in.

Replace deeply scratched boards, chipped plates and worn tools.
Bacteria hide in cracks, and pieces can break off.

Keep the extractor and its filters working and clear of grease.
Blocked filters cannot take away steam and fumes.

Have fridges, cookers and hot-holds serviced, and test your probe.
Faulty equipment can leave food at an unsafe temperature.`,
      tr: `Kırık fayansları, nemli sıvayı ve delikleri hemen onartın.
Hasarlı yerler kir tutar ve haşerelere yol açar.

Derin çizikli tahtaları, kenarı kırık tabakları ve yıpranmış aletleri değiştirin.
Bakteriler çatlaklarda saklanır, parçalar kopabilir.

Davlumbazı ve filtrelerini çalışır durumda ve yağdan arınmış tutun.
Tıkalı filtre buharı ve dumanı çekemez.

Buzdolabı, ocak ve sıcak tutma ünitelerinin bakımını yaptırın, probunuzu test edin.
Arızalı cihaz gıdayı güvenli olmayan sıcaklıkta bırakabilir.`,
    },
    correctiveGuidance: {
      en: 'Look into a fault as soon as you suspect one. Try the manual, then call an engineer. Use other equipment meanwhile, and note the repair in the diary.',
      tr: 'Arızadan şüphelenince hemen kontrol edin. Önce kılavuza bakın, sonra servisi arayın. Bu sırada başka cihaz kullanın ve onarımı günlüğe yazın.',
    },
  },
];
