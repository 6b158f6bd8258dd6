import {mkdir} from 'node:fs/promises';
import {createLogin, HOST, startServerProcess} from './serverProcess';

/** Resolves to `{url, port, username, password, stop}` of `rclone serve webdav`. */
export const startRclone = async () => {
  const login = createLogin();
  const server = await startServerProcess(async ({directory, port}) => {
    await mkdir(`${directory}/data`);
    return [
      'rclone',
      [
        ...['serve', 'webdav', `${directory}/data`],
        `--addr=${HOST}:${port}`,
        `--user=${login.username}`,
        `--pass=${login.password}`,
        `--config=${directory}/rclone.conf`,
        `--cache-dir=${directory}/cache`,
      ],
    ];
  });
  return {...server, ...login};
};
