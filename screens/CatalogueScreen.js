import { useCallback, useDeferredValue, useMemo } from 'react';
import { ActionButton, Chip, ChipStrip } from '../components/buttons';
import { LinkRow, RowCard } from '../components/cards';
import { CodeRow, HeadingRow } from '../components/catalogue';
import { Announced, Column, Copy, EmptyState, Page, PageList, RecordNotice } from '../components/common';
import { SearchField } from '../components/inputs';
import { useBookmarks, useBrowsing } from '../contexts/CatalogueContext';
import { useOpenDetail } from '../contexts/PaneContext';
import { ENTRIES_IN_FORCE, findEntry } from '../domain/catalogue/entries';
import { searchCatalogue } from '../domain/catalogue/search';
import { visibleTree } from '../domain/catalogue/tree';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

const SECTION_ICONS = { chapters: 'list-outline', favourites: 'star-outline', recents: 'time-outline' };

const WaysIn = ({ section, onSection, record }) => {
    const { t } = useText();
    const open = useOpen();
    return (
        <Column>
            <RowCard>
                <LinkRow
                    icon="sparkles"
                    title={t('catalogue.classifier')}
                    subtitle={t('catalogue.classifierHint')}
                    onPress={() => open('Classifier')}
                />
                <LinkRow
                    icon="git-branch-outline"
                    title={t('catalogue.guide.title')}
                    subtitle={t('catalogue.guide.hint')}
                    onPress={() => open('ChoiceGuide')}
                />
            </RowCard>
            <ChipStrip>
                {Object.entries(SECTION_ICONS).map(([name, icon]) => (
                    <Chip
                        key={name}
                        icon={icon}
                        label={t(`catalogue.sections.${name}`)}
                        selected={name === section}
                        onPress={() => onSection(name)}
                    />
                ))}
            </ChipStrip>
            {record && <RecordNotice record={record} />}
        </Column>
    );
};

const NoMatch = ({ searched }) => {
    const { t } = useText();
    const open = useOpen();
    return (
        <Announced text={t('catalogue.noMatch')}>
            <EmptyState icon="search-outline" title={t('catalogue.noMatch')} message={t('catalogue.noMatchHint')} />
            <ActionButton
                icon="sparkles"
                label={t('catalogue.askClassifier')}
                onPress={() => open('Classifier', { text: searched })}
            />
            <ActionButton
                variant="secondary"
                icon="git-branch-outline"
                label={t('catalogue.openGuide')}
                onPress={() => open('ChoiceGuide')}
            />
        </Announced>
    );
};

export default function CatalogueScreen() {
    const { t } = useText();
    const open = useOpen();
    const openCode = useOpenDetail().code;
    const { query, setQuery, section, setSection, expanded, setExpanded } = useBrowsing();
    const record = useBookmarks()[section];
    const searched = useDeferredValue(query).trim();

    const rows = useMemo(() => {
        if (searched) return searchCatalogue(searched);
        return record ? record.value.map(({ code }) => findEntry(code)).filter(Boolean) : visibleTree(expanded);
    }, [searched, record, expanded]);

    const showCode = useCallback((code) => open('CodeDetail', { code }), [open]);
    const toggleHeading = useCallback(
        (code) =>
            setExpanded((codes) => (codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code])),
        [setExpanded],
    );

    const renderRow = ({ item }) =>
        item.code.length === 6 ? (
            <CodeRow entry={item} selected={item.code === openCode} onPress={showCode} />
        ) : (
            <HeadingRow heading={item} expanded={expanded.includes(item.code)} onPress={toggleHeading} />
        );

    const countText = t('catalogue.matches', { count: rows.length });
    const matchCount = rows.length > 0 && (
        <Announced text={countText}>
            <Copy variant="label" color="muted">
                {countText}
            </Copy>
        </Announced>
    );
    const noBookmark = record && !record.fault && (
        <EmptyState
            icon={SECTION_ICONS[section]}
            title={t(`catalogue.empty.${section}`)}
            message={t(`catalogue.empty.${section}Hint`)}
        />
    );

    return (
        <Page
            icon="albums"
            title={t('common.tabs.Catalogue')}
            subtitle={t('catalogue.subtitle', { count: ENTRIES_IN_FORCE.length })}
            headerContent={<SearchField label={t('catalogue.search')} value={query} onChangeText={setQuery} />}
            scroll={false}
        >
            <PageList
                name="catalogue"
                showing={searched}
                data={rows}
                keyExtractor={(row) => row.code}
                renderItem={renderRow}
                ListHeaderComponent={
                    searched ? matchCount || null : <WaysIn section={section} onSection={setSection} record={record} />
                }
                ListEmptyComponent={searched ? <NoMatch searched={searched} /> : noBookmark || null}
            />
        </Page>
    );
}
