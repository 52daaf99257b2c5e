// Each file is read on first use, so none of the law library weighs on start-up.
module.exports = {
    acts: () => require('./acts.json'),
    glossary: () => require('./glossary.json'),
    paths: () => require('./paths.json'),
    relevance: () => require('./relevance.json'),
    vocabulary: () => require('./vocabulary.json'),
    keyPoints: () => ({
        ...require('./keyPoints/framework.json'),
        ...require('./keyPoints/classification.json'),
        ...require('./keyPoints/landfill.json'),
        ...require('./keyPoints/soil.json'),
        ...require('./keyPoints/streams.json'),
    }),
};
