import { AxeBuilder } from '@axe-core/playwright';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const EMPTY_SCRIPT = ';';

/** Resolves to the serious and critical axe violations of `page`. `ruleIds` limits the rules that run. */
export async function findAccessibilityViolations(page, ruleIds) {
  // AxeBuilder evaluates its 1 MB source twice per run, which takes longer than the analysis.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isInjected ? EMPTY_SCRIPT : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}
