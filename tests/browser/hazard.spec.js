import { AxeBuilder } from '@axe-core/playwright';
import { button, expect, field, openApp, openTab, shown, test } from './fixtures.js';

async function openTool(page, name) {
    await openApp(page);
    await openTab(page, 'Strumenti');
    await button(page, name).click();
}

async function expectAccessible(page) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

test('acceptance check 6: a report typed from the keyboard triggers HP10 at 0,3 % of lead', async ({ page }) => {
    await openTool(page, /^Valutazione HP/);
    await button(page, 'Aggiungi sostanze').click();
    await field(page, 'Nome, simbolo o CAS').click();
    await page.keyboard.type('toluene\npiombo\nbenzo(a)pirene\n', { delay: 20 });
    await button(page, 'Fatto (3)').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await field(page, 'Concentrazione: Benzo[a]pirene').fill('0,1');
    const lead = field(page, 'Concentrazione: Piombo');
    await field(page, 'Concentrazione: Toluene').fill('<0,5');
    await field(page, 'Concentrazione: Toluene').press('Enter');
    await expect(lead).toBeFocused();

    await lead.fill('0,2 %');
    await expect(page.getByTestId('HP10')).toContainText('Non attribuita');
    await lead.fill('0,3');
    await expect(page.getByTestId('HP10')).toContainText(/Attribuita.*singola sostanza/);
    await expectAccessible(page);
});

test('acceptance check 7: a used oil may not be mixed with concrete', async ({ page }) => {
    await openTool(page, /^Verifica miscelazione/);
    for (const [side, code] of [
        [/^Primo rifiuto/, '13 02 05'],
        [/^Secondo rifiuto/, '17 01 01'],
    ]) {
        await button(page, side).click();
        const sheet = page.getByRole('dialog', { name: side });
        await sheet.getByRole('textbox').fill(code);
        await button(sheet, code).click();
    }
    await expect(shown(page, /^Vietata$/)).toBeVisible();
    await expect(shown(page, 'Divieto assoluto: oli usati')).toBeVisible();
    await expectAccessible(page);
});
