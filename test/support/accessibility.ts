import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** One line for each element with a serious or critical axe-core violation. */
export async function listAccessibilityViolations(page: Page) {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
    );
}
