export const SETTINGS = {
    seed: 1,
    // A multiple of four. The model's size grows in step with it.
    dimensions: 96,
    epochs: 14,
    // A label's score is this times a cosine.
    sharpness: 12,
    // Added to a description's squared length, so that weak evidence gives flat scores.
    damping: 4,
    termRate: 0.05,
    labelRate: 0.15,
    // Examples between two updates of the label vectors.
    labelBatch: 128,
    sharedLabelWeight: 0.9,
    partWeights: { own: 1, root: 0.7, fragment: 0.25, concept: 0.7, pair: 0.8 },
    partDropout: 0.4,
    wordDropout: 0.05,
    // The share of examples that get the words of a text about something else.
    noiseShare: 0.15,
    minimumPairCount: 2,
    minimumWordsPerFragment: 8,
    minimumSpellingCount: 2,
};
