import {Buffer} from 'buffer';
import {createStore, delMany, get, getMany, keys, set} from 'idb-keyval';
import {DRIVE_LOGIN} from '../driveLogin';

const ROOT_URL = new URL(DRIVE_LOGIN.address);
const ROOT_PATH = ROOT_URL.pathname.replace(/\/$/, '');
const CREDENTIALS = Buffer.from(`${DRIVE_LOGIN.username}:${DRIVE_LOGIN.password}`);

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

const createResponse = (status, body = null, headers = {}) => new Response(body, {status, headers});

const formatDate = timeMs => new Date(timeMs).toUTCString();

const formatProperties = (path, {blob, modifiedAt}) => `<d:response>
  <d:href>${path}${blob ? '' : '/'}</d:href>
  <d:propstat><d:prop>
    <d:resourcetype>${blob ? '' : '<d:collection/>'}</d:resourcetype>
    <d:getcontentlength>${blob?.size ?? 0}</d:getcontentlength>
    <d:getlastmodified>${formatDate(modifiedAt)}</d:getlastmodified>
  </d:prop><d:status>HTTP/1.1 200 OK</d:status></d:propstat>
</d:response>`;

/** Returns a `fetch` that reaches only a WebDAV drive in IndexedDB, shared by both phones. */
export const createDriveFetch = ({clock, isOffline}) => {
  // Each resource is {blob, modifiedAt}. A collection has no blob.
  const database = createStore('drive', 'resources');

  const getResource = async path => (path === ROOT_PATH ? {modifiedAt: 0} : get(path, database));

  const createResource = async (path, blob) => {
    if (!(await getResource(getParentPath(path)))) {
      return createResponse(409);
    }
    await set(path, {blob, modifiedAt: clock.now()}, database);
    return createResponse(201);
  };

  const listProperties = async (path, resource, depth) => {
    const childPaths =
      depth === '0' ? [] : (await keys(database)).filter(key => getParentPath(key) === path);
    const children = await getMany(childPaths, database);
    const responses = [
      formatProperties(path, resource),
      ...children.map((child, index) => formatProperties(childPaths[index], child)),
    ];
    const body = `<d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`;
    return createResponse(207, body, {'Content-Type': 'application/xml'});
  };

  const deleteResource = async path => {
    const paths = (await keys(database)).filter(key => `${key}/`.startsWith(`${path}/`));
    await delMany(paths, database);
    return createResponse(204);
  };

  const handleRequest = async request => {
    if (request.headers.get('Authorization') !== `Basic ${CREDENTIALS.toString('base64')}`) {
      return createResponse(401);
    }
    const path = new URL(request.url).pathname.replace(/\/$/, '');
    const resource = await getResource(path);
    if (request.method === 'PUT') {
      return createResource(path, await request.blob());
    }
    if (request.method === 'MKCOL') {
      return resource ? createResponse(405) : createResource(path);
    }
    if (!resource) {
      return createResponse(404);
    }
    const headers = {'Last-Modified': formatDate(resource.modifiedAt)};
    switch (request.method) {
      case 'PROPFIND':
        return listProperties(path, resource, request.headers.get('Depth'));
      case 'GET':
        return createResponse(200, resource.blob, headers);
      case 'HEAD':
        return createResponse(200, null, headers);
      case 'DELETE':
        return deleteResource(path);
      default:
        return createResponse(405);
    }
  };

  return async (url, options) => {
    const request = new Request(url, options);
    request.signal.throwIfAborted();
    if (isOffline() || new URL(request.url).origin !== ROOT_URL.origin) {
      throw new TypeError('Network request failed');
    }
    // The Response constructor cannot set `url`, from which callers detect a redirect.
    return Object.defineProperty(await handleRequest(request), 'url', {value: request.url});
  };
};
