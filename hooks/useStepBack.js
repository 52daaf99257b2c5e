import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onAndroidBack } from '../services/backButton';

/**
 * For a screen of several steps. While it `canStepBack`, Android's Back calls the stable `stepBack` and keeps the screen.
 * Gives the `onBack` that makes the header's arrow do the same.
 */
export function useStepBack(canStepBack, stepBack) {
    useFocusEffect(useCallback(() => (canStepBack ? onAndroidBack(stepBack) : undefined), [canStepBack, stepBack]));
    return canStepBack ? stepBack : undefined;
}
