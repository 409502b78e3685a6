/** Metro resolves this to every route module when it bundles the app. */
export const routeContext = require.context('./app', true, /\.tsx$/);
