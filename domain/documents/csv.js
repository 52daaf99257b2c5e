import Papa from 'papaparse';
import { translatorFor } from '../../locales/index.js';
import { OPTIONAL_GROUPS } from '../cases/fields.js';
import { currentRevision } from '../cases/record.js';
import { EXACT, fieldText } from '../cases/values.js';
import { displayCode, findEntry } from '../catalogue/entries.js';
import { displayMoment } from '../dates.js';
import { formatNumber, parseNumber } from '../numbers.js';

const BOM = '\ufeff';
const ROWS_PER_STEP = 200;
const FORMULA = /^[=+\-@\t\r]/;
// Excel would drop the zero of the tax code "01234567890", and make a date of the report number "12/2027".
const READ_AS_NUMBER = /^\d[\d\s.,/:%e-]*$/i;

const typed = (field) => ({
    title: `cases.fields.${field}`,
    value(record, { language }) {
        const text = fieldText(record, field, language);
        return READ_AS_NUMBER.test(text) ? `'${text}` : text;
    },
});
const plain = (field) => ({
    title: `cases.fields.${field}`,
    value: (record, { language }) => fieldText(record, field, language),
});
const derived = (key, value) => ({ title: `documents.csv.${key}`, value });

/** Always with a decimal comma: the Excel that splits on semicolons expects one. */
function quantityCell({ quantity }, { t }) {
    const { value, error } = parseNumber(quantity);
    if (!error) return formatNumber(value, 'it', { ...EXACT, grouped: false });
    return error === 'empty' ? '' : t('cases.unreadQuantity', { text: quantity.trim() });
}

const COLUMNS = [
    derived('reference', (record) => record.reference),
    plain('date'),
    derived('status', (record, { t }) => t(`cases.status.${record.status}`)),
    ...['client', 'job', 'site'].map(typed),
    { title: 'cases.fields.code', value: ({ code }) => (code ? displayCode(code) : '') },
    derived('wording', ({ code }, { language }) => findEntry(code)?.description[language]),
    derived('hazardous', ({ code }, { t }) => code && t(`documents.csv.${findEntry(code)?.hazardous ? 'yes' : 'no'}`)),
    derived('hps', ({ declaredHps, popGround }) => [...declaredHps, ...(popGround ? ['POP'] : [])].join(' ')),
    typed('description'),
    plain('physicalState'),
    { title: 'cases.fields.quantity', value: quantityCell },
    { title: 'cases.fields.unit', value: ({ unit }, { t }) => t(`cases.units.${unit}`) },
    ...['originProcess', 'destinationFacility', 'hazardBasis', 'testReport'].map(typed),
    plain('testReportDate'),
    ...['laboratory', ...OPTIONAL_GROUPS.producer, ...OPTIONAL_GROUPS.waste, ...OPTIONAL_GROUPS.landfill].map(typed),
    typed('notes'),
    derived('photos', (record) => record.photos.length),
    derived('revision', (record) => currentRevision(record)?.number),
    derived('signer', (record) => currentRevision(record)?.signerName),
    derived('signedAt', (record) => currentRevision(record) && displayMoment(currentRevision(record).signedAt)),
];

const linesOf = (rows) => `${Papa.unparse(rows, { delimiter: ';', escapeFormulae: FORMULA })}\r\n`;

/** One row a case. `onProgress(done, total)` is awaited between steps, so that the screen can redraw. */
export async function archiveCsv(records, language, onProgress) {
    const context = { language, t: translatorFor(language) };
    const parts = [BOM, linesOf([COLUMNS.map(({ title }) => context.t(title))])];
    for (let done = 0; done < records.length; done += ROWS_PER_STEP) {
        await onProgress?.(done, records.length);
        const step = records.slice(done, done + ROWS_PER_STEP);
        parts.push(linesOf(step.map((record) => COLUMNS.map(({ value }) => value(record, context)))));
    }
    return parts.join('');
}
