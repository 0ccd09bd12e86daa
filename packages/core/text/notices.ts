import type { DataNotice } from '../model/api.ts';
import { about } from './en/about.ts';
import type { Translate } from './translate.ts';

type NoticeKey = keyof typeof about.notices;

const KEYS = new Map<string, NoticeKey>(Object.entries(about.notices).map(([key, text]) => [text, key as NoticeKey]));

/** Each subject once, with its credits. Our own words are translated, and a publisher's stay as they are. */
export function wordNotices(t: Translate, notices: DataNotice[]): { subject: string; credits: string[] }[] {
  function word(text: string): string {
    const key = KEYS.get(text);
    return key ? t(`about.notices.${key}`) : text;
  }
  return [...new Set(notices.map(notice => notice.subject))].map(subject => {
    const credits = notices.filter(notice => notice.subject === subject).map(notice => word(notice.credit));
    return { subject: word(subject), credits: [...new Set(credits)] };
  });
}
