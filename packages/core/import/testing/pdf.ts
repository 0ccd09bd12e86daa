export type Text = [x: number, y: number, text: string];

/** Each character of `content` is a byte. */
export function streamOf(content: string, entries = ''): string {
  return `<< /Length ${content.length} ${entries} >>\nstream\n${content}\nendstream`;
}

/** A small PDF in 8 pt Helvetica. `y` counts from the top. */
export function pdfOf(pages: Text[][], trailer = ''): Uint8Array {
  const draw = ([x, y, text]: Text) => `BT /F 8 Tf ${x} ${842 - y} Td (${text.replace(/[()]/g, '\\$&')}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, i) => `${4 + 2 * i} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap((texts, i) => {
      const content = texts.map(draw).join('\n');
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + 2 * i} 0 R >>`,
        streamOf(content),
      ];
    }),
  ];
  return fileOf(objects, trailer);
}

/** A PDF of these objects, numbered from 1. The first is the catalog. */
export function fileOf(objects: string[], trailer = ''): Uint8Array {
  let file = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, i) => {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${i + 1} 0 obj\n${object}\nendobj\n`;
  });
  file += `${index}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${file.length}\n%%EOF`;
  return Uint8Array.from(file, letter => letter.charCodeAt(0));
}

const COLUMNS = [40, 170, 210, 250, 290, 350];
export const TITLES = ['Halt', 'Datum', 'Zeit', 'Gleis', 'Produkte', 'Reservierung'];

export const heading = (date: string) => [`Ihre Reiseverbindung und Reservierung - Hinfahrt am ${date}`];

/** Rows of cells under the ticket's six columns, 10 pt apart. */
export function rowsOf(rows: string[][], top = 100): Text[] {
  return rows.flatMap((cells, row) =>
    cells.flatMap((text, column): Text[] => (text ? [[COLUMNS[column], top + 10 * row, text]] : []))
  );
}
