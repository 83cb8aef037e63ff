const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8181);
const API_PORT = PREVIEW_PORT + 1;
// The server's and the browser's clocks start here, so no test depends on the day on which it runs.
const START_TIME = '2027-02-10T09:41:00-05:00';

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  START_TIME,
};
