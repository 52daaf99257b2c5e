import { encodeRecord } from '../../domain/records.js';

const FAR_FUTURE = '2099-01-01T00:00:00.000Z';

export const subscriptionUntil = (expiresAt) => ({
    entitlement: { active: true, productId: 'monthly', expiresAt, lastChecked: '2027-01-01T00:00:00.000Z' },
    billingStandIn: { behaviour: 'normal', expiresAt },
});

/** The storage pairs of a device in this state. `records` maps a record's key to its data. */
export const storedPairs = ({ language, subscribed, records }) =>
    Object.entries({
        ...(language && { language }),
        ...(subscribed && subscriptionUntil(FAR_FUTURE)),
        ...records,
    }).map(([key, data]) => [`waste:${key}`, encodeRecord(data)]);
