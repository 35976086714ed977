import { RADII, THEMES } from '@stuti/tokens';
import type { SignInCodeMessage } from './code-delivery';
import { SIGN_IN_MAIL_STRINGS } from './sign-in-mail-strings';

interface MailContent {
  subject: string;
  text: string;
  html: string;
}

// It holds no text from the request, so nothing needs escaping.
function formatHtml({ code, language }: SignInCodeMessage): string {
  const { heading, instruction, footnote } = SIGN_IN_MAIL_STRINGS[language];
  const { colors } = THEMES.parchment;
  return `<!doctype html>
<html lang="${language}">
  <body style="margin:0;padding:32px 16px;background:${colors.page};color:${colors.ink};font:16px/1.6 sans-serif">
    <div style="max-width:420px;margin:auto;padding:28px;border-radius:${RADII.card}px;background:${colors.card}">
      <h1 style="margin:0;font:24px/1.4 Georgia,serif">${heading}</h1>
      <p style="margin:20px 0;padding:12px;border-radius:${RADII.field}px;background:${colors.tonal};font-size:32px;font-weight:bold;letter-spacing:6px;text-align:center">${code}</p>
      <p>${instruction}</p>
      <p style="margin:0;color:${colors.muted};font-size:14px">${footnote}</p>
    </div>
  </body>
</html>`;
}

export function createSignInMail(message: SignInCodeMessage): MailContent {
  const { heading, instruction, footnote } = SIGN_IN_MAIL_STRINGS[message.language];
  // With the code in the subject, people can read it from the notification.
  const subject = `${heading}: ${message.code}`;
  return {
    subject,
    text: [subject, instruction, footnote].join('\n\n'),
    html: formatHtml(message),
  };
}
