import { caseRecords, completeCase, PROFILE } from '../support/cases.js';
import { drawSignature, goToPad, photoFiles, pickFiles, printShared } from './caseSteps.js';
import { button, expect, openApp, openTab, shown, test } from './fixtures.js';

const BACKUP = 'test-results/backup.zip';

const printSheet = (page, path) => printShared(page, () => button(page, 'Condividi la scheda').click(), path);

async function startBackup(page) {
    await button(page, 'Crea un backup').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Salva il backup').click()]);
    return download;
}

test('a signed case with two photos moves to a fresh browser, and prints the same sheet', async ({ page, browser }) => {
    await openApp(page, { records: { profile: PROFILE, ...caseRecords(completeCase()) } });
    await openTab(page, 'Pratiche');
    await button(page, /Bozza/).click();
    await button(page, 'Completa e firma').click();
    await pickFiles(page, 'Galleria', await photoFiles(page, 2));
    await expect(shown(page, 'Foto (2 di 30)')).toBeVisible();
    await goToPad(page);
    await drawSignature(page);
    await button(page, 'Salva la firma').click();
    const original = await printSheet(page, 'test-results/backup-original.pdf');

    await button(page, 'Indietro').click();
    await expect(shown(page, /non è in nessun backup/)).toBeVisible();
    await button(page, 'Crea un backup').hover();
    await page.screenshot({ path: 'test-results/screens/backup-notice.png' });
    await (await startBackup(page)).cancel();
    await button(page, 'Annulla').click();
    await expect(shown(page, /non è in nessun backup/)).toBeVisible();
    await (await startBackup(page)).saveAs(BACKUP);
    await button(page, 'Sì, è salvato').click();
    await button(page, 'Chiudi').click();
    await expect(shown(page, /non è in nessun backup/)).toHaveCount(0);

    const fresh = await (await browser.newContext()).newPage();
    await openApp(fresh, { subscribed: false });
    await openTab(fresh, 'Impostazioni');
    await pickFiles(fresh, /Ripristina da un backup/, BACKUP);
    await expect(shown(fresh, /1 pratica da aggiungere/)).toBeVisible();
    await button(fresh, /^Ripristina$/).hover();
    await fresh.screenshot({ path: 'test-results/screens/backup-preview.png' });
    await button(fresh, /^Ripristina$/).click();
    await expect(shown(fresh, 'Backup ripristinato')).toBeVisible();
    await fresh.screenshot({ path: 'test-results/screens/backup-settings.png' });
    await openTab(fresh, 'Pratiche');
    await button(fresh, /Esportata/).click();
    const restored = await printSheet(fresh, 'test-results/backup-restored.pdf');
    expect(restored.html).toBe(original.html);
    expect(restored.html.match(/<img alt="Foto \d+" src="data:image\/jpeg/g)).toHaveLength(2);
    await fresh.context().close();
});
