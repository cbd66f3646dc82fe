import axe from 'axe-core';
import type { Page } from 'playwright-core';

export async function findAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"], iframes: false })',
  );
  return violations;
}
