import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../components/buttons';
import { Card } from '../components/cards';
import { LimitedField, StoredImage } from '../components/cases';
import { Copy, Notice, Page, RecordNotice, Row, Section, Waiting } from '../components/common';
import { ChoiceField } from '../components/inputs';
import { useProfile } from '../contexts/ProfileContext';
import { LOGO_POSITIONS, PROFILE_LIMITS } from '../domain/cases/profile';
import { useCaseFault } from '../contexts/useCaseFault';
import { useText } from '../hooks/useText';

/** Holds the text itself, so that what was typed stays on screen when a write fails. */
const CompanyFields = () => {
    const { t } = useText();
    const { profile, saveProfile } = useProfile();
    const [company, setCompany] = useState({ name: profile.name, details: profile.details });
    const [isSaved, setSaved] = useState(true);

    async function change(changes) {
        const next = { ...company, ...changes };
        setCompany(next);
        setSaved(await saveProfile(next, { quiet: true }));
    }

    const input = (field, props) => (
        <LimitedField
            field={field}
            label={t(`cases.profile.${field}`)}
            value={company[field]}
            maxLength={PROFILE_LIMITS[field]}
            onChange={change}
            autoCorrect={false}
            {...props}
        />
    );
    return (
        <Card>
            {input('name', { autoCapitalize: 'words' })}
            {input('details', { multiline: true, placeholder: t('cases.profile.detailsExample') })}
            {!isSaved && (
                <Notice tone="danger" actions={[{ label: t('common.retry'), onPress: () => change({}) }]}>
                    {t('cases.profile.unsaved')}
                </Notice>
            )}
        </Card>
    );
};

const LogoFields = () => {
    const { t } = useText();
    const reportAs = useCaseFault();
    const { profile, saveProfile, chooseLogo, removeLogo } = useProfile();
    const { logoPath } = profile;
    return (
        <Section title={t('cases.profile.logo')}>
            <Card>
                {logoPath ? (
                    <StoredImage path={logoPath} label={t('cases.profile.logo')} fit="contain" style={styles.logo} />
                ) : null}
                <Row wrap>
                    <ActionButton
                        grow
                        variant="secondary"
                        icon="image-outline"
                        label={t(logoPath ? 'cases.profile.changeLogo' : 'cases.profile.chooseLogo')}
                        onPress={() => chooseLogo().catch(reportAs('picture'))}
                    />
                    {logoPath ? (
                        <ActionButton
                            grow
                            variant="danger"
                            icon="trash-outline"
                            label={t('cases.profile.removeLogo')}
                            onPress={() => removeLogo().catch(reportAs('cache'))}
                        />
                    ) : null}
                </Row>
                <ChoiceField
                    label={t('cases.profile.logoPosition')}
                    options={LOGO_POSITIONS.map((value) => ({ value, label: t(`cases.profile.positions.${value}`) }))}
                    value={profile.logoPosition}
                    onChange={(logoPosition) => saveProfile({ logoPosition })}
                />
            </Card>
        </Section>
    );
};

export default function CompanyProfileScreen() {
    const { t } = useText();
    const { record } = useProfile();
    return (
        <Page title={t('cases.profile.title')} subtitle={t('cases.profile.subtitle')}>
            {!record.loaded && <Waiting />}
            <RecordNotice record={record} />
            {record.loaded && !record.fault && (
                <>
                    <CompanyFields />
                    <LogoFields />
                    <Copy variant="caption" color="muted">
                        {t('cases.profile.note')}
                    </Copy>
                </>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    logo: { height: 120 },
});
