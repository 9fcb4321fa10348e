import { addDays } from '@waste/core/days/day';

export const LINDLAR = { postcode: '51789' };

const BINS = ['Restmüll', 'Biotonne', 'Papiertonne', 'Gelbe Tonne'];

/** A fake AbfallNavi that knows one town, with a year of dates from 12 June 2026 for each street. */
export const serveLindlar =
  (streets: string[]) =>
  ({ path }: { path: string }) => {
    if (!path.startsWith('/abfall-app-bav/')) return undefined;
    if (path.endsWith('/orte')) return [{ id: 1, name: 'Lindlar' }];
    if (path.endsWith('/strassen')) return streets.map((name, id) => ({ id, name, hausNrList: [] }));
    if (path.endsWith('/fraktionen')) return BINS.map((name, id) => ({ id, name }));
    if (!path.endsWith('/termine')) return { hausNrList: [] };
    return Array.from({ length: 104 }, (_, i) => ({
      datum: addDays('2026-06-12', Math.floor(i * 3.5)),
      bezirk: { fraktionId: i % BINS.length },
    }));
  };
