// A `require` inside a function is the one lazy import that Node and Metro share. `import()` would make the web
// build fetch the model on first use, which fails offline.
module.exports = () => require('./model.json');
