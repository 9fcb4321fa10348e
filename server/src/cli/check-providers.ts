import { checkAuthority, type Check } from '@waste/providers/lookup/check';
import { createVisitor } from '@waste/providers/lookup/visitor';
import { openCatalogue } from '../lookup/open-lookups.ts';
import { clockOf, type Settings } from '../settings.ts';
import { table, type Outcome } from './output.ts';

/** Without names it checks what this operator's server asks. Named authorities are checked even if they are off. */
export async function checkProviders(names: string[], settings: Settings): Promise<Outcome> {
  const catalogue = await openCatalogue(settings, 'server');
  const wanted =
    names.length > 0 ? catalogue.named(names) : catalogue.authorities.filter((one) => catalogue.isOn(one));
  const authorities = [...new Set(wanted)].filter(({ sample }) => sample);
  if (authorities.length === 0) throw new Error('None of these has a connector and a sample address.');
  const visit = createVisitor({ clock: clockOf(settings), upstream: settings.WASTE_UPSTREAM });

  // Platforms side by side, and one authority at a time on each.
  const byPlatform = await Promise.all(
    [...Map.groupBy(authorities, ({ platform }) => platform).values()].map(async (group) => {
      const checks: Check[] = [];
      for (const authority of group) checks.push(await checkAuthority(authority, visit));
      return checks;
    }),
  );

  const checks = byPlatform.flat();
  const faults = checks.filter(({ status }) => status !== 'ok');
  const shown = names.length > 0 ? checks : faults;
  const rows = shown.map(({ id, status, detail }) => [id, status, detail]);
  const summary = `${checks.length - faults.length} of ${checks.length} authorities gave dates.`;
  return {
    json: { checks },
    text: () => (rows.length > 0 ? `${table(['Authority', 'Status', 'Detail'], rows)}\n${summary}` : summary),
    exitCode: faults.some(({ status }) => status === 'broken') ? 1 : faults.length > 0 ? 2 : 0,
  };
}
