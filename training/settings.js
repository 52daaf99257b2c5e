export const SETTINGS = {
    seed: 1,
    dimensions: 96,
    epochs: 6,
    // A label's score is this times a cosine.
    sharpness: 10,
    // Added to a description's squared length, so that weak evidence gives flat scores.
    damping: 1,
    termRate: 0.05,
    labelRate: 0.1,
    labelBatch: 128,
    sharedLabelWeight: 0.7,
    partWeights: { own: 1, root: 0.7, fragment: 0.35, concept: 1, pair: 0.6 },
    partDropout: 0.5,
    wordDropout: 0.05,
    noiseShare: 0.3,
    joinShare: 0,
    minimumPairCount: 2,
    minimumFragmentWords: 3,
    minimumSpellingCount: 2,
    idf: 0.25,
    history: 0.1,
    maximumRows: 95000,
};
