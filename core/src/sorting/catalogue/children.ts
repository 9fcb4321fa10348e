import type { Theme } from '../theme.ts';

export const children: Theme = [
  {
    to: 'plastic',
    de: 'Gut Erhaltenes verschenken. Mit Batterie, Licht oder Ton ist es Elektroschrott.',
    en: 'Give away what is still good. With a battery, light or sound it is electrical waste.',
    items: `
      Spielzeug, Plastikspielzeug, Spielsachen, Spielwaren, Kinderspielzeug = Toy, plastic toy
      Lego, Legosteine, Duplo = Toy bricks
      Spielfigur, Figur, Playmobil = Action figure
      Sandspielzeug, Förmchen = Sand toys
      Hula-Hoop-Reifen = Hula hoop
      Wasserpistole = Water pistol
      Frisbee = Frisbee
      Spielzeugauto, Modellauto = Toy car
      Babyflasche, Nuckelflasche, Trinklernbecher = Baby bottle
      Töpfchen = Potty
      Babybadewanne = Baby bath`,
  },
  {
    to: 'residual',
    de: 'Gut Erhaltenes verschenken. Mit Elektronik im Inneren gehört es nicht in die Tonne.',
    en: 'Give away what is still good. With electronics inside it is not for a bin.',
    items: `
      Kuscheltier, Stofftier, Plüschtier, Teddy, Teddybär = Soft toy, teddy bear, stuffed animal
      Puppe, Barbie, Marionette, Mobile, Spieluhr = Doll
      Holzspielzeug = Wooden toy
      Bauklötze = Building blocks
      Brettspiel, Gesellschaftsspiel, Spiel, Würfel, Zauberwürfel, Schach, Kartenspiel, Domino = Board game
      Spielkarten = Playing cards
      Puzzle = Jigsaw puzzle, jigsaw, puzzle
      Schnuller, Nuckel = Dummy, pacifier
      Lätzchen = Bib
      Rassel = Rattle
      Beißring = Teether
      Murmeln = Marbles
      Schwimmflügel, Schwimmring, Wasserball, Schwimmreifen = Armbands, swim ring
      Drachen = Kite
      Springseil = Skipping rope`,
  },
  {
    to: 'residual',
    de: 'Bastelreste trocknen lassen und in den Restmüll geben.',
    en: 'Let craft leftovers dry and put them in residual waste.',
    items: `
      Knete, Knetmasse, Modelliermasse, Slime, Salzteig, Fimo = Modelling clay, play dough
      Wachsmalstifte, Wachsmalkreide, Ölkreide = Crayons
      Kreide, Straßenkreide = Chalk
      Wasserfarben, Tuschkasten, Malkasten, Farbkasten, Wasserfarbkasten, Deckfarben, Aquarellfarben, Plakafarbe = Watercolours
      Fingerfarbe = Finger paint
      Glitzer, Moosgummi, Pfeifenreiniger, Bastelmaterial = Glitter, craft supplies
      Bügelperlen = Fuse beads
      Pappmaché = Papier mâché`,
  },
  {
    to: 'bulky',
    de: 'Gut Erhaltenes nehmen Sozialkaufhäuser. Sonst zum Sperrmüll anmelden oder zum Wertstoffhof bringen.',
    en: 'Charity shops take what is still good. Otherwise book a bulky collection or take it to the recycling centre.',
    items: `
      Kinderwagen, Buggy, Wagen = Pram, pushchair, stroller
      Puppenwagen = Doll's pram
      Bollerwagen = Handcart
      Kinderbett, Gitterbett, Wiege, Stubenwagen = Cot, crib
      Reisebett = Travel cot
      Laufstall, Laufgitter = Playpen
      Treppengitter = Stair gate
      Hochstuhl = High chair
      Wickeltisch, Wickelkommode = Changing table
      Kindersitz, Autokindersitz, Babyschale, Sitzerhöhung, Maxi-Cosi = Child car seat, car seat
      Bobbycar, Rutschauto = Ride-on car
      Kettcar, Tretauto = Pedal car
      Laufrad = Balance bike
      Dreirad = Tricycle
      Schaukelpferd = Rocking horse
      Kaufladen, Spielküche = Play kitchen
      Puppenhaus = Doll's house
      Rutsche = Slide
      Spielhaus = Playhouse
      Sandkasten, Sandmuschel = Sandpit
      Schaukel = Swing
      Planschbecken, Pool, Schwimmbecken = Paddling pool`,
  },
];
