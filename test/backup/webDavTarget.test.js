import {createWebDavTarget} from '../../src/backup/webdav/createWebDavTarget';
import {SECOND_MS} from '../../src/domain/time';
import {createScheduler} from '../simulation/createScheduler';

const DRIVE_URL = 'https://drive.test/dav/';

const createResponse = (status, {body = null, headers, url = ''} = {}) =>
  Object.defineProperty(new Response(body, {status, headers}), 'url', {value: url});

const waitForAbort = (url, {signal}) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

const createScriptedTarget = (...responses) => {
  const scheduler = createScheduler({startTimeMs: Date.UTC(2026, 9, 17)});
  const controller = new AbortController();
  const fetch = jest.fn(waitForAbort);
  responses.forEach(response => fetch.mockResolvedValueOnce(response));
  const target = createWebDavTarget({
    fetch,
    clock: {now: scheduler.now, setTimer: scheduler.schedule},
    url: DRIVE_URL,
    username: 'sam',
    password: 'pässword',
    signal: controller.signal,
  });
  return {target, fetch, controller, advanceTime: scheduler.advanceTime};
};

const getErrorCode = promise => promise.catch(error => error.code);

test('sends UTF-8 Basic authentication and a content type, without cookies or caching', async () => {
  const {target, fetch} = createScriptedTarget(createResponse(201));
  await target.put('object', Uint8Array.of(1));
  expect(fetch.mock.calls[0][1]).toMatchObject({
    credentials: 'omit',
    headers: {
      Authorization: 'Basic c2FtOnDDpHNzd29yZA==',
      'Cache-Control': 'no-store',
      'Content-Type': 'application/octet-stream',
    },
  });
});

test('rejects with OFFLINE if fetch rejects', async () => {
  const {target, fetch} = createScriptedTarget();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  expect(await getErrorCode(target.put('object', Uint8Array.of(1)))).toBe('OFFLINE');
});

test.each([
  [401, 'UNAUTHORIZED'],
  [403, 'UNAUTHORIZED'],
  [507, 'DRIVE_FULL'],
  [500, 'DRIVE_ERROR'],
])('rejects status %i with %s and does not retry', async (status, expectedCode) => {
  const {target, fetch} = createScriptedTarget(createResponse(status));
  expect(await getErrorCode(target.put('object', Uint8Array.of(1)))).toBe(expectedCode);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('rejects with TIMEOUT after 30 seconds', async () => {
  const {target, fetch, advanceTime} = createScriptedTarget();
  const errorCode = getErrorCode(target.get('object'));
  await advanceTime(30 * SECOND_MS - 1);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(false);
  await advanceTime(1);
  expect(await errorCode).toBe('TIMEOUT');
});

test('aborts a running request on cancellation', async () => {
  const {target, controller} = createScriptedTarget();
  const errorCode = getErrorCode(target.get('object'));
  controller.abort();
  expect(await errorCode).toBe('CANCELED');
});

test.each([423, 429, 502, 503, 504])(
  'retries status %i three times, with backoff',
  async status => {
    const responses = Array.from({length: 4}, () => createResponse(status));
    const {target, fetch, advanceTime} = createScriptedTarget(...responses);
    const errorCode = getErrorCode(target.get('object'));
    await advanceTime(7 * SECOND_MS - 1);
    expect(fetch).toHaveBeenCalledTimes(3);
    await advanceTime(1);
    expect(await errorCode).toBe('DRIVE_BUSY');
  },
);

test.each(['20', 'Sat, 17 Oct 2026 00:00:20 GMT'])('honors Retry-After: %s', async retryAfter => {
  const {target, fetch, advanceTime} = createScriptedTarget(
    createResponse(429, {headers: {'Retry-After': retryAfter}}),
    createResponse(404),
  );
  const result = target.get('object');
  await advanceTime(20 * SECOND_MS - 1);
  expect(fetch).toHaveBeenCalledTimes(1);
  await advanceTime(1);
  expect(await result).toBeNull();
});

test('does not wait for a Retry-After of an hour', async () => {
  const {target} = createScriptedTarget(createResponse(503, {headers: {'Retry-After': '3600'}}));
  expect(await getErrorCode(target.get('object'))).toBe('DRIVE_BUSY');
});

test('reports the new address after a redirect, even if the status is a success', async () => {
  const {target} = createScriptedTarget(createResponse(200, {url: 'https://new.test/dav/object'}));
  await expect(target.put('object', Uint8Array.of(1))).rejects.toMatchObject({
    code: 'REDIRECTED',
    details: {url: 'https://new.test/dav/'},
  });
});

test.each([
  ['a web page', createResponse(200, {body: '<html><body>Welcome</body></html>'})],
  ['a redirect to a login page', createResponse(200, {url: 'https://drive.test/login'})],
  ['a server without PROPFIND', createResponse(405)],
])('checkAccess rejects %s with NOT_A_DRIVE', async (title, response) => {
  const {target} = createScriptedTarget(response);
  expect(await getErrorCode(target.checkAccess())).toBe('NOT_A_DRIVE');
});

test('rejects with NOT_A_DRIVE if the address no longer exists', async () => {
  const {target} = createScriptedTarget(createResponse(409));
  expect(await getErrorCode(target.put('a/object', Uint8Array.of(1)))).toBe('NOT_A_DRIVE');
});

test('parses a listing with mixed prefixes, absolute hrefs and a propstat of absent properties', async () => {
  const body = `<?xml version="1.0"?>
    <x:multistatus xmlns:x="DAV:">
      <x:response>
        <x:href>https://internal.test/other/a/caf%C3%A9</x:href>
        <x:propstat><x:prop><x:resourcetype/></x:prop></x:propstat>
        <x:propstat><x:prop><y:getcontentlength xmlns:y="DAV:">12</y:getcontentlength></x:prop></x:propstat>
      </x:response>
      <x:response>
        <x:href>/other/a</x:href>
        <x:propstat><x:prop><x:getcontentlength/></x:prop></x:propstat>
        <x:propstat><x:prop><x:resourcetype><x:collection/></x:resourcetype></x:prop></x:propstat>
      </x:response>
    </x:multistatus>`;
  const {target} = createScriptedTarget(createResponse(207, {body}));
  expect(await target.listBlobs('a/')).toMatchObject([
    {name: 'café', byteCount: 12, isDirectory: false},
  ]);
});
