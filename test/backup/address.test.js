import {parseDriveAddress} from '../../src/backup/webdav/address';

test.each([
  ['https://cloud.test/dav/', 'https://cloud.test/dav/'],
  ['  https://cloud.test/dav/ \n', 'https://cloud.test/dav/'],
  ['cloud.test/dav', 'https://cloud.test/dav/'],
  ['HTTPS://Cloud.Test/DAV', 'https://cloud.test/DAV/'],
  ['https://cloud.test/dav///', 'https://cloud.test/dav/'],
  ['cloud.test', 'https://cloud.test/'],
  ['nas.test:5006/home', 'https://nas.test:5006/home/'],
  ['https://cloud.test:443/dav', 'https://cloud.test/dav/'],
  ['davs://cloud.test/dav', 'https://cloud.test/dav/'],
  ['https://[2001:db8::1]:8443', 'https://[2001:db8::1]:8443/'],
  ['cloud.test/files/sam@mail.test', 'https://cloud.test/files/sam%40mail.test/'],
  ['cloud.test/Für mich', 'https://cloud.test/F%C3%BCr%20mich/'],
  ['cloud.test/F%C3%BCr%20mich', 'https://cloud.test/F%C3%BCr%20mich/'],
  ['cloud.test/100%', 'https://cloud.test/100%25/'],
])('normalizes %j', (text, expectedUrl) => {
  expect(parseDriveAddress(text)).toBe(expectedUrl);
});

test.each([
  ['http://cloud.test/dav', 'INSECURE_ADDRESS'],
  ['HTTP://cloud.test', 'INSECURE_ADDRESS'],
  ['https://sam:secret@cloud.test', 'ADDRESS_HAS_LOGIN'],
  ['https://cloud.test/apps/files/?dir=/Photos', 'NOT_A_DRIVE'],
  ['', 'INVALID_ADDRESS'],
  ['https://', 'INVALID_ADDRESS'],
  ['my drive', 'INVALID_ADDRESS'],
  ['ftp://cloud.test', 'INVALID_ADDRESS'],
  ['cloud.test:99999', 'INVALID_ADDRESS'],
  ['cloud.test/dav/../admin', 'INVALID_ADDRESS'],
  ['cloud.test/dav\r\nCookie: a', 'INVALID_ADDRESS'],
])('refuses %j with %s', (text, code) => {
  expect(() => parseDriveAddress(text)).toThrow(expect.objectContaining({code}));
});
