import { createContext, useContext, useMemo, useState } from 'react';
import { NO_FILTER } from '../domain/cases/listing';

const CaseFilterContext = createContext(null);

export const CaseFilterProvider = ({ children }) => {
    const [filter, setFilter] = useState(NO_FILTER);
    const value = useMemo(
        () => ({
            filter,
            chooseClient: (client) => setFilter({ ...NO_FILTER, client }),
            chooseJob: (job) => setFilter({ ...filter, job }),
        }),
        [filter],
    );
    return <CaseFilterContext value={value}>{children}</CaseFilterContext>;
};

export const useCaseFilter = () => useContext(CaseFilterContext);
