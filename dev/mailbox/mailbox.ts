import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailMessage {
  recipient: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  messages: MailMessage[];
  getLatestCode(recipient: string): string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startMailbox(onMessage?: (message: MailMessage) => void): Promise<Mailbox> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    // The certificate that ships with smtp-server has expired.
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.unshift({ recipient: address, subject, text, receivedAt: new Date() });
          onMessage?.(messages[0]);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    getLatestCode(recipient) {
      const message = messages.find((candidate) => candidate.recipient === recipient);
      const code = message?.text.match(/\b\d{6,8}\b/)?.[0];
      if (!code) throw new Error(`No sign-in code was sent to ${recipient}.`);
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
