// Whether a row is a result on the eluate. Such a row never classifies, so one by mass needs more than a title over it.
import { foldText } from '../text.js';
import { ELUATE } from './notes.js';
import { isByMass, isByVolume, toMgPerKg } from './unit.js';

const LEACHED_KINDS = ['element', 'general'];
const DISSOLVED_MATTER = ['doc', 'tds'];
const ONLY_LEACHED = ['chloride', 'sulphate', 'F', ...DISSOLVED_MATTER];
const LEACHING_METHOD = /12457|l\/s/;
// The lowest limit of Annex III. Metals seldom leach so much, and a mistake from here up could clear a hazardous waste.
const MOST_LEACHED_MG_KG = 1000;

const isWeighed = ({ measure, parameter }) => isByMass(measure.unit) && parameter?.kind !== 'condition';
const isDissolved = ({ measure, parameter }) => isByVolume(measure.unit) && parameter?.kind !== 'condition';
const isOrganic = ({ parameter }) =>
    parameter && !LEACHED_KINDS.includes(parameter.kind) && !/phenols|cyanide/.test(parameter.id);

function isAmongDissolved(row) {
    const { rows } = row.section;
    return [-1, 1].every((step) => isByVolume(rows[rows.indexOf(row) + step]?.measure.unit));
}

/** Dissolved carbon and solids are measured only on an eluate, so a table that gives them by mass may be of one. */
function isBesideDissolvedMatter({ section, header }) {
    section.leachedHeaders ??= section.rows
        .filter((row) => isWeighed(row) && DISSOLVED_MATTER.includes(row.parameter?.id))
        .map((row) => row.header)
        .filter((own) => !section.rows.some((row) => row.header === own && isWeighed(row) && isOrganic(row)));
    return section.leachedHeaders.includes(header);
}

function evidenceOn(section, allRows) {
    const weighed = section.rows.filter(isWeighed);
    const elsewhere = new Set(allRows.filter((row) => row.section !== section).map(({ parameter }) => parameter?.id));
    const isOfLeaching = ({ parameter, line }) =>
        LEACHING_METHOD.test(line.folded) ||
        (parameter && (ONLY_LEACHED.includes(parameter.id) || elsewhere.has(parameter.id)));
    const firstDissolved = section.rows.findIndex(isDissolved);
    const hasOrganics = weighed.some(isOrganic);
    const isFollowedByEluate = allRows.some(
        (row) => row.section !== section && row.section.kind === 'eluate' && isDissolved(row),
    );
    return {
        hasDissolved: firstDissolved >= 0,
        hasOrganics,
        // A title that announces a leaching test stands over the whole report.
        isOverAll:
            section.isFirst &&
            weighed.length > 0 &&
            (firstDissolved < 0
                ? hasOrganics || isFollowedByEluate
                : section.rows.indexOf(weighed[0]) < firstDissolved),
        isByMass:
            firstDissolved < 0 &&
            !hasOrganics &&
            !section.isUnsure &&
            !section.isFirst &&
            (LEACHING_METHOD.test(section.title) || weighed.some(isOfLeaching)),
    };
}

/** `true`, `false`, or `undefined` when the report does not decide. */
function standsOnEluate(row, { rows, hasEluateHeading, hasMass }) {
    const { section, line, header } = row;
    if (ELUATE.test(`${foldText(line.isPart ? row.name : line.text)} ${row.name}`)) return true;
    if (header?.isOfEluate !== undefined) return header.isOfEluate;
    if (section.kind !== 'eluate') {
        if (/12457/.test(line.text)) return !isDissolved(row) || hasMass;
        if (isWeighed(row) && isBesideDissolvedMatter(row)) return undefined;
        // With no title to tell, a pH that stands between results in mg/l may be the eluate's.
        if (row.parameter?.id === 'ph')
            return hasMass && !hasEluateHeading && isAmongDissolved(row) ? undefined : false;
        return isDissolved(row) && hasMass && (hasEluateHeading || undefined);
    }
    if (isDissolved(row)) return true;
    if (['dry-matter', 'moisture'].includes(row.parameter?.id)) return false;

    const evidence = (section.evidence ??= evidenceOn(section, rows));
    if (evidence.isOverAll) return false;
    if (evidence.isByMass) return true;
    if (isByMass(row.measure.unit))
        return evidence.hasDissolved && row.followsHeading && evidence.hasOrganics ? false : undefined;

    // A pH has no unit to tell, so it goes with the results around it.
    const isMeasured = (other) => isWeighed(other) || isDissolved(other);
    const at = section.rows.indexOf(row);
    const [before, after] = [section.rows.slice(0, at).findLast(isMeasured), section.rows.slice(at).find(isMeasured)];
    const isSure = after
        ? isDissolved(after) && !(before && isWeighed(before))
        : !(before ? isWeighed(before) || row.followsHeading : section.isUnsure);
    return isSure || undefined;
}

/** Adds a doubt on the basis to a row that the report does not decide. */
export function isEluate(row, { value }, report) {
    const answer = standsOnEluate(row, report);
    const couldClassify = row.parameter?.kind !== 'general' && row.parameter?.id !== 'F' && isWeighed(row);
    const isTooMuch = answer && couldClassify && toMgPerKg(value ?? 0, row.measure.unit) >= MOST_LEACHED_MG_KG;
    if (answer === undefined || isTooMuch) row.doubts.add('basis');
    return answer === undefined ? isDissolved(row) : answer && !isTooMuch;
}
