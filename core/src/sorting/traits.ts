// The words that say what state a thing is in or what it is made of, as `wordsOf` spells them.
import { wordsLinked, type Clause } from './clauses.ts';

const adjective = (stems: string): RegExp => new RegExp(`^(${stems})(e[mnrs]?)?$`);

const TRAITS = {
  electric:
    /^(elektr|electr|akku|batter(ie|y)|solar|digital|blink|leucht|beleucht|beheiz|ferngesteu|(wieder)?aufladbar|kabellos|sprechend|singend|motoris|netzbetr|strombetr)|^(e|led|leds|usb|funk|smart|wlan|wifi|bluetooth|heiz|lade|strom|sound|cordless|wireless|rechargeable|heated|powered|flashing|talking|musical)$/,
  toxic: /^(blei|schadstoff|gefahr(en)?(stoff|symbol))(haltig|belastet|$)|^(giftig|atzend|toxic|corrosive)/,
  empty: adjective(
    'leer|(rest)?entleert|geleert|ausgeleert|pinselrein|spachtelrein|loffelrein|tropffrei|empty|emptied',
  ),
  full: adjective(
    '(halb)?voll|(teil)?gefullt|teilentleert|rest|(rest)?inhalt|flussig|full|leftovers?|liquid|wet',
  ),
  dried: adjective(
    '(ein|aus|an|durch)?getrocknet|vertrocknet|trocken|(aus)?gehartet|hart|fest|dried|dry|hardened|cured',
  ),
  soiled: adjective(
    'verschmutzt|schmutzig|dreckig|verdreckt|fettig|verunreinigt|beschmutzt|nass|essensrest|speiserest|soiled|dirty|greasy',
  ),
  coated: adjective('(kunststoff|folien|alu)?beschichtet|gewachst|laminiert|coated|waxed|laminated'),
  broken: adjective(
    'kaputt|defekt|zerbrochen|zerrissen|zerschlissen|verschlissen|abgetragen|untragbar|unbrauchbar|broken|torn|worn',
  ),
  treated: adjective('(kessel)?(druck)?impragniert|behandelt|lackiert|gestrichen|treated|painted'),
  diseased: adjective('krank|befallen|pilzbefall|schadlingsbefall|diseased'),
  artificial: adjective('kunstlich|kunst|artificial|fake'),
  spent: adjective('abgebrannt|abgefeurt|gezundet|benutzt|gebraucht|spent|used'),
  deposit: adjective('pfand|mehrweg|bepfandet|deposit|returnable'),
  singleUse: adjective('einweg|pfandfrei|single'),
  packaging: adjective('(verkaufs|um)?verpackung|packaging'),
  building: adjective(
    'bau|baustoff|baustell|baubereich|dammung|dammstoff|dammmaterial|isolierung|insulation',
  ),
  blue: adjective('blau|blu'),
  large: adjective('gross|sperrig|large|big|bulky'),
  small: adjective('klein|small'),
  plastic: adjective('kunststoff|plastik|plast|hartplastik|pvc|pe|pp|pet|styropor|plastic|polystyrene'),
  metal: adjective(
    'metall|metallisch|alu|aluminium|blech|weissblech|eisen|gusseisen|(edel)?stahl|kupfer|messing|zinn|draht|metal|steel|aluminum',
  ),
  glass: adjective('glas|glass'),
  paper: adjective('papier|papp|karton|paper|cardboard'),
  wood: adjective('holz|holzern|bambus|wood'),
  ceramic: adjective('keramik|porzellan|ton|steingut|terrakotta|ceramic|porcelain|clay'),
};

export type Trait = keyof typeof TRAITS;

const TRAIT_NAMES = Object.keys(TRAITS) as Trait[];

export const traitsOf = (words: string[]): Trait[] =>
  TRAIT_NAMES.filter((trait) => words.some((word) => TRAITS[trait].test(word)));

const PLAIN = adjective(
  'alt|neu|sauber|roh|gekocht|verdorben|abgelaufen|verwelkt|welk|kalt|erkaltet|bunt|weiss|schwarz|braun|grun|rot|gelb|all|art|ganz|stark|leicht|gut|erhalten|tragbar|sonstig|privat|haushalt|etc|usw|aa|aaa|old|clean|raw|cooked|expired',
);
const ADJECTIVE_LIKE =
  /^\d|...(ig|lich|isch|bar|iert|frei)(e[mnrs]?)?$|^(un|aus|ab)?(ge|ver|zer|be)[a-z]{3,}t$/;

/** Whether a word describes a thing rather than names one. */
export const describes = (word: string): boolean =>
  PLAIN.test(word) || ADJECTIVE_LIKE.test(word) || traitsOf([word]).length > 0;

/** Harmless in "Musikheft", but not in "Karte mit Musik". */
const NEEDS_POWER = /^(licht|musik|ton|chip|sensor|lights?|music|sounds?)$/;

/** The traits of a thing, from the words around its name and from what it comes with and without. */
export function traitsAround(words: string[], clauses: Clause[]): Trait[] {
  const traits = new Set(traitsOf(words));
  const included = wordsLinked(clauses, 'with');
  const missing = traitsOf(wordsLinked(clauses, 'without'));
  if (included.some((word) => NEEDS_POWER.test(word))) traits.add('electric');
  if (included.some((word) => /.reste?n?$/.test(word))) traits.add('full').add('soiled');
  if (missing.includes('deposit')) traits.add('singleUse');
  if (missing.includes('full')) traits.add('empty');
  if (missing.includes('empty') || missing.includes('dried')) traits.add('full');
  if (traits.has('dried')) traits.delete('full');
  if (traits.has('full')) traits.delete('empty');
  return [...traits];
}
