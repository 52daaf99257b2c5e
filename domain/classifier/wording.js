const EXCLUSION =
    /,? ?\((?:except|excluding|tranne|eccetto|ad eccezione|esclus[aeio])[^)]*\)|,? (?:other than|except|divers[aeio] da|tranne|ad eccezione).*$/g;

/** A designation without its "other than…" clause, whose words describe a different entry. */
export const ownWording = (designation) => designation.replace(EXCLUSION, '');

/** What an entry is, with neither its exclusions nor its hazard: the same for both sides of a mirror pair. */
export const subjectOf = (entry) =>
    ownWording(entry.description.en).replace(/,? (?:containing|contaminated|consisting).*$/, '');
