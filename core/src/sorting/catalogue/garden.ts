import type { Theme } from '../theme.ts';

export const garden: Theme = [
  {
    to: 'organic',
    de: 'Ohne Topf, Draht und Folie. Größere Mengen nimmt die Grüngutsammlung.',
    en: 'Without pots, wire or film. The green waste collection takes larger amounts.',
    items: `
      Gartenabfälle, Grünabfall, Grünschnitt, Grüngut, Grünzeug = Garden waste, green waste, yard waste
      Laub, Blätter, Herbstlaub, Nadelstreu = Leaves, leaf
      Blumen, Schnittblumen, Blumenstrauß, Blüten, Rosen, Tulpen, Strauß, Blumengebinde, Blumenschmuck, Grabschmuck = Flowers, cut flowers, bouquet
      Trockenblumen = Dried flowers
      Pflanzen, Topfpflanzen, Zimmerpflanzen, Balkonpflanzen, Topfblumen, Orchidee, Geranien, Weihnachtsstern = Plants, houseplants, pot plants
      Kaktus, Kakteen = Cactus
      Stauden, Farn, Ranken, Bambus, Stängel, Gewächse, Bodendecker, Lavendel, Hortensie, Sonnenblume, Heidekraut, Stiele, Triebe, Ziergras = Perennials
      Schilf = Reeds
      Efeu = Ivy
      Unkraut, Wildkraut, Brennnesseln, Disteln, Giersch, Löwenzahn, Beikraut = Weeds, nettles
      Moos, Vertikutiergut = Moss
      Blumenzwiebeln, Knollen = Flower bulbs
      Samen, Saatgut = Seeds
      Blumenerde, Pflanzerde, Topferde, Pflanzenerde, Wurzelballen, Humus, Substrat, Kokosfasern = Potting soil
      Torf = Peat
      Fallobst = Windfall fruit
      Tannenzapfen, Zapfen = Pine cones
      Tannennadeln, Kiefernnadeln, Fichtennadeln = Pine needles
      Kastanien, Bucheckern = Conkers, chestnuts
      Eicheln = Acorns
      Rinde, Rindenmulch, Baumrinde, Mulch = Bark
      Häckselgut, Hackschnitzel, Häcksel = Wood chips
      Heu = Hay
      Stroh = Straw
      Algen, Wasserpflanzen, Teichpflanzen = Algae, pondweed`,
  },
  {
    to: 'organic',
    de: 'Antrocknen lassen, damit nichts fault. Größere Mengen nimmt die Grüngutsammlung.',
    en: 'Let it dry a little so that it does not rot. The green waste collection takes larger amounts.',
    items: `
      Rasenschnitt, Gras, Grasschnitt, Rasen, Mähgut = Grass cuttings, grass, grass clippings, lawn clippings
      Grassoden, Grasnarbe, Rasensoden = Turf`,
  },
  {
    to: 'organic',
    de: 'Nur von unbehandeltem Holz; sonst in den Restmüll.',
    en: 'Only from untreated wood; otherwise use residual waste.',
    items: `
      Sägespäne, Sägemehl, Holzspäne, Hobelspäne, Späne = Sawdust, wood shavings
      Holzwolle = Wood wool`,
  },
  {
    to: 'green',
    de: 'Dünnes darf zerkleinert in die Biotonne. Dickes nimmt der Grüngutplatz; Höchstmaße regelt dein Ort.',
    en: 'Thin pieces may go in the organic bin, cut up. The green waste site takes thick ones; your town sets size limits.',
    items: `
      Äste, Zweige, Reisig, Astwerk, Geäst, Astschnitt, Baumschnitt, Gehölzschnitt = Branches, twigs, prunings
      Heckenschnitt, Strauchschnitt, Hecke, Sträucher, Strauch, Busch, Thuja, Gestrüpp, Rosenschnitt, Kirschlorbeer, Buchsbaum, Koniferen, Gehölze, Schnittgut, Rückschnitt, Dornen, Brombeerranken, Rebschnitt = Hedge cuttings, hedge trimmings, shrubs, hedge clippings
      Baumstamm, Baum, Stammholz, Stamm = Tree trunk, tree, logs
      Wurzeln, Wurzelstock, Wurzelholz = Roots
      Baumstumpf, Stubben = Tree stump`,
  },
  {
    to: 'residual',
    de: 'Dicht verpackt in den Restmüll, damit sich nichts ausbreitet. Nicht auf den Kompost.',
    en: 'Tightly bagged into residual waste so that nothing spreads. Not on the compost.',
    items: `
      Pflanzen (krank), Pflanzenteile = Plants (diseased)
      Buchsbaumzünsler = Box tree moth
      Ambrosia, Jakobskreuzkraut, Neophyten = Ragweed
      Staudenknöterich = Knotweed
      Riesenbärenklau, Herkulesstaude = Giant hogweed`,
  },
  {
    to: 'residual',
    de: 'Nicht kompostierbar. Was nicht in die Tonne passt, nimmt der Wertstoffhof.',
    en: 'Not compostable. The recycling centre takes what does not fit in the bin.',
    items: `
      Blumentopf, Übertopf, Pflanzkübel, Blumenkübel = Flowerpot, plant pot, planter
      Gartenschlauch, Schlauch, Wasserschlauch = Garden hose, hosepipe
      Teichfolie, Vogelnetz = Pond liner
      Silofolie, Agrarfolie, Gewächshausfolie, Mulchfolie = Silage film
      Unkrautvlies, Gartenvlies = Weed fabric
      Blähton, Seramis, Tongranulat, Hydrokultur = Clay pebbles
      Gartenzwerg = Garden gnome
      Vogelhaus, Nistkasten = Bird house
      Hängematte = Hammock
      Sonnensegel = Shade sail`,
  },
  {
    to: 'plastic',
    de: 'Keine Verpackung. Viele Wertstoffhöfe sammeln Hartplastik.',
    en: 'Not packaging. Many recycling centres collect hard plastic.',
    items: `
      Gießkanne = Watering can
      Rasensprenger, Drucksprüher, Gartenspritze = Lawn sprinkler
      Blumenkasten, Balkonkasten = Window box`,
  },
  {
    to: 'bulky',
    de: 'Leeren und säubern, dann zum Sperrmüll oder Wertstoffhof.',
    en: 'Empty and clean it, then book a bulky collection or take it to the recycling centre.',
    items: `
      Regentonne, Regenfass, Fass, Tonne, Wassertank = Water butt, rain barrel, barrel
      Komposter = Compost bin
      Hochbeet, Frühbeet = Raised bed`,
  },
  {
    to: 'scrap',
    de: 'Als Altmetall abgeben, ohne Asche und Gasflasche.',
    en: 'Hand it in as scrap metal, without ash or gas bottle.',
    items: `
      Grill, Holzkohlegrill, Gasgrill = Barbecue
      Campingkocher, Gaskocher = Camping stove
      Feuerschale = Fire pit`,
  },
  {
    to: 'scrap',
    de: 'Als Altmetall abgeben; Holzstiele dürfen meist dranbleiben.',
    en: 'Hand it in as scrap metal; wooden handles may usually stay on.',
    items: `
      Schubkarre, Karre = Wheelbarrow
      Sackkarre = Sack truck
      Spaten, Hacke, Sense, Mistgabel = Spade
      Gartengerät = Garden tools
      Schneeschieber = Snow shovel
      Gartenschere = Secateurs
      Harke, Rechen = Rake
      Schaufel = Shovel`,
  },
];
