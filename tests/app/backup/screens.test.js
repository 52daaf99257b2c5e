import '../../support/device';

import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { dayOf } from '../../../domain/dates';
import { writeRecord } from '../../../services/records';
import { areaFrom } from '../../support/areas';
import { press, renderApp } from '../../support/renderApp';
import { addSignedCase, backUp, emptyDevice, willChooseFolder, willPickBackup } from './steps';

const UNPROTECTED = '1 case has a signed sheet that is in no backup.';

test('the Cases screen asks for a backup until one is written, with no subscription', async () => {
    await addSignedCase(await emptyDevice());
    await writeRecord('language', 'en');
    await renderApp({ route: 'Cases', keepStorage: true });
    Directory.pickDirectoryAsync = () => Promise.reject({ code: 'ERR_PICKER_CANCELLED' });
    await press('Make a backup');
    expect(screen.getByText(/client data and signatures, unencrypted/)).toBeOnTheScreen();
    await press('Save the backup');
    expect(screen.getByText(UNPROTECTED)).toBeOnTheScreen();

    const saved = willChooseFolder();
    await press('Make a backup');
    await press('Save the backup');
    expect(screen.getByText(/^waste-backup_.*\.zip\s+1 case/)).toBeOnTheScreen();
    await press('Close');
    expect(saved().length).toBeGreaterThan(0);
    expect(screen.queryByText(UNPROTECTED)).toBeNull();
});

test('a restore shows what it adds, opens the cases without a subscription, and sets the reminders', async () => {
    const store = await emptyDevice();
    await addSignedCase(store);
    await writeRecord('storageAreas', [areaFrom(dayOf(Date.now()))]);
    const zip = await backUp(store);
    await emptyDevice();
    notifee.getTriggerNotifications.mockResolvedValue([]);
    notifee.isChannelBlocked.mockResolvedValue(false);
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
    const { goTo } = await renderApp({ route: 'Cases', subscribed: false });
    await goTo('Settings');

    willPickBackup(zip.slice(0, -9));
    await press(/Restore from a backup/);
    expect(screen.getByText(/incomplete or has been altered.*Nothing has been changed/)).toBeOnTheScreen();
    await press('Close');

    willPickBackup(zip);
    await press(/Restore from a backup/);
    expect(screen.getByText(/1 case to add\s+• 1 storage area/)).toBeOnTheScreen();
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
    await press('Restore');
    expect(notifee.requestPermission).toHaveBeenCalled();
    expect(notifee.createTriggerNotification).toHaveBeenCalled();
    await goTo('Cases');
    expect(screen.getByRole('button', { name: 'Signed' })).toBeOnTheScreen();
    expect(screen.queryByText(UNPROTECTED)).toBeNull();
});
