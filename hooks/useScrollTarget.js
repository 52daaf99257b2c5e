import { useRef } from 'react';
import { space } from '../utils/tokens';

/** Give `scrollRef` to a Page, and `bringIntoView` as the `onLayout` of the direct child that should be at its top. */
export function useScrollTarget() {
    const scrollRef = useRef(null);
    const bringIntoView = ({ nativeEvent }) =>
        scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - space.lg, animated: false });
    return { scrollRef, bringIntoView };
}
