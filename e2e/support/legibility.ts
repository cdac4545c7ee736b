import { expect, test, type Page } from '@playwright/test';
import { expectAccessible } from './axe.ts';

/** Runs in the page. Only the top layer counts: an open dialog, else the page under any toast. */
function findUnfitText(): string[] {
  const layer = [...document.querySelectorAll('[aria-modal="true"], dialog[open]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const seen: { node: Node; word: string; top: number; bottom: number; left: number; right: number }[] = [];
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (!parent?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    if (parent.closest('[aria-hidden="true"], [aria-live="assertive"], .sr-only, textarea')) continue;

    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[^\s\-/@]+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
      const [first] = rects;
      if (!first) continue;
      if (word.length < 16 && rects.some(({ top }) => Math.abs(top - first.top) > first.height / 2)) {
        faults.add(`"${word}" is broken across lines`);
      }

      // A line's box is taller than its ink.
      const inset = first.height / 5;
      const box = {
        top: first.top + inset,
        bottom: first.bottom - inset,
        left: first.left + 1,
        right: first.right - 1,
      };
      let [scrollsX, scrollsY] = [false, false];
      for (let frame: Element | null = parent; frame; frame = frame.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(frame);
        const isRoot = frame === document.documentElement;
        if (!isRoot && overflowX === 'visible' && overflowY === 'visible') continue;
        const edge = isRoot ? new DOMRect(0, 0, innerWidth, innerHeight) : frame.getBoundingClientRect();
        if (frame === document.body) continue;
        scrollsX ||= /auto|scroll/.test(overflowX);
        scrollsY ||= /auto|scroll/.test(overflowY);
        const cutX = !scrollsX && (box.left < edge.left || box.right > edge.right);
        const cutY = !scrollsY && !isRoot && (box.top < edge.top || box.bottom > edge.bottom);
        if (cutX || cutY) faults.add(`"${word}" is clipped`);
        if (!isRoot) {
          Object.assign(box, { top: Math.max(box.top, edge.top), bottom: Math.min(box.bottom, edge.bottom) });
          Object.assign(box, { left: Math.max(box.left, edge.left), right: Math.min(box.right, edge.right) });
        }
        if (getComputedStyle(frame).position === 'fixed') break;
      }
      if (box.bottom <= box.top || box.right <= box.left) continue;

      for (const other of seen) {
        const meets =
          box.left < other.right &&
          other.left < box.right &&
          box.top < other.bottom &&
          other.top < box.bottom;
        if (meets && other.node !== node) faults.add(`"${word}" overlaps "${other.word}"`);
      }
      seen.push({ node, word, ...box });
    }
  }
  return seen.length === 0 ? ['no text is showing'] : [...faults];
}

export const unfitText = (page: Page) => page.evaluate(findUnfitText);

/** No serious axe finding, and no text that is clipped, overlapping or broken in mid-word. */
export async function expectLegible(page: Page, screen: string) {
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => unfitText(page), { message: screen }).toEqual([]);
  await test.step(screen, () => expectAccessible(page));
}
