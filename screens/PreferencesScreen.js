import app from '../app.json';
import { Card, Fold, LinkRow, RowCard } from '../components/cards';
import { Copy, Fact, Page, RecordNotice, Section } from '../components/common';
import { ChoiceField } from '../components/inputs';
import { BackupSection, RestoreButton, StandInControls } from '../components/settings';
import { useLanguageChoice } from '../contexts/LanguageContext';
import { useSubscription } from '../contexts/SubscriptionContext';
import versions from '../data/versions.json';
import { dayOf, displayDay } from '../domain/dates';
import { LANGUAGE_CHOICES } from '../domain/recordKinds';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

function subscriptionStatus(t, { active, entitlement }) {
    if (!entitlement?.expiresAt) return t(active ? 'settings.paywall.active' : 'settings.status.none');
    const day = displayDay(dayOf(entitlement.expiresAt));
    return t(active ? 'settings.status.until' : 'settings.status.expired', { day });
}

export default function PreferencesScreen() {
    const { t } = useText();
    const open = useOpen();
    const subscription = useSubscription();
    const languageChoice = useLanguageChoice();

    return (
        <Page icon="settings" title={t('common.tabs.Settings')}>
            <RowCard>
                <LinkRow
                    icon="ribbon-outline"
                    title={t('settings.subscription')}
                    subtitle={subscriptionStatus(t, subscription)}
                    onPress={() => open('Paywall')}
                />
                <LinkRow
                    icon="business-outline"
                    title={t('settings.company')}
                    subtitle={t('settings.companyHint')}
                    onPress={() => open('CompanyProfile')}
                />
                <RestoreButton />
            </RowCard>
            <BackupSection />
            <Card>
                <ChoiceField
                    label={t('settings.language')}
                    options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
                    value={languageChoice.value}
                    onChange={(choice) => languageChoice.update(() => choice)}
                />
                <RecordNotice record={languageChoice} />
            </Card>
            <Section title={t('settings.privacy.title')}>
                <Card>
                    <Copy>{t('settings.privacy.text')}</Copy>
                    <Copy>{t('settings.privacy.noBackup')}</Copy>
                </Card>
            </Section>
            <Section title={t('settings.versions.title')}>
                <Card>
                    {Object.entries({ app: app.expo.version, ...versions }).map(([name, version]) => (
                        <Fact key={name} label={t(`settings.versions.${name}`)}>
                            {version}
                        </Fact>
                    ))}
                </Card>
            </Section>
            <Fold icon="flask-outline" title={t('settings.standIn.title')}>
                <StandInControls />
            </Fold>
        </Page>
    );
}
