import { profileSchema } from '../../../domain/cases/profile.js';
import { storedCaseSchema } from '../../../domain/cases/record.js';
import { frozenSchema } from '../../../domain/documents/issue.js';
import { imagePathsOf, renderDocument } from '../../../domain/documents/render.js';
import { reportContent } from '../../../domain/documents/report.js';
import { decodeRecord } from '../../../domain/records.js';
import { i18n } from '../../../locales/index.js';
import storedCase from '../../fixtures/format-1/case.json';
import storedProfile from '../../fixtures/format-1/profile.json';
import storedRevision from '../../fixtures/format-1/revision.json';

// These files are what format 1 left on users' phones. Never regenerate them: add a migration.
const read = (stored, schema) => decodeRecord(JSON.stringify(stored), schema);

test('a format-1 case and profile still open and print', () => {
    const record = read(storedCase, storedCaseSchema);
    expect(record).toMatchObject({ code: '170503', status: 'signed', declaredHps: ['HP10', 'HP14'] });
    const html = renderDocument(reportContent(record, read(storedProfile, profileSchema), 'en'), {});
    expect(html).toContain('12.5 t');
    expect(html).toContain('3,500 mg/kg');
});

test('a format-1 revision prints from its own words and images alone', () => {
    const { sheet, report, signature } = read(storedRevision, frozenSchema);
    const translate = jest.spyOn(i18n, 't');
    expect(renderDocument(sheet.it, {}, signature)).toContain('Firmata il 06/01/2027 10:00');
    expect(renderDocument(report.en, {}, signature)).toContain('soil and stones containing hazardous substances');
    expect(translate).not.toHaveBeenCalled();
    expect(imagePathsOf(sheet.it)).toEqual(storedCase.data.revisions[0].imagePaths);
});
