import type { AddressField, LookupResult } from '@waste/core/api/lookup';

/** Ends a connector's run with a question for the resident, or with "no such address". */
export class Stop extends Error {
  readonly result: Extract<LookupResult, { status: 'choose' | 'incomplete' | 'not-found' }>;

  constructor(result: Stop['result']) {
    super(result.status);
    this.result = result;
  }
}

/** The provider said clearly that it does not know this part of the address. */
export const notFound = (field: AddressField): Stop => new Stop({ status: 'not-found', field });

export const incomplete = (needs: AddressField): Stop => new Stop({ status: 'incomplete', needs });

/** The provider's answer cannot be used. Any other error in a connector means the same. */
export class Unavailable extends Error {}

/** Ends a run that was only after the street names. */
export class StreetsListed extends Error {
  readonly names: string[];

  constructor(names: string[]) {
    super('streets listed');
    this.names = names;
  }
}

/** Something that a healthy reply always holds, such as a form, a token or a link. */
export function expected<T>(value: T | null | undefined, what: string): T {
  if (value == null || value === '') throw new Unavailable(`the reply has no ${what}`);
  return value;
}

/** For a request that may fail without failing the lookup. */
export const optional = <T>(request: Promise<T>): Promise<T | undefined> =>
  request.catch((error: unknown) => {
    if (error instanceof Stop || error instanceof StreetsListed) throw error;
    return undefined;
  });
