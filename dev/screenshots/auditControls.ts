import type { Page } from 'playwright-core';
import { MIN_TOUCH_TARGET_SIZE } from '../../src/theme/layout';

const NATIVE_CONTROL_SELECTOR = 'button, a, input, textarea, select';
const CONTROL_SELECTOR = `${NATIVE_CONTROL_SELECTOR}, [tabindex="0"]:not([role="none"])`;

/** Describes each visible control that lacks a role, a label or a 44-point touch target. */
export async function auditControls(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, nativeSelector) =>
        elements.map(element => ({
          label: element.getAttribute('aria-label'),
          text: element.textContent,
          hasRole: element.hasAttribute('role') || element.matches(nativeSelector),
          size: Math.min(
            element.getBoundingClientRect().width,
            element.getBoundingClientRect().height,
          ),
          // A modal's backdrop is an empty view, and each modal also has a labelled button that closes it.
          isBackdrop: element.matches('[aria-modal] div:empty'),
        })),
      NATIVE_CONTROL_SELECTOR,
    );
  return controls
    .filter(
      ({ isBackdrop, label, hasRole, size }) =>
        !isBackdrop && (!label || !hasRole || Math.round(size) < MIN_TOUCH_TARGET_SIZE),
    )
    .map(
      control => `A control lacks a role, a label or its minimum size: ${JSON.stringify(control)}`,
    );
}
