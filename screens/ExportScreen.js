import { useState } from 'react';
import { Card, LinkRow, RowCard } from '../components/cards';
import { ArchiveNotices, ExportProgress } from '../components/cases';
import { Glyph, Notice, Page } from '../components/common';
import { ChoiceField } from '../components/inputs';
import { useExports } from '../contexts/ExportContext';
import { isDraft } from '../domain/cases/wasteCase';
import { useCase } from '../hooks/useCase';
import { useCaseList } from '../hooks/useCaseList';
import { useText } from '../hooks/useText';
import { LANGUAGES } from '../locales';

/** Without a `caseId` it offers only the CSV. */
export default function ExportScreen({ route }) {
    const { t, language: appLanguage } = useText();
    const { wasteCase } = useCase(route.params?.caseId);
    const list = useCaseList();
    const { progress, shareDocument, shareList } = useExports();
    const [language, setLanguage] = useState(appLanguage);

    const row = (kind, icon, onPress, hintValues) => (
        <LinkRow
            icon={icon}
            title={t(`cases.export.${kind}`)}
            subtitle={t(`cases.export.${kind}Hint`, hintValues)}
            trailing={<Glyph name="share-outline" />}
            disabled={progress !== null}
            onPress={onPress}
        />
    );
    const scope = {
        cases: t('cases.list.count', { count: list.rows.length }),
        filter: list.names.join(' · ') || t('cases.list.allClients'),
    };

    return (
        <Page
            title={t('cases.export.title')}
            subtitle={wasteCase && t('cases.detail.title', { reference: wasteCase.reference })}
            footer={progress && <ExportProgress />}
        >
            <Card>
                <ChoiceField
                    label={t('cases.export.language')}
                    options={LANGUAGES.map((value) => ({ value, label: t(`cases.export.languages.${value}`) }))}
                    value={language}
                    onChange={setLanguage}
                />
            </Card>
            {wasteCase && isDraft(wasteCase) && <Notice tone="warning">{t('cases.export.draft')}</Notice>}
            {wasteCase && (
                <RowCard>
                    {row('sheet', 'document-text-outline', () => shareDocument(wasteCase, 'sheet', language))}
                    {row('report', 'reader-outline', () => shareDocument(wasteCase, 'report', language))}
                </RowCard>
            )}
            <ArchiveNotices />
            {list.rows.length > 0 && (
                <RowCard>{row('csv', 'grid-outline', () => shareList(list, language), scope)}</RowCard>
            )}
        </Page>
    );
}
