import { StyleSheet } from 'react-native';

/** One ready style for each token of a table. A style written inline is built and resolved again at every render. */
export const stylesFrom = (tokens, styleOf) =>
    StyleSheet.create(Object.fromEntries(Object.entries(tokens).map(([name, token]) => [name, styleOf(token)])));
