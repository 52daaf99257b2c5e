import { createContext, useCallback, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { isEntitled } from '../domain/subscription';
import { useForeground } from './useForeground';
import { Billing } from '../services/Billing';
import { readRecord, writeRecord } from '../services/records';

const KEY = 'entitlement';

const SubscriptionContext = createContext(null);

const standing = (entitlement) => ({ entitlement, active: isEntitled(entitlement, Date.now()) });

export const SubscriptionProvider = ({ children }) => {
    const [state, setState] = useState(null);

    // An unreadable copy counts as unknown. It is only the store's last answer, so the next one may replace it.
    useEffect(() => {
        readRecord(KEY)
            .catch(() => null)
            .then((stored) => setState((current) => (current?.entitlement ? current : standing(stored))));
    }, []);

    // The store's answers can arrive out of order, so each is numbered by the moment that it speaks of.
    const answers = useRef({ count: 0, latest: { number: 0 } });
    const adopt = useCallback(async (entitlement, number = ++answers.current.count) => {
        if (number < answers.current.latest.number) return answers.current.latest.entitlement;
        answers.current.latest = { number, entitlement };
        setState(standing(entitlement));
        await writeRecord(KEY, entitlement);
        return entitlement;
    }, []);
    const ask = useCallback(
        async (question) => {
            const number = ++answers.current.count;
            return adopt(await question(), number);
        },
        [adopt],
    );

    // With no answer from the store, the last entitlement stays in force until its own expiry.
    const refresh = useCallback(() => {
        const keepLast = () => setState((current) => current && standing(current.entitlement));
        keepLast();
        return ask(() => Billing.getEntitlement()).catch(keepLast);
    }, [ask]);
    useForeground(refresh);

    const value = useMemo(
        () => ({
            ...state,
            refresh,
            // A purchase speaks of the moment that it ends: whatever was asked meanwhile is older.
            purchase: async () => adopt(await Billing.purchase()),
            restore: () => ask(() => Billing.restore()),
        }),
        [state, refresh, adopt, ask],
    );

    return <SubscriptionContext value={value}>{state && children}</SubscriptionContext>;
};

export const useSubscription = () => useContext(SubscriptionContext);
