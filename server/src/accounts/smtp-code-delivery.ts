import { createTransport } from 'nodemailer';
import type { CodeDelivery } from './code-delivery';
import { createSignInMail } from './sign-in-mail';

// A person waits on the sign-in screen, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 12_000;

export function createSmtpCodeDelivery(smtpUrl: string, mailFrom: string): CodeDelivery {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(message) {
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: message.email },
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...createSignInMail(message),
      });
    },
  };
}
