import load from '../../data/laws/load.cjs';

export const TOPICS = [
    'general',
    'classification',
    'tracking',
    'landfill',
    'soil',
    'recovery',
    'penalties',
    'asbestos',
    'streams',
];

export const allActs = load.acts;

export const findAct = (lawId) => allActs().find((act) => act.id === lawId);

/** Every act when `topic` is null. */
export const actsAbout = (topic) =>
    allActs().filter((act) => topic === null || act.topic === topic || act.otherTopics?.includes(topic));

export const keyPointsOf = (lawId) => load.keyPoints()[lawId];
