import { ENTRIES_IN_FORCE } from '../../domain/catalogue/entries.js';
import { HP_CODES } from '../../domain/hazard/properties.js';
import { emptyLabel, PICTOGRAMS, TEXT_LIMITS, withCode, withHps } from '../../domain/labels/draft.js';

export const LOGO_URI =
    'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const COMPANY = { name: 'Eco Consulenze', logo: LOGO_URI, logoPosition: 'top' };

export const labelFor = (code, hps = [], changes = {}) => ({
    ...withHps(withCode(emptyLabel('2027-01-06'), code), hps),
    producer: 'Edilizia Rossi',
    ...changes,
});

const longestEntry = ENTRIES_IN_FORCE.filter((entry) => entry.hazardous).reduce((longest, entry) =>
    entry.description.it.length > longest.description.it.length ? entry : longest,
);

/** The longest list entry with every hazard, and each text filled to its limit with `filler`. */
export const fullestLabel = (filler) =>
    labelFor(longestEntry.code, HP_CODES, {
        description: ''.padEnd(TEXT_LIMITS.description, filler),
        producer: ''.padEnd(TEXT_LIMITS.producer, filler),
        pictograms: PICTOGRAMS,
        popGround: true,
        asbestos: true,
    });
