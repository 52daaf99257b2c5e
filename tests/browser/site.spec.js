import { dayOf } from '../../domain/dates.js';
import { issueRevision } from '../../domain/documents/issue.js';
import { caseRecords, completeCase, PROFILE, SIGNING } from '../support/cases.js';
import { countTaps, drawSignature, printShared, tapAndType } from './caseSteps.js';
import { button, expect, field, openApp, openTab, shown, test } from './fixtures.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The list draws its cards as they come near. */
async function wasteCard(page, number) {
    const card = page.getByRole('group', { name: `Rifiuto ${number}`, exact: true });
    await card.scrollIntoViewIfNeeded();
    return card;
}

async function signAndShare(page, count, path) {
    await button(page, `Rivedi e firma · pronte ${count} su ${count}`).click();
    await button(page, `Firma ${count} schede`).click();
    await drawSignature(page);
    await button(page, 'Salva la firma').click();
    return printShared(page, () => button(page, `Condividi ${count} schede in un PDF`).click(), path);
}

test('ten sheets, half of them with a report, are renewed in 30 taps', async ({ page }) => {
    const then = new Date(Date.now() - 370 * DAY_MS);
    const report = { bases: ['analysis'], testReport: 'OLD/1', testReportDate: dayOf(then) };
    const sheets = Array.from({ length: 10 }, (_, index) => {
        const draft = completeCase({ client: `Cliente ${index}`, ...(index % 2 && report) }, then);
        return issueRevision(draft, PROFILE, SIGNING, then).wasteCase;
    });
    await openApp(page, { records: { profile: PROFILE, ...caseRecords(...sheets) } });
    const taps = await countTaps(page);

    await openTab(page, 'Pratiche');
    await button(page, 'Rinnova le 10').click();
    for (let number = 1; number <= 10; number++) {
        const card = await wasteCard(page, number);
        await tapAndType(field(card, 'Quantità'), `${number}00`);
        if ((await field(card, 'Rapporto di prova').count()) === 0) continue;
        await tapAndType(field(card, 'Rapporto di prova'), `NEW/${number}`);
        await card.getByLabel('Data del rapporto').click({ position: { x: 20, y: 20 } });
        await card.getByLabel('Data del rapporto').fill(dayOf(Date.now() - DAY_MS));
    }
    const { text } = await signAndShare(page, 10);

    expect(text.match(/NEW\/\d+/g)).toHaveLength(5);
    expect(text).not.toMatch(/OLD|2\.?400 kg/);
    test.info().annotations.push({ type: 'taps', description: `${await taps()}` });
    expect(await taps()).toBeLessThanOrEqual(30);
    await button(page, 'Indietro').click();
    await expect(shown(page, /revisione annuale/)).toBeHidden();
});
