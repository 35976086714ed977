import { createServer, type Server } from 'node:http';
import escapeHtml from 'escape-html';
import type { MailMessage } from './mailbox';

const REFRESH_INTERVAL_SECONDS = 5;

function renderMessage({ recipient, subject, text, receivedAt }: MailMessage): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(recipient)} at ${receivedAt.toLocaleTimeString()}</p>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

function renderPage(messages: MailMessage[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta http-equiv="refresh" content="${REFRESH_INTERVAL_SECONDS}">
    <title>Stuti mailbox</title>
    <style>
      body { font-family: system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
      article { border-top: 1px solid }
      pre { white-space: pre-wrap }
    </style>
    <h1>Stuti mailbox</h1>
    ${messages.map(renderMessage).join('') || '<p>Sign-in codes appear here.</p>'}`;
}

export function createMailboxPageServer(messages: MailMessage[]): Server {
  return createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderPage(messages));
  });
}
