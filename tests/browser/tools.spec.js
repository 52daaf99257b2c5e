import { AxeBuilder } from '@axe-core/playwright';
import { labelDocument } from '../../domain/labels/document.js';
import { areaFrom } from '../support/areas.js';
import { COMPANY, fullestLabel, labelFor } from '../support/labels.js';
import { button, expect, field, openApp, openTab, shown, test } from './fixtures.js';

const PIXELS_PER_MM = 96 / 25.4;

async function openTool(page, name, records) {
    await openApp(page, { records });
    await openTab(page, 'Strumenti');
    await button(page, name).click();
}

test('the converter takes a decimal comma, and what it writes can be edited', async ({ page }) => {
    await openTool(page, /^Convertitore/);
    await field(page, 'Percentuale').pressSequentially('0,57');
    await expect(field(page, 'Parti per milione')).toHaveValue('5700');
    await field(page, 'Parti per milione').press('End');
    await field(page, 'Parti per milione').press('Backspace');
    await expect(field(page, 'Percentuale')).toHaveValue('0,057');
});

test('the browser lists due dates, says that it cannot notify, and asks before losing a form', async ({ page }) => {
    await page.clock.install({ time: '2027-02-01T12:00:00Z' });
    await openTool(page, /^Scadenze/);
    await expect(shown(page, 'Il browser non può inviare promemoria')).toBeVisible();
    await button(page, "Aggiungi un'area").click();
    await field(page, "Nome dell'area").fill('Piazzale nord');
    await page.keyboard.press('Escape');
    await button(page, 'Annulla').click();
    await button(page, 'Salva').click();
    await expect(button(page, /^Piazzale nord/)).toContainText('Scadenza: 01/05/2027');
});

test('the site tools open from the hub and pass axe at 320 px', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const storageAreas = [areaFrom('2027-01-06', { mode: 'volume', totalM3: '31', hazardousM3: '11' })];
    await openTool(page, /^Convertitore/, { storageAreas });
    for (const name of ['Peso e volume', 'Confronto codici', 'Etichette', 'Scadenze del deposito']) {
        await button(page, 'Indietro').click();
        await button(page, new RegExp(`^${name}`)).click();
        await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
        // Until its slide ends, the screen underneath is still drawn.
        await expect(shown(page, 'Classificazione')).toHaveCount(0);
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(
            violations
                .filter(({ impact }) => ['serious', 'critical'].includes(impact))
                .map(({ id, nodes }) => [id, nodes[0].html]),
        ).toEqual([]);
    }
});

const LABELS = {
    'non-hazardous': labelFor('170904'),
    infectious: labelFor('180103', ['HP9'], { sharps: true }),
    'longest words': fullestLabel('Società cooperativa di demolizioni '),
    'widest letters': fullestLabel('W'),
};

for (const [name, draft] of Object.entries(LABELS)) {
    test(`a label is one A4 page with no text cut or overprinted: ${name}`, async ({ page }) => {
        await page.setViewportSize({ width: Math.round(210 * PIXELS_PER_MM), height: 1000 });
        for (const logoPosition of ['top', 'bottom']) {
            const company = { ...COMPANY, name: draft.producer.slice(0, 120), logoPosition };
            await page.setContent(labelDocument(draft, company, 'it').html);
            const pdf = await page.pdf({ preferCSSPageSize: true });
            expect(pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)).toHaveLength(1);

            const boxesOf = (selector) =>
                page.locator(selector).evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
            const [sheet] = await boxesOf('svg');
            // The large "a" has a line box far taller than its ink.
            const boxes = await boxesOf('text:not([font-size="300"]), image, [fill="#ffdd00"]');
            const overlap = (a, b) =>
                Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
                Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
            expect(
                boxes.filter(
                    (box) => box.left < sheet.left - 1 || box.right > sheet.right + 1 || box.bottom > sheet.bottom,
                ),
            ).toEqual([]);
            expect(boxes.filter((box) => boxes.some((other) => other !== box && overlap(box, other)))).toEqual([]);

            const squares = (await boxesOf('[fill="#ffdd00"]')).map(({ width }) => Math.round(width / PIXELS_PER_MM));
            expect(squares).toEqual(name === 'non-hazardous' ? [] : [150]);
        }
    });
}
