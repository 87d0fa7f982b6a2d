const BROWSER_APP_URL = 'http://localhost:8081';

export function getMailLink({ text }) {
  return new URL(/https?:\/\/\S+/.exec(text)[0]);
}

/** Prints each mail's link in place of sending it. */
export const printingMailer = {
  async sendMail(mail) {
    const link = getMailLink(mail);
    const lines = [`Mail to ${mail.to}: ${mail.subject}`, `  Link:         ${link}`];
    if (link.pathname.endsWith('/sign-in')) {
      const token = link.searchParams.get('token');
      lines.push(`  In a browser: ${BROWSER_APP_URL}/sign-in?token=${token}`);
    }
    console.log(lines.join('\n'));
  },
};
