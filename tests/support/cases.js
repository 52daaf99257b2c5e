import { EMPTY_PROFILE } from '../../domain/cases/profile.js';
import { newCase } from '../../domain/cases/wasteCase.js';
import { findEntry } from '../../domain/catalogue/entries.js';
import { assessDraft, EMPTY_DRAFT } from '../../domain/hazard/draft.js';
import { substanceById } from '../../domain/hazard/library.js';
import { usualReason } from '../../domain/hazard/reasons.js';
import { newRow } from '../../domain/hazard/rows.js';
import { readReportText } from '../../domain/lab/report.js';
import { entriesOf, resultsOf } from '../../domain/lab/review.js';

export const PROFILE = {
    ...EMPTY_PROFILE,
    name: 'Studio Ambiente Esempio S.r.l.',
    details: 'Via dei Tigli 12, 25100 Brescia · P. IVA 00000000000\ninfo@studio.example',
    signerName: 'Anna Esempio',
    signerRole: 'Consulente ambientale',
};

export const SIGNING = {
    signerName: PROFILE.signerName,
    signerRole: PROFILE.signerRole,
    signature: { width: 120, height: 40, path: 'M0 40Q30 0 60 20L120 10' },
};

/** An asbestos roof that is ready to sign. Under a non-hazardous code its description names no asbestos. */
export const completeCase = (changes, now) => ({
    ...newCase({ code: '170605', description: 'Lastre di eternit', physicalState: 'solid' }, now),
    client: 'Officina Rossi',
    job: 'Rifacimento copertura',
    site: 'Via del Lavoro 8, Rezzato (BS)',
    quantity: '2400',
    destinationFacility: 'Discarica Esempio S.p.A., Montichiari (BS)',
    declaredHps: ['HP7'],
    bases: ['knownOrigin'],
    ...(findEntry(changes?.code)?.hazardous === false && { description: 'Materiale di cantiere' }),
    ...changes,
});

/** A draft's row for a parameter. A metal's compound stands for the element's result, taken as that compound. */
export function row(id, text, unit = 'mg/kg') {
    const substance = substanceById(id);
    const asElement = substance?.group === 'metal' && { parameterId: substance.element.symbol, substance };
    return newRow({ parameterId: id, text, unit, ...asElement });
}

const solidDraft = (mgKgById) => ({
    ...EMPTY_DRAFT,
    physicalState: 'solid',
    rows: Object.entries(mgKgById).map(([id, text]) => row(id, text)),
});

/** `mgKgById` maps ids of parameters to typed concentrations. */
export const assessmentOf = (mgKgById) => assessDraft(solidDraft(mgKgById), 'it').assessment;

/** An assessment that supports the non-hazardous side of `code`: a trace of lead, and the rest set aside. */
export function clearAssessment(code) {
    const setAside = Object.fromEntries(findEntry(code).analyses.map((id) => [id, usualReason('notRelevant')]));
    return assessDraft({ ...solidDraft({ Pb: '10' }), setAside }, 'it').assessment;
}

/** A checked report whose lead and asbestos were kept, and whose further `lines` were left out. */
export function reportLeavingOut(...lines) {
    const kept = ['Piombo mg/kg 40', 'Amianto mg/kg <1000'];
    const text = ['Rapporto di prova n. 1 del 01/12/2026', 'Parametro U.M. Risultato', ...kept, ...lines].join('\n');
    const checked = (entry) => ({ ...entry, status: entry.key < kept.length ? 'kept' : 'left' });
    return resultsOf(entriesOf(readReportText(text)).map(checked));
}

/** Cases as the `records` of `renderApp` and `openApp`. */
export const caseRecords = (...cases) => Object.fromEntries(cases.map((record) => [`case:${record.id}`, record]));
