import { useDeferredValue, useState } from 'react';
import { Card } from '../components/cards';
import { Column, Copy, EmptyState, Page, PageList } from '../components/common';
import { SearchField } from '../components/inputs';
import { CitationLink, LawDisclaimer } from '../components/laws';
import { searchGlossary } from '../domain/laws/glossary';
import { useText } from '../hooks/useText';

const TermCard = ({ entry }) => {
    const { language } = useText();
    return (
        <Card>
            <Column gap="xs">
                <Copy variant="strong" role="heading" aria-level={2}>
                    {entry.term[language]}
                </Copy>
                {/* English readers meet the Italian term on every form and permit. */}
                {entry.term[language] !== entry.term.it && (
                    <Copy variant="caption" color="muted">
                        {entry.term.it}
                    </Copy>
                )}
                <Copy selectable>{entry.definition[language]}</Copy>
            </Column>
            <CitationLink citation={entry.source} />
        </Card>
    );
};

export default function GlossaryScreen() {
    const { t, language } = useText();
    const [query, setQuery] = useState('');
    const searched = useDeferredValue(query);
    const entries = searchGlossary(searched, language);

    return (
        <Page
            title={t('laws.glossary.title')}
            subtitle={t('laws.glossary.count', { count: entries.length })}
            headerContent={<SearchField label={t('laws.glossary.search')} value={query} onChangeText={setQuery} />}
            scroll={false}
        >
            <PageList
                showing={searched}
                data={entries}
                keyExtractor={(entry) => entry.term.it}
                renderItem={({ item }) => <TermCard entry={item} />}
                ListFooterComponent={entries.length > 0 ? LawDisclaimer : null}
                ListEmptyComponent={
                    <EmptyState
                        icon="search-outline"
                        title={t('laws.glossary.noMatch')}
                        message={t('laws.glossary.noMatchHint')}
                    />
                }
            />
        </Page>
    );
}
