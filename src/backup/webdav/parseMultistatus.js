import {XMLParser} from 'fast-xml-parser';
import {CodedError} from '../../domain/CodedError';
import {splitPath} from './address';

const PARSER_OPTIONS = {
  removeNSPrefix: true,
  parseTagValue: false,
  // No name that the app reads contains an entity.
  processEntities: false,
  isArray: tagName => tagName === 'response' || tagName === 'propstat',
};

const parseXml = xml => {
  try {
    return new XMLParser(PARSER_OPTIONS).parse(xml);
  } catch (error) {
    throw new CodedError('NOT_A_DRIVE', `PROPFIND response is not XML: ${error.message}`);
  }
};

const toEntry = ({href, propstat = []}) => {
  // Properties that the resource lacks come back as empty elements in a second propstat.
  const getProperty = name => propstat.map(({prop}) => prop?.[name]).find(Boolean);
  return {
    name: splitPath(href).at(-1),
    byteCount: Number(getProperty('getcontentlength') ?? 0),
    isDirectory: getProperty('resourcetype')?.collection !== undefined,
    modifiedAt: Date.parse(getProperty('getlastmodified')) || null,
  };
};

/** Returns `{name, byteCount, isDirectory, modifiedAt}` for each resource in the response. */
export const parseMultistatus = xml => {
  const {multistatus} = parseXml(xml);
  if (multistatus === undefined) {
    throw new CodedError('NOT_A_DRIVE', 'PROPFIND response has no multistatus element');
  }
  return (multistatus.response ?? []).filter(({href}) => typeof href === 'string').map(toEntry);
};
