import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback way to PostgreSQL that can be cut and reopened, which to its users is a restart of the database. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  const proxy = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = proxy.address().port;
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxyPort);

  return {
    url: url.href,
    reopen: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
    cut() {
      proxy.close();
      for (const socket of sockets.splice(0)) socket.destroy();
    },
  };
}
