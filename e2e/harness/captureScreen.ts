import {AxeBuilder} from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {repositoryRoot} from '../../dev/stack/settings';
import {darkColors, lightColors} from '../../src/theme/tokens';
import {emulatePhone, phones} from './phones';

const colorSchemes = ['light', 'dark'] as const;
const wcagTags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const maxCaptureCount = 6;

/** Captures until two images are equal. A spinner never stops, hence the limit. */
async function captureStableImage(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let image = await page.screenshot();
  for (let count = 1; count < maxCaptureCount; count++) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

function hasBackground(page: Page, color: string): Promise<boolean> {
  return page.evaluate(backgroundColor => {
    const {style} = document.createElement('div');
    style.backgroundColor = backgroundColor;
    return [...document.querySelectorAll('div')].some(
      element =>
        getComputedStyle(element).backgroundColor === style.backgroundColor,
    );
  }, color);
}

/** The preview can miss a change of scheme that coincides with a render, so the change repeats until it shows. */
async function switchColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const otherScheme = colorScheme === 'light' ? 'dark' : 'light';
  const {background} = colorScheme === 'light' ? lightColors : darkColors;
  const waitForFrame = () =>
    page.evaluate(() => new Promise(requestAnimationFrame));

  await expect(async () => {
    await page.emulateMedia({colorScheme: otherScheme});
    await waitForFrame();
    await page.emulateMedia({colorScheme});
    await expect
      .poll(() => hasBackground(page, background), {timeout: 2000})
      .toBe(true);
  }).toPass({timeout: 20_000});
}

async function listViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .withTags(wcagTags)
    // This rule is about scrolling with a keyboard in a browser; native scroll views take no focus.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node =>
        `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}\n${node.failureSummary}`,
    ),
  );
}

/** Approximates the system's 200% font size, which a browser does not apply to React Native text. */
function addLargeTextStyle(page: Page) {
  return page.evaluateHandle(() => {
    const textElements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], input, textarea',
    );
    const rules = [...textElements].flatMap((element, index) => {
      const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
      if (fontFamily.includes('MaterialDesignIcons')) {
        return [];
      }
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(2 * ${fontSize}) !important;
        line-height: calc(2 * ${lineHeight}) !important;
      }`;
    });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  });
}

/**
 * Writes the current state as screenshots/LANGUAGE/NAME.SCHEME-WIDTH.png for both
 * colour schemes and both phones, and fails the test on an axe violation.
 */
export async function captureScreen(page: Page, name: string) {
  const language = test.info().project.name.replace('screenshots-', '');
  const directory = path.join(repositoryRoot, 'screenshots', language);
  await mkdir(directory, {recursive: true});

  async function writeImage(variant: string) {
    const image = await captureStableImage(page);
    await writeFile(path.join(directory, `${name}.${variant}.png`), image);
  }

  // Moves the pointer off the last tapped control, since a phone has no hover state.
  await page.mouse.move(0, 0);
  for (const phone of [phones.regular, phones.small]) {
    await emulatePhone(page, phone);
    for (const colorScheme of colorSchemes) {
      await switchColorScheme(page, colorScheme);
      await writeImage(`${colorScheme}-${phone.viewport.width}`);
      if (phone === phones.regular) {
        expect
          .soft(await listViolations(page), `axe on ${name}, ${colorScheme}`)
          .toEqual([]);
      }
    }
  }
  await switchColorScheme(page, 'light');
  await emulatePhone(page, phones.regular);

  if (process.env.LARGE_TEXT) {
    const style = await addLargeTextStyle(page);
    await writeImage('large-text');
    await style.evaluate(element => element.remove());
  }
}
