import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../components/buttons';
import { Card } from '../components/cards';
import { CodeField } from '../components/catalogue';
import { Column, Copy, EmptyState, Notice, Page, ResponsibilityNotice, Row, Tag } from '../components/common';
import { compareEntries } from '../domain/catalogue/comparison';
import { displayCode, findEntry } from '../domain/catalogue/entries';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';
import { colors, space } from '../utils/tokens';

const ComparedRow = ({ label, cells, differs, codes }) => {
    const { t } = useText();
    return (
        <Card>
            <Row wrap>
                <Copy variant="label" color="muted" role="heading" aria-level={2}>
                    {label}
                </Copy>
                {differs && <Tag tone="warning" label={t('tools.compare.differs')} />}
            </Row>
            <Row gap="md" style={styles.columns}>
                {cells.map((lines, side) => (
                    <Column key={side} gap="xs" grow style={side > 0 && styles.second}>
                        <Copy variant="micro" color="primary">
                            {displayCode(codes[side])}
                        </Copy>
                        {(lines.length > 0 ? lines : [t('tools.compare.none')]).map((line) => (
                            <Copy key={line} variant="caption" selectable>
                                {line}
                            </Copy>
                        ))}
                    </Column>
                ))}
            </Row>
        </Card>
    );
};

export default function CompareScreen({ route }) {
    const { t, language } = useText();
    const open = useOpen();
    const [chosen, setChosen] = useState({ first: route.params.code ?? null, second: null });
    const codes = Object.values(chosen);
    const entries = codes.map(findEntry);

    return (
        <Page title={t('tools.compare.title')}>
            <Row style={styles.columns}>
                {Object.keys(chosen).map((side, index) => (
                    <CodeField
                        key={side}
                        grow
                        codeOnly
                        near={entries[1 - index]}
                        label={t(`tools.compare.${side}`)}
                        value={chosen[side]}
                        onChange={(code) => setChosen({ ...chosen, [side]: code })}
                    />
                ))}
            </Row>
            {entries.every(Boolean) ? (
                <Column gap="sm">
                    {chosen.first === chosen.second && <Notice>{t('tools.compare.same')}</Notice>}
                    {compareEntries(entries, language).map((row) => (
                        <ComparedRow key={row.label} codes={codes} {...row} />
                    ))}
                    <Row>
                        {codes.map((code, side) => (
                            <ActionButton
                                key={side}
                                grow
                                variant="secondary"
                                label={t('tools.compare.open', { code: displayCode(code) })}
                                onPress={() => open('CodeDetail', { code, seed: route.params.seed })}
                            />
                        ))}
                    </Row>
                </Column>
            ) : (
                <EmptyState
                    icon="git-compare-outline"
                    title={t('tools.compare.empty')}
                    message={t('tools.compare.emptyHint')}
                />
            )}
            <ResponsibilityNotice />
        </Page>
    );
}

const styles = StyleSheet.create({
    columns: { alignItems: 'stretch' },
    second: { paddingLeft: space.md, borderLeftWidth: 1, borderLeftColor: colors.hairline },
});
