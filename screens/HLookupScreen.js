import { useState } from 'react';
import { ActionButton } from '../components/buttons';
import { EmptyState, Notice, Page, ResponsibilityNotice } from '../components/common';
import { StatementCard, StatementList } from '../components/hazard';
import { BottomSheet } from '../components/modals';
import { HP_CODES } from '../domain/hazard/properties';
import { propertiesOf, STATEMENTS } from '../domain/hazard/statements';
import { useText } from '../hooks/useText';

export default function HLookupScreen() {
    const { t } = useText();
    const [codes, setCodes] = useState([]);
    const [isPicking, setPicking] = useState(false);

    const toggle = ({ h }) => setCodes((held) => (held.includes(h) ? held.filter((code) => code !== h) : [...held, h]));
    const close = () => setPicking(false);
    const reachable = codes.flatMap(propertiesOf).map(({ hp }) => hp);
    const hps = HP_CODES.filter((hp) => reachable.includes(hp));

    return (
        <Page
            title={t('hazard.lookup.title')}
            subtitle={t('hazard.lookup.subtitle')}
            footer={
                <ActionButton
                    icon="list-outline"
                    label={t('hazard.statements.choose')}
                    onPress={() => setPicking(true)}
                />
            }
        >
            {codes.length === 0 && (
                <EmptyState
                    icon="git-compare-outline"
                    title={t('hazard.lookup.emptyTitle')}
                    message={t('hazard.lookup.empty')}
                />
            )}
            {hps.length > 0 && (
                <Notice title={t('hazard.lookup.possible', { hps: hps.join(', ') })}>
                    {t('hazard.lookup.depends')}
                </Notice>
            )}
            {STATEMENTS.filter(({ h }) => codes.includes(h)).map((statement) => (
                <StatementCard key={statement.h} statement={statement} onRemove={() => toggle(statement)} />
            ))}
            <ResponsibilityNotice />
            <BottomSheet
                visible={isPicking}
                title={t('hazard.custom.fields.classification')}
                onClose={close}
                scroll={false}
                footer={<ActionButton label={t('hazard.picker.done', { total: codes.length })} onPress={close} />}
            >
                <StatementList isChosen={({ h }) => codes.includes(h)} onToggle={toggle} />
            </BottomSheet>
        </Page>
    );
}
