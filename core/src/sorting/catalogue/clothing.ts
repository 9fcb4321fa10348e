import type { Theme } from '../theme.ts';

export const clothing: Theme = [
  {
    to: 'textiles',
    de: 'Sauber, trocken und im Beutel. Stark Verschmutztes oder Zerschlissenes darf in den Restmüll.',
    en: 'Clean, dry and bagged. Badly soiled or worn-out things may go in residual waste.',
    items: `
      Kleidung, Altkleider, Textilien, Bekleidung, Klamotten, Alttextilien, Kleidungsstücke, Wäsche, Anziehsachen = Clothes, clothing, textiles
      Kleid = Dress
      Hose, Shorts, Leggings = Trousers, pants
      Jeans = Jeans
      Hemd, Oberbekleidung = Shirt
      Bluse = Blouse
      T-Shirt, Top, Trikot = T-shirt
      Pullover, Pulli, Sweatshirt, Hoodie, Strickwaren = Jumper, sweater
      Strickjacke = Cardigan
      Jacke, Anorak, Weste, Parka = Jacket
      Mantel = Coat
      Anzug, Sakko, Blazer = Suit
      Kostüm = Costume
      Rock = Skirt
      Unterwäsche, Unterhose, Unterhemd = Underwear
      BH = Bra
      Socken, Strümpfe = Socks
      Schlafanzug, Nachthemd, Pyjama = Pyjamas
      Bademantel = Dressing gown
      Badeanzug, Badehose, Bikini = Swimwear
      Mütze, Hut, Kappe = Hat, cap
      Schal, Halstuch, Kopftuch = Scarf
      Krawatte = Tie
      Handschuhe, Fäustlinge = Gloves, mittens
      Babykleidung, Strampler, Kinderkleidung = Baby clothes
      Arbeitskleidung, Overall = Workwear
      Schürze, Kittel = Apron
      Pelz, Pelzmantel, Fell = Fur
      Lederjacke = Leather jacket
      Gürtel, Hosenträger = Belt
      Handtasche, Tasche, Ledertasche = Handbag
      Sporttasche = Sports bag
      Stoffbeutel, Jutebeutel, Baumwolltasche, Stofftasche = Tote bag
      Bettwäsche, Bettlaken, Laken, Bettbezug, Kissenbezug, Spannbettlaken, Bezug = Bed linen, sheets, bedding
      Handtuch, Badetuch, Frottee = Towel
      Waschlappen = Flannel
      Geschirrtuch = Tea towel
      Tischdecke, Tischtuch, Tischwäsche, Heimtextilien, Haushaltstextilien, Stoffservietten = Tablecloth
      Gardine, Vorhang, Store = Curtains
      Wolldecke, Decke, Tagesdecke = Blanket`,
  },
  {
    to: 'textiles',
    de: 'Tragbare Paare zusammenbinden. Kaputte Schuhe kommen in den Restmüll.',
    en: 'Tie wearable pairs together. Broken shoes go in residual waste.',
    items: `
      Schuhe, Altschuhe, Lederschuhe, Lackschuhe = Shoes
      Turnschuhe, Sportschuhe, Sneaker = Trainers
      Stiefel, Wanderschuhe = Boots
      Sandalen = Sandals
      Hausschuhe, Pantoffeln = Slippers`,
  },
  {
    to: 'residual',
    de: 'Taugt nicht für die Kleidersammlung.',
    en: 'Of no use to the clothing collection.',
    items: `
      Textilien (verschmutzt), Kleidung = Textiles (soiled), clothes
      Schuhe (kaputt) = Shoes (broken)
      Textilien (kaputt), Kleidung = Textiles (torn), clothes
      Strumpfhose, Nylonstrümpfe, Feinstrumpfhose, Nylons, Perlonstrümpfe = Tights, stockings
      Gummistiefel = Wellies, rubber boots
      Flip-Flops, Badelatschen = Flip-flops
      Stoffreste, Stoff, Flicken, Vlies, Jute, Jutesack, Baumwolle, Leinen, Seide, Nylon, Polyester, Sisal, Hanf, Füllwatte = Fabric scraps, fabric
      Filz = Felt
      Wolle, Wollknäuel = Wool
      Garn, Faden, Nähgarn, Zwirn = Thread, yarn
      Leder, Kunstleder, Lederwaren = Leather
      Knöpfe = Buttons
      Gardinenröllchen, Gardinenringe, Gardinenhaken = Curtain rings
      Einlegesohle, Sohle = Insoles
      Schnürsenkel = Shoelaces
      Reißverschluss = Zip
      Regenschirm, Schirm, Knirps = Umbrella
      Geldbeutel, Portemonnaie, Geldbörse, Brieftasche = Wallet, purse
      Modeschmuck, Schmuck, Halskette, Armband, Ohrringe, Perlen, Ring, Brosche, Anstecker, Schlüsselanhänger = Costume jewellery, jewellery
      Rucksack = Backpack, rucksack
      Aktentasche = Briefcase
      Federmäppchen = Pencil case
      Schulranzen, Ranzen, Tornister, Schultasche = School bag`,
  },
  {
    to: 'residual',
    de: 'Was nicht in die Tonne passt, ist Sperrmüll. Saubere Federbetten nehmen manche Kleidersammlungen.',
    en: 'What does not fit in the bin is bulky waste. Some clothing collections take clean feather bedding.',
    items: `
      Kissen, Kopfkissen, Sofakissen, Sitzkissen, Polster = Pillow, cushion
      Stuhlauflage, Auflage = Seat pad
      Bettdecke, Federbett, Daunendecke, Steppdecke, Oberbett, Bettzeug, Bettfedern = Duvet, quilt
      Matratzenschoner, Matratzenauflage = Mattress protector
      Schlafsack = Sleeping bag`,
  },
];
