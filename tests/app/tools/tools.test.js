import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readRecord } from '../../../services/records';
import { press, renderApp, type } from '../../support/renderApp';

const valueOf = (label) => screen.getByLabelText(label).props.value;

test('the hub groups its tools and opens one', async () => {
    const { navigationRef } = await renderApp({ route: 'Tools' });
    expect(screen.getByText('Classification')).toBeOnTheScreen();
    expect(screen.getByText('Management')).toBeOnTheScreen();
    await press(/^Storage deadlines/);
    expect(navigationRef.getCurrentRoute().name).toBe('Deadlines');
});

test('acceptance check 4: 0.5 % is 5,000 mg/kg and 5,000 ppm', async () => {
    await renderApp({ route: 'Converter' });
    await type('Percent', '0.5');
    expect(screen.getByText('0.5 % = 5,000 mg/kg = 5,000 ppm')).toBeOnTheScreen();
    expect([valueOf('Milligrams per kilogram'), valueOf('Parts per million')]).toEqual(['5000', '5000']);

    await type('Parts per million', `${valueOf('Parts per million')}0`);
    expect(valueOf('Percent')).toBe('5');
});

test('the converter answers bad input at its field, and leaves no stale figure', async () => {
    await renderApp({ route: 'Converter' });
    await type('Percent', '2');
    await type('Percent', '-2');
    expect(screen.getByText('The value cannot be negative.')).toBeOnTheScreen();
    expect([valueOf('Percent'), valueOf('Parts per million')]).toEqual(['-2', '']);
});

test('acceptance check 5: 20 t at 1.6 is 12.5 m³, and 25 m³ of hazardous waste raise the 10 m³ warning', async () => {
    await renderApp({ route: 'WeightVolume' });
    await type('Density', '1.6');
    await type('Weight', '20');
    expect(valueOf('Volume')).toBe('12.5');

    await type('Volume', '25');
    expect(valueOf('Weight')).toBe('40');
    await press('Hazardous waste', 'checkbox');
    await press('Add to the tally');
    expect(screen.getByText('The 10 m³ limit for hazardous waste is exceeded')).toBeOnTheScreen();
    expect(screen.queryByText('The 30 m³ total limit is reached')).toBeNull();

    screen.unmount();
    await renderApp({ route: 'WeightVolume', keepStorage: true });
    expect(screen.getByText('25 m³ of 10 m³')).toBeOnTheScreen();
    await press(/^Remove 25 m³/);
    expect(screen.getByText('0 m³ of 10 m³')).toBeOnTheScreen();
});

test('a load with no quantity or density, or that cannot be stored, is not lost or counted', async () => {
    await renderApp({ route: 'WeightVolume' });
    await type('Volume', '0');
    await press('Add to the tally');
    expect(screen.getByText('Enter a quantity above zero.')).toBeOnTheScreen();
    await type('Weight', '20');
    await press('Add to the tally');
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();

    await type('Density', '1.6');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
    await press('Add to the tally');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    await press('Close');
    expect(valueOf('Weight')).toBe('20');
    expect(screen.getByText('0 m³ of 30 m³')).toBeOnTheScreen();
});

test('used oil counts as hazardous unticked, and not under the limits for soil', async () => {
    await renderApp({ route: 'WeightVolume' });
    await press(/^Material/);
    await press(/^Used mineral oil/);
    await type('Weight', '9');
    await press('Add to the tally');
    expect(screen.getByText('10 m³ of 10 m³')).toBeOnTheScreen();
    await press('Excavated soil', 'radio');
    expect(screen.getByText(/the ordinary limits apply/)).toBeOnTheScreen();
});

test('Compare opens from a code and offers its mirror partner', async () => {
    await renderApp({ route: 'CodeDetail', params: { code: '170503' } });
    await press('Compare');
    await press(/^Second code/);
    await press(/^17 05 04/);
    expect(screen.getByText('soil and stones other than those mentioned in 17 05 03')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open 17 05 03*' })).toBeOnTheScreen();
});

test('the hazardous tick does not pass to another material', async () => {
    await renderApp({ route: 'WeightVolume' });
    await press('Hazardous waste', 'checkbox');
    await press(/^Material/);
    await press(/^Broken concrete/);
    expect(screen.getByRole('checkbox', { name: 'Hazardous waste' })).toBeChecked();

    await press(/^Material/);
    await press(/^Bricks/);
    expect(screen.getByRole('checkbox', { name: 'Hazardous waste' })).not.toBeChecked();
});

test('a removed load can be put back where it was', async () => {
    const loads = ['3', '2', '1'].map((m3) => ({ id: m3, materialId: null, m3, hazardous: false }));
    await renderApp({ route: 'WeightVolume', records: { tally: { kind: 'ordinary', loads } } });
    await press(/^Remove 2 m³/);
    expect(screen.getByText('4 m³ of 30 m³')).toBeOnTheScreen();
    await press('Undo');
    expect((await readRecord('tally')).loads).toEqual(loads);
});

test('in Italian a comma is the decimal mark of a weight', async () => {
    await renderApp({ route: 'WeightVolume', language: 'it' });
    await type('Densità', '1,600');
    await type('Peso', '12,480');
    expect(valueOf('Volume')).toBe('7,8');
});
