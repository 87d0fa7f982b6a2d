export const tr = {
  signInMail: {
    subject: 'Apronlog’a giriş yapın',
    introduction:
      'Bu bağlantıyı Apronlog’un yüklü olduğu telefonda veya tablette açın. Bağlantı tek kullanımlıktır ve 15 dakika geçerlidir.',
    revocationWarning:
      'Bu e-posta adresi henüz doğrulanmadı. Kayıtlarınızı korumak için, bu bağlantıyla giriş yaptığınızda mevcut şifre silinir ve diğer tüm cihazlardaki oturumlar kapatılır. Ardından Ayarlar’dan yeni bir şifre belirleyebilirsiniz.',
    button: 'Giriş yap',
    footnote: 'Bu bağlantıyı siz istemediyseniz bu e-postayı dikkate almayın.',
  },
  confirmationMail: {
    subject: 'Apronlog için e-postanızı doğrulayın',
    introduction:
      'Apronlog’a hoş geldiniz. E-posta adresinizi doğrulamak için bu bağlantıyı açıp şifrenizi girin. Bağlantı 7 gün geçerlidir.',
    button: 'E-postamı doğrula',
    footnote: 'Bu hesabı siz oluşturmadıysanız bu e-postayı dikkate almayın.',
  },
  signInPage: {
    title: 'Apronlog’a giriş yapın',
    introduction: 'Uygulamanın yüklü olduğu telefonda veya tablette düğmeye dokunun.',
    button: 'Apronlog’u aç',
    footnote: 'Uygulama açılmıyor mu? Bu e-postayı Apronlog’un yüklü olduğu cihazda açın.',
  },
  confirmationPage: {
    title: 'E-postanızı doğrulayın',
    introduction: 'Hesabınızı oluştururken belirlediğiniz şifreyi girin.',
    passwordLabel: 'Şifre',
    passwordError: 'Şifre yanlış. Tekrar deneyin.',
    button: 'E-postamı doğrula',
    footnote:
      'Şifreyi unuttuysanız veya bu hesabı siz oluşturmadıysanız Apronlog uygulamasından bir giriş bağlantısı isteyin. Bu bağlantı eski şifreyi siler ve diğer tüm oturumları kapatır.',
  },
  confirmedPage: {
    title: 'E-postanız doğrulandı',
    introduction: 'Teşekkürler. Bu sayfayı kapatıp uygulamaya dönebilirsiniz.',
  },
  expiredPage: {
    title: 'Bu bağlantı artık geçerli değil',
    introduction:
      'Süresi dolmuş veya daha önce kullanılmış. Apronlog’u açıp yeni bir giriş bağlantısı isteyin.',
  },
};
