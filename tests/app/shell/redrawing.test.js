import '../../support/device';

import { screen } from '@testing-library/react-native';
import { caseRecords, completeCase } from '../../support/cases';
import { press, renderApp, type } from '../../support/renderApp';

const mockDrawn = [];
jest.mock('../../../components/common/Copy', () => {
    const actual = jest.requireActual('../../../components/common/Copy');
    return { Copy: (props) => mockDrawn.push(props.children) && actual.Copy(props) };
});

async function textsDrawnBy(action) {
    mockDrawn.length = 0;
    await action();
    return mockDrawn.filter((text) => typeof text === 'string');
}

test('going back to a tab redraws the two tab buttons, and neither screen', async () => {
    await renderApp({ route: 'Settings' });
    const drawn = await textsDrawnBy(() => press('Catalogue', 'tab'));
    expect(drawn.sort()).toEqual(['Catalogue', 'Settings']);
});

test('a search keeps the rows that still match, and opening one leaves the list alone', async () => {
    await renderApp();
    await type(/^Search/, '17 05');
    expect(await textsDrawnBy(() => type(/^Search/, '17 05 03'))).toEqual([expect.stringMatching(/^1 /)]);
    const drawn = await textsDrawnBy(() => press(/^17 05 03/));
    expect(drawn.filter((text) => text === '17 05 03*')).toHaveLength(1);
});

test('opening a screen over the cases redraws none of them', async () => {
    await renderApp({ route: 'Cases', records: caseRecords(completeCase()) });
    expect(screen.getByText('17 06 05*')).toBeOnTheScreen();
    expect(await textsDrawnBy(() => press('New case'))).not.toContain('17 06 05*');
});
