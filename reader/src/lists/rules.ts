import type { Category } from '@waste/core/bins/category';
import { holidayOn } from '@waste/core/holidays/holidays';
import { DOUBTFUL, type Sighting } from '../dates/sighting.ts';
import { boxOf, onOneLine, overlapX } from '../geometry.ts';
import { boxAround, heightOf } from '../page/box.ts';
import type { Word } from '../page/page.ts';
import { mentionsIn } from '../text/bins.ts';
import { linesOf, phraseOf, phrasesOf, type Phrase } from '../text/phrases.ts';
import { districtsIn } from '../text/tours.ts';
import { contextOf, districtHeading, sheetOf, type Context } from './labels.ts';
import { districtsOfContexts } from './list-sightings.ts';
import { daysOfRule, namesWeekday, shiftsIn } from './rule-text.ts';

const RULE_CONFIDENCE = 0.8;
const COLLECTED_BY_RULE: Category[] = ['residual', 'organic', 'paper', 'packaging', 'glass'];
const OPENING_HOURS =
  /ffnungszeit|ge[oö]ffnet|geschlossen|sprechzeit|\d ?(?:Uhr|h)? ?(?:bis|[-–]) ?\d[\d.:]* ?(?:Uhr|h\b)|\d[:h]\d\d ?(?:bis|[-–])/i;

const SHIFTS = /verschieb|verschob|verleg|statt\b|feiertag|ersatz|änderung|→|->/i;
const COLLECTING = /abfuhr|abhol|abgeholt|abgefahren|leerung|leert|sammlung|gesammelt/i;
/** Without a word for collecting, a sentence with a verb like these is about something else. */
const OTHER_BUSINESS = /\b(?:Sie|du|wir|ist|sind|gibt|kann|k[oö]nnen|werden|wird|erh[aä]lt\w*)\b/;

const isAboutCollection = (text: string): boolean => COLLECTING.test(text) || !OTHER_BUSINESS.test(text);

/** The dates that printed rules stand for, and the words that went into them. */
export function ruleSightings(words: Word[], year: number): { sightings: Sighting[]; used: Set<Word> } {
  const phrases = phrasesOf(words);
  const rules = phrases
    .filter(
      (phrase) =>
        namesWeekday(phrase.text) &&
        isAboutCollection(phrase.text) &&
        !OPENING_HOURS.test(withNextOnLine(phrase, phrases)),
    )
    .map((phrase) => ({ ...withContinuation(phrase, phrases), ...boxOf(phrase) }));
  const ruleWords = new Set(rules.flatMap(({ words }) => words));
  const sheet = sheetOf(
    words.filter((word) => !ruleWords.has(word)),
    rules,
  );
  const read = rules.flatMap((rule) => {
    const mentions = mentionsIn(rule.text);
    const own: Context = {
      label: { ...rule, mentions },
      isNear: true,
      places: [],
      districts: districtHeading(rule, sheet),
    };
    const context = mentions.length > 0 ? own : contextOf(rule, sheet);
    const days = context?.isNear ? daysOfRule(rule.text, context.label.text, year) : [];
    return context && days.length > 0 ? [{ rule, context, days }] : [];
  });
  const used = new Set(read.flatMap(({ rule }) => rule.words));
  const lines = read.length > 0 ? linesOf(words.filter((word) => !used.has(word))).map(phraseOf) : [];
  const firstShift = lines.findIndex(({ text }) => SHIFTS.test(text));
  const shiftLines = lines.filter(
    ({ text }, i) => firstShift >= 0 && i >= firstShift && shiftsIn(text, year).length > 0,
  );
  const shifts = new Map(shiftLines.flatMap(({ text }) => shiftsIn(text, year)));
  const districts = districtsOfContexts(
    read.map(({ context }) => context),
    1,
  );
  const sightings = read.flatMap(({ rule, context, days }, i) =>
    context.label.mentions
      .filter(({ bin }) => COLLECTED_BY_RULE.includes(bin.category))
      .flatMap(({ bin }) =>
        days.map((day): Sighting => {
          const date = shifts.get(day) ?? day;
          const named = districtsIn(rule.text);
          // Hardly any authority collects on a holiday, whatever its rule says.
          const confidence = holidayOn(date, null) ? DOUBTFUL : RULE_CONFIDENCE;
          return {
            date,
            bin,
            districts: named.length > 0 ? named : districts[i]!,
            confidence,
            box: boxAround(rule.words),
            source: 'rule',
          };
        }),
      ),
  );
  return { sightings, used: new Set([...used, ...shiftLines.flatMap(({ words }) => words)]) };
}

const withNextOnLine = (phrase: Phrase, phrases: Phrase[]): string =>
  `${phrase.text} ${phrases.filter((next) => next.left > phrase.left && onOneLine(next, phrase)).sort((a, b) => a.left - b.left)[0]?.text}`;

/** A rule runs on into the lines below it, as long as they start neither another rule nor another bin. */
function withContinuation(rule: Phrase, phrases: Phrase[]): Phrase {
  const last = rule.words.at(-1)!;
  const next = phrases.find(
    (phrase) =>
      phrase.top > last.top + heightOf(last) / 2 &&
      phrase.top < last.bottom + 0.8 * heightOf(last) &&
      overlapX(phrase, rule) > 0,
  );
  if (!next || mentionsIn(next.text).length > 0 || districtsIn(next.text).length > 0) return rule;
  const isOpen = /\([^)]*$|[,;:+–-]$|\b(?:am|und|ab|in|der|den)$/.test(rule.text);
  const goesOn =
    /^(?:\(|au(?:ß|ss)er|ausf|ausn|ersatz|daf|ab |erst|beginn|(?:in )?(?:un)?gerade|im monat)/i.test(
      next.text,
    );
  return isOpen || goesOn ? withContinuation(phraseOf([...rule.words, ...next.words]), phrases) : rule;
}
