import { createContext, useContext, useState } from 'react';
import { createStore, useStore } from 'zustand';

const BrowsingContext = createContext(null);

const createBrowsingStore = () =>
    createStore((set) => ({
        query: '',
        section: 'chapters',
        expanded: [],
        setQuery: (query) => set({ query }),
        setSection: (section) => set({ section }),
        toggleHeading: (code) =>
            set(({ expanded }) => ({
                expanded: expanded.includes(code) ? expanded.filter((other) => other !== code) : [...expanded, code],
            })),
    }));

export const CatalogueProvider = ({ children }) => {
    const [store] = useState(createBrowsingStore);
    return <BrowsingContext value={store}>{children}</BrowsingContext>;
};

/** One field of what the Catalogue shows. It lives here because the list moves between panes when a tablet is resized. */
export const useBrowsing = (field) => useStore(useContext(BrowsingContext), (state) => state[field]);
