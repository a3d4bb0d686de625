import escapeHtml from 'escape-html';
import type { ReceivedMail } from './inbox.js';

const POLL_INTERVAL_MS = 1000;

const STYLES = `
  main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 720px; margin: auto; padding: 48px 24px }
  header { display: grid; gap: 4px; margin-bottom: 8px }
  details { overflow: hidden }
  summary { padding: 16px; cursor: pointer; overflow-wrap: anywhere }
  summary strong { margin: 0 8px; color: var(--text-primary) }
  iframe { display: block; width: 100%; height: 660px; border: 0; border-top: 1px solid var(--border) }
  .button { margin: 0 16px 16px }
  .empty { padding: 48px 24px; text-align: center }`;

const EMPTY_STATE = `
  <div class="card empty">
    <p class="question">No mail yet</p>
    <p>Ask for a sign-in link in the app, and it appears here.</p>
  </div>`;

/** `previewUrl` is the origin of the app's browser preview. */
export function renderInboxPage(mails: ReceivedMail[], previewUrl: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Inbox (${mails.length}) · Longhand</title>
<link rel="stylesheet" href="/assets/theme.css">
<style>${STYLES}</style>
<main>
  <header>
    <p class="label">Longhand development</p>
    <h1>Inbox</h1>
    <p>Mail to any address arrives here, newest first. Nothing is sent on.</p>
  </header>
  ${mails.map((mail, index) => renderMail(mail, previewUrl, index === 0)).join('') || EMPTY_STATE}
</main>
<script>
  setInterval(async () => {
    const mails = await (await fetch('/dev/mails')).json();
    if (mails.length !== ${mails.length}) location.reload();
  }, ${POLL_INTERVAL_MS});
</script>
</html>`;
}

function renderMail(mail: ReceivedMail, previewUrl: string, isOpen: boolean): string {
  const previewLink = `${previewUrl}/auth/open?token=${mail.token ?? ''}`;
  return `
  <details class="card" ${isOpen ? 'open' : ''}>
    <summary><strong>${escapeHtml(mail.to)}</strong> ${escapeHtml(mail.subject)}</summary>
    <a class="button" href="${escapeHtml(previewLink)}">Open in the browser preview</a>
    <iframe title="${escapeHtml(mail.subject)}" sandbox="allow-top-navigation-by-user-activation"
      srcdoc="${escapeHtml(`${mail.html}<base target="_top">`)}"></iframe>
  </details>`;
}
