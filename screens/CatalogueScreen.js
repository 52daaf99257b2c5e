import { memo, useCallback, useDeferredValue, useMemo } from 'react';
import { ActionButton, Chip, ChipStrip } from '../components/buttons';
import { LinkRow, RowCard } from '../components/cards';
import { CodeRow, HeadingRow } from '../components/catalogue';
import { Announced, Column, Copy, EmptyState, Page, PageList, RecordNotice } from '../components/common';
import { SearchField } from '../components/inputs';
import { useBrowsing } from '../contexts/CatalogueContext';
import { useOpenDetail } from '../contexts/PaneContext';
import { useStoredRecord } from '../contexts/RecordsContext';
import { ENTRIES_IN_FORCE, findEntry } from '../domain/catalogue/entries';
import { prepareSearch, searchCatalogue } from '../domain/catalogue/search';
import { visibleTree } from '../domain/catalogue/tree';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

const SECTION_ICONS = { chapters: 'list-outline', favourites: 'star-outline', recents: 'time-outline' };

const codeOf = ({ code }) => code;

const WaysIn = memo(function WaysIn({ record }) {
    const { t } = useText();
    const open = useOpen();
    const section = useBrowsing('section');
    const setSection = useBrowsing('setSection');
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
                        onPress={() => setSection(name)}
                    />
                ))}
            </ChipStrip>
            {record && <RecordNotice record={record} />}
        </Column>
    );
});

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

const MatchCount = ({ count }) => {
    const text = useText().t('catalogue.matches', { count });
    return (
        <Announced text={text}>
            <Copy variant="label" color="muted">
                {text}
            </Copy>
        </Announced>
    );
};

const Heading = ({ heading }) => (
    <HeadingRow
        heading={heading}
        expanded={useBrowsing('expanded').includes(heading.code)}
        onPress={useBrowsing('toggleHeading')}
    />
);

/** The matches of `searched` or, without a search, the chapters or the bookmarks in `record`. */
const CatalogueList = memo(function CatalogueList({ searched, section, record }) {
    const { t } = useText();
    const open = useOpen();
    const openCode = useOpenDetail().code;
    const expanded = useBrowsing('expanded');

    const rows = useMemo(() => {
        if (searched) return searchCatalogue(searched);
        return record ? record.value.map(({ code }) => findEntry(code)).filter(Boolean) : visibleTree(expanded);
    }, [searched, record, expanded]);

    const showCode = useCallback((code) => open('CodeDetail', { code }), [open]);
    const renderRow = useCallback(
        ({ item }) =>
            item.code.length === 6 ? (
                <CodeRow entry={item} selected={item.code === openCode} onPress={showCode} />
            ) : (
                <Heading heading={item} />
            ),
        [openCode, showCode],
    );

    const matchCount = rows.length > 0 && <MatchCount count={rows.length} />;
    const noBookmark = record && !record.fault && (
        <EmptyState
            icon={SECTION_ICONS[section]}
            title={t(`catalogue.empty.${section}`)}
            message={t(`catalogue.empty.${section}Hint`)}
        />
    );

    return (
        <PageList
            name="catalogue"
            showing={searched}
            data={rows}
            keyExtractor={codeOf}
            renderItem={renderRow}
            ListHeaderComponent={searched ? matchCount || null : <WaysIn record={record} />}
            ListEmptyComponent={searched ? <NoMatch searched={searched} /> : noBookmark || null}
        />
    );
});

/** The list yields to typing, and does not follow bookmarks that it is not showing. */
const Results = () => {
    const searched = useDeferredValue(useBrowsing('query').trim());
    const section = useBrowsing('section');
    const bookmarks = { favourites: useStoredRecord('favourites'), recents: useStoredRecord('recents') };
    return <CatalogueList searched={searched} section={section} record={bookmarks[section]} />;
};

const Search = () => (
    <SearchField
        label={useText().t('catalogue.search')}
        value={useBrowsing('query')}
        onChangeText={useBrowsing('setQuery')}
        onFocus={prepareSearch}
    />
);

export default function CatalogueScreen() {
    const { t } = useText();
    return (
        <Page
            icon="albums"
            title={t('common.tabs.Catalogue')}
            subtitle={t('catalogue.subtitle', { count: ENTRIES_IN_FORCE.length })}
            headerContent={<Search />}
            scroll={false}
        >
            <Results />
        </Page>
    );
}
