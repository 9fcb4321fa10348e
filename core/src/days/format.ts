// Written out rather than left to Intl, so that phone, browser and mail spell a day alike.
import type { Language } from '../texts/bilingual.ts';
import type { Translator } from '../texts/translate.ts';
import { dayOfMonth, daysBetween, weekdayOf, yearOf, type Day, type Month } from './day.ts';

export const WEEKDAYS: Record<Language, string[]> = {
  de: 'Montag Dienstag Mittwoch Donnerstag Freitag Samstag Sonntag'.split(' '),
  en: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
};

export const SHORT_WEEKDAYS: Record<Language, string[]> = {
  de: WEEKDAYS.de.map((name) => name.slice(0, 2)),
  en: WEEKDAYS.en.map((name) => name.slice(0, 3)),
};

export const MONTHS: Record<Language, string[]> = {
  de: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};

export const weekdayName = (day: Day, { language }: Translator): string =>
  WEEKDAYS[language][weekdayOf(day)] ?? '';

export const monthName = (month: Month | Day, { language }: Translator): string =>
  MONTHS[language][Number(month.slice(5, 7)) - 1] ?? '';

/** "Januar 2027" */
export const formatMonth = (month: Month, t: Translator): string => `${monthName(month, t)} ${yearOf(month)}`;

/** "12. Januar" */
export const formatDayAndMonth = (day: Day, t: Translator): string =>
  `${dayOfMonth(day)}${t.language === 'de' ? '.' : ''} ${monthName(day, t)}`;

/** "12. Januar 2027" */
export const formatDate = (day: Day, t: Translator): string => `${formatDayAndMonth(day, t)} ${yearOf(day)}`;

/** "Dienstag, 12. Januar" */
export const formatDay = (day: Day, t: Translator): string =>
  `${weekdayName(day, t)}, ${formatDayAndMonth(day, t)}`;

/** "Dienstag, 12. Januar 2027" */
export const formatFullDay = (day: Day, t: Translator): string =>
  `${weekdayName(day, t)}, ${formatDate(day, t)}`;

/** "Di 12.1." or "Tue 12 Jan" */
export function formatShortDay(day: Day, t: Translator): string {
  const weekday = SHORT_WEEKDAYS[t.language][weekdayOf(day)];
  return t.language === 'de'
    ? `${weekday} ${dayOfMonth(day)}.${Number(day.slice(5, 7))}.`
    : `${weekday} ${dayOfMonth(day)} ${monthName(day, t).slice(0, 3)}`;
}

/** "morgen", "in 5 Tagen" */
export function relativeDay(day: Day, today: Day, t: Translator): string {
  const days = daysBetween(today, day);
  if (days === 0) return t('dates.today');
  if (Math.abs(days) === 1) return t(days > 0 ? 'dates.tomorrow' : 'dates.yesterday');
  return t(days > 0 ? 'dates.inDays' : 'dates.daysAgo', { count: Math.abs(days) });
}

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
