// Bins of one name, which the resident must be able to choose between.
import { rhythmIn, sizeIn } from '../bins/details.ts';
import { rhythmOf } from '../bins/rhythm.ts';
import { nameWith } from '../bins/title.ts';
import type { Finding } from './findings.ts';
import { byBin, datesOf, groupBy, runSideBySide } from './groups.ts';
import type { Rule } from './recurrence.ts';

/** In German, like the name that it is added to. */
function rhythmOfRule({ frequency, interval }: Rule): string {
  const unit = { DAILY: 'täglich', WEEKLY: 'wöchentlich', MONTHLY: 'monatlich', YEARLY: 'jährlich' }[
    frequency
  ];
  return interval === 1 ? unit : `${interval}-${unit}`;
}

const detailsIn = (text: string): string => [sizeIn(text), rhythmIn(text)].filter(Boolean).join(', ');

function renameGroups(groups: Map<string, Finding[]>): void {
  for (const [detail, group] of groups) {
    for (const { event } of detail ? group : []) event.bin = nameWith(event.bin, detail);
  }
}

/** Whether the findings differ in a detail that each of them has, which then becomes part of their names. */
function splitBy(findings: Finding[], detailOf: (finding: Finding) => string): boolean {
  if (findings.some((finding) => !detailOf(finding))) return false;
  const groups = groupBy(findings, detailOf);
  const differ = runSideBySide(groups);
  if (differ) renameGroups(groups);
  return differ;
}

/** "Restmüll (Außenbereich)" beside "Restmüll" is another bin if it keeps a rhythm, and else a remark on a few dates. */
function splitByRest(findings: Finding[]): void {
  const groups = groupBy(findings, ({ rest }) => rest);
  if (runSideBySide(groups) && [...groups.values()].every((group) => rhythmOf(datesOf(group)))) {
    renameGroups(groups);
  }
}

/** Adds to a name the size or rhythm that the file gives elsewhere, where that tells two bins apart. */
export function separateNamesakes(findings: Finding[]): void {
  for (const bin of byBin(findings.filter(({ isStop }) => !isStop))) {
    const isSplit =
      splitBy(bin, ({ entry }) => detailsIn(`${entry.categories} ${entry.description}`)) ||
      splitBy(bin, ({ entry }) => (entry.rule ? rhythmOfRule(entry.rule) : ''));
    if (!isSplit && !bin.some(({ event }) => event.district)) splitByRest(bin);
  }
}
