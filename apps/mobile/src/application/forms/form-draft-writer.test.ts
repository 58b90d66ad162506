import { createFormDraftWriter, DRAFT_WRITE_DELAY_MS } from './form-draft-writer';
import { createSeededDatabase } from '../../../test/test-database';
import { findFormDraft } from '../../infrastructure/database/form-draft-repository';

const MORNING_KEY = { kind: 'morning', date: '2027-01-12' };
const EVENING_KEY = { kind: 'evening', date: '2027-01-12' };
const FIELDS = { outcome: 'Send' };

let database;
let onWritten;
let writer;

const readDraft = (key = MORNING_KEY) => database.read((sql) => findFormDraft(sql, key));
const hasWriteError = () => writer.status.getState().hasWriteError;

beforeEach(async () => {
  jest.useFakeTimers();
  database = await createSeededDatabase();
  onWritten = jest.fn();
  writer = createFormDraftWriter(database, onWritten);
  writer.scheduleWrite(MORNING_KEY, FIELDS);
});

afterEach(() => jest.clearAllTimers());

test('continuous typing does not postpone the write', async () => {
  await jest.advanceTimersByTimeAsync(DRAFT_WRITE_DELAY_MS - 1);
  writer.scheduleWrite(MORNING_KEY, { outcome: 'Send the' });
  await jest.advanceTimersByTimeAsync(1);

  expect(await readDraft()).toEqual({ outcome: 'Send the' });
});

test('the drafts of two forms are stored by one write', async () => {
  writer.scheduleWrite(EVENING_KEY, { avoided: 'The call' });
  await writer.flushWrites();

  expect([await readDraft(), await readDraft(EVENING_KEY)]).toEqual([
    FIELDS,
    { avoided: 'The call' },
  ]);
  expect(onWritten).toHaveBeenCalledTimes(1);
});

test('a stored draft is not written again', async () => {
  await writer.flushWrites();
  await writer.flushWrites();

  expect(onWritten).toHaveBeenCalledTimes(1);
});

test('null fields delete the stored draft', async () => {
  await writer.flushWrites();
  writer.scheduleWrite(MORNING_KEY, null);
  await writer.flushWrites();

  expect(await readDraft()).toBeNull();
});

test('text typed during a write is stored by the next one', async () => {
  const { write } = database;
  jest.spyOn(database, 'write').mockImplementationOnce(async (task) => {
    const result = await write(task);
    writer.scheduleWrite(MORNING_KEY, { outcome: 'Send the' });
    return result;
  });
  await writer.flushWrites();
  await jest.advanceTimersByTimeAsync(DRAFT_WRITE_DELAY_MS);

  expect(await readDraft()).toEqual({ outcome: 'Send the' });
});

describe.each([
  ['cancelWrite', () => writer.cancelWrite(MORNING_KEY)],
  ['discardWritesWith', () => writer.discardWritesWith(async () => undefined)],
])('%s', (_name, cancelDraft) => {
  test('skips a write that is already queued', async () => {
    const queuedWrite = writer.flushWrites();
    cancelDraft();
    await queuedWrite;

    expect(await readDraft()).toBeNull();
  });

  test('clears the write error', async () => {
    database.failNextCommits(2);
    await writer.flushWrites();
    cancelDraft();

    expect(hasWriteError()).toBe(false);
  });

  test('leaves no error when the queued write then fails', async () => {
    database.failNextCommits(2);
    const queuedWrite = writer.flushWrites();
    cancelDraft();
    await queuedWrite;

    expect(hasWriteError()).toBe(false);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    database.failNextCommits(2);
    await writer.flushWrites();
  });

  test('the error is reported and the draft stays in memory', () => {
    expect(hasWriteError()).toBe(true);
    expect(writer.getPendingFields(MORNING_KEY)).toEqual(FIELDS);
  });

  test('the next flush stores the draft and clears the error', async () => {
    await writer.flushWrites();

    expect(await readDraft()).toEqual(FIELDS);
    expect(hasWriteError()).toBe(false);
  });
});

test('a failed discardWritesWith task restores the pending draft', async () => {
  const key = { kind: 'evening', date: '2027-01-12' };
  writer.scheduleWrite(key, { avoided: 'The call' });

  await expect(
    writer.discardWritesWith(() => Promise.reject(new Error('disk full'))),
  ).rejects.toThrow('disk full');
  expect(writer.getPendingFields(key)).toEqual({ avoided: 'The call' });
});
