import { useCallback, useEffect, useRef } from 'react';

const RETRY_MS = 30;
const VIEWABILITY = { itemVisiblePercentThreshold: 50 };

/** A list draws one screen of rows on either side of what shows. `strictMode` spares the rows when it draws more. */
export const LIST_DRAWING = { windowSize: 3, maxToRenderPerBatch: 5, strictMode: true };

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

    useEffect(() => {
        if (place.current) ref.current?.scrollToOffset({ offset: 0, animated: false });
        const left = !place.current && places.get(name);
        const index = left && left.showing === showing ? left.index : 0;
        place.current = { showing, index, isReturning: index > 0 };
        if (name) places.set(name, place.current);
        return () => clearTimeout(retry.current);
    }, [name, showing]);

    // The web's FlatList throws if this function ever changes.
    const notePlace = useCallback(({ viewableItems: [first] }) => {
        if (first && place.current && !place.current.isReturning) place.current.index = first.index;
    }, []);

    function returnToPlace() {
        if (!place.current?.isReturning || data.length === 0) return;
        place.current.isReturning = false;
        ref.current?.scrollToIndex({ index: Math.min(place.current.index, data.length - 1), animated: false });
    }

    return {
        ref,
        viewabilityConfig: VIEWABILITY,
        onContentSizeChange: returnToPlace,
        onViewableItemsChanged: notePlace,
        // Rows are drawn a few at a time, so a distant one is reached in steps.
        onScrollToIndexFailed({ index, averageItemLength }) {
            place.current.isReturning = true;
            ref.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
            clearTimeout(retry.current);
            retry.current = setTimeout(returnToPlace, RETRY_MS);
        },
    };
}
