import type { Theme } from '../theme.ts';

export const food: Theme = [
  {
    to: 'organic',
    de: 'Lose oder in Zeitungspapier, nie in Plastik. Auch gut für den Kompost.',
    en: 'Loose or in newspaper, never in plastic. Good for the compost too.',
    items: `
      Bioabfall, Biomüll, Küchenabfälle, organische Abfälle, Kompost, kompostierbare Abfälle = Organic waste, kitchen scraps, kitchen waste, food waste
      Obst, Obstschalen, Früchte, Fruchtschalen, Fruchtfleisch, Schalen, Schälabfälle = Fruit, fruit peel, peel, peelings, skins, rind
      Gemüse, Gemüseschalen, Putzabfälle, Strunk, Gemüseputzreste, Grünkohl, Aubergine, Rote Bete, Artischocke, Oliven, Blumenkohl, Wirsing, Fenchel, Pelle = Vegetables, vegetable peel
      Apfel, Apfelschalen, Apfelbutzen, Apfelgriebs, Kerngehäuse, Apfelkitsche = Apple, apple core
      Birne = Pear
      Quitte = Quince
      Beeren, Himbeeren = Berries
      Erdbeeren = Strawberries
      Weintrauben, Trauben = Grapes
      Rosinen = Raisins
      Pfirsich = Peach
      Kirsche = Cherry
      Pflaume, Zwetschge = Plum
      Aprikose = Apricot
      Melone, Melonenschale = Melon, watermelon
      Kartoffeln, Kartoffelschalen, Erdäpfel = Potatoes, potato peel
      Zwiebeln, Zwiebelschalen = Onions, onion skins
      Lauch, Porree = Leek
      Knoblauch = Garlic
      Karotten, Möhren = Carrots
      Sellerie = Celery
      Radieschen = Radishes
      Rüben = Turnips
      Salat, Salatblätter = Lettuce, salad
      Spinat = Spinach
      Kohl, Kohlblätter, Kohlrabi, Kraut = Cabbage
      Brokkoli = Broccoli
      Tomaten = Tomatoes
      Zucchini = Courgette
      Gurken = Cucumber
      Paprika = Bell pepper
      Kürbis = Pumpkin
      Spargel, Spargelschalen = Asparagus
      Rhabarber = Rhubarb
      Maiskolben, Mais = Corn cob, corn
      Pilze, Champignons = Mushrooms
      Kräuter, Petersilie = Herbs
      Ingwer = Ginger
      Gewürze = Spices
      Hülsenfrüchte, Linsen, Schoten = Pulses, lentils
      Erbsen = Peas
      Bohnen = Beans
      Trester, Maische = Fruit pulp`,
  },
  {
    to: 'organic',
    de: 'Aufkleber vorher abziehen. Auf den eigenen Kompost nur in kleinen Mengen.',
    en: 'Peel off stickers first. Only small amounts on your own compost.',
    items: `
      Bananenschale, Banane = Banana peel, banana, banana skin
      Datteln, Feigen, Trockenobst, Granatapfel, Nektarine = Dates, figs, dried fruit
      Zitrusfrüchte, Zitrusschalen, Südfrüchte, Grapefruit = Citrus fruit, citrus peel
      Mandarinen = Tangerine
      Zitronen = Lemon
      Orangenschalen, Orangen, Apfelsinen = Orange peel, orange
      Ananas = Pineapple
      Kiwi = Kiwi
      Mango = Mango
      Avocado, Avocadokern = Avocado stone`,
  },
  {
    to: 'organic',
    de: 'Verrottet langsam, darf aber fast überall in die Biotonne.',
    en: 'Rots slowly, but nearly every town allows it in the organic bin.',
    items: `
      Eierschalen, Eischale = Eggshells
      Nussschalen, Nüsse, Walnussschalen, Mandeln = Nutshells, nuts
      Pistazienschalen, Pistazien = Pistachio shells
      Erdnussschalen, Erdnüsse = Peanut shells, peanuts
      Obstkerne, Kerne, Kirschkerne, Pfirsichkerne, Obststeine = Fruit stones, pits, pips
      Kokosnuss, Kokosnussschale = Coconut, coconut shell`,
  },
  {
    to: 'organic',
    de: 'Abtropfen lassen. Papierfilter dürfen mit hinein, Beutel aus Kunststoff nicht.',
    en: 'Let it drain. Paper filters may go in too, plastic bags may not.',
    items: `
      Kaffeesatz, Kaffee, Kaffeepulver, Kaffeeprütt, Kaffeebohnen = Coffee grounds, coffee
      Kaffeefilter, Filtertüte, Filterpapier, Teefilter = Coffee filter
      Kaffeepads = Coffee pads
      Teebeutel = Tea bag
      Teeblätter, Tee, Teesatz = Tea leaves, tea`,
  },
  {
    to: 'organic',
    de: 'Ohne Verpackung in die Biotonne, nicht auf den Kompost. Wenige Orte wollen Gekochtes im Restmüll.',
    en: 'Into the organic bin without packaging, not on the compost. A few towns want cooked food in residual waste.',
    items: `
      Essensreste, Speisereste, Speiseabfälle, Lebensmittel, Nahrungsmittel, Essen, Speisen = Leftovers, food, food scraps
      Tiefkühlkost = Frozen food
      Brot, Backwaren, Toast, Brezel, Krümel = Bread
      Brötchen, Semmel, Schrippe = Bread rolls
      Kuchen, Torte, Waffeln, Lebkuchen, Zwieback = Cake
      Kekse, Plätzchen, Gebäck = Biscuits, cookies
      Nudeln, Teigwaren, Spaghetti = Pasta, noodles
      Reis = Rice
      Mehl, Grieß = Flour
      Zucker, Backpulver, Kakao, Lebensmittelfarbe = Sugar
      Teig, Hefe = Dough
      Getreide, Körner = Grain
      Müsli, Haferflocken, Cornflakes = Muesli, cereal, oats
      Pizza = Pizza
      Chips = Crisps
      Pommes = Fries
      Käse, Käserinde = Cheese, cheese rind
      Milchprodukte, Quark, Sahne, Pudding, Molkereiprodukte = Dairy products
      Joghurt = Yoghurt, yogurt
      Butter, Margarine, Schmalz = Butter, lard
      Eier = Eggs
      Süßigkeiten, Bonbons, Gummibärchen = Sweets, candy
      Schokolade, Pralinen = Chocolate
      Marmelade, Konfitüre = Jam
      Honig = Honey
      Tofu = Tofu
      Tierfutter, Hundefutter, Katzenfutter, Futter = Pet food, dog food, cat food
      Vogelfutter = Birdseed`,
  },
  {
    to: 'organic',
    de: 'In Papier einwickeln, nicht auf den Kompost. Manche Orte wollen Tierisches im Restmüll.',
    en: 'Wrap it in paper and keep it off the compost. Some towns want animal products in residual waste.',
    items: `
      Fleisch, Innereien, Schwarte = Meat
      Geflügel, Hähnchen = Poultry, chicken
      Wurst, Aufschnitt, Schinken, Würstchen, Speck = Sausage, ham, cold cuts
      Fisch = Fish
      Fischgräten, Gräten = Fish bones
      Knochen, Hühnerknochen, Geflügelknochen = Bones, chicken bones
      Garnelenschalen, Krabbenschalen, Meeresfrüchte, Garnelen = Prawn shells, seafood`,
  },
  {
    to: 'residual',
    de: 'In einem verschlossenen Gefäß, nie in den Abfluss. Manche Wertstoffhöfe sammeln es.',
    en: 'In a closed container, never down the drain. Some recycling centres collect it.',
    items: `
      Speiseöl, Olivenöl, Sonnenblumenöl, Rapsöl, Pflanzenöl, Salatöl, Bratöl, Frittieröl, Kokosöl, Kürbiskernöl, Sesamöl, Leinöl, Distelöl, Küchenöl, Fritteusenöl = Cooking oil, olive oil, vegetable oil
      Frittierfett, Speisefett, Bratfett, Fett, Fritteusenfett, Frittenfett, Friteusenfett = Frying fat, fat`,
  },
  {
    to: 'residual',
    de: 'Zu flüssig für die Biotonne. Gut verschlossen in den Restmüll.',
    en: 'Too liquid for the organic bin. Put it in residual waste, well closed.',
    items: `
      Suppe = Soup
      Essig = Vinegar
      Milch, Saft, Getränke = Milk, juice
      Soße, Sauce, Dressing = Sauce, gravy
      Senf = Mustard
      Mayonnaise = Mayonnaise
      Ketchup = Ketchup`,
  },
  {
    to: 'residual',
    de: 'Verrottet nicht und gehört deshalb nicht in die Biotonne.',
    en: 'Does not rot, so it is not for the organic bin.',
    items: `
      Muschelschalen, Muscheln, Austernschalen = Mussel shells, seashells, oyster shells
      Kaugummi = Chewing gum, gum
      Wurstpelle, Kunstdarm, Wursthaut = Sausage casing
      Käsewachs = Cheese wax
      Salz, Speisesalz = Salt
      Obstaufkleber = Fruit sticker`,
  },
  {
    to: 'residual',
    de: 'Verrottet in den Anlagen meist zu langsam. Nur in die Biotonne, wenn dein Ort es ausdrücklich erlaubt.',
    en: 'Usually rots too slowly in composting plants. Use the organic bin only if your town expressly allows it.',
    items: `
      Bioplastiktüte, Bioplastik, Biokunststoff, kompostierbare Plastiktüte, Biomüllbeutel, Biofolienbeutel, Maisstärkebeutel = Compostable bag, bioplastic
      Bambusgeschirr, Palmblattgeschirr = Bamboo tableware`,
  },
];
