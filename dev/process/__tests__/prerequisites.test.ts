import { once } from 'node:events';
import { createServer } from 'node:net';

import { checkPortsAreFree, checkPrerequisites } from '../prerequisites';

test.each(['java', 'firebase'])('names %s when it is not on PATH', command => {
  expect(() => checkPrerequisites({ PATH: __dirname })).toThrow(`The command "${command}" is not on PATH`);
});

test('names the port that is in use and its server', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address();
  await expect(checkPortsAreFree({ auth: port }, '127.0.0.1')).rejects.toThrow(`Port ${port} (auth) is in use`);
  server.close();
});
