import { useExports } from '../../contexts/ExportContext';
import { currentRevision } from '../../domain/cases/wasteCase';
import { displayMoment } from '../../domain/dates';
import { useText } from '../../hooks/useText';
import { LANGUAGES } from '../../locales';
import { ActionButton } from '../buttons';
import { Card } from '../cards';
import { Column, Copy, GlyphCircle, Row, Section } from '../common';
import { AttachmentRow } from './Attachments';

/** The issued sheets, newest first. Sharing one needs no subscription. */
export const RevisionList = ({ wasteCase }) => {
    const { t } = useText();
    const { progress, shareDocument } = useExports();
    if (wasteCase.revisions.length === 0) return null;

    const revisionCard = (revision) => {
        const isCurrent = revision === currentRevision(wasteCase);
        return (
            <Card key={revision.number}>
                <Row gap="md">
                    <GlyphCircle name="document-text-outline" tone={isCurrent ? 'success' : 'neutral'} />
                    <Column gap="xs" grow>
                        <Copy variant="strong">
                            {t(isCurrent ? 'cases.detail.revision' : 'cases.detail.superseded', {
                                number: revision.number,
                            })}
                        </Copy>
                        <Copy variant="caption" color="muted">
                            {`${revision.signerName}, ${revision.signerRole}\n${displayMoment(revision.signedAt)}`}
                        </Copy>
                    </Column>
                </Row>
                <Row wrap>
                    {LANGUAGES.map((language) => (
                        <ActionButton
                            key={language}
                            grow
                            compact
                            variant="secondary"
                            icon="share-outline"
                            label={t(`cases.export.languages.${language}`)}
                            disabled={progress !== null}
                            onPress={() => shareDocument(wasteCase, 'sheet', language, revision)}
                        />
                    ))}
                </Row>
                {revision.attachments.map((attachment) => (
                    <AttachmentRow key={attachment.id} attachment={attachment} />
                ))}
            </Card>
        );
    };
    return (
        <Section title={t('cases.detail.revisions')}>{[...wasteCase.revisions].reverse().map(revisionCard)}</Section>
    );
};
