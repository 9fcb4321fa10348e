import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

export const CONNECTIONS = 10;
const TIMEOUT_MS = 15_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  unsubscribeUrl?: string;
}

export interface Mailer {
  delivery: 'mail' | 'console';
  /** Resolves when the relay has taken the mail. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** The relay is there and refused this one mail, so others are worth trying. */
export const isRefusal = (error: unknown): boolean =>
  ['EENVELOPE', 'EMESSAGE'].includes((error as NodeJS.ErrnoException).code ?? '');

function relayMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: CONNECTIONS,
    maxMessages: 1000,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 4 * TIMEOUT_MS,
  });
  return {
    delivery: 'mail',
    async send({ to, subject, text, unsubscribeUrl }) {
      const oneClick = unsubscribeUrl && {
        'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
      const headers = { 'Auto-Submitted': 'auto-generated', ...oneClick };
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers });
    },
    close: () => transport.close(),
  };
}

// Standard error, because with --json standard output is one JSON value.
const consoleMailer: Mailer = {
  delivery: 'console',
  send: async ({ to, subject, text }) => console.error(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`),
  close: () => {},
};

const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);

/** Null for a public server that cannot send mail, or cannot say in one where to unsubscribe. */
export function createMailer({
  HOST,
  PUBLIC_URL,
  SMTP_URL,
  MAIL_FROM,
  WASTE_TRUST_PROXY,
}: Settings): Mailer | null {
  const publicHost = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost';
  const isPrivate = isLoopback(HOST) && isLoopback(publicHost) && !WASTE_TRUST_PROXY;
  if (SMTP_URL && (PUBLIC_URL || isPrivate)) {
    return relayMailer(SMTP_URL, MAIL_FROM ?? `Abfallkalender <no-reply@${publicHost}>`);
  }
  if (isPrivate) return consoleMailer;
  console.error(
    `Sign-in is off: a public server needs ${SMTP_URL ? 'PUBLIC_URL' : 'SMTP_URL'} to send mail.`,
  );
  return null;
}
