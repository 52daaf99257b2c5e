import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const LOW_WINDOW = 480;

/** True while the keyboard is open on a phone on its side, where it leaves room for little more than one field. */
export function useKeyboardCrowding() {
    const isLow = useWindowDimensions().height < LOW_WINDOW;
    const [isOpen, setOpen] = useState(false);

    useEffect(() => {
        if (!isLow) return undefined;
        // Android sends only the "did" events.
        const subscriptions = Object.entries({
            keyboardWillShow: true,
            keyboardDidShow: true,
            keyboardDidHide: false,
        }).map(([event, opens]) => Keyboard.addListener(event, () => setOpen(opens)));
        return () => {
            subscriptions.forEach((subscription) => subscription.remove());
            setOpen(false);
        };
    }, [isLow]);

    return isOpen;
}
