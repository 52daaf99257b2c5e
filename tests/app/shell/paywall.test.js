import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routes';
import { Billing, standInAccount } from '../../../services/Billing';
import { readRecord } from '../../../services/records';
import { caseRecords, completeCase } from '../../support/cases';
import { press, renderApp, settle } from '../../support/renderApp';
import { subscriptionUntil } from '../../support/stored';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2099-01-01T00:00:00.000Z';
const PARAMS = { code: '170503', lawId: 'dlgs-152-2006', caseId: 'absent' };

const showsPaywall = () => screen.queryByRole('button', { name: 'Subscribe' }) !== null;
const storeThat = (behaviour, expiresAt = null) => ({ billingStandIn: { behaviour, expiresAt } });

test('acceptance check 3: a free user who taps AI Classifier gets the Paywall', async () => {
    await renderApp({ subscribed: false });
    await press('AI Classifier');

    expect(showsPaywall()).toBe(true);
    expect(screen.getByText('€9.99 a month')).toBeVisible();
    expect(screen.getByText(/it charges nothing/)).toBeVisible();
});

test("exactly the spec's free screens open without a subscription", async () => {
    const open = [];
    for (const route of Object.keys(ROUTES).filter((name) => name !== 'Paywall')) {
        await renderApp({ route, params: PARAMS, subscribed: false });
        if (!showsPaywall()) open.push(route);
        screen.unmount();
    }
    // Favourites are a section of the Catalogue.
    expect(open.sort()).toEqual([
        'Catalogue',
        'ChoiceGuide',
        'CodeDetail',
        'Glossary',
        'LawDetail',
        'Laws',
        'Settings',
    ]);
});

test('subscribing opens the screen that was asked for, and survives a relaunch', async () => {
    await renderApp({ route: 'Converter', subscribed: false });
    await press('Subscribe');
    expect(screen.getByRole('heading', { name: /Converter/ })).toBeVisible();

    screen.unmount();
    await renderApp({ route: 'Converter', keepStorage: true });
    expect(showsPaywall()).toBe(false);
});

test('a slow store shows a spinner, then a retry message', async () => {
    await renderApp({ route: 'Paywall', subscribed: false, records: storeThat('slow') });
    expect(screen.getByLabelText('Loading')).toBeVisible();

    await settle(8000);
    expect(screen.getByText(/has not answered yet/)).toBeVisible();

    await standInAccount.change({ behaviour: 'normal' });
    await press('Try again');
    expect(showsPaywall()).toBe(true);
});

test.each(['unreachable', 'refuses', 'slow'])(
    'the last entitlement holds when the store is "%s"',
    async (behaviour) => {
        await renderApp({ route: 'Paywall', records: storeThat(behaviour) });
        expect(screen.getByText('Subscription active')).toBeVisible();
    },
);

test('a refused purchase says so and unlocks nothing', async () => {
    await renderApp({ route: 'Converter', subscribed: false, records: storeThat('refuses') });
    await press('Subscribe');

    expect(screen.getByText(/refused the request/)).toBeVisible();
    expect(showsPaywall()).toBe(true);
});

test('a stored entitlement past its date locks, even with no store to ask', async () => {
    await renderApp({ route: 'Converter', records: { ...subscriptionUntil(PAST), ...storeThat('unreachable', PAST) } });
    expect(screen.getByText(/Your subscription has expired/)).toBeVisible();
});

test('restoring finds a purchase that the store knows', async () => {
    await renderApp({ route: 'Settings', subscribed: false });
    await press('Restore purchases');
    expect(screen.getByText('No active subscription to restore')).toBeVisible();

    await standInAccount.change({ expiresAt: FUTURE });
    await press('Restore purchases');
    expect(screen.getByText('Active until 01/01/2099')).toBeVisible();
});

test('an answer that was asked for before a purchase does not undo it', async () => {
    const lapsed = { active: false, productId: 'monthly', expiresAt: null, lastChecked: PAST };
    jest.spyOn(Billing, 'getEntitlement').mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 20_000, lapsed)),
    );
    await renderApp({ route: 'Converter', subscribed: false });
    await press('Subscribe');
    await settle(20_000);

    expect(screen.getByRole('heading', { name: /Converter/ })).toBeVisible();
    expect(await readRecord('entitlement')).toMatchObject({ active: true });
});

describe("subscribing from a case's button", () => {
    const wasteCase = completeCase();
    const openCase = () =>
        renderApp({
            route: 'CaseDetail',
            params: { caseId: wasteCase.id },
            subscribed: false,
            records: caseRecords(wasteCase),
        });
    const stackOf = (navigationRef) => navigationRef.getRootState().routes.map(({ name }) => name);

    test.each([
        [/^Export/, 'Export'],
        [/^Duplicate/, 'CaseEditor'],
        [/^Complete and sign/, 'CaseEditor'],
    ])('%s goes on to %s', async (button, route) => {
        const { navigationRef } = await openCase();
        await press(button);
        await press('Subscribe');
        expect(stackOf(navigationRef)).toEqual(['Tabs', 'CaseDetail', route]);
    });

    test('does nothing later if the user turned back', async () => {
        const { navigationRef, goTo } = await openCase();
        await press(/^Duplicate/);
        await press('Back');
        await goTo('Converter');
        await press('Subscribe');
        expect(stackOf(navigationRef)).toEqual(['Tabs', 'CaseDetail', 'Converter']);
    });
});
