import { Big } from 'big.js';
import densities from '../../data/densities.json' with { type: 'json' };
import { parseNumber } from '../numbers.js';

export const MATERIALS = densities;
export const QUANTITY_SYMBOLS = { tonnes: 't', m3: 'm³' };

// The upper bound catches a density typed in kg/m³.
const DENSITY_RANGE = { least: 0.001, most: 25 };
const QUANTITY_RANGE = { least: 0.0001, most: 1000000 };

const isOutside = (value, { least, most }) => value.lt(least) || value.gt(most);

export const findMaterial = (id) => MATERIALS.find((material) => material.id === id);

/** False for a custom material, of which nothing is known. */
export const isOtherThanSoil = (id) => MATERIALS.some((material) => material.id === id && !material.soil);

function readDensity(text, language) {
    const parsed = parseNumber(text, language);
    if (parsed.error) return parsed;
    if (parsed.value === 0) return { error: 'densityZero' };
    return isOutside(Big(parsed.value), DENSITY_RANGE) ? { error: 'densityRange' } : parsed;
}

/**
 * Volume = mass / density, from the typed `text` in `unit` (`tonnes` or `m3`) and a density in t/m³.
 * `amounts` holds a Big for each unit that is known: a typed volume needs no density.
 * `problems` holds, for `quantity` and `density`, an `{ error }`.
 */
export function convertLoad({ unit, text, density: densityText }, language) {
    const quantity = parseNumber(text, language);
    const density = readDensity(densityText, language);
    const problems = density.value ? {} : { density };
    if (quantity.error) return { amounts: {}, problems: { ...problems, quantity } };

    const typed = Big(quantity.value);
    const amounts = { [unit]: typed };
    if (density.value && unit === 'tonnes') amounts.m3 = typed.div(density.value);
    if (density.value && unit === 'm3') amounts.tonnes = typed.times(density.value);

    if (typed.gt(0) && Object.values(amounts).some((amount) => isOutside(amount, QUANTITY_RANGE))) {
        return { amounts: {}, problems: { ...problems, quantity: { error: 'quantityRange' } } };
    }
    return { amounts, problems };
}
