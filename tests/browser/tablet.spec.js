import { button, expect, field, openApp, openTab, PHONE, TABLET, test } from './fixtures.js';

test.use({ viewport: TABLET });

test('a tab that is visited again takes taps', async ({ page }) => {
    await openApp(page);
    for (const tab of ['Strumenti', 'Pratiche', 'Norme', 'Strumenti']) await openTab(page, tab);
    await button(page, /^Confronto codici/).click({ timeout: 5000 });
    await expect(button(page, 'Indietro')).toBeVisible();
});

test('a list keeps its place through Back and a rotation, and a new search starts at the top', async ({ page }) => {
    await openApp(page);
    await field(page, /^Cerca/).fill('17');
    const row = button(page, /^17 05 04/).first();
    await expect(async () => {
        await page.mouse.move(400, 600);
        await page.mouse.wheel(0, 300);
        await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [50] });
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await row.click();

    await button(page, /^Confronta/).click();
    await button(page, 'Indietro').click();
    await expect(row).toBeInViewport();

    await button(page, 'Indietro').click();
    await page.setViewportSize(PHONE);
    await expect(row).toBeInViewport();

    await field(page, /^Cerca/).fill('16');
    await expect(button(page, /^16 01 03/)).toBeInViewport();
});
