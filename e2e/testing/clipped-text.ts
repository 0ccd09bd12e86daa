import type { Page } from 'playwright-core';

/** Whether the browser's font runs no wider than a phone's. In a wider one, such as DejaVu Sans, nothing fits. */
export function hasPhoneLikeFont(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const canvas = document.createElement('canvas').getContext('2d')!;
    canvas.font = `bold 100px ${getComputedStyle(document.querySelector('[role=heading]')!).fontFamily}`;
    return canvas.measureText('Verbindung').width < 570;
  });
}

/** Each word that is broken over two lines, sticks out of a box around it, or lies where no scrolling brings it. */
export function clippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const SLACK = 2;

    function faultOf(word: Range, element: Element): string | null {
      if (new Set([...word.getClientRects()].map(({ top }) => top)).size > 1) return 'is broken';
      const { left, right, top, bottom } = word.getBoundingClientRect();
      let isScrolled = false;
      for (let parent: Element | null = element; parent; parent = parent.parentElement) {
        const { display, overflowY } = getComputedStyle(parent);
        const box = parent.getBoundingClientRect();
        isScrolled ||= overflowY === 'auto' || overflowY === 'scroll';
        if (display === 'inline' || box.width === 0 || box.height === 0) continue;
        if (left < box.left - SLACK || right > box.right + SLACK) return 'is too wide for its box';
        if (!isScrolled && (top < box.top - SLACK || bottom > box.bottom + SLACK)) return 'is above or below its box';
      }
      return null;
    }

    const faults: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode;
      const element = text.parentElement!;
      const isHidden = element.closest('button[aria-hidden=true], [aria-hidden=true]:has(button), textarea');
      // The map's names move with it, out of the screen too.
      if (isHidden || element.closest('.leaflet-container') || !element.checkVisibility()) continue;
      for (const { 0: word, index } of text.textContent!.matchAll(/[\p{L}\d:]+/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const fault = faultOf(range, element);
        if (fault) faults.push(`"${word}" of "${text.textContent}" ${fault}`);
      }
    }
    return [...new Set(faults)];
  });
}
