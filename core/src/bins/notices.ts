// Entries that authorities put into a calendar although nothing is collected. Patterns read folded text.
import { fold } from '../text/fold.ts';

const CALLED_OFF =
  /\b(?:entfaellt|entfallen|faellt\b.*\baus|(?<!fuer )ausfall|abgesagt|storniert|cancell?ed|annulee?|no collection|findet nicht statt|keine? (?!an|ab(?:gabe|ruf))[a-z-]*(?:abfuhr|leerung|abholung|sammlung))\b/;

const ABOUT_A_BIN =
  /(?<!(?:mit|inkl\.?|incl\.?|ohne) [a-z-]*)(?:reinigung|waesche|waschen|spuelung)\b|geschlossen|closed|faellig|gebuehren(?:bescheid|einzug|zahlung)|(?:melde|bestell)(?:schluss|frist)|verteilung|\bausgabe|(?:tonnen|behaelter)-?(?:tausch|aenderung)|kompost(?:verkauf|ausgabe|markt)/;

const WITHOUT_A_BIN = new RegExp(
  [
    'hinweis|information|\\binfo\\b|notice|gebuehr|kalender.*(?:endet|ende|laeuft|neu|aktualis|abonn|herunter)|neue[rn]? [a-z]*kalender',
    'feiertag|holiday|ferien|neujahr|drei koenige|karfreitag|oster(?:n|sonntag|montag)|pfingst|himmelfahrt|fronleichnam',
    'tag der|allerheiligen|reformationstag|bettag|heiligabend|weihnacht(?:en|s-?(?:feier)?tag)|silvester|rosenmontag',
    '(?:wertstoff|recycling|bau|betriebs|abfall|entsorgungs)[ -]?(?:hof|hoefe|zentrum|cent(?:er|re)|park)|deponie|(?:gut|sammel|kompost|haecksel)(?:platz|anlage)|\\basz\\b',
    'oeffnungszeit|geoeffnet|sprechstunde|beratung|(?:troedel|floh|verschenk|tausch)[a-z]*markt|tausch(?:tag|boerse)|repair|reparatur',
    'saubere[rs]? [a-z]+|putz(?:ete|tag|aktion)|fruehjahrsputz|dreck-?weg|rama dama|keine (?:[a-z]*termine|daten)',
  ].join('|'),
);

/** "entfällt", "keine Abfuhr" */
export const isCalledOff = (text: string): boolean => CALLED_OFF.test(fold(text));

/** No collection, even where it names a bin: "Biotonne-Reinigung", "Anmeldeschluss Sperrmüll". */
export const isNoticeAboutBin = (text: string): boolean => ABOUT_A_BIN.test(fold(text));

/** No collection, provided that it names no bin: "Feiertag", "Wertstoffhof Nord". */
export const isNotice = (text: string): boolean =>
  WITHOUT_A_BIN.test(fold(text)) || isNoticeAboutBin(text) || isCalledOff(text);
