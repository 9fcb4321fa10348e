import type { Theme } from '../theme.ts';

export const office: Theme = [
  {
    to: 'paper',
    de: 'Sauber und trocken. Folien und Warenproben entfernen; Heftklammern dürfen dranbleiben.',
    en: 'Clean and dry. Remove plastic wraps and samples; staples may stay.',
    items: `
      Papier, Altpapier, Schreibpapier, Druckerpapier, Kopierpapier, Briefpapier, Computerpapier, Büropapier, Recyclingpapier, Makulatur, Endlospapier, Papierreste, Knüllpapier, Umweltpapier, Blatt Papier, Ausdrucke, Kopien = Paper, waste paper, printer paper
      Zeitung, Zeitungspapier, Tageszeitung, Anzeigenblatt, Wochenblatt = Newspaper
      Zeitschrift, Illustrierte, Magazin, Hochglanzpapier = Magazine
      Comic = Comic
      Prospekt, Werbung, Flyer, Broschüre, Reklame, Wurfsendung, Faltblatt, Drucksachen, Flugblatt, Beilagen, Werbematerial, Reiseführer, Programmheft, Fahrplan = Leaflet, brochure, junk mail
      Katalog = Catalogue, catalog
      Telefonbuch, Branchenbuch = Phone book
      Heft, Schulheft, Schreibblock, Notizblock, Collegeblock, Block, Zeichenblock = Exercise book, notepad
      Notizbuch = Paper notebook
      Zettel, Notizzettel = Notepaper
      Karteikarten = Index cards
      Haftnotizen, Post-it = Sticky notes
      Postkarte, Karte, Ansichtskarte = Postcard, card
      Visitenkarte = Business card
      Grußkarte, Glückwunschkarte = Greeting card
      Kalender, Wandkalender, Kalenderblätter = Calendar
      Poster, Plakat = Poster
      Landkarte, Stadtplan = Map
      Beipackzettel = Package leaflet
      Noten = Sheet music
      Bedienungsanleitung, Gebrauchsanweisung = Instruction manual
      Bastelpapier, Tonpapier, Tonkarton, Buntpapier, Löschpapier, Zeichnung, Malpapier = Craft paper, drawing
      Aktendeckel, Pappordner, Hängeregister, Pappmappe, Trennblätter = Card folder`,
  },
  {
    to: 'paper',
    de: 'Das Sichtfenster darf dranbleiben.',
    en: 'The window may stay on.',
    items: `
      Briefumschlag, Umschlag, Kuvert, Fensterumschlag, Briefkuvert, Couvert = Envelope`,
  },
  {
    to: 'paper',
    de: 'Persönliches vorher zerreißen oder schreddern.',
    en: 'Tear up or shred anything personal first.',
    items: `
      Akten, Dokumente, Unterlagen, Rechnungen, Formulare, Arbeitsblätter = Documents, files
      Briefe, Post, Lottoschein, Zeugnisse, Urkunden = Letters
      Papierschnipsel, Schredderpapier, Aktenschnipsel = Shredded paper`,
  },
  {
    to: 'paper',
    de: 'Einbände aus Kunststoff oder Leder abtrennen. Gut Erhaltenes passt in einen Bücherschrank.',
    en: 'Remove plastic or leather covers. Good copies suit a public bookcase.',
    items: `
      Buch, Taschenbuch, Schulbuch, Lexikon, Roman, Atlas = Book, paperback`,
  },
  {
    to: 'paper',
    de: 'Blaue Bons sind ohne Farbentwickler gemacht und dürfen ins Altpapier.',
    en: 'Blue receipts are made without colour developers and may go in the paper bin.',
    items: `
      Kassenbon (blau), Kassenzettel = Receipt (blue)`,
  },
  {
    to: 'residual',
    de: 'Thermopapier enthält Farbentwickler, die nicht ins Recyclingpapier sollen.',
    en: 'Thermal paper holds colour developers that should stay out of recycled paper.',
    items: `
      Kassenbon, Kassenzettel, Bon, Quittung, Thermopapier, Faxpapier, Kassenbeleg = Receipt, thermal paper, till receipt
      Kontoauszug = Bank statement
      Fahrkarte, Fahrschein, Ticket = Ticket
      Parkschein = Parking ticket
      Eintrittskarte = Admission ticket`,
  },
  {
    to: 'residual',
    de: 'Beschichtet oder verklebt, deshalb kein Altpapier.',
    en: 'Coated or sticky, so it cannot be recycled as paper.',
    items: `
      Fotos, Fotopapier, Fotografien, Polaroid, Farbfotos = Photos, photographs
      Fotoalbum, Album = Photo album
      Kohlepapier, Durchschlagpapier, Blaupapier, Durchschreibepapier, Pauspapier, Lichtpausen, Blaupausen = Carbon paper
      Transparentpapier, Glanzpapier = Tracing paper
      Krepppapier = Crepe paper
      Aufkleber, Sticker, Trägerpapier, Klebefolie, Möbelfolie, Dekofolie, Fensterfolie, Wandtattoo = Stickers
      Etiketten, Klebeetiketten = Labels
      Klebeband, Tesafilm, Paketband, Tesa, Klebestreifen, Panzertape, Klebefilm = Sticky tape, tape, adhesive tape
      Kreppband, Malerkrepp, Krepp, Abklebeband = Masking tape
      Isolierband = Insulating tape
      Laminierfolie, laminiertes Papier = Laminated paper`,
  },
  {
    to: 'yellow',
    de: 'Lässt sich die Folie heraustrennen, kommt die Papierhülle ins Altpapier.',
    en: 'If the lining comes out, the paper cover goes in the paper bin.',
    items: `
      Luftpolsterumschlag, Versandtasche, Polsterumschlag, Luftpolstertasche = Padded envelope, jiffy bag`,
  },
  {
    to: 'residual',
    de: 'Ordner aus reiner Pappe dürfen ohne Metallbügel ins Altpapier.',
    en: 'Binders of plain card may go in the paper bin without their metal parts.',
    items: `
      Aktenordner, Ordner, Ringbuch, Leitzordner = Ring binder, binder, lever arch file`,
  },
  {
    to: 'residual',
    de: 'Kleinteile aus mehreren Stoffen kommen in den Restmüll.',
    en: 'Small things of mixed materials go in residual waste.',
    items: `
      Kugelschreiber, Kuli, Stift, Mine, Tintenroller, Schreibgerät, Büromaterial, Schreibwaren, Büroartikel, Schulsachen = Ballpoint pen, pen, biro
      Filzstift, Marker, Edding, Fineliner, Filzschreiber, Faserstift = Felt-tip pen
      Textmarker = Highlighter
      Bleistift, Spitzerabfall = Pencil
      Buntstift, Malstift, Farbstift = Coloured pencil
      Füller, Füllfederhalter, Füllerpatrone, Tinte, Tintenkiller, Tusche = Fountain pen, ink
      Radiergummi, Radierer = Eraser
      Spitzer, Anspitzer = Pencil sharpener
      Klebestift = Glue stick
      Korrekturroller, Korrekturband, Tipp-Ex = Correction tape
      Stempel, Briefmarken = Rubber stamp
      Stempelkissen = Ink pad
      Farbband, Schreibmaschinenband = Typewriter ribbon
      Mauspad = Mouse mat
      Schreibunterlage = Desk pad
      Handyhülle, Hülle, Etui = Phone case
      Displayfolie, Panzerglas = Screen protector
      Magnet, Kühlschrankmagnet = Magnet
      Pinnwand, Korkwand = Pinboard`,
  },
  {
    to: 'residual',
    de: 'Bänder und Filme lassen sich nicht verwerten. Persönliches vorher unbrauchbar machen.',
    en: 'Tapes and films cannot be recycled. Destroy anything personal first.',
    items: `
      Videokassette, VHS, Videoband, VHS-Kassette = Video tape, video cassette
      Musikkassette, Kassette, Tonband, Audiokassette, Magnetband = Cassette, audio tape
      Diskette = Floppy disk
      Dias = Slides
      Negative, Filme, Filmrolle, Fotofilm = Negatives, camera film
      Schallplatte, Vinyl, LP, Langspielplatte = Vinyl record, record`,
  },
  {
    to: 'centre',
    de: 'Aus wertvollem Polycarbonat; ohne Hülle abgeben. Einzelne dürfen in den Restmüll.',
    en: 'Made of valuable polycarbonate; hand it in without its case. Single ones may go in residual waste.',
    items: `
      CD, CD-ROM, Compact Disc, Datenträger, Videospiel, Computerspiel, Hörspiel, Disc, Bildplatte, Minidisc = CD
      DVD = DVD
      Blu-ray = Blu-ray disc`,
  },
  {
    to: 'plastic',
    de: 'Büroartikel sind keine Verpackung und gehören nicht in die Gelbe Tonne.',
    en: 'Office supplies are not packaging and are not for the yellow bin.',
    items: `
      Klarsichthülle, Prospekthülle, Sichthülle, Overheadfolie, Dokumentenhülle = Plastic sleeve
      Schnellhefter, Hefter, Mappe, Heftumschlag = Plastic folder, folder
      Lineal, Geodreieck, Schablone = Ruler
      CD-Hülle, DVD-Hülle = CD case, DVD case
      Ablagekorb, Stehsammler = Letter tray
      Plastikkarte, Kundenkarte, Ausweishülle = Loyalty card`,
  },
  {
    to: 'metal',
    de: 'Kleinteile sammeln und als Altmetall abgeben. Einzelne dürfen in den Restmüll.',
    en: 'Collect small parts and hand them in as scrap. Single ones may go in residual waste.',
    items: `
      Büroklammer = Paper clip
      Reißzwecke, Reißnagel, Heftzwecke, Zwecke, Pinnnadel = Drawing pin
      Heftklammer = Staples
      Locher, Zirkel = Hole punch
      Tacker = Stapler
      Schere, Nagelschere, Nagelknipser = Scissors
      Pinzette = Tweezers
      Schlüssel, Schlüsselbund = Key
      Schloss, Vorhängeschloss = Padlock, lock
      Münzen = Coins
      Medaille = Medal
      Pokal = Trophy`,
  },
];
