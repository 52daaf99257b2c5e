import { usualReason } from './reasons.js';
import { THRESHOLDS } from './thresholds.js';

const flashPointsIn = (lines) => lines.filter(({ parameterId }) => parameterId === 'flash-point');

const isCelsius = ({ unit, value }) => value !== null && /^\W*° ?c\W*$/i.test(unit ?? '');

function isUnderLimit(line) {
    const { sign, value } = line;
    const limit = THRESHOLDS.flashPointCelsius;
    return isCelsius(line) && sign !== '>' && (value < limit || (sign === '<' && value === limit));
}

const mayBeUnderLimit = (line) => !isCelsius(line) || line.sign === '<' || line.value < THRESHOLDS.flashPointCelsius;

/** A liquid's flash point under the limit is a positive test for HP3, unless the technician has recorded another. */
export function withFlashPointTest(conditions, lines) {
    const isFlammable = conditions.physicalState === 'liquid' && flashPointsIn(lines).some(isUnderLimit);
    if (!isFlammable || 'HP3' in conditions.testResults) return conditions;
    return {
        ...conditions,
        testResults: { ...conditions.testResults, HP3: true },
        testReasons: { ...conditions.testReasons, HP3: usualReason('flashPoint') },
    };
}

/** No flash point rules HP3 out by itself: gas oils have a higher limit, and the property has other criteria. */
export function withFlashPoints(findings, lines) {
    const printed = flashPointsIn(lines);
    const others = findings.filter(({ kind }) => kind !== 'flashPoint');
    const matters = others.length < findings.length || printed.some(mayBeUnderLimit);
    if (printed.length === 0 || !matters) return findings;
    return [...others, { kind: 'flashPointGiven', hps: ['HP3'], rowIds: printed.map(({ id }) => id) }];
}
