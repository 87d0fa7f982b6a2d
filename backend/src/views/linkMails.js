import { escapeHtml } from '@apronlog/domain';
import { LOCALES } from '../locales/index.js';
import { buildUrl } from './urls.js';

// Mail clients drop style sheets, so the styles are inline.
function renderMail({ language, strings, url, warnings = [] }) {
  const { subject, introduction, button, footnote } = strings;
  const paragraphs = [introduction, ...warnings];
  return {
    subject,
    text: [...paragraphs, url, footnote].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px 16px;background:#F4F6F7">
<div style="max-width:440px;margin:auto;padding:28px;border-radius:16px;background:#FFFFFF;color:#11181C;font:16px/1.5 system-ui,Arial,sans-serif">
<h1 style="margin:0;font-size:22px">${subject}</h1>
${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('\n')}
<p><a href="${escapeHtml(url)}" style="display:inline-block;padding:14px 28px;border-radius:12px;background:#0A7189;color:#FFFFFF;font-weight:600;text-decoration:none">${button}</a></p>
<p style="margin:0;color:#56626A;font-size:14px">${footnote}</p>
</div>
</body>
</html>`,
  };
}

export function renderSignInMail({ publicUrl, token, language, revokesPassword }) {
  const strings = LOCALES[language].signInMail;
  const url = buildUrl(publicUrl, 'links/sign-in', { token, language });
  const warnings = revokesPassword ? [strings.revocationWarning] : [];
  return renderMail({ language, strings, url, warnings });
}

export function renderConfirmationMail({ publicUrl, token, language }) {
  const url = buildUrl(publicUrl, 'links/confirm-email', { token, language });
  return renderMail({ language, strings: LOCALES[language].confirmationMail, url });
}
