import { issueRevision } from '../../domain/documents/issue.js';
import { caseRecords, completeCase, PROFILE, SIGNING } from '../support/cases.js';
import { drawSignature } from './caseSteps.js';
import { button, expect, field, openApp, openTab, PHONE, shown, TABLET, test } from './fixtures.js';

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

test('a list comes back to the same row after another tab, and after a rotation', async ({ page }) => {
    await openApp(page);
    await field(page, /^Cerca/).fill('fanghi');
    const row = button(page, /^02 02 04/).first();
    await expect(async () => {
        await page.mouse.move(400, 600);
        await page.mouse.wheel(0, 300);
        await expect(button(page, /^02 07 05/).first()).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
    await row.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await page.waitForTimeout(300);
    const expectRowFirst = async () => {
        await expect(row).toBeInViewport({ ratio: 0.9 });
        await expect(button(page, /^02 01 01/)).not.toBeInViewport();
    };

    await openTab(page, 'Norme');
    await openTab(page, 'Catalogo');
    await expectRowFirst();
    await page.setViewportSize(PHONE);
    await expectRowFirst();
});

const THEN = new Date(2024, 2, 6, 10);
const signedThen = (changes) => issueRevision(completeCase(changes, THEN), PROFILE, SIGNING, THEN).wasteCase;
const ARCHIVE = caseRecords(
    signedThen(),
    { ...signedThen({ job: 'Tettoia' }), isDiscontinued: true, isConflictCopy: true },
    completeCase({ client: 'Edil Bianchi' }),
);

for (const [subscribed, viewport] of [
    [true, TABLET],
    [false, { width: TABLET.height, height: TABLET.width }],
]) {
    test(`a due sheet is renewed from the list beside it, ${subscribed ? 'with' : 'without'} a subscription`, async ({
        page,
    }) => {
        await page.setViewportSize(viewport);
        await openApp(page, { subscribed, records: { profile: PROFILE, ...ARCHIVE } });
        await openTab(page, 'Pratiche');
        await button(page, 'Solo queste').click();
        await button(page, /17 06 05/).click();
        await expect(shown(page, 'Scheda da rivedere entro il 06/03/2025')).toBeVisible();

        await button(page, /^Rinnova/)
            .first()
            .click();
        if (!subscribed) await button(page, 'Abbonati').click();
        await field(page, 'Quantità').fill('900');
        await button(page, /^Rivedi e firma/).click();
        await button(page, /^Firma$/).click();
        await drawSignature(page);
        await button(page, 'Salva la firma').click();
        await expect(shown(page, '4 pratiche')).toBeVisible();
        await expect(shown(page, /revisione annuale/)).toBeHidden();
    });
}
