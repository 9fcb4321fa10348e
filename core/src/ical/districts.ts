// Files that hold the dates of several districts. A file for one address has none, whatever it calls its tours.
import { DISTRICT, tidy } from '../bins/details.ts';
import { rhythmOf } from '../bins/rhythm.ts';
import { plainText } from '../text/plain.ts';
import type { Finding } from './findings.ts';
import { byBin, datesOf, groupBy, runSideBySide } from './groups.ts';
import { ICalendarRefusal, MOST_DATES } from './refusal.ts';

const LONGEST_DISTRICT = 80;
const LABELLED = /^ ?(?:\w*(?:gebiet|bezirk)|ortsteil|stadtteil|tour): *(.+)/im;
/** "Altpapier 2". Larger numbers are litres. */
const NUMBERED = /^(.+)(?<!Typ) ([1-9]|[12]\d|[A-Z]|[IVX]{2,4})$/;

/** Where a finding may say which district it is for. */
type Clue = (finding: Finding) => string;

const inTitle: Clue = ({ district }) => district ?? '';
const inDescription: Clue = ({ entry }) =>
  districtIn(entry.description) ?? districtIn(entry.categories) ?? '';
const inRestOfTitle: Clue = ({ rest, isStop }) => (isStop ? '' : rest);
const inLocation: Clue = ({ entry, isStop }) => (isStop ? '' : entry.location);

function districtIn(text: string): string | undefined {
  if (!/bez|gebiet|tour|teil|revier|zone|bereich/i.test(text)) return undefined;
  return DISTRICT.exec(text)?.[0].replace(':', '') ?? LABELLED.exec(text)?.[1];
}

/** "Altpapier 1" beside "Altpapier 2" are tours, unless their rhythms differ as in "Restmüll 2" and "Restmüll 4". */
function takeToursFromNames(findings: Finding[]): void {
  const numbered = byBin(findings).filter(([first]) => NUMBERED.test(first?.event.bin ?? ''));
  for (const [name, all] of groupBy(numbered.flat(), ({ event }) => event.bin.replace(NUMBERED, '$1'))) {
    const tours = byBin(all);
    if (tours.length < 2 || new Set(tours.map((tour) => rhythmOf(datesOf(tour)))).size > 1) continue;
    for (const finding of all) {
      finding.district = finding.event.bin;
      finding.event.bin = name;
    }
  }
}

/** The districts by which a bin's dates differ. Outside the title, a text counts only if every date has one. */
function districtsOfBin(bin: Finding[], clue: Clue): string[] {
  if (clue !== inTitle && !bin.every(clue)) return [];
  const groups = groupBy(bin, clue);
  groups.delete('');
  const names = [...groups.keys()];
  if (names.length < 2) return [];
  return clue === inTitle || names.every((name) => DISTRICT.test(name)) || runSideBySide(groups) ? names : [];
}

/** "Bezirk 1, 3-5" as four districts. */
function membersOf(district: string): string[] {
  const [, word, list] =
    /^(\D+ )((?:\d+|[A-Z])(?: ?(?:[,+&/-]|und|bis) ?(?:\d+|[A-Z]))+)$/.exec(district) ?? [];
  if (!list) return [district];
  const spelledOut = list.replace(/(\d\d?) ?(?:-|bis) ?(\d\d?)/g, (_, from: string, until: string) =>
    Array.from({ length: Number(until) - Number(from) + 1 }, (_, i) => Number(from) + i).join(),
  );
  const codes = spelledOut.match(/\d+|\b[A-Z]\b/g);
  return codes && !spelledOut.includes('-') ? codes.map((code) => `${word}${code}`) : [district];
}

/** A date that all districts share under one title is for everyone. */
function withoutSharedDates(bin: Finding[], districtCount: number): Finding[] {
  return [...groupBy(bin, ({ event, entry }) => `${event.date} ${entry.summary}`).values()].flatMap((day) => {
    const isShared = new Set(day.flatMap(({ event }) => event.district ?? [])).size === districtCount;
    return isShared ? day.map((finding) => withDistrict(finding, undefined)) : day;
  });
}

function withDistrict(finding: Finding, district: string | undefined): Finding {
  const { district: _, ...event } = finding.event;
  return { ...finding, event: district ? { ...event, district } : event };
}

function placeBy(clue: Clue, names: Set<string>, bins: Finding[][]): Finding[] {
  const cleaned = (name: string): string => tidy(plainText(name).slice(0, LONGEST_DISTRICT));
  const members = new Map([...names].map((name) => [name, membersOf(cleaned(name))]));
  const all = new Set([...members.values()].flat());
  let count = 0;
  function placed(finding: Finding): Finding[] {
    const name = clue(finding);
    const districts = members.get(name) ?? membersOf(name).filter((member) => all.has(member));
    count += districts.length;
    if (count > MOST_DATES) throw new ICalendarRefusal('too-many-dates');
    return districts.length > 0 ? districts.map((district) => withDistrict(finding, district)) : [finding];
  }
  return bins.flatMap((bin) => withoutSharedDates(bin.flatMap(placed), all.size));
}

/** Gives each finding its district, as one finding per district. */
export function assignDistricts(findings: Finding[]): Finding[] {
  takeToursFromNames(findings);
  const bins = byBin(findings);
  for (const clue of [inTitle, inDescription, inRestOfTitle, inLocation]) {
    const names = new Set(bins.flatMap((bin) => districtsOfBin(bin, clue)));
    if (names.size > 0) return placeBy(clue, names, bins);
  }
  return findings;
}
