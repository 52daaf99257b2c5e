import { mayBeFluid } from './engine.js';
import { withFlashPoints } from './flashPoint.js';
import { HP_CODES } from './properties.js';
import { LOWEST_LIMIT, unique, ZERO } from './range.js';
import { roleOf } from './roles.js';

/** Why a result can stay open. Each kind has its wording, and its usual reasons to close it, under `hazardPoints`. */
export const POINT_KINDS = [
    'markerHigh',
    'markersMissing',
    'markersOrDryMatter',
    'dryMatter',
    'compound',
    'chromium',
    'chromate',
    'fractions',
    'oilsAndFats',
    'belowLimit',
    'noCeiling',
    'sum',
    'congeners',
    'density',
    'indicative',
    'extremePh',
    'viscosity',
    'flashPoint',
    'flashPointGiven',
    'test',
    'unknownName',
    'unclassified',
    'otherUnit',
    'excluded',
    'earlierRules',
];

const GROUNDS = [...HP_CODES, 'POP'];

function testPoints({ results, lowTerms }, hydrocarbons, { physicalState }) {
    const rowsOf = (ids) =>
        lowTerms.filter(({ substance }) => ids.includes(substance.id)).flatMap(({ rowIds }) => rowIds);
    const isFluid = mayBeFluid(physicalState);
    const kindOf = ({ hp, reason }) =>
        ({ extremePh: 'extremePh', viscosityUnknown: 'viscosity' })[reason] ??
        (hp === 'HP3' && isFluid ? 'flashPoint' : 'test');
    const needed = results
        .filter(({ hp, outcome }) => outcome === 'testNeeded' && hp !== 'HP9')
        .map((result) => ({
            kind: kindOf(result),
            hps: [result.hp],
            rowIds: result.reason === 'extremePh' ? [] : rowsOf(result.contributors),
        }));
    return isFluid && hydrocarbons?.isFound
        ? [...needed, { kind: 'flashPoint', hps: ['HP3'], rowIds: hydrocarbons.rowIds }]
        : needed;
}

const doubtPoints = (hp, doubts) => doubts.map(({ kind, rowId }) => ({ kind, hps: [hp], rowIds: [rowId] }));

/**
 * A known substance with no classification matters once it could reach the lowest limit. A name that is not known could
 * be a POP, whose limits are far lower, so it matters at any amount.
 */
const unjudgedPoints = (lines) =>
    lines.flatMap((line) => {
        const role = roleOf(line);
        const point = (kind) => [{ kind, hps: [], rowIds: [line.id] }];
        if (role !== 'unclassified') return role === 'otherUnit' ? point(role) : [];
        if (!line.parameter) return line.range.high.gt(ZERO) ? point('unknownName') : [];
        return line.range.high.gte(LOWEST_LIMIT) ? point(role) : [];
    });

/** One point a kind, except that each test is settled on its own. */
function gathered(findings) {
    const groupOf = ({ kind, hps }) => (kind === 'test' ? hps[0] : kind);
    return unique(findings.map(groupOf))
        .map((group) => {
            const members = findings.filter((finding) => groupOf(finding) === group);
            const all = (field) => unique(members.flatMap((member) => member[field] ?? []));
            const hps = GROUNDS.filter((ground) => all('hps').includes(ground));
            return { kind: members[0].kind, hps, rowIds: all('rowIds'), substanceIds: all('substanceIds') };
        })
        .sort((a, b) => POINT_KINDS.indexOf(a.kind) - POINT_KINDS.indexOf(b.kind));
}

/** A reason is given for certain figures, so the key holds them: when one changes, the point opens again. */
function keyOf({ kind, hps, rowIds, substanceIds }, lines, { physicalState, dryMatterPercent, ph }) {
    const figures = lines
        .filter(({ id }) => rowIds.includes(id))
        .map(({ parameterId, name, sign, value, unit, basis, substance }) =>
            [substance?.id ?? parameterId ?? name, sign, value, unit, basis].join(' '),
        );
    const waste = [physicalState, dryMatterPercent, kind === 'extremePh' ? ph : null];
    return [kind, hps, substanceIds, figures.sort(), waste].join('|');
}

/** The points that the calculation leaves to the technician, each with the `reason` that closed it, or null. */
export function pointsOf({ lines, run, markers, pops, hydrocarbons }, conditions, closures) {
    const settled = [
        ...run.results
            .filter(({ outcome, reason }) => outcome === 'triggered' || reason === 'test' || reason === 'coveredByHp8')
            .map(({ hp }) => hp),
        ...(pops.some(({ makesHazardous, outcome }) => makesHazardous && outcome === 'over') ? ['POP'] : []),
    ];
    const findings = [
        ...markers,
        ...withFlashPoints(testPoints(run, hydrocarbons, conditions), lines),
        ...run.excesses.flatMap(({ hp, doubts }) => doubtPoints(hp, doubts)),
        ...pops
            .filter(({ makesHazardous, outcome }) => makesHazardous && outcome === 'open')
            .flatMap(({ range }) => doubtPoints('POP', range.doubts)),
    ]
        .map((finding) => ({ ...finding, hps: finding.hps.filter((hp) => !settled.includes(hp)) }))
        .filter(({ hps }) => hps.length);

    return gathered([...findings, ...unjudgedPoints(lines)]).map((point) => {
        const key = keyOf(point, lines, conditions);
        return { ...point, key, reason: closures[key] ?? null };
    });
}

/** A point for each of a report's findings that `rows` lack: it was left out at the reading, or deleted since. */
export function excludedPoints({ findings, closures }, rows) {
    const excluded = findings.filter(({ rowId }) => !rows.some(({ id }) => id === rowId));
    return [...new Map(excluded.map(({ source, parameterId }) => [source, parameterId]))].map(([source, id]) => {
        const key = `excluded|${source}`;
        return {
            key,
            kind: 'excluded',
            hps: [],
            rowIds: [],
            substanceIds: [id],
            source,
            reason: closures[key] ?? null,
        };
    });
}

/** The properties, and `POP`, that points with no reason keep open. */
export const groundsKeptOpen = (points) =>
    GROUNDS.filter((ground) => points.some(({ hps, reason }) => !reason && hps.includes(ground)));
