import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { doubtsOf } from '../../../domain/cases/doubts';
import { newAttachment } from '../../../domain/cases/wasteCase';
import { writeText } from '../../../services/files';
import { pdfPages } from '../../../services/pdfText';
import { archivedFiles, filesUnder, wipeDevice } from '../../support/device';
import { press, type } from '../../support/renderApp';
import { soilText } from '../../support/soilReport';
import { field, openFor, pressText, soilCase, stored, verdict } from './steps';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// The browser tests run the PDF library itself.
jest.mock('../../../services/pdfText', () => ({ pdfPages: jest.fn() }));

beforeEach(wipeDevice);

async function open(name, text) {
    const file = new File(Paths.cache, 'DocumentPicker', name);
    file.create({ intermediates: true });
    file.write(text);
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: file.uri, size: text.length }] });
    await press('Open report');
}

const nextPdfHolds = (...lines) =>
    pdfPages.mockResolvedValueOnce({
        pages: [lines.map((text, at) => ({ text, x: 0, y: 20 * at, width: 200, height: 10 }))],
    });

async function openPdf(name, ...lines) {
    nextPdfHolds(...lines);
    await open(name, `%PDF-1.7 ${name} %%EOF`);
}

async function paste(text) {
    await press('Paste text');
    await type('Text of the test report', text);
    await press('Read the text');
}

test("a Windows CSV's results, number and date go to the case, and no copy of it is left behind", async () => {
    const wasteCase = soilCase();
    await openFor(wasteCase);
    await open('suolo.csv', Uint8Array.from(Buffer.from(soilText(), 'latin1')));
    await press('Use 60 results');
    expect(verdict().getByText('Hazardous: HP10, HP14')).toBeOnTheScreen();
    await press('Save to the case');

    expect(await stored(wasteCase)).toMatchObject({
        testReport: '26/0412',
        testReportDate: '2026-12-14',
        declaredHps: ['HP10', 'HP14'],
        attachments: [],
    });
    expect(filesUnder(Paths.cache)).toEqual({});
});

test('a second report is added to the first, and a third replaces both with their numbers and files', async () => {
    const wasteCase = soilCase();
    const saved = async () => {
        await press('Save to the case');
        const { testReport, testReportDate, attachments, assessment } = await stored(wasteCase);
        return [testReport, testReportDate, attachments.map(({ name }) => name), assessment.rows.length];
    };
    await openFor(wasteCase);
    await openPdf('a.pdf', 'Rapporto di prova n. 1 del 01/12/2026', 'Piombo mg/kg 12');
    await press('Use 1 result');
    expect(await saved()).toEqual(['1', '2026-12-01', ['a.pdf'], 1]);
    expect(Object.values(archivedFiles())).toEqual(['%PDF-1.7 a.pdf %%EOF']);
    const files = [{ fingerprint: expect.any(Number) }];
    expect(await stored(wasteCase)).toMatchObject({ attachments: files, assessment: { sourceFiles: files } });

    await openPdf('b.pdf', 'Rapporto di prova n. 2 del 02/12/2026', 'Zinco mg/kg 40');
    await press('Use 1 result');
    await press('Add to the results');
    expect(await saved()).toEqual(['1, 2', '2026-12-01', ['a.pdf', 'b.pdf'], 2]);

    await paste('Rame mg/kg 9');
    await press('Use 1 result');
    await press('Replace the results');
    expect(await saved()).toEqual(['', null, [], 1]);
});

