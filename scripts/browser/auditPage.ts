import { source as axeSource, type AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 48;
const SERIOUS_IMPACTS = ['serious', 'critical'];

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate<AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 160)}`));
}

function findLayoutFaults(page: Page): Promise<{ smallTargets: string[]; clippedTexts: string[] }> {
  return page.evaluate((minTargetSize) => {
    const root = document.querySelector('[aria-modal]') ?? document.body;
    const listVisible = (selector: string): HTMLElement[] =>
      [...root.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
    const getName = (element: HTMLElement): string => element.ariaLabel ?? element.innerText;

    const smallTargets = listVisible(
      'button, input, select, [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]',
    ).filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < minTargetSize;
    });
    const clippedTexts = listVisible('[dir=auto]:not(input)').filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        left < -1 || right > window.innerWidth + 1 || element.scrollWidth > element.clientWidth + 1
      );
    });
    return { smallTargets: smallTargets.map(getName), clippedTexts: clippedTexts.map(getName) };
  }, MIN_TARGET_SIZE);
}

/** Lists the visible screen's serious axe-core violations, small targets and clipped text. */
export async function auditPage(
  page: Page,
  { isClippingExpected = false } = {},
): Promise<string[]> {
  const { smallTargets, clippedTexts } = await findLayoutFaults(page);
  return [
    ...(await findAxeViolations(page)),
    ...smallTargets.map((name) => `target under ${MIN_TARGET_SIZE} points: ${name}`),
    ...(isClippingExpected ? [] : clippedTexts).map((text) => `clipped text: ${text}`),
  ];
}
