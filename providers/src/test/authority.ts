import type { Authority } from '../catalogue/authority.ts';
import { eventsTitled } from '../connector/events.ts';

/** An authority for Lindlar (51789) that runs the given connector. */
export const authorityWith = (connect: Authority['connect'], more: Partial<Authority> = {}): Authority => ({
  id: 'test',
  name: 'Test',
  areas: ['05374020'],
  link: 'https://example.org/',
  platform: 'test',
  evidence: 'documented',
  asOf: '2026-01-01',
  connect,
  ...more,
});

/** One collection that carries a mark, to show which row was picked. */
export const marked = (note: string, title = 'Restmüll') => eventsTitled(title, { date: '2026-06-12', note });
