import { findAct } from '../../domain/laws/library';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { LinkRow, RowCard } from '../cards';

export const LinkedLaws = ({ lawIds }) => {
    const { t, language } = useText();
    const open = useOpen();
    return (
        <RowCard>
            {lawIds.map(findAct).map(({ id, name, title, status }) => (
                <LinkRow
                    key={id}
                    icon="library-outline"
                    tone={status && 'warning'}
                    title={name[language]}
                    subtitle={status ? `${t(`laws.status.${status}`)} · ${title[language]}` : title[language]}
                    onPress={() => open('LawDetail', { lawId: id })}
                />
            ))}
        </RowCard>
    );
};
