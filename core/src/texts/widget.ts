import { bilingual } from './bilingual.ts';

export const widget = bilingual(
  {
    name: 'Nächste Abholung',
    description: 'Zeigt, welche Tonne als Nächstes dran ist.',
    mayMove: 'Feiertag, evtl. verlegt',
    unsure: 'Nicht bestätigt',
    moved: 'Verlegt',
    done: 'Ist draußen',
    bring: 'Hinbringen: {{stops}}',
    noAddress: { message: 'Adresse hinzufügen', hint: 'Dann steht hier deine nächste Abholung.' },
    noDates: { message: 'Keine weiteren Termine', hint: 'Tippe, um neue zu laden.' },
    stale: { message: 'Bitte App öffnen', hint: 'Dann geht es hier weiter.' },
  },
  {
    name: 'Next collection',
    description: 'Shows which bin is next.',
    mayMove: 'Holiday, may move',
    unsure: 'Not confirmed',
    moved: 'Moved',
    done: 'It’s out',
    bring: 'Bring to {{stops}}',
    noAddress: { message: 'Add an address', hint: 'Your next collection will show here.' },
    noDates: { message: 'Dates have run out', hint: 'Tap to get new ones.' },
    stale: { message: 'Please open the app', hint: 'Your dates will carry on here.' },
  },
);
