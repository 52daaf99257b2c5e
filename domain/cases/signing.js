import { displayCode, findEntry } from '../catalogue/entries.js';
import { verdictOf } from '../hazard/assessment.js';
import { parseNumber } from '../numbers.js';
import { inHpOrder, triggeredHps } from './record.js';

// A problem is `{ key, ...values }`, worded under `cases.problems`.
const required = (text, key) => (text.trim() ? null : { key });
const codeList = (codes) => codes.map(displayCode).join(', ');

export function codeProblem(entry) {
    if (!entry) return { key: 'codeMissing' };
    return entry.withdrawn ? { key: 'codeWithdrawn', successors: codeList(entry.successors) } : null;
}

// A text that is no number takes the number parser's own message.
function quantityProblem(text) {
    const parsed = parseNumber(text);
    if (parsed.error === 'empty' || parsed.value === 0) return { key: 'quantityMissing' };
    return parsed.error ? { key: 'number', parsed } : null;
}

/** What makes the waste hazardous, whether declared or calculated: "HP7, HP14, POP", or "" for nothing. */
const hazardGrounds = ({ declaredHps, popGround, assessment }) =>
    [
        ...inHpOrder([...declaredHps, ...triggeredHps(assessment)]),
        ...(popGround || assessment?.popExceeded ? ['POP'] : []),
    ].join(', ');

/** The hazardous mirror entries that the case's own HPs call for, when it has the non-hazardous one. */
export function codesCalledFor(record) {
    const entry = findEntry(record.code);
    return entry && !entry.hazardous && hazardGrounds(record) ? entry.mirrorPartners : [];
}

function hazardProblem(record, entry) {
    if (entry?.hazardous) return record.declaredHps.length > 0 || record.popGround ? null : { key: 'hpMissing' };
    const partners = codesCalledFor(record);
    if (partners.length === 0) return null;
    return { key: 'mirrorHazardous', grounds: hazardGrounds(record), partners: codeList(partners) };
}

/** Why a case cannot be signed, by field, in the editor's order. Empty when it can. */
export function signingProblems(record) {
    const entry = findEntry(record.code);
    const problems = {
        code: codeProblem(entry),
        client: required(record.client, 'clientMissing'),
        quantity: quantityProblem(record.quantity),
        destinationFacility: required(record.destinationFacility, 'destinationMissing'),
        declaredHps: hazardProblem(record, entry),
    };
    return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}

export const canSign = (record) => Object.keys(signingProblems(record)).length === 0;

function declarationDoubt(record) {
    const entry = findEntry(record.code);
    if (entry?.hazardous) {
        const omitted = triggeredHps(record.assessment).filter((hp) => !record.declaredHps.includes(hp));
        if (record.assessment?.popExceeded && !record.popGround) omitted.push('POP');
        return omitted.length > 0 ? { key: 'calculatedNotDeclared', grounds: omitted.join(', ') } : null;
    }
    if (entry?.mirror)
        return record.assessment && verdictOf(record.assessment) === 'open' ? { key: 'calculationOpen' } : null;
    const grounds = hazardGrounds(record);
    return entry && grounds ? { key: 'absoluteWithHps', grounds } : null;
}

// The physical state decides whether aspiration hazard counts towards HP5.
function stateDoubt({ assessment, physicalState }) {
    const assumed = assessment?.conditions.physicalState;
    return assumed && physicalState && assumed !== physicalState ? { key: 'calculationOtherState' } : null;
}

/** A doubt about hazard that is the technician's to settle, or null. It does not stop signing. */
export const hazardWarning = (record) => stateDoubt(record) ?? declarationDoubt(record);

export const signerProblems = ({ signerName, signerRole }) => ({
    signerName: required(signerName, 'signerNameMissing'),
    signerRole: required(signerRole, 'signerRoleMissing'),
});
