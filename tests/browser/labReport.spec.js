import { caseRecords, completeCase, PROFILE } from '../support/cases.js';
import { SOIL_HEADINGS, SOIL_ROWS, SOIL_TITLE } from '../support/soilReport.js';
import { drawSignature, goToPad, pickFiles, printShared } from './caseSteps.js';
import { button, expect, openApp, openTab, shown, test } from './fixtures.js';

const soilCase = () =>
    completeCase({ code: '170503', description: 'Terra di scavo', declaredHps: [], originProcess: 'Scavo' });

async function pdfOf(page, html) {
    const printer = await page.context().newPage();
    await printer.setContent(html);
    const buffer = await printer.pdf({ format: 'A4', margin: { top: 40, bottom: 40, left: 40, right: 40 } });
    await printer.close();
    return { name: 'rapporto.pdf', mimeType: 'application/pdf', buffer };
}

function soilHtml() {
    const row = (cells) => `<tr>${cells.map((cell) => `<td>${cell.replace('<', '&lt;')}</td>`).join('')}</tr>`;
    return `<style>td { padding: 3px 8px; font: 11px sans-serif }</style><h3>${SOIL_TITLE}</h3>
        <table><thead>${row(SOIL_HEADINGS)}</thead>${SOIL_ROWS.map(row).join('')}</table>`;
}

async function openCase(page) {
    await openApp(page, { records: { profile: PROFILE, ...caseRecords(soilCase()) } });
    await openTab(page, 'Pratiche');
    await button(page, /Officina Rossi/).click();
}

test('a 60-line PDF report gives a saved verdict in 5 taps, and then a signed sheet', async ({ page }) => {
    const report = await pdfOf(page, soilHtml());
    await openCase(page);

    await button(page, 'Calcolo HP').click();
    // Two taps: the button, and the file in the system's picker.
    await pickFiles(page, 'Apri rapporto', report);
    await expect(shown(page, 'rapporto.pdf · n. 26/0412 · 14/12/2026')).toBeVisible();
    await page.screenshot({ path: 'test-results/screens/report-review.png' });
    await button(page, 'Usa 60 risultati').click();
    await button(page, 'Salva nella pratica').click();

    await expect(button(page, 'Apri la pratica')).toBeVisible();
    await expect(page.getByTestId('verdict')).toContainText(/HP10.*Piombo.*HP14.*conferma il codice 17.05.03\*/i);
    await page.screenshot({ path: 'test-results/screens/report-verdict.png' });
    await button(page, 'Apri la pratica').click();

    await button(page, 'Completa e firma').click();
    await goToPad(page);
    await drawSignature(page);
    await button(page, 'Salva la firma').click();
    const sheet = await printShared(page, () => button(page, 'Condividi la scheda').click());
    for (const text of ['17 05 03*', 'HP10', 'HP14', '26/0412', '14/12/2026']) expect(sheet.text).toContain(text);
});

test('a scanned report is refused, with its cause', async ({ page }) => {
    const scan = await pdfOf(page, '<div style="border: 200px solid grey"></div>');
    await openCase(page);
    await button(page, 'Calcolo HP').click();
    await pickFiles(page, 'Apri rapporto', scan);
    await expect(page.getByRole('alert')).toContainText('scansione');
});
