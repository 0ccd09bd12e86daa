// Reads each bomb, and prints the causes of failure and the most memory that the process held.
import type { ImportFailure } from '../failure.ts';
import { readTicket } from '../ticket/read-ticket.ts';
import { BOMBS } from './bombs.ts';

const causes: Record<string, string> = {};
for (const [name, bomb] of Object.entries(BOMBS)) {
  const result = await readTicket(bomb(), () => import('pdfjs-dist/legacy/build/pdf.mjs'));
  causes[name] = (result as ImportFailure).cause;
}
console.log(JSON.stringify({ causes, peakMegabytes: process.resourceUsage().maxRSS / 1024 }));
