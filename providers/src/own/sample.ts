import { addMonths } from '@waste/core/days/day';
import type { Authority } from '../catalogue/authority.ts';
import type { Request } from '../connector/address.ts';
import { numberKey } from '../matching/house-numbers.ts';
import { sameName } from '../matching/names.ts';
import { eventsOfRules } from './rules.ts';

/** The first days are fixed, so that a refresh finds the dates where they were. */
const RULES = [
  { bin: 'Restmüll', from: '2024-01-01', every: 1 },
  { bin: 'Biotonne', from: '2024-01-02', every: 1 },
  { bin: 'Papiertonne', from: '2024-01-04', every: 1 },
  { bin: 'Gelbe Tonne', from: '2024-01-05', every: 1 },
  { bin: 'Altglas', from: '2024-01-04', every: 2 },
  { bin: 'Sperrmüll', from: '2024-01-10', every: 'month' as const },
];

/** Musterweg 3 in 50667 does not exist, and is the only address that gets made-up dates. */
export const isSampleAddress = ({ postcode, street = '', number = '' }: Request): boolean =>
  postcode === '50667' && sameName(street, 'Musterweg') && numberKey(number) === '3';

export const SAMPLE: Authority = {
  id: 'sample',
  name: 'Musterstadt',
  areas: [],
  link: 'https://example.org/',
  platform: 'sample',
  evidence: 'none',
  asOf: '2027-01-06',
  connect: async ({ today }) =>
    eventsOfRules(RULES.map((rule) => ({ ...rule, until: addMonths(today, 12) }))),
};
