import { isUnofficial } from '../../domain/catalogue/codeSheet';
import { displayCode } from '../../domain/catalogue/entries';
import { useText } from '../../hooks/useText';
import { Column, Copy, Row, Tag } from '../common';

const CodeBadges = ({ entry }) => {
    const { t } = useText();
    return (
        <>
            {entry.hazardous && <Tag tone="danger" label={t('catalogue.hazardous')} />}
            {entry.mirror && <Tag tone="warning" label={t('catalogue.mirror')} />}
            {entry.withdrawn && <Tag tone="neutral" label={t('catalogue.withdrawn')} />}
        </>
    );
};

/** An entry's code, badges and wording. `large` is for the one entry that a screen is about. */
export const CodeSummary = ({ entry, large, grow }) => {
    const { t, language } = useText();
    return (
        <Column gap="xs" grow={grow}>
            <Row wrap>
                <Copy variant={large ? 'display' : 'heading'} color={entry.hazardous ? 'danger' : 'primary'}>
                    {displayCode(entry.code)}
                </Copy>
                <CodeBadges entry={entry} />
            </Row>
            <Copy selectable={large}>{entry.description[language]}</Copy>
            {isUnofficial(entry, language) && (
                <Copy variant="caption" color="muted">
                    {t('catalogue.unofficial')}
                </Copy>
            )}
        </Column>
    );
};
