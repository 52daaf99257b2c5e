import { displayCode, findEntry } from '../catalogue/entries.js';
import { verdictOf } from '../hazard/assessment.js';
import { parseNumber } from '../numbers.js';
import { calculatedGrounds, declaredGrounds, hazardGrounds } from './hazardGrounds.js';

// A problem is `{ error, ...values }`, worded by `problemText` under `cases.problems`.
const required = (text, error) => (text.trim() ? null : { error });
const codeList = (codes) => codes.map(displayCode).join(', ');

export function codeProblem(entry) {
    if (!entry) return { error: 'codeMissing' };
    return entry.withdrawn ? { error: 'codeWithdrawn', successors: codeList(entry.successors) } : null;
}

// A text that is no number takes the number parser's own message.
function quantityProblem(text) {
    const parsed = parseNumber(text);
    if (parsed.error === 'empty' || parsed.value === 0) return { error: 'quantityMissing' };
    return parsed.error ? parsed : null;
}

/** The hazardous mirror entries that the case's own HPs call for, when it has the non-hazardous one. */
export function codesCalledFor(wasteCase) {
    const entry = findEntry(wasteCase.code);
    return entry && !entry.hazardous && hazardGrounds(wasteCase).length > 0 ? entry.mirrorPartners : [];
}

function hazardProblem(wasteCase, entry) {
    if (entry?.hazardous) return declaredGrounds(wasteCase).length > 0 ? null : { error: 'hpMissing' };
    const partners = codesCalledFor(wasteCase);
    if (partners.length === 0) return null;
    return { error: 'mirrorHazardous', grounds: hazardGrounds(wasteCase).join(', '), partners: codeList(partners) };
}

/** Why a case cannot be signed, by field, in the editor's order. Empty when it can. */
export function signingProblems(wasteCase) {
    const entry = findEntry(wasteCase.code);
    const problems = {
        code: codeProblem(entry),
        client: required(wasteCase.client, 'clientMissing'),
        quantity: quantityProblem(wasteCase.quantity),
        destinationFacility: required(wasteCase.destinationFacility, 'destinationMissing'),
        declaredHps: hazardProblem(wasteCase, entry),
    };
    return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}

export const canSign = (wasteCase) => Object.keys(signingProblems(wasteCase)).length === 0;

function declarationDoubt(wasteCase) {
    const entry = findEntry(wasteCase.code);
    if (entry?.hazardous) {
        const declared = declaredGrounds(wasteCase);
        const omitted = calculatedGrounds(wasteCase.assessment).filter((ground) => !declared.includes(ground));
        return omitted.length > 0 ? { error: 'calculatedNotDeclared', grounds: omitted.join(', ') } : null;
    }
    if (entry?.mirror)
        return wasteCase.assessment && verdictOf(wasteCase.assessment, entry.code) === 'open'
            ? { error: 'calculationOpen' }
            : null;
    const grounds = hazardGrounds(wasteCase).join(', ');
    return entry && grounds ? { error: 'absoluteWithHps', grounds } : null;
}

// The physical state decides whether aspiration hazard counts towards HP5.
function stateDoubt({ assessment, physicalState }) {
    const assumed = assessment?.conditions.physicalState;
    return assumed && physicalState && assumed !== physicalState ? { error: 'calculationOtherState' } : null;
}

/** A doubt about hazard that is the technician's to settle, or null. It does not stop signing. */
export const hazardWarning = (wasteCase) => stateDoubt(wasteCase) ?? declarationDoubt(wasteCase);

export const signerProblems = ({ signerName, signerRole }) => ({
    signerName: required(signerName, 'signerNameMissing'),
    signerRole: required(signerRole, 'signerRoleMissing'),
});
