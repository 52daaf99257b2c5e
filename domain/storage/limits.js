import { Big } from 'big.js';

/** In m³: D.Lgs. 152/2006 art. 185-bis(2)(b), and DPR 120/2017 art. 23 for excavated soil. */
export const VOLUME_LIMITS = {
    ordinary: { total: 30, hazardous: 10 },
    soil: { total: 4000, hazardous: 800 },
};

/** The limits that call for removal. The total counts once it is reached; hazardous waste may fill its share. */
export function breachedLimits(kind, { totalM3, hazardousM3 }) {
    const { total, hazardous } = VOLUME_LIMITS[kind];
    return [Big(totalM3).gte(total) && 'total', Big(hazardousM3).gt(hazardous) && 'hazardous'].filter(Boolean);
}
