// What becomes of an edit when another device changed the same record first. No rule reads a device's clock.
import type { Change, ProviderSource, Source, TableName } from '../address/records.ts';
import { isWithin } from '../days/day.ts';
import { rangeOf, replacePickups } from '../sources/replace-pickups.ts';

/** In the other tables a tombstone takes a choice back, such as "It's out", and deletes nothing. */
const DELETABLE: TableName[] = ['sources', 'manualDates', 'rules', 'notices'];

const isDeletion = (change: Change): boolean =>
  change.value === null
    ? DELETABLE.includes(change.table)
    : change.table === 'edits' && 'removed' in change.value;

/** As if `ours` were imported after `theirs`: two half-year calendars make a whole year. */
function combineImports(theirs: Source, ours: Source): Source {
  const range = rangeOf(ours.bins);
  const onlyTheirs = theirs.bins.filter(({ key }) => !ours.bins.some((bin) => bin.key === key));
  const combined = ours.bins.map((bin) => {
    const old = theirs.bins.find(({ key }) => key === bin.key)?.pickups ?? [];
    return { ...bin, pickups: replacePickups(old, bin.pickups, (day) => isWithin(day, range)).pickups };
  });
  return { ...ours, bins: [...onlyTheirs, ...combined] };
}

/** Both times are the server's. */
const isOlderAnswer = (ours: ProviderSource, theirs: ProviderSource): boolean =>
  JSON.stringify(ours.query) === JSON.stringify(theirs.query) && ours.updatedAt <= theirs.updatedAt;

/** The change to send in place of `ours`, or null where theirs stands. As a rule, the later to reach the server wins. */
export function reconcile(theirs: Change, ours: Change): Change | null {
  if (isDeletion(theirs)) return null;
  if (theirs.table !== 'sources' || ours.table !== 'sources' || !theirs.value || !ours.value) return ours;
  if (ours.key === 'import') return { ...ours, value: combineImports(theirs.value, ours.value) };
  if (ours.key === 'provider' && theirs.key === 'provider' && isOlderAnswer(ours.value, theirs.value))
    return null;
  return ours;
}
