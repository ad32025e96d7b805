import * as fc from 'fast-check';

import { createTestServices, launchStores } from '../launchStores';
import { COMMAND_ARBITRARIES } from './commands';
import { createModel } from './recordModel';

async function createInitialState() {
  const services = createTestServices('free');
  return { model: createModel(), real: { services, stores: await launchStores(services) } };
}

test('no sequence of actions and failures loses a record, passes a limit or misses the plan', () =>
  fc.assert(
    fc.asyncProperty(
      fc.commands(COMMAND_ARBITRARIES, { maxCommands: 60, size: 'max' }),
      (commands) => fc.asyncModelRun(createInitialState, commands),
    ),
    { seed: 20270110, numRuns: 100 },
  ));
