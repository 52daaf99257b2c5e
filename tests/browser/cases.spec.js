import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { withAssessment } from '../../domain/cases/wasteCase.js';
import { assessmentOf, caseRecords, completeCase, PROFILE } from '../support/cases.js';
import { drawSignature, goToPad, photoFiles, pickFiles, printShared, signaturePad } from './caseSteps.js';
import { button, expect, field, openApp, openTab, PHONE, shown, TABLET, test } from './fixtures.js';

const AWKWARD = 'Piombo <LOQ; "virgolette" & <b>grassetto</b>\n=1+1 è testo. ';
const longText =
    AWKWARD +
    'Demolizione selettiva con cernita a terra e bagnatura delle polveri. '.repeat(29).slice(0, 2000 - AWKWARD.length);

const awkwardCase = () =>
    withAssessment(
        completeCase({
            code: '170503',
            client: 'Società Cooperativa "Bonifiche & Scavi dell\'Alta Valle" <in liquidazione> '.repeat(2),
            description: longText,
            originProcess: longText,
            hazardBasis: longText,
            notes: 'X'.repeat(2000),
            treatment: longText,
            testReport: '12/2027',
            testReportDate: '2027-01-04',
            laboratory: 'Laboratorio Esempio',
            declaredHps: [],
            classification: {
                text: 'terra di scavo con piombo',
                code: '170504',
                confidence: 'medium',
                reasoning: { it: 'Hanno pesato «terra» e «scavo».', en: '“terra” and “scavo” weighed most.' },
            },
        }),
        assessmentOf({ 'lead-compounds': '3500', 'zinc-oxide': '2100', benzene: '<0,5' }),
    );

async function openOnlyCase(page, record) {
    await openApp(page, { records: { profile: PROFILE, ...caseRecords(record) } });
    await openTab(page, 'Pratiche');
    await button(page, /Bozza/).click();
}

test('a case with awkward text and 12 photos prints whole', async ({ page }) => {
    await openOnlyCase(page, awkwardCase());
    await button(page, 'Completa e firma').click();
    await pickFiles(page, 'Galleria', await photoFiles(page, 12));
    await field(page, 'Didascalia della foto 12').fill(AWKWARD.repeat(3), { timeout: 90_000 });
    await goToPad(page);
    await drawSignature(page);
    await button(page, 'Salva la firma').click();

    const share = (name) => () => button(page, name).click();
    const sheet = await printShared(page, share('Condividi la scheda'), 'test-results/awkward.pdf');
    expect(sheet.text).toContain(AWKWARD.trim());
    expect(sheet.html.match(/<img alt="Foto \d+" src="data:image\/jpeg/g)).toHaveLength(12);
    expect(sheet.pages).toBeLessThanOrEqual(6);

    await button(page, /^Esporta$/).click();
    await page.getByRole('radio', { name: 'Inglese' }).click();
    const report = await printShared(page, share(/Relazione della pratica/), 'test-results/report.pdf');
    expect(report.text).toContain('<0.5 mg/kg');
    expect(report.text).not.toContain('weighed most');
});

test('an unsigned sheet is marked as a draft and leaves the case a draft', async ({ page }) => {
    await openOnlyCase(page, awkwardCase());
    await button(page, /^Esporta$/).click();
    const share = () => button(page, /Scheda di caratterizzazione/).click();
    const draft = await printShared(page, share, 'test-results/draft.pdf');
    expect(draft.text).toContain('BOZZA NON FIRMATA');
    await button(page, 'Indietro').click();
    await expect(button(page, 'Completa e firma')).toBeVisible();
});

test('acceptance check 10: the CSV holds only the rows of the filtered client', async ({ page }) => {
    const cases = [
        completeCase({ client: '=1+1', notes: 'Prima riga; "citata"\n=2+2', quantity: '1.250,5' }),
        completeCase({ client: '=1+1 ', job: 'Pulizia più urgente', producerTaxCode: '01234567890' }),
        completeCase({ client: 'Edil Bianchi' }),
    ];
    await openApp(page, { records: caseRecords(...cases) });
    await openTab(page, 'Pratiche');
    await page.getByRole('radio', { name: '=1+1' }).click();
    await button(page, 'Esporta CSV').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, /Archivio CSV/).click()]);
    await download.saveAs('test-results/archive.csv');

    const bytes = await readFile('test-results/archive.csv');
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    const { data } = Papa.parse(bytes.toString(), { delimiter: ';', header: true, skipEmptyLines: true });
    expect(data.map((row) => row.Cliente)).toEqual(["'=1+1", "'=1+1"]);
    expect(data).toContainEqual(expect.objectContaining({ 'Quantità stimata': '1250,5', Note: cases[0].notes }));
});

test('acceptance check 8: a refused Sign brings the missing destination into view', async ({ page }) => {
    await openOnlyCase(page, completeCase({ destinationFacility: '' }));
    await button(page, 'Completa e firma').click();
    await button(page, 'Rivedi e firma').click();
    await expect(shown(page, "Indica l'impianto di destinazione.")).toBeInViewport({ ratio: 1 });
    await expect(signaturePad(page)).toBeHidden();
});

test('a draft and its photo survive a reload, and a file that is no picture is refused', async ({ page }) => {
    await page.setViewportSize(TABLET);
    await openApp(page);
    await openTab(page, 'Pratiche');
    await button(page, 'Nuova pratica').click();
    await field(page, 'Cliente').pressSequentially('Officina Rossi');
    const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
    await pickFiles(page, 'Galleria', [broken, ...(await photoFiles(page, 1))]);
    await expect(shown(page, /Non è stato possibile aggiungere un'immagine/)).toBeVisible();

    await page.reload();
    await openTab(page, 'Pratiche');
    await button(page, /Officina Rossi.*Bozza/).click();
    await expect(page.getByRole('img', { name: 'Foto 1' }).first()).toBeAttached();
    await expect(shown(page, 'Immagine non trovata')).toBeHidden();
});

test('turning the screen keeps the shape of the signature', async ({ page }) => {
    await openOnlyCase(page, completeCase());
    await button(page, 'Completa e firma').click();
    await goToPad(page);
    await drawSignature(page);
    const ink = signaturePad(page).locator('path');
    const upright = await ink.getAttribute('d');
    const proportions = () => ink.evaluate((path) => path.getBBox().width / path.getBBox().height);
    const before = await proportions();

    await page.setViewportSize({ width: PHONE.height, height: PHONE.width });
    await expect(ink).not.toHaveAttribute('d', upright);
    await expect(ink).toBeInViewport({ ratio: 1 });
    expect(await proportions()).toBeCloseTo(before, 1);
    await page.setViewportSize(PHONE);
    await expect(ink).toHaveAttribute('d', upright);
});
