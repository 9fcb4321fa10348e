import type { Theme } from '../theme.ts';

export const chemicals: Theme = [
  {
    to: 'hazardous',
    de: 'Verschlossen und möglichst im Originalbehälter abgeben. Nie mischen, nie in den Abfluss.',
    en: 'Hand it in closed, in its own container if you can. Never mix it or pour it away.',
    items: `
      Chemikalien, Chemie, Haushaltschemikalien, Laborchemikalien, Hobbychemikalien, Reagenzien, Salpeter, Phenol, Chlorkalk, Natriumchlorat, Kaliumnitrat, Zyanid, Galvanikbäder, Schwermetalle, Cadmium, Arsenik = Chemicals, household chemicals
      Schadstoffe, Sondermüll, Sonderabfall, Problemabfall, Problemmüll, Problemstoffe, Giftmüll, Gefahrstoffe, gefährliche Abfälle, Schadstoffverpackung, Giftstoffe, Altlasten, Umweltgifte, Schadstoffhaltige Abfälle = Hazardous waste, toxic waste
      Säure, Schwefelsäure, Salpetersäure, Ameisensäure, Königswasser, Essigessenz = Acid
      Batteriesäure, Akkusäure = Battery acid
      Salzsäure = Hydrochloric acid
      Lauge, Natronlauge, Kalilauge, Ätznatron, Ätzmittel, Natriumhydroxid, Ätzkalk = Lye, caustic soda
      Salmiakgeist, Ammoniak, Salmiak = Ammonia
      Wasserstoffperoxid, Peroxid = Hydrogen peroxide
      Formaldehyd, Formalin = Formaldehyde
      Poolchemie, Schwimmbadchemikalien, pH-Senker = Pool chemicals
      Algenmittel, Algizid = Algaecide
      Chlor, Chlortabletten, Chlorgranulat = Chlorine, chlorine tablets
      Fotochemikalien, Entwickler, Entwicklerflüssigkeit, Entwicklerbad = Photo chemicals, developer
      Fixierer, Fixierbad, Fixiersalz = Fixer
      Chemiebaukasten, Experimentierkasten, Chemiekasten = Chemistry set
      Sanitärflüssigkeit, Sanitärzusatz = Chemical toilet fluid
      Karbid, Calciumcarbid, Phosphor, Kaliumpermanganat, Borax = Carbide
      Kupfersulfat = Copper sulphate
      Schwefel = Sulphur
      Kältemittel, FCKW, Halon = Refrigerant`,
  },
  {
    to: 'hazardous',
    de: 'Brennbar und schädlich fürs Wasser. Dicht verschlossen abgeben.',
    en: 'Flammable and harmful to water. Hand it in tightly closed.',
    items: `
      Lösungsmittel, Lösemittel, Toluol, Xylol, Benzol, Äther, Chloroform, Trichlorethylen = Solvent
      Verdünner, Verdünnung, Nitroverdünnung, Universalverdünner, Nitro, Verdünnungsmittel, Entlacker = Paint thinner, thinner
      Terpentin, Terpentinersatz, Testbenzin = Turpentine, white spirit
      Pinselreiniger = Brush cleaner
      Aceton, Azeton = Acetone
      Spiritus, Brennspiritus, Ethanol, Bioethanol, Methanol = Methylated spirits
      Isopropanol, Alkohol = Rubbing alcohol
      Brennpaste, Brenngel = Fuel gel
      Waschbenzin, Reinigungsbenzin, Wundbenzin, Fleckenwasser = Cleaning benzine
      Feuerzeugbenzin = Lighter fluid
      Petroleum, Kerosin, Brennstoffe = Kerosene
      Lampenöl, Paraffinöl = Lamp oil
      Grillanzünder, Kohleanzünder, Kaminanzünder, Anzünder = Firelighters
      Heizöl, Ölschlamm = Heating oil`,
  },
  {
    to: 'hazardous',
    de: 'Flüssige Reste zur Schadstoffsammlung. Ganz Ausgehärtetes darf meist in den Restmüll, leere Dosen in die Gelbe Tonne.',
    en: 'Liquid leftovers go to the hazardous collection. Fully hardened ones may usually go in residual waste, empty tins in the yellow bin.',
    items: `
      Lack, Altlack, Klarlack, Acryllack, Kunstharzlack, Nitrolack, Firnis, Emaillelack = Varnish, lacquer, gloss paint
      Autolack, Lackstift = Car paint
      Farbe, Altfarbe, Lackfarbe, Anstrichmittel, Anstrich, Rostschutzfarbe, Mennige, Pigmente = Paint
      Ölfarbe = Oil paint
      Farbdose (mit Resten), Lackdose, Farbeimer, Lackeimer, Farbtopf, Farbkanister = Paint tin (with leftovers), paint can, paint bucket, paint pot
      Lasur, Holzlasur = Wood stain
      Holzöl, Hartwachsöl, Teaköl = Wood oil
      Beize, Holzbeize = Wood dye
      Grundierung, Tiefengrund, Haftgrund, Voranstrich, Versiegelung = Primer, sealer
      Klebstoff, Kleber, Alleskleber, Kraftkleber, Leim, Holzleim, Uhu, Pattex, Klebemittel = Glue, adhesive
      Sekundenkleber = Superglue
      Epoxidharz, Harz, Kunstharz, Gießharz, Polyesterharz, Zweikomponentenkleber = Epoxy resin, resin
      Härter = Hardener
      Spachtelmasse, Autospachtel = Filler
      Silikonkartusche (mit Resten), Kartusche, Acrylkartusche, Silikon = Sealant cartridge (with leftovers), silicone
      Dichtungsmasse, Dichtmasse, Dichtungsmittel = Sealant`,
  },
  {
    to: 'hazardous',
    de: 'Flüssig zur Schadstoffsammlung. Viele Orte wollen Wandfarbe stattdessen eingetrocknet im Restmüll.',
    en: 'If liquid, take it to the hazardous collection. Many towns want wall paint dried out and in residual waste instead.',
    items: `
      Wandfarbe, Dispersionsfarbe, Latexfarbe, Abtönfarbe, Fassadenfarbe, Binderfarbe, Innenfarbe, Dispersion = Wall paint, emulsion paint`,
  },
  {
    to: 'hazardous',
    de: 'Auch kleine Reste sind giftig. Im Originalbehälter abgeben.',
    en: 'Even small leftovers are toxic. Hand them in inside their own container.',
    items: `
      Abbeizer, Abbeizmittel, Lackentferner, Farbentferner, Ablauger, Ablaugemittel = Paint stripper, paint remover
      Holzschutzmittel, Holzschutz, Karbolineum, Carbolineum, Holzwurmmittel, Teeröl = Wood preservative, creosote
      Rostschutzmittel, Rostumwandler, Rostlöser, Entroster, Rostentferner, Rostschutz = Rust remover, rust inhibitor
      Bitumen, Bitumenanstrich, Dachlack, Kaltanstrich = Bitumen
      Teer = Tar
      Unterbodenschutz = Underseal
      Pflanzenschutzmittel, Pestizide, Spritzmittel, Biozide, Pflanzengift, Schutzmittel, Beizmittel, Wühlmausmittel, Blattglanz = Pesticide
      Fungizide = Fungicide
      Unkrautvernichter, Herbizide, Unkrautvernichtungsmittel, Unkrautmittel, Glyphosat, Vernichter, Vernichtungsmittel = Weedkiller, herbicide
      Moosvernichter = Moss killer
      Insektengift, Insektizide, Schädlingsbekämpfungsmittel, Bekämpfungsmittel, Ungeziefermittel, Wespenspray, Fliegenspray, Läusemittel, Schädlingsmittel, Insektenmittel, Insektenschutzmittel, Vertilger, Vertilgungsmittel, DDT, Lindan, E605 = Insecticide
      Insektenspray, Mückenspray = Insect spray, bug spray
      Rattengift, Mäusegift, Giftköder, Giftweizen = Rat poison
      Gift, Arsen, Zyankali = Poison
      Schneckenkorn = Slug pellets
      Ameisenköder, Köderdose, Ameisenmittel = Ant bait
      Mottenkugeln, Mottenschutzmittel, Mottenpapier, Mottenmittel, Mottenpulver = Mothballs
      Dünger, Düngemittel, Kunstdünger, Blumendünger, Blaukorn, Kalkstickstoff = Fertiliser, fertilizer, plant food
      Flohmittel, Flohhalsband, Zeckenmittel, Zeckenhalsband = Flea treatment, flea collar
      Lötwasser, Flussmittel, Lötfett = Soldering flux
      Lötzinn = Solder`,
  },
  {
    to: 'hazardous',
    de: 'Enthält Quecksilber. Bruchsicher in einem Schraubglas abgeben; nach einem Bruch lüften und nicht saugen.',
    en: 'Contains mercury. Hand it in inside a screw-top jar; if it breaks, air the room and do not vacuum.',
    items: `
      Quecksilber, Quecksilberschalter = Mercury
      Amalgam = Dental amalgam
      Thermometer, Quecksilberthermometer, Fieberthermometer = Thermometer, mercury thermometer, fever thermometer
      Barometer = Barometer`,
  },
  {
    to: 'hazardous',
    de: 'Steht unter Druck. Nicht öffnen oder anstechen. Nur ganz leere Dosen dürfen in die Gelbe Tonne.',
    en: 'It is under pressure. Do not open or pierce it. Only completely empty cans may go in the yellow bin.',
    items: `
      Spraydose (mit Resten), Sprühdose, Spray, Aerosoldose, Druckgasdose, Treibgasdose = Spray can (with leftovers), aerosol, aerosol can
      Sprühlack, Lackspray, Farbspray, Sprühfarbe = Spray paint
      Imprägnierspray, Imprägniermittel, Imprägnierung, Lederspray = Waterproofing spray
      Pfefferspray, Reizgas, Tränengas, CS-Gas = Pepper spray
      Gaskartusche (mit Resten), Campinggas, Stechkartusche, Feuerzeuggas, Butangas, Gaspatrone = Gas cartridge (with leftovers), camping gas, gas canister`,
  },
  {
    to: 'hazardous',
    de: 'Auch leer nicht in die Tonne. Viele Baumärkte nehmen die Dosen zurück.',
    en: 'Not for a bin even when empty. Many DIY stores take the cans back.',
    items: `
      Bauschaumdose, Montageschaumdose, PU-Schaumdose, PUR-Schaumdose, Bauschaum, Montageschaum, PU-Schaum = Expanding foam can, expanding foam`,
  },
  {
    to: 'hazardous',
    de: 'Nicht auslösen. Auch Fachbetriebe nehmen ihn zurück, oft gegen Gebühr.',
    en: 'Do not discharge it. Specialist dealers take it back too, often for a fee.',
    items: `
      Feuerlöscher, Pulverlöscher, Halonlöscher, Löschpulver, Schaumlöscher = Fire extinguisher`,
  },
];
