// Read on first use, so the table does not weigh on start-up.
module.exports = () => [
    ...require('./elements.json'),
    ...require('./substances.json'),
    ...require('./parts.json'),
    ...require('./others.json'),
];
