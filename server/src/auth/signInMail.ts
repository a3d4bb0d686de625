import escapeHtml from 'escape-html';
import { LANDING_PAGE_PATH } from './appLinkRouter.js';
import type { Mail } from './mailer.js';
import { formatCode } from './signInCodes.js';

interface MailContent {
  email: string;
  link: string;
  formattedCode: string;
}

const SUBJECT = 'Sign in to Longhand';
const CODE_HINT = 'Reading this on another device? Type this code into Longhand on your phone.';
const EXPIRY_NOTE = 'The link and the code work once, for one hour. Keep them to yourself.';
const IGNORE_NOTE = 'If you did not ask to sign in, you can ignore this e-mail.';

// The mail loads no font or image, so opening it tells the server nothing.
const SERIF = "'Cormorant Garamond', Garamond, 'Hoefler Text', Georgia, serif";
const SANS_SERIF = "'DM Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const MONOSPACE = "ui-monospace, Menlo, Consolas, 'Roboto Mono', monospace";

export function createSignInMail(
  publicUrl: string,
  { email, token, code }: { email: string; token: string; code: string },
): Mail {
  // Browsers do not send the fragment, so the token reaches no proxy log.
  const link = `${publicUrl}${LANDING_PAGE_PATH}#token=${token}`;
  const content = { email, link, formattedCode: formatCode(code) };
  return { to: email, subject: SUBJECT, text: renderText(content), html: renderHtml(content) };
}

function renderText({ email, link, formattedCode }: MailContent): string {
  return [
    `Open this link on your phone to sign in to Longhand as ${email}:`,
    link,
    CODE_HINT,
    formattedCode,
    `${EXPIRY_NOTE}\n${IGNORE_NOTE}\n`,
  ].join('\n\n');
}

/** Uses tables and inline styles, the only layout that all mail clients render. */
function renderHtml({ email, link, formattedCode }: MailContent): string {
  const tableAttributes = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <meta name="format-detection" content="telephone=no, email=no">
  <title>${SUBJECT}</title>
</head>
<body style="margin: 0; background: #0A0A0F">
  <div style="display: none">Your link and code are inside. They work for one hour.</div>
  <table ${tableAttributes} bgcolor="#0A0A0F"><tr><td align="center" style="padding: 40px 16px">
    <!--[if mso]><table role="presentation" width="460"><tr><td><![endif]-->
    <table ${tableAttributes} style="max-width: 460px">
      <tr><td align="center" style="padding-bottom: 24px; font: 600 34px/40px ${SERIF}; color: #E6B47A">Longhand</td></tr>
      <tr><td bgcolor="#14131A" style="padding: 32px 24px; border: 1px solid #27262C; border-radius: 20px">
        <table ${tableAttributes}>
          <tr><td align="center">
            <h1 style="margin: 0; font: 600 28px/34px ${SERIF}; color: #F0EDE8">Your sign-in link</h1>
          </td></tr>
          <tr><td align="center" style="padding: 8px 0 24px; font: 15px/23px ${SANS_SERIF}; color: #BFB8AB; word-break: break-word">
            Open it on your phone to sign in as<br><strong style="color: #F0EDE8">${escapeHtml(email)}</strong>
          </td></tr>
          <tr><td align="center" bgcolor="#E6B47A" height="52" style="border-radius: 26px">
            <a href="${escapeHtml(link)}" style="display: block; padding: 16px; font: 600 16px/20px ${SANS_SERIF}; color: #0A0A0F; text-decoration: none">Sign in to Longhand</a>
          </td></tr>
          <tr><td align="center" style="padding: 32px 0 16px; font: 15px/23px ${SANS_SERIF}; color: #BFB8AB">${CODE_HINT}</td></tr>
          <tr><td align="center" bgcolor="#EFE7D6" style="padding: 16px 0; border-radius: 12px; font: 600 26px/32px ${MONOSPACE}; letter-spacing: 4px; color: #26284A; white-space: nowrap">${formattedCode}</td></tr>
        </table>
      </td></tr>
      <tr><td align="center" style="padding: 24px 16px 0; font: 13px/19px ${SANS_SERIF}; color: #948C7C">${EXPIRY_NOTE} ${IGNORE_NOTE}</td></tr>
    </table>
    <!--[if mso]></td></tr></table><![endif]-->
  </td></tr></table>
</body>
</html>`;
}
