import { caseRecords, completeCase, PROFILE } from '../support/cases.js';
import { goToPad, logoFile, photoFiles, pickFiles, printShared, signaturePad } from './caseSteps.js';
import { button, expect, field, openApp, openTab, shown, test } from './fixtures.js';

async function openEditor(page, profile = PROFILE) {
    await openApp(page, { records: { profile, ...caseRecords(completeCase()) } });
    await openTab(page, 'Pratiche');
    await button(page, /Bozza/).click();
    await button(page, 'Completa e firma').click();
}

/** Runs in the page. The colour of a picture's top left corner on white paper. */
async function cornerOf(src) {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const pen = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { fillStyle: 'white' });
    pen.fillRect(0, 0, 1, 1);
    pen.drawImage(image, 0, 0);
    return [...pen.getImageData(0, 0, 1, 1).data];
}

test('a transparent PNG prints on white, and a cut JPEG or a text stops no other picture', async ({ page }) => {
    await openEditor(page);
    const [whole] = await photoFiles(page, 1);
    const cut = { ...whole, buffer: whole.buffer.subarray(0, whole.buffer.length / 2) };
    const text = { name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('a note') };
    await pickFiles(page, 'Galleria', [text, await logoFile(page), cut, whole]);
    await expect(shown(page, /immagine è incompleta/)).toBeVisible();
    await button(page, 'Chiudi').click();
    await expect(shown(page, 'Foto (2 di 30)')).toBeVisible();

    await button(page, 'Indietro').click();
    await button(page, /^Esporta$/).click();
    const { html } = await printShared(page, () => button(page, /Scheda di caratterizzazione/).click());
    const [, src] = /alt="Foto 1" src="([^"]+)"/.exec(html);
    expect(await page.evaluate(cornerOf, src)).toEqual([255, 255, 255, 255]);
});

for (const viewport of [
    { width: 360, height: 640 },
    { width: 640, height: 360 },
]) {
    test(`at ${viewport.width}x${viewport.height} the pad shows its fields, declaration and errors`, async ({
        page,
    }) => {
        await page.setViewportSize(viewport);
        await openEditor(page, { ...PROFILE, name: '', signerName: '', signerRole: '' });
        await goToPad(page);
        await button(page, 'Salva la firma').click();
        const texts = ['Indica nome e cognome.', 'Indica la qualifica.', 'Firma nel riquadro prima', /dichiara che/];
        for (const part of [
            field(page, 'Nome e cognome'),
            field(page, 'Qualifica'),
            ...texts.map((one) => shown(page, one)),
        ]) {
            await expect(part).toBeInViewport({ ratio: 0.99 });
        }
        expect((await signaturePad(page).boundingBox()).height).toBeGreaterThan(150);
        await page.screenshot({ path: `test-results/screens/${viewport.width}-pad-errors.png` });
    });
}
