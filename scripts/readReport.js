// Usage: npm run -s read-report -- FILE. Reads a PDF, CSV or text report as the app does, and prints one JSON object.
import { readFileSync, statSync } from 'node:fs';
import { reportVerdict } from '../domain/hazard/verdict.js';
import { conditionsOf, isCondition } from '../domain/lab/conditions.js';
import * as limits from '../domain/lab/limits.js';
import { parameterById } from '../domain/lab/parameters.js';
import strings from '../locales/en/lab.json' with { type: 'json' };
import { readReportBytes } from '../services/reportReader.js';

const asResult = ({ name, parameterId, value, sign, unit, basis, doubts }) => ({
    name,
    cas: parameterById(parameterId)?.cas ?? null,
    value,
    below: sign === '<' || sign === '≤',
    unit,
    basis,
    review: doubts.length > 0,
});

async function read(path) {
    const file = path && statSync(path, { throwIfNoEntry: false });
    if (!file?.isFile()) return { error: 'unopened' };
    return limits.isTooLarge(file.size) ? { error: 'tooLarge' } : readReportBytes(readFileSync(path));
}

function printable({ error, reportNumber, reportDate, readings, unread }) {
    if (error) return { error: strings.error[error].replace(/{{(\w+)}}/g, (_, name) => ({ ...limits })[name]) };

    const isSettledCondition = (reading) => isCondition(reading) && reading.doubts.length === 0;
    const conditions = conditionsOf(readings.filter(isSettledCondition));
    const rows = readings.filter((reading) => !isCondition(reading));
    const { triggered, open, popExceeded } = reportVerdict({ rows, ...conditions });
    return {
        reportNumber,
        reportDate,
        ...conditions,
        results: readings.filter((reading) => !isSettledCondition(reading)).map(asResult),
        unread: unread.map(({ source, page }) => (page ? `Page ${page} has no text` : source)),
        verdict: { triggered, open, popExceeded },
    };
}

const report = await read(process.argv[2]);
console.log(JSON.stringify(printable(report)));
process.exitCode = report.error ? 1 : 0;
