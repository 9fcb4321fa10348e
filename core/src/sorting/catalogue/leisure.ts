import type { Theme } from '../theme.ts';

export const leisure: Theme = [
  {
    to: 'bulky',
    de: 'Zu groß für die Tonne. Gut Erhaltenes findet über Vereine oder Basare neue Besitzer.',
    en: 'Too large for a bin. Clubs and jumble sales find new owners for what is still good.',
    items: `
      Ski, Skier, Langlaufski = Skis
      Skistöcke = Ski poles
      Snowboard = Snowboard
      Schlitten, Rodel, Bob = Sledge, sled
      Surfbrett, SUP = Surfboard, paddleboard
      Schlauchboot = Dinghy
      Kajak, Kanu, Paddel = Kayak
      Zelt, Zeltstangen, Strandmuschel, Windschutz = Tent
      Feldbett = Camp bed
      Trampolin = Trampoline
      Tischtennisplatte = Table tennis table
      Billardtisch = Pool table
      Kicker, Tischkicker = Football table
      Sportgerät, Sprossenwand, Fitnessgerät, Campingartikel, Rudergerät, Stepper, Basketballkorb = Sports equipment
      Hantelbank = Weight bench
      Boxsack = Punchbag
      Skateboard, Longboard = Skateboard
      Gitarre, Cello = Guitar
      Akkordeon = Accordion
      Schlagzeug, Trommel = Drum kit, drum
      Musikinstrument, Instrument = Musical instrument
      Geige = Violin
      Klavier, Flügel, Piano, Orgel = Grand piano`,
  },
  {
    to: 'residual',
    de: 'Aus mehreren Stoffen: in den Restmüll, wenn es in die Tonne passt, sonst zum Sperrmüll.',
    en: 'Made of mixed materials: residual waste if it fits in the bin, otherwise bulky waste.',
    items: `
      Ball, Fußball, Basketball, Golfball, Federball, Gymnastikball = Football
      Tennisball = Tennis ball
      Tennisschläger, Schläger, Badmintonschläger, Hockeyschläger = Racket
      Golfschläger = Golf club
      Inliner, Rollschuhe, Inlineskates, Rollerblades = Roller skates, skates
      Schlittschuhe = Ice skates
      Skischuhe, Skistiefel = Ski boots
      Isomatte = Sleeping mat
      Yogamatte, Gymnastikmatte = Yoga mat
      Luftmatratze, Luftbett = Air mattress, airbed
      Taucherbrille, Schwimmbrille, Schnorchel, Schwimmnudel = Diving mask
      Flossen = Flippers
      Neoprenanzug = Wetsuit
      Angel, Angelrute, Kescher, Angelzubehör, Angelhaken, Angelköder = Fishing rod
      Angelschnur = Fishing line
      Dartscheibe, Dartpfeile = Dartboard
      Blockflöte, Flöte = Flute
      Mundharmonika = Harmonica
      Fernglas, Teleskop, Fernrohr = Binoculars
      Mikroskop = Microscope
      Kühlbox = Cool box
      Shisha, Wasserpfeife, Pfeife = Hookah`,
  },
  {
    to: 'metal',
    de: 'Als Altmetall wird es wiederverwertet.',
    en: 'As scrap metal it is recycled.',
    items: `
      Hantel, Gewichte, Hantelscheibe, Kettlebell = Dumbbell, weights
      Stricknadeln, Häkelnadel = Knitting needles
      Gitarrensaiten, Saiten = Guitar strings
      Trompete, Posaune = Trumpet
      Hufeisen, Karabiner = Horseshoe
      Zeltheringe = Tent pegs
      Christbaumständer, Weihnachtsbaumständer = Christmas tree stand`,
  },
  {
    to: 'green',
    de: 'Ganz ohne Schmuck und Lametta. Die meisten Orte holen Bäume im Januar ab.',
    en: 'Without any decorations or tinsel. Most towns collect trees in January.',
    items: `
      Weihnachtsbaum, Christbaum, Tannenbaum, Tanne, Fichte = Christmas tree`,
  },
  {
    to: 'organic',
    de: 'Nur das Grün: Kerzen, Draht, Schmuck und Styroporring kommen in den Restmüll.',
    en: 'Only the greenery: candles, wire, decorations and foam rings go in residual waste.',
    items: `
      Adventskranz, Kranz, Mistelzweig = Advent wreath, wreath
      Gesteck, Grabgesteck = Flower arrangement
      Tannenzweige, Tannengrün = Fir branches`,
  },
  {
    to: 'paper',
    de: 'Nur reines Papier, ohne Schleifen. Mit Folie oder Glitzer kommt es in den Restmüll.',
    en: 'Plain paper only, without bows. With foil or glitter it goes in residual waste.',
    items: `
      Geschenkpapier, Geschenkkarton = Wrapping paper, gift wrap
      Geschenktüte, Geschenkbox = Gift bag, gift box
      Adventskalender = Advent calendar
      Schultüte = School cone`,
  },
  {
    to: 'residual',
    de: 'Festschmuck ohne Elektrik kommt in den Restmüll, auch der aus Glas.',
    en: 'Decorations without electrics go in residual waste, even glass ones.',
    items: `
      Christbaumkugel, Weihnachtskugel, Christbaumschmuck, Weihnachtsschmuck, Baumschmuck, Weihnachtsdeko, Kugel = Bauble, Christmas decorations
      Lametta, Engelshaar = Tinsel
      Weihnachtsbaum (künstlich), Christbaum, Tannenbaum, Plastikbaum = Christmas tree (artificial)
      Geschenkband, Schleife, Bast = Ribbon, gift ribbon
      Geschenkfolie = Gift foil
      Luftballon, Ballon, Folienballon = Balloon
      Konfetti, Fahne = Confetti
      Lampion, Laterne = Lantern
      Girlande, Wimpel, Partydeko, Faschingsartikel, Partyhut, Karnevalsmaske = Garland
      Luftschlangen = Streamers
      Ostergras, Osterdeko = Easter grass
      Knicklicht, Leuchtstab = Glow stick`,
  },
  {
    to: 'residual',
    de: 'Erkaltet in den Restmüll. Manche Werkstätten sammeln Wachs für neue Kerzen.',
    en: 'Once cold, into residual waste. Some workshops collect wax for new candles.',
    items: `
      Kerze, Wachs, Kerzenwachs, Kerzenstummel, Duftkerze, Paraffin = Candle, wax
      Fackel = Wax torch
      Teelicht = Tea light
      Grablicht, Grabkerze = Grave candle`,
  },
  {
    to: 'residual',
    de: 'Nur abgebrannt, kalt und am besten gewässert. Auch die Pappe ist kein Altpapier.',
    en: 'Only when spent, cold and ideally soaked. Even the card is not for the paper bin.',
    items: `
      Feuerwerk (abgebrannt), Feuerwerkskörper, Böller, Silvesterraketen, Raketen, Feuerwerksbatterie, Knaller, Silvestermüll, Knallkörper = Fireworks (spent), firecrackers
      Wunderkerze, Tischfeuerwerk = Sparkler
      Einweggrill = Disposable barbecue`,
  },
];
