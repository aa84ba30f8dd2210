import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ANIMATION_DURATION_MS = 450;

function areVisibleImagesLoaded() {
  const isInViewport = ({ top, left, width }) => width > 0 && top < window.innerHeight && left < window.innerWidth;
  return [...document.images].every((image) => image.complete || !isInViewport(image.getBoundingClientRect()));
}

/** Asserts that axe finds no violation on the page, and saves it as <name>.png when SCREENSHOT_DIRECTORY is set. */
export async function captureState(page, name) {
  await page.waitForFunction(areVisibleImagesLoaded);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(AXE_TAGS).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  expect.soft(findings, `axe violations in state "${name}"`).toEqual([]);
}
