import { bilingual } from './bilingual.ts';

export const account = bilingual(
  {
    title: 'Konto',
    why: 'Für E-Mail-Erinnerungen, Kalender-Abo und mehrere Geräte',
    signIn: 'Anmelden',
    emailQuestion: 'Wie lautet deine E-Mail-Adresse?',
    emailText:
      'Wir schicken dir einen Code, ein Passwort brauchst du nicht. Bist du neu hier, entsteht so dein Konto.',
    email: 'E-Mail-Adresse',
    whatIsStored:
      'Mit einem Konto speichern wir deine E-Mail-Adresse, deine Adressen, Termine und Erinnerungen, und zwar nur dafür. Du kannst alles jederzeit löschen.',
    sendCode: 'Code senden',
    codeQuestion: 'Gib den Code ein',
    codeText: 'Wir haben {{digits}} Ziffern an {{email}} geschickt. Sie gelten {{minutes}} Minuten.',
    code: 'Code',
    invalidCode: 'Der Code hat acht Ziffern.',
    wrongCode: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    tooManyCodes: 'Es wurden zu viele Codes angefordert. Versuche es später noch einmal.',
    mailFailed: 'Die E-Mail konnte nicht gesendet werden. Prüfe die Adresse oder versuche es später.',
    resend: 'Neuen Code senden',
    codeResent: 'Ein neuer Code ist unterwegs',
    changeEmail: 'E-Mail-Adresse ändern',
    signedIn: 'Angemeldet als {{email}}',
    onConsole: {
      title: 'Der Code steht im Terminal',
      text: 'Dieser Server verschickt keine E-Mails. Er zeigt sie dort, wo er gestartet wurde.',
    },
    off: {
      title: 'Anmelden ist hier nicht möglich',
      text: 'Dieser Server ist nicht für E-Mails eingerichtet. Alles, was kein Konto braucht, funktioniert.',
    },
    earlier: {
      question: 'Sind das deine Adressen?',
      text: 'Auf diesem Gerät war vorher ein anderes Konto angemeldet. Sollen sie in das Konto {{email}} übernommen werden?',
      note: 'Was das frühere Konto gespeichert hat, bleibt dort in jedem Fall.',
      keep: 'In mein Konto übernehmen',
      remove: 'Vom Gerät entfernen',
    },
    status: {
      synced: 'Alles gesichert',
      syncing: 'Wird abgeglichen …',
      waiting: 'Änderungen warten auf eine Verbindung',
      unreachable: 'Gerade keine Verbindung',
      paused: 'Abgleich angehalten',
    },
    signedInNote:
      'Nach dem Abmelden bleiben deine Adressen auf dem Gerät. E-Mails und Kalender-Abo laufen weiter.',
    export: 'Kontodaten exportieren',
    signOut: 'Abmelden',
    delete: 'Konto löschen',
    deleteQuestion:
      'Alles auf dem Server wird endgültig gelöscht. E-Mail-Erinnerungen und Kalender-Abo enden. Die Adressen auf diesem Gerät bleiben.',
    deleted: 'Dein Konto wurde gelöscht',
    remove: 'Adressen von diesem Gerät entfernen',
    removeQuestion:
      'Alle Adressen und ihre Erinnerungen verschwinden von diesem Gerät. Was in einem Konto gesichert ist, bleibt dort.',
    expired: {
      title: 'Bitte melde dich neu an',
      text: 'Bis dahin bleiben deine Änderungen auf diesem Gerät. Nichts geht verloren.',
    },
    full: {
      title: 'Dein Konto ist voll',
      text: 'Es fasst {{addresses}} Adressen, {{repeatRules}} Wiederholungen und 4 MB. Lösche etwas, damit Änderungen wieder ankommen.',
    },
    mailMissed: {
      title: 'Eine E-Mail-Erinnerung kam nicht an',
      text: 'Sie galt für „{{label}}“ und konnte nicht rechtzeitig gesendet werden.',
    },
    scheduleChanged: { title: 'Termine für „{{label}}“ haben sich geändert', show: 'Ansehen' },
    mails: {
      goTo: 'E-Mails gehen an',
      signIn: 'Für E-Mails musst du dich anmelden',
      signInText: 'So bestätigst du deine E-Mail-Adresse.',
      waiting: 'Noch nicht beim Server angekommen',
      waitingText: 'Für E-Mails gilt deine Änderung erst, wenn wieder eine Verbindung besteht.',
    },
  },
  {
    title: 'Account',
    why: 'For e-mail reminders, the calendar feed and several devices',
    signIn: 'Sign in',
    emailQuestion: 'What is your e-mail address?',
    emailText:
      'We will send you a code, so you need no password. If you are new here, this creates your account.',
    email: 'E-mail address',
    whatIsStored:
      'With an account we store your e-mail address, addresses, dates and reminders, and use them for nothing else. You can delete it all at any time.',
    sendCode: 'Send code',
    codeQuestion: 'Enter the code',
    codeText: 'We sent {{digits}} digits to {{email}}. They work for {{minutes}} minutes.',
    code: 'Code',
    invalidCode: 'The code has eight digits.',
    wrongCode: 'The code is wrong or has expired. Check it, or ask for a new one.',
    tooManyCodes: 'Too many codes were asked for. Try again later.',
    mailFailed: 'The e-mail could not be sent. Check the address, or try again later.',
    resend: 'Send a new code',
    codeResent: 'A new code is on its way',
    changeEmail: 'Change e-mail address',
    signedIn: 'Signed in as {{email}}',
    onConsole: {
      title: 'The code is in the terminal',
      text: 'This server sends no e-mails. It shows them where it was started.',
    },
    off: {
      title: 'You cannot sign in here',
      text: 'This server is not set up for e-mail. Everything that needs no account works.',
    },
    earlier: {
      question: 'Are these your addresses?',
      text: 'Another account was signed in on this device before. Should they be added to the account {{email}}?',
      note: 'Whatever the earlier account has saved stays there either way.',
      keep: 'Add to my account',
      remove: 'Remove from this device',
    },
    status: {
      synced: 'Everything is saved',
      syncing: 'Syncing …',
      waiting: 'Changes are waiting for a connection',
      unreachable: 'No connection right now',
      paused: 'Sync is paused',
    },
    signedInNote:
      'After signing out, your addresses stay on this device. E-mails and the calendar feed go on.',
    export: 'Export account data',
    signOut: 'Sign out',
    delete: 'Delete account',
    deleteQuestion:
      'Everything on the server is deleted for good. E-mail reminders and the calendar feed end. The addresses on this device stay.',
    deleted: 'Your account has been deleted',
    remove: 'Remove addresses from this device',
    removeQuestion:
      'All addresses and their reminders leave this device. Whatever is saved in an account stays there.',
    expired: {
      title: 'Please sign in again',
      text: 'Until then your changes stay on this device. Nothing is lost.',
    },
    full: {
      title: 'Your account is full',
      text: 'It holds {{addresses}} addresses, {{repeatRules}} repeat rules and 4 MB. Delete something so that changes get through again.',
    },
    mailMissed: {
      title: 'An e-mail reminder did not reach you',
      text: 'It was for “{{label}}” and could not be sent in time.',
    },
    scheduleChanged: { title: 'Dates for “{{label}}” have changed', show: 'Show' },
    mails: {
      goTo: 'E-mails go to',
      signIn: 'Sign in to get e-mails',
      signInText: 'That confirms your e-mail address.',
      waiting: 'Not on the server yet',
      waitingText: 'For e-mails, your change counts once there is a connection again.',
    },
  },
);
