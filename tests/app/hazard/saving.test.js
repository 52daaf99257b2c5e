import { act, fireEvent, screen } from '@testing-library/react-native';
import { readRecord, recordKeys } from '../../../services/records';
import formatOne from '../../fixtures/format-1/case.json';
import { assessmentOf, caseRecords, clearAssessment } from '../../support/cases';
import { press, renderApp, settle, TABLET, type } from '../../support/renderApp';
import { willChooseFolder } from '../backup/steps';
import { add, field, openFor, soilCase, stored, verdict } from './steps';

const onlyCase = async () => readRecord((await recordKeys('case:'))[0]);

test("a case's assessment says which mirror side it supports, fills the declared HPs and offers that code", async () => {
    const wasteCase = soilCase({ assessment: clearAssessment('170504') });
    await openFor(wasteCase);
    expect(screen.getByText(/supports the code 17.05.04/)).toBeOnTheScreen();

    // Saved before the pause in typing.
    fireEvent.changeText(screen.getByLabelText(field('Lead')), '2');
    await settle();
    fireEvent.changeText(screen.getByLabelText(field('Lead')), '3000');
    await press('Save to the case');
    expect(screen.getByText(/supports 17.05.03\*, not 17.05.04/)).toBeOnTheScreen();
    await press('Switch to 17 05 03*');
    expect(await stored(wasteCase)).toMatchObject({ code: '170503', declaredHps: ['HP10', 'HP14'] });
});

test("another case's assessment is replaced only after a question", async () => {
    const wasteCase = soilCase({ assessment: assessmentOf({ asbestos: '5' }) });
    await renderApp({ route: 'HpAssessment', records: caseRecords(wasteCase) });
    await add('Lead', '10');

    for (const [answer, parameterId] of [
        ['Cancel', 'asbestos'],
        ['Replace', 'Pb'],
    ]) {
        await press('Save to a case');
        await press(/Edil Nord/);
        await press(answer);
        expect((await stored(wasteCase)).assessment.rows).toMatchObject([{ parameterId }]);
    }
});

test('saved from Tools to a new case and then changed from that case, it shows the current verdict', async () => {
    const { navigationRef } = await renderApp({ route: 'HpAssessment' });
    await add('Lead', '3000');
    await press('Save to a case');
    await press('New case');
    await press('Open the case');
    await press('HP calculation');
    await type(field('Lead'), '30');
    await press('Save to the case');
    await press('Back');
    await press('Back');

    expect(navigationRef.getCurrentRoute().name).toBe('HpAssessment');
    expect(verdict().getByText('No HP triggered')).toBeOnTheScreen();
    expect(screen.getByLabelText(field('Lead'))).toHaveDisplayValue('30');
});

test("a note's figures and code come with the seed, and go to a new case", async () => {
    const rows = [{ parameterId: 'Pb', name: 'piombo', value: 0.35, sign: '=', unit: '%', basis: 'asReceived' }];
    await renderApp({ route: 'HpAssessment', params: { seed: JSON.stringify({ code: '170503', rows }) } });
    expect(screen.getByLabelText(field('piombo'))).toHaveDisplayValue('0.35');
    await press('Save to a case');
    await press('New case');
    expect(await onlyCase()).toMatchObject({ code: '170503', declaredHps: ['HP10', 'HP14'] });
});

describe('unsaved work', () => {
    test('is discarded on the way back only after a question', async () => {
        const { navigationRef, goTo } = await renderApp({ route: 'HpAssessment' });
        await add('Lead', '12');
        await press('Back');
        await press('Cancel');
        expect(screen.getByLabelText(field('Lead'))).toBeOnTheScreen();
        await press('Back');
        await press('Discard');
        expect(navigationRef.getCurrentRoute().name).not.toBe('HpAssessment');
        await goTo('HpAssessment');
        expect(screen.queryByLabelText(field('Lead'))).toBeNull();
    });

    test('survives a restart, which also stands for a lapse: both unmount the screen', async () => {
        await renderApp({ route: 'HpAssessment' });
        await add('Lead', '<12');
        screen.unmount();
        await renderApp({ route: 'HpAssessment', keepStorage: true });
        expect(screen.getByLabelText(field('Lead'))).toHaveDisplayValue('<12');
    });

    test('stops a non-hazardous label, and is named by a backup', async () => {
        const wasteCase = soilCase();
        await openFor(wasteCase);
        await type(field('Arsenic'), '8730');
        screen.unmount();
        const { goTo } = await renderApp({ route: 'Labels', params: { caseId: wasteCase.id }, keepStorage: true });
        expect(screen.getByText(/calculation has unsaved results/)).toBeOnTheScreen();

        await goTo('Settings');
        willChooseFolder();
        await press(/Make a backup/);
        await press('Save the backup');
        expect(screen.getByText(/1 case has unsaved changes.*Edil Nord/s)).toBeOnTheScreen();
    });

    test("survives a tablet's list taking its place", async () => {
        const wasteCase = soilCase();
        const { navigationRef, goTo } = await openFor(wasteCase, { size: TABLET });
        await type(field('Arsenic'), '12');
        const { routes, ...state } = navigationRef.getRootState();
        act(() => navigationRef.reset({ ...state, index: 0, routes: [routes[0]] }));
        await settle();
        expect(screen.queryByLabelText(field('Arsenic'))).toBeNull();
        await goTo('HpAssessment', { caseId: wasteCase.id });
        expect(screen.getByLabelText(field('Arsenic'))).toHaveDisplayValue('12');
    });
});

test('a lapsed user reads a saved calculation', async () => {
    const wasteCase = soilCase({ assessment: assessmentOf({ Zn: '2100' }) });
    await openFor(wasteCase, { route: 'CaseDetail', subscribed: false });
    await press('HP calculation');
    expect(verdict().getByText('Hazardous: HP14')).toBeOnTheScreen();
    expect(screen.getByText('2,100 mg/kg')).toBeOnTheScreen();
});

test('an assessment of format 1 opens with its saved result, and an offer to recalculate', async () => {
    const { assessment } = formatOne.data;
    const triggered = assessment.results.filter(({ outcome }) => outcome === 'triggered').map(({ hp }) => hp);
    await openFor(soilCase({ assessment }));
    expect(verdict().getByText(`Hazardous: ${triggered.join(', ')}`)).toBeOnTheScreen();
    await press('Recalculate');
    expect(screen.getByRole('button', { name: 'Save to the case' })).toBeOnTheScreen();
});