test('an attached report is read without picking it again, and stays attached once', async () => {
    const pdf = '%PDF-1.7 c.pdf %%EOF';
    const attachment = newAttachment('A', 'labReport', 'c.pdf', pdf.length);
    const wasteCase = soilCase({ id: 'A', attachments: [attachment] });
    await writeText(attachment.path, pdf);
    await openFor(wasteCase);
    nextPdfHolds('Rapporto di prova n. 5 del 01/12/2026', 'Piombo mg/kg 9000');
    await press('Read the attached c.pdf');
    await press('Use 1 result');
    await press('Save to the case');

    expect(await stored(wasteCase)).toMatchObject({
        testReport: '5',
        declaredHps: ['HP10', 'HP14'],
        attachments: [attachment],
    });
    expect(Object.values(archivedFiles())).toEqual([pdf]);
    expect(screen.getByRole('button', { name: 'Read the attached c.pdf' })).toBeOnTheScreen();
});

test.each([
    ['873', ['findingRemoved|170504|HP10|HP14']],
    ['8731', []],
])('lead read as 8730 and changed to %s before the first save raises %j', async (text, keys) => {
    const wasteCase = soilCase();
    await openFor(wasteCase);
    await paste(`Rapporto di prova n. 5 del ${wasteCase.date}\nPiombo mg/kg 8730`);
    await press('Use 1 result');
    await type(field('Piombo'), text);
    await press('Save to the case');
    expect(doubtsOf(await stored(wasteCase)).map(({ key }) => key)).toEqual(keys);
});

test('a ground is also remembered when its result is corrected while the report is checked', async () => {
    const wasteCase = soilCase();
    await openFor(wasteCase);
    await paste('Piombo mg/kg 8730');
    await pressText('8730 mg/kg');
    await type('Result', '873');
    await press('Confirm');
    await press('Use 1 result');
    await press('Save to the case');
    expect(await stored(wasteCase)).toMatchObject({ declaredHps: [], removedFinding: { grounds: ['HP10', 'HP14'] } });
});

test('a report with another dry matter cannot be added', async () => {
    await openFor(soilCase());
    for (const percent of [80, 60]) {
        await paste(`Residuo a 105 °C % ${percent}\nPiombo mg/kg 12`);
        await press('Use 2 results');
    }
    expect(screen.getByText(/different dry matter/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to the results' })).toBeNull();
});

test('doubtful and unread lines must be settled, and one answer chooses the sample for all', async () => {
    const wasteCase = soilCase();
    await openFor(wasteCase);
    await paste(
        'Parametro;UM;Campione 1;Campione 2\nArsenico;mg/kg;12;15\nPiombo;mg/kg;140;<5\nZinco;mg/kg;88;91\nRame;mg/kg;in corso;',
    );
    expect(screen.getByRole('button', { name: '4 lines to check' })).toBeDisabled();
    await press('Campione 2');
    await press('Leave out');
    await press('Use 3 results');
    await press('Save to the case');
    const { rows } = (await stored(wasteCase)).assessment;
    expect(rows.map(({ sign, value }) => sign + value)).toEqual(['=15', '<5', '=91']);
});

test('one tap takes the second of two reports, with its own number and date', async () => {
    const wasteCase = soilCase();
    const report = (number, lead) =>
        `Rapporto di prova n. ${number} del ${number - 60}/12/2026\nPiombo mg/kg ${lead}\nRame mg/kg 9`;
    await openFor(wasteCase);
    await paste(`${report(71, 12)}\n${report(72, 140)}`);
    await press('Only 72');
    await press('Use 2 results');
    await press('Save to the case');
    const { testReport, testReportDate, assessment } = await stored(wasteCase);
    expect(testReportDate).toBe('2026-12-12');
    expect([testReport, ...assessment.rows.map(({ value }) => value)]).toEqual(['72', 140, 9]);
});

test('a file that cannot be read gets its cause', async () => {
    await openFor(soilCase());
    pdfPages.mockResolvedValueOnce({ error: 'locked' });
    await open('locked.pdf', '%PDF-1.7 %%EOF');
    expect(screen.getByText(/locked with a password/)).toBeOnTheScreen();
    await open('cut.pdf', '%PDF-1.7');
    expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
    await open('large.csv', 'x'.repeat(11 * 1024 * 1024));
    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
    expect(filesUnder(Paths.cache)).toEqual({});
});
