import { boolean, nullable, object, string } from 'valibot';

export const entitlementSchema = object({
    active: boolean(),
    productId: string(),
    expiresAt: nullable(string()),
    lastChecked: string(),
});

/** An unknown (null) or expired entitlement unlocks nothing. */
export const isEntitled = (entitlement, now) =>
    Boolean(entitlement?.active) && (entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > now);
