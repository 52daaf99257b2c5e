import { useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

// Leaves room for the heading of the field's section.
const HEADROOM = 60;

/** Give `scrollRef` to the `Page` and `anchor(field)` as the ref of a field's view; `reveal(field)` scrolls to it. */
export function useFieldAnchors() {
    const scrollRef = useRef(null);
    const controls = useMemo(() => {
        const views = new Map();
        return {
            anchor: (field) => (view) => {
                views.set(field, view);
            },
            reveal(field) {
                const page = scrollRef.current;
                Keyboard.dismiss();
                views
                    .get(field)
                    ?.measureLayout(page.getInnerViewRef(), (_x, y) => page.scrollTo({ y: Math.max(0, y - HEADROOM) }));
            },
        };
    }, []);
    return { scrollRef, ...controls };
}
