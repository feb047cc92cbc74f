import escapeHtml from 'escape-html';
import type { OutboxMessage } from './outbox';

function renderMessage({
  channel,
  to,
  subject,
  text,
  at,
  attachments = [],
}: OutboxMessage): string {
  const details = [channel, to, at, ...attachments.map(({ filename }) => filename)];
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <small>${escapeHtml(details.join(' · '))}</small>
    <p>${escapeHtml(text)}</p>
  </article>`;
}

export function renderOutboxPage(messages: OutboxMessage[]): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Drayside outbox</title>
  <style>
    body { font: 15px system-ui; max-width: 640px; margin: 24px auto; padding: 0 16px; }
    article { border: 1px solid #e8e8e8; border-radius: 12px; padding: 16px; margin: 12px 0; }
    h2 { font-size: 17px; margin: 0 0 4px; }
    small { color: #666; }
    p { white-space: pre-wrap; overflow-wrap: anywhere; margin-bottom: 0; }
  </style>
  <h1>Outbox</h1>
  ${messages.map(renderMessage).join('') || '<p>No messages yet.</p>'}
</html>`;
}
