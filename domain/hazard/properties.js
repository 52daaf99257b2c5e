export const HP_CODES = Array.from({ length: 15 }, (_, index) => `HP${index + 1}`);

/** For a field of chips. */
export const HP_OPTIONS = HP_CODES.map((hp) => ({ value: hp, label: hp }));

export const OUTCOMES = ['triggered', 'testNeeded', 'notTriggered'];

/** The codes of the results that have one outcome, in HP order. */
export const hpsWith = (results, outcome) => results.filter((result) => result.outcome === outcome).map(({ hp }) => hp);
