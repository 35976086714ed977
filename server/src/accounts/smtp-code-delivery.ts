import { createTransport } from 'nodemailer';
import type { CodeDelivery } from './code-delivery';

export function createSmtpCodeDelivery(smtpUrl: string, mailFrom: string): CodeDelivery {
  const transport = createTransport(smtpUrl);
  return {
    async sendSignInCode({ email, code }) {
      await transport.sendMail({
        from: mailFrom,
        to: email,
        subject: `Stuti: ${code}`,
        text: code,
      });
    },
  };
}
