import { useText } from '../../hooks/useText';
import { Card } from '../cards';
import { Announced, Bullets, Notice } from '../common';

const TONES = { allowed: 'success', authorisation: 'warning', prohibited: 'danger' };

/** A result of `checkMixing`: the outcome with its reason, then each ban, then what else to know. */
export const MixingOutcome = ({ result: { outcome, reason, bans, keepApart, notes } }) => {
    const { t } = useText();
    return (
        // A danger notice announces itself.
        <Announced gap="sm" text={TONES[outcome] !== 'danger' && t(`mixing.outcomes.${outcome}`)}>
            <Notice tone={TONES[outcome]} title={t(`mixing.outcomes.${outcome}`)}>
                {t(`mixing.reasons.${reason}`)}
            </Notice>
            {bans.map((ban) => (
                <Notice
                    key={ban}
                    tone={keepApart ? 'warning' : 'danger'}
                    icon="ban"
                    title={t(keepApart ? 'mixing.keepApart' : 'mixing.absoluteBan', {
                        name: t(`mixing.bans.${ban}.name`),
                    })}
                >
                    {t(`mixing.bans.${ban}.text`)}
                </Notice>
            ))}
            {notes.length > 0 && (
                <Card>
                    <Bullets items={notes.map((note) => t(`mixing.notes.${note}`))} />
                </Card>
            )}
        </Announced>
    );
};
