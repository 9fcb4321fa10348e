import { bilingual } from './bilingual.ts';

export const reminders = bilingual(
  {
    remark: {
      bring: '{{bins}} hinbringen: {{detail}}',
      atTime: '{{bins}}: {{detail}}',
      moved: '{{bins}}: verlegt von {{detail}}',
      mayMove: '{{bins}}: Feiertag ({{detail}}), der Termin kann sich verschieben',
      uncertain: '{{bins}}: Termin unsicher, bitte prüfen',
      unconfirmed: '{{bins}}: Termin nicht mehr bestätigt, bitte prüfen',
      lastKnown: '{{bins}}: letzter bekannter Termin',
    },
    warning: {
      datesEnding: {
        title: 'Deine Termine enden bald',
        body: 'Sie reichen bis zum {{date}}. Öffne die App, um neue zu laden oder zu importieren.',
      },
      datesEnded: {
        title: 'Keine weiteren Termine',
        body: 'Nach dem {{date}} kommt keine Erinnerung mehr. Öffne die App, um neue Termine zu laden oder zu importieren.',
      },
      planEnding: {
        title: 'Deine Erinnerungen laufen aus',
        body: 'Das ist die letzte, die dein Telefon vormerken konnte. Tippe hier, dann geht es weiter.',
      },
      hibernation: {
        title: 'Einmal tippen, damit es weiter klingelt',
        body: 'Android pausiert Apps, die lange nicht geöffnet wurden, und mit ihnen deine Erinnerungen.',
      },
      interrupted: {
        title: 'Erinnerungen nicht vollständig gestellt',
        body: 'Die App wurde dabei unterbrochen. Tippe hier, dann holt sie es nach.',
      },
    },
  },
  {
    remark: {
      bring: 'Bring {{bins}} to {{detail}}',
      atTime: '{{bins}}: {{detail}}',
      moved: '{{bins}}: moved from {{detail}}',
      mayMove: '{{bins}}: public holiday ({{detail}}), the date may move',
      uncertain: '{{bins}}: date uncertain, please check',
      unconfirmed: '{{bins}}: date no longer confirmed, please check',
      lastKnown: '{{bins}}: last known date',
    },
    warning: {
      datesEnding: {
        title: 'Your dates end soon',
        body: 'They go up to {{date}}. Open the app to load or import new ones.',
      },
      datesEnded: {
        title: 'Dates have run out',
        body: 'There are no reminders after {{date}}. Open the app to load or import new dates.',
      },
      planEnding: {
        title: 'Your reminders are running out',
        body: 'This is the last one that your phone could hold. Tap here to carry on.',
      },
      hibernation: {
        title: 'Tap once to keep your reminders',
        body: 'Android pauses apps that have not been opened for a long time, and their reminders with them.',
      },
      interrupted: {
        title: 'Not all reminders are set',
        body: 'The app was interrupted while setting them. Tap here to finish.',
      },
    },
  },
);
