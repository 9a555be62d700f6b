import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { generateId } from '@all-one/sync';
import { findStablePort } from '../support/stable-port.ts';

/** The real server in a process of its own. It keeps its port across restarts. */
export class ServerProcess {
  port;
  #databaseUrl;
  #child;
  #exited;

  constructor(databaseUrl) {
    this.#databaseUrl = databaseUrl;
  }

  get isRunning() {
    return this.#child.exitCode === null && this.#child.signalCode === null;
  }

  async start() {
    this.port ??= await findStablePort();
    const environment = {
      DATABASE_URL: this.#databaseUrl,
      PORT: String(this.port),
      TRUSTED_PROXIES: '127.0.0.1',
      LOG_LEVEL: 'silent',
    };
    this.#child = fork(join(import.meta.dirname, 'server-entry.ts'), {
      execArgv: ['--expose-gc'],
      env: { ...process.env, SERVER_ENVIRONMENT: JSON.stringify(environment) },
    });
    this.#exited = once(this.#child, 'exit');
    Object.assign(this, await this.#receiveMessage());
  }

  /** Resolves with the exit code, which is null if the signal killed the process. */
  async stop(signal) {
    this.#child.kill(signal);
    return (await this.#exited)[0];
  }

  async insertUser() {
    this.#child.send('insert-user');
    const user = await this.#receiveMessage();
    return { ...user, context: { userId: user.id, generateId, getTime: Date.now } };
  }

  /** Bytes of heap and buffers that survive a garbage collection. */
  measureMemory() {
    this.#child.send('measure-memory');
    return this.#receiveMessage();
  }

  async #receiveMessage() {
    const [message] = await Promise.race([once(this.#child, 'message'), this.#exited]);
    if (!this.isRunning) throw new Error(`Server process exited with code ${this.#child.exitCode}`);
    return message;
  }
}
