import { startProductionServer } from '../../../dev/server/productionServer.mjs';

/** Builds and serves the app for the whole run. Playwright calls the returned function at the end. */
const startAppServer = async () => {
  const server = await startProductionServer();
  process.env.CUEWREN_TEST_URL = server.url;
  return server.close;
};

export default startAppServer;
