import { bilingual } from './bilingual.ts';

export const feed = bilingual(
  {
    title: 'Kalender-Abo',
    summary: 'Termine in Apple Kalender, Google oder Outlook',
    intro: {
      title: 'Deine Termine in deinem Kalender',
      text: 'Abonniere einen Link, und verlegte Termine ändern sich dort von selbst.',
    },
    needsAccount: 'Dafür brauchst du ein Konto.',
    needsNetwork: 'Für das Kalender-Abo brauchst du eine Verbindung.',
    notLoaded: 'Dein Link konnte nicht geladen werden',
    create: 'Link erstellen',
    yourLink: 'Dein Link',
    copy: 'Link kopieren',
    copied: 'Link kopiert',
    notCopied: 'Kopieren ging nicht. Markiere den Link und kopiere ihn selbst.',
    subscribe: 'Im Kalender öffnen',
    noCalendarApp: 'Keine App hier öffnet Kalender-Links. Kopiere den Link und folge der Anleitung.',
    share: 'Teilen',
    addresses: 'Adressen im Abo',
    allAddresses: 'Alle Adressen',
    allAddressesDetail: 'Auch solche, die du später hinzufügst',
    empty: { title: 'Das Abo ist leer', text: 'Es enthält keine Adresse und zeigt deshalb keine Termine.' },
    alarm: 'Alarm im Kalender',
    alarmDetail: 'Am Vortag, zur Uhrzeit deiner Erinnerung',
    alarmNote: 'Nicht jeder Kalender übernimmt Alarme aus einem Abo.',
    help: {
      title: 'So richtest du es ein',
      apple:
        'Tippe auf „Im Kalender öffnen“ und bestätige das Abo. Am Mac geht es auch über Ablage › Neues Kalenderabonnement. Für den Alarm darf „Hinweise entfernen“ nicht eingeschaltet sein.',
      google:
        'Kopiere den Link und öffne calendar.google.com am Computer. Wähle neben „Weitere Kalender“ das Plus, dann „Per URL“, und füge den Link ein. Schalte den Kalender danach in der App auf deinem Telefon ein.',
      outlook:
        'Kopiere den Link und öffne den Kalender in Outlook im Browser. Wähle „Kalender hinzufügen“, dann „Aus dem Internet abonnieren“, und füge den Link ein.',
      note: 'Dein Kalender bestimmt, wie oft er nachsieht. Bis eine Änderung erscheint, kann ein Tag vergehen.',
    },
    secretNote: 'Wer den Link hat, sieht deine Termine und die Namen deiner Adressen.',
    regenerate: 'Link erneuern',
    regenerateQuestion:
      'Der alte Link gilt dann sofort nicht mehr. Du musst den neuen in jedem Kalender abonnieren.',
    revoke: 'Abo beenden',
    revokeQuestion: 'Der Link gilt dann sofort nicht mehr, und deine Kalender bekommen keine Termine mehr.',
  },
  {
    title: 'Calendar feed',
    summary: 'Your dates in Apple Calendar, Google or Outlook',
    intro: {
      title: 'Your dates in your own calendar',
      text: 'Subscribe to a link, and dates that move will change there by themselves.',
    },
    needsAccount: 'It needs an account.',
    needsNetwork: 'The calendar feed needs a connection.',
    notLoaded: 'Your link could not be loaded',
    create: 'Create link',
    yourLink: 'Your link',
    copy: 'Copy link',
    copied: 'Link copied',
    notCopied: 'Copying failed. Select the link and copy it yourself.',
    subscribe: 'Open in calendar',
    noCalendarApp: 'No app here opens calendar links. Copy the link and follow the steps below.',
    share: 'Share',
    addresses: 'Addresses in the feed',
    allAddresses: 'All addresses',
    allAddressesDetail: 'Also those that you add later',
    empty: { title: 'The feed is empty', text: 'It holds no address, so it shows no dates.' },
    alarm: 'Alarm in the calendar',
    alarmDetail: 'The day before, at the time of your reminder',
    alarmNote: 'Not every calendar takes alarms from a feed.',
    help: {
      title: 'How to set it up',
      apple:
        'Tap “Open in calendar” and confirm the subscription. On a Mac you can also use File › New Calendar Subscription. For the alarm, “Remove Alerts” must be off.',
      google:
        'Copy the link and open calendar.google.com on a computer. Choose the plus beside “Other calendars”, then “From URL”, and paste the link. Then turn the calendar on in the app on your phone.',
      outlook:
        'Copy the link and open the calendar in Outlook on the web. Choose “Add calendar”, then “Subscribe from web”, and paste the link.',
      note: 'Your calendar decides how often it looks. A change can take a day to show.',
    },
    secretNote: 'Anyone with the link sees your dates and the names of your addresses.',
    regenerate: 'Regenerate link',
    regenerateQuestion:
      'The old link stops working at once. You must subscribe to the new one in each calendar.',
    revoke: 'End the feed',
    revokeQuestion: 'The link stops working at once, and your calendars get no more dates.',
  },
);
