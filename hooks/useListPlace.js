import { useCallback, useEffect, useRef, useState } from 'react';

const RETRY_MS = 30;
const VIEWABILITY = { itemVisiblePercentThreshold: 50 };

// In screens. Each search draws few rows; scrolling needs more, or the web's guess at their height stops the list short.
const [RESTING_WINDOW, SCROLLED_WINDOW] = [2, 11];

// A tab's list is drawn anew when it moves between a tablet's panes, so its place is kept outside it.
// The place is a row and not an offset, because rows wrap differently in a pane of another width.
const places = new Map();

/**
 * Props for a FlatList. It returns to the top when `showing`, such as a search or a filter, changes.
 * A list with a `name` also comes back to the row that it was left at.
 */
export function useListPlace({ name, showing, data }) {
    const ref = useRef(null);
    const place = useRef(null);
    const retry = useRef(null);
    const lastIndex = useRef(-1);
    const [isScrolled, setScrolled] = useState(false);

    useEffect(() => {
        if (place.current) ref.current?.scrollToOffset({ offset: 0, animated: false });
        const left = !place.current && places.get(name);
        const index = left && left.showing === showing ? left.index : 0;
        place.current = { showing, index, isReturning: index > 0 };
        if (name) places.set(name, place.current);
        return () => clearTimeout(retry.current);
    }, [name, showing]);

    useEffect(() => {
        lastIndex.current = data.length - 1;
    }, [data.length]);

    // The web's FlatList throws if this function ever changes.
    const notePlace = useCallback(({ viewableItems }) => {
        const [now, first] = [place.current, viewableItems[0]];
        if (!now || !first) return;
        if (!now.isReturning) now.index = first.index;
        // A scroll stops short until the rows below are drawn, so the return ends only when it is seen to arrive.
        else if (first.index >= now.index || viewableItems.at(-1).index === lastIndex.current) now.isReturning = false;
    }, []);

    function returnToPlace() {
        if (!place.current?.isReturning || data.length === 0) return;
        ref.current?.scrollToIndex({ index: Math.min(place.current.index, data.length - 1), animated: false });
    }

    return {
        ref,
        strictMode: true,
        maxToRenderPerBatch: 5,
        windowSize: isScrolled ? SCROLLED_WINDOW : RESTING_WINDOW,
        onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
        onScrollBeginDrag() {
            place.current.isReturning = false;
        },
        viewabilityConfig: VIEWABILITY,
        onContentSizeChange: returnToPlace,
        onViewableItemsChanged: notePlace,
        // Rows are drawn a few at a time, so a distant one is reached in steps.
        onScrollToIndexFailed({ index, averageItemLength }) {
            ref.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
            clearTimeout(retry.current);
            retry.current = setTimeout(returnToPlace, RETRY_MS);
        },
    };
}
