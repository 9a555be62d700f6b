import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy between one browser and the server, so that a test can really cut the connection. */
export async function startNetworkLink(serverPort) {
  const openSockets = new Set();
  let isCut = false;
  const proxy = createServer({ noDelay: true }, (client) => {
    if (isCut) return client.destroy();
    const upstream = connect({ port: serverPort, host: '127.0.0.1', noDelay: true });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      openSockets.add(socket);
      socket.on('error', () => peer.destroy()).on('close', () => openSockets.delete(socket));
      socket.pipe(peer);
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
    close() {
      setCut(true);
      proxy.close();
    },
  };
}
