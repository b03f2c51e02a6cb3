import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTP server that stops with the current test. `options` are smtp-server's. */
export async function startLocalSmtpServer(options = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, acceptMail) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ recipients, source: await text(stream) });
      acceptMail();
    },
    ...options,
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${socketServer.address().port}`, mails };
}
