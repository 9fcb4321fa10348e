import { addressQuerySchema, type AddressQuery, type Found, type LookupResult } from '@waste/core/api/lookup';
import { berlinDay } from '@waste/core/days/berlin';
import type { Day } from '@waste/core/days/day';
import { openLookups } from '../lookup/open-lookups.ts';
import { clockOf, type Settings } from '../settings.ts';
import { table, type Outcome } from './output.ts';

const RULES: Record<string, string> = {
  postcode: '--postcode must have 5 digits.',
  number: '--number may have at most 10 characters.',
};

function dates({ authority, city, sample, bins, collections, missing }: Found, today: Day): string {
  const rows = collections
    .filter(({ date }) => date >= today)
    .map(({ date, binId, shiftedFrom, uncertain, time, place, note }) => [
      date,
      bins.find(({ id }) => id === binId)?.name ?? '',
      [shiftedFrom && `moved from ${shiftedFrom}`, uncertain && 'uncertain', time, place, note]
        .filter(Boolean)
        .join(', '),
    ]);
  return [
    sample ? 'Sample data' : `${city}: ${authority.name}, ${authority.link}`,
    table(['Date', 'Bin', 'Note'], rows),
    ...(missing.length > 0 ? [`Collected by another company, and not listed: ${missing.join(', ')}`] : []),
  ].join('\n');
}

function describe(result: LookupResult, today: Day): string {
  switch (result.status) {
    case 'found':
      return dates(result, today);
    case 'choose':
      return [
        `Which ${result.about}? Run the command again with one of these:`,
        ...result.choices.map(({ id, label }) => `  ${label}\n    --choose='${id}'`),
      ].join('\n');
    case 'incomplete':
      return `Add --${result.needs}.`;
    case 'not-found':
      return `No such ${result.field} is known. Check its spelling.`;
    case 'unsupported':
      return `There are no dates by address here. Get the calendar from ${result.authority?.link ?? 'the town'} and use "read".`;
    case 'unavailable':
      return `${result.authority?.name} gave no usable answer. Try again later, or see ${result.authority?.link}`;
  }
}

export async function lookup(query: AddressQuery, settings: Settings): Promise<Outcome> {
  await addressQuerySchema.validate(query).catch(({ path }: { path: string }) => {
    throw new Error(RULES[path] ?? `The ${path} is too long.`);
  });
  const clock = clockOf(settings);
  const result = await (await openLookups(settings, clock, 'command line')).resolve(query);
  return {
    json: result,
    text: () => describe(result, berlinDay(clock())),
    exitCode: result.status === 'found' ? 0 : 1,
  };
}
