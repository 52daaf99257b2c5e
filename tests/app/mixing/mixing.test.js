import { fireEvent, screen, within } from '@testing-library/react-native';
import { i18n } from '../../../locales';
import { press, renderApp, type } from '../../support/renderApp';

async function choose(side, code) {
    await press(new RegExp(`^${side} waste:`));
    await type(i18n.t('catalogue.search'), code);
    await press(new RegExp(`^${code}`));
}

async function mix(first, second) {
    await renderApp({ route: 'Mixing' });
    await choose('First', first);
    await choose('Second', second);
}

test('acceptance check 7: a used oil with another code is Prohibited, with the absolute-ban text', async () => {
    await mix('13 02 05', '17 01 01');
    expect(screen.getByText('Prohibited')).toBeOnTheScreen();
    expect(screen.getByText('Absolute ban: used oils')).toBeOnTheScreen();
    expect(screen.getByText(/art\. 216-bis\(2\) and \(8\)/)).toBeOnTheScreen();
});

test('a mirror pair needs a permit, and shows the three conditions and the penalties', async () => {
    await mix('17 05 03', '17 05 04');
    expect(screen.getByText('Allowed only with authorisation')).toBeOnTheScreen();
    expect(screen.getAllByText(/^[abc]\) /)).toHaveLength(3);
    expect(screen.getByText(/€2,600 to €26,000/)).toBeOnTheScreen();
});

test('two hazardous wastes are allowed once their HPs match, until a code changes', async () => {
    await mix('17 05 03', '15 02 02');
    await press(/^Give the HPs/);
    for (const side of ['first', 'second']) {
        fireEvent.press(
            within(screen.getByLabelText(`HPs of the ${side} waste`)).getByRole('checkbox', { name: 'HP14' }),
        );
    }
    expect(screen.getByText('Allowed')).toBeOnTheScreen();

    await choose('Second', '15 01 10');
    expect(screen.getByText('Allowed only with authorisation')).toBeOnTheScreen();
});
