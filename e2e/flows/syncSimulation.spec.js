// Runs the app's sync engine on three devices against the dev server, without a browser.
// SYNC_SEED_COUNT sets the number of runs.
import { expect, test } from '@playwright/test';
import { clearFailures } from '../../mobile/src/db/sync/account.js';
import { readBackupSummary } from '../../mobile/src/db/sync/status.js';
import { getPhotoPath } from '../../mobile/src/lib/plays/playRecord.js';
import { createAccountSession } from '../../mobile/tests/support/syncDevice.js';
import { API_URL } from '../support/environment.js';
import { buildPhotoContent, editRecords, resolveConflicts } from '../support/simulation/actions.js';
import { createDevice, listStoredRecords } from '../support/simulation/device.js';
import { createExpectations, listTokens } from '../support/simulation/expectations.js';
import { createFaults } from '../support/simulation/faults.js';
import { createRandom } from '../support/simulation/random.js';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);
const STEP_COUNT = 400;
const SETTLING_ROUND_COUNT = 6;
const YEAR_MS = 365 * 86_400_000;
const CLOCK_SKEWS_MS = [0, -3 * YEAR_MS, 2 * YEAR_MS];

async function createSimulation(seed) {
  const random = createRandom(seed);
  const simulation = {
    random,
    faults: createFaults(random),
    expectations: createExpectations(),
    session: await createAccountSession(API_URL),
    editRecords: (device) => editRecords(device, simulation),
    createDevice: (clockSkewMs) => createDevice({ ...simulation, clockSkewMs }),
  };
  return simulation;
}

async function runSteps(simulation, devices) {
  const { random, faults } = simulation;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = random.drawItem(devices);
    if (random.drawBoolean(0.6)) await simulation.editRecords(device);
    if (random.drawBoolean(0.4)) await faults.runWithFaults(device.runSync);
    if (random.drawBoolean(0.1)) await resolveConflicts(device, simulation);
    if (random.drawBoolean(0.1)) await faults.deliverDelayedRequest();
    await device.sweepPhotos();
  }
}

async function settleDevices(simulation, devices) {
  for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
    for (const device of devices) {
      await device.database.write(clearFailures);
      do await device.runSync();
      while ((await resolveConflicts(device, simulation)) > 0);
    }
  }
}

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) < index);

const hasPhoto = (device, photoId) =>
  device.contentsByPath.get(getPhotoPath(photoId))?.equals(buildPhotoContent(photoId));

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three devices converge under faults with nothing lost, seed ${seed}`, async () => {
    const simulation = await createSimulation(seed);
    const { requiredTokens, isRecreated } = simulation.expectations;
    const devices = await Promise.all(CLOCK_SKEWS_MS.map(simulation.createDevice));

    await runSteps(simulation, devices);
    await settleDevices(simulation, devices);

    const newDevice = await simulation.createDevice(0);
    await newDevice.runSync();
    const records = await newDevice.database.read(listStoredRecords);
    const plays = records.filter(({ type }) => type === 'play').map(({ localData }) => localData);
    const tokens = records.flatMap(({ localData }) => listTokens(localData));
    const photoIds = plays.flatMap((play) => play.photoIds).filter((id) => requiredTokens.has(id));

    expect(Object.keys(simulation.faults.counts)).toEqual(
      expect.arrayContaining(['kill', 'lostReply', 'delayedRequest', 'editDuringRequest']),
    );
    expect(
      [...requiredTokens].filter((token) => !tokens.includes(token)),
      'lost',
    ).toEqual([]);
    expect(listDuplicates(plays.flatMap(listTokens)), 'duplicated').toEqual([]);
    expect(records.filter(isRecreated), 'recreated').toEqual([]);
    for (const device of [...devices, newDevice]) {
      expect(await device.database.read(readBackupSummary)).toMatchObject({ unsentCount: 0 });
      expect(await device.database.read(listStoredRecords)).toEqual(records);
      expect(
        photoIds.filter((id) => !hasPhoto(device, id)),
        'missing photos',
      ).toEqual([]);
    }
  });
}
