import type { Theme } from '../theme.ts';

export const bathroom: Theme = [
  {
    to: 'residual',
    de: 'Hygieneabfall kommt in einen Beutel und in den Restmüll, nie in die Toilette.',
    en: 'Hygiene waste goes in a bag and into residual waste, never down the toilet.',
    items: `
      Hygieneartikel, Hygienepapier, Hygieneabfall, Pflegeartikel, Krankenunterlagen = Hygiene products
      Windeln, Babywindeln, Einwegwindeln, Pampers = Nappies, nappy, diapers
      Wickelunterlage = Changing pad
      Inkontinenzeinlagen, Inkontinenzmaterial, Inkontinenzartikel, Einlagen, Bettunterlage = Incontinence pads
      Stilleinlagen = Nursing pads
      Binden, Damenbinden, Monatsbinden = Sanitary towels, sanitary pads
      Slipeinlagen = Panty liners
      Tampons = Tampons
      Menstruationstasse = Menstrual cup
      Kondome, Präservative = Condoms
      Feuchttücher, Babytücher, Reinigungstücher, Brillenputztücher, Erfrischungstücher, Öltücher = Wet wipes, wipes, baby wipes
      Abschminktücher = Make-up wipes
      Taschentücher, Papiertaschentücher, Tempo, Kosmetiktücher, Papiertücher, Zellstoff = Tissues, handkerchief
      Papierhandtücher, Einmalhandtücher = Paper hand towels
      Toilettenpapier, Klopapier = Toilet paper
      Watte, Wattebausch = Cotton wool
      Wattepads, Abschminkpads = Cotton pads
      Wattestäbchen, Ohrenstäbchen, Q-Tips = Cotton buds, cotton swabs
      Zahnseide = Dental floss
      Interdentalbürste = Interdental brush
      Kontaktlinsen, Kontaktlinsenbehälter = Contact lenses
      Ohrstöpsel, Ohropax = Earplugs
      Enthaarungsstreifen, Wachsstreifen = Wax strips`,
  },
  {
    to: 'residual',
    de: 'Kleine Mengen erlauben manche Orte auch in der Biotonne.',
    en: 'Some towns also allow small amounts in the organic bin.',
    items: `
      Haare, Barthaare, Menschenhaare = Hair
      Fingernägel, Fußnägel = Nail clippings
      Federn, Daunen, Vogelfedern = Feathers`,
  },
  {
    to: 'residual',
    de: 'Reste in den Restmüll, nicht in den Abfluss. Die leere Verpackung kommt in die Gelbe Tonne.',
    en: 'Leftovers go in residual waste, not down the drain. The empty pack goes in the yellow bin.',
    items: `
      Kosmetik, Kosmetika, Schminke, Make-up, Kosmetikartikel, Körperpflegemittel, Gesichtsmaske, Mundwasser, Mundspülung, Rouge, Peeling, Badesalz = Cosmetics
      Lippenstift, Lippenpflegestift, Lipgloss = Lipstick, lip balm
      Wimperntusche, Mascara = Mascara
      Puder = Face powder
      Lidschatten = Eyeshadow
      Kajal = Eyeliner
      Creme, Hautcreme, Lotion, Bodylotion, Vaseline, Babyöl, Massageöl, Körperöl = Skin cream, body lotion
      Sonnencreme, Sonnenmilch = Sunscreen, sun cream
      Shampoo, Badezusatz, Badeschaum, Schaumbad = Shampoo
      Haarspülung = Conditioner
      Haargel = Hair gel
      Duschgel = Shower gel
      Seife = Soap
      Zahnpasta, Zahncreme = Toothpaste
      Schuhcreme = Shoe polish`,
  },
  {
    to: 'hazardous',
    de: 'Reste sind brennbar. Ganz leer ist der Behälter Verpackung.',
    en: 'Leftovers are flammable. Once completely empty, the container is packaging.',
    items: `
      Deospray (mit Resten), Deodose, Deo, Haarspray, Haarspraydose, Rasierschaum = Deodorant can (with leftovers), deodorant, hairspray
      Parfüm, Parfum = Perfume
      Duftöl, ätherisches Öl = Essential oil
      Rasierwasser = Aftershave`,
  },
  {
    to: 'plastic',
    de: 'Ein Gebrauchsgegenstand, keine Verpackung: nicht in die Gelbe Tonne.',
    en: 'An everyday object, not packaging: not for the yellow bin.',
    items: `
      Zahnbürste, Zahnputzbecher = Toothbrush
      Bürstenkopf, Aufsteckbürste = Toothbrush head
      Kamm = Comb
      Lockenwickler = Hair rollers
      Haarspange, Haarreif = Hair clip
      Seifenschale, Seifendose = Soap dish
      Duschkopf, Brause = Shower head
      Duschschlauch, Brauseschlauch = Shower hose
      Eimer, Putzeimer, Plastikeimer, Kübel = Bucket
      Mülleimer, Abfalleimer, Papierkorb = Waste bin
      Wäschekorb, Wäschewanne, Plastikwanne, Waschschüssel = Laundry basket
      Wäscheklammer, Klammer = Clothes peg
      Kleiderbügel, Bügel = Coat hanger, hanger, clothes hanger
      Kehrschaufel, Kehrblech = Dustpan
      Aufbewahrungsbox, Plastikkiste, Stapelbox = Storage box
      Klappbox, Klappkiste = Folding crate`,
  },
  {
    to: 'residual',
    de: 'Aus mehreren Stoffen oder verschmutzt, deshalb Restmüll.',
    en: 'Made of mixed materials or soiled, so it is residual waste.',
    items: `
      Haarbürste, Bürste, Nagelbürste = Hairbrush, brush
      Rasierpinsel = Shaving brush
      Haargummi = Hair tie
      Perücke, Haarteil = Wig
      Einwegrasierer, Nassrasierer, Rasierer = Disposable razor, razor
      Nagelfeile = Nail file
      Bimsstein = Pumice
      Duschvorhang = Shower curtain
      Bügelbrettbezug = Ironing board cover
      Badematte, Badvorleger, Duschmatte, Matte = Bath mat, mat
      Klobürste, Toilettenbürste, WC-Bürste = Toilet brush
      Pömpel = Plunger
      Toilettensitz, Klobrille, WC-Sitz, Klodeckel, Toilettendeckel, WC-Deckel = Toilet seat
      Wärmflasche = Hot water bottle
      Taschenwärmer = Hand warmer
      Körnerkissen, Wärmekissen = Wheat bag
      Schwamm, Spülschwamm, Topfschwamm, Topfreiniger = Sponge
      Stahlwolle, Topfkratzer = Steel wool, scourer
      Putzlappen, Lappen, Wischtuch, Putztuch, Staubtuch, Mikrofasertuch, Feudel, Lumpen, Tuch = Cleaning cloth, rag, cloth
      Fensterleder = Chamois
      Spültuch, Schwammtuch = Dishcloth
      Besen, Besenstiel = Broom
      Spülbürste = Dish brush
      Staubwedel = Duster
      Handfeger = Hand brush
      Wischmopp, Mopp, Schrubber = Mop
      Gummihandschuhe, Einweghandschuhe, Latexhandschuhe, Einmalhandschuhe = Rubber gloves, disposable gloves
      Arbeitshandschuhe = Work gloves
      Müllbeutel, Müllsack, Mülltüte, Abfallsack, Abfalltüte, Abfallbeutel = Bin bag, trash bag, garbage bag
      Wäscheleine, Leine = Washing line
      Lufterfrischer, Duftbaum, Duftstäbchen = Air freshener
      Räucherstäbchen = Incense
      Silikagel, Trockenmittel, Kieselgel, Entfeuchtergranulat = Silica gel
      Fliegenfänger, Mottenfalle, Klebefalle, Leimring, Gelbtafeln = Flypaper
      Fliegenklatsche = Fly swatter
      Fliegengitter = Fly screen
      Mausefalle, Falle = Mousetrap`,
  },
  {
    to: 'residual',
    de: 'In einem geschlossenen Beutel, damit es nicht staubt. Nicht in die Biotonne.',
    en: 'In a closed bag so that it raises no dust. Not for the organic bin.',
    items: `
      Staubsaugerbeutel, Staubbeutel, Staubsaugertüte = Vacuum cleaner bag, vacuum bag, hoover bag
      Staubsaugerfilter = Vacuum filter
      Kehricht, Staub, Straßenkehricht, Dreck, Schmutz, Kehrgut, Fegsel, Spinnweben = Sweepings, dust
      Flusen, Fusseln, Trocknerflusen = Lint, dryer lint
      Fusselrolle = Lint roller`,
  },
  {
    to: 'residual',
    de: 'Erst ganz erkalten lassen, dann im Beutel in den Restmüll. Nicht in die Biotonne.',
    en: 'Let it go completely cold, then bag it for residual waste. Not for the organic bin.',
    items: `
      Asche, Holzasche, Kaminasche, Grillasche, Kohlenasche, Ofenasche, Schlacke = Ash, wood ash
      Ruß = Soot
      Grillkohle, Holzkohle, Kohle, Briketts = Charcoal, coal
      Zigarettenkippen, Kippen, Zigaretten, Zigarettenstummel, Zigarettenfilter, Zigarren = Cigarette butts, cigarettes, cigarette ends
      Tabak, Shishatabak = Tobacco`,
  },
  {
    to: 'residual',
    de: 'Nur ganz leer. Mit Gasresten zur Schadstoffsammlung.',
    en: 'Only when completely empty. With gas left, take it to the hazardous collection.',
    items: `
      Feuerzeug, Einwegfeuerzeug, Gasfeuerzeug = Lighter`,
  },
  {
    to: 'hazardous',
    de: 'Das Gas kann im Müllwagen zünden. Nur ganz leere dürfen in den Restmüll.',
    en: 'The gas can ignite in the lorry. Only completely empty ones may go in residual waste.',
    items: `
      Feuerzeug (mit Resten), Einwegfeuerzeug, Gasfeuerzeug = Lighter (with leftovers)`,
  },
  {
    to: 'residual',
    de: 'In einem stichfesten, verschlossenen Behälter, damit sich niemand verletzt.',
    en: 'In a closed, puncture-proof container so that nobody gets hurt.',
    items: `
      Spritzen, Einwegspritzen, Fertigspritzen, Pen-Nadeln, Sharps = Syringes
      Ampullen = Ampoules
      Insulinpen = Insulin pen
      Lanzetten = Lancets
      Kanülen, Injektionsnadeln = Needles
      Rasierklingen, Klingen, Skalpell, Cutterklingen = Razor blades, blades
      Nadeln, Stecknadeln, Nähnadeln, Sicherheitsnadeln = Pins, sewing needles`,
  },
  {
    to: 'residual',
    de: 'In einem fest verschlossenen Beutel in den Restmüll.',
    en: 'In a tightly closed bag into residual waste.',
    items: `
      Pflaster, Heftpflaster, Wundpflaster = Sticking plaster, band-aid, plasters
      Verband, Verbandsmaterial, Verbandmaterial, Mullbinde, Kompresse, Bandage, Verbandszeug, Tupfer, Mull, Verbandsmull, Wundauflage = Bandages, gauze
      Gipsverband = Plaster cast
      Maske, Mundschutz, FFP2-Maske, Atemschutzmaske, OP-Maske, Mund-Nasen-Schutz = Face mask, mask
      Schnelltest, Coronatest, Teststreifen, Selbsttest, Teströhrchen, Pipette = Rapid test, covid test
      Schwangerschaftstest = Pregnancy test
      Katheter, Urinbeutel = Catheter
      Infusionsbeutel, Infusionsschlauch = Infusion bag
      Stomabeutel = Stoma bag
      Verbandskasten, Verbandkasten, Erste-Hilfe-Kasten = First aid kit
      Zahnprothese, Gebiss, Prothese = Dentures
      Zahnspange = Dental braces
      Vitamintabletten, Nahrungsergänzungsmittel = Vitamins, supplements`,
  },
  {
    to: 'centre',
    de: 'Wegen des Silbers und deiner Daten: zur Praxis oder zum Wertstoffhof. Einzelne dürfen in den Restmüll.',
    en: 'Because of the silver and your data, take them to the practice or recycling centre. Single ones may go in residual waste.',
    items: `
      Röntgenbilder, Röntgenfilme, Röntgenaufnahmen = X-rays, X-ray film`,
  },
  {
    to: 'residual',
    de: 'Gut Erhaltenes sammeln viele Optiker als Spende.',
    en: 'Many opticians collect good ones for charity.',
    items: `
      Brille, Lesebrille, Brillenglas, Brillengestell = Glasses, spectacles
      Brillenetui = Glasses case
      Lupe = Magnifying glass
      Sonnenbrille = Sunglasses`,
  },
  {
    to: 'bulky',
    de: 'Frag zuerst das Sanitätshaus: Hilfsmittel gehören oft der Krankenkasse.',
    en: 'Ask the medical supplier first: aids often belong to your health insurer.',
    items: `
      Rollator, Gehwagen = Walking frame
      Gehstock = Walking stick
      Krücken, Gehhilfe = Crutches
      Rollstuhl = Wheelchair
      Toilettenstuhl = Commode`,
  },
];
