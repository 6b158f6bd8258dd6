import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import net from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as waitForDelay} from 'node:timers/promises';

export const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 50;

// The password is not ASCII, because Basic authentication has to encode it as UTF-8.
export const createLogin = () => ({username: 'sam', password: `pässwörd ${randomUUID()}`});

const findFreePort = async () => {
  const server = net.createServer().listen(0, HOST);
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

const isListening = async port => {
  const socket = net.connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
};

/**
 * Starts a server on loopback, in a temporary directory that `stop` deletes.
 * `configure({directory, port})` resolves to `[command, args]`.
 */
export const startServerProcess = async configure => {
  const directory = await mkdtemp(path.join(tmpdir(), 'nearkeep-drive-'));
  const port = await findFreePort();
  const [command, args] = await configure({directory, port});
  const child = spawn(command, args, {stdio: ['ignore', 'ignore', 'pipe']});
  let errorOutput = '';
  child.stderr.on('data', text => (errorOutput += text));
  await once(child, 'spawn');

  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const stop = async () => {
    if (!hasExited()) {
      child.kill();
      await once(child, 'exit');
    }
    await rm(directory, {recursive: true, force: true});
  };

  while (!(await isListening(port))) {
    if (hasExited()) {
      await stop();
      throw new Error(`${command} exited with status ${child.exitCode}: ${errorOutput}`);
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
  return {url: `http://${HOST}:${port}/`, port, stop};
};
