import { DEVICE_CALLS } from '../../support/device';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeRecord } from '../../../services/records';
import storedCase from '../../fixtures/format-1/case.json';
import storedProfile from '../../fixtures/format-1/profile.json';
import storedRecords from '../../fixtures/format-1/records.json';
import { FAILURES, withRefusals } from '../../support/refusals';
import { deviceContents, emptyDevice, launch } from './steps';

const { id } = storedCase.data;
const OLD = { ...storedRecords, profile: storedProfile, [`case:${id}`]: storedCase };

async function oldDevice() {
    await emptyDevice();
    await AsyncStorage.multiSet(Object.entries(OLD).map(([key, record]) => [`waste:${key}`, JSON.stringify(record)]));
}

/** A record takes today's format when it is next saved. */
async function saveEverything() {
    for (const key of ['profile', 'customSubstances', 'storageAreas', 'tally', 'favourites']) {
        await changeRecord(key, (data) => data);
    }
    await (await launch()).reopen(id);
}

async function userData() {
    const { cases, ...rest } = await deviceContents();
    const { status, updatedAt, earlierVersions, earlierSheet, ...content } = cases[id];
    return { content, ...rest };
}

test.each(Object.entries(FAILURES))('format 1 loses nothing when %s, at each call', async (_how, refusing) => {
    await oldDevice();
    const before = await userData();
    const calls = await withRefusals(() => false, saveEverything, DEVICE_CALLS);
    expect(JSON.parse(await AsyncStorage.getItem(`waste:case:${id}`)).format).toBe(2);
    for (let call = 0; call <= calls; call++) {
        await oldDevice();
        await withRefusals(refusing(call), saveEverything, DEVICE_CALLS);
        expect(await userData()).toEqual(before);
    }
});
