import { CommonActions } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../components/buttons';
import { MissingCase, PhotoProgress, SignaturePad, SignerFields } from '../components/cases';
import { Copy, Notice, Page, RecordNotice, Row } from '../components/common';
import { useProfile } from '../contexts/ProfileContext';
import { BLANK_DRAWING, isSignature, signatureOf } from '../domain/cases/signature';
import { signerProblems } from '../domain/cases/signing';
import { fieldText } from '../domain/cases/values';
import { displayCode } from '../domain/catalogue/entries';
import { useCase } from '../hooks/useCase';
import { useCaseActions } from '../hooks/useCaseActions';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';
import { useWideLayout } from '../hooks/useWideLayout';
import { space } from '../utils/tokens';

const LOW_SCREEN = 520;

/** Leaves the pad and the editor for the signed case, where one tap shares the sheet. */
const showSignedCase = (caseId) => (state) => {
    const isOfThisCase = ({ name, params }) =>
        name === 'Signature' || name === 'CaseEditor' || (name === 'CaseDetail' && params.caseId === caseId);
    const routes = [...state.routes];
    while (routes.length > 1 && isOfThisCase(routes[routes.length - 1])) routes.pop();
    return CommonActions.reset({
        ...state,
        index: routes.length,
        routes: [...routes, { name: 'CaseDetail', params: { caseId } }],
    });
};

const SigningPage = ({ wasteCase, navigation }) => {
    const { t, language } = useText();
    const open = useOpen();
    const { signCase } = useCaseActions();
    const { profile, record: profileRecord, saveProfile } = useProfile();
    const isLow = useWindowDimensions().height < LOW_SCREEN;
    const isWide = useWideLayout();
    const [signer, setSigner] = useState({ signerName: profile.signerName, signerRole: profile.signerRole });
    const [drawing, setDrawing] = useState(BLANK_DRAWING);
    const [wasRefused, setWasRefused] = useState(false);
    const [isSaving, setSaving] = useState(false);

    // Remembering the signer only saves typing next time, so a failure needs no dialog.
    const changeSigner = useCallback(
        (changes) => {
            setSigner((current) => ({ ...current, ...changes }));
            saveProfile(changes, { quiet: true });
        },
        [saveProfile],
    );

    async function save() {
        if (!isSignature(drawing.strokes) || Object.values(signerProblems(signer)).some(Boolean))
            return setWasRefused(true);
        setSaving(true);
        const isSigned = await signCase(wasteCase.id, profile, { ...signer, signature: signatureOf(drawing.strokes) });
        return isSigned ? navigation.dispatch(showSignedCase(wasteCase.id)) : setSaving(false);
    }

    const summary = [
        wasteCase.code && displayCode(wasteCase.code),
        fieldText(wasteCase, 'quantity', language),
        wasteCase.client.trim(),
    ];
    const footer = (
        <Row>
            <ActionButton
                variant="secondary"
                label={t('cases.signature.clear')}
                disabled={isSaving}
                onPress={() => setDrawing(BLANK_DRAWING)}
            />
            <ActionButton grow icon="checkmark" label={t('cases.signature.save')} busy={isSaving} onPress={save} />
        </Row>
    );
    const padError = wasRefused && !isSignature(drawing.strokes) ? t('cases.problems.signatureMissing') : undefined;

    return (
        <Page
            title={t('cases.signature.title')}
            subtitle={summary.filter(Boolean).join(' · ')}
            scroll={false}
            footer={footer}
        >
            <View style={[styles.body, isLow && styles.bodyLow]}>
                <ScrollView
                    style={isLow ? styles.formLow : styles.form}
                    contentContainerStyle={styles.formContent}
                    keyboardShouldPersistTaps="handled"
                >
                    <RecordNotice record={profileRecord} title={t('cases.profile.title')} />
                    {!profile.name.trim() && !profile.logoPath && (
                        <Notice
                            tone="warning"
                            actions={[
                                { label: t('cases.signature.fillProfile'), onPress: () => open('CompanyProfile') },
                            ]}
                        >
                            {t('cases.signature.noCompany')}
                        </Notice>
                    )}
                    <PhotoProgress caseId={wasteCase.id} />
                    <SignerFields signer={signer} onChange={changeSigner} showsErrors={wasRefused} stacked={!isWide} />
                    <Copy variant="caption" color="muted">
                        {t('documents.declaration')}
                    </Copy>
                </ScrollView>
                <SignaturePad drawing={drawing} setDrawing={setDrawing} error={padError} />
            </View>
        </Page>
    );
};

export default function SignatureScreen({ route, navigation }) {
    const { wasteCase } = useCase(route.params.caseId);
    return wasteCase ? <SigningPage wasteCase={wasteCase} navigation={navigation} /> : <MissingCase />;
}

const styles = StyleSheet.create({
    body: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
    bodyLow: { flexDirection: 'row' },
    form: { flexGrow: 0, maxHeight: '60%' },
    formLow: { flexGrow: 0, width: '32%' },
    formContent: { gap: space.md },
});
