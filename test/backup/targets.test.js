import {randomUUID} from 'node:crypto';
import {v2 as webdav} from 'webdav-server';
import {HOST} from '../drives/serverProcess';
import {createMemoryTarget} from '../fakes/createMemoryTarget';
import {describeTargetContract, describeWebDavServer} from './targetContract';

const startWebDavServer = async () => {
  const login = {username: 'sam', password: randomUUID()};
  const userManager = new webdav.SimpleUserManager();
  userManager.addUser(login.username, login.password, true);
  const server = new webdav.WebDAVServer({
    hostname: HOST,
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(userManager),
  });
  const httpServer = await server.startAsync(0);
  const stop = () => {
    httpServer.closeAllConnections();
    return server.stopAsync();
  };
  return {url: `http://${HOST}:${httpServer.address().port}/`, stop, ...login};
};

describe('the memory target', () => describeTargetContract(createMemoryTarget));

describeWebDavServer('webdav-server', startWebDavServer);
