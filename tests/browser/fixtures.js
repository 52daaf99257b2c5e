import { test as base, expect } from '@playwright/test';
import { DOUBLE_TAP_MS } from '../../components/buttons/doubleTap.js';
import { storedPairs } from '../support/stored.js';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Every test fails on a console error, an uncaught exception or a request that leaves the app's own server. */
export const test = base.extend({
    page: async ({ page, baseURL }, run) => {
        const faults = [];
        page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
        page.on('pageerror', (error) => faults.push(error.stack));
        await page.context().route(
            (url) => url.protocol.startsWith('http') && url.origin !== new URL(baseURL).origin,
            (route) => {
                faults.push(`Outside request: ${route.request().url()}`);
                return route.abort();
            },
        );
        await run(page);
        expect(faults).toEqual([]);
    },
});

/** Opens the app on a device in this state. A reload keeps what the app has stored since. */
export async function openApp(page, { language = 'it', subscribed = true, records, path = '/' } = {}) {
    await page.addInitScript((pairs) => {
        // The app moves these into IndexedDB, as it does with the records of format 1.
        if (localStorage.length > 0) return;
        [['seeded', 'yes'], ...pairs].forEach(([key, text]) => localStorage.setItem(key, text));
    }, storedPairs({ language, subscribed, records }));
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
}

let lastTapAt = 0;

/** The app takes two quick taps at one place for a double tap, so tests tap at a person's pace. */
function paced(locator) {
    const click = locator.click.bind(locator);
    locator.first = () => paced(locator.nth(0));
    locator.click = async (options) => {
        await locator.page().waitForTimeout(Math.max(0, lastTapAt + DOUBLE_TAP_MS - Date.now()));
        await click(options);
        lastTapAt = Date.now();
    };
    return locator;
}

/** Screens under the top one stay in the page, hidden from roles, so these find only what the user can reach. */
export const button = (page, name) => paced(page.getByRole('button', { name }));
export const field = (page, name) => page.getByRole('textbox', { name });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
