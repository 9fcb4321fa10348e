// What stands beside the material in a bin's name: details that tell bins apart, districts, and boilerplate.
import { fold } from '../text/fold.ts';

const RHYTHM =
  /(?:(?:\d{1,2}|zwei|drei|vier|sechs|acht|vierzehn)[ .-]{0,2})?(?:w(?:ö|oe|o)ch(?:entl(?:ich|\.)?|ig|\.)|t(?:ä|ae)g(?:lich|ig|l?\.)|monatlich)|alle (?:\d{1,2}|zwei|drei|vier) (?:Wochen|Tage)|\b\d{1,2}[ -]?(?:w(?:ö|oe|o|l)?|tgl?)(?![a-zäöü])\.?|\b(?:bi-?)?weekly|fortnightly|monthly/i;

const SIZE = /\d[\d.,]*(?: ?[-/] ?\d[\d.,]*)? ?(?:l|ltr|liter|m³|m3|cbm)(?![a-zäöü])/i;

const OTHER_DETAIL =
  /\bwoe?\b|woech|rhythmus|turnus|\d ?%|\b(?:[468]0|120|240|360|660|770|1\.?100)\b|(?<!glas|kleider|wertstoff)container|tonne|sack|saecke|behaelter|deckel|aufkleber|plakette|(?:voll|teil)service|gewerbe|wohnanlage|saison|strassen(?:weise|sammlung)|abruf|anmeldung|\btyp\b|\b(?:rot|weiss|lila)\b/;

export const rhythmIn = (text: string): string | undefined => RHYTHM.exec(text)?.[0];
export const sizeIn = (text: string): string | undefined => SIZE.exec(text)?.[0];

/** Whether a text says which size, rhythm or sort of a bin is meant. */
export const isDetail = (text: string): boolean =>
  RHYTHM.test(text) || SIZE.test(text) || OTHER_DETAIL.test(fold(text));

/** "Bezirk 1", "Tour A", "Abfuhrgebiet Nord". The number of a size or rhythm is none. */
export const DISTRICT =
  /\b(?:(?:[A-Za-zü]*(?:[Bb]ezirk|[Gg]ebiet|[Tt]our|[Rr]evier)|BEZIRK|TOUR|Zone|Bereich|District|Route)e?(?::? ?(?:Nr\.? ?)?(?=\d)|:? )|(?:Bez\.|EB|AB) ?(?=\d))(?:\d{1,3}[A-Za-z]?|[A-Z]\d{0,2}|[IVX]{1,4}|Nord|S(?:ü|ue)d|Ost|West|Mitte)(?![\wäöüß]|[.,]\d| ?(?:l|Liter)\b|[ -]{0,2}(?:w(?:ö|oe)|t(?:ä|ae)g))(?:(?: ?[,+&/] ?|-| und | bis )(?:\d{1,2}|[A-Z])(?![\wäöüß.-]| ?(?:l\b|w(?:ö|oe)|t(?:ä|ae)g)))*/;

const WEEKDAY = '(?:Mo(?:ntag)?|Di(?:enstag)?|Mi(?:ttwoch)?|Do(?:nnerstag)?|Fr(?:eitag)?|Sa(?:mstag)?)\\b';

/** Wording that varies between the dates of one bin, or is the same for every bin. */
const BOILERPLATE = new RegExp(
  [
    '[\\p{So}\\p{Sk}\\u{FE0F}\\u{20E3}*!"„“]',
    `(?:\\b(?:am|vom|auf|den|statt|für) ){0,3}(?:\\b${WEEKDAY}\\.?,? (?:den )?)?\\b\\d{1,2}\\. ?\\d{1,2}\\.(?:\\d{2,4})?`,
    '(?:\\b(?:ab|um|von|bis) )?\\b\\d{1,2}(?::\\d\\d(?: ?Uhr)?|(?:\\.\\d\\d)? ?Uhr)',
    '\\b20[1-4]\\d\\b|\\bKW ?\\d+',
    '\\b(?:wird|werden) (?:morgen |heute )?(?:abgeholt|geleert|abgefahren)\\.?',
    '\\b(?:nicht vergessen|auf Tour|bitte|heute|morgen(?: ist)?|today|tomorrow|reminder|achtung|erinnerung(?: (?:an|für))?)\\b',
    '\\b(?:(?:he)?raus|hinaus|bereit) ?stellen\\b',
    '(?<![\\p{L}-]|\\bkeine? |\\bno )(?:(?:Müll|Muell|Abfall)?(?:abfuhr|abhol|leerungs|entsorgungs)(?:termine?|tag|zeit|kalender|plan)?|(?:Müll|Abfall)(?:kalender|termine?)|Abholung|Leerung|Entsorgung|Termin|collection|collecte)(?: (?:der|des|von|für|Ihrer|de|du))?(?!\\p{L})',
    '\\b(?:Sonder|Ersatz|Nachhol|Ausweich)termin\\b|\\b[a-z]*ver(?:schiebung|legung)\\b|\\bFeiertagsregelung',
    '\\b(?:verschoben|verlegt|vorverlegt|vorgezogen|nachgeholt|geändert|moved)\\p{L}*(?: (?:wegen|wg\\.) \\p{L}+)?',
  ].join('|'),
  'giu',
);

export const withoutBoilerplate = (text: string): string => text.replace(BOILERPLATE, ' ');

/** Without doubled spaces, or punctuation left dangling by what was taken out. */
export const tidy = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .replace(/\([ ,:;.–-]*\)/g, '')
    .replace(/ ?\( ?/g, ' (')
    .replace(/ ([),])/g, '$1')
    .replace(/^[ ,:;/|.–-]+|[ ,:;/|–-]+$/g, '');

const SPELLED_OUT =
  /mue(?=ll)|behae(?=lt)|woe(?=ch)|tae(?=g)|bae(?=um)|grue(?=n)|sae(?=ck)|abfae(?=ll)|gerae(?=t)/gi;
const UMLAUTS: Record<string, string> = { ae: 'ä', oe: 'ö', ue: 'ü' };

/** As a resident would write it: "der gelben Saecke" has become "Gelbe Säcke". */
export const spelledWell = (name: string): string =>
  name
    .replace(
      /\b(?:Restm|Restabf|Bioabf|Biom|Sperrm)\./gi,
      (short) => short.slice(0, -1) + (/m\.$/.test(short) ? 'üll' : 'all'),
    )
    .replace(/\bG(?:elb)?\. ?Sack/i, 'Gelber Sack')
    .replace(/ Und /g, ' und ')
    .replace(SPELLED_OUT, (found) => found.slice(0, -2) + (UMLAUTS[found.slice(-2)] ?? found.slice(-2)))
    .replace(/\b(gelbe|blaue|braune|graue|schwarze|grüne)n (\S+)/gi, (_, colour: string, noun: string) =>
      /(?:sack|behälter|container)$/i.test(noun) ? `${colour}r ${noun}` : `${colour} ${noun}`,
    )
    .replace(/^./, (first) => first.toUpperCase());
