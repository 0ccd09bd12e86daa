import { parseTypedTime } from '../../time/parse.ts';

const GERMAN = String.raw`(ab|an):?\s(\d\d?[:.]\d\d)(?:\suhr)?`;
const ENGLISH = String.raw`(from|to):?\s(\d\d?:\d\d)(?:\s?([ap])\.?m\.?)?`;
const TIME_MARK = new RegExp(String.raw`(?:^|\s)(?:${GERMAN}|${ENGLISH})(?=\s|$)`, 'gi');

/** "Ab 08:28" or "To 11:29", with the text back to the mark before it and on to the next. */
export interface TimeMark {
  isDeparture: boolean;
  time: string | null;
  before: string;
  after: string;
}

/** Messengers join and break lines, so a text is cut at its times, and line ends serve only as hints. */
export function timeMarksIn(text: string): TimeMark[] {
  const matches = [...text.matchAll(TIME_MARK)];
  const endOf = (index: number): number => (index < 0 ? 0 : matches[index].index + matches[index][0].length);
  return matches.map((match, index) => {
    const [, germanWord, germanTime, englishWord, englishTime, half] = match;
    return {
      isDeparture: /ab|from/i.test(germanWord ?? englishWord),
      time: parseTypedTime(germanTime ?? to24Hours(englishTime, half)),
      before: text.slice(endOf(index - 1), match.index),
      after: text.slice(endOf(index), matches[index + 1]?.index),
    };
  });
}

function to24Hours(time: string, half: string | undefined): string {
  if (!half) return time;
  const [hours, minutes] = time.split(':');
  return `${(Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0)}:${minutes}`;
}
