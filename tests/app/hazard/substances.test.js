import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { substanceById } from '../../../domain/hazard/library';
import { newRow } from '../../../domain/hazard/rows';
import { assess } from '../../rules/hazard/mixtures';
import { caseRecords } from '../../support/cases';
import { press, renderApp, type } from '../../support/renderApp';
import { add, openFor, result, soilCase, stored, verdict } from './steps';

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
        await press('Add substances');
        await type('Name, symbol or CAS', 'azide');
        await press('Edit Sodium azide');
        await press('Delete this substance');
        await press('Delete');
        await press('Add substances');
        expect(screen.queryByRole('checkbox', { name: 'Sodium azide' })).toBeNull();
        expect(await AsyncStorage.getItem('waste:customSubstances')).not.toContain('azide');
    });

    test('that is edited leaves a saved result as it was, with an offer to recalculate', async () => {
        const substance = { ...substanceById('asbestos'), id: 'mine', custom: true };
        const wasteCase = soilCase({ code: null, assessment: assess([newRow({ substance, text: '2000' })]) });
        const customSubstances = [{ ...substance, classification: [{ class: 'Carc. 2', h: 'H351' }] }];
        await openFor(wasteCase, { records: { ...caseRecords(wasteCase), customSubstances } });
        expect(verdict().getByText('Hazardous: HP7')).toBeOnTheScreen();

        await press('Recalculate');
        expect(verdict().getByText('No HP triggered')).toBeOnTheScreen();
        expect((await stored(wasteCase)).assessment).toEqual(wasteCase.assessment);
    });

    test('copied from zinc oxide takes the factor that is typed', async () => {
        await renderApp({ route: 'HpAssessment' });
        await add('Zinc', '1100');
        await press('Details: Zinc');
        await press('Customise the substance');
        await type('Name', 'My zinc sulphate');
        await type('Factor from Zn to the compound', '2.469');
        await press('Save the substance');
        expect(verdict().getByText(/HP14 Ecotoxic: My zinc sulphate/)).toBeOnTheScreen();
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
