import { bilingual } from './bilingual.ts';

export const ical = bilingual(
  {
    bring: 'Hinbringen: {{stop}}',
    time: 'Uhrzeit: {{time}}',
    moved: 'Verlegt vom {{date}}.',
    holiday: 'Feiertag ({{holiday}}): Der Termin kann sich verschieben.',
    uncertain: 'Der Termin kann sich noch ändern.',
    unconfirmed: 'Dieser Termin wurde zuletzt nicht mehr bestätigt.',
    sample: 'Das ist kein echter Termin.',
    alarm: 'Morgen: {{title}}',
  },
  {
    bring: 'Bring it to: {{stop}}',
    time: 'Time: {{time}}',
    moved: 'Moved from {{date}}.',
    holiday: 'Public holiday ({{holiday}}): the date may move.',
    uncertain: 'The date may still change.',
    unconfirmed: 'This date was no longer confirmed at the last check.',
    sample: 'This is not a real date.',
    alarm: 'Tomorrow: {{title}}',
  },
);
