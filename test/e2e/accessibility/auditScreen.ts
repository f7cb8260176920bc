import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { listClippedLabels } from './clippedLabels';
import { measureGradientTexts } from './gradientTexts';

const MIN_TARGET_SIZE = 44;

interface Control {
  name: string;
  role: string | null;
  width: number;
  height: number;
  /** A link inside a paragraph. WCAG exempts it from the target size. */
  isInline: boolean;
}

/** Runs in the page. A control is what takes the focus, has a click handler or has such a role. */
function listControls(): Control[] {
  const roles = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'slider', 'switch', 'tab'];
  const implicitRoles = { BUTTON: 'button', INPUT: 'textbox', TEXTAREA: 'textbox', A: 'link' };
  // Icons are glyphs of the private use areas, which a screen reader does not speak.
  const iconGlyphs = /\p{Private_Use}/gu;

  return [...document.querySelectorAll<HTMLElement>('#root *')]
    .filter(
      (element) =>
        element.tabIndex >= 0 || element.onclick || roles.includes(element.getAttribute('role')),
    )
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => ({
      name: (element.ariaLabel ?? element.innerText).replace(iconGlyphs, '').trim(),
      role: element.getAttribute('role') ?? implicitRoles[element.tagName] ?? null,
      width: element.offsetWidth,
      height: element.offsetHeight,
      isInline: getComputedStyle(element).display === 'inline',
    }));
}

/** Audits `page`. Names, target sizes and axe skip `aria-hidden` content, such as that behind a sheet. */
export async function auditScreen(page: Page) {
  const controls = await page.evaluate(listControls);
  const gradientTexts = await measureGradientTexts(page);
  const { passes, violations } = await new AxeBuilder({ page })
    .exclude('[aria-hidden="true"]')
    .withRules('color-contrast')
    // The default mode opens a second page for each run.
    .setLegacyMode()
    .analyze();

  return {
    controlCount: controls.length,
    passingTextCount: passes.flatMap((rule) => rule.nodes).length,
    failures: {
      unnamedControls: controls.filter(({ name, role }) => name === '' || role === null),
      smallTargets: controls.filter(
        ({ width, height, isInline }) => !isInline && Math.min(width, height) < MIN_TARGET_SIZE,
      ),
      lowContrastTexts: violations
        .flatMap((rule) => rule.nodes)
        .map(({ html, any: [check] }) => `${check.message} ${html}`),
      lowContrastGradientTexts: gradientTexts.filter(
        ({ contrast, minContrast }) => contrast < minContrast,
      ),
      clippedLabels: await listClippedLabels(page),
    },
  };
}
