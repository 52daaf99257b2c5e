import { screen } from '@testing-library/react-native';
import { PHONE, press, renderApp, resize, settle, TABLET, type } from '../../support/renderApp';

const SEARCH = 'Search code or description';
const stackOf = (navigationRef) => navigationRef.getRootState().routes.map(({ name, params }) => params?.code ?? name);

test('a row of the list replaces the detail beside it, whichever tabs were visited', async () => {
    const { navigationRef } = await renderApp({ size: TABLET });
    await press('Settings', 'tab');
    await press('Catalogue', 'tab');
    expect(screen.getByText('Choose a code from the catalogue')).toBeVisible();

    await type(SEARCH, '1701');
    await press('17 01 01');
    await press('17 01 02');

    expect(stackOf(navigationRef)).toEqual(['Tabs', '170102']);
    expect(screen.getByLabelText(SEARCH)).toBeVisible();
});

test('resizing keeps the search and the open code', async () => {
    const { navigationRef } = await renderApp();
    await type(SEARCH, 'asbestos');
    await press('17 06 05*');

    for (const size of [TABLET, PHONE, TABLET]) {
        resize(size);
        await settle();
    }
    expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('asbestos');
    expect(stackOf(navigationRef)).toEqual(['Tabs', '170605']);
});

test('the sidebar leaves a detail for the tab chosen', async () => {
    const { navigationRef } = await renderApp({ route: 'CodeDetail', params: { code: '170605' }, size: TABLET });
    await press('Settings', 'tab');

    expect(stackOf(navigationRef)).toEqual(['Tabs']);
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
