// Each command is loaded only when it runs, so that a lookup does not wait for the database or the reader.
import type { AddressQuery } from '@waste/core/api/lookup';
import { Command, CommanderError } from 'commander';
import { readSettings, type Settings } from '../settings.ts';
import { printable, type Outcome } from './output.ts';

const asJson = process.argv.includes('--json');
const settings = (): Settings => readSettings(process.env);
const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];

function print({ json, text, exitCode = 0 }: Outcome): void {
  console.log(asJson ? JSON.stringify(json) : printable(text()));
  process.exitCode = exitCode;
}

const program = new Command('waste-calendar')
  .description('Bin days for Germany')
  .option('--json', 'print one JSON value, also on failure')
  .configureHelp({ showGlobalOptions: true })
  .exitOverride();

program
  .command('serve')
  .description('serve the web app, the API and the calendar feeds')
  .action(async () => print(await (await import('./serve.ts')).serve(settings())));

program
  .command('lookup')
  .description("find an address's collection dates")
  .requiredOption('--postcode <postcode>')
  .option('--place <name>', 'a town or a village')
  .option('--street <street>')
  .option('--number <number>', 'the house number')
  .option('--choose <id>', 'a choice from an earlier answer')
  .action(async ({ choose, ...address }: Omit<AddressQuery, 'choice'> & { choose?: string }) =>
    print(await (await import('./lookup.ts')).lookup({ ...address, choice: choose }, settings())),
  );

program
  .command('read')
  .description('read the dates in an iCalendar file, a PDF, or the photos of one calendar')
  .argument('<file...>')
  .option('--district <text>', 'a district or tour as printed; repeat it for one per bin', collect)
  .action(async (files: string[], options: { district?: string[] }) =>
    print(await (await import('./read.ts')).read(files, options.district ?? [], settings())),
  );

program
  .command('which-bin')
  .description('say which bin each item belongs in')
  .argument('<item...>')
  .action(async (items: string[]) => print((await import('./which-bin.ts')).whichBin(items)));

program
  .command('coverage')
  .description('list the waste authorities, their areas and the postcode table')
  .action(async () => print(await (await import('./coverage.ts')).coverage(settings())));

program
  .command('check-providers')
  .description("try each authority's sample address and report what is broken")
  .argument('[id...]', 'only these authorities')
  .action(async (ids: string[]) =>
    print(await (await import('./check-providers.ts')).checkProviders(ids, settings())),
  );

try {
  await program.parseAsync();
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
  if (asJson && process.exitCode !== 0) console.log(JSON.stringify({ error: message }));
  else if (!(error instanceof CommanderError)) console.error(printable(message));
}
