import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';

import { SECOND_MS } from '../domain/time.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailClient {
  /** Rejects when the mail server is unreachable, exceeds the timeout or refuses `mail`. */
  sendMail: (mail: Mail) => Promise<void>;
}

interface SmtpClientOptions {
  url: string;
  from: string;
  /** The default is below the app's request timeout, so that the app receives the error. */
  timeoutMs?: number;
}

export function createSmtpClient({
  url,
  from,
  timeoutMs = 10 * SECOND_MS,
}: SmtpClientOptions): MailClient {
  // These timeouts close an idle socket, but each one covers only a single protocol step.
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendMail({ to, subject, text }) {
      // A string recipient would be parsed as an address list.
      const message = { from, to: { name: '', address: to }, subject, text };
      await withTimeout(() => transport.sendMail(message), timeoutMs);
    },
  };
}
