import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useSubscription } from '../contexts/SubscriptionContext';
import { useOpen } from './useOpen';

/** Gives a function that opens the Paywall and, if the user subscribes there, closes it and runs the action. */
export function useAfterPaywall() {
    const navigation = useNavigation();
    const open = useOpen();
    const { active } = useSubscription();
    const awaited = useRef(null);

    // Coming back without subscribing gives the action up.
    useFocusEffect(
        useCallback(() => {
            awaited.current = null;
        }, []),
    );

    useEffect(() => {
        const action = awaited.current;
        if (!active || !action) return;
        awaited.current = null;
        navigation.pop();
        action();
    }, [active, navigation]);

    return (action) => {
        awaited.current = action;
        open('Paywall');
    };
}
