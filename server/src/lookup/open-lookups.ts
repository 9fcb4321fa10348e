import type { Clock } from '@waste/core/days/berlin';
import { Catalogue } from '@waste/providers/catalogue/catalogue';
import { isLocalHost } from '@waste/providers/http/public-address';
import { Lookups } from '@waste/providers/lookup/lookups';
import { CONNECTED } from '@waste/providers/platforms/all';
import type { Settings } from '../settings.ts';

const namesIn = (setting = ''): string[] => setting.split(/[\s,]+/).filter(Boolean);

/** A server is public if it has an address that others can reach. The command line never is. */
export async function openCatalogue(settings: Settings, user: 'server' | 'command line'): Promise<Catalogue> {
  const { PUBLIC_URL, WASTE_DISABLED_AUTHORITIES, WASTE_PERMITTED_AUTHORITIES } = settings;
  const isPublic = user === 'server' && PUBLIC_URL && !isLocalHost(new URL(PUBLIC_URL).hostname);
  return new Catalogue(CONNECTED, {
    disabled: namesIn(WASTE_DISABLED_AUTHORITIES),
    permitted: isPublic ? namesIn(WASTE_PERMITTED_AUTHORITIES) : undefined,
  });
}

export const openLookups = async (
  settings: Settings,
  clock: Clock,
  user: 'server' | 'command line',
): Promise<Lookups> =>
  new Lookups(await openCatalogue(settings, user), { clock, upstream: settings.WASTE_UPSTREAM });
