import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer, smtpSettingsSchema } from '@/server/adapters/smtpMailer';
import { createLogger } from '@/server/logger';
import { readSettings } from '@/server/settings';
import { startSmtpServer } from '@/test/support/smtpServer';

const MESSAGE = {
  to: 'ana@example.com',
  subject: 'Booking confirmed',
  text: 'See you at the lot.',
};

function createRefusal(responseCode) {
  return Object.assign(new Error('Refused for ana@example.com'), { responseCode });
}

async function startMailer(handlers = {}, environment = {}) {
  const logLines = [];
  const { port, received, stop } = await startSmtpServer({
    authOptional: false,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'p@ss/word' ? callback(null, { user: username }) : callback(createRefusal(535)),
    ...handlers,
  });
  onTestFinished(stop);
  const settings = readSettings(smtpSettingsSchema, {
    SMTP_URL: `smtp://drayside:p%40ss%2Fword@127.0.0.1:${port}`,
    MAIL_FROM: 'Port Parking <parking@port.example>',
    ...environment,
  });
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  return { mailer: createSmtpMailer(settings, logger), received, logLines };
}

test('a message is sent with the login and sender from the settings', async () => {
  const { mailer, received } = await startMailer();

  await mailer.sendMail(MESSAGE);

  expect(received).toEqual([
    {
      user: 'drayside',
      sender: 'parking@port.example',
      recipients: [MESSAGE.to],
      source: expect.stringContaining(MESSAGE.text),
    },
  ]);
});

test('an attachment keeps its name, type and bytes', async () => {
  const { mailer, received } = await startMailer();
  const content = Buffer.from('%PDF-1.7');

  await mailer.sendMail({
    ...MESSAGE,
    attachments: [{ filename: 'receipt.pdf', contentType: 'application/pdf', content }],
  });

  expect(received[0].source).toContain('Content-Type: application/pdf; name=receipt.pdf');
  expect(received[0].source).toContain(content.toString('base64'));
});

test('a line break in the subject adds no header', async () => {
  const { mailer, received } = await startMailer();

  await mailer.sendMail({ ...MESSAGE, subject: 'Pier Lot\r\nBcc: other@example.com' });

  expect(received[0].source).not.toMatch(/^Bcc:/m);
});

test('a permanently refused recipient is logged without the address, and not retried', async () => {
  const { mailer, logLines } = await startMailer({
    onRcptTo: (_address, _session, callback) => callback(createRefusal(550)),
  });

  await mailer.sendMail(MESSAGE);

  expect(logLines).toEqual([expect.stringContaining('550 Refused for [email]')]);
});

test.each([
  ['onRcptTo', 451],
  ['onAuth', 535],
  ['onMailFrom', 553],
])(
  'a refusal in %s with %i rejects, so that the mail is retried',
  async (handlerName, responseCode) => {
    const { mailer } = await startMailer({
      [handlerName]: (_input, _session, callback) => callback(createRefusal(responseCode)),
    });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ responseCode });
  },
);

test('a server that never greets times out', async () => {
  const { mailer } = await startMailer({ onConnect() {} }, { SMTP_TIMEOUT_MS: '50' });

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('wrong settings are named', () => {
  expect(() => readSettings(smtpSettingsSchema, { SMTP_URL: 'mail.port.example' })).toThrow(
    /SMTP_URL is invalid \(expected an smtp.*MAIL_FROM is missing/,
  );
});
