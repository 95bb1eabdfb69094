import type { CDPSession, Page } from '@playwright/test';

export const VARIANT_NAMES = ['light', 'dark', 'narrow', 'wide', 'tall'] as const;

export type VariantName = (typeof VARIANT_NAMES)[number];

const STANDARD_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

const PHONE_BY_VARIANT: Record<VariantName, typeof STANDARD_PHONE> = {
  light: STANDARD_PHONE,
  dark: STANDARD_PHONE,
  narrow: { width: 320, height: 640, insets: { top: 20, bottom: 0 } },
  wide: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  tall: STANDARD_PHONE,
};

const MAX_TALL_HEIGHT_PX = 4_000;

/** `cdpSession` must stay attached to `page`, or Chromium drops the safe area insets. */
export async function emulateVariant(
  page: Page,
  cdpSession: CDPSession,
  variantName: VariantName,
): Promise<void> {
  const { width, height, insets } = PHONE_BY_VARIANT[variantName];
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: variantName === 'dark' ? 'dark' : 'light' });
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Adds to the viewport the height that the longest visible scroll view hides. */
export async function expandViewportToContent(page: Page): Promise<void> {
  const overflowHeightsPx = await page.evaluate(() =>
    [...document.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => element.closest('[aria-hidden="true"]') === null)
      .map((element) => element.scrollHeight - element.clientHeight),
  );
  const contentHeightPx = STANDARD_PHONE.height + Math.max(0, ...overflowHeightsPx);
  const height = Math.min(contentHeightPx, MAX_TALL_HEIGHT_PX);
  await page.setViewportSize({ width: STANDARD_PHONE.width, height });
}
