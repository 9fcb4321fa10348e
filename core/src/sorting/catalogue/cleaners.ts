import type { Theme } from '../theme.ts';

export const cleaners: Theme = [
  {
    to: 'hazardous',
    de: 'Reste aufbrauchen oder abgeben, nie mischen. Die leere Flasche kommt in die Gelbe Tonne.',
    en: 'Use it up or hand it in, and never mix cleaners. The empty bottle goes in the yellow bin.',
    items: `
      Reinigungsmittel, Reiniger, Putzmittel, Haushaltsreiniger, Allzweckreiniger, Pflegemittel, Putzzeug, Reinigungsflüssigkeit, Teppichschaum, Polsterschaum, Geruchsentferner, Edelstahlpflege, Lederpflege, Lederfett, Steinpflege = Cleaning products, cleaner, cleaning agent
      Scheuermilch, Scheuermittel = Scouring cream
      Glasreiniger, Fensterreiniger, Fensterputzmittel = Glass cleaner, window cleaner
      Abflussreiniger, Rohrreiniger, Rohrfrei, Abflussfrei = Drain cleaner
      Backofenreiniger, Backofenspray, Grillreiniger, Herdputzmittel = Oven cleaner
      WC-Reiniger, Toilettenreiniger = Toilet cleaner
      WC-Stein, Beckenstein = Toilet rim block
      Badreiniger, Sanitärreiniger = Bathroom cleaner
      Entkalker, Kalklöser, Kalkreiniger, Entkalkungsmittel = Descaler, limescale remover
      Bleichmittel, Bleiche, Chlorreiniger, Entfärber = Bleach
      Textilfarbe, Batikfarbe, Stofffarbe = Fabric dye
      Schimmelentferner, Schimmelspray, Entferner = Mould remover, mold remover, remover
      Fleckenentferner, Fleckentferner, Fleckenmittel, Fleckensalz = Stain remover
      Desinfektionsmittel, Desinfektionsspray, Handdesinfektion = Disinfectant, hand sanitiser
      Möbelpolitur, Politur, Poliermittel, Möbelpflege = Furniture polish, polish
      Metallputzmittel, Silberputzmittel, Silberbad = Metal polish, silver polish
      Bohnerwachs, Bodenpflege, Fußbodenpflegemittel = Floor wax
      Entfetter, Fettlöser, Kaltreiniger = Degreaser
      Waschmittel, Waschpulver = Laundry detergent, detergent, washing powder
      Weichspüler = Fabric softener
      Spülmittel = Washing-up liquid, dish soap
      Spülmaschinentabs, Geschirrspültabs = Dishwasher tablets
      Klarspüler = Rinse aid`,
  },
  {
    to: 'hazardous',
    de: 'Enthält Lösemittel oder reizende Stoffe. Ganz leere Fläschchen sind Verpackung.',
    en: 'Contains solvents or irritants. Completely empty bottles count as packaging.',
    items: `
      Nagellack, UV-Gel = Nail polish, nail varnish
      Liquid, E-Liquid = Vape liquid
      Nagellackentferner = Nail polish remover
      Haarfärbemittel, Haarfarbe, Blondierung, Haartönung, Färbemittel = Hair dye, dye
      Skiwachs = Ski wax`,
  },
  {
    to: 'hazardous',
    de: 'Wer Öl verkauft, muss dieselbe Menge Altöl kostenlos zurücknehmen. Nie in Abfluss oder Boden.',
    en: 'Whoever sells oil must take back the same amount of used oil free of charge. Never into a drain or the ground.',
    items: `
      Altöl, Motoröl, Motorenöl, Öl, Mineralöl, Zweitaktöl, Ölreste, Heizölreste, Ölemulsion, Emulsion, Bohröl, Schalöl, Waffenöl = Engine oil, motor oil, used oil, waste oil, oil
      Getriebeöl = Gear oil
      Maschinenöl, Schmieröl, Kettenöl, Kriechöl, Schmiermittel, Schmierstoffe = Lubricant, machine oil
      Schmierfett, Kettenfett = Grease
      Hydrauliköl = Hydraulic oil
      Ölfilter = Oil filter
      Kraftstofffilter, Benzinfilter, Dieselfilter = Fuel filter
      Ölkanister, Öldose, Motorölflasche, Ölbehälter = Oil can, oil canister`,
  },
  {
    to: 'hazardous',
    de: 'Kann sich selbst entzünden. Luftdicht verpackt abgeben.',
    en: 'Can ignite by itself. Hand it in packed airtight.',
    items: `
      Öllappen, ölhaltige Betriebsmittel, ölhaltige Abfälle = Oily rags
      Ölbinder, Ölbindemittel = Oil binder`,
  },
  {
    to: 'hazardous',
    de: 'In einem dichten, beschrifteten Behälter abgeben. Viele Werkstätten nehmen Reste an.',
    en: 'Hand it in inside a tight, labelled container. Many garages accept leftovers.',
    items: `
      Benzin, Kraftstoff, Treibstoff, Sprit = Petrol, gasoline, fuel
      Diesel, Dieselöl = Diesel
      Benzinkanister, Reservekanister = Jerry can, petrol can
      Bremsflüssigkeit = Brake fluid
      Hydraulikflüssigkeit, Servoöl, Batterieflüssigkeit = Hydraulic fluid
      Frostschutzmittel, Frostschutz, Glykol, Glysantin = Antifreeze
      Kühlflüssigkeit, Kühlerflüssigkeit, Kühlmittel = Coolant
      Enteiser, Enteiserspray = De-icer
      Scheibenreiniger, Scheibenwaschmittel = Screenwash
      Autopflegemittel, Autopolitur, Autowachs, Chrompolitur = Car care products, car wax
      Bremsenreiniger = Brake cleaner
      Felgenreiniger = Wheel cleaner
      AdBlue, Harnstofflösung = Diesel exhaust fluid`,
  },
];
