import { parse } from 'valibot';
import { newCase, withAssessment } from '../../../domain/cases/wasteCase.js';
import { assessmentSchema, verdictOf } from '../../../domain/hazard/assessment.js';
import {
    describeAssessment,
    describeEntries,
    describePoints,
    describeVerdict,
} from '../../../domain/hazard/describe.js';
import { assessDraft, draftOf, EMPTY_DRAFT, withCurrentSubstances } from '../../../domain/hazard/draft.js';
import { EDITS } from '../../../domain/hazard/edits.js';
import { BUNDLED_SUBSTANCES, substanceById } from '../../../domain/hazard/library.js';
import { POINT_KINDS } from '../../../domain/hazard/points.js';
import { hpsWith } from '../../../domain/hazard/properties.js';
import { typedReason, usualReason, usualReasonsFor } from '../../../domain/hazard/reasons.js';
import { ROLES } from '../../../domain/hazard/roles.js';
import { newRow } from '../../../domain/hazard/rows.js';
import { isOutdated } from '../../../domain/hazard/saved.js';
import { allParameters } from '../../../domain/lab/parameters.js';
import { translatorFor } from '../../../locales/index.js';
import formatOne from '../../fixtures/format-1/case.json';
import { assessmentOf, row } from '../../support/cases.js';

const UNWORDED = /hazard(Points)?\.\w|common\.\w|{{|undefined|NaN|null/;
const stored = (assessment) => parse(assessmentSchema, JSON.parse(JSON.stringify(assessment)));
const allWords = (assessment, language) =>
    JSON.stringify(
        [describeAssessment, describeEntries, describePoints, describeVerdict].map((word) =>
            word(assessment, language, '170504'),
        ),
    );

describe('a saved assessment', () => {
    const TEXTS = ['<0,5', '1200,5', '<1500', '12 ± 3', 'non rilevato'];
    const typed = {
        ...EMPTY_DRAFT,
        rows: [
            ...allParameters().map(({ id }, index) =>
                newRow({ parameterId: id, text: TEXTS[index % TEXTS.length], basis: index % 7 ? 'dry' : 'eluate' }),
            ),
            { ...row('zinc-sulphate', '5'), reason: usualReason('knownFromProcess') },
            newRow({ name: 'Ignota', text: 'presente' }),
        ],
        physicalState: 'liquid',
        dryMatter: '80,5',
        viscosity: '1,1250',
        ph: '12',
        hydrocarbonOrigin: { substance: substanceById('diesel'), reason: usualReason('knownFromProcess') },
    };
    const judged = EDITS.judge(typed, 'HP3', false, typedReason(' Punto di infiammabilità  > 90 °C '));
    const [point] = assessDraft(judged, 'it').assessment.points;
    const draft = EDITS.settle(judged, point, usualReason('process'));
    const { assessment } = assessDraft(draft, 'it');

    test('is stored whole and reopens as it was typed', () => {
        expect(stored(assessment)).toEqual(assessment);
        expect(draftOf(stored(assessment), 'it')).toEqual(draft);
    });

    test.each(['it', 'en'])('is fully worded in %s, with its reasons', (language) => {
        const words = allWords(assessment, language);
        expect(words).not.toMatch(UNWORDED);
        expect(words).toContain('Punto di infiammabilità > 90 °C');
        expect(words).toContain(usualReason('process')[language]);
    });
});

test('every kind of point and of row has its words', () => {
    const keys = [
        ...POINT_KINDS.flatMap((kind) => ['title', 'text', 'settledBy'].map((part) => `hazardPoints.${kind}.${part}`)),
        ...ROLES.filter((role) => role !== 'substance').map((role) => `hazard.roles.${role}`),
    ];
    expect(keys.filter((key) => translatorFor('it')(key) === key)).toEqual([]);
    expect(JSON.stringify(POINT_KINDS.map((kind) => usualReasonsFor({ kind })))).not.toMatch(UNWORDED);
});

test('editing a custom substance changes no saved result, and marks it as one to recalculate', () => {
    const substance = { ...substanceById('asbestos'), id: 'mine', custom: true };
    const saved = stored(assessDraft({ ...EMPTY_DRAFT, rows: [newRow({ substance, text: '2000' })] }, 'it').assessment);
    const edited = [{ ...substance, classification: [] }];
    const verdictOfDraft = (draft) => verdictOf(assessDraft(draft, 'it').assessment);

    expect([isOutdated(saved, [substance, ...BUNDLED_SUBSTANCES]), isOutdated(saved, edited)]).toEqual([false, true]);
    expect(verdictOfDraft(draftOf(saved, 'it'))).toBe('hazardous');
    expect(verdictOfDraft(withCurrentSubstances(draftOf(saved, 'it'), edited))).toBe('nonHazardous');
});

test("a tick of the user's own outlives a calculation that finds it and one that does not", () => {
    const afterBoth = (declaredHps) =>
        [{ Zn: '2100' }, { Zn: '2200' }, { Zn: '50' }]
            .map(assessmentOf)
            .reduce(withAssessment, { ...newCase(), declaredHps }).declaredHps;
    expect([afterBoth(['HP14']), afterBoth([])]).toEqual([['HP14'], []]);
});

describe('an assessment of format 1', () => {
    const { assessment } = formatOne.data;

    test('opens unchanged, with its saved outcomes, and is offered for recalculation', () => {
        expect(stored(assessment)).toEqual(assessment);
        expect(describeAssessment(assessment, 'it').results.map(({ outcome }) => outcome)).toEqual(
            assessment.results.map(({ outcome }) => outcome),
        );
        expect(allWords(assessment, 'it')).not.toMatch(UNWORDED);
        expect(isOutdated(assessment, [])).toBe(true);
    });

    test('recalculates with the compounds that it was saved with', () => {
        const again = stored(assessDraft(draftOf(assessment, 'it'), 'it').assessment);
        expect(again.rows.map(({ substance }) => substance.id)).toEqual(
            assessment.entries.map(({ substanceId }) => substanceId),
        );
        expect(hpsWith(again.results, 'triggered')).toEqual(hpsWith(assessment.results, 'triggered'));
    });

    test('that was open on its markers stays open', () => {
        const results = assessment.results.map((result) => ({ ...result, outcome: 'notTriggered' }));
        const clear = { ...assessment, results, popExceeded: false, notices: [] };
        const doubtful = { ...clear, notices: [{ kind: 'markersMissing', substanceIds: [] }] };
        expect([verdictOf(clear), verdictOf(doubtful)]).toEqual(['nonHazardous', 'open']);
    });
});
