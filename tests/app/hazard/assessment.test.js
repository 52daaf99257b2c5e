import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { newCase } from '../../../domain/cases/wasteCase';
import { readRecord } from '../../../services/records';
import { assess, row } from '../../rules/hazard/mixtures';
import { press, renderApp, type } from '../../support/renderApp';

const LEAD = 'Lead compounds (generic entry)';
const LEAD_FIELD = `Concentration: ${LEAD}`;

const result = (hp) => within(screen.getByTestId(hp));
const soilCase = (fields) => ({
    ...newCase({ code: '170504', physicalState: 'solid' }),
    client: 'Edil Nord',
    ...fields,
});
const stored = ({ id }) => readRecord(`case:${id}`);
const openWith = (record, params) =>
    renderApp({ route: 'HpAssessment', params, records: { [`case:${record.id}`]: record } });

async function add(query, name) {
    await press('Add substances');
    await type('Name, symbol or CAS', query);
    await press(name, 'checkbox');
    await press(/^Done/);
}

test('acceptance check 6: lead at 0.2 % does not trigger HP10, and at 0.3 % does as a single substance', async () => {
    await renderApp({ route: 'HpAssessment' });
    expect(screen.getByText(/technician's responsibility/)).toBeOnTheScreen();
    await add('lead', LEAD);
    await press(/^mg\/kg, change the unit/);

    await type(LEAD_FIELD, '0.2');
    expect(result('HP10').getByText('Not triggered')).toBeOnTheScreen();

    await type(LEAD_FIELD, '0.3');
    expect(result('HP10').getByText('Triggered')).toBeOnTheScreen();
    expect(result('HP10').getByText(/Rule: single substance H360/)).toBeOnTheScreen();
    expect(result('HP10').getByText(/Substances: Lead compounds/)).toBeOnTheScreen();
});

test('a missing or bad concentration is named at its field, and gives no outcome', async () => {
    await renderApp({ route: 'HpAssessment' });
    await add('pb', LEAD);
    expect(screen.queryByText('Enter a number.')).toBeNull();
    await press('Save to a case');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();

    await type(LEAD_FIELD, '-4');
    expect(screen.getByText('The value cannot be negative.')).toBeOnTheScreen();
    expect(screen.queryByTestId('HP10')).toBeNull();
});

test('a test answered beside its property closes it', async () => {
    await renderApp({ route: 'HpAssessment' });
    await add('toluene', 'Toluene');
    await type('Concentration: Toluene', '12');
    await press(/^Under the quantification limit/, 'checkbox');
    expect(screen.getByLabelText('Concentration: Toluene')).toHaveDisplayValue('<12');
    expect(result('HP3').getByText('Needs test')).toBeOnTheScreen();

    await press(/^Tests and judgements/);
    fireEvent.press(within(screen.getByLabelText('HPs ruled out')).getByRole('checkbox', { name: 'HP3' }));
    expect(result('HP3').getByText('Not triggered')).toBeOnTheScreen();
    fireEvent.press(result('HP3').getByRole('radio', { name: 'Confirmed' }));
    expect(result('HP3').getByText('Triggered')).toBeOnTheScreen();
});

test("a case's assessment reopens as typed, says which mirror side it supports, and fills the declared HPs", async () => {
    const record = soilCase({ assessment: assess([row('lead-compounds', '<0,5')]) });
    await openWith(record, { caseId: record.id });
    expect(screen.getByLabelText(LEAD_FIELD)).toHaveDisplayValue('<0,5');
    expect(screen.getByText(/supports the case’s code, 17 05 04/)).toBeOnTheScreen();

    await type(LEAD_FIELD, '3000');
    expect(screen.getByText(/supports 17 05 03\*, not the case’s code/)).toBeOnTheScreen();
    await press('Save to the case');
    expect((await stored(record)).declaredHps).toEqual(['HP10', 'HP14']);
});

test("another case's assessment is replaced only after a question", async () => {
    const record = soilCase({ assessment: assess([row('asbestos', '5')]) });
    await openWith(record);
    await add('piombo', LEAD);
    await type(LEAD_FIELD, '10');

    for (const [answer, substanceId] of [
        ['Cancel', 'asbestos'],
        ['Replace', 'lead-compounds'],
    ]) {
        await press('Save to a case');
        await press(/Edil Nord/);
        await press(answer);
        expect((await stored(record)).assessment.entries).toMatchObject([{ substanceId }]);
    }
});

test('going back asks before unsaved rows are lost', async () => {
    const { navigationRef } = await renderApp({ route: 'HpAssessment' });
    await add('lead', LEAD);
    await press('Back');
    await press('Cancel');
    expect(screen.getByLabelText(LEAD_FIELD)).toBeOnTheScreen();
    await press('Back');
    await press('Discard');
    expect(navigationRef.getCurrentRoute().name).not.toBe('HpAssessment');
});

describe('a custom substance', () => {
    async function fillInForm() {
        await renderApp({ route: 'HpAssessment' });
        await press('Add substances');
        await press('New substance');
        await press('Save the substance');
        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();

        await type('Name', 'Sodium azide');
        await press('Hazard statements: Choose H statements');
        await type('H code or word', 'h300');
        await press('H300 Acute Tox. 2', 'checkbox');
        await press('Done (1)');
    }

    test('is assessed by its category, kept across a relaunch, and can be deleted', async () => {
        await fillInForm();
        await press('Save the substance');
        await type('Concentration: Sodium azide', '2500');
        expect(result('HP6').getByText('Triggered')).toBeOnTheScreen();

        screen.unmount();
        await renderApp({ route: 'HpAssessment', keepStorage: true });
        await add('azide', 'Sodium azide');
        await press('Edit Sodium azide');
        await press('Delete this substance');
        await press('Delete');
        expect(screen.queryByText('Sodium azide')).toBeNull();
        expect(await AsyncStorage.getItem('waste:customSubstances')).not.toContain('azide');
    });

    test('stays in its form when it cannot be stored', async () => {
        await fillInForm();
        AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
        await press('Save the substance');
        expect(screen.getByText(/It could not be saved/)).toBeOnTheScreen();
        expect(screen.getByDisplayValue('Sodium azide', { includeHiddenElements: true })).toBeTruthy();
    });
});

test('the lookup lists the properties of each chosen statement', async () => {
    await renderApp({ route: 'HLookup' });
    await press('Choose H statements');
    await type('H code or word', 'H314 H336 H360Df');
    for (const code of ['H314', 'H336', 'H360']) await press(code, 'checkbox');
    await press('Done (3)');

    expect(screen.getByText('Possible HPs: HP4, HP8, HP10')).toBeOnTheScreen();
    expect(screen.getByText('sum of H314 ≥ 5 %, cut-off 1 %')).toBeOnTheScreen();
    expect(screen.getByText(/Triggers no HP/)).toBeOnTheScreen();
});
