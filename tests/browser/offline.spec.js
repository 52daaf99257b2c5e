import { caseRecords, completeCase, PROFILE } from '../support/cases.js';
import { printShared } from './caseSteps.js';
import { button, expect, field, openApp, openTab, shown, test } from './fixtures.js';

test('acceptance check 11: with the network cut, all works but the law link, which says why', async ({
    page,
    context,
}) => {
    await openApp(page, { language: 'en', records: { profile: PROFILE, ...caseRecords(completeCase()) } });
    await context.setOffline(true);

    await field(page, 'Search code').fill('170503');
    await expect(button(page, /^17 05 03\*/)).toBeVisible();
    await field(page, 'Search code').fill('');

    await button(page, /AI Classifier/).click();
    await field(page, /Describe/).fill('corrugated asbestos cement sheets from a barn roof');
    await button(page, /Propose|Suggest/).click();
    await expect(shown(page, '17 06 05*').first()).toBeVisible();
    await button(page, 'Back').click();

    await openTab(page, 'Cases');
    await button(page, /17 06 05/).click();
    await button(page, /^Export$/).click();
    const sheet = await printShared(page, () => button(page, /Characterisation sheet/).click());
    expect(sheet.text).toContain('17 06 05*');
    await button(page, 'Back').click();
    await button(page, 'Back').click();

    await openTab(page, 'Laws');
    await button(page, /152\/2006/)
        .first()
        .click();
    await button(page, /official/i).click();
    await expect(shown(page, 'Link needs a connection')).toBeVisible();
    expect(context.pages()).toHaveLength(1);
});
