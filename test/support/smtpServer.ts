import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server. Accepted messages collect in `received`. */
export async function startSmtpServer(options = {}) {
  const received = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      text(stream).then((source) => {
        received.push({ user, sender: envelope.mailFrom.address, recipients, source });
        callback();
      }, callback);
    },
    ...options,
  });
  // A client that is killed resets its connection, which is not a failure of the test.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address();

  return {
    port,
    received,
    environment: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'parking@port.example' },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
