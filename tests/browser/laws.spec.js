import { AxeBuilder } from '@axe-core/playwright';
import { button, expect, field, openApp, openTab, PHONE, shown, TABLET, test } from './fixtures.js';

async function openLaws(page, name) {
    await openApp(page);
    await openTab(page, 'Norme');
    await button(page, name).click();
}

// Polled, because the screen underneath stays in the page until the slide has ended.
const expectAccessible = (page) =>
    expect
        .poll(async () => {
            const { violations } = await new AxeBuilder({ page }).analyze();
            return violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        })
        .toEqual([]);

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
    test.describe(`on a ${device}`, () => {
        test.use({ viewport });

        test("the assistant's citation brings its article into view", async ({ page }) => {
            await openLaws(page, /^Assistente normativo/);
            await field(page, 'La tua domanda').fill('multa per trasporto senza formulario');
            await page.keyboard.press('Enter');
            await expectAccessible(page);
            await button(page, /258/).click();

            await expect(page.getByRole('heading', { name: 'Sanzioni: formulario' })).toBeInViewport();
            await expect(shown(page, 'Citato')).toBeInViewport();
            await expectAccessible(page);
        });

        test('a guided path ends in an outcome with its articles', async ({ page }) => {
            await openLaws(page, /^Percorsi guidati/);
            await button(page, /^Voce a specchio/).click();
            for (const answer of [/^Sì$/, /^No$/, /^No$/, /^No$/]) await button(page, answer).click();

            await expect(page.getByRole('heading', { name: 'Pericoloso, per precauzione' })).toBeInViewport();
            await expect(button(page, /C-489\/17 · Dispositivo/)).toBeVisible();
            await expectAccessible(page);
        });
    });
}

test('acceptance check 11: a law link opens a new tab, and offline shows its message', async ({ page, context }) => {
    await page.addInitScript(() => {
        window.opened = [];
        window.open = (url) => window.opened.push(url);
    });
    await openLaws(page, /^D.Lgs. 152\/2006/);
    await button(page, 'Apri il testo ufficiale').click();
    await expect.poll(() => page.evaluate(() => window.opened)).toEqual([expect.stringContaining('normattiva.it')]);

    await context.setOffline(true);
    await button(page, 'Apri il testo ufficiale').click();
    await expect(shown(page, 'Il link richiede una connessione')).toBeVisible();
    expect(await page.evaluate(() => window.opened)).toHaveLength(1);
});
