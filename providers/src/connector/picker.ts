import type { Question } from '@waste/core/api/lookup';
import { allAlike, labelOf, oneZone, tidy, type Entry, type Match } from '../matching/entry.ts';
import { matchNumber } from '../matching/match-number.ts';
import { matchTown, matchVillage, samePlace } from '../matching/match-place.ts';
import { isStreet, matchStreet } from '../matching/match-street.ts';
import { nameKey, searchTerms } from '../matching/names.ts';
import { districtAround } from '../places/places.ts';
import type { Request, TypedAddress } from './address.ts';
import { incomplete, notFound, optional, Stop, StreetsListed, Unavailable } from './stops.ts';

const MOST_SEARCHES = 4;
/** Names travel in choice ids, whose length is limited. */
const LONGEST_NAME = 200;

/** Says what a provider's row is called. */
type Describe<Row> = (row: Row) => string | Entry;
type Described<Row> = Entry & { row: Row };

const describeAll = <Row>(rows: Row[], describe: Describe<Row>): Described<Row>[] =>
  rows.map((row) => {
    const described = describe(row);
    const entry = typeof described === 'string' ? { name: described } : described;
    return { ...entry, name: tidy(entry.name).slice(0, LONGEST_NAME), row };
  });

function listOf<Row>(about: Question, rows: Row[], describe: Describe<Row>): Described<Row>[] {
  if (rows.length === 0) throw new Unavailable(`the ${about} list is empty`);
  return describeAll(rows, describe);
}

/** Picks the resident's row from a provider's lists. Where that would be a guess, it asks. */
export class Picker {
  /** The rows that were picked, by name. */
  readonly picked: string[] = [];
  readonly #request: Request;
  readonly #address: TypedAddress;
  readonly #answers: URLSearchParams;
  readonly #steps: Question[] = [];
  /** Villages that were passed over for the town of the same list, in case the street is in one of them. */
  #askVillage: Stop | undefined;

  constructor(request: Request, address: TypedAddress) {
    this.#request = request;
    this.#address = address;
    this.#answers = new URLSearchParams(request.choice);
  }

