// What bins are called. Every pattern here reads folded text: lower case, with ae, oe, ue and ss.
import { fold } from '../text/fold.ts';
import type { Category } from './category.ts';

/** Finer than a category: kitchen and garden waste are both organic, but two collections. */
export type Kind = Category | 'garden' | 'electrical' | 'textiles' | 'metal';

export interface Meaning {
  kind: Kind;
  /** The word that says so. */
  word: string;
  /** Only a colour says so, and any material word overrules it. */
  byColour: boolean;
}

export const LONGEST_TITLE = 300;

const CATEGORY_OF_KIND: Partial<Record<Kind, Category>> = {
  garden: 'organic',
  electrical: 'other',
  textiles: 'other',
  metal: 'other',
};

export const categoryOfKind = (kind: Kind): Category => CATEGORY_OF_KIND[kind] ?? (kind as Category);

const VESSEL = 'tonne|to\\b|sack|sae?cke|beh(?:ae?lter)?|gefaess|container|eimer|kuebel|box|korb|kiste|mgb';
const ENDING = `(?:${VESSEL}|abf(?:all|aelle|uhr)?|mue?ll|stoff|gut|samm?l(?:ung)?|sammel|abholung|leerung|entsorgung|termin|tour|gross|klein|buendel)`;

/** A stem that no place name contains may stand anywhere in a word. */
const within = (stems: string): string => `[a-z]*(?:${stems})[a-z]*`;
/** A short stem takes only the usual endings: "Glastonne" counts, "Glashütte" does not. */
const alone = (stems: string): string => `(?:${stems})(?:${ENDING}(?:en|[ens])?){0,4}`;
const anyOf = (...patterns: string[]): RegExp => new RegExp(`(?<![a-z])(?:${patterns.join('|')})(?![a-z])`);

/** Where two match at the same place, the earlier one here wins. */
const MATERIALS: [Kind, RegExp][] = [
  [
    'hazardous',
    anyOf(
      within('schadst|sonderabf|sondermue?ll|problem(?:abf|mue?ll|stoff|samml)|giftm|gefahrstoff'),
      within('(?:umwelt|sonder|problem|oeko)(?:mobil|bus|brummi)|sondi.?mobil|batterie|altoel|superdreck'),
      'gefaehrliche[rn]? abfa[a-z]*|hazardous|toxic|(?:dechets|produits) (?:dangereux|toxiques|problematiques)',
      alone('gift|prosa|moprosa|sdk'),
    ),
  ],
  [
    'bulky',
    anyOf(
      within('sperr(?:m|abf|gut|ig|stueck|holz|samml)|grob(?:muell|sperr)|hausrat|altholz|moebel|geruempel'),
      'bulky?|encombrants?',
      alone('sperr|holz'),
    ),
  ],
  [
    'electrical',
    anyOf(
      within('elektro|elektrisch|e-?schrott|(?:kuehl|alt|klein|gross|e-)geraet|kuehlschr|bildschirm'),
      'weisse ware|e-?waste|electr[a-z]+',
    ),
  ],
  ['textiles', anyOf(within('kleider|textil'), 'clothe?s|clothing|vetements', alone('(?:alt)?schuhe?'))],
  ['metal', anyOf(within('schrott|altmetall|alteisen'), 'scrap|ferrailles?|metaux', alone('metall?e?'))],
  ['other', anyOf('haecksel(?:dienst|aktion|service)', within('altreifen|bauschutt'))],
  [
    'garden',
    anyOf(
      within('grue?n(?:abf|gut|schn|mue?ll|zeug|buendel|samml|tour)|garten(?:abf|muell|sack|tonne)'),
      within('(?:baum|strauch|hecken|ast|gehoelz|rasen|gras)-?(?:schnitt|gut|werk|abfuhr|samml)|schnittgut'),
      within('(?:weihnachts|christ|tannen|weihn\\.?)[- ]?bae?um|haecksel|hackgut|shredder|schredder|reisig'),
      '(?:garden|green|yard) waste|(?:christmas|xmas) trees?|dechets (?:verts|de jardin)|sapins?',
      alone('laub|aeste|straeucher|w-?bae?ume?'),
    ),
  ],
  [
    'organic',
    anyOf(
      within('bio-?(?:abf|m(?:ue|u)ll|tonn|gut|beh|energie)|kompost|speise(?:rest|abf)|kuechenabf|nassmuell'),
      'bio[a-z]*dechets?|bio-?waste|biogene?r?|organi(?:cs?|k|sch[a-z]*|ques?)|compost[a-z]*|food',
      alone('bio|biom'),
    ),
  ],
  [
    'paper',
    anyOf(
      within('altpap|papier(?:tonn|beh|cont|abf|muell)|kartonage'),
      'paper|cardboard|cartons?',
      alone('papiere?|pap|pappen?|papp|kartons?|ppk'),
    ),
  ],
  [
    'glass',
    anyOf(
      within('(?:alt|weiss|bunt|gruen|braun|hohl|behaelter)glas|glasverpack'),
      'glass|verres?',
      alone('glas'),
    ),
  ],
  [
    'packaging',
    anyOf(
      within(
        'verpack|leicht(?:stoff|frakt|verp)|kunststoff|plastik|valorlux|wertstoff(?:tonn|sack|saeck|beh)',
      ),
      'packaging|recycling(?![ -]?(?:hof|cent|zentrum|park))|recyclables?|plastics?|emballages?|duales system',
      `gelb(?:e[rnms]?)?(?:/[rn])?[ -]?(?:${VESSEL})[a-z]*|ge?l?b?\\. ?(?:sack|tonne)|gruener punkt`,
      alone('wertstoffe?(?![ -](?:hof|zentrum))|recycling(?=[a-z])|lvp|dsd|pmc|pmg|pet|dosen'),
    ),
  ],
  [
    'residual',
    anyOf(
      within('rest-?(?:m|abf|tonn)|haus(?:halts?)?(?:mue?ll|abf)|kehricht|graugut|siedlungsabf|windel'),
      'residual|(?:general|household|domestic|mixed) waste|landfill|ordures|dechets (?:menagers|residuels)',
      alone('reste?|rm|hm|h\\. ?mue?ll'),
    ),
  ],
];

