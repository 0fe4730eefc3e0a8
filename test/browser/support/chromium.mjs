import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

const findChromiumOnPath = () =>
  EXECUTABLE_NAMES.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory =>
      path.join(directory, name),
    ),
  ).find(existsSync);

/** Returns Playwright's launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export const getChromiumLaunchOptions = (extraArguments = []) => {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(
        ', ',
      )} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return { executablePath, args: [...OFFLINE_ARGUMENTS, ...extraArguments] };
};