  /** From a list of towns, which may also hold their parts ("Alzenau-Hörstein") or some villages. */
  place<Row>(rows: Row[], describe: Describe<Row>): Row {
    const entries = listOf('place', rows, describe);
    const villages = this.#villagesAmong(entries);
    const village = matchVillage(villages, this.#request);
    const named = village.entries.length > 0 ? village : matchTown(entries, this.#request);
    const step = this.#nextStep('place');
    if (named.sure && !village.sure && villages.length > named.entries.length && !this.#answers.has(step)) {
      this.#askVillage = this.#question('place', step, villages);
    }
    const match = named.entries.length > 0 ? named : { entries: villages, sure: false };
    return this.#one('place', this.#decide('place', step, entries, match));
  }

  /** From a list of villages, where a row with the town's name is only the town's centre. */
  village<Row>(rows: Row[], describe: Describe<Row>): Row {
    const entries = listOf('place', rows, describe);
    const villages = this.#villagesAmong(entries);
    const typed = matchVillage(villages, this.#request);
    const match = typed.entries.length > 0 ? typed : { entries: villages, sure: allAlike(entries) };
    return this.#one('place', this.#decide('place', this.#nextStep('place'), entries, match));
  }

  /** From a town's street list. A lone "alle Straßen" needs no street. */
  street<Row>(rows: Row[], describe: Describe<Row>): Row {
    return this.#one('street', this.#streets(listOf('street', rows, describe)));
  }

  /** Like `street`, for a provider whose rows of one name belong together, such as one per year. */
  streetRows<Row>(rows: Row[], describe: Describe<Row>): Row[] {
    return this.#streets(listOf('street', rows, describe)).map(({ row }) => row);
  }

  /** From a street search, which is tried with several spellings until it knows the street. */
  async searchStreet<Row>(
    search: (term: string) => Promise<Row[]>,
    describe: Describe<Row>,
    spellings: (street: string) => string[] = searchTerms,
  ): Promise<Row> {
    const street = this.#address.searchText();
    const [first = street, ...others] = spellings(street).slice(0, MOST_SEARCHES);
    let entries = describeAll(await search(first), describe);
    for (const term of this.#request.suggesting ? [] : others) {
      if (entries.some((entry) => isStreet(entry, street))) break;
      entries = [...entries, ...describeAll((await optional(search(term))) ?? [], describe)];
    }
    return this.#one('street', this.#streets(entries));
  }

  /** From a street's house numbers, ranges or "alle Hausnummern". */
  number<Row>(rows: Row[], describe: Describe<Row>): Row {
    const entries = listOf('number', rows, describe);
    const match = matchNumber(entries, this.#request);
    if (!match.sure && !this.#request.number) throw incomplete('number');
    return this.#one('number', this.#decide('number', this.#nextStep('number'), entries, match));
  }

  /** For what only the resident can know, such as a pickup point. A single row is taken. */
  option<Row>(about: Question, rows: Row[], describe: Describe<Row>): Row {
    const entries = listOf(about, rows, describe);
    const match = { entries, sure: allAlike(entries) };
    return this.#one(about, this.#decide(about, this.#nextStep(about), entries, match));
  }

  #streets<Row>(entries: Described<Row>[]): Described<Row>[] {
    const { street, suggesting, town, village = town } = this.#request;
    const isRest = ({ name }: Entry): boolean =>
      /^\W*(alle|restliche|übrige|sonstige)n? .*stra(ß|ss)en/i.test(name);
    if (suggesting)
      throw new StreetsListed(entries.filter((entry) => !isRest(entry)).map(({ name }) => name));

    const rest = entries.filter(isRest);
    const step = this.#nextStep('street');
    const [only] = entries;
    if (
      only &&
      entries.length === 1 &&
      !this.#address.searched &&
      (isRest(only) || samePlace(only.name, village))
    ) {
      return entries;
    }
    if (!street && rest.length === 0 && entries.length > 1) throw incomplete('street');
    const match = street
      ? matchStreet(entries, street, this.#request)
      : { entries, sure: entries.length === 1 };
    // "All other streets" is also what a typing error would get, so it is offered and not taken.
    const offered = match.sure ? match : { entries: [...new Set([...match.entries, ...rest])], sure: false };
    if (offered.entries.length === 0 && this.#askVillage) throw this.#askVillage;
    return this.#decide('street', step, entries, offered);
  }

  /** The town's own row first, then all that are not another municipality. */
  #villagesAmong<E extends Entry>(entries: E[]): E[] {
    const { town, municipalityId } = this.#request;
    const towns = districtAround(municipalityId);
    return [
      ...entries.filter(({ name }) => samePlace(name, town)),
      ...entries.filter(({ name }) => !towns.some((other) => samePlace(name, other.name))),
    ];
  }

  /** Names a step of the walk, so that its answer is found again: "place", then "place2". */
  #nextStep(about: Question): string {
    this.#steps.push(about);
    const count = this.#steps.filter((step) => step === about).length;
    return count === 1 ? about : `${about}${count}`;
  }

  #decide<E extends Entry>(about: Question, step: string, all: E[], { entries, sure }: Match<E>): E[] {
    const answer = this.#answers.get(step);
    const isAnswer = (entry: E): boolean => nameKey(labelOf(entry)) === nameKey(answer ?? '');
    const answered = (): E[] => (entries.some(isAnswer) ? entries : all).filter(isAnswer);
    // An answer whose row has gone is asked again: the row that is left may be the one that was declined.
    const chosen = answer === null ? (sure ? entries : []) : answered();
    if (chosen[0]) {
      this.picked.push(labelOf(chosen[0]));
      return chosen;
    }
    if (entries.length === 0) throw notFound(about === 'place' ? 'place' : 'street');
    throw this.#question(about, step, entries);
  }

  /** Different rows under one name can only be told apart by their order. */
  #one<Row>(about: Question, entries: Described<Row>[]): Row {
    const distinct = [
      ...new Map(entries.map((entry) => [entry.zone ?? JSON.stringify(entry.row), entry])).values(),
    ];
    const twins = distinct.map((entry, at) => ({ name: `${labelOf(entry)} (${at + 1})`, row: entry.row }));
    const [chosen] =
      distinct.length === 1 || oneZone(entries)
        ? entries
        : this.#decide(about, this.#nextStep(about), twins, { entries: twins, sure: false });
    return (chosen as Described<Row>).row;
  }

  #question(about: Question, step: string, entries: Entry[]): Stop {
    const choices = [...new Set(entries.map(labelOf))].map((label) => {
      const answers = new URLSearchParams(this.#answers);
      answers.set(step, label);
      return { id: answers.toString(), label };
    });
    return new Stop({ status: 'choose', about, choices });
  }
}
