const READER = {
    // One network is trained for each.
    seeds: [1, 2],
    // Multiples of eight. The time that a note takes grows with their products.
    sizes: { word: 32, state: 64, feature: 64 },
    epochs: 17,
    batch: 32,
    rate: 0.0035,
    partRate: 0.1,
    roleWeight: 0.3,
    dropout: 0.15,
    partDropout: 0.15,
    // A word seen this often passes as unknown half of the time.
    unknownRate: 1,
    // This share of the sentences that were last read with less error than this sit out a pass.
    easyError: 0.05,
    easySkipped: 0.7,
    minimumCount: 2,
    phraseCountWeight: 0.3,
    // The shares of sentences that are varied in each way, and the examples added for each sentence.
    shares: { renamed: 0.3, chatty: 0.08, unpunctuated: 0.1, phrases: 0.22, chatter: 0.025, lists: 0.02 },
};

const NAMER = {
    seed: 1,
    // A multiple of eight. The model's size grows in step with it.
    dimensions: 96,
    epochs: 12,
    // A label's score is this times a cosine.
    sharpness: 12,
    // Added to a description's squared length, so that weak evidence gives flat scores.
    damping: 4,
    termRate: 0.05,
    labelRate: 0.15,
    // Examples between two updates of the label vectors.
    batch: 256,
    sharedLabelWeight: 0.9,
    partWeights: { own: 1, root: 0.7, fragment: 0.25, concept: 0.7, pair: 0.8 },
    partDropout: 0.4,
    wordDropout: 0.05,
    // The share of examples that get the words of a text about something else.
    noiseShare: 0.15,
    minimumPairCount: 3,
    minimumWordsPerFragment: 8,
    minimumSpellingCount: 2,
};

export const SETTINGS = { reader: READER, namer: NAMER };
