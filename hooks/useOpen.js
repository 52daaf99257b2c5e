import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePane } from '../contexts/PaneContext';

/** Opens a detail screen: on top of this one or, from a tablet's list pane, in place of the detail beside it. */
export function useOpen() {
    const navigation = useNavigation();
    const isListPane = usePane() === 'list';

    return useCallback(
        (name, params = {}) => {
            // A screen that has just opened another must not open a second on top of it.
            if (!isListPane && !navigation.isFocused()) return;
            const besideList = (state) =>
                CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name, params }] });
            navigation.dispatch(isListPane ? besideList : StackActions.push(name, params));
        },
        [navigation, isListPane],
    );
}
