import { Chip, ChipStrip } from '../components/buttons';
import { LinkRow, RowCard } from '../components/cards';
import { Column, Page, PageList } from '../components/common';
import { ActRow, LawDisclaimer } from '../components/laws';
import { useLawTopic } from '../contexts/LawsContext';
import { useOpenDetail } from '../contexts/PaneContext';
import { actsAbout, allActs, TOPICS } from '../domain/laws/library';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

const AIDS = [
    { route: 'LawAssistant', icon: 'chatbubbles-outline', strings: 'laws.assistant' },
    { route: 'GuidedPaths', icon: 'git-branch-outline', strings: 'laws.paths' },
    { route: 'Glossary', icon: 'book-outline', strings: 'laws.glossary' },
];

export default function LawsScreen() {
    const { t } = useText();
    const open = useOpen();
    const openLawId = useOpenDetail().lawId;
    const { topic, setTopic } = useLawTopic();

    const header = (
        <Column>
            <RowCard>
                {AIDS.map(({ route, icon, strings }) => (
                    <LinkRow
                        key={route}
                        icon={icon}
                        title={t(`${strings}.title`)}
                        subtitle={t(`${strings}.hint`)}
                        onPress={() => open(route)}
                    />
                ))}
            </RowCard>
            <Column role="radiogroup" aria-label={t('laws.topicFilter')}>
                <ChipStrip>
                    {[null, ...TOPICS].map((option) => (
                        <Chip
                            key={option}
                            label={t(`laws.topics.${option ?? 'all'}`)}
                            selected={option === topic}
                            onPress={() => setTopic(option)}
                        />
                    ))}
                </ChipStrip>
            </Column>
        </Column>
    );

    return (
        <Page
            icon="library"
            title={t('laws.title')}
            subtitle={t('laws.subtitle', { count: allActs().length })}
            scroll={false}
        >
            <PageList
                name="laws"
                data={actsAbout(topic)}
                renderItem={({ item }) => (
                    <ActRow
                        act={item}
                        selected={item.id === openLawId}
                        onPress={() => open('LawDetail', { lawId: item.id })}
                    />
                )}
                ListHeaderComponent={header}
                ListFooterComponent={LawDisclaimer}
            />
        </Page>
    );
}
