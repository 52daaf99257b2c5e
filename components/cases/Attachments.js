import { useState } from 'react';
import { useCaseStore } from '../../contexts/CasesContext';
import { useExports } from '../../contexts/ExportContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useCaseFault } from '../../contexts/useCaseFault';
import { ATTACHMENT_KINDS, MAX_ATTACHMENT_MB, MAX_ATTACHMENTS } from '../../domain/cases/attachments';
import { useCaseField } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { editDroppingFiles, pickAttachments } from '../../services/caseFiles';
import { ActionButton, IconAction } from '../buttons';
import { Column, Copy, Glyph, Notice, Row } from '../common';

/** A stored PDF, to share and, with `onRemove`, to remove. */
export const AttachmentRow = ({ attachment, onRemove }) => {
    const { t } = useText();
    const { shareAttachment } = useExports();
    const { name, kind } = attachment;
    return (
        <Row>
            <Glyph name="document-attach-outline" />
            <Column gap="xs" grow>
                <Copy numberOfLines={2}>{name}</Copy>
                <Copy variant="caption" color="muted">
                    {t(`cases.attachments.kinds.${kind}`)}
                </Copy>
            </Column>
            <IconAction
                icon="share-outline"
                label={t('cases.attachments.share', { name })}
                onPress={() => shareAttachment(attachment)}
            />
            {onRemove && (
                <IconAction
                    icon="trash-outline"
                    color="danger"
                    label={t('cases.attachments.remove', { name })}
                    onPress={() => onRemove(attachment)}
                />
            )}
        </Row>
    );
};

export const AttachmentEditor = ({ caseId, kinds = ATTACHMENT_KINDS }) => {
    const { t } = useText();
    const store = useCaseStore();
    const { confirm } = useFeedback();
    const reportAs = useCaseFault();
    const attachments = useCaseField(caseId, 'attachments') ?? [];
    const [refused, setRefused] = useState([]);

    const add = (kind) => pickAttachments(store, caseId, kind).then(setRefused, reportAs('attachment'));

    async function remove({ id, name }) {
        const isAgreed = await confirm({
            title: t('cases.attachments.removeTitle', { name }),
            message: t('cases.attachments.removeMessage'),
            confirmLabel: t('cases.photos.removeConfirm'),
            destructive: true,
        });
        const without = (draft) => ({ attachments: draft.attachments.filter((held) => held.id !== id) });
        if (isAgreed) await editDroppingFiles(store, caseId, without).catch(reportAs('cache'));
    }

    const refusal = ({ error, name }) =>
        t(`cases.attachments.refused.${error}`, { name, megabytes: MAX_ATTACHMENT_MB, max: MAX_ATTACHMENTS });
    return (
        <>
            {attachments.map((attachment) => (
                <AttachmentRow key={attachment.id} attachment={attachment} onRemove={remove} />
            ))}
            {refused.length > 0 && <Notice tone="danger">{refused.map(refusal).join('\n')}</Notice>}
            {kinds.map((kind) => (
                <ActionButton
                    key={kind}
                    variant="secondary"
                    icon="attach-outline"
                    label={t(`cases.attachments.add.${kind}`)}
                    onPress={() => add(kind)}
                />
            ))}
        </>
    );
};
