/** Joins inflections of either language. Short words keep their ending: "rame" is copper, "rami" are branches. */
export function stem(word) {
    const singular = word.length > 3 ? word.replace(/(..[^aeiou])ies$/, '$1y').replace(/([^su])s$/, '$1') : word;
    return singular.length > 5 ? singular.replace(/([cg])h([ie])$/, '$1$2').replace(/i?[aeio]$/, '') : singular;
}
