import type { Theme } from '../theme.ts';

export const kitchen: Theme = [
  {
    to: 'residual',
    de: 'Nicht ins Altglas. Scherben einwickeln; größere Mengen nimmt der Wertstoffhof als Bauschutt.',
    en: 'Not for the bottle bank. Wrap shards; the recycling centre takes larger amounts as rubble.',
    items: `
      Keramik, Steingut, Steinzeug, Ton, Tonwaren, Terrakotta, Töpferware = Ceramics, pottery
      Porzellan = Porcelain, china
      Geschirr, Essgeschirr, Service = Crockery, dishes
      Teller, Untertasse = Plate, saucer
      Untersetzer = Coaster
      Salzstreuer, Pfeffermühle, Streuer, Gewürzmühle = Salt shaker, pepper mill
      Tasse, Kaffeetasse, Haferl = Mug, cup
      Eierbecher = Egg cup
      Schüssel, Napf = Bowl
      Butterdose, Zuckerdose = Butter dish
      Kanne, Teekanne, Kaffeekanne = Teapot
      Krug, Bierkrug = Jug
      Auflaufform = Casserole dish, baking dish
      Römertopf, Tontopf = Clay pot
      Vase, Blumenvase, Glasvase = Vase
      Scherben, Glasscherben, Glasbruch, Glassplitter = Broken glass, shards
      Steingutflasche, Tonflasche = Stoneware bottle`,
  },
  {
    to: 'residual',
    de: 'Schmilzt anders als Flaschenglas und gehört deshalb nicht ins Altglas.',
    en: 'Melts differently from bottle glass, so it is not for the bottle bank.',
    items: `
      Trinkglas, Bierglas, Wasserglas, Schnapsglas, Teeglas = Drinking glass
      Weinglas, Sektglas = Wine glass
      Bleikristall, Kristallglas, Bleiglas, Kristall = Lead crystal, crystal glass
      Feuerfestes Glas, Jenaer Glas, hitzebeständiges Glas, Glaskeramik, Ceranglas = Heat-resistant glass, Pyrex
      Ofenglas, Kaminglas = Stove glass
      Laborglas = Laboratory glass
      Karaffe, Glaskanne = Carafe
      Glasgegenstand, Glaswaren = Glass object, glassware
      Glasschüssel, Glasschale, Glasteller, Glasgeschirr = Glass bowl
      Thermoskanne, Isolierkanne, Thermosflasche = Vacuum flask, thermos
      Thermobecher = Travel mug`,
  },
  {
    to: 'residual',
    de: 'Beschichtet oder nassfest, deshalb kein Altpapier.',
    en: 'Coated or wet-strength, so it cannot be recycled as paper.',
    items: `
      Backpapier, Backtrennpapier = Baking paper, parchment paper
      Muffinförmchen, Tortenspitze = Muffin cases
      Butterbrotpapier, Pergamentpapier, Wachspapier, Ölpapier, Pergament = Greaseproof paper, wax paper
      Papier (beschichtet), Pappe, Karton = Paper (coated), cardboard`,
  },
  {
    to: 'residual',
    de: 'Benutzt kein Altpapier. Kleine Mengen ohne Putzmittel erlauben viele Orte in der Biotonne.',
    en: 'Not for the paper bin once used. Many towns allow small amounts without cleaner in the organic bin.',
    items: `
      Küchenpapier, Küchenrolle, Küchenkrepp, Küchentücher, Zewa, Haushaltspapier = Kitchen paper, kitchen roll, paper towel
      Serviette, Papierserviette = Napkin, paper napkin`,
  },
  {
    to: 'residual',
    de: 'Fett und Schmutz stören das Papierrecycling. Saubere Teile dürfen ins Altpapier.',
    en: 'Grease and dirt spoil paper recycling. Clean parts may go in the paper bin.',
    items: `
      Papier (verschmutzt), Pappe, Karton, Schmutzpapier = Paper (soiled), cardboard
      Pizzakarton (verschmutzt), Pizzaschachtel = Pizza box (soiled)
      Pappteller, Pappgeschirr, Papierteller = Paper plate`,
  },
  {
    to: 'residual',
    de: 'Kleine Holzteile kommen in den Restmüll, weil sie oft behandelt sind.',
    en: 'Small wooden things go in residual waste because they are often treated.',
    items: `
      Kochlöffel, Holzlöffel, Holzbesteck = Wooden spoon
      Holzgegenstand, Kleinholz, Zigarrenkiste = Wooden object
      Nudelholz = Rolling pin
      Schneidebrett, Frühstücksbrett, Brettchen = Chopping board, cutting board
      Zahnstocher = Toothpick
      Schaschlikspieß, Holzspieß, Spieß = Skewer
      Eisstiel, Holzstäbchen = Lolly stick
      Essstäbchen, Stäbchen = Chopsticks
      Streichhölzer, Zündhölzer = Matches`,
  },
  {
    to: 'metal',
    de: 'Keine Verpackung, also nicht in die Gelbe Tonne. Als Altmetall wird es wiederverwertet.',
    en: 'Not packaging, so not for the yellow bin. As scrap metal it is recycled.',
    items: `
      Metallgegenstand, Metallteile, Kleinmetall, Metallwaren = Metal object
      Kochtopf, Topf, Kochgeschirr, Emailletopf, Emaille, Emailgeschirr, Emaillegeschirr = Saucepan, pot, cooking pot
      Topfdeckel = Saucepan lid
      Bräter = Roasting tin
      Schnellkochtopf = Pressure cooker
      Pfanne, Bratpfanne, Teflonpfanne = Frying pan, pan
      Wok = Wok
      Besteck, Gabel, Löffel, Essbesteck, Tortenheber, Silberbesteck = Cutlery, fork, spoon
      Messer, Küchenmesser = Knife, knives
      Taschenmesser = Penknife
      Backblech = Baking tray
      Ausstechform = Cookie cutter
      Backform, Kuchenform, Springform = Cake tin
      Sieb = Sieve, colander
      Sparschäler = Peeler
      Knoblauchpresse, Kartoffelpresse, Kartoffelstampfer, Fleischwolf = Garlic press, potato masher
      Schöpfkelle, Kelle = Ladle
      Schneebesen = Whisk
      Reibe = Grater
      Dosenöffner, Öffner = Tin opener, can opener
      Nussknacker = Nutcracker
      Flaschenöffner = Bottle opener
      Korkenzieher = Corkscrew
      Espressokocher = Moka pot
      Teekessel, Wasserkessel, Kessel = Stovetop kettle
      Grillrost, Ofenrost = Grill rack`,
  },
  {
    to: 'plastic',
    de: 'Keine Verpackung, also nicht in die Gelbe Tonne. Viele Wertstoffhöfe sammeln Hartplastik.',
    en: 'Not packaging, so not for the yellow bin. Many recycling centres collect hard plastic.',
    items: `
      Kunststoffgegenstand, Kunststoff, Plastik, Hartplastik, Hartkunststoff, Plaste, stoffgleiche Nichtverpackungen, PVC, Bakelit, Melamin, Polyethylen, Polypropylen, Teflon, Thermoplast = Plastic object, plastic, hard plastic
      Frischhaltedose, Tupperdose, Tupperware, Vorratsdose, Gefrierdose = Food container
      Brotdose, Brotbox = Lunch box
      Plastikschüssel, Rührschüssel = Mixing bowl
      Salatschleuder = Salad spinner
      Trichter = Funnel
      Zitronenpresse, Zitruspresse = Lemon squeezer
      Messbecher = Measuring jug
      Plastikgeschirr, Plastikbesteck, Einwegbesteck, Campinggeschirr = Plastic cutlery
      Trinkflasche, Fahrradflasche = Reusable water bottle
      Strohhalm, Trinkhalm = Drinking straw
      Pfannenwender, Teigschaber = Spatula
      Tablett = Serving tray
      Besteckkasten = Cutlery tray
      Eiswürfelform = Ice cube tray
      Gefrierbeutel, Zipbeutel = Freezer bag
      Wassersprudler, Sodastream = Soda maker`,
  },
  {
    to: 'residual',
    de: 'Lässt sich nicht verwerten und kommt in den Restmüll.',
    en: 'Cannot be recycled and goes in residual waste.',
    items: `
      Restmüll, Hausmüll, Restabfall = Residual waste, general waste
      Silikonform, Silikonbackform, Backmatte = Silicone mould
      Kühlakku, Kühlpack, Kühlelement, Kühlkompresse, Kühlpad = Ice pack
      Kühltasche = Cool bag
      Wasserfilter, Filterkartusche, Wasserfilterkartusche, Filter, Aktivkohle = Water filter
      Dunstabzugsfilter = Cooker hood filter
      Wachstuch, Wachstischdecke = Oilcloth
      Bienenwachstuch = Beeswax wrap
      Platzset = Placemat
      Topflappen, Ofenhandschuh = Oven glove
      Gummiband, Gummiring, Gummi, Einmachgummi, Weckgummi, Haushaltsgummi, Kautschuk, Latex, Hartgummi, Altgummi = Rubber band, rubber
      Bratschlauch = Roasting bag`,
  },
  {
    to: 'centre',
    de: 'Naturkork wird an vielen Wertstoffhöfen gesammelt; sonst in den Restmüll.',
    en: 'Many recycling centres collect natural cork; otherwise use residual waste.',
    items: `
      Korken, Kork, Weinkorken, Flaschenkorken, Naturkorken, Sektkorken = Cork, wine cork`,
  },
];
