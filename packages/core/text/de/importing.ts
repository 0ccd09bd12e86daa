import type { Catalogue } from '../catalogue.ts';

export const importing: Catalogue['importing'] = {
  readSharedTicket: 'Ticket lesen',
  readSharedText: 'Text lesen',
  failed: {
    pdf: 'Ticket nicht lesbar',
    paste: 'Verbindung nicht lesbar',
  },
  causes: {
    'file-too-large': 'Die Datei ist größer als {{limit}} MB. So groß ist kein Ticket.',
    'unpacks-too-large': 'Das PDF braucht beim Entpacken mehr als {{limit}} MB. So groß ist kein Ticket.',
    'too-many-pages': 'Das PDF hat mehr als {{limit}} Seiten. So viele hat kein Ticket.',
    'too-much-text': 'Der Text hat mehr als 100.000 Zeichen. Importiere eine Verbindung nach der anderen.',
    'too-many-trains': 'Das sind mehr als {{limit}} Züge. Importiere eine Verbindung nach der anderen.',
    'too-slow': 'Das Lesen des PDFs hat zu lange gedauert und wurde abgebrochen.',
    'not-opened': 'Die Datei konnte nicht geöffnet werden. Speichere sie auf diesem Gerät und versuche es erneut.',
    'no-reader': 'Die App kann gerade keine PDFs lesen. Prüfe, ob du online bist, und versuche es erneut.',
    'not-a-pdf': 'Die Datei ist kein PDF.',
    damaged: 'Das PDF ist beschädigt. Lade das Ticket noch einmal herunter.',
    password: 'Das PDF ist mit einem Passwort geschützt. Nimm das Ticket so, wie du es heruntergeladen hast.',
    'no-text': 'Das PDF ist ein Scan oder ein Bild ohne Text. Nimm das Ticket so, wie du es heruntergeladen hast.',
    'no-itinerary': 'Im PDF fehlt die Tabelle „Ihre Reiseverbindung“, in der deine Züge stehen.',
    'link-only':
      'Ein Link allein enthält keine Verbindung. Kopiere den ganzen Text aus dem DB Navigator oder von bahn.de.',
    'no-connection': 'Im Text steht keine Verbindung. Kopiere den ganzen Text aus dem DB Navigator oder von bahn.de.',
    'changes-omitted':
      'Diese Übersicht nennt nur den ersten und den letzten Zug, aber nicht die Umstiege. ' +
      'Teile die Verbindung stattdessen aus dem DB Navigator.',
    'no-date': 'Das Reisedatum fehlt, oder es gibt diesen Tag nicht.',
    'ambiguous-date': 'Im Datum ist unklar, was Tag und was Monat ist. Schreibe es als TT.MM.JJJJ.',
    incomplete: 'Ein Zug, ein Bahnhof oder eine Uhrzeit fehlt. Vielleicht ist die Verbindung abgeschnitten.',
    'regional-only': 'In dieser Verbindung fährt keiner dieser Züge: {{types}}.',
  },
};
