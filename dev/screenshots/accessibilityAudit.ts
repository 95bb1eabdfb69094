import type { Page } from '@playwright/test';
import axe, { type AxeResults } from 'axe-core';

const MAX_HTML_LENGTH = 200;

function formatViolation({ id, help, nodes }: AxeResults['violations'][number]): string {
  const html = nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, MAX_HTML_LENGTH);
  const detail = nodes[0]?.any[0]?.message ?? help;
  return `axe ${id} on ${nodes.length} element(s): ${detail}\n${html}`;
}

/** Returns one message for each axe-core rule with a serious or critical violation. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const violations = await page.evaluate<AxeResults['violations']>(
    'axe.run({ resultTypes: ["violations"] }).then((results) => results.violations)',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(formatViolation);
}
