import { caseRecords, PROFILE } from '../support/cases.js';
import { printSamples } from '../support/printSamples.js';
import { soilCase } from '../support/soil.js';
import { drawSignature, goToPad, pickFiles, printHtml, printShared } from './caseSteps.js';
import { button, expect, openApp, openTab, test } from './fixtures.js';

test('soil with a report on dry matter prints its sheet and its technical report', async ({ page }) => {
    await openApp(page, { records: { profile: PROFILE, ...caseRecords(soilCase()) } });
    await openTab(page, 'Pratiche');
    await button(page, /Bozza/).click();
    await button(page, 'Completa e firma').click();
    await button(page, /^Allegati/).click();
    const buffer = Buffer.from('%PDF-1.4\n%%EOF\n');
    await pickFiles(page, 'Allega un rapporto di prova', { name: 'RdP 0412.pdf', mimeType: 'application/pdf', buffer });
    await button(page, 'Rimuovi RdP 0412.pdf').waitFor();
    await goToPad(page);
    await drawSignature(page);
    await button(page, 'Salva la firma').click();

    const share = (name) => () => button(page, name).click();
    const sheet = await printShared(page, share('Condividi la scheda'), 'test-results/soil-sheet.pdf');
    expect(sheet.text).toContain('Non superato: Policlorobifenili (PCB)');
    expect(sheet.text).toContain('Rapporto di prova: RdP 0412.pdf');
    expect(sheet.pages).toBe(2);

    await button(page, /^Esporta$/).click();
    const report = await printShared(page, share(/^Relazione/), 'test-results/soil-report.pdf');
    expect(report.text).toMatch(/Amianto\nCAS 1332-21-4\n<100 mg\/kg s\.s\./);
    expect(report.text).toContain('Il rifiuto è classificato come non pericoloso, con il codice EER 17 05 04');
});

test('Chromium breaks the pages where the app did', async ({ page }) => {
    for (const [name, { html, identities }] of Object.entries(printSamples())) {
        expect((await printHtml(page, html)).pages, name).toBe(identities.length);
    }
});
