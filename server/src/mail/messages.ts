// Plain text only: nothing in a mail loads from anywhere, and a resident's words cannot become markup.
import { labelOf } from '@waste/core/address/household';
import type { Address } from '@waste/core/address/records';
import { CODE_MINUTES } from '@waste/core/api/account';
import type { Instant } from '@waste/core/days/berlin';
import { formatDate } from '@waste/core/days/format';
import { reminderWords, type Words } from '@waste/core/reminders/words';
import type { Language } from '@waste/core/texts/bilingual';
import { translators, type Translator } from '@waste/core/texts/translate';
import type { Mail } from './mailer.ts';
import type { Topic } from './plan.ts';

/** The only mail that goes to an unconfirmed address. It holds no word from the request. */
export function codeMail(to: string, code: string, language: Language): Mail {
  const t = translators[language];
  return {
    to,
    subject: t('mail.code.subject', { code }),
    text: t('mail.code.text', { code, minutes: CODE_MINUTES }),
  };
}

export interface Recipient {
  email: string;
  language: Language;
  address: Address;
  unsubscribeUrl: string;
}

function wordsOf(topic: Topic, address: Address, t: Translator, now: Instant): Words {
  // A late mail says "today", not "tomorrow".
  if ('date' in topic) return reminderWords({ ...topic, at: now }, t, true);
  const text = t(`reminders.warning.${topic.kind}.body`, { date: formatDate(topic.last, t) });
  return { title: t(`reminders.warning.${topic.kind}.title`), body: `${labelOf(address)} · ${text}` };
}

export function reminderMail(
  topic: Topic,
  { email, language, address, unsubscribeUrl }: Recipient,
  now: Instant,
): Mail {
  const t = translators[language];
  const { title, body } = wordsOf(topic, address, t, now);
  return {
    to: email,
    subject: `${title} (${labelOf(address)})`,
    text: `${title}\n${body}\n\n-- \n${t('mail.footer')}\n${unsubscribeUrl}\n`,
    unsubscribeUrl,
  };
}
