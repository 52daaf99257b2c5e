import { useDeferredValue } from 'react';
import { useText } from '../../hooks/useText';
import { EmptyState } from '../common';
import { SearchField } from '../inputs';
import { SheetList } from '../modals';

const NoMatch = () => <EmptyState icon="search-outline" title={useText().t('hazard.noMatch')} />;

/** A search field over a list that stays open while several rows are ticked. Other props go to the list. */
export const TickList = ({ label, query, onQuery, onSubmit, filters, ...list }) => {
    const searched = useDeferredValue(query);
    return (
        <>
            <SearchField
                label={label}
                value={query}
                onChangeText={onQuery}
                onSubmitEditing={onSubmit}
                blurOnSubmit={!onSubmit}
            />
            {filters}
            <SheetList showing={searched} ListEmptyComponent={NoMatch} {...list} />
        </>
    );
};
