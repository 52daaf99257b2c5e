import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readCases } from '../../../services/caseStorage';
import { caseRecords, completeCase, PROFILE } from '../../support/cases';
import { press, renderApp, settle } from '../../support/renderApp';

export const storedCases = async () => (await readCases()).cases;

export const base64Of = (text) => Buffer.from(text).toString('base64');

/** Starts the app on `route` for one stored case. */
export async function openCase(route, changes) {
    const record = completeCase(changes);
    const app = await renderApp({
        route,
        params: { caseId: record.id, caseIds: [record.id] },
        records: { profile: PROFILE, ...caseRecords(record) },
    });
    return { ...app, caseId: record.id };
}

export async function drawSignature() {
    const layout = { width: 350, height: 400 };
    fireEvent(screen.getByLabelText('Signature pad'), 'layout', { nativeEvent: { layout } });
    await settle();
    const points = [20, 60, 100, 140, 180].map((x, index) => ({ x, y: index % 2 ? 200 : 140 }));
    act(() => fireGestureHandler(getByGestureTestId('signature'), points));
}

export async function signFromEditor() {
    await press('Review and sign');
    await press('Sign');
    await drawSignature();
    await press('Save signature');
}

export const refuseNextWrite = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
