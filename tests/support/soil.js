import { withAssessment } from '../../domain/cases/wasteCase.js';
import { describePoints } from '../../domain/hazard/describe.js';
import { assessDraft, EMPTY_DRAFT } from '../../domain/hazard/draft.js';
import { usualReasonsFor } from '../../domain/hazard/reasons.js';
import { newRow } from '../../domain/hazard/rows.js';
import { findParameter } from '../../domain/lab/parameters.js';
import { completeCase } from './cases.js';

const ON_DRY_MATTER = {
    Arsenico: '11,4',
    Antimonio: '<1',
    Cadmio: '<0,5',
    Cobalto: '9,2',
    'Cromo totale': '48',
    'Cromo VI': '<0,2',
    Mercurio: '<0,1',
    Nichel: '37',
    Piombo: '142',
    Rame: '86',
    Vanadio: '41',
    Zinco: '310',
    'Idrocarburi C5-C8': '<5',
    'Idrocarburi C10-C40': '1260',
    Benzene: '<0,01',
    Toluene: '<0,05',
    Etilbenzene: '<0,05',
    Xileni: '<0,05',
    Stirene: '<0,05',
    'Benzo(a)antracene': '0,31',
    'Benzo(a)pirene': '0,42',
    'Benzo(b)fluorantene': '0,38',
    'Benzo(k)fluorantene': '0,17',
    Crisene: '0,35',
    'Dibenzo(a,h)antracene': '<0,05',
    Naftalene: '<0,05',
    'PCB totali': '<0,01',
    Amianto: '<100',
};
const ON_ELUATE = { Solfati: '86', Cloruri: '12', Piombo: '<0,005' };

const rowsOf = (results, unit, basis) =>
    Object.entries(results).map(([name, text]) =>
        newRow({ parameterId: findParameter(name).id, name, text, unit, basis }),
    );

/** An invented soil report on dry matter, with each point closed by its first usual reason. */
function soilAssessment(code) {
    const rows = [...rowsOf(ON_DRY_MATTER, 'mg/kg', 'dry'), ...rowsOf(ON_ELUATE, 'mg/l', 'eluate')];
    const draft = { ...EMPTY_DRAFT, physicalState: 'solid', dryMatter: '86,4', ph: '8,1', rows };
    const points = describePoints(assessDraft(draft, 'it').assessment, 'it', code);
    const reasons = Object.fromEntries(points.map((point) => [point.key, usualReasonsFor(point)[0]]));
    return assessDraft({ ...draft, closures: reasons, setAside: reasons }, 'it').assessment;
}

/** Excavated soil, 17 05 04, that is ready to sign. */
export function soilCase(changes) {
    const today = completeCase().date;
    const answers = {
        code: '170504',
        description: 'Terra e rocce da scavo, limo sabbioso con ghiaia',
        client: 'Edil Bianchi S.r.l.',
        job: 'Nuovo capannone, lotto 2',
        site: 'Via delle Cave 40, Rezzato (BS)',
        producerTaxCode: '00000000000',
        producerAddress: 'Via Mazzini 3, Brescia',
        contactPerson: 'Ufficio tecnico, 030 0000000',
        originProcess:
            'Scavo delle fondazioni fino a 2,5 m in un piazzale già usato come parcheggio di mezzi. Nessun additivo.',
        quantity: '480',
        unit: 't',
        appearance: 'Bruno, inodore, granulare',
        packaging: 'Sfuso, in cassoni telonati',
        containsAsbestos: 'no',
        containsPops: 'no',
        fromRemediationSite: 'no',
        bases: ['analysis'],
        testReport: '0412',
        testReportDate: today,
        laboratory: 'Laboratorio Esempio S.r.l.',
        samplingDate: today,
        samplingRecord: 'N. 88, composito da cumulo',
        destinationFacility: 'Recuperi Esempio S.p.A., Ghedi (BS)',
        production: 'regular',
        deliveryFrequency: 'Quattro viaggi al giorno',
        operation: 'R5',
        adr: 'no',
        notes: 'Accesso al cantiere dalle 7:30 alle 17.',
        declaredHps: [],
    };
    return { ...withAssessment(completeCase(answers), soilAssessment('170504')), ...changes };
}
