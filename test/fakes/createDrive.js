import {createMemoryTarget} from './createMemoryTarget';

const formatEntry = (directory, {name, byteCount, isDirectory, modifiedAt}) =>
  `<response><href>/${directory}${name}</href><propstat><prop>` +
  `<resourcetype>${isDirectory ? '<collection/>' : ''}</resourcetype>` +
  (modifiedAt ? `<getlastmodified>${new Date(modifiedAt).toUTCString()}</getlastmodified>` : '') +
  `<getcontentlength>${byteCount}</getcontentlength></prop></propstat></response>`;

const createResponse = (status, body = null) => new Response(body, {status});

/**
 * A WebDAV drive for whole-app tests: `fetch` serves a memory target without a socket. A test can
 * set `isOffline`, change `login`, and set `intercept(request, handleRequest)` to inject faults.
 */
export const createDrive = ({now} = {}) => {
  const target = createMemoryTarget({now});

  const handlersByMethod = {
    MKCOL: () => createResponse(201),
    PUT: ({name, body}) => target.put(name, body).then(() => createResponse(201)),
    DELETE: ({name}) => target.removeBlob(name).then(() => createResponse(204)),
    GET: async ({name}) => {
      const bytes = await target.get(name);
      return createResponse(bytes ? 200 : 404, bytes);
    },
    PROPFIND: async ({name}) => {
      const modifiedAt = await target.lastModified(name);
      const self = {name: '', byteCount: 0, isDirectory: modifiedAt === null, modifiedAt};
      const xml = [self, ...(await target.listBlobs(name))].map(entry => formatEntry(name, entry));
      return createResponse(207, `<multistatus xmlns="DAV:">${xml.join('')}</multistatus>`);
    },
  };

  const drive = {
    blobs: target.blobs,
    login: {address: 'https://drive.test/', username: 'sam', password: 'drive-password'},
    requests: [],
    isOffline: false,
    intercept: (request, handleRequest) => handleRequest(request),

    fetch: async (url, {method, headers, body, signal}) => {
      const {address, username, password} = drive.login;
      if (drive.isOffline || !url.startsWith(address)) {
        throw new TypeError('Network request failed');
      }
      const name = url.slice(address.length);
      drive.requests.push({method, name});
      if (headers.Authorization !== `Basic ${btoa(`${username}:${password}`)}`) {
        return createResponse(401);
      }
      return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        const handleRequest = async request => handlersByMethod[request.method](request);
        Promise.resolve(drive.intercept({method, name, body}, handleRequest)).then(resolve, reject);
      });
    },
  };
  return drive;
};
