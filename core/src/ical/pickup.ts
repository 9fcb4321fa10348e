// The day of the collection, which is not always the day of its entry.
import type { Pickup } from '../calendar/calendar.ts';
import { addDays, dayFromParts, daysBetween, weekdayOf, yearOf, type Day } from '../days/day.ts';
import { WEEKDAYS } from '../days/format.ts';
import type { Entry } from './entries.ts';
import { DAY_MINUTES, minutesOfDay } from './moments.ts';

const EVENING = '17:00';
/** A date further away than this is about something else. */
const FURTHEST_MOVE = 14;

const WEEKDAY = WEEKDAYS.de.join('|');
const DATE = `(?:(?:am|dem|den|der) )?(?:(?:${WEEKDAY}|Mo|Di|Mi|Do|Fr|Sa|So)\\.?,? (?:den |dem )?)?(\\d{1,2}\\. ?\\d{1,2}\\.)`;
const MOVED =
  /(?:verschoben|verlegt|vorgezogen|nachgeholt|(?:Termin|Feiertags)?ver(?:schiebung|legung)|(?:Ersatz|Nachhol)termin)/i;
const MAY_BE_MOVED = /versch[oi]|verleg|vorgez|nach(?:ge)?hol|statt|ersatz|urspr|eigentlich|moved|instead/i;
const MOVED_FROM = new RegExp(
  `(?:statt|anstelle(?: vo[mn])?|\\bvo[mn]|(?:Ersatz|termin|nachgeholt) für|ursprünglich|eigentlich|moved from|instead of):? (?:${DATE}|(${WEEKDAY})(?!,? (?:bis|den|\\d)))`,
  'i',
);
const MOVED_TO = new RegExp(`\\b(?:auf|moved to):? ${DATE}`, 'i');
const ON_DATE = new RegExp(`\\bam ${DATE}`, 'i');

const TOMORROW = /(?<!\b(?:am|jeden|frühen|heute|guten) )\b(?:morgen|tomorrow)\b/i;
const PUT_OUT = /(?:raus|hinaus|bereit) ?stellen|an die stra|erinnerung|vorabend|reminder|put out/i;
const DOUBT = /^\W*achtung\b|voraussichtlich|vorbehalt|vorläufig/i;

/** "26.03." in the year that brings it nearest to a day. */
function dateNear(day: Day, written = ''): Day | undefined {
  const [dayOfMonth = 0, month = 0] = written.split('.').map(Number);
  return [-1, 0, 1]
    .flatMap((years) => dayFromParts(yearOf(day) + years, month, dayOfMonth) ?? [])
    .find((date) => Math.abs(daysBetween(day, date)) <= FURTHEST_MOVE);
}

function weekdayNear(day: Day, name: string): Day {
  const weekday = WEEKDAYS.de.findIndex((known) => known.toLowerCase() === name.toLowerCase());
  return addDays(day, ((weekday - weekdayOf(day) + 10) % 7) - 3);
}

/** "statt 26.03.", "verlegt auf 25.03.", "Terminverschiebung" */
function moveIn(text: string, day: Day): Pickup | undefined {
  if (!MAY_BE_MOVED.test(text)) return undefined;
  const [origin, date, weekday] = MOVED_FROM.exec(text) ?? [];
  const from = weekday ? weekdayNear(day, weekday) : dateNear(day, date);
  const target = MOVED_TO.exec(text)?.[1];
  const word = MOVED.exec(text)?.[0];
  if (!word && (target || !origin || /^vo/i.test(origin))) return undefined;
  const to = target ? dateNear(day, target) : day;
  // Some publishers print every move of the year under every entry.
  if (!to || (origin && !from) || (from && from !== day && to !== day)) return undefined;
  if (to !== (from ?? day)) return { date: to, shiftedFrom: from ?? day };
  return word && text.length < 100 ? { date: day, note: word } : undefined;
}

function isReminderForNextDay({ day, time, minutes, summary, description }: Entry): boolean {
  if (TOMORROW.test(summary)) return true;
  const isEvening = time !== undefined && time >= EVENING;
  const named =
    summary.includes('.') || isEvening
      ? ON_DATE.exec(isEvening ? `${summary} ${description}` : summary)
      : null;
  if (named) return dateNear(day, named[1]) === addDays(day, 1);
  if (!isEvening) return false;
  const lastsOvernight = minutesOfDay(time) + minutes > DAY_MINUTES;
  return lastsOvernight || PUT_OUT.test(summary) || TOMORROW.test(description);
}

/** `isStop` is for waste that the resident brings, which may well be in the evening or over several days. */
export function pickupOfEntry(entry: Entry, isStop: boolean): Pickup {
  const { day, time = '', minutes, summary, description, replaces, isTentative } = entry;
  const shift = !isStop && isReminderForNextDay(entry) ? 1 : 0;
  const date = shift ? addDays(day, shift) : day;
  if (replaces && replaces !== day) return { date, shiftedFrom: addDays(replaces, shift) };
  const move = moveIn(summary, date) ?? moveIn(description, date);
  if (move) return move;
  // No lorry comes in the evening, and a span of days names no one day.
  const isVague = (!isStop && !shift && time >= EVENING) || minutes >= 2 * DAY_MINUTES;
  return isVague || isTentative || DOUBT.test(summary) ? { date, uncertain: true } : { date };
}