/** A colour counts before a vessel, a rhythm or nothing: "Grüne Tonne", but not "Grüne Wiese". */
const colour = (stems: string): RegExp =>
  anyOf(`(?:${stems})(?:e[rnms]?)?(?:(?:${VESSEL})n?|(?! (?![a-z]*(?:${VESSEL}|woe|taeg|bin|bag))[a-z]))`);

/** "Grüne Tonne" holds paper in some districts, but organic waste in more. */
const COLOURS: [Kind, RegExp][] = [
  ['packaging', colour('gelb|yellow|jaune|orange')],
  ['paper', colour('blau|blue|bleu')],
  ['organic', colour('braun|gruen|brown|green|brun|vert')],
  ['residual', colour('grau|schwarz|anthrazit|grey|gray|black|gris|noir')],
];

/** Says "waste" and no more, which on its own means residual waste. */
const PLAIN_WASTE: [Kind, RegExp][] = [
  [
    'residual',
    anyOf(`muell(?:(?:gross)?(?:${VESSEL})n?)?|abfall(?:${VESSEL})n?|trash|rubbish|garbage|refuse`),
  ],
];

/** "Glasstraße", "Grüner Weg", "Im Holz" and "Kompostplatz" name no waste. */
const PLACE =
  /(?:\b[a-z]+e[rn]? (?=str|weg|gasse|allee))?\b[a-z-]*(?:strasse(?![nw]| ?samml)|str\b|(?:weg|gasse|allee|platz|anlage)\b)|^(?:am|im|an der|zu[mr]) [a-z]+/g;

/** Here a colour tells bins of one kind apart. */
const COLOURED_PART = /\b[a-z]+[ -]?(?:deckel|aufkleber|plakette|marke|banderole|lid)\b|\bdeckel:? [a-z]+/g;

function firstOf(terms: [Kind, RegExp][], text: string, byColour: boolean): Meaning | null {
  let first: (Meaning & { at: number }) | null = null;
  for (const [kind, pattern] of terms) {
    const match = pattern.exec(text);
    if (match && (!first || match.index < first.at))
      first = { kind, word: match[0], byColour, at: match.index };
  }
  return first;
}

/** The waste that a name stands for. The first material word decides, and failing that a colour. */
export function meaningOf(name: string): Meaning | null {
  const text = fold(name.slice(0, LONGEST_TITLE)).replace(PLACE, ' ');
  return (
    firstOf(MATERIALS, text, false) ??
    firstOf(COLOURS, text.replace(COLOURED_PART, ' '), true) ??
    firstOf(PLAIN_WASTE, text, true)
  );
}
