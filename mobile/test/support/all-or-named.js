const ALL = require.resolve("../all.test.ts");

/** Files that are asked for by name run on their own. Otherwise the one that holds them all runs. */
module.exports = (paths) => ({ filtered: paths.includes(ALL) ? [ALL] : paths });
