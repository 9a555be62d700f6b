import { GENERIC_COMMANDS, SOCIAL_COMMANDS } from './common-commands.ts';

const MS_PER_DAY = 86_400_000;
const MS_PER_YEAR = 365 * MS_PER_DAY;

function runAnyCommand(world, device, commands, options) {
  return world.runCommand(device, world.random.pickItem(Object.values(commands)), options);
}

function runModuleCommand(world, device, moduleCommands) {
  return runAnyCommand(world, device, moduleCommands, { isDeferred: world.random.getBoolean(5) });
}

function runGenericCommand(world, device) {
  return runAnyCommand(world, device, GENERIC_COMMANDS);
}

function runSocialCommand(world, device) {
  return runAnyCommand(world, device, SOCIAL_COMMANDS);
}

/** Frequent, so that devices often write to a space that they have just lost. */
async function changeSharing(world, device) {
  const { addMember, removeMember } = SOCIAL_COMMANDS;
  const operations = await runAnyCommand(world, device, [addMember, addMember, removeMember]);
  if (operations) await world.completeExchange(device);
  return operations;
}

function deleteWithUndo(world, device) {
  return world.runCommand(device, GENERIC_COMMANDS.deleteRecord, { isDeferred: true });
}

async function endUndoPeriod({ random }, device) {
  for (const { id, commit, cancel } of device.undoableTransactions.splice(0)) {
    const isUndone = random.getBoolean(30);
    if (isUndone) device.cancelledIds.add(id);
    await (isUndone ? cancel() : commit());
  }
}

function completeExchange(world, device) {
  return world.completeExchange(device);
}

async function delayRequest(_world, device) {
  if (!device.inFlight) await device.startRequest();
}

async function delayResponse(world, device) {
  await world.deliverRequest(device);
}

async function loseResponse(world, device) {
  await world.deliverRequest(device);
  await device.finishRequest(undefined);
}

function cutConnection(_world, device) {
  return device.finishRequest(undefined);
}

async function duplicateRequest(world, device) {
  await delayRequest(world, device);
  world.delayedRequests.push({ userId: device.user.id, request: device.inFlight.request });
}

async function deliverDelayedRequest({ delayedRequests, random, server }) {
  const [delayed] = delayedRequests.splice(random.getInteger(delayedRequests.length || 1), 1);
  if (delayed) await server.receiveLateRequest(delayed.userId, delayed.request);
}

function killApp(_world, device) {
  return device.restart();
}

function scheduleWriteFault({ random }, device) {
  const fault = random.pickItem(['full', 'crash-before', 'crash-after']);
  device.disk.writeFaults = [...Array(random.getInteger(3)), fault];
  return device.disk.writeFaults;
}

function damageReplica({ random }, { disk }) {
  const key = random.pickItem(disk.listKeys(random.pickItem(['page/', 'header/'])));
  if (key && random.getBoolean()) disk.values.set(key, disk.values.get(key).slice(0, -1));
  else disk.values.delete(key);
}

function setWrongClock({ random }, device) {
  device.clockOffsetMs = random.pickItem([-MS_PER_YEAR, 0, MS_PER_YEAR]);
  return device.clockOffsetMs;
}

async function skipDays({ clock, random, server }) {
  clock.time += random.getInteger(40) * MS_PER_DAY;
  await server.eraseExpiredContent();
}

async function deleteAccount(world, { user }) {
  const remainingDevices = world.devices.filter((device) => device.user !== user);
  if (remainingDevices.length < 3 || world.random.getBoolean(80)) return undefined;
  world.devices = remainingDevices;
  await world.server.deleteUser(user);
  return user.id;
}

/** What can happen in one step. `run` may return details for the trace. */
export const ACTIONS = [
  { weight: 22, run: runModuleCommand },
  { weight: 36, run: runGenericCommand },
  { weight: 8, run: runSocialCommand },
  { weight: 6, run: changeSharing },
  { weight: 3, run: deleteWithUndo },
  { weight: 4, run: endUndoPeriod },
  { weight: 13, run: completeExchange },
  { weight: 2, run: delayRequest },
  { weight: 2, run: delayResponse },
  { weight: 2, run: loseResponse },
  { weight: 2, run: cutConnection },
  { weight: 2, run: duplicateRequest },
  { weight: 2, run: deliverDelayedRequest },
  { weight: 3, run: killApp },
  { weight: 3, run: scheduleWriteFault },
  { weight: 1, run: damageReplica },
  { weight: 2, run: setWrongClock },
  { weight: 1, run: skipDays },
  { weight: 1, run: deleteAccount },
];
