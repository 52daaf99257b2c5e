// Read at the first search, so that it does not weigh on start-up.
module.exports = () => require('./everydayNames.json');
