import { useCaseFilter } from '../../contexts/CaseFilterContext';
import { useCaseStore } from '../../contexts/CasesContext';
import { useCaseFault } from '../../contexts/useCaseFault';
import { reviewDayOf } from '../../domain/cases/renewal';
import { displayDay } from '../../domain/dates';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { Notice } from '../common';

function useRenewing() {
    const open = useOpen();
    return (renewing) => open('Job', { renewing });
}

/** In the archive. `due` holds the ids of the listed sheets that are due for review. */
export const DueSheetsNotice = ({ due }) => {
    const { t } = useText();
    const { filter, setFilter } = useCaseFilter();
    const renew = useRenewing();
    const actions = [
        { label: t('cases.renewal.renew', { count: due.size }), onPress: () => renew([...due]) },
        {
            label: t(filter.isDue ? 'cases.renewal.showAll' : 'cases.renewal.show'),
            onPress: () => setFilter({ isDue: !filter.isDue }),
        },
    ];
    return (
        <Notice tone="warning" icon="alarm-outline" actions={actions}>
            {t('cases.renewal.dueCount', { count: due.size })}
        </Notice>
    );
};

/** On a signed case: when its sheet is to be reviewed, and the way to renew it. */
export const ReviewDayNotice = ({ wasteCase, isDue, isReplaced }) => {
    const { t } = useText();
    const store = useCaseStore();
    const reportAs = useCaseFault();
    const renew = useRenewing();
    const { id, isDiscontinued } = wasteCase;
    const day = reviewDayOf(wasteCase);
    if (!day) return null;
    if (isReplaced) return <Notice tone="neutral">{t('cases.renewal.replaced')}</Notice>;

    const toggle = (key) => ({
        label: t(`cases.renewal.${key}`),
        onPress: () => store.discontinue(id, !isDiscontinued).catch(reportAs('change')),
    });
    if (isDiscontinued)
        return (
            <Notice tone="neutral" actions={[toggle('resume')]}>
                {t('cases.renewal.discontinued')}
            </Notice>
        );
    const actions = [
        { label: t('cases.renewal.renew', { count: 1 }), onPress: () => renew([id]) },
        toggle('discontinue'),
    ];
    return (
        <Notice tone={isDue ? 'warning' : 'neutral'} icon="alarm-outline" actions={isDue ? actions : []}>
            {t('cases.renewal.reviewBy', { date: displayDay(day) })}
        </Notice>
    );
};
