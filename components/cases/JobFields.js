import { JOB_FIELDS, OPTIONAL_GROUPS } from '../../domain/cases/fields';
import { useCaseState } from '../../hooks/useCase';
import { useCaseDraft } from '../../hooks/useCaseDraft';
import { useText } from '../../hooks/useText';
import { selectCase } from '../../domain/cases/store';
import { Card } from '../cards';
import { Copy, Section } from '../common';
import { CaseField } from './CaseField';
import { FoldedGroup } from './CaseForm';

const OPEN_FIELDS = ['client', 'job', 'site', 'originProcess'];

/** What a job's drafts share, typed once for all. A field that they answer differently is left to each one's editor. */
export const JobFields = ({ caseIds, suggester, showsProblems }) => {
    const { t } = useText();
    const draft = useCaseDraft(caseIds, suggester);
    const shared = useCaseState((state) =>
        JOB_FIELDS.filter((field) => new Set(caseIds.map((id) => selectCase(state, id)?.[field])).size === 1),
    );
    const differing = JOB_FIELDS.filter((field) => !shared.includes(field));
    return (
        <Section title={t('cases.job.shared')}>
            <Card>
                {OPEN_FIELDS.filter((field) => shared.includes(field)).map((field) => (
                    <CaseField key={field} field={field} draft={draft} showsProblem={showsProblems} />
                ))}
                {differing.length > 0 && (
                    <Copy variant="caption" color="muted">
                        {t('cases.job.differing', {
                            fields: differing.map((field) => t(`cases.fields.${field}`)).join(', '),
                        })}
                    </Copy>
                )}
            </Card>
            {OPTIONAL_GROUPS.producer.every((field) => shared.includes(field)) && (
                <FoldedGroup name="producer" draft={draft} />
            )}
        </Section>
    );
};
