import {createHash} from 'node:crypto';
import {chown, mkdir, writeFile} from 'node:fs/promises';
import {createLogin, HOST, startServerProcess} from './serverProcess';

// These are Debian's paths. /usr/sbin is not in the PATH of a normal user.
const APACHE_PATH = '/usr/sbin/apache2';
const MODULE_DIRECTORY = '/usr/lib/apache2/modules';
const MODULE_NAMES = [
  ...['mpm_event', 'dav', 'dav_fs', 'auth_basic'],
  ...['authn_core', 'authn_file', 'authz_core', 'authz_user'],
];

// Apache refuses to serve as root, so root hands the workers to the user "nobody".
const NOBODY_ID = 65_534;
const isRoot = () => process.getuid() === 0;

const formatConfig = (directory, port) => `
${MODULE_NAMES.map(name => `LoadModule ${name}_module ${MODULE_DIRECTORY}/mod_${name}.so`).join('\n')}
${isRoot() ? `User #${NOBODY_ID}\nGroup #${NOBODY_ID}` : ''}
ServerName ${HOST}
Listen ${HOST}:${port}
ServerRoot "${directory}"
DefaultRuntimeDir "${directory}"
PidFile apache.pid
ErrorLog error.log
DavLockDB locks
DocumentRoot "${directory}/data"
<Directory "${directory}/data">
  Dav On
  AuthType Basic
  AuthName drive
  AuthUserFile "${directory}/users"
  Require valid-user
</Directory>
`;

/** Resolves to `{url, port, username, password, stop}` of Apache with mod_dav. */
export const startApache = async () => {
  const login = createLogin();
  const server = await startServerProcess(async ({directory, port}) => {
    const passwordHash = createHash('sha1').update(login.password).digest('base64');
    await mkdir(`${directory}/data`);
    await writeFile(`${directory}/users`, `${login.username}:{SHA}${passwordHash}\n`);
    await writeFile(`${directory}/apache.conf`, formatConfig(directory, port));
    if (isRoot()) {
      for (const ownedPath of [directory, `${directory}/data`, `${directory}/users`]) {
        await chown(ownedPath, NOBODY_ID, NOBODY_ID);
      }
    }
    return [APACHE_PATH, ['-f', `${directory}/apache.conf`, '-DFOREGROUND']];
  });
  return {...server, ...login};
};
