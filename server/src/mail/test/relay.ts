import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Received {
  to: string[];
  subject: string;
  text: string;
  headers: Record<string, string>;
}

/** A real SMTP server on loopback that keeps what it gets. It can go away and return on the same port. */
export async function startRelay() {
  let server: SMTPServer | undefined;
  let port = 0;
  const relay = {
    url: '',
    mails: [] as Received[],
    refused: new Set<string>(),
    /** Runs when a mail has arrived and before the sender hears so. */
    onMail: async (_mail: Received): Promise<unknown> => undefined,
    mailsTo: (email: string) => relay.mails.filter(({ to }) => to.includes(email)),
    codeFor: (email: string) => /^\d{8}/.exec(relay.mailsTo(email).at(-1)?.subject ?? '')?.[0] ?? '',
    remindersTo: (email: string) => relay.mailsTo(email).filter(({ headers }) => headers['list-unsubscribe']),
    async start() {
      server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo: ({ address }, _session, done) =>
          done(relay.refused.has(address) ? new Error(`No mailbox ${address}`) : undefined),
        async onData(stream, { envelope }, done) {
          const raw = await buffer(stream).catch(done);
          if (!raw) return;
          const to = envelope.rcptTo.map(({ address }) => address);
          const { subject = '', text = '', headers } = await PostalMime.parse(raw);
          const mail = {
            to,
            subject,
            text,
            headers: Object.fromEntries(headers.map(({ key, value }) => [key, value])),
          };
          relay.mails.push(mail);
          await relay.onMail(mail);
          done();
        },
      });
      // A sender that is killed resets its connections.
      server.on('error', () => {});
      await once(server.listen(port, '127.0.0.1'), 'listening');
      port = (server.server.address() as AddressInfo).port;
      relay.url = `smtp://127.0.0.1:${port}`;
    },
    stop: () => new Promise<void>((stopped) => server?.close(() => stopped())),
  };
  await relay.start();
  return relay;
}

export type Relay = Awaited<ReturnType<typeof startRelay>>;
