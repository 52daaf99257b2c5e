import { LinkRow, RowCard } from '../components/cards';
import { Page, Section } from '../components/common';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

// Keyed by route. Each title is the one that the tool's own screen shows.
const GROUPS = {
    classification: {
        Classifier: { icon: 'sparkles-outline', title: 'catalogue.classifier' },
        ChoiceGuide: { icon: 'compass-outline', title: 'catalogue.guide.title' },
        HpAssessment: { icon: 'flask-outline', title: 'hazard.title' },
        HLookup: { icon: 'search-outline', title: 'hazard.lookup.title' },
        Compare: { icon: 'git-compare-outline', title: 'tools.compare.title' },
        Converter: { icon: 'swap-horizontal-outline', title: 'tools.converter.title' },
        GuidedPaths: { icon: 'git-branch-outline', title: 'laws.paths.title' },
        LawAssistant: { icon: 'chatbubbles-outline', title: 'laws.assistant.title' },
    },
    management: {
        Mixing: { icon: 'git-merge-outline', title: 'mixing.title' },
        WeightVolume: { icon: 'scale-outline', title: 'tools.weight.title' },
        Labels: { icon: 'pricetag-outline', title: 'labels.title' },
        Deadlines: { icon: 'alarm-outline', title: 'storage.title' },
    },
};

export default function ToolsScreen() {
    const { t } = useText();
    const open = useOpen();
    return (
        <Page icon="construct" title={t('common.tabs.Tools')} subtitle={t('tools.subtitle')}>
            {Object.entries(GROUPS).map(([group, tools]) => (
                <Section key={group} title={t(`tools.groups.${group}`)}>
                    <RowCard>
                        {Object.entries(tools).map(([name, { icon, title }]) => (
                            <LinkRow
                                key={name}
                                icon={icon}
                                title={t(title)}
                                subtitle={t(`tools.hub.${name}`)}
                                onPress={() => open(name)}
                            />
                        ))}
                    </RowCard>
                </Section>
            ))}
        </Page>
    );
}
