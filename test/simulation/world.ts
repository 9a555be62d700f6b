import { schema } from '@all-one/domain/schema';
import { SeededRandom } from '../support/random.ts';
import { SimulatedDevice } from './simulated-device.ts';
import { SimulatedServer } from './simulated-server.ts';

const DEVICE_COUNTS = { a: 2, b: 2, c: 1 };
/** Few, so that devices often act on the same record. */
const RECENT_OPERATION_COUNT = 5;

/** The device has nothing that the chosen command could act on. */
class NoTargetError extends Error {}

function requireTarget(target) {
  if (!target) throw new NoTargetError();
  return target;
}

/** One seed's users, devices, server and network. Nothing in it runs concurrently, so a seed replays. */
export class World {
  clock = { time: Date.parse('2027-01-05T12:00:00Z') };
  users = [];
  /** Those of the users who still have an account. */
  devices = [];
  /** `{ userId, request }` of the copies that the network has yet to deliver. */
  delayedRequests = [];
  storedCommandNames = [];
  #storedOperations = [];
  #idCount = 0;
  /** Not in creation order, as with devices whose clocks differ. */
  #generateId = () => `${this.random.getInteger(1000)}x${++this.#idCount}`;

  constructor(database, seed) {
    this.random = new SeededRandom(seed);
    this.server = new SimulatedServer(database, this.clock);
  }

  async addUsers() {
    for (const [letter, deviceCount] of Object.entries(DEVICE_COUNTS)) {
      const id = `user_${letter}`;
      const user = {
        id,
        handle: id,
        displayName: `User ${letter.toUpperCase()}`,
        email: `${id}@example.com`,
      };
      this.users.push(user);
      await this.server.addUser(user);
      for (let number = 1; number <= deviceCount; number += 1) {
        const device = new SimulatedDevice(`${letter}${number}`, user, this.clock, this.#generateId);
        this.devices.push(device);
        await device.restart();
      }
    }
  }

  /** Gives the server the device's request in flight, starting one if need be, and returns the response. */
  async deliverRequest(device) {
    if (!device.inFlight) await device.startRequest();
    device.inFlight.body ??= await this.server.receiveRequest(device.user.id, device.inFlight.request);
    return device.inFlight.body;
  }

  async completeExchange(device) {
    await device.finishRequest(await this.deliverRequest(device));
  }

  /** Returns the operations that were stored, if any. */
  async runCommand(device, command, options) {
    let operations;
    try {
      operations = await command(this.#createCommandScope(device));
    } catch (error) {
      if (error instanceof NoTargetError) return undefined;
      throw error;
    }
    if (operations.length === 0 || !(await device.transact(operations, options))) return undefined;
    this.storedCommandNames.push(command.name);
    this.#storedOperations.push(
      ...operations.filter(({ entity }) => !schema.findEntity(entity).serverManaged),
    );
    return operations;
  }

  #createCommandScope(device) {
    const { random } = this;
    return {
      random,
      context: device.context,
      text: `Text ${this.#generateId()}`,
      otherUsers: this.users.filter((user) => user !== device.user),
      readAll: (entity) => device.readAll(entity),
      readChildren: async (entity, { spaceId, id }) =>
        (await device.readAll(entity)).filter((row) => row.spaceId === spaceId && row.parentId === id),
      pickRow: async (entity, isSuitable = () => true) =>
        requireTarget(random.pickItem((await device.readAll(entity)).filter(isSuitable))),
      /** Picks a record that any device has lately written. It loads no page, as a read would. */
      pickRecent: (isSuitable = () => true) => {
        const candidates = this.#storedOperations
          .filter(
            ({ spaceId }) =>
              spaceId.startsWith(device.user.id) || spaceId in device.store.database.download.cursors,
          )
          .map((operation) => ({ entity: schema.findEntity(operation.entity), ref: operation }))
          .filter(({ entity, ref }) => isSuitable(entity, ref));
        return requireTarget(random.pickItem(candidates.slice(-RECENT_OPERATION_COUNT)));
      },
    };
  }
}
