import fc from 'fast-check';

import { createAccount } from '../support/accounts';
import { commandArbitrary, runCommand } from './simulation/commands';
import {
  expectDeletionsApplied,
  expectDevicesConverged,
  expectLatestEditInEachField,
  expectNoDeletedRecordShownAgain,
  expectNoSaveLost,
  expectOnlyRefusalsQueued,
  expectPendingEditsShown,
} from './simulation/invariants';
import { Simulation } from './simulation/simulation';

// Set these variables for a longer or a different search.
const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 8);
const RUN_TIMEOUT_MS = 60_000;

const clockSkewInHours = fc.constantFrom(0, -72, -1, 1, 72);

async function runSimulation(simulation, commands) {
  for (const command of commands) {
    await runCommand(simulation, command);
    const device = simulation.devices[command.deviceIndex];
    expectPendingEditsShown(simulation, device);
    expectNoDeletedRecordShownAgain(simulation, device);
    expectNoSaveLost(simulation);
  }

  await simulation.syncAllDevices();

  await expectDevicesConverged(simulation);
  await expectLatestEditInEachField(simulation);
  await expectDeletionsApplied(simulation);
  expectNoSaveLost(simulation);
  expectOnlyRefusalsQueued(simulation);
}

it(
  'holds the sync invariants on three devices with faults, replays, restarts and skewed clocks',
  async () => {
    const otherAccount = await createAccount();
    const property = fc.asyncProperty(
      fc.tuple(clockSkewInHours, clockSkewInHours, clockSkewInHours),
      fc.array(commandArbitrary, { maxLength: 80, size: 'max' }),
      async (clockSkewsInHours, commands) => {
        const simulation = new Simulation();
        await simulation.start(clockSkewsInHours, otherAccount);
        await runSimulation(simulation, commands);
      }
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
  },
  RUN_COUNT * RUN_TIMEOUT_MS
);
