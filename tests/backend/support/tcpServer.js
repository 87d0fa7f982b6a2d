import { once } from 'node:events';
import { createServer } from 'node:net';

/** Starts a loopback server that discards its input, and returns its `host:port`. */
export async function startTcpServer(testContext, handleSocket) {
  const tcpServer = createServer((socket) => handleSocket(socket.resume()));
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => tcpServer.close());
  return `127.0.0.1:${tcpServer.address().port}`;
}
