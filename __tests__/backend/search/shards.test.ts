import { buildShards, parseShards } from '../../../server/src/search/shards';
import { buildCamp } from '../../support/campBuilders';
import { buildLargeCamps } from './largeCamps';

describe('buildShards', () => {
  it('builds no shard for an empty cell', () => {
    expect(buildShards('9zv', [])).toEqual([]);
  });

  it('splits a large cell into shards of 256 KiB', () => {
    const shards = buildShards('9zv', buildLargeCamps(6));

    expect(shards.map(({ id, data }) => [id, data.payload.length])).toEqual([
      ['9zv_00', 262_144],
      ['9zv_01', 262_144],
      ['9zv_02', expect.any(Number)],
    ]);
  });

  it('refuses a cell that does not fit in one Firestore request', () => {
    expect(() => buildShards('9zv', buildLargeCamps(95))).toThrow(
      'cell 9zv must fit in 36 shards; its 95 camps need',
    );
  });
});

describe('parseShards', () => {
  it('restores the camps of more than ten shards sorted by id', () => {
    const camps = [...buildLargeCamps(30), buildCamp({ name: '中文夏令营 ⚽' })];
    const shards = buildShards('9zv', camps).sort((left, right) => (left.id < right.id ? -1 : 1));

    expect(parseShards(shards).camps).toEqual(camps);
  });

  it('names the remedy for a shard of another format', () => {
    const shard = { id: '9zv_00', data: { format_version: 2, payload: Buffer.alloc(0) } };

    expect(() => parseShards([shard])).toThrow(
      'format_version of shard 9zv_00 must be 1; received 2. Run "npm run catalog:reindex".',
    );
  });
});
