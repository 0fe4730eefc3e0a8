import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver.mjs';
import { createScriptView } from './scriptView.mjs';
import { createTouchscreen } from './touchscreen.mjs';

const isExternalUrl = url =>
  !['blob:', 'data:'].includes(url.protocol) && url.hostname !== '127.0.0.1';

/** Blocks every request beyond loopback, and fails the test on one or on an uncaught error. */
const guardContext = async ({ context }, runTest) => {
  const externalUrls = [];
  const pageErrors = [];
  await context.route(isExternalUrl, route => {
    externalUrls.push(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(isExternalUrl, socket => {
    externalUrls.push(socket.url());
    return socket.close();
  });
  context.on('weberror', webError => pageErrors.push(webError.error().stack));

  await runTest(context);

  expect(externalUrls, 'requests beyond loopback').toEqual([]);
  expect(pageErrors, 'uncaught page errors').toEqual([]);
};

/** Returns an object whose methods call those of `window.cuewrenDev` in the page. */
const createDeviceProxy = page =>
  new Proxy(
    {},
    {
      get: (_target, methodName) =>
        // An object with a `then` method would be awaited as a promise.
        methodName === 'then'
          ? undefined
          : (...args) =>
              page.evaluate(
                call => window.cuewrenDev[call.methodName](...call.args),
                { methodName, args },
              ),
    },
  );

export const test = baseTest.extend({
  baseURL: process.env.CUEWREN_TEST_URL,
  context: guardContext,
  device: ({ page }, provide) => provide(createDeviceProxy(page)),
  script: ({ page }, provide) => provide(createScriptView(page)),
  touch: async ({ page }, provide) => provide(await createTouchscreen(page)),
  app: ({ page, device }, provide) => provide(createAppDriver(page, device)),
});

export { expect };
