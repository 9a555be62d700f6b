import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Transform } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

/** Passes each chunk on `getDelayMs()` after it arrived, in order. */
function createDelayStream(getDelayMs) {
  let lastDelivery = Promise.resolve();
  return new Transform({
    transform(chunk, _encoding, done) {
      const delay = getDelayMs() > 0 && sleep(getDelayMs());
      lastDelivery = Promise.all([lastDelivery, delay]).then(() => this.push(chunk));
      done();
    },
    flush: (done) => void lastDelivery.then(() => done()),
  });
}

/** A TCP proxy between one browser and the server, so that a test can really cut or slow the connection. */
export async function startNetworkLink(serverPort, serverHost = '127.0.0.1') {
  const openSockets = new Set();
  let isCut = false;
  let delayMs = 0;
  const proxy = createServer({ noDelay: true }, (client) => {
    if (isCut) return client.destroy();
    const upstream = connect({ port: serverPort, host: serverHost, noDelay: true });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      openSockets.add(socket);
      socket.on('error', () => peer.destroy()).on('close', () => openSockets.delete(socket));
      socket.pipe(createDelayStream(() => delayMs)).pipe(peer);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setCut(value) {
    isCut = value;
    if (isCut) for (const socket of openSockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    setCut,
    setDelay: (oneWayDelayMs) => void (delayMs = oneWayDelayMs),
    close() {
      setCut(true);
      proxy.close();
    },
  };
}
