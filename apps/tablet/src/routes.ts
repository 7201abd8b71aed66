/** Metro turns this into the list of every file under app/. */
export const routes = require.context("./app");
