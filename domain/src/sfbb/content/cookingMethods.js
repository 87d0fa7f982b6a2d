export const COOKING_METHODS = [
  {
    key: 'cooking_safely',
    title: { en: 'Cooking safely', tr: 'Güvenli pişirme' },
    body: {
      en: `Probe the thickest part. Aim for 75°C for 30 seconds, or 70°C for 2 minutes.
Heat needs time to kill bacteria. 80°C for 6 seconds, 65°C for 10 minutes or 60°C for 45 minutes also works.

Cook chicken, pork, burgers, sausages, liver and rolled joints until no pink is left.
These can have bacteria right in the middle.

Meat can be rare only if it is a whole cut of beef or lamb. Sear it on every side.
On a whole cut, the bacteria are on the surface.

Heat the oven or grill first. Turn meat, and stir soups and sauces until they bubble.
This leaves no cold spots.

Keep raw food, and its tongs and plates, away from what is already cooking.
One drip can make cooked food unsafe again.`,
      tr: `En kalın yerini probla ölçün. Hedef 75°C'de 30 saniye veya 70°C'de 2 dakikadır.
Isının bakterileri öldürmesi zaman alır. 80°C'de 6 saniye, 65°C'de 10 dakika veya 60°C'de 45 dakika da yeterlidir.

Tavuğu, domuz etini, burgeri, sosisi, ciğeri ve rulo etleri pembelik kalmayana kadar pişirin.
Bunların tam ortasında da bakteri olabilir.

Etlerden yalnızca bütün parça dana veya kuzu az pişmiş olabilir. Her yüzünü mühürleyin.
Bütün parça ette bakteriler yüzeydedir.

Fırını veya ızgarayı önceden ısıtın. Eti çevirin, çorba ve sosları kaynayana kadar karıştırın.
Böylece soğuk nokta kalmaz.

Çiğ gıdayı, maşasını ve tabağını pişmekte olan yemekten uzak tutun.
Tek bir damla, pişmiş yemeği yeniden güvensiz hâle getirebilir.`,
    },
    correctiveGuidance: {
      en: 'Not done? Keep cooking, or cut it smaller, then probe again. If it happens often, change the time or the heat, or have the equipment checked.',
      tr: 'Pişmediyse pişirmeye devam edin veya küçük parçalara bölün, sonra yeniden ölçün. Sık oluyorsa süreyi ya da ısıyı değiştirin veya cihazı kontrol ettirin.',
    },
  },
  {
    key: 'extra_care_foods',
    title: { en: 'Foods that need extra care', tr: 'Özel dikkat isteyen gıdalar' },
    body: {
      en: `For runny or raw egg dishes, use British Lion or pasteurised eggs. Cook other eggs right through.
Eggs can carry bacteria inside.

Keep cooked rice hot, or cool it fast, refrigerate it and use it within 1 day.
Rice left out can form a poison that reheating does not remove.

Soak and cook dried beans as the packet says.
Undercooked beans can hold natural poisons.

Keep shellfish labels for 60 days after opening. Bin mussels that are open or broken when raw, or still shut when cooked.
Bad shellfish causes illness, and the law says it must be traceable.

Keep fresh fish at 0°C to 4°C.
Fish such as tuna and mackerel can make people ill after getting warm.

Kebabs, sushi, pink burgers, sous vide, vacuum packing and the like need a method of your own. Agree it with your council.
These starter methods do not cover their risks.`,
      tr: `Az pişmiş veya çiğ yumurtalı yemeklerde British Lion damgalı ya da pastörize yumurta kullanın. Diğerlerini tam pişirin.
Yumurtanın içinde bakteri olabilir.

Pilavı sıcak tutun veya hızla soğutup buzdolabına koyun ve 1 gün içinde kullanın.
Dışarıda kalan pilavda ısıtmakla yok olmayan bir zehir oluşabilir.

Kuru baklagilleri pakette yazdığı gibi ıslatın ve pişirin.
Az pişmiş baklagillerde doğal zehirler kalabilir.

Kabuklu deniz ürünü etiketlerini paketi açtıktan sonra 60 gün saklayın. Çiğken açık veya kırık olan midyeleri de pişince açılmayanları da atın.
Bozuk deniz ürünü hasta eder. Yasaya göre kaynağı izlenebilmelidir.

Taze balığı 0°C ile 4°C arasında saklayın.
Ton balığı ve uskumru gibi balıklar soğukta tutulmazsa zehirleyebilir.

Döner ve kebap, suşi, az pişmiş burger, sous vide, vakumlama ve benzerleri için kendi yönteminiz gerekir. Belediyenizle görüşerek belirleyin.
Bu başlangıç yöntemleri onların risklerini kapsamaz.`,
    },
    correctiveGuidance: {
      en: "Throw away any of these foods if you doubt how it was stored or cooked. Ask your council's environmental health team before you start a new process.",
      tr: 'Nasıl saklandığından veya pişirildiğinden emin değilseniz bu gıdaları atın. Yeni bir işleme başlamadan önce belediyenin çevre sağlığı ekibine danışın.',
    },
  },
  {
    key: 'reheating',
    title: { en: 'Reheating', tr: 'Yeniden ısıtma' },
    body: {
      en: `Reheat to a full cooking temperature, such as 75°C for 30 seconds in the middle.
Just warming it leaves bacteria alive.

Reheat a dish once and no more.
Bacteria get another chance each time it cools.

Heat the oven first. With a microwave, stir and check several spots.
The edges can be hot while the middle is cold.

Serve it at once, or move it to a hot-hold that is already hot.
It soon cools enough for bacteria to grow.`,
      tr: `Tam pişirme sıcaklığına kadar ısıtın; örneğin ortası 75°C'de 30 saniye kalsın.
Yalnızca ılıtmak bakterileri öldürmez.

Bir yemeği yalnızca bir kez yeniden ısıtın.
Her soğumada bakteriler yeniden çoğalır.

Fırını önceden ısıtın. Mikrodalgada karıştırın ve birkaç noktadan kontrol edin.
Kenarları sıcakken ortası soğuk kalabilir.

Hemen servis edin veya önceden ısıtılmış sıcak tutma ünitesine alın.
Yemek kısa sürede bakteri üreyecek kadar soğur.`,
    },
    correctiveGuidance: {
      en: 'Not hot enough? Heat it for longer, or in smaller portions, and probe again. Check that the equipment works.',
      tr: 'Yeterince sıcak değilse daha uzun süre veya küçük porsiyonlarla ısıtın ve yeniden ölçün. Cihazın çalıştığını kontrol edin.',
    },
  },
  {
    key: 'acrylamide',
    title: { en: 'Acrylamide', tr: 'Akrilamid' },
    body: {
      en: `Stop cooking chips, toast and baked goods when they are light gold.
Above 120°C these foods form acrylamide, a chemical that may cause cancer. Darker means more.

Fry with the oil under 175°C and the basket half full. Use a timer.
The food cooks evenly and does not burn.

Cut fresh chips evenly, leave them in cold water for 30 to 180 minutes, then rinse.
Soaking takes out some of the sugars that turn into acrylamide.

Skim out crumbs, and filter or change the oil often.
Old oil and burnt bits raise the level.`,
      tr: `Patates kızartmasını, tostu ve hamur işlerini açık altın rengine gelince ateşten alın.
Bu gıdalarda 120°C'nin üzerinde, kansere yol açabilen akrilamid oluşur. Renk koyulaştıkça artar.

Yağı 175°C'nin altında tutun ve sepeti yarıya kadar doldurun. Zamanlayıcı kullanın.
Gıda eşit pişer ve yanmaz.

Taze patatesi eşit doğrayın, soğuk suda 30 ila 180 dakika bekletip durulayın.
Suda bekletmek akrilamide dönüşen şekerleri azaltır.

Kırıntıları toplayın, yağı sık sık süzün veya değiştirin.
Eski yağ ve yanık parçalar akrilamidi artırır.`,
    },
    correctiveGuidance: {
      en: 'Throw away food that is burnt or too dark. Turn the heat down or shorten the time for the next batch.',
      tr: 'Yanmış veya çok koyulaşmış gıdayı atın. Sonraki partide ısıyı düşürün veya süreyi kısaltın.',
    },
  },
  {
    key: 'checking_menu',
    title: { en: 'Checking your menu', tr: 'Menünüzü kontrol etme' },
    body: {
      en: `List your main cooked dishes here, with how you tell that each is done.
Chicken, soup and fish each need a different check.

Probe the biggest piece. In a large pan or tray, probe a few spots.
The slowest part to cook decides whether it is safe.

Look as well: clear juices in chicken, no pink in burgers, prawns turned pink.
Colour and texture warn you about undercooked food.

Update the list when the menu changes.
A new dish may need a new check.`,
      tr: `Başlıca pişmiş yemeklerinizi ve her birinin piştiğini nasıl anladığınızı buraya yazın.
Tavuk, çorba ve balık için farklı kontroller gerekir.

En büyük parçayı probla ölçün. Büyük tencere veya tepside birkaç noktadan ölçün.
Yemeğin güvenli olup olmadığını en geç pişen yeri belirler.

Gözle de bakın: tavuğun suyu berrak olsun, burgerde pembelik kalmasın, karides pembeleşsin.
Renk ve doku az pişmiş yemeği belli eder.

Menü değişince listeyi güncelleyin.
Yeni yemek için yeni bir kontrol gerekebilir.`,
    },
    correctiveGuidance: {
      en: 'Do not serve a dish that fails its check. Cook it some more and check again.',
      tr: 'Kontrolden geçmeyen yemeği servis etmeyin. Biraz daha pişirip yeniden kontrol edin.',
    },
  },
  {
    key: 'hot_holding',
    title: { en: 'Hot holding', tr: 'Sıcak tutma' },
    body: {
      en: `Hold hot food at 63°C or hotter, and check it with a clean probe.
This is the law. Bacteria grow in food that is only warm.

Heat the unit first, and put in only food that is fully cooked and steaming hot.
A hot-hold keeps heat in. It cannot cook or reheat safely.

Hot food can be on show without heat once only, for 2 hours at most. Never top it up with fresh food.
Topping up hides how long the older food has been out.

Send deliveries covered, in insulated bags.
Food must stay hot all the way to the customer.`,
      tr: `Sıcak yemeği 63°C'de veya daha sıcak tutun ve temiz probla kontrol edin.
Bu yasal zorunluluktur. Ilık yemekte bakteri ürer.

Üniteyi önceden ısıtın. İçine yalnızca tam pişmiş ve buharı çıkacak kadar sıcak yemek koyun.
Sıcak tutma ünitesi ısıyı korur. Güvenli şekilde pişiremez veya ısıtamaz.

Sıcak yemek ısıtmasız olarak yalnızca bir kez, en fazla 2 saat sergilenebilir. Üzerine asla taze yemek eklemeyin.
Üzerine eklemek, eski yemeğin ne kadar beklediğini gizler.

Paket siparişleri kapalı olarak, ısı yalıtımlı çantayla gönderin.
Yemek müşteriye ulaşana kadar sıcak kalmalıdır.`,
    },
    correctiveGuidance: {
      en: 'If food has dropped under 63°C, reheat it once until steaming and return it, or cool it quickly and refrigerate it. Throw it away if you can do neither, or after 2 hours out.',
      tr: "Yemek 63°C'nin altına düştüyse buharı çıkana kadar bir kez ısıtıp geri koyun veya hızla soğutup buzdolabına alın. İkisi de olmuyorsa veya 2 saatten fazla dışarıda kaldıysa atın.",
    },
  },
  {
    key: 'ready_to_eat',
    title: { en: 'Ready-to-eat food', tr: 'Tüketime hazır gıdalar' },
    body: {
      en: `Keep salads, cooked meats, cheese and desserts covered, with their own boards and tools.
No cooking follows, so any germs on them get eaten.

Trim fruit and salad and rub them well in clean water. Then clean and disinfect the area.
Soil can carry dangerous bacteria.

Keep it cold and dated. Use it within 3 days, counting the day you made or opened it, or sooner if the label says.
Some bacteria grow slowly even in the fridge.

Handle it with tongs, and clean and disinfect the slicer carefully.
Fingers and blades pass germs on.`,
      tr: `Salata, pişmiş et, peynir ve tatlıların üstünü kapatın. Bunlar için ayrı tahta ve alet kullanın.
Sonradan pişmedikleri için üzerlerindeki mikroplar da yenir.

Meyve ve yeşillikleri ayıklayıp temiz suda iyice ovun. Sonra alanı temizleyip dezenfekte edin.
Toprakta tehlikeli bakteriler olabilir.

Soğukta ve tarihli saklayın. Hazırladığınız veya açtığınız gün dahil 3 gün içinde, etiket öyle diyorsa daha erken kullanın.
Bazı bakteriler buzdolabında bile yavaşça çoğalır.

Maşayla tutun. Dilimleme makinesini dikkatle temizleyip dezenfekte edin.
Parmaklar ve bıçaklar mikrop taşır.`,
    },
    correctiveGuidance: {
      en: 'Throw it away if it touched raw food or its tools, was not kept cold, or is out of date.',
      tr: 'Çiğ gıdaya veya onun aletlerine değdiyse, soğukta tutulmadıysa ya da tarihi geçtiyse atın.',
    },
  },
];
