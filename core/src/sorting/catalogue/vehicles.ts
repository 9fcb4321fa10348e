import type { Theme } from '../theme.ts';

export const vehicles: Theme = [
  {
    to: 'shop',
    de: 'Reifenhändler und viele Wertstoffhöfe nehmen sie gegen Gebühr. Kein Sperrmüll.',
    en: 'Tyre dealers and many recycling centres take them for a fee. They are not bulky waste.',
    items: `
      Autoreifen, Reifen, Altreifen, Winterreifen, Motorradreifen, Pkw-Reifen, Traktorreifen, Lkw-Reifen, Kompletträder, Autoräder = Car tyre, tyre, tire`,
  },
  {
    to: 'specialist',
    de: 'Nur zu einem anerkannten Demontagebetrieb; er stellt den Nachweis fürs Abmelden aus.',
    en: 'Only to a certified dismantler, who issues the certificate for deregistering it.',
    items: `
      Auto, Altauto, Autowrack, Altfahrzeug, Pkw, Kraftfahrzeug, Schrottauto, Fahrzeug = Car, scrap car`,
  },
  {
    to: 'specialist',
    de: 'Werkstatt oder Autoverwerter fragen. Fahrzeugteile sind kein Sperrmüll.',
    en: 'Ask a garage or dismantler. Vehicle parts are not bulky waste.',
    items: `
      Motorrad = Motorbike, motorcycle
      Moped, Mofa, Motorroller = Moped
      Wohnwagen = Caravan
      Boot = Boat
      Anhänger = Trailer
      Autoteile, Kfz-Teile, Kotflügel, Autositz, Fahrzeugteile, Getriebe, Autotür, Motorhaube, Karosserie, Autozubehör, Kühler, Kupplung, Anhängerkupplung, Lenkrad = Car parts
      Stoßstange = Bumper
      Stoßdämpfer = Shock absorber
      Katalysator = Catalytic converter`,
  },
  {
    to: 'scrap',
    de: 'Als Altmetall abgeben, ohne Öl und Gummi.',
    en: 'Hand it in as scrap metal, without oil or rubber.',
    items: `
      Felge, Alufelge, Stahlfelge = Wheel rim, rim
      Auspuff = Exhaust
      Zündkerze = Spark plug
      Bremsscheibe, Bremsbeläge = Brake disc
      Schneeketten = Snow chains
      Wagenheber = Car jack
      Dachgepäckträger, Gepäckträger = Roof rack
      Fahrradträger = Bike rack
      Nummernschild, Kennzeichen, Autokennzeichen, Schild = Number plate, licence plate
      Fahrradkette = Bike chain
      Fahrradkorb = Bike basket
      Fahrradklingel = Bike bell
      Fahrradteile, Lenker, Speichen, Schutzblech = Bike parts
      Fahrradschloss = Bike lock`,
  },
  {
    to: 'bulky',
    de: 'Zum Sperrmüll oder als Altmetall zum Wertstoffhof. Fahrbereites nehmen Selbsthilfewerkstätten.',
    en: 'Bulky waste, or scrap metal at the recycling centre. Community workshops take what still runs.',
    items: `
      Fahrrad, Rad, Kinderfahrrad, Mountainbike, Rennrad, Einrad, Tandem, Lastenrad, Bike, Klapprad, Damenrad, Herrenrad = Bicycle, bike
      Tretroller, Roller, Cityroller = Kick scooter, scooter
      Fahrradanhänger = Bike trailer
      Dachbox = Roof box`,
  },
  {
    to: 'residual',
    de: 'Darf in den Restmüll. Viele Fahrradläden sammeln Schläuche und Reifen fürs Recycling.',
    en: 'May go in residual waste. Many bike shops collect tubes and tyres for recycling.',
    items: `
      Fahrradreifen, Fahrradmantel, Fahrraddecke = Bicycle tyre, bike tyre, bike tire, bicycle tire
      Fahrradschlauch = Inner tube`,
  },
  {
    to: 'residual',
    de: 'Kleine Teile ohne Öl und Elektronik dürfen in den Restmüll.',
    en: 'Small parts without oil or electronics may go in residual waste.',
    items: `
      Fahrradhelm, Helm, Motorradhelm, Skihelm, Sturzhelm = Helmet, bike helmet
      Fahrradsattel, Sattel, Reflektor = Saddle
      Luftpumpe, Fahrradpumpe = Bike pump
      Scheibenwischer, Wischerblätter = Wiper blades
      Eiskratzer = Ice scraper
      Luftfilter, Pollenfilter = Air filter
      Keilriemen, Riemen = Fan belt
      Warndreieck, Parkscheibe, Abschleppseil = Warning triangle
      Warnweste = Hi-vis vest
      Radkappe = Hubcap
      Sitzbezug, Schonbezug = Seat cover
      Automatte = Car mat`,
  },
];
