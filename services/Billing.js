// The local stand-in for the app stores' billing. It charges nothing and contacts nobody.
import { formatNumber } from '../domain/numbers.js';
import { readRecord, writeRecord } from './records';

const PRODUCT_ID = 'monthly';
const PRICE_EUR = 9.99;
const SLOW_MS = 20_000;

const ACCOUNT_KEY = 'billingStandIn';

/** What a real store would know, and how it responds. Settings changes it, to try each case. */
export const standInAccount = {
    read: async () => (await readRecord(ACCOUNT_KEY)) ?? { behaviour: 'normal', expiresAt: null },
    change: async (changes) => writeRecord(ACCOUNT_KEY, { ...(await standInAccount.read()), ...changes }),
};

/** `reason` is `slow`, `unreachable` or `refuses`. */
export class BillingFault extends Error {
    constructor(reason) {
        super(`Billing fault: ${reason}`);
        this.reason = reason;
    }
}

async function reachStore() {
    const account = await standInAccount.read();
    if (account.behaviour === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    if (account.behaviour === 'unreachable') throw new BillingFault('unreachable');
    return account;
}

async function reachAccount() {
    const account = await reachStore();
    if (account.behaviour === 'refuses') throw new BillingFault('refuses');
    return account;
}

const entitlementUntil = (expiresAt) => ({
    active: expiresAt !== null && Date.parse(expiresAt) > Date.now(),
    productId: PRODUCT_ID,
    expiresAt,
    lastChecked: new Date().toISOString(),
});

const currentEntitlement = async () => entitlementUntil((await reachAccount()).expiresAt);

export const Billing = {
    async getProduct(language) {
        await reachStore();
        const amount = formatNumber(PRICE_EUR, language);
        return { productId: PRODUCT_ID, price: language === 'it' ? `${amount} €` : `€${amount}` };
    },

    async purchase() {
        await reachAccount();
        const expiry = new Date();
        expiry.setMonth(expiry.getMonth() + 1);
        await standInAccount.change({ expiresAt: expiry.toISOString() });
        return entitlementUntil(expiry.toISOString());
    },

    restore: currentEntitlement,

    getEntitlement: currentEntitlement,
};
