import { caseRecords, completeCase, PROFILE } from '../support/cases.js';
import {
    countTaps,
    drawSignature,
    goToPad,
    logoFile,
    photoFiles,
    pickFiles,
    printShared,
    tapAndType,
} from './caseSteps.js';
import { button, expect, field, openApp, openTab, shown, test } from './fixtures.js';

const DESCRIPTION = 'lastre di eternit dal tetto del capannone';
const choice = (page, role, name) => page.getByRole(role, { name, exact: true });

async function fillIn(page, textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await field(page, new RegExp(`^${label}`)).fill(text);
}

test('acceptance check 9: from a description to a signed sheet with logo and photos', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Impostazioni');
    await button(page, /Profilo aziendale/).click();
    await fillIn(page, { 'Ragione sociale': PROFILE.name, 'Indirizzo e recapiti': PROFILE.details });
    await pickFiles(page, 'Scegli il logo', await logoFile(page));
    await expect(button(page, 'Cambia')).toBeVisible();
    await button(page, 'Indietro').click();

    await openTab(page, 'Catalogo');
    await button(page, /Classificatore/).click();
    await field(page, 'Descrivi il rifiuto').fill(DESCRIPTION);
    await choice(page, 'radio', 'Solido').click();
    await button(page, 'Proponi un codice').click();
    await button(page, 'Usa in una pratica').click();

    await expect(button(page, /^Codice EER.*17 06 05\*/)).toBeVisible();
    await expect(field(page, 'Descrizione del rifiuto')).toHaveValue(DESCRIPTION);
    await choice(page, 'checkbox', 'HP7 Cancerogeno').click();
    await pickFiles(page, 'Galleria', await photoFiles(page, 2));
    await button(page, /^Aspetto e confezionamento/).click();
    const { client, job, site, destinationFacility } = completeCase();
    await fillIn(page, {
        Cliente: client,
        Commessa: job,
        'Luogo di produzione': site,
        'Processo di origine': 'Rimozione della copertura in cemento-amianto, previo incapsulamento delle lastre.',
        Quantità: '2400',
        'Impianto di destinazione': destinationFacility,
        'Nota sulla classificazione': 'Origine nota del manufatto',
        Aspetto: 'Lastre ondulate grigie, inodori',
        Confezionamento: 'Bancali avvolti in doppio telo',
        'Didascalia della foto 1': 'Lastre rimosse, lato nord',
        'Didascalia della foto 2': 'Bancale pronto per il carico',
    });
    await goToPad(page);

    await fillIn(page, { 'Nome e cognome': PROFILE.signerName, Qualifica: PROFILE.signerRole });
    await button(page, 'Salva la firma').click();
    await expect(shown(page, 'Firma nel riquadro prima di salvare.')).toBeVisible();
    await drawSignature(page);
    await button(page, 'Salva la firma').click();

    const sheet = await printShared(page, () => button(page, 'Condividi la scheda').click(), 'test-results/sheet.pdf');
    for (const text of [PROFILE.name, '17 06 05*', DESCRIPTION, 'Solido', 'HP7 Cancerogeno', PROFILE.signerName]) {
        expect(sheet.text).toContain(text);
    }
    expect(sheet.html).toMatch(/<header[^>]*><img class="logo" alt="" src="data:image\/png/);
    expect(sheet.html).toContain('<svg class="signature"');
    expect(sheet.html.match(/src="data:image\/jpeg/g)).toHaveLength(2);
    expect(sheet.pages).toBe(2);
    await expect(shown(page, 'Esportata')).toBeVisible();
});

test('a returning client goes from description to shared sheet in 13 taps, offline', async ({ page, context }) => {
    const earlier = completeCase();
    await openApp(page, { records: { profile: PROFILE, ...caseRecords(earlier) } });
    await context.setOffline(true);
    const taps = await countTaps(page);

    await button(page, /Classificatore/).click();
    await tapAndType(field(page, 'Descrivi il rifiuto'), DESCRIPTION);
    await button(page, 'Proponi un codice').click();
    await button(page, 'Usa in una pratica').click();
    await choice(page, 'radio', 'Solido').click();
    for (const known of [earlier.job, earlier.destinationFacility]) await button(page, known).click();
    await tapAndType(field(page, 'Quantità'), '850');
    await choice(page, 'checkbox', 'HP7 Cancerogeno').click();
    await expect(button(page, 'Rivedi e firma')).toBeInViewport();
    await goToPad(page);
    await drawSignature(page);
    await button(page, 'Salva la firma').click();
    const sheet = await printShared(page, () => button(page, 'Condividi la scheda').click());

    for (const text of [earlier.client, earlier.site, '850 kg', PROFILE.signerRole]) expect(sheet.text).toContain(text);
    expect(sheet.pages).toBe(1);
    expect(await taps()).toBe(13);
});
