import type { Theme } from '../theme.ts';

export const pollutants: Theme = [
  {
    to: 'hazardous',
    de: 'Nicht brechen, sägen oder bohren. Staubdicht verpacken und vorher beim Entsorger anmelden.',
    en: 'Do not break, saw or drill it. Pack it dust-tight and call your waste authority first.',
    items: `
      Asbest, Asbestzement, Wellasbest, Asbestplatten = Asbestos, asbestos cement
      Eternitplatten, Eternit, Welleternit, Faserzement = Fibre cement sheets
      Nachtspeicherofen, Nachtspeicherheizung, Nachtspeichergerät, Nachtspeicherheizgerät = Night storage heater, storage heater
      Mineralwolle, Glaswolle, Steinwolle, Dämmwolle, Mineralfaser, künstliche Mineralfasern, KMF, Isolierwolle = Mineral wool, glass wool, rock wool`,
  },
  {
    to: 'hazardous',
    de: 'Kann Teer, Holzschutzmittel oder PCB enthalten. Nicht verbrennen; frag vorher nach der Annahmestelle.',
    en: 'May contain tar, preservatives or PCBs. Do not burn it; ask first where it is accepted.',
    items: `
      Bahnschwellen, Eisenbahnschwellen = Railway sleepers
      Teerpappe = Tar paper
      Kondensator, PCB = Capacitor`,
  },
  {
    to: 'pharmacy',
    de: 'Nie in Toilette oder Spüle. Apotheken nehmen sie freiwillig; wo der Müll verbrannt wird, ist meist auch der Restmüll erlaubt.',
    en: 'Never down the toilet or sink. Pharmacies take them voluntarily; where waste is incinerated, residual waste is usually allowed too.',
    items: `
      Medikamente, Altmedikamente, Arzneimittel, Arznei, Medizin, Hormonpflaster, Insulin, Tierarzneimittel, Globuli, Impfstoff, Betäubungsmittel = Medicine, medication, drugs
      Antibiotika = Antibiotics
      Tabletten, Pillen, Dragees, Schmerzmittel = Pills, painkillers
      Zäpfchen = Suppositories
      Hustensaft, Tinktur, Jod = Cough syrup
      Augentropfen, Tropfen = Eye drops
      Salbe, Wundsalbe = Ointment
      Nasenspray = Nasal spray
      Asthmaspray, Inhalator, Dosieraerosol = Inhaler`,
  },
  {
    to: 'hazardous',
    de: 'Nie in den Hausmüll. Frag die Praxis oder Apotheke, die sie ausgegeben hat.',
    en: 'Never in household waste. Ask the practice or pharmacy that issued them.',
    items: `
      Zytostatika, Krebsmedikamente = Chemotherapy drugs`,
  },
  {
    to: 'specialist',
    de: 'Nicht selbst transportieren. Ruf die Polizei an.',
    en: 'Do not move it yourself. Call the police.',
    items: `
      Munition, Sprengstoff, Kampfmittel, Granate, Schwarzpulver = Ammunition, explosives
      Waffen, Schusswaffe, Gewehr, Luftgewehr = Weapons, firearm`,
  },
  {
    to: 'hazardous',
    de: 'Nie in den Müll. Nicht jede Sammelstelle nimmt es an: Frag vorher deinen Entsorger oder den Händler.',
    en: 'Never in a bin. Not every collection point accepts it: ask your waste authority or the dealer first.',
    items: `
      Feuerwerk (unbenutzt), Feuerwerkskörper, Blindgänger, Signalrakete, Pyrotechnik = Fireworks (unused), flares
      Airbag, Gurtstraffer = Airbag
      Öltank, Heizöltank = Oil tank
      Radioaktive Stoffe, Ionisationsrauchmelder = Radioactive material`,
  },
  {
    to: 'shop',
    de: 'Auch leer unter Druck. Zurück zum Händler, oft gibt es Pfand.',
    en: 'Under pressure even when empty. Return it to the dealer; there is often a deposit.',
    items: `
      Gasflasche, Propangasflasche, Druckgasflasche, Propanflasche, Propangas = Gas bottle, gas cylinder
      Sauerstoffflasche = Oxygen cylinder
      CO2-Zylinder, Sodastream-Zylinder, Kohlensäurezylinder, CO2-Flasche = CO2 cylinder
      Heliumflasche, Ballongas = Helium tank
      Lachgasflasche, Lachgas, Lachgaskartusche = Nitrous oxide`,
  },
];
