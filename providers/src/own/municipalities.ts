import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import type { CalendarEvent } from '@waste/core/calendar/calendar';
import { berlinDay } from '@waste/core/days/berlin';
import type { Day } from '@waste/core/days/day';
import { readICalendar } from '@waste/core/ical/read';
import { chooseDistricts, unmatchedDistricts } from '@waste/core/import/districts';
import type { Reading } from '@waste/core/import/reading';
import { decodeText } from '@waste/core/text/decode';
import type { Authority } from '../catalogue/authority.ts';
import { municipalityFileSchema, type MunicipalityFile } from './municipality-file.ts';
import { eventsOfRules } from './rules.ts';

interface District {
  name: string;
  streets: string[];
  eventsOn: (today: Day) => CalendarEvent[];
}

function eventsOfTours(reading: Reading, tours: string[]): CalendarEvent[] {
  const known = tours.length > 0 && unmatchedDistricts(reading, tours).length === 0;
  if (!known && (tours.length > 0 || reading.districts.length > 1)) {
    throw new Error(`"tours" must choose among a file's tours: ${reading.districts.join(', ')}`);
  }
  return chooseDistricts(reading, tours).events;
}

async function readDistricts(
  { districts = {}, moved }: MunicipalityFile,
  folder: string,
): Promise<District[]> {
  return Promise.all(
    Object.entries(districts).map(async ([name, { files = [], tours = [], rules = [], streets = [] }]) => {
      const calendars = await Promise.all(files.map((file) => readFile(resolve(folder, file))));
      const ruled = eventsOfRules(rules, moved);
      // Read on each lookup, because a series without an end is unrolled from today.
      const eventsOn = (today: Day): CalendarEvent[] => [
        ...calendars.flatMap((bytes) => eventsOfTours(readICalendar(bytes, today), tours)),
        ...ruled,
      ];
      return { name, streets, eventsOn };
    }),
  );
}

async function readMunicipality(path: string, today: Day): Promise<Authority> {
  const content: unknown = JSON.parse(decodeText(await readFile(path)));
  const file = municipalityFileSchema.validateSync(content, { strict: true });
  const districts = await readDistricts(file, dirname(path));
  if (districts.length === 0) throw new Error('it has no districts');
  const empty = districts.find(({ eventsOn }) => eventsOn(today).length === 0);
  if (empty) throw new Error(`district "${empty.name}" has no dates`);
  const rows = districts.flatMap((district) => district.streets.map((name) => ({ name, district })));
  const unlisted = districts.find(({ streets }) => streets.length === 0);
  if (unlisted && rows.length > 0)
    throw new Error(`district "${unlisted.name}" has no streets, while others have`);

  return {
    id: `own-${basename(path, '.json')}`,
    name: file.name,
    areas: file.areas,
    link: file.link,
    platform: 'own',
    evidence: 'documented',
    asOf: berlinDay((await stat(path)).mtimeMs),
    connect: async ({ pick, today }) => {
      const district = unlisted
        ? pick.option('district', districts, ({ name }) => name)
        : pick.option(
            'district',
            pick.streetRows(rows, ({ name }) => name).map((row) => row.district),
            ({ name }) => name,
          );
      return district.eventsOn(today);
    },
  };
}

/** An operator's own municipalities: one .json file each. A fault in any of them stops the start. */
export async function readOwnMunicipalities(folder: string, today: Day): Promise<Authority[]> {
  const paths = (await readdir(folder))
    .filter((name) => name.endsWith('.json'))
    .map((name) => join(folder, name));
  return Promise.all(
    paths.sort().map((path) =>
      readMunicipality(path, today).catch((error: Error) => {
        throw new Error(`${path}: ${error.message}`);
      }),
    ),
  );
}
