import {Buffer} from 'buffer';
import {CodedError} from '../../domain/CodedError';
import {SECOND_MS} from '../../domain/time';
import {throwIfCanceled, waitForDelay, watchDeadline} from '../cancellation';
import {decodeSegment} from './address';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const RETRY_STATUSES = [423, 429, 502, 503, 504];
const MAX_RETRY_COUNT = 3;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;
const ERROR_CODES_BY_STATUS = {401: 'UNAUTHORIZED', 403: 'UNAUTHORIZED', 507: 'DRIVE_FULL'};

const getRetryDelayMs = (retryAfter, retryIndex, nowMs) => {
  const requestedDelayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - nowMs;
  return Number.isNaN(requestedDelayMs)
    ? SECOND_MS * 2 ** retryIndex
    : Math.max(0, requestedDelayMs);
};

/**
 * Returns `sendRequest({method, path, headers, body, expectedStatuses})`, which resolves to
 * `{status, headers, body}`. The response body is bytes for GET and text for PROPFIND.
 */
export const createHttpClient = ({fetch, clock, url, username, password, signal}) => {
  const commonHeaders = {
    Authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
    // React Native implements the `cache` option by appending a query to the URL.
    'Cache-Control': 'no-store',
  };

  const fetchResponse = async ({method, path, headers, body}) => {
    throwIfCanceled(signal);
    const controller = new AbortController();
    const stopWatching = watchDeadline({clock, signal, delayMs: REQUEST_TIMEOUT_MS}, () =>
      controller.abort(),
    );
    try {
      const response = await fetch(url + path, {
        method,
        headers: {...commonHeaders, ...headers},
        body,
        credentials: 'omit',
        signal: controller.signal,
      });
      return {
        url: response.url,
        status: response.status,
        headers: response.headers,
        body:
          method === 'GET' ? new Uint8Array(await response.arrayBuffer()) : await response.text(),
      };
    } catch (error) {
      throwIfCanceled(signal);
      const code = controller.signal.aborted ? 'TIMEOUT' : 'OFFLINE';
      throw new CodedError(code, `${method} ${path} failed: ${error.message}`);
    } finally {
      stopWatching();
    }
  };

  // React Native always follows redirects. iOS drops the headers and Android can turn a PUT into a
  // GET, so the status of a redirected request says nothing about the requested resource.
  const throwIfRedirected = (response, path) => {
    if (response.url && decodeSegment(response.url) !== decodeSegment(url + path)) {
      const hasPath = path !== '' && response.url.endsWith(path);
      throw new CodedError('REDIRECTED', `Request for "${path}" was redirected`, {
        url: hasPath ? response.url.slice(0, -path.length) : response.url,
        status: response.status,
      });
    }
  };

  const sendRequest = async (request, retryIndex = 0) => {
    const response = await fetchResponse(request);
    throwIfRedirected(response, request.path);
    const {status} = response;
    if (request.expectedStatuses.includes(status)) {
      return response;
    }
    const message = `${request.method} ${request.path} returned status ${status}`;
    if (!RETRY_STATUSES.includes(status)) {
      throw new CodedError(ERROR_CODES_BY_STATUS[status] ?? 'DRIVE_ERROR', message, {status});
    }
    const delayMs = getRetryDelayMs(response.headers.get('Retry-After'), retryIndex, clock.now());
    if (retryIndex === MAX_RETRY_COUNT || delayMs > MAX_RETRY_DELAY_MS) {
      throw new CodedError('DRIVE_BUSY', message, {status});
    }
    await waitForDelay({clock, signal}, delayMs);
    return sendRequest(request, retryIndex + 1);
  };

  return sendRequest;
};
