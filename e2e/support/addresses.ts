/** The default equals the port that `npm run export:preview` builds into the app. */
export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8101';

export const API_URL = `http://localhost:${API_PORT}`;
