import { sharedFiles, wipeDevice } from '../../support/device';

import { fireEvent, screen, within } from '@testing-library/react-native';
import { dayOf } from '../../../domain/dates';
import { issueRevision } from '../../../domain/documents/issue';
import { caseRecords, completeCase, PROFILE, SIGNING } from '../../support/cases';
import { press, renderApp, settle, type } from '../../support/renderApp';
import { drawSignature, openCase, refuseNextWrite, storedCases } from './steps';

beforeEach(wipeDevice);

const start = (route, cases) =>
    renderApp({
        route,
        params: { caseIds: cases.map(({ id }) => id) },
        records: { profile: PROFILE, ...caseRecords(...cases) },
    });

const statuses = async () => Object.fromEntries((await storedCases()).map(({ id, status }) => [id, status]));

const rubble = (changes) => completeCase({ code: '170101', declaredHps: [], hazardBasis: 'Foundations', ...changes });

describe('a job', () => {
    test('takes its shared answers once, and leaves alone those that differ', async () => {
        await start('Job', [
            completeCase({ id: 'A', originProcess: 'Roof' }),
            rubble({ id: 'B', destinationFacility: '' }),
        ]);
        await type('Site address', 'Via Po 1');
        await press('Use for the other waste too');
        expect(screen.queryByLabelText(/^Origin process/)).toBeNull();
        const shared = { site: 'Via Po 1', destinationFacility: completeCase().destinationFacility };
        expect(await storedCases()).toMatchObject([
            { ...shared, originProcess: 'Roof' },
            { ...shared, originProcess: '' },
        ]);
    });

    test('signs its ready cases once, and shares them as one PDF', async () => {
        await start('Job', [completeCase({ id: 'A' }), rubble({ id: 'B' }), rubble({ id: 'C', quantity: '' })]);
        await press('Review and sign · 2 of 3 ready');
        expect(screen.getByText('1 case is not ready and stays a draft.')).toBeOnTheScreen();
        await press('Sign 2 sheets');
        await drawSignature();
        await press('Save signature');
        await press('Share 2 sheets as one PDF');
        expect(sharedFiles).toEqual([expect.objectContaining({ text: expect.stringMatching(/17 06 05[^]*17 01 01/) })]);
        expect(await statuses()).toEqual({ A: 'exported', B: 'exported', C: 'draft' });
    });

    test('one failure stops no other case, and a second try signs only that one', async () => {
        await start('Signature', [completeCase({ id: 'A' }), rubble({ id: 'B' })]);
        await drawSignature();
        refuseNextWrite();
        await press('Save signature');
        expect(screen.getByText('Signed: 1. Still in draft: 17 06 05*')).toBeOnTheScreen();
        expect(await statuses()).toEqual({ A: 'draft', B: 'signed' });
        await press('Close');
        await press('Save signature');
        expect((await storedCases()).map(({ revisions }) => revisions.length)).toEqual([1, 1]);
    });

    test('gains another waste from one of its cases', async () => {
        await openCase('CaseDetail');
        await press('Another waste for this job');
        expect(screen.getByLabelText('Site address')).toHaveDisplayValue(completeCase().site);
        expect(screen.getByLabelText('Waste description')).toHaveDisplayValue('');
    });
});

describe('the archive', () => {
    const two = [completeCase({ id: 'A', client: 'Alfa' }), rubble({ id: 'B', client: 'Beta' })];

    test('searches, and says when nothing matches', async () => {
        await start('Cases', two);
        await type('Search the cases', '17 01 01');
        expect(screen.getAllByRole('button', { name: /Draft/ })).toHaveLength(1);
        await type('Search the cases', 'zzz');
        expect(screen.getByText('No case found')).toBeOnTheScreen();
    });

    test('never hides a new case behind its filter', async () => {
        await start('Cases', two);
        await press('Alfa', 'radio');
        await press('New case');
        await type('Client *', 'Gamma');
        await press('Back');
        expect(screen.getByText('3 cases')).toBeOnTheScreen();
    });

    test('forgets a filter whose last case was deleted', async () => {
        await start('Cases', two);
        await press('Alfa', 'radio');
        await press(/Draft/);
        await press('Delete');
        fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
        await settle();
        await press('Undo');
        expect(screen.getByText('2 cases')).toBeOnTheScreen();
    });
});

describe('a sheet that is due', () => {
    const then = new Date(Date.now() - 400 * 24 * 3600 * 1000);
    const old = issueRevision(
        completeCase({ id: 'A', testReport: '3/A', testReportDate: dayOf(then) }, then),
        PROFILE,
        SIGNING,
        then,
    ).wasteCase;

    test('is renewed in one draft, however often that is begun', async () => {
        await start('Cases', [old, rubble({ id: 'B' })]);
        await press('Only these');
        expect(screen.queryByRole('button', { name: /Draft/ })).toBeNull();
        await press('Renew');
        await type('Estimated quantity *', '900');
        await press('Back');
        await press('Renew');
        expect(within(screen.getByLabelText('Waste 1')).getByLabelText('Estimated quantity *')).toHaveDisplayValue(
            '900',
        );
        expect((await storedCases()).filter(({ renews }) => renews)).toMatchObject([{ renews: 'A', testReport: '' }]);
    });

    test('gains no draft from a renewal that is left untouched', async () => {
        await start('Cases', [old, rubble({ id: 'B' })]);
        await press('Renew');
        await press('Back');
        expect(screen.getByText('2 cases')).toBeOnTheScreen();
        expect(await statuses()).toEqual({ A: 'signed', B: 'draft' });
    });

    test('leaves the list once its waste is no longer produced', async () => {
        await start('Cases', [old]);
        await press(/Review due/);
        await press('No longer produced');
        await press('Back');
        expect(screen.queryByText(/yearly review/)).toBeNull();
    });
});
