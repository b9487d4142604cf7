import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const HTML_EXCERPT_LENGTH = 200;

/** Returns one line per element with a serious or critical axe-core finding. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // It demands a keyboard tab stop, which a touch screen does not use.
    .disableRules('scrollable-region-focusable')
    // The other mode opens a second page, and is needed only for cross-origin frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => {
        const excerpt = html
          .replace(/ (class|style)="[^"]*"/g, '')
          .slice(0, HTML_EXCERPT_LENGTH);
        return `${id}: ${excerpt} ${failureSummary?.replace(/\s+/g, ' ')}`;
      }),
    );
}
