import type { Mail } from '../../clients/mail-client.ts';
import type { Language } from '../../domain/enums.ts';

interface CodeMailOptions {
  email: string;
  language: Language;
  code: string;
  lifetimeMinutes: number;
}

/** The subject holds the code, so that a notification shows it and phones offer it for autofill. */
export function buildCodeMail({ email, language, code, lifetimeMinutes }: CodeMailOptions): Mail {
  const { subject, paragraphs } = {
    en: {
      subject: `${code} is your Whitecap code`,
      paragraphs: [
        `Your Whitecap sign-in code is ${code}`,
        `Enter it in the app within ${lifetimeMinutes} minutes. Don't share it with anyone.`,
        "If you didn't ask for a code, you can ignore this e-mail.",
      ],
    },
    de: {
      subject: `${code} ist dein Whitecap-Code`,
      paragraphs: [
        `Dein Anmeldecode für Whitecap lautet ${code}`,
        `Gib ihn innerhalb von ${lifetimeMinutes} Minuten in der App ein und teile ihn mit niemandem.`,
        'Falls du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.',
      ],
    },
  }[language];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
