import type { NamedBin } from '../bins/names.ts';
import { byDate } from '../days/day.ts';
import type { DocumentReading } from './reading.ts';

/** Answers "What is this?": the mark's dates become the bin's events, or go if it is no bin (null). */
export function nameMark<R extends DocumentReading>(reading: R, markId: string, bin: NamedBin | null): R {
  const dates = reading.unknownMarks.find(({ id }) => id === markId)?.dates ?? [];
  const named = bin ? dates.map((date) => ({ ...date, bin: bin.name, category: bin.category })) : [];
  const districts = named.flatMap(({ district }) => district ?? []);
  return {
    ...reading,
    events: [...reading.events.filter((event) => event.markId !== markId), ...named].sort(byDate),
    districts: [...new Set([...reading.districts, ...districts])],
    unknownMarks: reading.unknownMarks.filter(({ id }) => id !== markId),
  };
}
