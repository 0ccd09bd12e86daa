import { printedReport } from '@tjt/core/import/report';
import { BOMBS } from '@tjt/core/import/testing/bombs';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { importTicket } from './ticket-file';
import { pickTicket } from './ticket-sources';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const caseFile = (name: string) => readFileSync(`${__dirname}/../../../../packages/core/import/testing/cases/${name}`);

/** Picks a file, leaving the copy that the native picker leaves. */
async function pickAndImport(content: Uint8Array) {
  const copy = new File(Paths.cache, 'DocumentPicker', '0b1c.pdf');
  copy.create({ intermediates: true });
  await copy.write(new Uint8Array(content));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] } as never);
  const file = await pickTicket();
  expect(copy.exists).toBe(true);
  return { result: await importTicket(file!), copy };
}

// This runs the real pdf.js on Expo's own structuredClone and streams, as a phone does.
test('a picked ticket is read and deleted, and pdf.js leaves JSON as it was', async () => {
  const { parse, stringify } = JSON;
  const { result, copy } = await pickAndImport(caseFile('ticket-old-return.pdf'));
  expect(printedReport(result)).toEqual(JSON.parse(caseFile('ticket-old-return.expected.json').toString()));
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: 'application/pdf' }));
  expect(copy.exists).toBe(false);
  expect(JSON.parse).toBe(parse);
  expect(JSON.stringify).toBe(stringify);
});

test.each([
  ['no-text', () => caseFile('ticket-image-only.pdf')],
  ['unpacks-too-large', BOMBS['a page']],
  ['not-a-pdf', () => new Uint8Array(10)],
  ['file-too-large', () => new Uint8Array(11 * 1024 * 1024)],
])('the copy is deleted after the failure "%s"', async (cause, content) => {
  const { result, copy } = await pickAndImport(content());
  expect(result).toMatchObject({ cause });
  expect(copy.exists).toBe(false);
});
