import { signingProblems } from '../../domain/cases/signing';
import { useCaseValue } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { problemText } from '../inputs';

/** Why a field stops its case from being signed, in words, once `isShown`. */
export function useFieldProblem(caseId, field, isShown) {
    const { t } = useText();
    return useCaseValue(caseId, (wasteCase) =>
        isShown ? problemText(t, signingProblems(wasteCase)[field], 'cases.problems') : undefined,
    );
}
