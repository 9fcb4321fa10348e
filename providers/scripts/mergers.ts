export interface Merger {
  key: string;
  name: string;
  /** Former municipalities of the same district by name, and those of another district by key. */
  from: string[];
}

/**
 * Mergers and renamings up to the end of 2024 that the source packages do not show. The list is
 * model-written, with its keys checked against the Destatis Gemeindeverzeichnis of 2024-12-31.
 */
// prettier-ignore
export const MERGERS: Merger[] = [
  { key: '01059126', name: 'Hürup', from: ['Maasbüll', 'Tastrup'] },
  { key: '01059188', name: 'Stapel', from: ['Norderstapel', 'Süderstapel'] },
  { key: '01059189', name: 'Brodersby-Goltoft', from: ['Brodersby', 'Goltoft'] },
  { key: '03153019', name: 'Langelsheim', from: ['Hahausen', 'Langelsheim', 'Lutter am Barenberge', 'Wallmoden'] },
  { key: '03158040', name: 'Remlingen-Semmenstedt', from: ['Remlingen', 'Semmenstedt'] },
  { key: '03159015', name: 'Gleichen', from: ['03152011'] },
  { key: '03159017', name: 'Hann. Münden', from: ['03152016'] },
  { key: '03159022', name: 'Krebeck', from: ['03152014'] },
  { key: '03159024', name: 'Niemetal', from: ['03152017'] },
  { key: '03159034', name: 'Staufenberg', from: ['03152026'] },
  { key: '06633030', name: 'Wesertal', from: ['Oberweser', 'Wahlsburg'] },
  { key: '06635001', name: 'Allendorf (Eder)', from: ['Bromskirchen'] },
  { key: '07232503', name: 'Obergeckler', from: ['Niedergeckler', 'Obergeckler'] },
  { key: '12073532', name: 'Schwedt/Oder', from: ['Berkholz-Meyenburg', 'Mark Landin', 'Passow', 'Schöneberg'] },
  { key: '13071006', name: 'Bartow', from: ['Breest'] },
  { key: '13071043', name: 'Göhren-Lebbin', from: ['Penkow'] },
  { key: '13071175', name: 'Eldetal', from: ['Grabow-Below', 'Massow', 'Wredenhagen', 'Zepkow'] },
  { key: '13071176', name: 'Südmüritz', from: ['Ludorf', 'Vipperow'] },
  { key: '13073107', name: 'Mönchgut', from: ['Gager', 'Middelhagen', 'Thiessow'] },
  { key: '13074094', name: 'Siemz-Niendorf', from: ['Groß Siemz', 'Niendorf'] },
  { key: '13075156', name: 'Karlsburg', from: ['Karlsburg', 'Lühmannsdorf'] },
  { key: '13076168', name: 'Ruhner Berge', from: ['Marnitz', 'Suckow', 'Tessenow'] },
  { key: '14521035', name: 'Aue-Bad Schlema', from: ['Aue', 'Bad Schlema'] },
  { key: '14522275', name: 'Jahnatal', from: ['Ostrau', 'Zschaitz-Ottewig'] },
  { key: '16061045', name: 'Heilbad Heiligenstadt', from: ['Glasehausen', 'Hohes Kreuz'] },
  { key: '16061118', name: 'Dingelstädt', from: ['Dingelstädt', '16064014'] },
  { key: '16061119', name: 'Uder', from: ['Birkenfelde', 'Eichstruth', 'Lenterode', 'Lutter', 'Mackenrode', 'Röhrig', 'Schönhagen', 'Steinheuterode', 'Thalwenden', 'Uder', 'Wüstheuterode'] },
  { key: '16063003', name: 'Bad Salzungen', from: ['Moorgrund'] },
  { key: '16063103', name: 'Werra-Suhl-Tal', from: ['Berka/Werra', 'Dankmarshausen', 'Dippach', 'Großensee'] },
  { key: '16063104', name: 'Amt Creuzburg', from: ['Creuzburg', 'Ebenshausen', 'Frankenroda', 'Mihla'] },
  { key: '16064071', name: 'Unstruttal', from: ['Anrode', 'Menteroda'] },
  { key: '16064074', name: 'Südeichsfeld', from: ['16063037'] },
  { key: '16064046', name: 'Mühlhausen/Thüringen', from: ['Rodeberg'] },
  { key: '16064076', name: 'Unstrut-Hainich', from: ['Altengottern', 'Großengottern', 'Schönstedt', 'Weberstedt'] },
  { key: '16064077', name: 'Nottertal-Heilinger Höhen', from: ['Neunheilingen', 'Obermehler', 'Schlotheim'] },
  { key: '16065087', name: 'Roßleben-Wiehe', from: ['Donndorf', 'Nausitz', 'Roßleben', 'Wiehe'] },
  { key: '16065088', name: 'An der Schmücke', from: ['Bretleben', 'Gorsleben', 'Heldrungen', 'Oldisleben'] },
  { key: '16065089', name: 'Greußen', from: ['Greußen', 'Großenehrich', 'Wolferschwenda'] },
  { key: '16066042', name: 'Meiningen', from: ['Sülzfeld'] },
  { key: '16067064', name: 'Bad Tabarz', from: [] },
  { key: '16067089', name: 'Drei Gleichen', from: ['Drei Gleichen', 'Günthersleben-Wechmar'] },
  { key: '16067091', name: 'Nessetal', from: ['Goldbach', 'Remstädt', 'Wangenheim', 'Warza'] },
  { key: '16067092', name: 'Georgenthal', from: ['Georgenthal', 'Herrenhof'] },
  { key: '16068064', name: 'Kindelbrück', from: ['Kindelbrück', 'Riethgen'] },
  { key: '16069063', name: 'Heldburg', from: ['Bad Colberg-Heldburg', 'Gompertshausen', 'Hellingen'] },
  { key: '16070057', name: 'Geratal', from: ['Frankenhain', 'Geraberg', 'Geschwenda', 'Gräfenroda'] },
  { key: '16071004', name: 'Bad Sulza', from: ['Rannstedt'] },
  { key: '16071102', name: 'Am Ettersberg', from: ['Berlstedt', 'Buttelstedt', 'Großobringen'] },
  { key: '16071103', name: 'Grammetal', from: ['Isseroda', 'Mönchenholzhausen', 'Niederzimmern', 'Nohra'] },
  { key: '16072024', name: 'Föritztal', from: ['Föritz', 'Judenbach', 'Neuhaus-Schierschnitz'] },
  { key: '16073112', name: 'Königsee', from: [] },
  { key: '16073113', name: 'Schwarzatal', from: ['Mellenbach-Glasbach', 'Meuselbach-Schwarzmühle', 'Oberweißbach'] },
  { key: '16075136', name: 'Rosenthal am Rennsteig', from: ['Birkenhügel', 'Blankenberg', 'Blankenstein', 'Harra'] },
  { key: '16076003', name: 'Bad Köstritz', from: ['Hartmannsdorf'] },
  { key: '16076039', name: 'Langenwetzendorf', from: ['Kühdorf'] },
  { key: '16076094', name: 'Berga-Wünschendorf', from: ['Berga/Elster', 'Wünschendorf/Elster'] },
];
