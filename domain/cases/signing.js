import { displayCode, findEntry } from '../catalogue/entries.js';
import { dayOf } from '../dates.js';
import { verdictOf } from '../hazard/assessment.js';
import { awaitsAnswer } from './dependents.js';
import { doubtsOf } from './doubts.js';
import { declaredGrounds, hazardGrounds } from './hazardGrounds.js';
import { findsAsbestos } from './presence.js';
import { quantityOf } from './values.js';

// A problem is `{ error, ...values }`, worded by `problemText` under `cases.problems`.
const required = (text, error) => (text.trim() ? null : { error });
const codeList = (codes) => codes.map(displayCode).join(', ');

const isSafeSideOfMirror = (entry) => Boolean(entry?.mirror) && !entry.hazardous;

export function codeProblem(entry) {
    if (!entry) return { error: 'codeMissing' };
    return entry.withdrawn ? { error: 'codeWithdrawn', successors: codeList(entry.successors) } : null;
}

// A text that is no number takes the number parser's own message.
function quantityProblem(wasteCase) {
    const parsed = quantityOf(wasteCase);
    if (parsed.error === 'empty' || parsed.value === 0) return { error: 'quantityMissing' };
    return parsed.error ? parsed : null;
}

/** The hazardous mirror entries that the case's own HPs call for, when it has the non-hazardous one. */
export function codesCalledFor(wasteCase) {
    const entry = findEntry(wasteCase.code);
    return isSafeSideOfMirror(entry) && hazardGrounds(wasteCase).length > 0 ? entry.mirrorPartners : [];
}

function hazardProblem(wasteCase, entry) {
    const declared = declaredGrounds(wasteCase).join(', ');
    if (entry?.hazardous) return declared ? null : { error: 'hpMissing' };
    const partners = codesCalledFor(wasteCase);
    if (partners.length === 0) return entry && declared ? { error: 'hpOnNonHazardous', grounds: declared } : null;
    return { error: 'mirrorHazardous', grounds: hazardGrounds(wasteCase).join(', '), partners: codeList(partners) };
}

/** Why the case's calculation cannot go on its sheet, or null. */
export function calculationProblem({ assessment, code, physicalState }) {
    if (!assessment) return null;
    const assumed = assessment.conditions.physicalState;
    if (assumed && physicalState && assumed !== physicalState) return { error: 'calculationOtherState' };
    const isOpen = isSafeSideOfMirror(findEntry(code)) && verdictOf(assessment, code) === 'open';
    return isOpen ? { error: 'calculationOpen' } : null;
}

/** Why a case cannot be signed, by field, in the editor's order. Empty when nothing but its doubts could stop it. */
export function signingProblems(wasteCase, now = new Date()) {
    const { assessment, bases, containsAsbestos, containsPops, samplingDate, testReportDate } = wasteCase;
    const entry = findEntry(wasteCase.code);
    const unanswered = (subject) => awaitsAnswer(wasteCase, subject) && { error: `${subject}Changed` };
    const future = (field) => wasteCase[field] > dayOf(now) && { error: 'futureDate' };
    const problems = {
        code: codeProblem(entry) ?? unanswered('code'),
        client: required(wasteCase.client, 'clientMissing') ?? unanswered('client'),
        originProcess: unanswered('originProcess'),
        quantity: quantityProblem(wasteCase),
        destinationFacility: required(wasteCase.destinationFacility, 'destinationMissing'),
        declaredHps: hazardProblem(wasteCase, entry),
        assessment: calculationProblem(wasteCase),
        bases: isSafeSideOfMirror(entry) && bases.length === 0 && { error: 'basisMissing' },
        producerName: unanswered('producerName'),
        testReport: unanswered('testReport'),
        testReportDate: future('testReportDate'),
        samplingDate:
            future('samplingDate') ||
            (testReportDate && samplingDate > testReportDate && { error: 'sampledAfterReport' }),
        containsAsbestos: containsAsbestos === 'no' && findsAsbestos(assessment) && { error: 'asbestosFound' },
        containsPops: containsPops === 'no' && hazardGrounds(wasteCase).includes('POP') && { error: 'popsDenied' },
        date: future('date'),
    };
    return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}

export const canSign = (wasteCase, now) =>
    Object.keys(signingProblems(wasteCase, now)).length === 0 && doubtsOf(wasteCase, now).every(({ reason }) => reason);

export const signerProblems = ({ signerName, signerRole }) => ({
    signerName: required(signerName, 'signerNameMissing'),
    signerRole: required(signerRole, 'signerRoleMissing'),
});
