import { POSTCODES } from '@waste/providers/places/places';
import { openCatalogue } from '../lookup/open-lookups.ts';
import type { Settings } from '../settings.ts';
import { table, type Outcome } from './output.ts';

export async function coverage(settings: Settings): Promise<Outcome> {
  const catalogue = await openCatalogue(settings, 'server');
  const authorities = catalogue.authorities.map((authority) => {
    const { id, name, platform, evidence, asOf, areas, link, restrictions = null, supplies } = authority;
    return {
      id,
      name,
      platform,
      evidence,
      asOf,
      areas,
      link,
      restrictions,
      supplies,
      enabled: catalogue.isOn(authority),
    };
  });
  const rows = authorities.map(({ id, name, platform, evidence, restrictions, enabled }) => [
    id,
    name,
    platform,
    evidence,
    [!enabled && evidence !== 'none' && 'off', restrictions && 'restricted'].filter(Boolean).join(', '),
  ]);
  return {
    json: { authorities, postcodes: POSTCODES },
    text: () => table(['Id', 'Authority', 'Platform', 'Evidence', 'Note'], rows),
  };
}
