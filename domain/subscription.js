import { boolean, nullable, object, picklist, string } from 'valibot';

export const entitlementSchema = object({
    active: boolean(),
    productId: string(),
    expiresAt: nullable(string()),
    lastChecked: string(),
});

export const STAND_IN_BEHAVIOURS = ['normal', 'slow', 'unreachable', 'refuses'];

export const standInAccountSchema = object({ behaviour: picklist(STAND_IN_BEHAVIOURS), expiresAt: nullable(string()) });

/** An unknown (null) or expired entitlement unlocks nothing. */
export const isEntitled = (entitlement, now) =>
    Boolean(entitlement?.active) && (entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > now);
