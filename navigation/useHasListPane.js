import { useWideLayout } from '../hooks/useWideLayout';
import { ROUTES } from './routes';
import { useAccess } from './useAccess';

/** Whether this tab shows as a list beside its details. A locked tab gives the Paywall the whole width. */
export function useHasListPane(tab) {
    const isWide = useWideLayout();
    const access = useAccess(ROUTES[tab].access);
    return isWide && Boolean(ROUTES[tab].split) && access !== 'locked';
}
