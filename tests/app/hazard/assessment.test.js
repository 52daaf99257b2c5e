import { fireEvent, screen } from '@testing-library/react-native';
import * as wording from '../../../domain/hazard/describeRows';
import { assessmentOf } from '../../support/cases';
import { press, renderApp, settle, type } from '../../support/renderApp';
import { add, field, openFor, pressText, result, soilCase, stored, verdict } from './steps';

test('acceptance check 6: lead at 0.2 % does not trigger HP10, and at 0.3 % does as a single substance', async () => {
    await renderApp({ route: 'HpAssessment' });
    expect(screen.getByText(/technician's responsibility/)).toBeOnTheScreen();
    await add('Lead');
    await press('Details: Lead');
    await press('%', 'radio');
    await press('Close');

    await type(field('Lead'), '0.2');
    expect(result('HP10').getByText('Not triggered')).toBeOnTheScreen();

    await type(field('Lead'), '0.3');
    expect(result('HP10').getByText('Triggered')).toBeOnTheScreen();
    expect(result('HP10').getByText(/Rule: single substance H360/)).toBeOnTheScreen();
    expect(verdict().getByText(/HP10 Toxic for reproduction: Lead as Lead compounds/)).toBeOnTheScreen();
});

test('a bad concentration is named at its field, gives no outcome and cannot be saved', async () => {
    await renderApp({ route: 'HpAssessment' });
    await add('Lead', '-4');
    expect(screen.getByText('The value cannot be negative.')).toBeOnTheScreen();
    expect(screen.queryByTestId('HP10')).toBeNull();
    await press('Save to a case');
    expect(screen.queryByRole('button', { name: 'New case' })).toBeNull();
});

test('a keystroke redraws its own row and no other', async () => {
    await openFor(soilCase({ assessment: assessmentOf({ Pb: '1', Zn: '2', Cu: '3' }) }));
    const drawn = jest.spyOn(wording, 'rowCaption');
    fireEvent.changeText(screen.getByLabelText(field('Zinc')), '25');
    expect(drawn.mock.calls.map(([row]) => row.parameterId)).toEqual(['Zn']);
    drawn.mockRestore();
});

test('a hesitation after the decimal mark keeps the verdict, but a number left that way is refused', async () => {
    await openFor(soilCase({ assessment: assessmentOf({ Pb: '1' }) }));
    const input = screen.getByLabelText(field('Lead'));
    fireEvent(input, 'focus');
    await type(field('Lead'), '1.');
    expect(screen.queryByText(/^That is not a number/)).toBeNull();
    expect(screen.getByTestId('verdict')).toBeOnTheScreen();

    fireEvent(input, 'blur');
    await settle(2000);
    expect(screen.getByText(/^That is not a number/)).toBeOnTheScreen();
    expect(screen.queryByTestId('verdict')).toBeNull();
});

test('Next between concentrations keeps the keyboard up, and Done on the last one closes it', async () => {
    await openFor(soilCase({ assessment: assessmentOf({ Pb: '10', Zn: '20' }) }));
    const afterSubmit = (name) => screen.getByLabelText(field(name)).props;
    expect(afterSubmit('Lead')).toMatchObject({ enterKeyHint: 'next', blurOnSubmit: false });
    expect(afterSubmit('Zinc')).toMatchObject({ enterKeyHint: 'done', blurOnSubmit: true });
});

test('a code with no report gives a ready list, whose blank rows are named as missing', async () => {
    await openFor(soilCase());
    await type(field('Arsenic'), '1000');
    expect(verdict().getByText('Hazardous: HP7')).toBeOnTheScreen();

    await press('On dry matter', 'radio');
    expect(screen.getByText('HP7: dry matter is missing')).toBeOnTheScreen();
    await type('Dry matter', '50');
    expect(verdict().getByText('Still open: analyses are missing')).toBeOnTheScreen();
    expect(screen.getByText(/^Cadmium; Cobalt/)).toBeOnTheScreen();
});

test('an open point closes in two taps, and opens again when its figure changes', async () => {
    const wasteCase = soilCase({ code: null, assessment: assessmentOf({ benzene: '2' }) });
    await openFor(wasteCase);
    await press(/^HP3: a test is needed/);
    await press(/^Present only in traces/);
    expect(verdict().getByText('No HP triggered')).toBeOnTheScreen();
    await press('Save to the case');
    expect((await stored(wasteCase)).assessment.points[0].reason.it).toMatch(/^Presente solo in tracce/);

    await type(field('Benzene'), '200');
    expect(verdict().getByText('Still open: check HP3')).toBeOnTheScreen();
    await press(/^Under the quantification limit/, 'checkbox');
    expect(screen.getByLabelText(field('Benzene'))).toHaveDisplayValue('<200');
    expect(verdict().getByText('No HP triggered')).toBeOnTheScreen();
});

test("a metal's compound is chosen with a reason", async () => {
    await openFor(soilCase({ assessment: assessmentOf({ Zn: '1500' }) }));
    await press(/^HP14: it depends on the compound/);
    await press('Choose the compound: Zinc');
    await pressText(/^Zinc sulphate/);
    await type('Another reason', 'Galvanising bath');
    await press('Record the reason');
    expect(verdict().getByText('Hazardous: HP14')).toBeOnTheScreen();
    await press('Details: Zinc');
    expect(screen.getByText(/chosen by the technician.*Reason: Galvanising bath/)).toBeOnTheScreen();
});

test('a test overrides the calculation until it is taken back', async () => {
    await openFor(soilCase({ assessment: assessmentOf({ Zn: '2100' }) }));
    await press(/^HP14 Ecotoxic/);
    await press('Ruled out', 'radio');
    await press('A laboratory test');
    expect(result('HP14').getByText('Not triggered')).toBeOnTheScreen();
    await press(/^HP14 Ecotoxic/);
    await press('Go back to the calculation');
    expect(result('HP14').getByText('Triggered')).toBeOnTheScreen();
});

test('a removed row comes back in its place', async () => {
    await openFor(soilCase({ assessment: assessmentOf({ Pb: '3000', Zn: '2' }) }));
    await press('Details: Lead');
    await press('Remove the row');
    expect(screen.queryByLabelText(field('Lead'))).toBeNull();
    await press('Undo');
    expect(screen.getAllByLabelText(/^Concentration/).map(({ props }) => props.value)).toEqual(['3000', '2']);
});
