import { expect, it, vi } from 'vitest';

import { createReplica } from './replica.ts';

function buildRow(spotId, second, name = 'Gold') {
  return { spotId, name, rowUpdatedAt: `2027-07-15 08:00:0${second}.000000` };
}

/** A replica of the mutable array `tableRows`, and the row count of each read. */
function createArrayReplica(tableRows) {
  const readCounts = [];
  const selectChangedRows = vi.fn(async (cursor) => {
    const rows = tableRows.filter(({ rowUpdatedAt }) => rowUpdatedAt > cursor);
    readCounts.push(rows.length);
    return rows;
  });
  return { ...createReplica(selectChangedRows), selectChangedRows, readCounts };
}

function listNames({ rowsBySpotId }) {
  return [...rowsBySpotId.values()].map(({ name }) => name);
}

it('replaces a changed row and keeps the others', async () => {
  const tableRows = [buildRow('a', 1, 'Gold'), buildRow('b', 2, 'Bol')];
  const { loadSnapshot } = createArrayReplica(tableRows);
  await loadSnapshot();

  tableRows[0] = buildRow('a', 3, 'Golden Beach');

  expect(listNames(await loadSnapshot())).toEqual(['Golden Beach', 'Bol']);
});

it('reads only the rows that changed since the previous load', async () => {
  const tableRows = [buildRow('a', 2), buildRow('b', 1)];
  const { loadSnapshot, readCounts } = createArrayReplica(tableRows);
  await loadSnapshot();

  tableRows.push(buildRow('c', 3));
  await loadSnapshot();

  expect(readCounts).toEqual([2, 1]);
});

it('includes a write that a pending load has missed', async () => {
  const tableRows = [];
  const { loadSnapshot, selectChangedRows } = createArrayReplica(tableRows);
  let resolveFirstRead;
  selectChangedRows.mockReturnValueOnce(new Promise((resolve) => (resolveFirstRead = resolve)));
  const firstLoad = loadSnapshot();
  await vi.waitUntil(() => selectChangedRows.mock.calls.length > 0);

  tableRows.push(buildRow('a', 1, 'Gold'));
  const secondLoad = loadSnapshot();
  resolveFirstRead([]);

  expect((await Promise.all([firstLoad, secondLoad])).map(listNames)).toEqual([[], ['Gold']]);
});

it('rejects instead of returning an earlier snapshot when a read fails', async () => {
  const { loadSnapshot, selectChangedRows } = createArrayReplica([buildRow('a', 1)]);
  await loadSnapshot();

  selectChangedRows.mockRejectedValueOnce(new Error('Connection lost'));

  await expect(loadSnapshot()).rejects.toThrow('Connection lost');
});
