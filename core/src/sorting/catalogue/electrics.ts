import type { Theme } from '../theme.ts';

export const electrics: Theme = [
  {
    to: 'batteries',
    de: 'Jeder Laden, der Batterien verkauft, nimmt sie kostenlos zurück. Nie in eine Tonne.',
    en: 'Every shop that sells batteries takes them back free of charge. Never in a bin.',
    items: `
      Batterie, Altbatterie, Gerätebatterie, Haushaltsbatterie, Trockenbatterie, Mignonzelle, Monozelle, Blockbatterie = Battery, AA battery
      Knopfzelle, Knopfbatterie, Uhrenbatterie, Hörgerätebatterie = Button cell, coin cell`,
  },
  {
    to: 'batteries',
    de: 'Brandgefahr: Pole abkleben. Aufgeblähte oder beschädigte Akkus nur dem Personal am Wertstoffhof geben.',
    en: 'Fire risk: tape over the terminals. Give swollen or damaged ones only to staff at the recycling centre.',
    items: `
      Akku, Akkumulator, Akkupack, Nickel-Cadmium-Akku = Rechargeable battery
      Lithium-Ionen-Akku, Lithiumbatterie, Lithium-Akku, Li-Ion, Lipo = Lithium battery
      Handyakku = Phone battery
      Laptopakku = Laptop battery
      E-Bike-Akku, Fahrradakku, Pedelec-Akku = E-bike battery`,
  },
  {
    to: 'batteries',
    de: 'Der Handel nimmt sie zurück und erstattet bei Starterbatterien das Pfand. Aufrecht transportieren.',
    en: 'Dealers take it back and refund the deposit on starter batteries. Carry it upright.',
    items: `
      Autobatterie, Starterbatterie, Fahrzeugbatterie, Bleiakku, Motorradbatterie, Kfz-Batterie = Car battery, lead-acid battery`,
  },
  {
    to: 'hazardous',
    de: 'Enthält Quecksilber. Unzerbrochen abgeben; auch Wertstoffhöfe und viele Läden nehmen sie.',
    en: 'Contains mercury. Hand it in unbroken; recycling centres and many shops take it too.',
    items: `
      Energiesparlampe, Sparlampe, Energiesparbirne, Kompaktleuchtstofflampe, Energiesparleuchte = Energy-saving bulb, energy-saving lamp, energy-saving light bulb, CFL
      Leuchtstoffröhre, Neonröhre, Leuchtstofflampe, Neonlampe, Leuchtröhre = Fluorescent tube, neon tube, fluorescent lamp
      Gasentladungslampe, Entladungslampe, Quecksilberdampflampe, Natriumdampflampe = Discharge lamp
      UV-Lampe, Solariumröhre = UV lamp`,
  },
  {
    to: 'residual',
    de: 'Enthält keine Elektronik. Eingewickelt in den Restmüll, nicht ins Altglas.',
    en: 'Has no electronics. Wrap it and put it in residual waste, not the bottle bank.',
    items: `
      Glühbirne, Glühlampe = Incandescent bulb, light bulb
      Halogenlampe, Halogenbirne, Halogenstab = Halogen bulb, halogen lamp`,
  },
  {
    to: 'electrical',
    de: 'Enthält Elektronik. Viele Bau- und Drogeriemärkte haben Sammelboxen.',
    en: 'Contains electronics. Many DIY stores and chemists have collection boxes.',
    items: `
      LED-Lampe, LED, LED-Birne, Leuchtmittel, Leuchtdiode, LED-Röhre = LED bulb, LED lamp`,
  },
  {
    to: 'electrical',
    de: 'Alles mit Stecker, Batterie oder Solarzelle ist Elektroschrott. Batterien vorher herausnehmen, wenn es geht.',
    en: 'Anything with a plug, battery or solar cell is electrical waste. Take batteries out first if you can.',
    items: `
      Elektrogerät, Elektroschrott, Elektronik, Elektronikschrott, Elektrokleingerät, Elektroaltgerät, E-Schrott, Kleingerät, Haushaltsgerät, Gerät, Maschine, Apparat, Automat, Unterhaltungselektronik, Elektroartikel, Elektroteile, Elektronikbauteile, Relais, Kleinelektro, Gadget = Electrical device, electronics, e-waste, appliance, device, machine
      Elektrospielzeug, Lerncomputer, Toniebox, Tiptoi-Stift, Tamagotchi = Electronic toy
      Roboter = Robot
      Ferngesteuertes Auto = Remote-controlled car
      Blinkschuhe, Leuchtschuhe = Light-up shoes
      Musikkarte, Soundkarte = Musical greeting card
      E-Zigarette, Vape, Einweg-Vape, Verdampfer, Tabakerhitzer, E-Shisha = E-cigarette, disposable vape
      Drohne, Quadrocopter = Drone
      Modelleisenbahn = Model railway
      Carrerabahn, Autorennbahn = Slot car track
      Powerbank = Power bank`,
  },
  {
    to: 'electrical',
    de: 'Kostenlos am Wertstoffhof; beim Neukauf muss der Händler das alte Gerät mitnehmen. Viele Orte holen es auch ab.',
    en: 'Free at the recycling centre; a dealer who delivers a new one must take the old one. Many towns also collect it.',
    items: `
      Waschmaschine, Waschtrockner, Waschautomat, Elektrogroßgerät, Großgerät, weiße Ware, Waschvollautomat = Washing machine, white goods
      Wäschetrockner, Trockner = Tumble dryer, dryer
      Wäscheschleuder, Schleuder = Spin dryer
      Geschirrspüler, Spülmaschine, Geschirrspülmaschine = Dishwasher
      Herd, Elektroherd, E-Herd, Gasherd = Cooker, stove
      Backofen, Backrohr = Oven
      Kochfeld, Ceranfeld, Induktionsfeld, Cerankochfeld = Hob
      Kochplatte, Herdplatte = Hotplate
      Dunstabzugshaube, Abzugshaube, Dunstabzug = Cooker hood, extractor hood
      Mikrowelle, Mikrowellenherd = Microwave, microwave oven
      Boiler, Warmwasserspeicher, Therme, Warmwasserbereiter = Water heater
      Durchlauferhitzer = Instant water heater
      Laufband = Treadmill
      Crosstrainer = Cross trainer
      Heimtrainer, Ergometer, Hometrainer = Exercise bike
      Solarium, Sonnenbank, Höhensonne, Gesichtsbräuner = Sunbed
      Massagesessel = Massage chair
      Pflegebett = Care bed
      Bügelmaschine, Mangel, Heißmangel = Rotary iron
      Solarmodul, Photovoltaikmodul, PV-Modul, Balkonkraftwerk, Solarzelle, Solaranlage = Solar panel
      Wechselrichter = Inverter`,
  },
  {
    to: 'electrical',
    de: 'Enthält Kältemittel oder Öl: Leitungen nicht beschädigen. Viele Orte holen das Gerät ab.',
    en: 'Contains refrigerant or oil: do not damage the pipes. Many towns collect it.',
    items: `
      Kühlschrank, Kühlgerät, Eisschrank, Kühl-Gefrier-Kombination = Fridge, refrigerator
      Gefriertruhe, Gefrierschrank, Kühltruhe, Tiefkühltruhe, Tiefkühler, Gefriergerät, Tiefkühlschrank = Freezer
      Klimagerät, Klimaanlage = Air conditioner
      Wärmepumpe = Heat pump
      Luftentfeuchter = Dehumidifier
      Ölradiator, Radiator = Oil-filled radiator`,
  },
  {
    to: 'electrical',
    de: 'Vorher leeren. Große Supermärkte und Elektroläden nehmen Geräte bis 25 cm auch ohne Neukauf.',
    en: 'Empty it first. Large supermarkets and electrical shops take devices up to 25 cm without a purchase.',
    items: `
      Toaster = Toaster
      Sandwichmaker = Sandwich maker
      Wasserkocher, Kocher = Kettle
      Tauchsieder = Immersion heater
      Kaffeemaschine, Kaffeevollautomat, Espressomaschine = Coffee machine, coffee maker
      Milchaufschäumer = Milk frother
      Kaffeemühle = Coffee grinder
      Mixer, Zerkleinerer = Blender
      Handrührgerät, Rührgerät = Hand mixer
      Stabmixer, Pürierstab = Hand blender
      Küchenmaschine, Thermomix, Küchengerät = Food processor
      Fritteuse, Friteuse = Deep fryer, fryer
      Heißluftfritteuse = Air fryer
      Waffeleisen = Waffle iron
      Eierkocher, Joghurtbereiter, Eisbereiter, Bereiter, Wärmer, Warmhalteplatte, Sous-vide-Garer, Garer, Fondue, Crêpes-Maker, Popcornmaker, Maker = Egg cooker
      Dampfgarer = Food steamer
      Reiskocher = Rice cooker
      Entsafter, Saftpresse = Juicer
      Raclette = Raclette grill
      Elektrogrill, Tischgrill, Kontaktgrill = Electric grill
      Brotbackautomat = Bread maker
      Allesschneider, Brotschneidemaschine = Food slicer
      Waage, Küchenwaage = Scales, kitchen scales
      Personenwaage = Bathroom scales
      Staubsauger, Handstaubsauger, Sauger = Vacuum cleaner, hoover
      Fenstersauger = Window vac
      Dampfreiniger = Steam cleaner
      Saugroboter = Robot vacuum
      Bügeleisen, Bügelstation = Iron, steam iron
      Luftbefeuchter = Humidifier
      Luftreiniger = Air purifier`,
  },
  {
    to: 'electrical',
    de: 'Auch Elektroläden und große Supermärkte nehmen kleine Geräte kostenlos zurück.',
    en: 'Electrical shops and large supermarkets also take small devices back free of charge.',
    items: `
      Föhn, Fön, Haartrockner, Trockenhaube = Hair dryer
      Lockenstab, Warmluftbürste, Glättbürste = Curling iron
      Glätteisen, Haarglätter = Hair straightener
      Rasierapparat, Elektrorasierer = Electric shaver, shaver
      Epilierer = Epilator
      Haarschneider, Bartschneider, Trimmer = Hair clippers
      Elektrische Zahnbürste, Schallzahnbürste = Electric toothbrush
      Munddusche = Water flosser
      Thermometer (digital), Fieberthermometer, Digitalthermometer = Thermometer (digital), fever thermometer
      Blutdruckmessgerät, Blutdruckmesser = Blood pressure monitor
      Messgerät, Multimeter = Multimeter
      Blutzuckermessgerät = Glucose meter
      Hörgerät = Hearing aid
      Heizdecke, Wärmedecke = Electric blanket
      Heizkissen = Heating pad
      Massagegerät, Vibrator = Massager
      Ventilator, Lüfter, Gebläse = Fan
      Luftkühler = Air cooler
      Heizlüfter, Heizgerät, Elektroheizung, Heizstab = Fan heater, heater
      Heizstrahler = Radiant heater
      Nähmaschine = Sewing machine
      Uhr, Wanduhr = Clock
      Wecker, Radiowecker = Alarm clock
      Armbanduhr = Wristwatch, watch
      Rauchmelder, Feuermelder, Melder, CO-Melder, Rauchwarnmelder = Smoke detector, smoke alarm, detector
      Alarmanlage = Burglar alarm
      Bewegungsmelder, Sensor = Motion sensor, sensor
      Thermostat, Stromzähler = Thermostat
      Zeitschaltuhr = Timer
      Wetterstation = Weather station
      Türklingel, Klingel, Gegensprechanlage = Doorbell
      Babyfon, Babyphone = Baby monitor
      Milchpumpe = Breast pump
      Flaschenwärmer = Bottle warmer
      Taschenrechner, Rechenmaschine = Calculator
      Aktenvernichter, Reißwolf, Schredder = Paper shredder, shredder
      Laminiergerät = Laminator
      Schreibmaschine = Typewriter
      Fernbedienung, Fernsteuerung, Sender, Empfänger, Garagentoröffner = Remote control, remote
      Kopfhörer, Headset, Ohrhörer, Airpods, Hörer = Headphones, earbuds, earphones
      Mikrofon = Microphone
      Lautsprecher, Boxen, Soundbar, Subwoofer, Lautsprecherbox, Bluetooth-Box = Loudspeaker, speaker
      Radio, Kofferradio = Radio
      Autoradio = Car radio
      Funkgerät = Walkie-talkie
      Stereoanlage, HiFi-Anlage, Musikanlage, Anlage, Tuner = Stereo, hi-fi
      Verstärker = Amplifier
      Plattenspieler = Record player, turntable
      DVD-Player, Player, DVD-Spieler = DVD player
      MP3-Player, Walkman = MP3 player
      CD-Player, CD-Spieler = CD player
      Videorekorder, Videorecorder, Rekorder, Recorder = Video recorder, VCR
      Kassettenrekorder, Tonbandgerät = Tape recorder
      Receiver, Decoder, TV-Box = Set-top box
      Beamer, Projektor = Projector
      Diaprojektor = Slide projector
      Keyboard, E-Piano, Synthesizer, Heimorgel = Digital piano
      E-Gitarre = Electric guitar
      Fahrradlicht, Fahrradlampe = Bike light
      Dynamo = Dynamo
      Fahrradcomputer, Tacho = Bike computer
      Aquarienpumpe, Pumpe, Teichpumpe, Tauchpumpe = Pump, aquarium pump
      Zimmerbrunnen = Indoor fountain`,
  },
];
