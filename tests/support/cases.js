import { EMPTY_PROFILE } from '../../domain/cases/profile.js';
import { newCase } from '../../domain/cases/wasteCase.js';
import { assessDraft, EMPTY_DRAFT, rowFor } from '../../domain/hazard/draft.js';
import { BUNDLED_SUBSTANCES } from '../../domain/hazard/library.js';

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

/** An asbestos roof that is ready to sign. */
export const completeCase = (changes, now) => ({
    ...newCase({ code: '170605', description: 'Lastre di eternit', physicalState: 'solid' }, now),
    client: 'Officina Rossi',
    job: 'Rifacimento copertura',
    site: 'Via del Lavoro 8, Rezzato (BS)',
    quantity: '2400',
    destinationFacility: 'Discarica Esempio S.p.A., Montichiari (BS)',
    declaredHps: ['HP7'],
    ...changes,
});

/** `mgKgById` maps ids of bundled substances to typed concentrations. */
export function assessmentOf(mgKgById) {
    const rows = Object.entries(mgKgById).map(([id, text]) =>
        rowFor(
            BUNDLED_SUBSTANCES.find((substance) => substance.id === id),
            text,
        ),
    );
    return assessDraft({ ...EMPTY_DRAFT, physicalState: 'solid', rows }).assessment;
}

/** Cases as the `records` of `renderApp` and `openApp`. */
export const caseRecords = (...cases) => Object.fromEntries(cases.map((record) => [`case:${record.id}`, record]));
