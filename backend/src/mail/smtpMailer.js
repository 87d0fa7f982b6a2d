import nodemailer from 'nodemailer';

// Below the app's 10 s request timeout, so that it receives `mail_unavailable`.
const TIMEOUTS_MS = {
  dnsTimeout: 4000,
  connectionTimeout: 4000,
  greetingTimeout: 4000,
  socketTimeout: 8000,
};

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS_MS });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ from: mailFrom, ...mail });
      } catch (error) {
        if (!error.response) throw error;
        // The error is logged, and a spam filter's response can quote the link with its token.
        throw new Error(`SMTP ${error.command} failed with ${error.responseCode} (${error.code})`);
      }
    },
  };
}
