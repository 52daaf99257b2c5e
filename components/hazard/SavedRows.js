import { describeEntries } from '../../domain/hazard/describe';
import { useText } from '../../hooks/useText';
import { RowCard } from '../cards';
import { Copy, Section } from '../common';
import { DetailRow } from './DetailRow';

/** The laboratory's results in a saved assessment, to read. */
export const SavedRows = ({ assessment }) => {
    const { t, language } = useText();
    const entries = describeEntries(assessment, language);
    if (entries.length === 0) return null;
    return (
        <Section title={t('hazard.sections.results')}>
            <RowCard>
                {entries.map(({ id, name, printed, treatment }) => (
                    <DetailRow
                        key={id}
                        title={name}
                        trailing={<Copy variant="caption">{printed}</Copy>}
                        detail={treatment}
                    />
                ))}
            </RowCard>
        </Section>
    );
};
