import { readFileSync } from 'node:fs';
import { escapeHtml } from '@apronlog/domain';
import { LOCALES } from '../locales/index.js';
import { buildUrl } from './urls.js';

// The `scheme` in mobile/app.json.
const APP_URL = 'apronlog://';
const STYLE_SHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');

function renderPage(language, { title, introduction, footnote }, contentHtml = '') {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>Apronlog</header>
<main>
<h1>${title}</h1>
<p>${introduction}</p>
${contentHtml}
</main>
${footnote ? `<footer>${footnote}</footer>` : ''}
</body>
</html>`;
}

export function renderSignInPage({ language, email, token, revokesPassword }) {
  const strings = LOCALES[language].signInPage;
  const url = buildUrl(APP_URL, 'sign-in', { token });
  // A mail that was sent before the registration has no warning.
  const { revocationWarning } = LOCALES[language].signInMail;
  const contentHtml = `<p class="email">${escapeHtml(email)}</p>
${revokesPassword ? `<p>${revocationWarning}</p>` : ''}
<a class="button" href="${escapeHtml(url)}">${strings.button}</a>`;
  return renderPage(language, strings, contentHtml);
}

export function renderConfirmationPage({ language, email, token, hasError = false }) {
  const strings = LOCALES[language].confirmationPage;
  // A form without an action posts to its page's URL, which keeps the path of `publicUrl`.
  const contentHtml = `<p class="email">${escapeHtml(email)}</p>
<form method="post">
<input type="hidden" name="token" value="${escapeHtml(token)}">
<input type="hidden" name="language" value="${language}">
<input hidden autocomplete="username" value="${escapeHtml(email)}">
<label for="password">${strings.passwordLabel}</label>
<input id="password" name="password" type="password" autocomplete="current-password" required
  aria-invalid="${hasError}" aria-describedby="password-error">
<p id="password-error" class="error" role="alert">${hasError ? strings.passwordError : ''}</p>
<button class="button">${strings.button}</button>
</form>`;
  return renderPage(language, strings, contentHtml);
}

export function renderConfirmedPage(language) {
  return renderPage(language, LOCALES[language].confirmedPage);
}

export function renderExpiredPage(language) {
  return renderPage(language, LOCALES[language].expiredPage);
}
