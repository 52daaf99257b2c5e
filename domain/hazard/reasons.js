import { LANGUAGES, translatorFor } from '../../locales/index.js';

export const MAX_REASON_LENGTH = 300;

const RULED_OUT = ['process', 'laboratory'];
const TESTED = ['traces', 'negativeTest'];

// By kind of point, or by kind of choice. Any other point can only be ruled out.
const USUAL = {
    compound: ['oxides', 'laboratory'],
    indicative: ['safetySheets', 'laboratory'],
    unclassified: ['safetySheets', 'laboratory'],
    markerHigh: ['laboratory'],
    lastMarkers: ['otherMarkers', 'laboratory'],
    extremePh: ['reserve', 'composition'],
    unknownName: ['safetySheets', 'laboratory'],
    excluded: ['notOfSample', 'countedElsewhere', 'laboratory'],
    flashPoint: TESTED,
    flashPointGiven: ['negativeTest', 'laboratory'],
    test: TESTED,
    analysis: ['notRelevant', 'doneApart', 'notForClassification'],
    choice: ['knownFromProcess', 'fromAnalysis', 'fromSafetySheet'],
    judgement: ['labTest', 'origin'],
    HP15: ['form', 'labTest'],
};

// The usual panel of sixteen PAHs lacks these two markers.
const OUTSIDE_PANEL = ['benzo-e-pyrene', 'benzo-j-fluoranthene'];

const inBothLanguages = (textIn) => Object.fromEntries(LANGUAGES.map((language) => [language, textIn(language)]));

/** A reason is stored as its words in both languages, so that it prints as it was given. */
export const usualReason = (id) =>
    inBothLanguages((language) => translatorFor(language)(`hazardPoints.reason.usual.${id}`));

export const typedReason = (text) => inBothLanguages(() => text.trim().replace(/\s+/g, ' '));

export function usualReasonsFor({ kind, substanceIds = [] }) {
    const lacksOnlyTheTwo = kind === 'markersMissing' && substanceIds.every((id) => OUTSIDE_PANEL.includes(id));
    return (USUAL[lacksOnlyTheTwo ? 'lastMarkers' : kind] ?? RULED_OUT).map(usualReason);
}
