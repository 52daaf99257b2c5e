import { translatorFor } from '../../locales/index.js';
import { describeAssessment, describeEntries } from '../hazard/describe.js';
import { listOf } from '../hazard/describePoints.js';
import { inCurrentShape } from '../hazard/formatOne.js';
import { exactNumber } from '../hazard/wording.js';
import { tableBlock, textBlock } from './content.js';
import { noticesOf, popText } from './findings.js';

const linesOf = (...texts) => texts.filter(Boolean).join('\n');
const casLine = (cas) => (cas ? `CAS ${cas}` : '');

function resultBlocks(entries, language) {
    const t = translatorFor(language);
    const eluates = entries.filter(({ role }) => role === 'eluate');
    const resultRow = ({ name, cas, printed, calculated, compound, classification, treatment }) => ({
        cells: [
            [name, casLine(cas)],
            printed,
            [calculated, compound && calculated && t('documents.report.as', { compound })],
            // The compounds have a table of their own.
            [classification, compound && calculated ? '' : treatment],
        ],
    });
    return [
        tableBlock(
            language,
            { parameter: 23, printed: 18, calculated: 21, classes: 38 },
            entries.filter(({ role }) => role !== 'eluate').map(resultRow),
        ),
        tableBlock(
            language,
            { eluate: 23, printed: 77 },
            eluates.map(({ name, printed }) => ({ cells: [name, printed] })),
        ),
        eluates.length > 0 && textBlock(t('documents.report.eluates')),
    ];
}

const WHY = { assumed: 'assumed', chosen: 'chosen', substance: 'measured' };

function compoundBlocks(entries, { rows }, language) {
    const t = translatorFor(language);
    const metals = entries
        .map((entry, index) => ({ ...rows[index], ...entry }))
        .filter(({ compound, calculated }) => compound && calculated);
    const compoundRow = ({ name, compound, substance, factor, role, reason }) => ({
        cells: [
            name,
            [compound, casLine(substance.cas)].filter(Boolean).join(', '),
            exactNumber(factor, language),
            [t(`documents.report.${WHY[role]}`), reason?.[language] ?? ''],
        ],
    });
    return [
        tableBlock(language, { element: 18, compound: 41, factor: 9, reason: 32 }, metals.map(compoundRow)),
        metals.some(({ role }) => role === 'assumed') && textBlock(t('documents.report.compoundsNote')),
    ];
}

/** A figure that rests on a "<" result is shown with it, so that it is not taken for a measurement. */
function belowLimitNote({ checks, highChecks }, { terms, rows }, entries, t) {
    const ids = [...checks, ...highChecks].flatMap(({ contributors }) => contributors);
    const rowIds = terms.filter(({ id }) => ids.includes(id)).flatMap((term) => term.rowIds);
    const below = entries.filter(({ id }, index) => rowIds.includes(id) && ['<', '≤'].includes(rows[index].sign));
    const results = listOf(below.map(({ name, printed }) => `${name} ${printed}`));
    return results && t('documents.report.belowLimit', { results });
}

function propertyRow({ hp, name, outcome, outcomeLabel, reason, checks, contributors }, note, isDeclared, t) {
    const workings = checks.flatMap(({ rule, figure }) => [
        t('hazard.result.rule', { rule }),
        figure && t('hazard.result.value', { figure }),
    ]);
    return {
        cells: [
            `${hp} ${name}`,
            hp === 'HP9' && outcome === 'testNeeded' ? t('documents.report.notCalculable') : outcomeLabel,
            t(isDeclared ? 'documents.yes' : 'documents.no'),
            [linesOf(reason, ...workings), linesOf(contributors, note)],
        ],
        strong: isDeclared || outcome === 'triggered',
    };
}

/** The report's sections on a calculation: its results, compounds, properties and POP check. */
export function calculationSections({ assessment: saved, declaredHps }, language) {
    const t = translatorFor(language);
    const assessment = inCurrentShape(saved);
    const entries = describeEntries(assessment, language);
    const { results, pops, facts } = describeAssessment(assessment, language);
    const notices = noticesOf(assessment, language).map(({ text }) => text);
    const popRow = ({ name, amount, limit, outcome, outcomeLabel }) => ({
        cells: [name, amount, limit, outcomeLabel],
        strong: outcome === 'over',
    });
    return {
        results: [
            textBlock(facts.join('\n')),
            ...resultBlocks(entries, language),
            notices.length > 0 && textBlock(...notices),
        ],
        compounds: compoundBlocks(entries, assessment, language),
        properties: [
            tableBlock(
                language,
                { property: 23, calculation: 14, declared: 10, rule: 53 },
                results.map((result, index) => {
                    const note = belowLimitNote(assessment.results[index], assessment, entries, t);
                    return propertyRow(result, note, declaredHps.includes(result.hp), t);
                }),
            ),
        ],
        pops: [
            tableBlock(language, { pop: 36, calculated: 22, limit: 16, finding: 26 }, pops.map(popRow)),
            textBlock(pops.length > 0 ? t('documents.pops.scope') : popText(assessment, language)),
        ],
    };
}
