import {encryptChunk, listChunks} from '../../src/backup/chunks';
import {encryptCommit} from '../../src/backup/commit';
import {encodeShard, splitIntoShards} from '../../src/backup/shards';
import {createSnapshot} from '../../src/backup/snapshot';
import {loadCipher} from '../../src/redux/backup/backupKey';

const prefixLength = object => {
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32BE(object.length);
  return [prefix, object];
};

/**
 * Returns an authentic backup file of `app`, without media chunks. `changeContent({state, secrets})`
 * and `changeCommit(commit)` modify their argument, which the app's own encoder would not accept.
 */
export const craftBackupFile = (app, {changeContent, changeCommit}) => {
  const {services} = app;
  const cipher = loadCipher(services, app.getState().backup.key);
  const content = JSON.parse(JSON.stringify(createSnapshot(app.getState(), services.storage)));
  changeContent?.(content);
  const shards = splitIntoShards(content).map(value => encodeShard(services.crypto, value));
  const commit = {
    id: 'commit',
    writerId: 'writer',
    createdAt: 0,
    formatVersion: 1,
    momentCount: 0,
    mediaCount: 0,
    shards: shards.map(({id, byteCount}) => ({id, byteCount})),
  };
  changeCommit?.(commit);

  const {header, object} = encryptCommit(cipher, '00000000', commit);
  const shardObjects = shards.map(shard =>
    encryptChunk(cipher, listChunks(cipher, shard)[0], shard.bytes),
  );
  return Buffer.concat([header, ...[object, ...shardObjects].flatMap(prefixLength)]);
};
