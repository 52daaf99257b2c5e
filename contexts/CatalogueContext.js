import { createContext, useContext, useMemo, useState } from 'react';
import { useStoredRecord } from './RecordsContext';

const NONE = [];

const BookmarksContext = createContext(null);
const BrowsingContext = createContext(null);

export const CatalogueProvider = ({ children }) => {
    const favourites = useStoredRecord('favourites');
    const recents = useStoredRecord('recents');
    const bookmarks = useMemo(() => ({ favourites, recents }), [favourites, recents]);

    const [query, setQuery] = useState('');
    const [section, setSection] = useState('chapters');
    const [expanded, setExpanded] = useState(NONE);
    const browsing = useMemo(
        () => ({ query, setQuery, section, setSection, expanded, setExpanded }),
        [query, section, expanded],
    );

    return (
        <BookmarksContext value={bookmarks}>
            <BrowsingContext value={browsing}>{children}</BrowsingContext>
        </BookmarksContext>
    );
};

/** The `favourites` and `recents` records. */
export const useBookmarks = () => useContext(BookmarksContext);

/** What the Catalogue shows. It lives here because the list moves between panes when a tablet is resized. */
export const useBrowsing = () => useContext(BrowsingContext);
