import { bilingual } from './bilingual.ts';

export const dates = bilingual(
  {
    today: 'heute',
    tomorrow: 'morgen',
    yesterday: 'gestern',
    inDays: 'in {{count}} Tagen',
    daysAgo: 'vor {{count}} Tagen',
    daily: 'täglich',
    severalTimesAWeek: 'mehrmals pro Woche',
    everyWeeks_one: 'wöchentlich',
    everyWeeks_other: 'alle {{count}} Wochen',
    onceOnly: 'einmalig',
    irregular: '{{count}} Termine',
  },
  {
    today: 'today',
    tomorrow: 'tomorrow',
    yesterday: 'yesterday',
    inDays: 'in {{count}} days',
    daysAgo: '{{count}} days ago',
    daily: 'daily',
    severalTimesAWeek: 'several times a week',
    everyWeeks_one: 'weekly',
    everyWeeks_other: 'every {{count}} weeks',
    onceOnly: 'once',
    irregular: '{{count}} dates',
  },
);
