import type { Theme } from '../theme.ts';

export const electronics: Theme = [
  {
    to: 'electrical',
    de: 'Lösche vorher deine Daten und nimm Speicherkarten und lose Akkus heraus.',
    en: 'Erase your data first, and take out memory cards and loose batteries.',
    items: `
      Handy, Smartphone, Mobiltelefon, iPhone = Mobile phone, cell phone, phone
      Telefon, Telefonanlage, Pager = Telephone
      Faxgerät, Fax = Fax machine
      Anrufbeantworter = Answering machine
      Computer, PC, Rechner, Server, EDV-Gerät = Desktop computer
      Laptop, Notebook = Laptop
      Tablet, iPad = Tablet computer
      E-Book-Reader, E-Reader = E-reader
      Smartwatch = Smartwatch
      Fitnesstracker, Fitnessarmband = Fitness tracker
      Festplatte, SSD, Laufwerk = Hard drive, hard disk
      USB-Stick, Speicherstick = USB stick, flash drive
      Speicherkarte, SD-Karte = Memory card
      Kamera, Fotoapparat, Digitalkamera, Blitzgerät = Camera
      Einwegkamera = Disposable camera
      Webcam = Webcam
      Camcorder = Camcorder
      Spielkonsole, Spielekonsole, Konsole, Playstation, Gameboy = Games console, console
      Controller, Joystick = Game controller
      Router, Modem, Repeater = Router
      Navigationsgerät, Navi = Satnav, GPS
      Chipkarte, EC-Karte, Kreditkarte, Bankkarte, Scheckkarte, Telefonkarte, Gesundheitskarte, Versichertenkarte, Transponder, Autoschlüssel = Chip card, credit card, bank card
      SIM-Karte = SIM card`,
  },
  {
    to: 'electrical',
    de: 'Nicht aufschrauben und das Glas nicht zerbrechen. Große Geräte holen viele Orte ab.',
    en: 'Do not open it or break the glass. Many towns collect large ones.',
    items: `
      Fernseher, Fernsehgerät, TV, TV-Gerät, Röhrenfernseher, Bildröhre, Flachbildfernseher = Television, telly
      Monitor, Bildschirm, Flachbildschirm, Display = Computer monitor, screen
      Drucker, Multifunktionsgerät = Printer
      Kopierer = Photocopier
      Scanner = Scanner`,
  },
  {
    to: 'electrical',
    de: 'Auch Kabel und Zubehör sind Elektroschrott; ihr Kupfer wird zurückgewonnen.',
    en: 'Cables and accessories are electrical waste too; their copper is recovered.',
    items: `
      Kabel, Ladekabel, Stromkabel, Elektrokabel, Stromleitung = Cable, charging cable
      Verlängerungskabel, Kabeltrommel, Verlängerungsschnur = Extension lead, extension cord
      Ladegerät, Ladestation = Charger
      Wallbox = EV charger
      Trafo, Transformator = Transformer
      Netzteil, Adapter = Power supply
      Steckdose, Verteilerdose = Socket
      Stecker = Plug
      Steckdosenleiste, Mehrfachstecker, Steckerleiste = Power strip
      Schalter, Lichtschalter, Dimmer = Switch
      Sicherung, Sicherungskasten = Fuse
      Tastatur, Computertastatur = Computer keyboard
      Computermaus, Maus = Computer mouse, mouse
      Computerzubehör, PC-Zubehör, Handyzubehör, Elektrozubehör, Hardware, Peripheriegeräte, Dockingstation = Computer accessories
      Platine, Leiterplatte, Mainboard, Prozessor = Circuit board
      Grafikkarte, Netzwerkkarte = Graphics card
      Elektromotor, Motor = Electric motor
      Antenne = Aerial
      Satellitenschüssel, Sat-Schüssel, Satellitenantenne = Satellite dish`,
  },
  {
    to: 'electrical',
    de: 'Leuchtmittel und Batterien herausnehmen und getrennt abgeben.',
    en: 'Take out bulbs and batteries and hand them in separately.',
    items: `
      Lampe, Leuchte, Tischlampe, Deckenlampe = Lamp, light
      Strahler, Scheinwerfer = Spotlight
      Kronleuchter = Chandelier
      Stehlampe, Deckenfluter = Floor lamp
      Taschenlampe, Leuchtreklame, Lichtorgel, Rotlicht, Blaulicht, Rücklicht, Licht = Torch, flashlight
      Laserpointer = Laser pointer
      Stirnlampe = Head torch
      Lichterkette, Beleuchtung, Weihnachtsbeleuchtung = Fairy lights, Christmas lights, string lights
      Schwibbogen = Candle arch
      LED-Streifen, Lichtschlauch = LED strip
      Solarleuchte, Solarlampe = Solar light
      LED-Kerze = LED candle
      Nachtlicht = Night light`,
  },
  {
    to: 'electrical',
    de: 'Akku getrennt abgeben; Benzin und Öl vorher ablassen.',
    en: 'Hand in the battery separately; drain petrol and oil first.',
    items: `
      Bohrmaschine, Bohrhammer = Drill
      Elektrowerkzeug = Power tool
      Akkuschrauber, Schrauber = Cordless screwdriver
      Stichsäge = Electric jigsaw
      Kreissäge = Circular saw
      Kettensäge, Motorsäge = Chainsaw
      Schleifmaschine, Schleifer, Fräse = Sander
      Winkelschleifer, Flex = Angle grinder
      Lötkolben, Heißluftpistole = Soldering iron
      Schweißgerät = Welder
      Heißklebepistole, Klebepistole = Glue gun
      Hochdruckreiniger, Kärcher = Pressure washer
      Kompressor = Compressor
      Stromerzeuger, Generator, Notstromaggregat, Aggregat = Generator
      Rasenmäher, Mäher = Lawnmower, mower
      Vertikutierer = Scarifier
      Rasentrimmer, Motorsense = Strimmer
      Mähroboter = Robot mower
      Heckenschere = Hedge trimmer
      Häcksler = Garden shredder
      Laubbläser, Laubsauger = Leaf blower
      E-Bike, Pedelec, Elektrofahrrad = Electric bike
      E-Scooter, E-Roller, Elektroroller = Electric scooter
      Hoverboard = Hoverboard`,
  },
  {
    to: 'electrical',
    de: 'Mit Chip sind sie Elektroschrott. Hersteller und Läden sammeln sie zum Wiederbefüllen.',
    en: 'With a chip they are electrical waste. Makers and shops collect them for refilling.',
    items: `
      Druckerpatrone, Tintenpatrone, Druckpatrone = Ink cartridge, printer cartridge
      Tonerkartusche, Toner, Tonerpatrone, Druckerkartusche, Tonerkassette = Toner cartridge`,
  },
];
