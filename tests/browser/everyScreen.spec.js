import { AxeBuilder } from '@axe-core/playwright';
import { i18n, translatorFor } from '../../locales/index.js';
import { ROUTES } from '../../navigation/routes.js';
import { assessmentOf, caseRecords, completeCase, PROFILE, SIGNING } from '../support/cases.js';
import { button, expect, field, openApp, openTab, TABLET, test } from './fixtures.js';

const VIEWS = [
    { name: 'small phone', language: 'it', viewport: { width: 320, height: 640 } },
    { name: 'small phone', language: 'en', viewport: { width: 320, height: 640 } },
    { name: 'tablet', language: 'it', viewport: TABLET },
];

const CASE = completeCase();
const SIGNED = completeCase({
    code: '170503',
    status: 'signed',
    revisions: [{ ...SIGNING, number: 1, signedAt: CASE.createdAt, path: 'revision.json', imagePaths: [] }],
    assessment: assessmentOf({ Pb: '3500', Ni: '400', benzene: '<0,5', pcb: '2' }),
});

// Its notices and tags show only once a sheet is a year old.
const DUE = completeCase({
    code: '130205',
    client: 'Autofficina Verdi',
    status: 'signed',
    revisions: [{ ...SIGNED.revisions[0], signedAt: '2024-03-06T10:00:00.000Z' }],
});

// The tab, then the steps to each detail screen: a button by its string's key or its text, or a search.
const WAYS = {
    CodeDetail: ['Catalogue', { query: '170503' }, /^17 05 03/],
    ChoiceGuide: ['Catalogue', 'catalogue.guide.title'],
    Classifier: ['Catalogue', 'catalogue.classifier'],
    HpAssessment: ['Tools', 'hazard.title'],
    HLookup: ['Tools', 'hazard.lookup.title'],
    Mixing: ['Tools', 'mixing.title'],
    Converter: ['Tools', 'tools.converter.title'],
    WeightVolume: ['Tools', 'tools.weight.title'],
    Compare: ['Tools', 'tools.compare.title'],
    Labels: ['Tools', 'labels.title'],
    Deadlines: ['Tools', 'storage.title'],
    CaseDetail: ['Cases', /17 06 05/],
    SavedAssessment: ['Cases', /17 05 03/, 'hazard.saved.title'],
    CaseEditor: ['Cases', /17 06 05/, 'cases.detail.continue'],
    Job: ['Cases', /17 06 05/, /^(Tutta la commessa|The whole job)/],
    Review: ['Cases', /17 06 05/, 'cases.detail.continue', 'cases.editor.review'],
    Signature: ['Cases', /17 06 05/, 'cases.detail.continue', 'cases.editor.review', /^(Firma|Sign)$/],
    Export: ['Cases', /17 06 05/, /^(Esporta|Export)$/],
    CompanyProfile: ['Settings', 'settings.company'],
    LawDetail: ['Laws', /152\/2006/],
    Glossary: ['Laws', 'laws.glossary.title'],
    GuidedPaths: ['Laws', 'laws.paths.title'],
    LawAssistant: ['Laws', 'laws.assistant.title'],
    Paywall: ['Settings', 'settings.subscription'],
};

/** Runs in the page. Texts that spill out of their own box or off the screen, sideways scrollers aside. */
function clippedTexts() {
    const scrollsSideways = (node) =>
        node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
        .filter((node) => !node.closest('[aria-hidden=true]') && node.checkVisibility() && node.textContent)
        .filter((node) => {
            const { left, right } = node.getBoundingClientRect();
            const spills = node.scrollWidth > node.clientWidth + 1 && node.clientWidth > 0;
            return spills || ((left < 0 || right > innerWidth + 1) && !scrollsSideways(node));
        })
        .map((node) => node.textContent);
}

const AREAS = Object.keys(i18n.getResourceBundle('it', 'translation'));
const UNTRANSLATED = new RegExp(`\\b(${AREAS.join('|')})\\.[a-z]\\w+|{{|undefined|NaN`);

async function reach(page, route, language) {
    const t = translatorFor(language);
    const [tab, ...steps] = ROUTES[route].icon ? [route] : WAYS[route];
    await openTab(page, t(`common.tabs.${tab}`));
    for (const step of steps) {
        if (step.query) await field(page, t('catalogue.search')).fill(step.query);
        else
            await button(page, typeof step === 'string' ? t(step) : step)
                .first()
                .click();
        // Hovering waits until the screen has stopped sliding.
        await page.getByRole('heading', { level: 1 }).last().hover();
    }
}

for (const { name, language, viewport } of VIEWS) {
    test.describe(`${name}, ${language}`, () => {
        test.use({ viewport });

        for (const route of Object.keys(ROUTES)) {
            test(`${route} is accessible, whole and translated`, async ({ page }) => {
                await openApp(page, { language, records: { profile: PROFILE, ...caseRecords(CASE, SIGNED, DUE) } });
                await reach(page, route, language);
                await page.screenshot({ path: `test-results/screens/${viewport.width}-${language}-${route}.png` });

                const { violations } = await new AxeBuilder({ page }).analyze();
                const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
                expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
                expect(await page.evaluate(clippedTexts)).toEqual([]);
                expect(await page.locator('body').ariaSnapshot()).not.toMatch(UNTRANSLATED);
            });
        }
    });
}

test('turning a tablet, or narrowing it to a phone, keeps what is being typed', async ({ page }) => {
    await page.setViewportSize(TABLET);
    await openApp(page);
    await field(page, 'Cerca codice').fill('vecchia tettoia del pollaio');
    await button(page, 'Chiedi al classificatore').click();
    await field(page, 'Descrivi il rifiuto').fill('lastre di eternit dal tetto');

    for (const viewport of [{ width: 820, height: 1180 }, VIEWS[0].viewport, TABLET]) {
        await page.setViewportSize(viewport);
        await expect(field(page, 'Descrivi il rifiuto')).toHaveValue('lastre di eternit dal tetto');
    }
    await expect(field(page, 'Cerca codice')).toHaveValue('vecchia tettoia del pollaio');
});

test('a link opens its code on the web, and the browser goes back from a screen opened after it', async ({ page }) => {
    await openApp(page, { subscribed: false, path: '/?code=17%2005%2003*' });
    await button(page, 'Usa in una pratica').click();
    await expect(button(page, 'Abbonati')).toBeVisible();

    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Scheda del codice' })).toBeVisible();
    await expect(button(page, /^17 05 04/)).toBeVisible();
});
