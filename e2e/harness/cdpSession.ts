import type { CDPSession, Page } from 'playwright-core';

const sessionsByPage = new WeakMap<Page, CDPSession>();

/** One DevTools session per page, because an emulation override belongs to the session that set it. */
export async function getCdpSession(page: Page): Promise<CDPSession> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  return session;
}
