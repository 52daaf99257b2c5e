import { useText } from '../../hooks/useText';
import { Notice } from './Notice';

/** Says why a `useStoredRecord` record could not be read, and offers the ways out. Renders nothing otherwise. */
export const RecordNotice = ({ record, title }) => {
    const { t } = useText();
    if (!record.fault) return null;

    const actions = [{ label: t('common.retry'), onPress: record.reload }];
    if (record.fault.reason === 'damaged') {
        actions.push({ label: t('common.storage.startAgain'), onPress: record.startAgain });
    }
    return (
        <Notice tone="danger" title={title} actions={actions}>
            {t(`common.storage.${record.fault.reason}`)}
        </Notice>
    );
};
