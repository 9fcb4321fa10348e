import { domainToASCII } from 'node:url';
import { codeRequestSchema, signInSchema, type SignInOffer } from '@waste/core/api/account';
import type { Clock } from '@waste/core/days/berlin';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { Api } from '../http/api.ts';
import { logFault } from '../log.ts';
import type { Mailer } from '../mail/mailer.ts';
import { codeMail } from '../mail/messages.ts';
import { issueCode, redeemCode } from './codes.ts';
import { openSession } from './sessions.ts';

/** One spelling for each mailbox, and so one account. */
function plainEmail(typed: string): string {
  const [name, domain = ''] = typed.toLowerCase().split('@');
  const host = domainToASCII(domain);
  if (!host) throw new ApiError(400, 'invalid-request', 'email: invalid.email');
  return `${name}@${host}`;
}

export function signInRoutes(api: Api, database: Database, mailer: Mailer | null, clock: Clock): void {
  api.get(
    '/api/sign-in',
    { schema: { summary: 'Whether this server can send sign-in codes' } },
    (): SignInOffer => ({ delivery: mailer?.delivery ?? 'off' }),
  );

  api.post(
    '/api/sign-in/code',
    { schema: { summary: 'Mail a one-time code', body: codeRequestSchema } },
    async ({ body, clientHash }, reply) => {
      if (!mailer)
        throw new ApiError(503, 'sign-in-off', 'Sign-in is off: this server lacks SMTP_URL or PUBLIC_URL.');
      const email = plainEmail(body.email);
      const { code, withdraw } = await issueCode(database, { ...body, email }, clientHash, clock());
      await mailer.send(codeMail(email, code, body.language)).catch(async (error: unknown) => {
        logFault('sign-in mail', error);
        await withdraw();
        throw new ApiError(502, 'mail-failed', 'The code could not be sent.');
      });
      return reply.status(204).send();
    },
  );

  api.post(
    '/api/sign-in',
    { schema: { summary: 'Exchange a code for a session', body: signInSchema } },
    async ({ body }) => {
      const email = plainEmail(body.email);
      const isRight = await redeemCode(database, { ...body, email }, clock());
      if (!isRight) throw new ApiError(400, 'wrong-code', 'The code is wrong, used or expired.');
      return openSession(database, email, body.language, clock());
    },
  );
}
