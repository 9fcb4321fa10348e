import {
  FLAGGED_BELOW,
  type DocumentReading,
  type ReadEvent,
  type Reading,
} from '@waste/core/import/reading';
import { table } from './output.ts';

function remarks({ confidence, uncertain, shiftedFrom, time, place, note }: ReadEvent): string {
  const all = [
    confidence < FLAGGED_BELOW && 'check this date',
    uncertain && 'may change',
    shiftedFrom && `moved from ${shiftedFrom}`,
    time,
    place,
    note,
  ];
  return all.filter(Boolean).join(', ');
}

const COLUMNS: [string, (event: ReadEvent) => string][] = [
  ['Date', ({ date }) => date],
  ['Bin', ({ bin }) => bin],
  ['Category', ({ category }) => category],
  ['District', ({ district }) => district ?? ''],
  ['Remarks', remarks],
];

/** cli-table3 slows down with the square of a table's rows. */
const ROWS_PER_TABLE = 200;

function tablesOf(events: ReadEvent[]): string[] {
  const columns = COLUMNS.filter(([, cell]) => events.some(cell));
  const rows = events.map((event) => columns.map(([, cell]) => cell(event)));
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_TABLE) }, (_, i) =>
    table(
      columns.map(([head]) => head),
      rows.slice(i * ROWS_PER_TABLE, (i + 1) * ROWS_PER_TABLE),
    ),
  );
}

const counted = (count: number, one: string, several = `${one}s`): string =>
  `${count} ${count === 1 ? one : several}`;

function openQuestions({ missing, unknownMarks }: DocumentReading): string[] {
  return [
    ...missing.map((what) => `Some pages name no ${what}, so their dates are left out. The app asks for it.`),
    ...unknownMarks.map(
      ({ text, colour, dates }) =>
        `The calendar does not explain the mark ${text ? `"${text}"` : colour} on ${counted(dates.length, 'day')}. The app asks what it means.`,
    ),
  ];
}

/** A reading for people: its dates, and then whatever was left out or is still to choose. */
export function describeReading(reading: Reading | DocumentReading, isDistrictChosen: boolean): string {
  const { events, districts, skipped } = reading;
  const lines = [
    ...tablesOf(events),
    events.length > 0 ? `${counted(events.length, 'date')} found.` : 'No dates found.',
    skipped > 0 &&
      `${counted(skipped, 'entry', 'entries')} skipped: no collection, unreadable, over 30 days ago or over 18 months ahead.`,
    districts.length > 1 && !isDistrictChosen && `Choose yours with --district: ${districts.join(' | ')}`,
    ...('missing' in reading ? openQuestions(reading) : []),
  ];
  return lines.filter(Boolean).join('\n');
}
