import { once } from 'node:events';
import net from 'node:net';
import { checkPorts, checkPython } from './prerequisites';

it('gives the install command when the virtual environment is missing', () => {
  expect(() => checkPython('/missing/.venv/bin/python')).toThrow(
    'server/.venv is missing. Run: python3 -m venv server/.venv',
  );
});

it('names a port that is in use', async () => {
  const server = net.createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address();

  await expect(checkPorts([port])).rejects.toThrow(`Port ${port} is in use`);
  server.close();
});
