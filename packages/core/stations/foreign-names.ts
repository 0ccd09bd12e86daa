import { placeKey } from './names.ts';

/** A place as station names spell it, and what English or German speakers call it, or called it until lately. */
const PLACES: Record<string, string[]> = {
  Antwerpen: ['Antwerp'],
  Basel: ['Basle'],
  Bern: ['Berne'],
  Bolzano: ['Bozen'],
  Bratislava: ['Pressburg'],
  Braunschweig: ['Brunswick'],
  Brno: ['Brünn'],
  Bruxelles: ['Brussels', 'Brüssel'],
  'Den Haag': ['The Hague'],
  Firenze: ['Florence', 'Florenz'],
  'Flughafen BER': ['Berlin Brandenburg Flughafen BER'],
  Gdansk: ['Danzig'],
  Genève: ['Geneva', 'Genf'],
  Genova: ['Genoa', 'Genua'],
  Hannover: ['Hanover'],
  Koebenhavn: ['Copenhagen', 'Kopenhagen'],
  Köln: ['Cologne'],
  Konstanz: ['Constance'],
  Krakow: ['Cracow', 'Krakau'],
  Liège: ['Lüttich'],
  Ljubljana: ['Laibach'],
  Luxembourg: ['Luxemburg'],
  Luzern: ['Lucerne'],
  Milano: ['Milan', 'Mailand'],
  'Müllheim im Markgräflerland': ['Müllheim (Baden)'],
  München: ['Munich'],
  Nürnberg: ['Nuremberg'],
  Plzen: ['Pilsen'],
  Poznan: ['Posen'],
  Praha: ['Prague', 'Prag'],
  Roma: ['Rome', 'Rom'],
  Schiphol: ['Amsterdam Schiphol'],
  Strasbourg: ['Straßburg'],
  Szczecin: ['Stettin'],
  Venezia: ['Venice', 'Venedig'],
  Warszawa: ['Warsaw', 'Warschau'],
  Wien: ['Vienna'],
  Wroclaw: ['Breslau'],
};

/** Other words for a word of a key. The long forms let a half-typed "Hauptbahn" match. */
const SYNONYMS: Record<string, string> = {
  hbf: 'hauptbahnhof central',
  fernbf: 'fernbahnhof',
  flughafen: 'airport',
  airport: 'flughafen',
  ost: 'east',
  ostbahnhof: 'east',
  nord: 'north',
  sud: 'south',
};
const HAS_SYNONYM = new RegExp(`\\b(?:${Object.keys(SYNONYMS).join('|')})\\b`, 'g');

let byKey: Map<string, string[]> | undefined;
let knownPlace: RegExp | undefined;

/** A station's key in other languages: "munich hbf" for "munchen hbf". */
export function foreignKeys(key: string): string[] {
  byKey ??= new Map(Object.entries(PLACES).map(([place, names]) => [placeKey(place), names.map(placeKey)]));
  knownPlace ??= new RegExp(`\\b(?:${[...byKey.keys()].join('|')})\\b`);
  const place = knownPlace.exec(key)?.[0];
  return place ? byKey.get(place)!.map(name => key.replace(place, name)) : [];
}

/** Further words by which a key is found, each after a space. */
export function synonymsIn(key: string): string {
  return (key.match(HAS_SYNONYM) ?? []).map(word => ` ${SYNONYMS[word]}`).join('');
}

export function withGermanStationWords(query: string): string {
  return query.replace(/\b(central|main) station\b/i, 'Hbf').replace(/\b((train|railway) )?station\b/i, 'Bf');
}
