import type { Page } from '@playwright/test';

const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type PhoneSize = keyof typeof PHONES;

export async function emulatePhone(page: Page, phoneSize: PhoneSize): Promise<void> {
  const { viewport, insets } = PHONES[phoneSize];
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
