import { memo, useDeferredValue } from 'react';
import { isFilled, OPTIONAL_GROUPS } from '../../domain/cases/fields';
import { signingProblems } from '../../domain/cases/signing';
import { useCaseValue } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { Card, Fold } from '../cards';
import { Column, Section } from '../common';
import { AttachmentEditor } from './Attachments';
import { CaseField } from './CaseField';
import { Calculation, DeclaredHps, PopGround } from './HazardFields';
import { PhotoEditor } from './PhotoEditor';
import { UnsavedResultsNotice } from './UnsavedResultsNotice';

const FOLDED = { attachments: ['attachments'], ...OPTIONAL_GROUPS };

const GROUP_ICONS = {
    attachments: 'attach-outline',
    producer: 'business-outline',
    waste: 'cube-outline',
    analysis: 'flask-outline',
    transport: 'bus-outline',
    statements: 'checkbox-outline',
    landfill: 'layers-outline',
    other: 'calendar-outline',
};

/** The anchor that leads to a field: a folded one has its group's. */
export function anchorOf(field) {
    const group = Object.keys(FOLDED).find((name) => FOLDED[name].includes(field));
    return group ? `group:${group}` : field;
}

const Group = ({ name, children }) => (
    <Section title={useText().t(`cases.groups.${name}`)}>
        <Card>{children}</Card>
    </Section>
);

/** It opens by itself for a field that is `wanted`, or whose problem shows. */
export const FoldedGroup = ({ name, draft, showsProblems, wanted }) => {
    const { t } = useText();
    const fields = FOLDED[name];
    const count = useCaseValue(
        draft.caseId,
        (wasteCase) => fields.filter((field) => isFilled(wasteCase[field])).length,
    );
    const hasProblem = useCaseValue(
        draft.caseId,
        (wasteCase) => showsProblems && Object.keys(signingProblems(wasteCase)).some((field) => fields.includes(field)),
    );
    const isAttachments = name === 'attachments';
    const files = useCaseValue(draft.caseId, ({ attachments }) => isAttachments && attachments.length);
    const summary = () =>
        files ? t('cases.attachments.count', { count: files }) : t('cases.groups.filled', { count });
    return (
        <Fold
            icon={GROUP_ICONS[name]}
            title={t(`cases.groups.${name}`)}
            subtitle={count > 0 ? summary() : t('cases.groups.optional')}
            reveal={Boolean(hasProblem) || fields.includes(wanted)}
        >
            {isAttachments ? (
                <AttachmentEditor caseId={draft.caseId} />
            ) : (
                fields.map((field) => (
                    <CaseField key={field} field={field} draft={draft} showsProblem={showsProblems} />
                ))
            )}
        </Fold>
    );
};

const fieldsOf = ({ draft, showsProblems, anchor }, ...names) =>
    names.map((field) => (
        <CaseField key={field} field={field} draft={draft} showsProblem={showsProblems} ref={anchor(field)} />
    ));

const FirstSections = memo(function FirstSections(form) {
    return (
        <>
            <Group name="identity">{fieldsOf(form, 'code', 'description', 'physicalState')}</Group>
            <Group name="client">{fieldsOf(form, 'client', 'job', 'site', 'originProcess')}</Group>
        </>
    );
});

const LaterSections = (form) => {
    const { t } = useText();
    const { draft, showsProblems, wanted, anchor } = form;
    const anchored = (name, content) => (
        <Column key={name} ref={anchor(name)} collapsable={false}>
            {content}
        </Column>
    );
    return (
        <>
            <Group name="delivery">{fieldsOf(form, 'quantity', 'unit', 'destinationFacility')}</Group>
            <Group name="hazards">
                {anchored('declaredHps', <DeclaredHps draft={draft} showsProblem={showsProblems} />)}
                <PopGround draft={draft} />
                {anchored('assessment', <Calculation draft={draft} />)}
                <UnsavedResultsNotice caseId={draft.caseId} />
                {fieldsOf(form, 'bases', 'hazardBasis')}
            </Group>
            {anchored('photos', <PhotoEditor draft={draft} />)}
            <Section title={t('cases.groups.more')}>
                {Object.keys(FOLDED).map((name) =>
                    anchored(
                        `group:${name}`,
                        <FoldedGroup name={name} draft={draft} showsProblems={showsProblems} wanted={wanted} />,
                    ),
                )}
            </Section>
        </>
    );
};

/** The essentials, the photos, then the folded groups. `anchor` comes from `useFieldAnchors`. */
export const CaseForm = (form) => {
    // What lies below the first screen is drawn just after it, unless a field there is `wanted`.
    const isWhole = useDeferredValue(true, Boolean(form.wanted));
    return (
        <>
            <FirstSections {...form} />
            {isWhole && <LaterSections {...form} />}
        </>
    );
};
