import { fireEvent, screen, within } from '@testing-library/react-native';
import { newCase } from '../../../domain/cases/wasteCase';
import { readRecord } from '../../../services/records';
import { caseRecords } from '../../support/cases';
import { press, renderApp, settle, type } from '../../support/renderApp';

export const field = (name) => `Concentration: ${name}`;
export const result = (hp) => within(screen.getByTestId(hp));
export const verdict = () => within(screen.getByTestId('verdict'));
export const stored = ({ id }) => readRecord(`case:${id}`);

export const soilCase = (fields) => ({
    ...newCase({ code: '170504', physicalState: 'solid' }),
    client: 'Edil Nord',
    ...fields,
});

export const openFor = (wasteCase, options) =>
    renderApp({ route: 'HpAssessment', params: { caseId: wasteCase.id }, records: caseRecords(wasteCase), ...options });

export async function add(name, text) {
    await press('Add substances');
    await type('Name, symbol or CAS', name);
    await press(name, 'checkbox');
    await press(/^Done/);
    if (text) await type(field(name), text);
}

export async function pressText(text) {
    fireEvent.press(screen.getByText(text));
    await settle();
}
