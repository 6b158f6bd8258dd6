import {CodedError} from '../../domain/CodedError';
import {createHttpClient} from './createHttpClient';
import {parseMultistatus} from './parseMultistatus';

const LISTING_PROPERTIES = '<resourcetype/><getcontentlength/>';

// The statuses with which a web server that is not a drive answers PROPFIND.
const NON_DRIVE_STATUSES = [400, 404, 405, 501];

const getParentDirectory = name => name.replace(/[^/]+\/?$/, '');

/**
 * The BackupTarget for a WebDAV drive. `options` is `{fetch, clock, url, username, password,
 * signal}`, where `url` ends with a slash. Names are relative to `url`, and the name of a directory
 * ends with a slash. A target caches which directories exist, so create one for each operation.
 */
export const createWebDavTarget = options => {
  const sendRequest = createHttpClient(options);
  const directoryCreations = new Map([['', Promise.resolve()]]);

  const sendPropfind = (path, {depth, properties = LISTING_PROPERTIES, errorStatuses = [404]}) =>
    sendRequest({
      method: 'PROPFIND',
      path,
      headers: {Depth: depth, 'Content-Type': 'application/xml; charset=utf-8'},
      body: `<?xml version="1.0"?><propfind xmlns="DAV:"><prop>${properties}</prop></propfind>`,
      expectedStatuses: [200, 207, ...errorStatuses],
    });

  const createDirectory = async directory => {
    try {
      await ensureDirectory(getParentDirectory(directory));
      // 405 means that the collection exists, and 409 that its parent does not.
      const {status} = await sendRequest({
        method: 'MKCOL',
        path: directory,
        expectedStatuses: [200, 201, 405, 409],
      });
      if (status === 409) {
        throw new CodedError('NOT_A_DRIVE', `The parent of ${directory} does not exist`);
      }
    } catch (error) {
      directoryCreations.delete(directory);
      throw error;
    }
  };

  const ensureDirectory = directory => {
    if (!directoryCreations.has(directory)) {
      directoryCreations.set(directory, createDirectory(directory));
    }
    return directoryCreations.get(directory);
  };

  return {
    /** Resolves if `url` is a WebDAV collection that accepts the login. */
    checkAccess: async () => {
      const request = sendPropfind('', {depth: '0', errorStatuses: NON_DRIVE_STATUSES});
      const {body} = await request.catch(error => {
        // The bare host of a Nextcloud server redirects to its login page.
        const isWebPage = error.code === 'REDIRECTED' && ![207, 401].includes(error.details.status);
        throw isWebPage ? new CodedError('NOT_A_DRIVE', 'url redirects to a web page') : error;
      });
      if (!parseMultistatus(body)[0]?.isDirectory) {
        throw new CodedError('NOT_A_DRIVE', 'url is not a collection');
      }
    },

    put: async (name, bytes) => {
      await ensureDirectory(getParentDirectory(name));
      await sendRequest({
        method: 'PUT',
        path: name,
        headers: {'Content-Type': 'application/octet-stream'},
        body: bytes,
        expectedStatuses: [200, 201, 204],
      });
    },

    /** Resolves to null if `name` is absent. */
    get: async name => {
      const response = await sendRequest({method: 'GET', path: name, expectedStatuses: [200, 404]});
      return response.status === 404 ? null : response.body;
    },

    /** Resolves to epoch milliseconds, or null if `name` is absent or has no date. */
    lastModified: async name => {
      const properties = '<getlastmodified/>';
      const {status, body} = await sendPropfind(name, {depth: '0', properties});
      return status === 404 ? null : (parseMultistatus(body)[0]?.modifiedAt ?? null);
    },

    /** Resolves to `[{name, byteCount, isDirectory}]`, which is empty if `directory` is absent. */
    listBlobs: async directory => {
      const {status, body} = await sendPropfind(directory, {depth: '1'});
      if (status === 404) {
        return [];
      }
      const entries = parseMultistatus(body);
      directoryCreations.set(directory, Promise.resolve());
      // A reverse proxy can change the prefix of every href, so only the last segment is compared.
      const directoryName = directory.split('/').at(-2);
      return entries.filter(entry => !(entry.isDirectory && entry.name === directoryName));
    },

    /** Removes an object, or a directory with its content. An absent `name` is a success. */
    removeBlob: async name => {
      await sendRequest({method: 'DELETE', path: name, expectedStatuses: [200, 202, 204, 404]});
    },
  };
};
