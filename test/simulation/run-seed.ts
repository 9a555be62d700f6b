import assert from 'node:assert/strict';
import { schema } from '@all-one/domain/schema';
import { sendFriendRequest } from '@all-one/domain/social';
import { StorageError } from '@all-one/sync/client';
import { ACTIONS } from './actions.ts';
import {
  checkDeviceAgainstServer,
  checkIntegrity,
  checkOutcomes,
  checkServerAgainstModel,
} from './checks.ts';
import { SOCIAL_COMMANDS } from './common-commands.ts';
import { MODULE_COMMANDS } from './module-commands.ts';
import { World } from './world.ts';

const STEP_COUNT = 200;
const MAX_SETTLING_EXCHANGES = 6;

function ignoreStorageError(error) {
  if (!(error instanceof StorageError)) throw error;
  return error.message;
}

/** Starts with two friends and one shared item, so that few steps are spent reaching a conflict. */
async function shareFirstItem(world, moduleCommands) {
  const [ownerDevice, , friendDevice] = world.devices;
  await friendDevice.transact(sendFriendRequest(friendDevice.context, ownerDevice.user));
  await world.completeExchange(friendDevice);
  await ownerDevice.transact(sendFriendRequest(ownerDevice.context, friendDevice.user));
  await world.runCommand(ownerDevice, Object.values(moduleCommands)[0]);
  await world.runCommand(ownerDevice, SOCIAL_COMMANDS.addMember);
  for (const device of world.devices) await world.completeExchange(device);
}

async function runStep(world, moduleCommands, trace) {
  world.clock.time += world.random.pickItem([0, 1, 1000, 60_000]);
  const device = world.random.pickItem(world.devices);
  const { run } = world.random.pickByWeight(ACTIONS);
  const details = await Promise.try(run, world, device, moduleCommands).catch(ignoreStorageError);
  trace?.(`${device.name} ${run.name} ${JSON.stringify(details) ?? ''}`);
  if (device.hasCrashed) await device.restart();
}

async function drainQueue(world, device) {
  device.disk.writeFaults = [];
  await device.finishRequest(undefined);
  // Closing the app ends the undo period.
  if (device.store.database.outbox.listDeferred().length > 0) await device.restart();
  // Reading every page reveals any damage, which the exchanges then repair.
  for (const entity of schema.entities) await device.readAll(entity).catch(ignoreStorageError);
  for (let count = 0; !device.isSettled; count += 1) {
    assert(count < MAX_SETTLING_EXCHANGES, `Queue of ${device.name} is stuck`);
    await world.completeExchange(device);
  }
}

async function checkWorld({ server, devices }) {
  const serverRecords = await server.readRecords();
  checkServerAgainstModel(serverRecords, server.model);
  checkIntegrity(serverRecords);
  for (const device of devices) {
    checkOutcomes(device, server.model);
    await checkDeviceAgainstServer(device, serverRecords, server.model);
  }
}

/** Runs one seed on `database`, which it empties first. Returns the settled world, or throws. */
export async function runSeed(database, seed, trace) {
  await database.deleteFrom('user').execute();
  const world = new World(database, seed);
  // One module per seed, so that devices meet on the same records.
  const moduleCommands = MODULE_COMMANDS[seed % MODULE_COMMANDS.length];
  await world.addUsers();
  await shareFirstItem(world, moduleCommands);
  for (let step = 0; step < STEP_COUNT; step += 1) await runStep(world, moduleCommands, trace);
  for (const device of world.devices) await drainQueue(world, device);
  for (const device of world.devices) await world.completeExchange(device);
  await checkWorld(world);
  return world;
}
