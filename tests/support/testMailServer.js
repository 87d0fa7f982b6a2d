import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getMailLink } from '../../dev/backend/printingMailer.js';

const MAIL_TIMEOUT_MS = 20_000;

/** Starts an SMTP server on a free loopback port. */
export async function startTestMailServer() {
  const unreadMails = [];
  const rejectedRecipients = new Set();
  const events = new EventEmitter();

  async function receiveMail(stream, { envelope }) {
    const { from, subject, text, html } = await simpleParser(stream);
    const to = envelope.rcptTo.map(({ address }) => address).join();
    const link = getMailLink({ text });
    const token = link.searchParams.get('token');
    unreadMails.push({ from: from.value[0].address, to, subject, text, html, link, token });
    events.emit('mail');
    if (rejectedRecipients.has(to)) throw new Error(`blocked URL ${link}`);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) =>
      receiveMail(stream, session).then(() => callback(), callback),
  });
  // A test that kills the API resets its SMTP connection.
  smtpServer.on('error', (error) => {
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error;
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,

    /**
     * Takes the oldest unread mail to `email` whose link is for `purpose`, 'sign-in' or
     * 'confirm-email'. Resolves to `{ from, to, subject, text, html, link, token }`.
     */
    async waitForMail(email, purpose) {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      const isMatch = ({ to, link }) => to === email && link.pathname.endsWith(`/${purpose}`);
      while (!unreadMails.some(isMatch)) await once(events, 'mail', { signal });
      return unreadMails.splice(unreadMails.findIndex(isMatch), 1)[0];
    },

    /** Answers mail to `email` as a spam filter does: with an error that quotes its link. */
    rejectMailTo: (email) => rejectedRecipients.add(email),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
