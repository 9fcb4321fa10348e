import type { AuthorityLink, Found, LookupResult } from '@waste/core/api/lookup';
import type { Clock } from '@waste/core/days/berlin';
import { byDate } from '@waste/core/days/day';
import { slug } from '@waste/core/text/fold';
import type { Authority } from '../catalogue/authority.ts';
import type { Catalogue } from '../catalogue/catalogue.ts';
import { isSampleAddress, SAMPLE } from '../own/sample.ts';
import type { Located } from './locate.ts';
import type { Visitor } from './visitor.ts';

export interface Means {
  catalogue: Catalogue;
  visit: Visitor;
  clock: Clock;
}

/** When no source has dates, the answer that helps the resident most comes first. */
const MOST_HELPFUL: LookupResult['status'][] = ['choose', 'incomplete', 'unavailable', 'not-found'];

export const linkOf = ({ name, link }: Authority): AuthorityLink => ({ name, link });

/** Those that can give a municipality's dates, in the order in which they are tried. */
export const sourcesOf = (catalogue: Catalogue, municipalityId: string): Authority[] =>
  catalogue.of(municipalityId).filter((authority) => catalogue.isOn(authority) && !authority.supplies);

export function responsibleFor(catalogue: Catalogue, municipalityId: string): AuthorityLink | null {
  const [first] = [...sourcesOf(catalogue, municipalityId), ...catalogue.of(municipalityId)];
  return first ? linkOf(first) : null;
}

/** Adds the bins that a second company collects. Those that it cannot give stay named as missing. */
async function withSupplements(
  found: Found,
  { request }: Located,
  { catalogue, visit }: Means,
): Promise<Found> {
  let { bins, collections } = found;
  const lacks = (category: string): boolean => !bins.some((bin) => bin.category === category);
  for (const company of catalogue.of(request.municipalityId)) {
    const wanted = company.supplies?.filter(lacks) ?? [];
    if (wanted.length === 0 || !catalogue.isOn(company)) continue;
    const ending = await visit(company, request);
    if (ending.status !== 'dates') continue;
    const added = ending.calendar.bins.filter(({ category }) => wanted.includes(category));
    const dates = ending.calendar.collections.filter(({ binId }) => added.some(({ id }) => id === binId));
    bins = [...bins, ...added.map((bin) => ({ ...bin, id: `${company.id}-${bin.id}` }))];
    collections = [
      ...collections,
      ...dates.map((one) => ({ ...one, binId: `${company.id}-${one.binId}` })),
    ].sort(byDate);
  }
  return { ...found, bins, collections, missing: found.missing.filter(lacks) };
}

async function ask(authority: Authority, located: Located, means: Means): Promise<LookupResult> {
  const { municipality, request } = located;
  const ending = await means.visit(authority, request);
  if (ending.status === 'failed' || ending.status === 'streets') {
    return { status: 'unavailable', authority: linkOf(authority) };
  }
  if (ending.status !== 'dates') return ending;
  const found: Found = {
    status: 'found',
    municipalityId: municipality.id,
    districtId: slug(ending.picked.join(' ')) || null,
    city: municipality.name,
    state: municipality.state,
    authority: linkOf(authority),
    fetchedAt: means.clock(),
    sample: authority === SAMPLE,
    missing: authority.missing ?? [],
    ...ending.calendar,
  };
  return found.sample ? found : withSupplements(found, located, means);
}

/** Asks each source of the municipality until one has dates. */
export async function resolve(located: Located, means: Means): Promise<LookupResult> {
  const { municipality, request } = located;
  const sources = isSampleAddress(request) ? [SAMPLE] : sourcesOf(means.catalogue, municipality.id);
  const results: LookupResult[] = [];
  for (const source of sources) {
    const result = await ask(source, located, means);
    if (result.status === 'found') return result;
    results.push(result);
  }
  const [best] = results.sort((a, b) => MOST_HELPFUL.indexOf(a.status) - MOST_HELPFUL.indexOf(b.status));
  return best ?? { status: 'unsupported', authority: responsibleFor(means.catalogue, municipality.id) };
}
