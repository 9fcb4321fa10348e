import type { Theme } from '../theme.ts';

export const workshop: Theme = [
  {
    to: 'rubble',
    de: 'Kleine Mengen nimmt der Wertstoffhof, oft gegen Gebühr. Kein Sperrmüll.',
    en: 'The recycling centre takes small amounts, often for a fee. It is not bulky waste.',
    items: `
      Bauschutt, Schutt, Mauerwerk, Abbruchmaterial, mineralische Abfälle = Rubble
      Beton, Betonplatten, Stahlbeton = Concrete
      Estrich = Screed
      Ziegel, Ziegelsteine, Backsteine, Mauersteine, Klinker, Kalksandstein = Bricks
      Kachelofen, Ofenkacheln, Kaminsteine = Tiled stove
      Schamotte = Firebricks
      Dachziegel, Dachpfannen, Dachsteine = Roof tiles
      Schiefer = Slate
      Fliesen, Kacheln, Wandfliesen, Bodenfliesen = Tiles
      Steine, Naturstein, Granit = Stones
      Marmor = Marble
      Grabstein = Gravestone
      Pflastersteine, Gehwegplatten, Terrassenplatten, Randsteine = Paving stones
      Mörtel, Putz, Kalk, Lehm = Mortar
      Fliesenkleber = Tile adhesive
      Fugenmasse = Grout
      Zement = Cement
      Sand, Spielsand = Sand
      Kies, Schotter, Kieselsteine = Gravel
      Waschbecken, Sanitärkeramik, Waschtisch, Bidet, Becken = Washbasin, sink
      Toilette, Toilettenschüssel, Kloschüssel, WC, Toilettenbecken, WC-Becken, Klo, Urinal, Klosett = Toilet, toilet bowl`,
  },
  {
    to: 'centre',
    de: 'Getrennt vom Bauschutt abgeben, meist gegen Gebühr. Kein Sperrmüll.',
    en: 'Hand it in apart from rubble, usually for a fee. It is not bulky waste.',
    items: `
      Baumischabfall, Bauabfall, Baustellenabfall, Renovierungsabfall, Baumaterial, Baustoffe = Construction waste, building waste
      Gipskarton, Rigips, Gipsplatten, Gipskartonplatten, Rigipsplatten, Fermacell = Plasterboard, drywall
      Gips, Stuck = Gypsum
      Porenbeton, Gasbeton, Ytong = Aerated concrete
      Erdaushub, Bodenaushub, Erde, Mutterboden, Aushub = Soil, excavated earth
      Asphalt, Straßenaufbruch = Asphalt, tarmac
      Klärschlamm, Schlamm, Teichschlamm = Sludge
      Fenster, Fensterrahmen, Dachfenster, Fensterladen = Window, window frame
      Fensterbank = Windowsill
      Tür, Zimmertür, Haustür, Türblatt, Tor, Garagentor, Gartentor = Door
      Türzarge, Zarge, Türrahmen = Door frame
      Rollladen = Roller shutter
      Markise = Awning
      Badewanne, Wanne = Bathtub, bath
      Spülkasten = Cistern
      Duschkabine, Duschwand, Duschabtrennung, Trennwand = Shower cubicle
      Duschwanne, Duschtasse = Shower tray
      Rohr, Abflussrohr, Kunststoffrohr, Kabelkanal, Leerrohr = Pipe
      Dachrinne, Regenrinne = Gutter
      Plexiglas, Acrylglas, Stegplatten, Wellplatten, GFK = Perspex, acrylic glass
      Heraklith, Holzwolleplatten = Wood wool board`,
  },
  {
    to: 'centre',
    de: 'Alte Ware kann Schadstoffe enthalten. Frag vorher, ob und wie sie angenommen wird.',
    en: 'Old material may contain pollutants. Ask first whether and how it is accepted.',
    items: `
      Dachpappe, Bitumenbahn, Schweißbahn, Bitumenpappe, Bitumenschindeln = Roofing felt
      Dämmstoff, Dämmmaterial, Dämmung, Dämmplatten, Isoliermaterial, Isolierung = Insulation
      Styroporplatten, Baustyropor, Styrodur, Deckenplatten = Polystyrene boards
      Holz (imprägniert), Außenholz, Gartenholz, Terrassendielen, Palisaden = Wood (treated), decking
      Zaun, Gartenzaun, Jägerzaun, Holzzaun, Zaunpfahl, Sichtschutz, Pfosten, Pfahl, Pergola = Fence, fence post
      Gartenhaus = Shed
      Gewächshaus, Carport, Wintergarten = Greenhouse`,
  },
  {
    to: 'centre',
    de: 'Flachglas wird getrennt gesammelt und gehört nicht ins Altglas. Kleine Stücke dürfen in den Restmüll.',
    en: 'Flat glass is collected separately and is not for the bottle bank. Small pieces may go in residual waste.',
    items: `
      Fensterglas, Flachglas, Fensterscheibe, Glasscheibe, Scheibe, Isolierglas, Drahtglas, Sicherheitsglas, Verbundglas = Window glass, window pane, flat glass
      Glasbausteine = Glass blocks
      Autoscheibe, Windschutzscheibe, Autoglas = Windscreen, windshield`,
  },
  {
    to: 'centre',
    de: 'Der Wertstoffhof sammelt Altholz. Nicht im Ofen verbrennen; Holz vom Bau ist meist kein Sperrmüll.',
    en: 'The recycling centre collects waste wood. Do not burn it; building timber is usually not bulky waste.',
    items: `
      Holz, Altholz, Bauholz, Abbruchholz, Brennholz, Pfähle, Rundholz, Schalholz = Wood, timber
      Bretter, Latten, Bohlen = Planks, boards
      Sockelleisten, Fußleisten, Leisten = Skirting board
      Balken, Kantholz = Beams
      Spanplatte, Pressspan, OSB-Platte, MDF, Holzplatte, Faserplatte = Chipboard
      Sperrholz = Plywood
      Parkett, Holzboden = Parquet
      Dielen = Floorboards
      Paneele, Holzdecke, Vertäfelung, Wandverkleidung, Holzverkleidung = Panelling`,
  },
  {
    to: 'bulky',
    de: 'Manche Orte holen Bodenbeläge als Sperrmüll ab, andere nehmen sie nur am Wertstoffhof.',
    en: 'Some towns collect flooring as bulky waste, others take it only at the recycling centre.',
    items: `
      Laminat, Laminatboden = Laminate, laminate flooring
      PVC-Boden, Bodenbelag, Vinylboden, Fußbodenbelag, Korkboden, PVC-Belag = Vinyl flooring, flooring
      Kunstrasen = Artificial grass
      Linoleum = Lino, linoleum`,
  },
  {
    to: 'scrap',
    de: 'Altmetall ist am Wertstoffhof kostenlos. Öl und andere Flüssigkeiten vorher entfernen.',
    en: 'Scrap metal is free at the recycling centre. Remove oil and other liquids first.',
    items: `
      Altmetall, Schrott, Metall, Eisen, Stahl, Blech, Gusseisen, Alteisen, Edelstahl, Eisenwaren, Guss, Eisenteile = Scrap metal, metal, steel
      Buntmetall, Zink, Bronze, NE-Metalle = Non-ferrous metal
      Zinn = Pewter
      Silber, Gold, Edelmetall = Silver, gold
      Blei = Lead
      Aluminium, Alu = Aluminium, aluminum
      Messing = Brass
      Kupfer = Copper
      Heizkörper, Heizung = Heating radiator
      Heizkessel = Heating boiler
      Metallrohr, Kupferrohr, Eisenrohr, Eisenstange, Stange, Träger = Metal pipe
      Geländer, Gitter = Railing
      Maschendraht, Maschendrahtzaun, Drahtzaun = Wire mesh
      Stacheldraht = Barbed wire
      Metallfass, Blechfass, Zinkwanne = Metal drum
      Milchkanne, Blecheimer, Zinkeimer = Milk churn, metal bucket`,
  },
  {
    to: 'metal',
    de: 'Kleinteile sammeln und als Altmetall abgeben.',
    en: 'Collect small parts and hand them in as scrap metal.',
    items: `
      Schrauben, Muttern, Nieten, Haken, Bolzen, Unterlegscheiben = Screws, bolts
      Nägel = Nails
      Beschläge, Winkel = Fittings
      Möbelrollen, Kugellager = Castors, ball bearings
      Scharnier = Hinge
      Türklinke, Türgriff, Griff = Door handle
      Draht, Blumendraht, Drahtbügel, Drahtseil = Wire
      Spiralfeder, Sprungfeder, Stahlfeder = Metal spring
      Kette = Chain
      Wasserhahn, Armatur, Mischbatterie, Ventil = Tap, faucet
      Werkzeug, Feile, Meißel, Schraubstock, Spachtel = Tools
      Schraubenschlüssel = Spanner
      Schraubenzieher, Schraubendreher = Screwdriver
      Zange = Pliers
      Hammer = Hammer
      Säge, Sägeblatt, Hobel, Fliesenschneider, Glasschneider, Bolzenschneider = Saw
      Axt, Beil = Axe
      Bohrer = Drill bit`,
  },
  {
    to: 'residual',
    de: 'Ganz ausgehärtet darf es in den Restmüll. Flüssige Reste gehören zur Schadstoffsammlung.',
    en: 'Once fully hardened it may go in residual waste. Liquid leftovers belong in the hazardous collection.',
    items: `
      Farbe (eingetrocknet), Wandfarbe, Dispersionsfarbe, Lack, Altfarbe, Altlack, Latexfarbe, Farbeimer, Farbdose, Lackdose = Paint (dried), wall paint, varnish
      Klebstoff (ausgehärtet), Kleber, Leim, Holzleim, Spachtelmasse, Harz, Bauschaum, Montageschaum = Glue (hardened), adhesive
      Silikon, Acryl, Fugensilikon = Silicone
      Kitt, Fensterkitt = Putty
      Pinsel, Quast = Paintbrush
      Farbrolle, Malerrolle, Farbroller, Farbwalze = Paint roller
      Kleister, Tapetenkleister, Tapetenlöser, Tapetenablöser = Wallpaper paste`,
  },
  {
    to: 'residual',
    de: 'Kleine Mengen in den Restmüll, größere zum Wertstoffhof.',
    en: 'Small amounts go in residual waste, larger ones to the recycling centre.',
    items: `
      Tapete, Raufaser, Raufasertapete, Vliestapete, Borte, Bordüre = Wallpaper
      Abdeckfolie, Malerfolie, Malervlies, Baufolie = Dust sheet
      Zementsack, Mörtelsack, Gipssack = Cement bag
      Abdeckplane, Plane = Tarpaulin
      Schleifpapier, Schmirgelpapier, Sandpapier, Schleifscheibe, Trennscheibe = Sandpaper
      Dübel = Wall plugs
      Styroporkugel, Styroporring = Polystyrene ball
      Kabelbinder = Cable ties
      Dichtung, Dichtungsring, Dichtungsband = Gasket, seal
      Cutter, Teppichmesser, Cuttermesser = Box cutter
      Seil, Band, Strick = Rope
      Spanngurt, Gurt = Strap
      Schnur, Kordel, Bindfaden = String
      Zollstock, Maßband, Meterstab = Tape measure
      Wasserwaage = Spirit level
      Schutzbrille, Bauhelm = Safety goggles
      Gehörschutz, Ohrenschützer, Knieschoner, Schoner, Protektoren = Ear defenders
      Streusalz, Granulat = Road salt
      Streugut, Splitt, Streusplitt = Grit`,
  },
];
