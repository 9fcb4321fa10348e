import { berlinDay, type Clock } from '@waste/core/days/berlin';
import type { Authority } from '@waste/providers/catalogue/authority';
import { Catalogue } from '@waste/providers/catalogue/catalogue';
import { LINKED } from '@waste/providers/catalogue/links';
import { isLocalHost } from '@waste/providers/http/public-address';
import { Lookups } from '@waste/providers/lookup/lookups';
import { CONNECTED } from '@waste/providers/platforms/all';
import { clockOf, type Settings } from '../settings.ts';

type User = 'server' | 'command line';

const namesIn = (setting = ''): string[] => setting.split(/[\s,]+/).filter(Boolean);

async function ownMunicipalities(settings: Settings): Promise<Authority[]> {
  if (!settings.WASTE_MUNICIPALITIES_DIR) return [];
  const { readOwnMunicipalities } = await import('@waste/providers/own/municipalities');
  return readOwnMunicipalities(settings.WASTE_MUNICIPALITIES_DIR, berlinDay(clockOf(settings)()));
}

/** A server is public if it has an address that others can reach. The command line never is. */
export async function openCatalogue(settings: Settings, user: User): Promise<Catalogue> {
  const { PUBLIC_URL, WASTE_DISABLED_AUTHORITIES, WASTE_PERMITTED_AUTHORITIES } = settings;
  const isPublic = user === 'server' && PUBLIC_URL && !isLocalHost(new URL(PUBLIC_URL).hostname);
  return new Catalogue([...(await ownMunicipalities(settings)), ...CONNECTED, ...LINKED], {
    disabled: namesIn(WASTE_DISABLED_AUTHORITIES),
    permitted: isPublic ? namesIn(WASTE_PERMITTED_AUTHORITIES) : undefined,
  });
}

export const openLookups = async (settings: Settings, clock: Clock, user: User): Promise<Lookups> =>
  new Lookups(await openCatalogue(settings, user), { clock, upstream: settings.WASTE_UPSTREAM });
