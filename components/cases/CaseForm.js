import { CHOICE_FIELDS, OPTIONAL_GROUPS } from '../../domain/cases/fields';
import { useCaseValue } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { Card, Fold } from '../cards';
import { Column, Section } from '../common';
import { CaseField } from './CaseField';
import { CaseChoice, CaseCode } from './ChosenFields';
import { HazardFields } from './HazardFields';

const GROUP_ICONS = {
    producer: 'business-outline',
    waste: 'cube-outline',
    analysis: 'flask-outline',
    transport: 'bus-outline',
    statements: 'checkbox-outline',
    landfill: 'layers-outline',
    other: 'calendar-outline',
};

const Group = ({ name, children }) => (
    <Section title={useText().t(`cases.groups.${name}`)}>
        <Card>{children}</Card>
    </Section>
);

const OptionalGroup = ({ name, draft }) => {
    const { t } = useText();
    const fields = OPTIONAL_GROUPS[name];
    const count = useCaseValue(draft.caseId, (wasteCase) => fields.filter((field) => wasteCase[field]?.trim()).length);
    return (
        <Fold
            icon={GROUP_ICONS[name]}
            title={t(`cases.groups.${name}`)}
            subtitle={count > 0 ? t('cases.groups.filled', { count }) : t('cases.groups.optional')}
        >
            {fields.map((field) =>
                field in CHOICE_FIELDS ? (
                    <CaseChoice key={field} field={field} draft={draft} />
                ) : (
                    <CaseField key={field} field={field} draft={draft} />
                ),
            )}
        </Fold>
    );
};

/** The essentials, then `children`, then the folded groups. `anchor` comes from `useFieldAnchors`. */
export const CaseForm = ({ draft, showsProblems, anchor, children }) => {
    const { t } = useText();
    const optional = (field) => <CaseField field={field} draft={draft} />;
    const required = (field) => (
        <CaseField required field={field} draft={draft} showsProblem={showsProblems} ref={anchor(field)} />
    );
    const choice = (field) => <CaseChoice field={field} draft={draft} />;

    return (
        <>
            <Group name="identity">
                <Column ref={anchor('code')} collapsable={false}>
                    <CaseCode draft={draft} showsProblem={showsProblems} />
                </Column>
                {optional('description')}
                {choice('physicalState')}
            </Group>
            <Group name="client">
                {required('client')}
                {optional('job')}
                {optional('site')}
                {optional('originProcess')}
            </Group>
            <Group name="delivery">
                {required('quantity')}
                {choice('unit')}
                {required('destinationFacility')}
            </Group>
            <Group name="hazards">
                <HazardFields draft={draft} showsProblem={showsProblems} ref={anchor('declaredHps')} />
            </Group>
            {children}
            <Section title={t('cases.groups.more')}>
                {Object.keys(OPTIONAL_GROUPS).map((name) => (
                    <OptionalGroup key={name} name={name} draft={draft} />
                ))}
            </Section>
        </>
    );
};
