export const MANAGEMENT_METHODS = [
  {
    key: 'opening_closing_checks',
    title: { en: 'Opening and closing checks', tr: 'Açılış ve kapanış kontrolleri' },
    body: {
      en: `Go through the opening list before you prepare any food.
You find a warm fridge or an empty soap dispenser in time.

Go through the closing list before you leave.
Food stays safe overnight, and pests find nothing to eat.

Look first, then tick. If an item does not apply today, say why.
Your name goes on the record.`,
      tr: `Yemek hazırlamaya başlamadan önce açılış listesini kontrol edin.
Isınan buzdolabını veya biten sabunu zamanında fark edersiniz.

Çıkmadan önce kapanış listesini kontrol edin.
Gıda gece boyunca güvende kalır, haşereler yiyecek bulamaz.

Önce bakın, sonra işaretleyin. Bir madde bugün geçerli değilse nedenini yazın.
Kayıtta sizin adınız yer alır.`,
    },
    correctiveGuidance: {
      en: 'Put the problem right before you tick the item, and add a diary note about it.',
      tr: 'Maddeyi işaretlemeden önce sorunu giderin ve günlüğe not ekleyin.',
    },
  },
  {
    key: 'extra_checks',
    title: { en: 'Extra checks', tr: 'Ek kontroller' },
    body: {
      en: `Plan regular deep cleans, including the inside of the dishwasher.
Dirt and limescale build up where daily cleaning does not reach.

Walk round, inside and out, looking for damage and pests. Test your probe too.
Slow changes are easy to miss on a busy day.

Add each extra check to the diary when you do it.
The 4-weekly review asks whether they were recorded each week.`,
      tr: `Bulaşık makinesinin içi dahil, düzenli derin temizlik planlayın.
Günlük temizliğin ulaşmadığı yerlerde kir ve kireç birikir.

İçeriyi ve dışarıyı dolaşıp hasar ve haşere izi arayın. Probunuzu da test edin.
Yavaş gelişen sorunlar yoğun günde gözden kaçar.

Her ek kontrolü yaptığınız anda günlüğe ekleyin.
4 haftalık değerlendirmede her hafta kaydedilip kaydedilmediği sorulur.`,
    },
    correctiveGuidance: {
      en: 'Note what you found, arrange the fix and check later that it was done.',
      tr: 'Bulduğunuz sorunu yazın, giderilmesini sağlayın ve yapıldığını sonradan kontrol edin.',
    },
  },
  {
    key: 'prove_it',
    title: { en: 'Prove it', tr: 'Kanıtlama' },
    body: {
      en: `Put the probe's tip in the middle of the food, wait for a steady number and record it in the diary.
A measurement shows that your way of working is safe.

Clean and disinfect the probe before and after each use.
A dirty probe carries germs into the food.

Test the probe about monthly. Expect −1°C to 1°C in iced water, and 99°C to 101°C in boiling water.
A wrong probe makes unsafe food look safe.`,
      tr: `Probun ucunu gıdanın ortasına batırın, değer sabitlenince günlüğe kaydedin.
Ölçüm, çalışma şeklinizin güvenli olduğunu gösterir.

Probu her kullanımdan önce ve sonra temizleyip dezenfekte edin.
Kirli prob mikropları gıdanın içine taşır.

Probu yaklaşık ayda bir test edin. Buzlu suda −1°C ile 1°C, kaynar suda 99°C ile 101°C arasında göstermelidir.
Hatalı prob, güvenli olmayan gıdayı güvenli gösterir.`,
    },
    correctiveGuidance: {
      en: 'Stop using a probe that fails the test. Get a new one, or have the maker calibrate it.',
      tr: 'Testi geçemeyen probu kullanmayın. Yenisini alın veya üreticisine kalibre ettirin.',
    },
  },
  {
    key: 'allergen_information',
    title: { en: 'Managing food allergen information', tr: 'Alerjen bilgilerini yönetme' },
    body: {
      en: `Record which of the 14 allergens each dish has. Update it when a recipe or a product changes.
The law says that customers must get correct information.

Put the allergens in writing, or show a sign that tells customers to ask. Look it up, never guess.
People trust your answer with their life.

For phone and online orders, give the information before they order and again with the food.
The person eating must know which meal is safe.

Food that you pack before it is ordered needs a label: its name and all ingredients, with allergens standing out.
This is the law for food prepacked for direct sale.`,
      tr: `Her yemekte 14 alerjenden hangilerinin bulunduğunu kaydedin. Tarif veya ürün değişince güncelleyin.
Yasaya göre müşteriye doğru bilgi verilmelidir.

Alerjenleri yazılı sunun veya müşterilerin sormasını isteyen bir tabela asın. Kayda bakın, asla tahmin etmeyin.
İnsanların hayatı vereceğiniz cevaba bağlıdır.

Telefon ve internet siparişlerinde bilgiyi hem siparişten önce hem teslimatta verin.
Yiyecek kişi hangi yemeğin güvenli olduğunu bilmelidir.

Siparişten önce paketlediğiniz gıdayı etiketleyin: adını ve tüm içindekileri yazın, alerjenleri vurgulayın.
Doğrudan satış için önceden paketlenen gıdada bu yasal zorunluluktur.`,
    },
    correctiveGuidance: {
      en: 'If you are unsure what is in a dish, say so and do not serve it to someone with an allergy. Correct wrong information at once and tell all staff.',
      tr: 'Yemeğin içeriğinden emin değilseniz bunu söyleyin ve alerjisi olana servis etmeyin. Yanlış bilgiyi hemen düzeltin ve tüm personele bildirin.',
    },
  },
  {
    key: 'training_supervision',
    title: { en: 'Training and supervision', tr: 'Eğitim ve gözetim' },
    body: {
      en: `Show new staff the methods for their job, then watch them do it.
Reading alone does not prove that someone understood.

Keep a training record for each person, and plan refreshers.
People forget, and an inspector may ask to see it.

Whoever is in charge signs the diary each day. The manager does the 4-weekly review.
The signature says that the methods were followed and supervised.`,
      tr: `Yeni personele işiyle ilgili yöntemleri gösterin, sonra uygularken izleyin.
Yalnızca okumak, anlaşıldığını kanıtlamaz.

Herkes için eğitim kaydı tutun ve tazeleme eğitimi planlayın.
İnsan unutur. Denetçi de kayıtları görmek isteyebilir.

Günlüğü her gün sorumlu kişi imzalar. 4 haftalık değerlendirmeyi yönetici yapar.
İmza, yöntemlere uyulduğunu ve gözetim yapıldığını belirtir.`,
    },
    correctiveGuidance: {
      en: 'When someone skips a method, explain why it matters, show them again and watch more closely.',
      tr: 'Biri yönteme uymazsa önemini anlatın, yeniden gösterin ve daha yakından izleyin.',
    },
  },
  {
    key: 'customers',
    title: { en: 'Customers', tr: 'Müşteriler' },
    body: {
      en: `Take every complaint seriously, above all illness, an allergic reaction or an object in food.
It may be the first sign of a real problem.

Look for the cause: read that day's records, and ask the staff, also about illness.
You can only fix what you understand.

Change what went wrong, and note the complaint and your action in the diary.
This protects the next customer.`,
      tr: `Her şikâyeti, özellikle hastalık, alerjik reaksiyon ve yemekte yabancı madde şikâyetlerini ciddiye alın.
Gerçek bir sorunun ilk işareti olabilir.

Nedenini araştırın: o günün kayıtlarını okuyun, personelle konuşun ve hasta olan var mı sorun.
Ancak anladığınız sorunu çözebilirsiniz.

Yanlış gideni değiştirin. Şikâyeti ve yaptığınızı günlüğe yazın.
Bu, sonraki müşteriyi korur.`,
    },
    correctiveGuidance: {
      en: 'Stop selling that batch while you look into it. Tell the supplier if the fault may be theirs.',
      tr: 'Araştırma sürerken o partiyi satmayın. Sorun tedarikçiden kaynaklanıyor olabilirse ona bildirin.',
    },
  },
  {
    key: 'suppliers_contractors',
    title: { en: 'Suppliers and contractors', tr: 'Tedarikçiler ve hizmet firmaları' },
    body: {
      en: `Buy from registered businesses that give allergen details. Choose contractors just as carefully.
Your food is only as safe as what comes in.

Spot-check deliveries. Bring cash-and-carry goods straight back in a clean vehicle.
Cold food warms up quickly on the road.

Keep invoices that show the food, the seller, the amount and the date.
By law you must be able to trace your food.`,
      tr: `Alerjen bilgisi veren kayıtlı işletmelerden alın. Hizmet firmalarını da aynı özenle seçin.
Yemeğiniz ancak gelen malzeme kadar güvenlidir.

Teslimatları ara ara kontrol edin. Toptancıdan aldıklarınızı temiz bir araçla hemen getirin.
Soğuk gıda yolda çabuk ısınır.

Ürünü, satıcıyı, miktarı ve tarihi gösteren faturaları saklayın.
Yasaya göre gıdanızın kaynağını gösterebilmelisiniz.`,
    },
    correctiveGuidance: {
      en: 'Refuse a delivery that seems unsafe and tell the supplier. If it keeps happening, complain in writing or buy elsewhere.',
      tr: 'Güvenli görünmeyen teslimatı reddedin ve tedarikçiye bildirin. Tekrarlanırsa yazılı şikâyet edin veya başka yerden alın.',
    },
  },
  {
    key: 'stock_control',
    title: { en: 'Stock control', tr: 'Stok kontrolü' },
    body: {
      en: `Count what you have, and order only what the menu needs.
Extra stock gets old and costs money.

Check dates, temperatures and seals as goods arrive. Refuse swollen packs and badly dented tins.
Damage lets bacteria in, and swelling shows that they may have grown.

Use the oldest first. When you change containers, copy the name, ingredients and date.
Once the use-by date has gone, serving the food is illegal.`,
      tr: `Elinizdekini sayın ve yalnızca menünün gerektirdiği kadar sipariş verin.
Fazla stok eskir ve para kaybettirir.

Mal gelince tarihi, sıcaklığı ve ambalajı kontrol edin. Şişmiş paketleri ve çok ezik konserveleri almayın.
Hasarlı ambalaja bakteri girer. Şişme, bakteri ürediğini gösterebilir.

Önce en eskisini kullanın. Kap değiştirirken adını, içindekileri ve tarihini yeni kaba yazın.
Son tüketim tarihi geçmiş gıdayı servis etmek yasaktır.`,
    },
    correctiveGuidance: {
      en: 'Bin out-of-date food as soon as you see it. If you swap an ingredient, check its allergens first.',
      tr: 'Tarihi geçen gıdayı görür görmez atın. Bir malzemeyi değiştirirseniz önce alerjenlerini kontrol edin.',
    },
  },
  {
    key: 'withdrawal_recall',
    title: { en: 'Product withdrawal and recall', tr: 'Ürün toplatma ve geri çağırma' },
    body: {
      en: `When you hear of a recall, compare the product and batch with your stock.
Often only some batches are unsafe.

Set it aside, mark it "Do not use" and tell the staff. Find any dishes made with it, frozen ones too.
Otherwise someone may still serve it.

Display the recall notice if you are asked to.
Customers may have the product at home.`,
      tr: `Geri çağırma duyduğunuzda ürünü ve parti numarasını stokunuzla karşılaştırın.
Çoğu zaman yalnızca bazı partiler sorunludur.

Ürünü ayırın, üzerine "Kullanmayın" yazın ve personele bildirin. Donmuş olanlar dahil, onunla yapılan yemekleri bulun.
Aksi hâlde biri yine de servis edebilir.

İstenirse geri çağırma duyurusunu asın.
Ürün müşterilerin evinde olabilir.`,
    },
    correctiveGuidance: {
      en: 'If you find an unsafe product yourself, stop using it. Report it to your council and to the Food Standards Agency.',
      tr: "Güvenli olmayan bir ürünü kendiniz fark ederseniz kullanmayı bırakın. Belediyenize ve Food Standards Agency'ye bildirin.",
    },
  },
];
