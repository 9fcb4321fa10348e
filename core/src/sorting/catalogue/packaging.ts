import type { Theme } from '../theme.ts';

export const packaging: Theme = [
  {
    to: 'yellow',
    de: 'Restentleert genügt, Spülen ist unnötig. Deckel und Pappmantel abtrennen, nichts ineinanderstapeln.',
    en: 'Scraped empty is enough, no need to rinse. Separate lids and card sleeves, and do not stack.',
    items: `
      Verpackung (Kunststoff), Packung, Verkaufsverpackung, Leichtverpackung, Verbundverpackung, Verbundstoffe, Grüner Punkt, Gelber Sack, Plastikmüll, Behälter, Gebinde, Umverpackung, Verbund, Verbundmaterial, Verpackungsmaterial, LVP, Behältnis = Packaging (plastic), packet, wrapper, container, pack
      Joghurtbecher, Quarkbecher, Sahnebecher, Puddingbecher = Yoghurt pot, yogurt cup, yoghurt cup, yogurt pot
      Portionspackung, Milchdöschen, Kaffeesahnedöschen = Portion pot, sachet
      Plastikbecher, Becher = Plastic cup, tub
      Margarinebecher, Margarinedose, Frischkäsebecher, Feinkostbecher, Quarkschale, Margarineschale, Feinkostschale, Salatschale = Margarine tub
      Eisverpackung, Eisbecher, Eisdose = Ice cream tub
      Obstschale (Kunststoff), Gemüseschale, Plastikschale, Beerenschale, Kunststoffschale, Schale = Fruit punnet (plastic), punnet, plastic tray
      Fleischschale, Styroporschale = Meat tray
      Menüschale, Assiette, Fertiggerichtschale = Ready meal tray
      Wurstverpackung, Käseverpackung, Vakuumverpackung, Aufschnittverpackung = Cheese wrapper, vacuum pack
      Take-away-Verpackung, Imbissverpackung, Fast-Food-Verpackung, Sushibox, Einweggeschirr = Takeaway container
      Kaffeebecher (beschichtet), Coffee-to-go-Becher, To-go-Becher, Pappbecher, Einwegbecher = Takeaway cup (coated), paper cup, coffee cup
      Farbeimer (leer), Lackeimer, Farbkanister = Paint bucket (empty)
      Verpackungseimer, Joghurteimer = Food tub
      Kanister, Plastikkanister = Plastic canister, canister
      Pflanztopf, Pflanzschale, Anzuchttopf, Pflanzentray = Nursery pot`,
  },
  {
    to: 'yellow',
    de: 'Verbund aus Karton, Kunststoff oder Aluminium: nicht ins Altpapier.',
    en: 'A mix of card, plastic or aluminium: not for the paper bin.',
    items: `
      Getränkekarton, Tetrapak, Tetrapack, Milchkarton, Milchtüte, Saftkarton, Safttüte, Verbundkarton, Milchpackung, Getränkeverpackung, Trinkpäckchen, Saftpackung = Drink carton, milk carton, juice carton, beverage carton
      Butterpapier, Butterverpackung, Butterfolie = Butter wrapper
      Chipsdose, Pringles-Dose, Chipsrolle = Crisp tube
      Bag-in-Box, Weinschlauch = Wine box
      Kaffeeverpackung, Kaffeetüte = Coffee bag
      Suppentüte, Standbeutel = Soup sachet, pouch
      Nachfüllbeutel, Nachfüllpack = Refill pack
      Quetschie, Quetschbeutel = Fruit pouch
      Tablettenblister, Blister, Blisterverpackung, Durchdrückpackung, Tablettenverpackung, Medikamentenblister, Tablettenstreifen, Tablettenröhrchen, Medikamentenverpackung, Arzneimittelverpackung, Tablettendose, Pillendose = Blister pack
      Tiefkühlverpackung, Tiefkühlbeutel = Frozen food bag
      Metzgerpapier, Wurstpapier, Käsepapier = Deli paper`,
  },
  {
    to: 'yellow',
    de: 'Leer und lose einwerfen. Sehr große Mengen nimmt der Wertstoffhof.',
    en: 'Put it in empty and loose. The recycling centre takes very large amounts.',
    items: `
      Plastiktüte, Tüte, Beutel, Tragetasche, Einkaufstüte, Obstbeutel, Plastikbeutel, Plastiktasche, Plastiksack = Plastic bag, carrier bag, bag
      Folie, Verpackungsfolie, Plastikfolie, Schrumpffolie, Stretchfolie, Klarsichtfolie = Plastic film, film, shrink wrap
      Zellophan, Cellophan, Blumenfolie = Cellophane
      Frischhaltefolie = Cling film, plastic wrap
      Luftpolsterfolie, Noppenfolie, Luftpolster, Knallfolie, Luftkissen, Blisterfolie = Bubble wrap, air cushions
      Styropor, Styroporverpackung, Verpackungsstyropor, Polystyrol, Styroporformteile, EPS, Styroporbox, Schaumpolystyrol = Polystyrene, styrofoam
      Verpackungschips, Styroporchips, Füllmaterial, Schaumstoffverpackung, Styroporflocken = Packing peanuts
      Chipstüte = Crisp packet, chip bag, crisp bag
      Süßigkeitenverpackung, Riegelverpackung, Schokoladenfolie, Bonbontüte = Sweet wrapper, chocolate wrapper
      Bonbonpapier, Kaugummipapier, Schokoladenpapier = Candy wrapper
      Nudeltüte = Pasta bag
      Brottüte = Bread bag
      Obstnetz, Netz, Kartoffelnetz, Zwiebelnetz, Orangennetz, Gemüsenetz, Apfelsinennetz = Fruit net, net
      Verschlussclip, Brotclip, Clip = Bread clip
      Umreifungsband, Verpackungsband = Strapping
      Blumenerdesack, Erdsack, Sack, Kartoffelsack, Futtersack, Raschelsack = Compost sack, sack`,
  },
  {
    to: 'yellow',
    de: 'Nur ganz leer. Verschluss abschrauben und getrennt einwerfen.',
    en: 'Only when empty. Unscrew the cap and put it in separately.',
    items: `
      Plastikflasche, Kunststoffflasche, PET-Flasche, Einwegflasche, PET = Plastic bottle
      Flasche (Kunststoff), Fläschchen = Bottle (plastic)
      Shampooflasche, Duschgelflasche, Lotionflasche, Sonnencremeflasche, Kosmetikflasche = Shampoo bottle
      Seifenspender = Soap dispenser
      Spülmittelflasche, Putzmittelflasche, Reinigerflasche, Reinigungsmittelflasche = Detergent bottle
      Sprühflasche = Spray bottle
      Waschmittelflasche, Weichspülerflasche, Waschmittelverpackung, Waschmittelbeutel, Putzmittelverpackung = Laundry detergent bottle
      Ketchupflasche = Ketchup bottle
      Wasserflasche (Einweg), Colaflasche = Water bottle (single-use), soda bottle
      Tube, Senftube, Tomatenmarktube, Cremetube = Tube
      Zahnpastatube, Zahncremetube = Toothpaste tube
      Cremedose, Cremetiegel, Tiegel, Kosmetikverpackung, Schuhcremedose = Cream tub
      Deoroller, Deostick = Roll-on deodorant
      Spraydose (leer), Sprühdose, Spray, Aerosoldose, Sprühlack, Lackspray, Farbspray, Imprägnierspray = Spray can (empty), aerosol, aerosol can
      Deospray (leer), Deodose, Deo, Haarspray, Haarspraydose, Rasierschaum, Rasierschaumdose = Deodorant can (empty), deodorant, hairspray, shaving foam
      Sprühsahnedose, Sprühsahne = Whipped cream can
      Sahnekapsel = Cream charger
      Farbdose (leer), Lackdose, Farbtopf = Paint tin (empty), paint can, paint pot
      Silikonkartusche, Kartusche, Acrylkartusche = Sealant cartridge
      Gaskartusche (leer), Stechkartusche, Gaspatrone = Gas cartridge (empty)`,
  },
  {
    to: 'yellow',
    de: 'Verpackungen aus Metall gehören leer in die Gelbe Tonne. Wenige Orte haben dafür Dosencontainer.',
    en: 'Empty metal packaging goes in the yellow bin. A few towns have can banks instead.',
    items: `
      Verpackung (Metall), Packung, Behälter, Weißblech = Packaging (metal), container
      Konservendose, Dose, Büchse, Blechdose, Weißblechdose, Konserve, Fischdose, Aludose = Tin can, can, tin, food can
      Tierfutterdose, Katzenfutterdose, Hundefutterdose, Futterschale = Pet food tin
      Alufolie, Aluminiumfolie, Silberpapier, Stanniol, Alupapier, Silberfolie, Stanniolpapier = Aluminium foil, tin foil, aluminum foil, foil
      Aluschale, Grillschale, Aluminiumschale = Foil tray
      Kronkorken, Kronenkorken = Crown cap, bottle cap
      Deckel, Schraubdeckel, Schraubverschluss, Verschluss, Flaschenverschluss, Drehverschluss = Lid, screw cap, jar lid
      Korken (Kunststoff), Sektkorken, Weinkorken, Plastikkorken, Kunststoffkorken = Cork (plastic)
      Joghurtdeckel, Aludeckel = Yoghurt lid
      Keksdose, Teedose = Biscuit tin
      Partyfass, Bierfässchen, Partyfässchen, Bierfass = Mini keg
      Teelichthülle, Teelichthülse, Teelichtbecher = Tea light cup`,
  },
  {
    to: 'yellow',
    de: 'Kapseln aus Aluminium oder Kunststoff dürfen in die Gelbe Tonne, am besten entleert.',
    en: 'Aluminium or plastic capsules may go in the yellow bin, ideally emptied.',
    items: `
      Kaffeekapsel, Nespresso-Kapsel, Kapsel, Teekapsel = Coffee capsule, coffee pod`,
  },
  {
    to: 'glass',
    de: 'Leer und nach Farben getrennt; Blau und andere Farben zum Grünglas. Deckel am besten in die Gelbe Tonne.',
    en: 'Empty and sorted by colour; blue and other colours go with green. Lids are best put in the yellow bin.',
    items: `
      Verpackung (Glas), Packung, Behälter = Packaging (glass), container
      Altglas, Glas, Behälterglas, Hohlglas, Einwegglas, Weißglas, Braunglas, Grünglas, Blauglas, Buntglas = Glass
      Glasflasche, Flasche, Fläschchen = Glass bottle, bottle
      Weinflasche = Wine bottle
      Sektflasche, Champagnerflasche = Champagne bottle
      Schnapsflasche, Spirituosenflasche, Likörflasche = Spirits bottle
      Bierflasche (Einweg) = Beer bottle (single-use)
      Ölflasche, Speiseölflasche, Olivenölflasche = Oil bottle
      Essigflasche = Vinegar bottle
      Saftflasche, Sirupflasche = Juice bottle
      Marmeladenglas, Nutellaglas, Schraubglas = Jam jar, jar, glass jar
      Honigglas = Honey jar
      Joghurtglas (Einweg) = Yoghurt jar (single-use)
      Konservenglas, Gurkenglas, Senfglas, Pestoglas = Pickle jar
      Gewürzglas = Spice jar
      Babygläschen, Gläschen, Babynahrungsglas, Breiglas = Baby food jar
      Parfümflasche, Flakon, Parfümflakon, Parfumflakon, Glastiegel = Perfume bottle
      Medizinflasche, Arzneiflasche, Medikamentenflasche, Hustensaftflasche, Arzneimittelflasche = Medicine bottle`,
  },
  {
    to: 'glass',
    de: 'Einfache Schraubgläser ins Altglas. Dickwandige, hitzefeste Gläser wollen manche Orte im Restmüll.',
    en: 'Plain screw-top jars go in the bottle bank. Some towns want thick heat-proof jars in residual waste.',
    items: `
      Einmachglas, Einweckglas, Weckglas = Preserving jar, mason jar`,
  },
  {
    to: 'deposit',
    de: 'Unzerdrückt zurück in den Laden. Ohne Pfandzeichen: Glas ins Altglas, alles andere in die Gelbe Tonne.',
    en: 'Return it to the shop uncrushed. Without a deposit mark, glass goes in the bottle bank and the rest in the yellow bin.',
    items: `
      Pfandflasche, Mehrwegflasche, Leergut, Pfand, Wasserflasche, Colaflasche, Mehrwegverpackung, Limonadenflasche, Sprudelflasche = Deposit bottle, returnable bottle, water bottle, soda bottle
      Bierflasche, Bügelflasche = Beer bottle
      Pfanddose, Bierdose, Coladose = Deposit can, beer can
      Getränkekiste, Bierkasten, Getränkekasten, Bierkiste, Sprudelkiste, Wasserkiste, Wasserkasten, Pfandkiste = Drinks crate, beer crate
      Pfandglas, Joghurtglas, Mehrwegglas = Deposit jar
      Mehrwegbecher, Pfandbecher = Deposit cup`,
  },
  {
    to: 'yellow',
    de: 'Fast alle tragen Pfand und gehören dann zurück in den Laden. Nur pfandfreie in die Gelbe Tonne.',
    en: 'Nearly all carry a deposit and go back to the shop. Only those without one go in the yellow bin.',
    items: `
      Getränkedose = Drink can, soda can, beverage can`,
  },
  {
    to: 'paper',
    de: 'Flach falten; Folie, Styropor und grobes Klebeband entfernen. Große Mengen zum Wertstoffhof.',
    en: 'Fold it flat and remove film, polystyrene and heavy tape. Take large amounts to the recycling centre.',
    items: `
      Verpackung (Papier), Packung, Behälter = Packaging (paper), container
      Karton, Pappe, Kartonage, Pappkarton, Wellpappe, Schachtel, Faltschachtel, Graupappe, Umkarton, Vollpappe, Pappdeckel, Eierhöcker = Cardboard, cardboard box, box, carton
      Versandkarton, Paket, Päckchen, Bananenkarton = Shipping box, parcel
      Umzugskarton, Bananenkiste = Moving box
      Schuhkarton = Shoebox
      Müslikarton, Cornflakespackung, Nudelkarton, Teeschachtel, Keksschachtel = Cereal box
      Pralinenschachtel = Chocolate box
      Waschmittelkarton, Waschpulverkarton = Washing powder box
      Medikamentenschachtel, Arzneischachtel = Medicine box
      Zigarettenschachtel, Zigarettenpackung = Cigarette packet
      Streichholzschachtel = Matchbox`,
  },
  {
    to: 'paper',
    de: 'Nur sauber und trocken. Fettiges oder Beschichtetes gehört nicht ins Altpapier.',
    en: 'Only if clean and dry. Greasy or coated paper is not for the paper bin.',
    items: `
      Pizzakarton, Pizzaschachtel, Pizzaverpackung = Pizza box
      Tiefkühlkarton = Frozen food box
      Eierkarton, Eierschachtel, Eierpappe, Eierverpackung = Egg carton, egg box
      Papiertüte, Papiertragetasche, Papiersack, Papierbeutel = Paper bag
      Bäckertüte, Brötchentüte = Bakery bag
      Mehltüte, Zuckertüte = Flour bag
      Packpapier, Einwickelpapier, Kraftpapier, Blumenpapier, Füllpapier = Packing paper, brown paper
      Seidenpapier = Tissue paper
      Papprolle, Klopapierrolle, Toilettenpapierrolle, Papphülse, Versandrolle, Pappröhre = Cardboard tube, toilet roll, toilet paper roll
      Bierdeckel = Beer mat`,
  },
  {
    to: 'centre',
    de: 'Unbehandeltes Holz sammelt der Wertstoffhof. Einzelne kleine Teile dürfen in den Restmüll.',
    en: 'The recycling centre collects untreated wood. Single small pieces may go in residual waste.',
    items: `
      Obstkiste, Holzkiste, Weinkiste, Obststeige, Spankorb, Holzverpackung = Wooden crate, fruit crate
      Palette, Europalette, Holzpalette = Pallet`,
  },
];
