const FILE_SCHEME = 'file://';

export const toFileUri = path => FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** Libraries return either a percent-encoded file URI or a plain path. */
export const toPath = uri =>
  uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
