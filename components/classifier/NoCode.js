import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Announced, Copy, EmptyState } from '../common';
import { CitationLink } from '../laws/CitationLink';

const ARTICLE = { lawId: 'dlgs-152-2006', article: '185' };
const PLACES = {
    emission: { paragraph: '1', letter: 'a' },
    ground: { paragraph: '1', letter: 'b, c' },
    radioactive: { paragraph: '1', letter: 'd' },
    explosive: { paragraph: '1', letter: 'e' },
    farm: { paragraph: '1', letter: 'f' },
    discharge: { paragraph: '2', letter: 'a' },
    carcass: { paragraph: '2', letter: 'c' },
};

/** Why there is no code: the model is `unavailable`, an `exclusion` applies, or the text gives too little. */
export const NoCode = ({ text, state, unavailable, exclusion }) => {
    const { t } = useText();
    const open = useOpen();
    const reason = unavailable ? 'unavailable' : exclusion ? 'outside' : 'noProposal';
    const icons = { unavailable: 'hardware-chip-outline', outside: 'ban-outline', noProposal: 'help-circle-outline' };
    const values = exclusion && { quote: exclusion.quote, ground: t(`classifier.exclusions.${exclusion.ground}`) };
    const seed = { description: text, ...(state && { physicalState: state }) };
    return (
        <Announced text={t(`classifier.${reason}`)}>
            <EmptyState
                icon={icons[reason]}
                title={t(`classifier.${reason}`)}
                message={t(`classifier.${reason}Help`, values)}
            />
            {exclusion && <CitationLink citation={{ ...ARTICLE, ...PLACES[exclusion.ground] }} />}
            {exclusion && (
                <Copy variant="caption" color="muted">
                    {t('classifier.outsideOtherwise')}
                </Copy>
            )}
            <ActionButton
                variant="secondary"
                label={t('classifier.openGuide')}
                onPress={() => open('ChoiceGuide', { seed })}
            />
        </Announced>
    );
};
