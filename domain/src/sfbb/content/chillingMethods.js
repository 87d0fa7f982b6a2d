export const CHILLING_METHODS = [
  {
    key: 'chilled_storage',
    title: { en: 'Chilled storage and display', tr: 'Soğukta saklama ve sergileme' },
    body: {
      en: `Set fridges and cold displays no warmer than 5°C, and check them every day.
Chilled food must not go above 8°C. That is the law in England, Wales and Northern Ireland.

Date what you cook or open. Follow the label, and use ready-to-eat food within 3 days, counting the first day.
Cold slows bacteria down, but does not stop them.

Never use or serve anything past its use-by date.
It can be unsafe even when it looks and smells fine.

Cold food can be on show unchilled once only, for 4 hours at most. Note when it came out.
Bacteria grow as the food warms up.

Let a display get cold before filling it, and take food out in small batches.
Less food spends time in the warm.`,
      tr: `Buzdolaplarını ve soğuk vitrinleri en fazla 5°C'ye ayarlayın ve her gün kontrol edin.
Soğuk gıda 8°C'yi geçmemelidir. İngiltere, Galler ve Kuzey İrlanda'da bu yasal zorunluluktur.

Pişirdiğiniz veya açtığınız gıdaya tarih yazın. Etikete uyun ve tüketime hazır gıdayı ilk gün dahil 3 gün içinde kullanın.
Soğuk, bakterileri yavaşlatır ama durdurmaz.

Son tüketim tarihi geçen hiçbir şeyi kullanmayın ve servis etmeyin.
Görünüşü ve kokusu normal olsa da güvenli olmayabilir.

Soğuk gıda soğutmasız olarak yalnızca bir kez, en fazla 4 saat sergilenebilir. Çıkardığınız saati yazın.
Gıda ısındıkça bakteriler çoğalır.

Vitrini doldurmadan önce soğutun, gıdayı dolaptan azar azar çıkarın.
Böylece daha az gıda sıcakta bekler.`,
    },
    correctiveGuidance: {
      en: "If a fridge fails, put its food in another one or somewhere cold. Throw away anything that has not been kept cold for over 4 hours. If you cannot move the food, or nobody knows when the fridge failed, ask your council's environmental health team.",
      tr: 'Buzdolabı bozulursa gıdayı başka bir dolaba veya soğuk bir yere alın. 4 saatten uzun süre soğutmasız kalan her şeyi atın. Gıdayı taşıyamıyorsanız veya dolabın ne zaman bozulduğu bilinmiyorsa belediyenin çevre sağlığı ekibine danışın.',
    },
  },
  {
    key: 'chilling_hot_food',
    title: { en: 'Chilling down hot food', tr: 'Sıcak yemeği soğutma' },
    body: {
      en: `Cool food for later as fast as you can, then refrigerate it.
Bacteria multiply while food stays lukewarm.

Split it into small portions, cut up joints or spread it on trays.
Thin, small amounts lose heat much faster.

Stand covered pans in iced water and stir now and then, or use a blast chiller.
The middle of a pan stays warm the longest.

Cook ahead only what you need.
Big batches are hard to cool safely.`,
      tr: `Sonra kullanılacak yemeği olabildiğince hızlı soğutun, ardından buzdolabına koyun.
Yemek ılık kaldıkça bakteriler çoğalır.

Küçük porsiyonlara ayırın, büyük etleri bölün veya tepsilere yayın.
İnce ve küçük miktarlar çok daha hızlı soğur.

Kapalı tencereyi buzlu suya oturtup ara sıra karıştırın veya şok soğutucu kullanın.
Tencerenin ortası en geç soğur.

Önceden yalnızca gerektiği kadar pişirin.
Büyük miktarları güvenle soğutmak zordur.`,
    },
    correctiveGuidance: {
      en: 'If food cooled too slowly, cook it again where that is suitable, or throw it away. Reheating does not make slowly cooled rice safe. Use smaller portions next time.',
      tr: 'Yemek çok yavaş soğuduysa uygunsa yeniden pişirin, değilse atın. Yavaş soğuyan pilav ısıtmakla güvenli hâle gelmez. Bir dahaki sefere porsiyonları küçültün.',
    },
  },
  {
    key: 'defrosting',
    title: { en: 'Defrosting', tr: 'Çözdürme' },
    body: {
      en: `Thaw food right through, unless its label says to cook it frozen.
A frozen middle can stay raw while the outside cooks.

Thaw in the fridge where you can. In a hurry, use the microwave's defrost setting, or a sealed tub under the cold tap.
On a worktop, the outside gets warm enough for bacteria.

Keep thawing meat covered, underneath other food. Clean and disinfect the sink if you used it.
The liquid from it is full of bacteria.

Before cooking, feel for ice inside. A bird's legs should move freely.
Food can look thawed and still be frozen in the middle.`,
      tr: `Etiketinde donmuş hâlde pişirileceği yazmıyorsa gıdayı tamamen çözdürün.
Dışı pişerken donuk kalan ortası çiğ kalabilir.

Mümkünse buzdolabında çözdürün. Aceleniz varsa mikrodalganın buz çözme ayarında veya kapalı kapta akan soğuk su altında çözdürün.
Tezgâhta gıdanın dışı bakteri üreyecek kadar ısınır.

Çözülen eti üstü kapalı olarak diğer gıdaların altında tutun. Evyeyi kullandıysanız temizleyip dezenfekte edin.
Etten akan sıvı bakteri doludur.

Pişirmeden önce içinde buz kalıp kalmadığına bakın. Tavuğun butları rahatça oynamalıdır.
Çözülmüş görünen gıdanın ortası hâlâ donuk olabilir.`,
    },
    correctiveGuidance: {
      en: 'Still icy? Give it longer and check again before you cook. If there is no time, offer a different dish.',
      tr: 'Hâlâ buzluysa biraz daha bekletin ve pişirmeden önce yeniden kontrol edin. Vakit yoksa başka bir yemek önerin.',
    },
  },
  {
    key: 'freezing',
    title: { en: 'Freezing', tr: 'Gıdaları dondurma' },
    body: {
      en: `Keep freezers at −18°C or colder, and put frozen deliveries away first.
Bacteria start to grow again when food softens.

Freeze fresh food without delay, and cooked food once it has cooled.
Every wait gives bacteria more time.

Freeze small portions in tubs or freezer bags.
They freeze faster and stay apart from other food.

Label each one with its name and the day you froze it.
Then you know what to use first and how much life it has left.`,
      tr: `Dondurucuları −18°C'de veya daha soğuk tutun. Teslimatta önce donuk ürünleri yerleştirin.
Gıda yumuşayınca bakteriler yeniden çoğalmaya başlar.

Taze gıdayı bekletmeden, pişmiş yemeği ise soğur soğumaz dondurun.
Her bekleme bakterilere zaman kazandırır.

Küçük porsiyonlar hâlinde kaplarda veya dondurucu poşetlerinde dondurun.
Daha hızlı donar ve diğer gıdalara değmez.

Her birine adını ve dondurduğunuz günü yazın.
Böylece önce hangisini kullanacağınızı ve ne kadar ömrü kaldığını bilirsiniz.`,
    },
    correctiveGuidance: {
      en: 'If a freezer fails, move food that is still hard to another one. Let softening food finish thawing safely. Cook thawed food right through and serve or chill it at once, or bin it. Melting ice cream is served at once or thrown away, never frozen again.',
      tr: 'Dondurucu bozulursa hâlâ sert olan gıdayı başka dondurucuya alın. Yumuşayan gıdayı güvenli şekilde çözdürün. Çözülmüş gıdayı iyice pişirip hemen servis edin ya da soğutun; bu olmuyorsa atın. Eriyen dondurma hemen servis edilir veya atılır, asla yeniden dondurulmaz.',
    },
  },
];
