import { PHYSICAL_STATES } from '../physicalStates.js';

export const UNITS = ['kg', 't', 'm3', 'l'];

/** What a classification can rest on. */
export const BASES = ['analysis', 'safetyData', 'knownOrigin'];

const line = { maxLength: 200 };
const paragraph = { maxLength: 2000, multiline: true };
// Earlier values are offered again: from every case, or only from the same client's.
const recurring = { ...line, suggest: 'all' };
const recurringForClient = { ...line, suggest: 'client' };

/** Every typed field of a case. The schema, the editor, the documents and the CSV all follow this table. */
export const TEXT_FIELDS = {
    description: paragraph,
    client: recurring,
    job: recurringForClient,
    site: recurringForClient,
    // Kept as typed, so that a draft never loses or guesses an ambiguous "1.250".
    quantity: { maxLength: 24 },
    destinationFacility: recurring,
    originProcess: paragraph,
    hazardBasis: paragraph,
    producerName: recurringForClient,
    producerTaxCode: { ...recurringForClient, maxLength: 32 },
    producerAddress: recurringForClient,
    contactPerson: recurringForClient,
    deliveryFrequency: recurring,
    operation: { ...recurring, maxLength: 60 },
    unNumber: { maxLength: 120 },
    samplingRecord: line,
    packaging: recurring,
    appearance: line,
    testReport: line,
    laboratory: recurring,
    treatment: paragraph,
    composition: paragraph,
    landfillBans: paragraph,
    landfillCategory: recurring,
    precautions: paragraph,
    recoveryCheck: paragraph,
    notes: paragraph,
};

const yesOrNo = { values: ['yes', 'no'], labels: 'cases.answers' };

/** The fields that hold one of `values`, or null. `labels` is where their words are. */
export const CHOICE_FIELDS = {
    physicalState: { values: PHYSICAL_STATES, labels: 'common.states' },
    production: { values: ['regular', 'singleLot'], labels: 'cases.productions' },
    adr: yesOrNo,
    containsAsbestos: yesOrNo,
    containsPops: yesOrNo,
    fromRemediationSite: yesOrNo,
};

/** The groups that the editor folds away. `landfill` is items c, d and h to k of D.Lgs. 36/2003, Allegato 5. */
export const OPTIONAL_GROUPS = {
    producer: ['producerName', 'producerTaxCode', 'producerAddress', 'contactPerson'],
    waste: ['appearance', 'packaging'],
    analysis: ['testReport', 'testReportDate', 'laboratory', 'samplingDate', 'samplingRecord'],
    transport: ['production', 'deliveryFrequency', 'operation', 'adr', 'unNumber'],
    statements: ['containsAsbestos', 'containsPops', 'fromRemediationSite'],
    landfill: ['treatment', 'composition', 'landfillBans', 'landfillCategory', 'precautions', 'recoveryCheck'],
    other: ['date', 'notes'],
};

/** What the wastes of one job share. */
export const JOB_FIELDS = [
    'client',
    'job',
    'site',
    'originProcess',
    ...OPTIONAL_GROUPS.producer,
    'fromRemediationSite',
];

/** What belongs to one sample of one waste. */
export const REPORT_FIELDS = [...OPTIONAL_GROUPS.analysis, 'attachments', 'assessment', 'removedFinding'];

export const isFilled = (value) => Boolean(typeof value === 'string' ? value.trim() : (value?.length ?? value));

export const DAY_FIELDS = ['date', 'testReportDate', 'samplingDate'];
