import type { Theme } from '../theme.ts';

export const pets: Theme = [
  {
    to: 'residual',
    de: 'Im verschlossenen Beutel. Wegen der Keime nicht in Biotonne oder Toilette.',
    en: 'In a closed bag. Because of germs, not in the organic bin or toilet.',
    items: `
      Katzenstreu, Streu, Klumpstreu, Katzensand = Cat litter, litter, kitty litter
      Hundekot, Kot, Katzenkot, Tierkot, Hundekotbeutel, Kotbeutel, Fäkalien, Exkremente, Hundehaufen = Dog poo, dog waste, dog poop, faeces
      Vogelsand, Käfigsand = Bird sand
      Aquarienkies = Aquarium gravel
      Tierhaare, Hundehaare, Katzenhaare = Pet hair
      Geweih, Horn, Tierpräparat = Antlers`,
  },
  {
    to: 'residual',
    de: 'Pflanzliche Streu von Pflanzenfressern erlauben viele Orte auch in der Biotonne.',
    en: 'Many towns also allow plant-based bedding from plant eaters in the organic bin.',
    items: `
      Kleintierstreu, Einstreu, Tierstreu, Kleintiermist, Hamsterstreu, Mist, Kaninchenmist, Pferdemist, Stallmist, Pferdeäpfel, Dung, Vogelkot, Taubenkot = Pet bedding, small animal litter, manure`,
  },
  {
    to: 'residual',
    de: 'Gut Erhaltenes nehmen viele Tierheime gern.',
    en: 'Many animal shelters welcome what is still good.',
    items: `
      Hundeleine, Maulkorb = Dog lead, leash
      Halsband = Collar
      Hundespielzeug, Katzenspielzeug, Kauknochen = Pet toy
      Futternapf, Fressnapf = Pet bowl
      Hundebett, Hundekorb, Katzenkorb = Dog bed`,
  },
  {
    to: 'bulky',
    de: 'Ohne Streu zum Sperrmüll. Gut Erhaltenes nehmen viele Tierheime.',
    en: 'Bulky waste, without litter. Many animal shelters take what is still good.',
    items: `
      Kratzbaum, Katzenbaum = Cat tree, scratching post
      Käfig, Vogelkäfig, Hamsterkäfig, Voliere = Cage, birdcage
      Hasenstall, Kaninchenstall, Stall = Hutch
      Hundehütte = Kennel
      Katzenklo, Katzentoilette = Litter tray
      Transportbox = Pet carrier`,
  },
  {
    to: 'specialist',
    de: 'Tierarztpraxis, Tierbestatter oder Tierkörperbeseitigung helfen. Sehr kleine Tiere erlauben viele Orte im Restmüll.',
    en: 'A vet, pet crematorium or rendering service will help. Many towns allow very small animals in residual waste.',
    items: `
      Tierkadaver, totes Tier, Kadaver, Tierkörper, Tierleiche, toter Vogel, Schlachtabfälle, tote Maus, tote Ratte, tote Tiere = Dead animal, dead pet, carcass, dead mouse, dead bird`,
  },
];
