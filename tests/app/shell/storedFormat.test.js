import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import stored from '../../fixtures/format-1/records.json';
import { press, renderApp, type } from '../../support/renderApp';

// The fixture is what format 1 left on users' phones. Never regenerate it: add a migration.
test('every format-1 record besides the cases opens whole', async () => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(
        Object.entries(stored).map(([key, record]) => [`waste:${key}`, JSON.stringify(record)]),
    );
    const { goTo } = await renderApp({ keepStorage: true });

    await press('Favourites', 'radio');
    expect(screen.getByText('17 06 05*')).toBeVisible();
    await press('Recents', 'radio');
    expect(screen.getByText('15 02 02*')).toBeVisible();

    await goTo('Deadlines');
    for (const { name } of stored.storageAreas.data) expect(screen.getByText(name)).toBeVisible();

    await goTo('WeightVolume');
    expect(screen.getAllByText(/12\.5 m³/).length).toBeGreaterThan(0);

    await goTo('HpAssessment');
    await press('Add substances');
    await type(/CAS/, 'sgrassante');
    expect(screen.getByRole('checkbox', { name: /Sgrassante/ })).toBeOnTheScreen();
});
