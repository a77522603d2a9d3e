import { expect, type Page } from '@playwright/test';
import type axe from 'axe-core';

const OUTPUT_DIRECTORY = 'screenshots';
const STABLE_LAYOUT = { minDurationMs: 600, minFrameCount: 8, timeoutMs: 15_000 };

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 430, height: 932 };

async function setSystemLanguage(page: Page, languageTag: string) {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    window.fakeDevice.setForeground(true);
  }, languageTag);
}

/** Approximates the system's 200% text size, with the caps that AppText and the tab bar apply. */
function addLargeTextStyle(page: Page) {
  return page.evaluateHandle(() => {
    const style = document.createElement('style');
    const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea');

    elements.forEach((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const size = parseFloat(fontSize);
      if (size > 11) {
        const scale = size >= 26 ? 1.4 : 2;
        element.setAttribute('data-text-index', String(index));
        style.append(
          `[data-text-index="${index}"] { font-size: ${size * scale}px !important;
            line-height: ${parseFloat(lineHeight) * scale}px !important; }`,
        );
      }
    });
    return document.head.appendChild(style);
  });
}

/** Counts frames as well as time, because a busy machine pauses animations for seconds. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async ({ minDurationMs, minFrameCount, timeoutMs }) => {
    const deadline = performance.now() + timeoutMs;
    let stable = { layout: '', since: 0, frameCount: 0 };

    while (performance.now() < deadline) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('[dir="auto"]')]
        .map((text) => Math.round(text.getBoundingClientRect().y))
        .join();

      if (layout !== stable.layout) {
        stable = { layout, since: performance.now(), frameCount: 0 };
      } else if (
        ++stable.frameCount >= minFrameCount &&
        performance.now() - stable.since > minDurationMs
      ) {
        return;
      }
    }
  }, STABLE_LAYOUT);
}

async function findSeriousViolations(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core') });

  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run('#root', {
      iframes: false,
      resultTypes: ['violations'],
      // Keyboard focus of a scroll view concerns a browser only.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    });

    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
  });
}

/**
 * Saves the current screen in light, in dark, in German at 320 pt and at 200% text size, and
 * checks it with axe. It leaves the page in English and light, at its regular size.
 */
export async function captureScreenshots(page: Page, name: string) {
  async function saveScreenshot(variant: string) {
    await waitForStableLayout(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant}.png` });
  }

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(colorScheme);
    expect.soft(await findSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }

  await page.setViewportSize(SMALL_PHONE);
  await setSystemLanguage(page, 'de-DE');
  await saveScreenshot('german');
  await setSystemLanguage(page, 'en-GB');

  await page.setViewportSize(LARGE_PHONE);
  const largeTextStyle = await addLargeTextStyle(page);
  await saveScreenshot('large-text');
  await largeTextStyle.evaluate((style) => style.remove());
  await page.setViewportSize(REGULAR_PHONE);
}
