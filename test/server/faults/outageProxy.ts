import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy to the local service at `serviceUrl`. Its mode is `up`, `down` or `hanging`. */
export async function startOutageProxy(serviceUrl) {
  const url = new URL(serviceUrl);
  const servicePort = Number(url.port);
  const sockets = new Set();
  let mode = 'up';

  const proxy = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    if (mode === 'down') socket.destroy();
    if (mode === 'up')
      pipeline(socket, connect(servicePort, '127.0.0.1'), socket, () => socket.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.port = proxy.address().port;

  function setMode(newMode) {
    mode = newMode;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    setMode,
    stop() {
      setMode('down');
      proxy.close();
    },
  };
}
