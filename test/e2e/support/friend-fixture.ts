import { makeFriends } from '../../support/device.ts';
import { signUpUser } from '../../support/server.ts';
import { test as base } from './fixtures.ts';

export const test = base.extend({
  /** A Node client of "User B", who is a friend of `user`. */
  friendDevice: async ({ server, device, openDevice }, provide) => {
    const friendDevice = await openDevice(await signUpUser(server, 'User B'));
    await makeFriends(device, friendDevice);
    await provide(friendDevice);
  },
});
