import { useWindowDimensions } from 'react-native';

/** True on tablets. A phone on its side is wide enough for two panes but too low. */
export function useWideLayout() {
    const { width, height } = useWindowDimensions();
    return width >= 740 && height >= 520;
}
