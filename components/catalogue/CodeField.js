import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useStoredRecord } from '../../contexts/RecordsContext';
import { displayCode, ENTRIES_IN_FORCE, findEntry } from '../../domain/catalogue/entries';
import { prepareSearch, searchCatalogue } from '../../domain/catalogue/search';
import { useText } from '../../hooks/useText';
import { Copy, EmptyState } from '../common';
import { FieldFrame, PickerBox, SearchField } from '../inputs';
import { BottomSheet, SheetList } from '../modals';
import { CodeRow } from './CodeRow';
import { CodeSummary } from './CodeSummary';

const codeOf = ({ code }) => code;

const NoMatch = () => <EmptyState icon="search-outline" title={useText().t('catalogue.noMatch')} />;

const CodeChooser = ({ current, onPick }) => {
    const { t } = useText();
    const favourites = useStoredRecord('favourites');
    const recents = useStoredRecord('recents');
    const [query, setQuery] = useState('');
    const searched = useDeferredValue(query);

    const entries = useMemo(() => {
        if (searched.trim() !== '') return searchCatalogue(searched);
        const known = [...recents.value, ...favourites.value].map(({ code }) => code);
        const likely = [...(current?.successors ?? []), ...(current?.mirrorPartners ?? []), ...known];
        return [...new Set([...likely.map(findEntry).filter(Boolean), ...ENTRIES_IN_FORCE])];
    }, [searched, current, favourites.value, recents.value]);
    const renderRow = useCallback(({ item }) => <CodeRow entry={item} onPress={onPick} />, [onPick]);

    return (
        <>
            <SearchField label={t('catalogue.search')} value={query} onChangeText={setQuery} onFocus={prepareSearch} />
            <SheetList
                showing={searched}
                data={entries}
                keyExtractor={codeOf}
                initialNumToRender={6}
                renderItem={renderRow}
                ListEmptyComponent={NoMatch}
            />
        </>
    );
};

/**
 * A field that holds a six-digit code, or null, chosen from the catalogue. `codeOnly` is for a narrow column.
 * The mirror partners and successors of the entry `near`, by default the field's own, are offered first.
 */
export const CodeField = ({ value, onChange, codeOnly, near, ...frame }) => {
    const { t } = useText();
    const [isChoosing, setChoosing] = useState(false);
    const entry = findEntry(value);

    const pick = (code) => {
        setChoosing(false);
        onChange(code);
    };

    return (
        <FieldFrame {...frame}>
            <PickerBox
                label={`${frame.label}: ${entry ? displayCode(entry.code) : t('catalogue.choose')}`}
                icon="search-outline"
                invalid={Boolean(frame.error)}
                onPress={() => setChoosing(true)}
            >
                {!entry && <Copy color="muted">{t('catalogue.choose')}</Copy>}
                {entry && codeOnly && <Copy variant="strong">{displayCode(entry.code)}</Copy>}
                {entry && !codeOnly && <CodeSummary entry={entry} />}
            </PickerBox>
            <BottomSheet visible={isChoosing} title={frame.label} onClose={() => setChoosing(false)} scroll={false}>
                <CodeChooser current={near ?? entry} onPick={pick} />
            </BottomSheet>
        </FieldFrame>
    );
};
