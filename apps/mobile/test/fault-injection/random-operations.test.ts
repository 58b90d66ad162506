import { createFaultyApp } from './faulty-app';
import { FILE_OPERATIONS } from './file-operations';
import { FORM_OPERATIONS } from './form-operations';
import {
  createModel,
  DATES,
  discardVolatileState,
  getExpectedState,
  getFormId,
  markDraftsStored,
  readActualState,
} from './journal-model';
import { RECORD_OPERATIONS } from './record-operations';
import { createSeededRandom } from './seeded-random';
import { replaceJournal } from '../../src/infrastructure/database/journal-repository';
import { buildJournal } from '../builders';

const SEED = 20270112;
const OPERATION_COUNT = 1000;
const MAX_BATCH_SIZE = 4;
const BATCHES_PER_RESTART = 20;

/**
 * Each builder returns null when the model has no record for it, or else an operation:
 * - `run()` changes the app, and rejects where the user would see a failure.
 * - `onSuccess()` and `onFailure()` change the model.
 * - `formKeys` lists the forms that it uses, which no concurrent operation may use.
 */
const OPERATION_BUILDERS = { ...FORM_OPERATIONS, ...RECORD_OPERATIONS, ...FILE_OPERATIONS };
const OPERATION_NAMES = Object.keys(OPERATION_BUILDERS);
/** Undo applies only between a removal and the next restart or import, so it needs more picks. */
const WEIGHTED_NAMES = [...OPERATION_NAMES, 'removeAction', 'undoRemovals', 'undoRemovals'];
const NEVER_REJECTED_NAMES = ['typeDraft', 'flushDrafts', 'exportJournal'];

/** An injected fault, a call after a crash, or a reference to a concurrently deleted record. */
const EXPECTED_ERROR_PATTERN = /^Injected fault|connection is not open|^FOREIGN KEY/;

/** Four attempts in ten fail. A write is retried once, so about one write in six is rejected. */
function pickFault(random) {
  const percentile = random.pickIndex(100);
  const writeCount = random.pickItem([1, 2, 3, 12, Infinity]);
  if (percentile < 3) return { kind: 'crash', writeCount };
  if (percentile < 20) return { kind: 'diskFull', writeCount };
  return percentile < 40 ? { kind: 'ioError', writeCount } : null;
}

/** Builds operations to run concurrently. Their text, ids and times count up from `firstIndex`. */
function buildBatch(context, firstIndex) {
  const { random } = context;
  const size = Math.min(1 + random.pickIndex(MAX_BATCH_SIZE), OPERATION_COUNT - firstIndex);
  const usedFormIds = [];
  const batch = [];
  while (batch.length < size) {
    const index = firstIndex + batch.length;
    const name = random.pickItem(WEIGHTED_NAMES);
    const operation = OPERATION_BUILDERS[name]({
      ...context,
      date: random.pickItem(DATES),
      newId: `record-${index}`,
      text: `${name} ${index}: Zoë's "100%" 📐`,
      now: new Date(Date.UTC(2027, 0, 12, 9, 0, index)).toISOString(),
    });
    const formIds = operation?.formKeys?.map(getFormId) ?? [];
    if (!operation || formIds.some((id) => usedFormIds.includes(id))) continue;
    usedFormIds.push(...formIds);
    batch.push({ ...operation, name });
    // The import sheet blocks every other control until its write ends.
    if (name === 'importJournal') break;
  }
  return batch;
}

/** Starts all of `batch` at once, then applies each reported result to `model` in starting order. */
async function runBatch({ app, model }, batch) {
  const results = await Promise.allSettled(batch.map(({ run }) => run()));
  for (const [index, { status, reason }] of results.entries()) {
    if (status === 'fulfilled') batch[index].onSuccess?.();
    else if (EXPECTED_ERROR_PATTERN.test(reason.message)) batch[index].onFailure?.();
    else throw reason;
  }
  markDraftsStored(model, app.draftWriter);
  return results.map(({ status }, index) => `${batch[index].name} ${status}`);
}

/** Fails when `SEED` leaves an operation's result or a kind of fault untested. */
function expectFullCoverage(resultLog, injectedFaults) {
  for (const name of OPERATION_NAMES) {
    expect(resultLog).toContain(`${name} fulfilled`);
    if (!NEVER_REJECTED_NAMES.includes(name)) expect(resultLog).toContain(`${name} rejected`);
  }
  for (const kind of ['crash', 'diskFull', 'ioError']) {
    expect(injectedFaults).toContain(`${kind} at commit`);
    expect(injectedFaults).toContain(`${kind} in mid-transaction`);
  }
}

test('1,000 random operations with faults and restarts keep exactly what was confirmed', async () => {
  // The draft writer's timer would otherwise flush at a point that differs between runs.
  jest.useFakeTimers();
  const random = createSeededRandom(SEED);
  const app = createFaultyApp();
  const model = createModel();
  const context = { app, model, random, exportedFiles: [] };
  const resultLog = [];
  await app.database.write((sql) => replaceJournal(sql, buildJournal()));
  app.pickFault = () => pickFault(random);

  while (resultLog.length < OPERATION_COUNT) {
    resultLog.push(...(await runBatch(context, buildBatch(context, resultLog.length))));
    if (app.isCrashed || random.pickIndex(BATCHES_PER_RESTART) === 0) {
      await app.restart();
      discardVolatileState(model);
    }
    expect(await readActualState(app)).toEqual(getExpectedState(model));
  }

  expectFullCoverage(resultLog, app.injectedFaults);
});
