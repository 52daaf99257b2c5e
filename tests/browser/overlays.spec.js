import { button, expect, field, openApp, openTab, test } from './fixtures.js';

test('a question covers its sheet, and Escape or the backdrop closes only the top one', async ({ page }) => {
    await openApp(page, { language: 'en' });
    await openTab(page, 'Tools');
    await button(page, /Deadlines/i).click();
    await button(page, 'Add an area').click();
    await field(page, 'Area name').fill('Yard');

    await page.keyboard.press('Escape');
    await button(page, 'Discard').click({ trial: true });
    await page.keyboard.press('Escape');
    await expect(button(page, 'Discard')).toBeHidden();
    await expect(field(page, 'Area name')).toHaveValue('Yard');

    await page.mouse.click(200, 8);
    await button(page, 'Discard').click();
    await expect(field(page, 'Area name')).toBeHidden();
});
