// Expo's default entry finds routes only under its project root, and dev/ is a separate Expo project.
export const routeContext = require.context('./app');
