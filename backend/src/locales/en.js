export const en = {
  signInMail: {
    subject: 'Sign in to Apronlog',
    introduction:
      'Open this link on the phone or tablet that has Apronlog. It works once, for 15 minutes.',
    revocationWarning:
      'This email address has not been confirmed yet. To keep your records safe, signing in with this link removes the current password and signs out every other device. You can then set a new password in Settings.',
    button: 'Sign in',
    footnote: 'If you did not ask for this link, you can ignore this email.',
  },
  confirmationMail: {
    subject: 'Confirm your email for Apronlog',
    introduction:
      'Welcome to Apronlog. Open this link and enter your password to confirm your email address. The link works for 7 days.',
    button: 'Confirm my email',
    footnote: 'If you did not create this account, you can ignore this email.',
  },
  signInPage: {
    title: 'Sign in to Apronlog',
    introduction: 'Tap the button on the phone or tablet that has the app.',
    button: 'Open Apronlog',
    footnote: 'Nothing happening? Open this email on the device where Apronlog is installed.',
  },
  confirmationPage: {
    title: 'Confirm your email',
    introduction: 'Enter the password you chose when you created your account.',
    passwordLabel: 'Password',
    passwordError: 'That password is not right. Try again.',
    button: 'Confirm my email',
    footnote:
      'Forgotten the password, or did not create this account? Ask for a sign-in link in the Apronlog app. It removes the old password and signs out everyone else.',
  },
  confirmedPage: {
    title: 'Email confirmed',
    introduction: 'Thank you. You can close this page and go back to the app.',
  },
  expiredPage: {
    title: 'This link no longer works',
    introduction:
      'It has expired or has already been used. Open Apronlog and ask for a new sign-in link.',
  },
};
