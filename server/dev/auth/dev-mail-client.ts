import type { MailClient } from '../../src/clients/mail-client.ts';

export interface DevMailClient extends MailClient {
  getLastCode: (email: string) => string | undefined;
}

/** Sends nothing. It prints the subject of each mail, which holds the sign-in code. */
export function createDevMailClient(printLine: (line: string) => void): DevMailClient {
  const subjectsByEmail = new Map<string, string>();
  return {
    sendMail({ to, subject }) {
      subjectsByEmail.set(to, subject);
      printLine(`Mail to ${to}: ${subject}`);
      return Promise.resolve();
    },
    getLastCode: (email) => subjectsByEmail.get(email)?.match(/\d{6}/)?.[0],
  };
}
