import { useState } from 'react';
import { useCaseFilter } from '../../contexts/CaseFilterContext';
import { nameKey } from '../../domain/cases/names';
import { useText } from '../../hooks/useText';
import { Chip, ChipStrip } from '../buttons';
import { Card } from '../cards';
import { Copy, EmptyState } from '../common';
import { SearchField } from '../inputs';
import { BottomSheet, SheetList } from '../modals';

const MAX_CHIPS = 8;
const ICONS = { client: 'business-outline', job: 'construct-outline' };
const ALL_LABELS = { client: 'cases.list.allClients', job: 'cases.list.allJobs' };

const NameSearch = ({ options, onPick }) => {
    const { t } = useText();
    const [query, setQuery] = useState('');
    const typed = nameKey(query);
    return (
        <>
            <SearchField label={t('cases.list.findName')} value={query} onChangeText={setQuery} />
            <SheetList
                showing={typed}
                data={options.filter(({ key }) => key.includes(typed))}
                renderItem={({ item }) => (
                    <Card onPress={() => onPick(item.key)}>
                        <Copy variant="strong">{item.name}</Copy>
                    </Card>
                )}
                ListEmptyComponent={<EmptyState icon="search-outline" title={t('cases.list.noNames')} />}
            />
        </>
    );
};

/** A few names are chips. Many are searched in a sheet, and only the chosen one is a chip. */
const NameChips = ({ field, options, chosen, onChoose }) => {
    const { t } = useText();
    const [isSearching, setSearching] = useState(false);
    if (options.length === 0) return null;

    const isMany = options.length > MAX_CHIPS;
    const pick = (key) => {
        setSearching(false);
        onChoose(key);
    };
    return (
        <>
            <ChipStrip>
                <Chip
                    icon={ICONS[field]}
                    label={t(ALL_LABELS[field])}
                    selected={!chosen}
                    onPress={() => onChoose(null)}
                />
                {(isMany ? [chosen].filter(Boolean) : options).map(({ key, name }) => (
                    <Chip key={key} label={name} selected={key === chosen?.key} onPress={() => onChoose(key)} />
                ))}
                {isMany && (
                    <Chip icon="search-outline" label={t('cases.list.findName')} onPress={() => setSearching(true)} />
                )}
            </ChipStrip>
            <BottomSheet
                visible={isSearching}
                title={t(`cases.fields.${field}`)}
                onClose={() => setSearching(false)}
                scroll={false}
            >
                <NameSearch options={options} onPick={pick} />
            </BottomSheet>
        </>
    );
};

/** The client, and then that client's jobs. `list` comes from `useCaseList`. */
export const CaseFilterChips = ({ list }) => {
    const { setFilter } = useCaseFilter();
    return (
        <>
            <NameChips
                field="client"
                options={list.clients}
                chosen={list.client}
                onChoose={(client) => setFilter({ client, job: null })}
            />
            <NameChips field="job" options={list.jobs} chosen={list.job} onChoose={(job) => setFilter({ job })} />
        </>
    );
};
