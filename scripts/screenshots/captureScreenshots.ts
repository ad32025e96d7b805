import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { launchChromium } from '../browser/launchChromium';
import { DEVICES, type DeviceName } from '../browser/previewPage';
import { exportWebBuild, serveDirectory } from '../browser/previewServer';
import { ALL_STATES } from './allStates';
import { captureState, OUTPUT_DIRECTORY } from './captureState';

const WORKER_COUNT = availableParallelism() + 1;

/** Usage: npm run screenshots -- [--device regular|small] [state name prefix ...] */
async function captureScreenshots(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    options: { device: { type: 'string' } },
    allowPositionals: true,
  });
  const states = ALL_STATES.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  const deviceNames = (Object.keys(DEVICES) as DeviceName[]).filter(
    (name) => name === (values.device ?? name),
  );
  const jobs = states.flatMap((state) => deviceNames.map((deviceName) => ({ state, deviceName })));
  if (jobs.length === 0) {
    throw new Error(`No state matches device=${values.device} and prefixes=[${prefixes}].`);
  }

  const buildDirectory = exportWebBuild('dev', `screenshots-${process.pid}`);
  const server = await serveDirectory(buildDirectory);
  const browser = await launchChromium();

  async function runJobs(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      try {
        await captureState(browser, server.url, job.state, job.deviceName);
      } catch (error) {
        console.error(`${job.deviceName}/${job.state.name} failed: ${error}`);
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runJobs));
  await browser.close();
  server.close();
  await rm(buildDirectory, { recursive: true });
  console.log(
    `Captured ${states.length} states on ${deviceNames.join(' and ')} into ${OUTPUT_DIRECTORY}/.`,
  );
}

void captureScreenshots();
