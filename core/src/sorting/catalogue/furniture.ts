import type { Theme } from '../theme.ts';

export const furniture: Theme = [
  {
    to: 'bulky',
    de: 'Abholung anmelden oder zum Wertstoffhof bringen. Gut Erhaltenes nehmen Sozialkaufhäuser.',
    en: 'Book a collection or take it to the recycling centre. Charity shops take what is still good.',
    items: `
      Möbel, Sperrmüll, Sperrgut, Mobiliar, Möbelstück, Einrichtungsgegenstände, Hausrat, Sperrabfall, Kleinmöbel = Furniture, bulky waste
      Sofa, Couch, Polstermöbel, Schlafsofa, Couchgarnitur, Sitzgarnitur, Kanapee, Polstergarnitur, Ottomane, Chaiselongue, Diwan, Wohnlandschaft = Settee
      Sessel, Fernsehsessel = Armchair
      Sitzsack = Beanbag
      Stuhl, Klappstuhl, Schaukelstuhl = Chair
      Bürostuhl, Drehstuhl, Schreibtischstuhl = Office chair
      Hocker, Schemel, Barhocker = Stool
      Bank, Eckbank, Sitzbank = Bench
      Tisch, Esstisch, Couchtisch, Tischplatte, Tapeziertisch, Theke, Tresen, Pult, Biertischgarnitur, Bierzeltgarnitur, Servierwagen = Table
      Schreibtisch, Sekretär, Rollcontainer = Desk
      Kommode, Sideboard, Anrichte, Buffet, Büfett, Lowboard, Kredenz = Chest of drawers, dresser
      Truhe = Chest
      Schublade = Drawer
      Nachttisch, Nachtschrank = Bedside table
      Garderobe, Kleiderständer, Ständer, Kleiderstange = Coat stand, clothes rail
      Gartenmöbel, Gartenstuhl, Gartentisch, Gartenbank, Campingstuhl = Garden furniture
      Strandkorb = Beach chair
      Hollywoodschaukel = Swing seat
      Liegestuhl, Liege = Deckchair, sun lounger
      Sonnenschirm, Schirmständer = Parasol
      Pavillon = Gazebo
      Korbmöbel, Rattanmöbel = Wicker furniture
      Korb, Weidenkorb = Basket
      Paravent, Raumteiler = Room divider
      Whiteboard, Flipchart, Leinwand = Whiteboard
      Tafel = Blackboard
      Staffelei = Easel
      Koffer, Reisekoffer, Trolley = Suitcase, luggage
      Einkaufstrolley, Einkaufsroller = Shopping trolley
      Reisetasche = Travel bag
      Bügelbrett, Bügeltisch = Ironing board
      Kiste, Kasten, Werkzeugkasten = Crate, chest`,
  },
  {
    to: 'bulky',
    de: 'Möglichst zerlegen; Leuchten und Elektrogeräte vorher ausbauen.',
    en: 'Take it apart if you can, and remove lights and appliances first.',
    items: `
      Schrank, Kleiderschrank, Schrankwand, Schranktür, Spiegelschrank = Wardrobe, cupboard, cabinet
      Vitrine = Display cabinet
      Regal, Bücherregal, Regalbrett, Einlegeboden = Shelf, shelves, bookcase
      Bett, Bettgestell, Hochbett, Bettrahmen, Boxspringbett = Bed, bed frame
      Wasserbett = Waterbed
      Lattenrost, Sprungrahmen, Federrahmen, Bettrost = Slatted frame
      Einbauküche, Küche, Küchenmöbel, Küchenschrank, Küchenzeile = Fitted kitchen, kitchen cabinet
      Arbeitsplatte, Küchenarbeitsplatte = Worktop, countertop
      Werkbank = Workbench`,
  },
  {
    to: 'bulky',
    de: 'Trocken und möglichst gerollt bereitstellen. Kleine Stücke dürfen in den Restmüll.',
    en: 'Put it out dry, rolled up if you can. Small pieces may go in residual waste.',
    items: `
      Matratze, Federkernmatratze, Topper, Futon = Mattress
      Teppich, Läufer, Vorleger = Carpet, rug
      Teppichboden, Auslegeware, Auslegware, Teppichfliesen = Fitted carpet
      Jalousie, Plissee, Lamellenvorhang = Blinds
      Rollo = Roller blind
      Gardinenstange, Gardinenleiste, Vorhangstange, Gardinenschiene = Curtain rod, curtain rail
      Campingtoilette, Chemietoilette, Campingklo = Camping toilet`,
  },
  {
    to: 'bulky',
    de: 'Große Stücke zum Sperrmüll, kleine eingewickelt in den Restmüll. Nie ins Altglas.',
    en: 'Large ones are bulky waste, small ones go wrapped in residual waste. Never in the bottle bank.',
    items: `
      Spiegel, Wandspiegel = Mirror
      Aquarium = Fish tank
      Terrarium = Terrarium
      Glastisch, Glasplatte = Glass table`,
  },
  {
    to: 'residual',
    de: 'Wenn es in die Tonne passt; sonst zum Sperrmüll.',
    en: 'If it fits in the bin; otherwise it is bulky waste.',
    items: `
      Bilderrahmen, Rahmen = Picture frame
      Gemälde, Bild, Ölgemälde, Ölbild = Painting, picture
      Spiegelglas, Handspiegel, Spiegelscherben, Kosmetikspiegel = Mirror glass, hand mirror
      Fußmatte, Fußabtreter, Türmatte, Abtreter = Doormat
      Teppichreste = Carpet offcuts
      Lampenschirm = Lampshade
      Schaumstoff, Schaumgummi = Foam, foam rubber
      Dekoartikel, Deko, Dekoration, Nippes, Porzellanfigur, Souvenir, Andenken, Statue, Skulptur, Büste, Schneekugel = Ornaments, decorations
      Sanduhr = Hourglass
      Globus = Globe
      Spardose = Piggy bank
      Aschenbecher = Ashtray
      Kerzenständer, Kerzenhalter, Windlicht = Candlestick
      Kunstblumen, Kunstpflanze, Plastikblumen, Seidenblumen = Artificial flowers
      Steckschaum, Steckmoos = Floral foam`,
  },
  {
    to: 'scrap',
    de: 'Altmetall ist am Wertstoffhof kostenlos. Viele Orte nehmen es auch beim Sperrmüll mit.',
    en: 'Scrap metal is free at the recycling centre. Many towns also take it with bulky waste.',
    items: `
      Wäscheständer = Clothes airer, drying rack
      Wäschespinne = Rotary airer
      Leiter, Trittleiter, Stehleiter = Ladder
      Spüle, Spülbecken, Edelstahlspüle = Kitchen sink
      Tresor, Safe, Geldkassette = Strongbox
      Spind = Locker
      Briefkasten = Letterbox, mailbox
      Ofen, Kaminofen, Kohleofen, Holzofen, Ölofen, Kohleherd = Wood stove
      Ofenrohr = Stovepipe`,
  },
];
