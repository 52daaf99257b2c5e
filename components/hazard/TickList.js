import { useText } from '../../hooks/useText';
import { EmptyState } from '../common';
import { SearchField } from '../inputs';
import { SheetList } from '../modals';

/** A search field over a list that stays open while several rows are ticked. Other props go to the list. */
export const TickList = ({ label, query, onQuery, onSubmit, filters, ...list }) => {
    const { t } = useText();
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
            <SheetList
                showing={query}
                ListEmptyComponent={<EmptyState icon="search-outline" title={t('hazard.noMatch')} />}
                {...list}
            />
        </>
    );
};
