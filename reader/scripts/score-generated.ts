// Scores the reader on made-up calendars:
// node reader/scripts/score-generated.ts FIRST_SEED LAST_SEED [--as pdf|images|photos] [--layout NAME] [--keep FOLDER]
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { readCalendar } from '../src/read-calendar.ts';
import { ReaderRefusal } from '../src/refusal.ts';
import { generateCalendar, type Layout } from '../src/test/generate.ts';
import { asImages, asPhotos } from '../src/test/pictures.ts';
import { scoreOf } from '../src/test/score.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { as: { type: 'string', default: 'pdf' }, layout: { type: 'string' }, keep: { type: 'string' } },
});
const [first = 0, last = first] = positionals.map(Number);

const forms: Record<string, (pdf: Buffer, seed: number) => Promise<Buffer[]>> = {
  pdf: async (pdf) => [pdf],
  images: asImages,
  photos: asPhotos,
};

const some = (name: string, keys: string[]): string =>
  keys.length > 0 ? ` ${keys.length} ${name}: ${keys.slice(0, 3).join(', ')};` : '';

function keep(folder: string, seed: number, files: Buffer[]): void {
  mkdirSync(folder, { recursive: true });
  files.forEach((file, index) =>
    writeFileSync(join(folder, `${seed}-${index}.${values.as === 'pdf' ? 'pdf' : 'jpg'}`), file),
  );
}

const total = { f1: 0, unflagged: 0, unflaggedWrong: 0 };
for (let seed = first; seed <= last; seed++) {
  const calendar = await generateCalendar(seed, { layout: values.layout as Layout | undefined });
  const files = await forms[values.as]!(calendar.pdf, seed);
  if (values.keep) keep(values.keep, seed, files);
  const reading = await readCalendar(files, { today: calendar.today }).catch((error: unknown) => {
    if (!(error instanceof ReaderRefusal)) throw error;
    console.log(`${seed} refused: ${error.code}`);
    return { events: [], districts: [], skipped: 0 };
  });
  const { f1, missed, wrong, unflagged, unflaggedWrong } = scoreOf(reading, calendar);
  const faults = some('missed', missed) + some(`wrong (${unflaggedWrong} unflagged)`, wrong);
  console.log(`${seed} ${calendar.description}: F1 ${f1.toFixed(3)}${faults}`);
  total.f1 += f1;
  total.unflagged += unflagged;
  total.unflaggedWrong += unflaggedWrong;
}
const percent = (part: number, whole: number): string => `${((100 * part) / (whole || 1)).toFixed(1)}%`;
console.log(
  `Mean F1 ${percent(total.f1, last - first + 1)}; ${percent(total.unflaggedWrong, total.unflagged)} of unflagged dates wrong`,
);
