import versions from '../../data/versions.json' with { type: 'json' };
import { inCurrentShape } from './formatOne.js';

const calculatedFrom = ({ classification, indicative, element, pop }) =>
    JSON.stringify([classification, indicative, element?.factor, pop]);

/** True when the rules, or one of its substances as `known` holds it today, could give a saved assessment another result. */
export function isOutdated(saved, known) {
    const hasChanged = ({ substance }) => {
        const current = substance && known.find(({ id }) => id === substance.id);
        return Boolean(current) && calculatedFrom(current) !== calculatedFrom(substance);
    };
    return saved.thresholdsVersion !== versions.thresholds || inCurrentShape(saved).rows.some(hasChanged);
}

/** For each row that triggers a property or keeps one open, `{ hps, isTriggered }` by its id. */
export function partsPlayed(saved) {
    const { results, terms, points, notices } = inCurrentShape(saved);
    const parts = new Map();
    const note = (rowIds, hps, isTriggered) =>
        rowIds.forEach((id) => {
            const held = parts.get(id) ?? { hps: [], isTriggered };
            if (held.isTriggered === isTriggered)
                parts.set(id, { hps: [...new Set([...held.hps, ...hps])], isTriggered });
        });
    for (const { hp, outcome, reason, contributors } of results) {
        if (outcome !== 'triggered' || reason === 'test') continue;
        note(
            terms.filter(({ id }) => contributors.includes(id)).flatMap(({ rowIds }) => rowIds),
            [hp],
            true,
        );
    }
    note(notices.find(({ kind }) => kind === 'pop')?.rowIds ?? [], ['POP'], true);
    points.filter(({ reason }) => !reason).forEach(({ rowIds, hps }) => note(rowIds, hps, false));
    return parts;
}
