// What the reader can find in a note. The order is that of its outputs.

/** What a note about one waste says of hazard. `part` denies one substance or property, and clears nothing else. */
export const STANCES = ['yes', 'no', 'part', 'open', 'silent'];

/** What art. 185 of D.Lgs. 152/2006 leaves outside waste law. */
export const EXCLUSIONS = ['radioactive', 'explosive', 'emission', 'discharge', 'carcass', 'ground', 'farm'];

/** The label of texts that describe no waste, or too little of one. */
export const NO_WASTE = 'none';

export const NOTE_KINDS = [...STANCES, 'several', NO_WASTE, ...EXCLUSIONS];

/** A word is part of the `context`, starts or continues a waste's name, is an `aside`, or is in the deciding `clause`. */
export const ROLES = ['context', 'wasteStart', 'waste', 'aside', 'clause'];
