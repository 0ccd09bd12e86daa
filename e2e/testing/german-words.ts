import { TRAIN_TYPES } from '@tjt/core/model/train';
import { keyedStations } from '@tjt/core/stations/catalog';
import { messagesOf } from '@tjt/core/testing/messages';
import { de } from '@tjt/core/text/de';
import { en } from '@tjt/core/text/en';
import type { Page } from 'playwright-core';
import towns from '../../apps/mobile/components/map/web/towns.generated.json' with { type: 'json' };

/** Placeholders, and the names of repositories such as db-hafas-stations. */
const NO_WORDS = /{{.*?}}|[a-z]+(-[a-z]+){2}/g;

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .replace(NO_WORDS, '')
    .match(/\p{L}{2,}/gu) ?? [];
const vocabularyOf = (catalogue: object) => new Set(messagesOf(catalogue).flatMap(([, text]) => wordsOf(text)));

const GERMAN = vocabularyOf(de);
const ENGLISH = vocabularyOf(en);
const NAMES = [...keyedStations().map(({ station }) => station.name), ...towns.towns.map(([name]) => name)];
const NAME_WORDS = new Set(wordsOf(NAMES.join(' '))).difference(ENGLISH).union(new Set(wordsOf(TRAIN_TYPES.join())));

/** The words that are neither in the German catalogue nor in a name. So English that no catalogue holds is found too. */
export function foreignWords(text: string): string[] {
  return [...new Set(wordsOf(text))].filter(word => !GERMAN.has(word) && !NAME_WORDS.has(word));
}

/** All that the page shows or tells a screen reader, and the widget's text. */
export function allText(page: Page): Promise<string> {
  return page.evaluate(() => {
    const texts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      if (!walker.currentNode.parentElement!.closest('noscript, script, style, textarea'))
        texts.push(walker.currentNode.textContent!);
    }
    for (const name of ['aria-label', 'aria-valuetext', 'aria-roledescription', 'placeholder', 'title', 'alt']) {
      for (const element of document.querySelectorAll(`[${name}]`)) texts.push(element.getAttribute(name)!);
    }
    JSON.parse(localStorage.getItem('widget') ?? '{}', (key, value) => {
      if (typeof value === 'string' && !/tripId|level/i.test(key)) texts.push(value);
    });
    return texts.join('\n');
  });
}
