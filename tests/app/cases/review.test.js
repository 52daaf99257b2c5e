import { archivedFiles, filesUnder, pickerResult, sharedFiles, wipeDevice } from '../../support/device';

import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { newPhoto } from '../../../domain/cases/wasteCase';
import { dayOf } from '../../../domain/dates';
import { assessDraft, EMPTY_DRAFT } from '../../../domain/hazard/draft';
import * as files from '../../../services/files';
import { assessmentOf, caseRecords, clearAssessment, completeCase, PROFILE, row } from '../../support/cases';
import { press, renderApp, settle, type } from '../../support/renderApp';
import { drawSignature, openCase, signFromEditor, storedCases } from './steps';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(wipeDevice);

const signButton = () => screen.getByRole('button', { name: 'Sign' });

async function chooseCode(query, name) {
    await press(/^(Waste code|Code|EER code).*: /);
    fireEvent.changeText(screen.getAllByLabelText(/^Search/).at(-1), query);
    await settle();
    await press(name);
}

describe('the review', () => {
    test("shows a POP limit that is reached, as the verdict does, and the calculation's reasons", async () => {
        const assessment = { ...assessmentOf({ hbcdd: '7000' }), setAside: clearAssessment('170504').setAside };
        const { goTo, caseId } = await openCase('Review', { code: '170504', declaredHps: [], assessment });
        expect(screen.getByText(/7,000 mg\/kg \(limit /)).toBeOnTheScreen();
        expect(screen.getByText(/^Not relevant/)).toBeOnTheScreen();
        await goTo('HpAssessment', { caseId });
        expect(screen.getByTestId('verdict')).toHaveTextContent(/At the limit of .*Hexabromocyclododecane/);
    });

    test('shows the producer, and holds the pad back until an old report has a reason, which prints', async () => {
        await openCase('Review', { producerTaxCode: '01234567890', testReportDate: '2024-03-06' });
        expect(screen.getByText('01234567890')).toBeOnTheScreen();
        expect(signButton()).toBeDisabled();
        await press('Give a reason');
        await press(/have not changed since/);
        await press('Sign');
        await drawSignature();
        await press('Save signature');
        await press('Share the sheet');
        expect(sharedFiles[0].text).toMatch(/06\/03\/2024 is over a year old[^]*have not changed since/);
    });

    test('leads to the folded field that mends a problem, and back', async () => {
        await openCase('Review', { bases: ['analysis'], testReportDate: dayOf(new Date()) });
        await press('Mend');
        await type('Test report no.', '12/A');
        await press('Done');
        expect(signButton()).toBeEnabled();
    });

    test('takes the basis of a non-hazardous mirror code in one tap', async () => {
        await openCase('CaseEditor', { code: '170302', declaredHps: [], bases: [], originProcess: 'Milling' });
        await press('Review and sign');
        expect(signButton()).toBeDisabled();
        await press(/^Known origin/, 'checkbox');
        expect(signButton()).toBeEnabled();
    });

    test('stops on results that a kill left unsaved, until they are discarded', async () => {
        const wasteCase = completeCase();
        const work = { draft: { ...EMPTY_DRAFT, rows: [row('asbestos', '5000')] }, reports: [], seed: null };
        const records = { profile: PROFILE, ...caseRecords(wasteCase), [`work:hpAssessment:${wasteCase.id}`]: work };
        await renderApp({ route: 'Review', params: { caseIds: [wasteCase.id] }, records });
        expect(screen.getByText(/not saved to the case/)).toBeOnTheScreen();
        expect(signButton()).toBeDisabled();
        await press('Discard them');
        await press('Discard');
        expect(signButton()).toBeEnabled();
    });

    test('refuses photos that are too large to print, and so does the pad', async () => {
        const photos = Array.from({ length: 12 }, () => newPhoto('A'));
        for (const { path } of photos) await files.writeText(path, 'picture');
        const sizes = jest.spyOn(files, 'fileSize').mockResolvedValue(2e6);
        const { goTo, caseId } = await openCase('Review', { photos });
        expect(screen.getByText(/too large to print\. Remove \d/)).toBeOnTheScreen();
        expect(signButton()).toBeDisabled();

        await goTo('Signature', { caseIds: [caseId] });
        await drawSignature();
        await press('Save signature');
        expect(await storedCases()).toMatchObject([{ status: 'draft' }]);
        sizes.mockRestore();
    });
});

describe('a change', () => {
    test("of client asks about the old one's producer", async () => {
        await openCase('CaseEditor', { producerName: 'Rossi S.r.l.', producerTaxCode: '01234567890' });
        await type('Client *', 'Edil Bianchi');
        await press('Review and sign');
        expect(screen.getByText(/^The client has changed/)).toBeOnTheScreen();
        await press('Job and site', 'checkbox');
        await press('Clear those ticked');
        expect(await storedCases()).toMatchObject([
            { producerName: '', producerTaxCode: '', job: 'Rifacimento copertura' },
        ]);
    });

    test('of producer in a job asks about the tax code', async () => {
        await openCase('Job', { producerTaxCode: '01234567890' });
        await press(/^Producer/);
        await type('Producer', 'Demolizioni Neri');
        await press('Clear those ticked');
        expect(await storedCases()).toMatchObject([{ producerName: 'Demolizioni Neri', producerTaxCode: '' }]);
    });

    test('of state is taken into the calculation in one tap', async () => {
        const { assessment } = assessDraft({ ...EMPTY_DRAFT, rows: [row('benzene', '5')] }, 'it');
        await openCase('CaseEditor', { assessment });
        await press('Recalculate as Solid');
        expect(await storedCases()).toMatchObject([{ assessment: { conditions: { physicalState: 'solid' } } }]);
    });

    test('of code asks about the HPs, and a kept HP is refused on a non-hazardous code', async () => {
        await openCase('CaseEditor', { declaredHps: ['HP14'] });
        await chooseCode('160103', /^16 01 03/);
        await press('Keep all');
        await press('Review and sign');
        expect(screen.getByRole('alert')).toHaveTextContent(/non-hazardous, but you have declared HP14/);
    });

    test('of code on a label asks too', async () => {
        await openCase('Labels');
        await chooseCode('130205', /^13 02 05/);
        await press('Clear them');
        expect(screen.queryByDisplayValue('Lastre di eternit')).toBeNull();
        expect(screen.queryByRole('checkbox', { checked: true, name: /^HP/ })).toBeNull();
    });
});

describe('attachments', () => {
    const REPORT = '%PDF-1.7 results %%EOF';

    async function attach(buttonName, textsByName) {
        const assets = Object.entries(textsByName).map(([name, text]) => ({
            ...pickerResult(text).assets[0],
            name,
            size: text.length,
        }));
        getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
        await press(buttonName);
    }

    test('a file that is no whole PDF is refused by name, and stops no other', async () => {
        await openCase('CaseEditor');
        await press(/PDF attachments/);
        await attach('Attach a safety data sheet', {
            'scan.pdf': 'a picture',
            'cut.pdf': REPORT.slice(0, 12),
            'cut later.pdf': `${REPORT}\n7 0 obj`,
            'oil.pdf': REPORT,
        });
        expect(
            screen.getByText(/scan.pdf is not a PDF[^]*cut.pdf is incomplete[^]*later.pdf is incomplete/),
        ).toBeOnTheScreen();
        expect(await storedCases()).toMatchObject([{ attachments: [{ name: 'oil.pdf', kind: 'safetyData' }] }]);
        expect(filesUnder(Paths.cache)).toEqual({});

        await press('Remove oil.pdf');
        await press('Remove');
        expect(archivedFiles()).toEqual({});
    });

    test('stay with their revision after leaving the case, and are shared unchanged', async () => {
        await openCase('CaseEditor', { testReportDate: dayOf(new Date()) });
        await press(/PDF attachments/);
        await attach('Attach a test report', { 'RdP 12.pdf': REPORT });
        await signFromEditor();
        await press('Edit');
        await press('Return to draft');
        await press(/PDF attachments/);
        await press('Remove RdP 12.pdf');
        await press('Remove');
        await press('Back');
        await press('Share RdP 12.pdf');
        expect(sharedFiles).toEqual([{ name: expect.stringMatching(/12\.pdf$/), text: REPORT }]);
    });
});

test.each(['Compare', 'ChoiceGuide'])('a case started through %s keeps the description and state', async (way) => {
    const seed = { description: 'fanghi del piazzale', physicalState: 'sludge' };
    await renderApp({ route: way, params: { code: '170503', seed } });
    if (way === 'Compare') await press(/^Second.*: /);
    else for (const heading of [/^17\b/, /^17 05/]) await press(heading);
    await press(/^17 05 04/);
    if (way === 'Compare') await press(/^Open 17 05 04/);
    await press('Use in case');
    expect(await storedCases()).toMatchObject([{ ...seed, code: '170504' }]);
});
