import type { Day } from '@waste/core/days/day';
import type { Authority } from '../catalogue/authority.ts';
import { parseSampleAddress } from '../catalogue/sample-address.ts';
import { locate } from './locate.ts';
import type { Visitor } from './visitor.ts';

const MOST_CHOICES = 5;

export interface Check {
  id: string;
  /** `sample-unknown`: the service answers, but does not know the sample address. */
  status: 'ok' | 'sample-unknown' | 'broken';
  detail: string;
  /** The last date that the service knows. */
  until?: Day;
}

/** Looks an authority's sample address up, taking the first answer to each question. */
export async function checkAuthority(authority: Authority, visit: Visitor): Promise<Check> {
  const { id, sample = '' } = authority;
  const located = locate(parseSampleAddress(sample));
  if ('status' in located) return { id, status: 'sample-unknown', detail: `no municipality for "${sample}"` };

  let { request } = located;
  for (let asked = 0; asked <= MOST_CHOICES; asked++) {
    const ending = await visit(authority, request);
    switch (ending.status) {
      case 'choose':
        request = { ...request, choice: ending.choices[0]?.id };
        break;
      case 'dates': {
        const { bins, collections } = ending.calendar;
        const until = collections.at(-1)?.date;
        return { id, status: 'ok', detail: `${bins.length} bins, dates until ${until}`, until };
      }
      case 'not-found':
        return { id, status: 'sample-unknown', detail: `does not know the ${ending.field} of "${sample}"` };
      case 'incomplete':
        return { id, status: 'sample-unknown', detail: `needs a ${ending.needs} for "${sample}"` };
      case 'failed':
        return { id, status: 'broken', detail: ending.reason };
    }
  }
  return { id, status: 'broken', detail: 'keeps asking' };
}
