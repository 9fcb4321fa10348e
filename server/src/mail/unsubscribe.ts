// One-click unsubscribe (RFC 8058). Only a POST acts, because mail scanners open every link.
import { setProfile } from '@waste/core/address/address-changes';
import { reminderOf } from '@waste/core/address/household';
import type { Address, Change } from '@waste/core/address/records';
import type { Clock } from '@waste/core/days/berlin';
import type { Language } from '@waste/core/texts/bilingual';
import { translators } from '@waste/core/texts/translate';
import { lockAccount } from '../accounts/lock.ts';
import { inAccount, type AccountTables } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import { asRole } from '../database/roles.ts';
import type { Api } from '../http/api.ts';
import { loadHousehold } from '../sync/addresses.ts';
import { writeChanges } from '../sync/write.ts';

type Step = 'ask' | 'done' | 'unknown';

export const unsubscribePath = (token: string): string => `/unsubscribe/${token}`;

const asLinkHolder = asRole<AccountTables>('waste_unsubscribe');

/** Fixed words only: whoever holds a forwarded mail learns nothing here. */
function page(step: Step, language: Language): string {
  const t = translators[language];
  const title = t(`mail.unsubscribe.${step}.title`);
  const button = `<form method="post"><button style="font:inherit;padding:.75em 1.25em">${t('mail.unsubscribe.button')}</button></form>`;
  return `<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="color-scheme" content="light dark">
<title>${title}</title>
<main style="font:1.1rem/1.5 system-ui,sans-serif;max-width:30em;margin:3em auto;padding:0 1em">
<h1 style="line-height:1.2">${title}</h1><p>${t(`mail.unsubscribe.${step}.text`)}</p>${step === 'ask' ? button : ''}</main></html>`;
}

function withoutMails(address: Address): Change[] {
  const reminder = reminderOf(address);
  if (!reminder.channels.includes('email')) return [];
  const enabled = reminder.enabled && reminder.channels.includes('push');
  return [setProfile(address.id, 'reminder', { ...reminder, enabled, channels: ['push'] })];
}

export function unsubscribeRoutes(api: Api, database: Database, clock: Clock): void {
  // Mail providers post a form in either encoding, and it says nothing that matters.
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  api.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: unsubscribePath(':token'),
    schema: { summary: "Ask about (GET) or end (POST) an address's e-mail reminders" },
    async handler({ method, params }, reply) {
      void reply.type('text/html; charset=utf-8');
      const token = params.token.replace(/[^0-9a-f]/g, '');
      const link = await asLinkHolder(database, { token }, (transaction) =>
        transaction.selectFrom('mail_reminders').select(['account_id', 'address_id']).executeTakeFirst(),
      );
      if (!link) return reply.status(404).send(page('unknown', 'de'));

      return inAccount(database, link.account_id, async (transaction) => {
        const account = await lockAccount(transaction);
        if (method !== 'POST') return page('ask', account.language);
        const address = (await loadHousehold(transaction))[link.address_id];
        const changes = address ? withoutMails(address) : [];
        if (changes.length > 0) await writeChanges(transaction, account, changes, clock());
        return page('done', account.language);
      });
    },
  });
}
