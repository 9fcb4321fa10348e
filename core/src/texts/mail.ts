import { bilingual } from './bilingual.ts';

export const mail = bilingual(
  {
    code: {
      subject: '{{code}} ist dein Code für den Abfallkalender',
      text: 'Dein Anmeldecode: {{code}}\n\nEr gilt {{minutes}} Minuten und nur auf dem Gerät, auf dem du ihn angefordert hast. Gib ihn niemandem weiter.\n\nDu wolltest dich nicht anmelden? Dann musst du nichts tun.',
    },
    footer: 'Du hast diese Erinnerung im Abfallkalender eingeschaltet. Abbestellen:',
    unsubscribe: {
      button: 'E-Mails abbestellen',
      ask: {
        title: 'Keine Erinnerungen mehr per E-Mail?',
        text: 'Das gilt für die Adresse aus dieser E-Mail. Mitteilungen auf deinem Telefon bleiben, wie sie sind.',
      },
      done: {
        title: 'Abbestellt',
        text: 'Für diese Adresse kommen keine E-Mails mehr. In der App kannst du sie wieder einschalten.',
      },
      unknown: {
        title: 'Dieser Link gilt nicht mehr',
        text: 'Die Adresse oder das Konto wurde gelöscht. Dafür kommen keine E-Mails mehr.',
      },
    },
  },
  {
    code: {
      subject: '{{code}} is your code for the Waste Calendar',
      text: 'Your sign-in code: {{code}}\n\nIt works for {{minutes}} minutes, and only on the device where you asked for it. Do not give it to anyone.\n\nYou did not want to sign in? Then there is nothing to do.',
    },
    footer: 'You turned this reminder on in the Waste Calendar. Unsubscribe:',
    unsubscribe: {
      button: 'Stop the e-mails',
      ask: {
        title: 'No more reminders by e-mail?',
        text: 'This is for the address in that e-mail. Notifications on your phone stay as they are.',
      },
      done: {
        title: 'Unsubscribed',
        text: 'There will be no more e-mails for this address. You can turn them on again in the app.',
      },
      unknown: {
        title: 'This link no longer works',
        text: 'The address or the account was deleted. There will be no more e-mails for it.',
      },
    },
  },
);
