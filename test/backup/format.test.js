// A decoder written from docs/backup.md with node:crypto alone. It imports nothing from src.
import {createDecipheriv, createHash, createHmac, pbkdf2Sync} from 'node:crypto';
import {readFileSync} from 'node:fs';

const FIXTURE_PATH = `${__dirname}/../fixtures/backup/version1`;
const CHUNK_BYTE_COUNT = 1_048_576;

const computeHmac = (key, text) => createHmac('sha256', key).update(text).digest();
const computeHash = bytes => createHash('sha256').update(bytes).digest('hex');

const decodeFile = (file, passphrase) => {
  const header = file.subarray(0, 40);
  const salt = header.subarray(16, 32);
  const rootKey = pbkdf2Sync(
    passphrase.normalize('NFKC').trim().replace(/[‘’]/g, "'").replace(/[“”]/g, '"'),
    salt,
    header.readUInt32BE(12),
    32,
    'sha256',
  );
  let offset = header.length;

  const readObject = authenticatedData => {
    const object = file.subarray(offset + 4, offset + 4 + file.readUInt32BE(offset));
    offset += 4 + object.length;
    const key = computeHmac(rootKey, 'encryption');
    const decipher = createDecipheriv('aes-256-gcm', key, object.subarray(0, 12));
    decipher.setAAD(authenticatedData).setAuthTag(object.subarray(-16));
    return Buffer.concat([decipher.update(object.subarray(12, -16)), decipher.final()]);
  };

  const readContent = ({id, byteCount}) =>
    Buffer.concat(
      Array.from({length: Math.ceil(byteCount / CHUNK_BYTE_COUNT)}, (_, chunkIndex) => {
        const name = computeHmac(computeHmac(rootKey, 'name'), `${id}/${chunkIndex}`);
        return readObject(Buffer.from(name.toString('hex', 0, 16)));
      }),
    );

  const commit = JSON.parse(readObject(Buffer.concat([header, Buffer.from('00000000')])));
  const [mainShard, ...months] = commit.shards.map(shard => JSON.parse(readContent(shard)));
  const mediaRows = [
    ...months.flatMap(({moments}) => moments.flatMap(moment => moment.media)),
    ...Object.values(mainShard.slices.connections).flatMap(({picture}) => picture ?? []),
  ].sort((first, second) => (first.id < second.id ? -1 : 1));

  return {
    isKeyCheckValid: header.subarray(32).equals(computeHmac(rootKey, 'check').subarray(0, 8)),
    moments: Object.fromEntries(months.map(({monthKey, moments}) => [monthKey, moments])),
    mediaHashes: Object.fromEntries(
      mediaRows.map(row => [row.fileName, computeHash(readContent(row))]),
    ),
    unreadByteCount: file.length - offset,
  };
};

test('the documented format decodes the version 1 fixture', () => {
  const {passphrase, data} = JSON.parse(readFileSync(`${FIXTURE_PATH}.json`, 'utf8'));

  expect(decodeFile(readFileSync(`${FIXTURE_PATH}.nearkeep`), passphrase)).toEqual({
    isKeyCheckValid: true,
    moments: data.moments,
    mediaHashes: data.mediaHashes,
    unreadByteCount: 0,
  });
});
