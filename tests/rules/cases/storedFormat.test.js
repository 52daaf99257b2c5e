import { imagePathsOf, renderDocument } from '../../../domain/documents/render.js';
import { reportContent } from '../../../domain/documents/report.js';
import { RECORD_KINDS } from '../../../domain/recordKinds.js';
import { decodeRecord } from '../../../domain/records.js';
import { i18n } from '../../../locales/index.js';
import storedCase from '../../fixtures/format-1/case.json';
import storedProfile from '../../fixtures/format-1/profile.json';
import storedRecords from '../../fixtures/format-1/records.json';
import storedRevision from '../../fixtures/format-1/revision.json';
import { assessmentOf, completeCase } from '../../support/cases.js';

// These files are what format 1 left on users' phones. Never regenerate them: add a migration.
const read = (stored, kind) => decodeRecord(JSON.stringify(stored), RECORD_KINDS[kind]);

test('a format-1 case and profile still open and print', () => {
    const record = read(storedCase, 'case');
    expect(record).toMatchObject({ code: '170503', status: 'signed', declaredHps: ['HP10', 'HP14'] });
    const html = renderDocument(reportContent(record, read(storedProfile, 'profile'), 'en'), {});
    expect(html).toContain('12.5 t');
    expect(html).toContain('3,500 mg/kg');
});

test.each(Object.entries({ ...storedRecords, case: storedCase, profile: storedProfile, revision: storedRevision }))(
    'a format-1 %s loses no field',
    (kind, stored) => expect({ data: read(stored, kind) }).toMatchObject({ data: stored.data }),
);

test('a case stored before a field existed takes its fallback', () => {
    const { notes, ...data } = storedCase.data;
    expect(read({ format: 1, data }, 'case')).toMatchObject({ notes: '', copyOf: null });
});

test('a new case with a calculation reads back as it was written', () => {
    const data = completeCase({ assessment: assessmentOf({ 'lead-compounds': '3500', benzene: '<0,5' }) });
    expect(read({ format: 2, data }, 'case')).toEqual(data);
});

test('a migration runs on older data only', () => {
    const kind = { schema: RECORD_KINDS.language.schema, migrations: { 1: (name) => name.slice(-2) } };
    expect(decodeRecord('{"format":1,"data":"lang-it"}', kind)).toBe('it');
    expect(() => decodeRecord('{"format":2,"data":"lang-it"}', kind)).toThrow('damaged');
});

test.each([
    [{ format: 1, data: { ...storedCase.data, revisions: [] } }, 'damaged'],
    [{ ...storedCase, format: 0 }, 'damaged'],
    [null, 'damaged'],
    [{ ...storedCase, format: 3 }, 'newer'],
])('unreadable case %# is refused with its reason', (stored, reason) => {
    expect(() => read(stored, 'case')).toThrow(reason);
});

test('a format-1 revision prints from its own words and images alone', () => {
    const { sheet, report, signature } = read(storedRevision, 'revision');
    const translate = jest.spyOn(i18n, 't');
    expect(renderDocument(sheet.it, {}, signature)).toContain('Firmata il 06/01/2027 10:00');
    expect(renderDocument(report.en, {}, signature)).toContain('soil and stones containing hazardous substances');
    expect(translate).not.toHaveBeenCalled();
    expect(imagePathsOf(sheet.it)).toEqual(storedCase.data.revisions[0].imagePaths);
});
