import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The app applies the scheme from script. A server-rendered page has no #root and follows the media query.
  await page.waitForFunction(
    (isDark) => !document.getElementById('root') || document.documentElement.classList.contains('dark') === isDark,
    colorScheme === 'dark'
  );
}

export async function setTextScale(page: Page, percent: number) {
  await page.evaluate((value) => (document.documentElement.style.fontSize = `${value}%`), percent);
}

async function findAxeViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(
    `axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'], resultTypes: ['violations'], preload: false, iframes: false })
      .then((results) => results.violations)`
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`)
  );
}

/** Drawings that a screen reader would announce as an unnamed image. Axe does not report these. */
function findUnnamedDrawings(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('svg')]
      .filter((svg) => !svg.closest('[aria-hidden=true], [role=img][aria-label]'))
      .map((svg) => svg.parentElement.outerHTML.slice(0, 160))
  );
}

/** Text that runs off the screen or out of a clipping box, other than in a sideways scroller or behind an ellipsis. */
function findClippedText(page: Page) {
  return page.evaluate(() => {
    const clippedTexts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const element = walker.currentNode.parentElement;
      if (!element.checkVisibility({ visibilityProperty: true }) || element.closest('[aria-hidden=true], svg'))
        continue;

      let clippingElement = element;
      while (clippingElement !== document.body && getComputedStyle(clippingElement).overflowX === 'visible') {
        clippingElement = clippingElement.parentElement;
      }
      const { overflowX, textOverflow } = getComputedStyle(clippingElement);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') continue;

      const bounds = clippingElement.getBoundingClientRect();
      const { left, width } = element.getBoundingClientRect();
      const right = left + Math.max(width, element.scrollWidth);
      if (left < bounds.left - 1 || right > bounds.right + 1) clippedTexts.push(walker.currentNode.textContent);
    }
    return clippedTexts;
  });
}

/** Words that are split across lines, other than in text that is cut to a number of lines. */
export function findBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (getComputedStyle(node.parentElement).textOverflow === 'ellipsis') continue;

      for (const { 0: word, index } of node.textContent.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}

/** Asserts that axe finds nothing in either theme, and that the screen holds at 320 wide with 200% text. */
export async function expectAccessibleScreen(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    expect(await findAxeViolations(page), `axe violations in the ${colorScheme} theme`).toEqual([]);
  }
  expect(await findUnnamedDrawings(page), 'SVG elements with no accessible name').toEqual([]);

  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale(page, 200);
  await expect
    .poll(() => findClippedText(page), { message: 'clipped text at 320 wide and 200%', timeout: 5000 })
    .toEqual([]);
  await setTextScale(page, 100);
  await page.setViewportSize(viewport);
}
