import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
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

    const adopt = useCallback(async (answer) => {
        const entitlement = await answer;
        setState(standing(entitlement));
        await writeRecord(KEY, entitlement);
        return entitlement;
    }, []);

    // With no answer from the store, the last entitlement stays in force until its own expiry.
    const refresh = useCallback(() => {
        const keepLast = () => setState((current) => current && standing(current.entitlement));
        keepLast();
        return adopt(Billing.getEntitlement()).catch(keepLast);
    }, [adopt]);
    useForeground(refresh);

    const value = useMemo(
        () => ({
            ...state,
            refresh,
            purchase: () => adopt(Billing.purchase()),
            restore: () => adopt(Billing.restore()),
        }),
        [state, refresh, adopt],
    );

    return <SubscriptionContext value={value}>{state && children}</SubscriptionContext>;
};

export const useSubscription = () => useContext(SubscriptionContext);
