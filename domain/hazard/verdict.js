import { calculate, NO_CONDITIONS } from './calculation.js';
import { groundsKeptOpen } from './points.js';
import { hpsWith } from './properties.js';

const isAmount = (value) => Number.isFinite(value) && value >= 0;

/**
 * The verdict on rows as printed, `{ parameterId, name, value, sign, unit, basis }`, with default compounds and no code.
 * `open` always holds HP9. `isOpen` is true when anything else is open, a POP limit or an unclassified result included.
 */
export function reportVerdict({ rows, dryMatterPercent = null, ph = null, physicalState = 'solid' }) {
    const complete = rows.map(({ name = '', value, sign = '=', ...row }, index) => ({
        ...row,
        id: `${index}`,
        name,
        value: isAmount(value) ? value : null,
        sign,
    }));
    const { results, popExceeded, points } = calculate(complete, {
        ...NO_CONDITIONS,
        physicalState,
        ph,
        dryMatterPercent: dryMatterPercent > 0 && dryMatterPercent <= 100 ? dryMatterPercent : null,
    });
    return {
        triggered: hpsWith(results, 'triggered'),
        open: hpsWith(results, 'testNeeded'),
        popExceeded,
        popOpen: groundsKeptOpen(points).includes('POP'),
        isOpen: points.length > 0,
    };
}
