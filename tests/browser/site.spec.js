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

// The words in the note, the code, and the quantity in tonnes.
const DEMOLITION = [
    ['calcestruzzo delle fondazioni', '17 01 01', '120'],
    ['mattoni', '17 01 02', '45'],
    ['lastre di eternit del tetto', '17 06 05*', '2,4'],
    ['travi in acciaio', '17 04 05', '8'],
    ['travi di legno', '17 02 01', '3,5'],
    ['vetro delle finestre', '17 02 02', '0,8'],
    ['cartongesso', '17 08 02', '1,2'],
    ['infissi in PVC', '17 02 03', '0,6'],
];

test("a new client's eight demolition wastes go from one note to eight signed sheets in 60 taps", async ({ page }) => {
    await openApp(page, { records: { profile: PROFILE } });
    const taps = await countTaps(page);

    await button(page, /Classificatore/).click();
    const note = `Demolizione di un capannone: ${DEMOLITION.map(([words]) => words).join(', ')}`;
    await tapAndType(field(page, 'Descrivi il rifiuto'), note);
    await button(page, 'Proponi un codice').click();
    await button(page, /^Crea 8/).click();

    await tapAndType(field(page, 'Cliente'), 'Edil Esempio S.r.l.');
    await tapAndType(field(page, 'Commessa'), 'Demolizione ex officina');
    await tapAndType(field(page, 'Luogo di produzione'), 'Via del Lavoro 8, Rezzato (BS)');
    await tapAndType(field(page, 'Processo di origine'), 'Demolizione selettiva di un capannone a uso magazzino.');
    await button(page, /^Produttore/).click();
    await tapAndType(field(page, 'Codice fiscale'), '00000000000');

    for (const [index, [, code, tonnes]] of DEMOLITION.entries()) {
        const card = await wasteCard(page, index + 1);
        const choose = (role, name) => card.getByRole(role, { name, exact: true }).click();
        await expect(card.getByRole('button', { name: code })).toBeVisible();
        await choose('radio', 'Solido');
        await tapAndType(field(card, 'Quantità'), tonnes);
        await choose('radio', 't');
        await choose('checkbox', 'Origine e composizione note');
        if (index === 0) {
            await tapAndType(field(card, 'Impianto'), 'Recuperi Esempio S.r.l., Ghedi (BS)');
            await card.getByRole('button', { name: 'Usa anche per gli altri 7' }).click();
        }
        if (!code.endsWith('*')) continue;
        await field(card, 'Impianto').click();
        await field(card, 'Impianto').fill('Discarica Esempio S.p.A., Montichiari (BS)');
        await choose('checkbox', 'HP7 Cancerogeno');
    }
    const { text, html, pages } = await signAndShare(page, 8, 'test-results/site.pdf');

    for (const [words, code, tonnes] of DEMOLITION) {
        for (const part of [words, code, `${tonnes} t`]) expect(text).toContain(part);
    }
    expect(html.match(/<svg class="signature"/g)).toHaveLength(8);
    expect(pages).toBe(8);
    expect(await taps()).toBe(50);
});

test('ten sheets, each with a new report, are renewed in 30 taps', async ({ page }) => {
    const then = new Date(Date.now() - 370 * DAY_MS);
    const report = { bases: ['analysis'], testReport: 'OLD/1', testReportDate: dayOf(then) };
    const sheets = Array.from({ length: 10 }, (_, index) => {
        const draft = completeCase({ client: `Cliente ${index}`, ...report }, then);
        return issueRevision(draft, PROFILE, SIGNING, then).wasteCase;
    });
    await openApp(page, { records: { profile: PROFILE, ...caseRecords(...sheets) } });
    const taps = await countTaps(page);

    await openTab(page, 'Pratiche');
    await button(page, 'Rinnova le 10').click();
    for (let number = 1; number <= 10; number++) {
        const card = await wasteCard(page, number);
        await tapAndType(field(card, 'Quantità'), `${number}00`);
        // The keyboard's Next key.
        await page.keyboard.press('Enter');
        await expect(field(card, 'Rapporto di prova')).toBeFocused();
        await page.keyboard.type(`NEW/${number}`);
        await card.getByLabel('Data del rapporto').click({ position: { x: 20, y: 20 } });
        await card.getByLabel('Data del rapporto').fill(dayOf(Date.now() - DAY_MS));
    }
    const { text } = await signAndShare(page, 10);

    expect(text.match(/NEW\/\d+/g)).toHaveLength(10);
    expect(text).not.toMatch(/OLD|2\.?400 kg/);
    expect(await taps()).toBe(26);
    await button(page, 'Indietro').click();
    await expect(shown(page, /revisione annuale/)).toBeHidden();
});
