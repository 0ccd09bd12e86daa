export const importing = {
  readSharedTicket: 'Read the ticket',
  readSharedText: 'Read the text',
  failed: {
    pdf: 'Could not read this ticket',
    paste: 'Could not read this connection',
  },
  causes: {
    'file-too-large': 'The file is larger than {{limit}} MB, which no ticket is.',
    'unpacks-too-large': 'Unpacking the PDF takes more than {{limit}} MB, which no ticket needs.',
    'too-many-pages': 'The PDF has more than {{limit}} pages, which no ticket has.',
    'too-much-text': 'There are more than 100,000 characters of text. Import one connection at a time.',
    'too-many-trains': 'There are more than {{limit}} trains. Import one connection at a time.',
    'too-slow': 'Reading the PDF took too long and was given up.',
    'not-opened': 'The file could not be opened. Save it to this device and try again.',
    'no-reader': 'The PDF reader could not be loaded. Check your connection and try again.',
    'not-a-pdf': 'The file is not a PDF.',
    damaged: 'The PDF is damaged. Download the ticket again.',
    password: 'The PDF is protected by a password. Use the ticket as you downloaded it.',
    'no-text': 'The PDF is a scan or a picture with no text. Use the ticket as you downloaded it.',
    'no-itinerary': 'The PDF has no table “Ihre Reiseverbindung”, so it does not say which trains you take.',
    'link-only': 'A link alone holds no trip. Copy the whole text that DB Navigator or bahn.de shares.',
    'no-connection': 'The text holds no connection. Copy the whole text that DB Navigator or bahn.de shares.',
    'changes-omitted':
      'This summary names only the first and the last train, and omits the changes. ' +
      'Share the connection from DB Navigator instead.',
    'no-date': 'The date of travel is missing, or there is no such day.',
    'ambiguous-date': 'The date could have the day or the month first. Write it as DD.MM.YYYY.',
    incomplete: 'A train, a station or a time is missing, so part of the connection may be cut off.',
    'regional-only': 'This connection has none of these trains: {{types}}.',
  },
} as const;
