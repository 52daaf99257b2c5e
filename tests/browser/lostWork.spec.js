import { withAssessment } from '../../domain/cases/wasteCase.js';
import { encodeRecord } from '../../domain/records.js';
import { assessmentOf, caseRecords, completeCase, PROFILE } from '../support/cases.js';
import { drawSignature, goToPad, signaturePad } from './caseSteps.js';
import { button, expect, field, openApp, openTab, shown, test } from './fixtures.js';

async function openDraft(page) {
    await openTab(page, 'Pratiche');
    await button(page, /Bozza/).click();
    await button(page, 'Completa e firma').click();
}

const withOneDraft = { records: { profile: PROFILE, ...caseRecords(completeCase()) } };

test('of two tabs, the one that is not in use waits, and then shows what the other signed', async ({ page }) => {
    await openApp(page, withOneDraft);
    await openDraft(page);
    const second = await page.context().newPage();
    await second.goto('/');
    await expect(shown(page, "L'app è aperta in un'altra finestra")).toBeVisible();
    await expect(field(page, 'Cliente *')).toHaveCount(0);

    await openDraft(second);
    await goToPad(second);
    await drawSignature(second);
    await button(second, 'Salva la firma').click();
    await expect(shown(second, 'Revisione 1')).toBeVisible();

    await button(page, 'Usala qui').click();
    await openTab(page, 'Pratiche');
    await expect(button(page, /Firmata/)).toBeVisible();
    await expect(button(second, 'Usala qui')).toBeVisible();
});

for (const gap of [0, 150, 300]) {
    test(`two taps ${gap} ms apart are one action`, async ({ page }) => {
        const mouse = await page.context().newCDPSession(page);
        // The taps carry their own times, as a finger's do, so a busy machine cannot move them apart.
        async function doubleTap(name) {
            await page.waitForTimeout(800);
            await button(page, name).first().hover();
            const { x, y, width, height } = await button(page, name).first().boundingBox();
            const tap = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
            const start = Date.now();
            for (const delay of [0, gap]) {
                await page.waitForTimeout(delay);
                for (const type of ['mousePressed', 'mouseReleased']) {
                    await mouse.send('Input.dispatchMouseEvent', { ...tap, type, timestamp: (start + delay) / 1000 });
                }
            }
        }
        await openApp(page, withOneDraft);
        await openTab(page, 'Pratiche');
        await doubleTap(/Bozza/);
        await doubleTap('Duplica');
        await doubleTap('Rivedi e firma');
        await expect(signaturePad(page)).toBeHidden();
        await doubleTap(/^Firma$/);
        await expect(signaturePad(page)).toBeVisible();
        await expect(shown(page, 'Firma nel riquadro prima di salvare.')).toHaveCount(0);
        await drawSignature(page);
        await doubleTap('Salva la firma');
        await expect(shown(page, 'Revisione 1')).toBeVisible();
        await expect(page.locator('#print-frame')).toHaveCount(0);

        await doubleTap('Elimina');
        await expect(shown(page, /^Eliminare la pratica firmata/)).toBeVisible();
        await page.keyboard.press('Escape');
        await doubleTap('Indietro');
        await doubleTap('Indietro');
        await expect(shown(page, '2 pratiche')).toBeVisible();
    });
}

test('5,000 calculated cases fit, persistence is requested, and an unsaved edit holds the tab', async ({ page }) => {
    await page.addInitScript(() => {
        navigator.storage.persist = async () => (window.isPersistenceAsked = true);
    });
    await openApp(page);
    const assessment = assessmentOf({ 'lead-compounds': '3500', 'zinc-oxide': '2100', benzene: '<0,5' });
    await page.evaluate(
        async (text) => {
            const opening = indexedDB.open('waste-records');
            await new Promise((resolve) => (opening.onsuccess = resolve));
            const transaction = opening.result.transaction('records', 'readwrite');
            for (let id = 0; id < 5000; id++) {
                transaction.objectStore('records').put(text.replace('"SAMPLE"', `"${id}"`), `waste:case:${id}`);
            }
            await new Promise((resolve) => (transaction.oncomplete = resolve));
        },
        encodeRecord(withAssessment(completeCase({ id: 'SAMPLE' }), assessment)),
    );
    await openTab(page, 'Pratiche');
    await button(page, 'Nuova pratica').click();
    await field(page, 'Cliente *').fill('Ultimo cliente');
    await page.waitForFunction(() => window.isPersistenceAsked);

    await page.reload();
    await openTab(page, 'Pratiche');
    await expect(shown(page, /^5\.?001 pratiche/)).toBeVisible();

    await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('Full', 'QuotaExceededError');
        };
    });
    await button(page, 'Nuova pratica').click();
    await field(page, 'Cliente *').fill('Non salvato');
    await expect(shown(page, /non sono state salvate/).last()).toBeVisible();
    const [question] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
    expect(question.type()).toBe('beforeunload');
    await question.accept();
});
