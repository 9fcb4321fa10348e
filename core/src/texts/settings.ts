import { bilingual } from './bilingual.ts';

export const welcome = bilingual(
  {
    title: 'Nie wieder die Tonne vergessen',
    address: 'Adresse einmal eingeben',
    addressText: 'Die Termine kommen von deinem Entsorger, oder aus Foto, PDF oder iCal-Datei.',
    reminder: 'Am Vorabend erinnert werden',
    reminderText: 'Per Mitteilung, E-Mail oder in deinem Kalender.',
    free: 'Kostenlos und privat',
    start: 'Los geht’s',
    haveData: 'Ich habe schon ein Konto',
  },
  {
    title: 'Never miss a bin day again',
    address: 'Enter your address once',
    addressText: 'Dates come from your waste authority, or from a photo, PDF or iCal file.',
    reminder: 'Get a reminder the evening before',
    reminderText: 'By notification, by e-mail or in your calendar.',
    free: 'Free and private',
    start: 'Get started',
    haveData: 'I have an account already',
  },
);

export const settings = bilingual(
  {
    title: 'Einstellungen',
    language: 'Sprache',
    deviceLanguage: 'Wie das Gerät',
    privacy: 'Datenschutz',
    promise: 'Kein Tracking, keine Werbung. Ohne Konto speichern wir nichts über dich.',
    about: 'Über diese App',
    onDevice: 'Auf deinem Gerät',
    onDeviceText:
      'Adressen, Termine und Einstellungen liegen auf deinem Gerät. Auch iCal-Dateien, Erinnerungen und die A–Z-Suche bleiben dort.',
    lookups: 'Bei der Adresssuche',
    lookupsText:
      'Unser Server gibt deine Adresse an den zuständigen Entsorger weiter, bei der Suche und beim Aktualisieren. Er merkt sich die Antwort kurz im Arbeitsspeicher und protokolliert nichts.',
    uploads: 'Bei Foto und PDF',
    uploadsText:
      'Die Datei wird auf unserem Server gelesen und gelöscht, wenn der Import endet, spätestens nach einem Tag.',
    withAccount: 'Mit Konto',
    withAccountText:
      'Wir speichern deine E-Mail-Adresse, Adressen und Termine, nur für Abgleich, Kalender-Abo und E-Mail-Erinnerungen. „Konto löschen“ entfernt alles.',
    credits: 'Datenquellen',
    creditsText:
      'Postleitzahlen: © OpenStreetMap-Mitwirkende (ODbL). Feiertage: date-holidays (CC BY-SA). Das Abfall-A–Z hat ein Sprachmodell geschrieben.',
    unreadableTitle: 'Deine gespeicherten Daten lassen sich nicht lesen',
    unreadableText:
      'Sie bleiben unverändert erhalten. Vielleicht stammen sie aus einer neueren Version: Aktualisiere die App.',
    saveCopy: 'Kopie als Datei speichern',
    startAfresh: 'Beiseitelegen und neu beginnen',
    crashTitle: 'Hier ist etwas schiefgegangen',
    crashText: 'Deine Termine sind sicher gespeichert.',
  },
  {
    title: 'Settings',
    language: 'Language',
    deviceLanguage: 'Same as the device',
    privacy: 'Privacy',
    promise: 'No tracking, no ads. Without an account we keep nothing about you.',
    about: 'About this app',
    onDevice: 'On your device',
    onDeviceText:
      'Addresses, dates and settings are stored on your device. iCal files, reminders and the A–Z search stay there too.',
    lookups: 'When you look up an address',
    lookupsText:
      'Our server passes your address to your waste authority, when you search and when dates are refreshed. It holds the answer in memory for a short while and logs nothing.',
    uploads: 'With a photo or PDF',
    uploadsText:
      'The file is read on our server and deleted when the import ends, or after a day at the latest.',
    withAccount: 'With an account',
    withAccountText:
      'We store your e-mail address, addresses and dates, only for sync, the calendar feed and e-mail reminders. “Delete account” removes everything.',
    credits: 'Data sources',
    creditsText:
      'Postcodes: © OpenStreetMap contributors (ODbL). Holidays: date-holidays (CC BY-SA). The waste A–Z was written by a language model.',
    unreadableTitle: 'Your stored data cannot be read',
    unreadableText: 'It is kept unchanged. It may come from a newer version: update the app.',
    saveCopy: 'Save a copy as a file',
    startAfresh: 'Set it aside and start afresh',
    crashTitle: 'Something went wrong here',
    crashText: 'Your dates are safely stored.',
  },
);
