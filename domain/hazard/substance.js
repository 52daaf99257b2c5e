import * as v from 'valibot';
import { THRESHOLDS } from './thresholds.js';

export const SUBSTANCE_GROUPS = [
    'metal',
    'pah',
    'chlorinatedSolvent',
    'btex',
    'solvent',
    'phenol',
    'pesticide',
    'fibre',
    'petroleum',
    'other',
];
export const POP_KINDS = Object.keys(THRESHOLDS.popLimitsMgKg);

export const bilingual = v.object({ it: v.string(), en: v.string() });
const statements = v.array(v.object({ class: v.string(), h: v.string() }));
const mFactor = v.optional(v.pipe(v.number(), v.integer(), v.minValue(1)));

/** A bundled or custom substance. */
export const substanceSchema = v.object({
    id: v.string(),
    name: bilingual,
    cas: v.optional(v.string()),
    clpIndex: v.optional(v.string()),
    group: v.picklist(SUBSTANCE_GROUPS),
    classification: statements,
    // Classes from outside the EU lists. They can keep a property open, never trigger it.
    indicative: v.optional(statements),
    classesUnknown: v.optional(v.boolean()),
    mFactorAcute: mFactor,
    mFactorChronic: mFactor,
    element: v.optional(v.object({ symbol: v.string(), factor: v.number() })),
    pop: v.optional(v.picklist(POP_KINDS)),
    hydrocarbonRole: v.optional(v.picklist(['total', 'marker', 'potentMarker'])),
    advice: v.optional(bilingual),
    custom: v.optional(v.boolean()),
});
