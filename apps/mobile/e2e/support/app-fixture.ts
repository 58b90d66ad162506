import { test as baseTest, expect } from '@playwright/test';

/** A Tuesday morning. */
const DEFAULT_NOW = '2027-01-12T09:00:00Z';

/** An iPhone's status bar and home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

function createAppDriver(page) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const getField = (label) => getControl('textbox', label);
  return {
    /** `launchParameters` are the dev entry's `seed` and `tier`. */
    async openPath(pathname, { now = DEFAULT_NOW, ...launchParameters } = {}) {
      await page.clock.setSystemTime(new Date(now));
      const separator = pathname.includes('?') ? '&' : '?';
      await page.goto(`${pathname}${separator}${new URLSearchParams(launchParameters)}`);
    },
    /** Moves the clock and returns the app to the foreground. */
    async setTime(now) {
      await page.clock.setSystemTime(new Date(now));
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
    /** Does what the dev panel does. `changes` is a partial `DevSettings`. */
    changeDevSettings: (changes) =>
      page.evaluate((state) => {
        const key = 'firsthand-dev-settings';
        const stored = JSON.parse(localStorage.getItem(key)) ?? { version: 0 };
        localStorage.setItem(
          key,
          JSON.stringify({ ...stored, state: { ...stored.state, ...state } }),
        );
        window.dispatchEvent(new Event('storage'));
      }, changes),
    getControl,
    getField,
    /** Screens lower in the stack stay in the document, so only visible text is matched. */
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tapButton: (name) => getControl('button', name).tap(),
    tapRadio: (name) => getControl('radio', name).tap(),
    tapTab: (name) => getControl('tab', name).tap(),
    fillField: (label, text) => getField(label).fill(text),
  };
}

export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Against Metro, this keeps Fast Refresh from reloading the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await provideFixture(createAppDriver(page));

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
