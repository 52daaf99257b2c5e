import { awaitsAnswer } from '../cases/dependents.js';
import { isHazardDoubted } from '../cases/doubts.js';
import { declarationOf, declaredGrounds, hazardGrounds } from '../cases/hazardGrounds.js';
import { codeProblem } from '../cases/signing.js';
import { fieldText } from '../cases/values.js';
import { isDraft } from '../cases/wasteCase.js';
import { findEntry } from '../catalogue/entries.js';
import { verdictOf } from '../hazard/assessment.js';

export const PICTOGRAMS = Array.from({ length: 9 }, (_, index) => `GHS0${index + 1}`);
export const TEXT_LIMITS = { description: 160, producer: 200 };

// Trade practice, not law: CLP gives pictograms to hazard classes, and one HP can cover several classes.
const USUAL_PICTOGRAM = {
    HP1: 'GHS01',
    HP2: 'GHS03',
    HP3: 'GHS02',
    HP4: 'GHS07',
    HP5: 'GHS08',
    HP6: 'GHS06',
    HP7: 'GHS08',
    HP8: 'GHS05',
    HP10: 'GHS08',
    HP11: 'GHS08',
    HP13: 'GHS07',
    HP14: 'GHS09',
};

// This entry names asbestos only as an example of its porous matrices.
const MAY_HOLD_ASBESTOS = '150111';

const hasBan = (code, ban) => Boolean(findEntry(code)?.mixingBans.includes(ban));

export const isInfectious = (code) => hasBan(code, 'infectious');
export const alwaysHoldsAsbestos = (code) => hasBan(code, 'asbestos') && code !== MAY_HOLD_ASBESTOS;

export const tidy = (text) => text.trim().replace(/\s+/g, ' ');

export const emptyLabel = (today) => ({
    code: null,
    description: '',
    producer: '',
    date: today,
    declaredHps: [],
    popGround: false,
    pictograms: [],
    asbestos: false,
    sharps: false,
    /** The non-hazardous mirror code that the case's calculation leaves open. */
    openCode: null,
    /** The non-hazardous code of a draft that has an open doubt on hazard. */
    doubtedCode: null,
    /** The non-hazardous code of a draft whose calculation has unsaved results. */
    unsavedCode: null,
});

/** Adds and removes only the pictograms of the HPs that changed, so that the user's own choices stay. */
export function withHps(draft, declaredHps) {
    const isUsual = (hps, pictogram) => hps.some((hp) => USUAL_PICTOGRAM[hp] === pictogram);
    const pictograms = PICTOGRAMS.filter((pictogram) => {
        const isUsualNow = isUsual(declaredHps, pictogram);
        return isUsualNow === isUsual(draft.declaredHps, pictogram) ? draft.pictograms.includes(pictogram) : isUsualNow;
    });
    return { ...draft, declaredHps, pictograms };
}

/** The asbestos and sharps ticks belonged to the previous waste, so they start again from the code. */
export const withCode = (draft, code) => ({ ...draft, code, asbestos: hasBan(code, 'asbestos'), sharps: false });

/** The label without what described the previous waste. */
export const withoutWaste = (draft) => ({
    ...draft,
    description: '',
    declaredHps: [],
    popGround: false,
    pictograms: [],
});

/** The label of a case's waste, dated today. It takes nothing that was entered for an earlier client or code. */
export function labelOfCase(wasteCase, today, hasUnsavedResults = false) {
    const { code, assessment } = wasteCase;
    const entry = findEntry(code);
    // On a non-hazardous mirror code the calculation comes along too, so that a hazardous or open one stops the label.
    const isCalculated = assessment && entry?.mirror && !entry.hazardous;
    const grounds = isCalculated ? hazardGrounds(wasteCase) : declaredGrounds(wasteCase);
    const { declaredHps, popGround } = declarationOf(grounds);
    const isUnsettled = !entry?.hazardous && isDraft(wasteCase);
    const label = {
        ...withHps(withCode(emptyLabel(today), code), declaredHps),
        popGround,
        openCode: isCalculated && verdictOf(assessment, code) === 'open' ? code : null,
        doubtedCode: isUnsettled && isHazardDoubted(wasteCase) ? code : null,
        unsavedCode: isUnsettled && hasUnsavedResults ? code : null,
        description: tidy(wasteCase.description),
        producer: fieldText(wasteCase, awaitsAnswer(wasteCase, 'client') ? 'client' : 'producerName'),
    };
    return awaitsAnswer(wasteCase, 'code') ? withoutWaste(label) : label;
}

export const declaresHazard = (draft) => declaredGrounds(draft).length > 0 || draft.pictograms.length > 0;

/** Why a label cannot be printed, by field in the form's order, as `{ error, ...values }`. Empty when it can. */
export function labelProblems(draft) {
    const entry = findEntry(draft.code);
    const tooLong = (field) =>
        tidy(draft[field]).length > TEXT_LIMITS[field] && { error: 'tooLong', limit: TEXT_LIMITS[field] };
    const stopped = (field, error) => draft.code === draft[field] && { error };
    const problems = {
        code:
            codeProblem(entry) ??
            (stopped('unsavedCode', 'calculationUnsaved') ||
                stopped('openCode', 'calculationOpen') ||
                stopped('doubtedCode', 'hazardDoubted')),
        description: tooLong('description'),
        producer: tidy(draft.producer) ? tooLong('producer') : { error: 'producerMissing' },
        date: !draft.date && { error: 'dateMissing' },
        declaredHps: entry && !entry.hazardous && declaresHazard(draft) && { error: 'notHazardous' },
    };
    return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}
