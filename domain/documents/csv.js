import Papa from 'papaparse';
import { translatorFor } from '../../locales/index.js';
import { OPTIONAL_GROUPS } from '../cases/fields.js';
import { declaredGrounds } from '../cases/hazardGrounds.js';
import { currentRevision } from '../cases/wasteCase.js';
import { EXACT, fieldText, quantityOf } from '../cases/values.js';
import { displayCode, findEntry } from '../catalogue/entries.js';
import { displayMoment } from '../dates.js';
import { formatNumber } from '../numbers.js';

const BOM = '\ufeff';
const ROWS_PER_STEP = 200;
const FORMULA = /^[=+\-@\t\r]/;
// Excel would drop the zero of the tax code "01234567890", and make a date of the report number "12/2027".
const READ_AS_NUMBER = /^\d[\d\s.,/:%e-]*$/i;

const typed = (field) => ({
    title: `cases.fields.${field}`,
    value(wasteCase, { language }) {
        const text = fieldText(wasteCase, field, language);
        return READ_AS_NUMBER.test(text) ? `'${text}` : text;
    },
});
const plain = (field) => ({
    title: `cases.fields.${field}`,
    value: (wasteCase, { language }) => fieldText(wasteCase, field, language),
});
const derived = (key, value) => ({ title: `documents.csv.${key}`, value });

/** Always with a decimal comma: the Excel that splits on semicolons expects one. */
function quantityCell(wasteCase, { t }) {
    const { value, error } = quantityOf(wasteCase);
    if (!error) return formatNumber(value, 'it', { ...EXACT, grouped: false });
    return error === 'empty' ? '' : t('cases.unreadQuantity', { text: wasteCase.quantity.trim() });
}

const COLUMNS = [
    derived('reference', (wasteCase) => wasteCase.reference),
    plain('date'),
    derived('status', (wasteCase, { t }) => t(`cases.status.${wasteCase.status}`)),
    ...['client', 'job', 'site'].map(typed),
    { title: 'cases.fields.code', value: ({ code }) => (code ? displayCode(code) : '') },
    derived('wording', ({ code }, { language }) => findEntry(code)?.description[language]),
    derived('hazardous', ({ code }, { t }) => code && t(`documents.csv.${findEntry(code)?.hazardous ? 'yes' : 'no'}`)),
    derived('hps', (wasteCase) => declaredGrounds(wasteCase).join(' ')),
    typed('description'),
    plain('physicalState'),
    { title: 'cases.fields.quantity', value: quantityCell },
    { title: 'cases.fields.unit', value: ({ unit }, { t }) => t(`cases.units.${unit}`) },
    ...['originProcess', 'destinationFacility', 'hazardBasis', 'testReport'].map(typed),
    plain('testReportDate'),
    ...['laboratory', ...OPTIONAL_GROUPS.producer, ...OPTIONAL_GROUPS.waste, ...OPTIONAL_GROUPS.landfill].map(typed),
    typed('notes'),
    ...['bases', 'samplingDate'].map(plain),
    ...['samplingRecord', ...OPTIONAL_GROUPS.transport, ...OPTIONAL_GROUPS.statements].map(typed),
    derived('photos', (wasteCase) => wasteCase.photos.length),
    derived('revision', (wasteCase) => currentRevision(wasteCase)?.number),
    derived('signer', (wasteCase) => currentRevision(wasteCase)?.signerName),
    derived(
        'signedAt',
        (wasteCase) => currentRevision(wasteCase) && displayMoment(currentRevision(wasteCase).signedAt),
    ),
];

const linesOf = (rows) => `${Papa.unparse(rows, { delimiter: ';', escapeFormulae: FORMULA })}\r\n`;

/** One row a case. `onProgress(done, total)` is awaited between steps, so that the screen can redraw. */
export async function archiveCsv(cases, language, onProgress) {
    const context = { language, t: translatorFor(language) };
    const parts = [BOM, linesOf([COLUMNS.map(({ title }) => context.t(title))])];
    for (let done = 0; done < cases.length; done += ROWS_PER_STEP) {
        await onProgress?.(done, cases.length);
        const step = cases.slice(done, done + ROWS_PER_STEP);
        parts.push(linesOf(step.map((wasteCase) => COLUMNS.map(({ value }) => value(wasteCase, context)))));
    }
    return parts.join('');
}
