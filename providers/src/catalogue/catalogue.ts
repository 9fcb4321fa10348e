import type { Authority } from './authority.ts';

export interface CatalogueRules {
  /** Ids of authorities or platforms that are switched off. */
  disabled?: string[];
  /** On a public server: the restricted authorities or platforms that it may ask. Unset, it may ask all. */
  permitted?: string[];
}

/** Says who is responsible for a municipality, and who may be asked. */
export class Catalogue {
  readonly authorities: Authority[];
  readonly #rules: CatalogueRules;
  readonly #byArea = new Map<string, Authority[]>();

  constructor(authorities: Authority[], rules: CatalogueRules = {}) {
    this.authorities = authorities;
    this.#rules = rules;
    this.named([...(rules.disabled ?? []), ...(rules.permitted ?? [])]);
    for (const authority of authorities) {
      for (const area of authority.areas)
        this.#byArea.set(area, [...(this.#byArea.get(area) ?? []), authority]);
    }
  }

  /** The authorities with these ids or on these platforms. Throws on a name that means nothing. */
  named(names: string[]): Authority[] {
    return names.flatMap((name) => {
      const found = this.authorities.filter(({ id, platform }) => id === name || platform === name);
      if (found.length === 0)
        throw new Error(`No authority or platform is called "${name}". "coverage" lists them.`);
      return found;
    });
  }

  isOn({ id, platform, connect, restrictions }: Authority): boolean {
    const { disabled = [], permitted } = this.#rules;
    const isIn = (names: string[]): boolean => names.includes(id) || names.includes(platform);
    return Boolean(connect) && !isIn(disabled) && (!restrictions || !permitted || isIn(permitted));
  }

  /** The town's own authorities first, then its district's. */
  of(municipalityId: string): Authority[] {
    return [municipalityId, municipalityId.slice(0, 5)].flatMap((area) => this.#byArea.get(area) ?? []);
  }
}
