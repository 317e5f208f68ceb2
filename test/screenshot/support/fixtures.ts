import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import path from 'node:path';
import { test as base, expect } from '../../browser/support/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../build/screenshots');

export interface ScreenshotOptions {
  /** The system's font size setting, where 2 is 200%. */
  fontScale: number;
}

interface Fixtures {
  /** Writes `build/screenshots/<project>/<name>.png` and checks the page's accessibility. */
  capture(name: string): Promise<void>;
  isTablet: boolean;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export const test = base.extend<Fixtures & ScreenshotOptions>({
  fontScale: [1, { option: true }],

  openApp: async ({ openApp, fontScale }, provide) => {
    const fontParameters = fontScale === 1 ? null : { fontScale: String(fontScale) };
    await provide((urlParameters) => openApp({ ...fontParameters, ...urlParameters }));
  },

  capture: async ({ page }, provide, testInfo) => {
    await provide(async (name) => {
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}.png`),
      });
      // Soft, so that one violation does not cost the test's remaining screenshots.
      expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    });
  },

  isTablet: async ({ viewport }, provide) => {
    await provide(viewport !== null && viewport.width >= 700);
  },
});

export { expect };
