import type { Day } from '../days/day.ts';
import type { Finding } from './findings.ts';

export function groupBy<Key>(findings: Finding[], keyOf: (finding: Finding) => Key): Map<Key, Finding[]> {
  const groups = new Map<Key, Finding[]>();
  for (const finding of findings) {
    const key = keyOf(finding);
    const group = groups.get(key);
    if (group) group.push(finding);
    else groups.set(key, [finding]);
  }
  return groups;
}

export const byBin = (findings: Finding[]): Finding[][] => [
  ...groupBy(findings, ({ event }) => event.bin).values(),
];

export const datesOf = (findings: Finding[]): Day[] =>
  [...new Set(findings.map(({ event }) => event.date))].sort();

/** Whether groups are different schedules for the same months, rather than one after the other or all alike. */
export function runSideBySide(groups: Map<unknown, Finding[]>): boolean {
  if (groups.size < 2) return false;
  const schedules = [...groups.values()].map(datesOf);
  const latestStart = schedules.reduce((latest, [first = '']) => (first > latest ? first : latest), '');
  return (
    schedules.every((dates) => dates.length > 1 && (dates[dates.length - 1] ?? '') >= latestStart) &&
    new Set(schedules.map(String)).size > 1
  );
}
