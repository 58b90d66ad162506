import {
  deleteAction,
  insertActions,
  listActionsByGoal,
  restoreActions,
} from './action-repository';
import { deleteGoal } from './goal-repository';
import { buildAction, buildGoal } from '../../../test/builders';
import { createSeededDatabase, readActions } from '../../../test/test-database';

function createDatabase(texts) {
  const actions = texts.map((text) => buildAction(text));
  return createSeededDatabase({ goals: [buildGoal('practice')], actions });
}

describe('restoreActions', () => {
  let database;
  let removedAction;
  const restoreRemovedAction = () => database.write((sql) => restoreActions(sql, [removedAction]));

  beforeEach(async () => {
    database = await createDatabase(['Draw', 'Run']);
    removedAction = await database.write((sql) => deleteAction(sql, 'Run'));
  });

  test('puts the last action before one that was added meanwhile', async () => {
    await database.write((sql) => insertActions(sql, [buildAction('Call')]));
    await restoreRemovedAction();

    expect((await readActions(database)).map(({ text }) => text)).toEqual(['Draw', 'Run', 'Call']);
  });

  test('inserts once when called twice', async () => {
    await restoreRemovedAction();
    await restoreRemovedAction();

    expect(await readActions(database)).toHaveLength(2);
  });

  test('skips an action whose goal was deleted', async () => {
    await database.write((sql) => deleteGoal(sql, 'practice'));
    await restoreRemovedAction();

    expect(await readActions(database)).toEqual([]);
  });
});

test('listActionsByGoal continues a page inside one date', async () => {
  const database = await createDatabase(['Draw', 'Run', 'Call']);
  const readPage = (lastItem) =>
    database.read((sql) =>
      listActionsByGoal(sql, { goalId: 'practice', done: false }, { lastItem, limit: 2 }),
    );
  const firstPage = await readPage(null);
  const secondPage = await readPage(firstPage[1]);

  expect([...firstPage, ...secondPage].map(({ text }) => text)).toEqual(['Call', 'Run', 'Draw']);
});
