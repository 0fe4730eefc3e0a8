import { createModelLoader } from '../../src/services/modelLoader.js';
import { createMemoryKeyValueStore } from '../../test/standIns/memoryKeyValueStore.js';

let engine;
let keyValueStore;
let loader;

/** Leaves the store as a process does that is killed while it loads `modelName`. */
const simulateKillDuringLoad = modelName =>
  new Promise(resolve => {
    const loadModel = () => new Promise(() => resolve());
    createModelLoader({ engine: { loadModel }, keyValueStore }).loadModel(
      modelName,
    );
  });

beforeEach(() => {
  engine = { loadModel: jest.fn().mockResolvedValue() };
  keyValueStore = createMemoryKeyValueStore();
  loader = createModelLoader({ engine, keyValueStore });
});

test('does not reload the loaded model', async () => {
  await loader.loadModel('small');
  await loader.loadModel('small');
  expect(engine.loadModel).toHaveBeenCalledTimes(1);
});

test('reloads a model that a failed load has replaced', async () => {
  await loader.loadModel('small');
  engine.loadModel.mockRejectedValueOnce(new Error('Out of memory'));
  await loader.loadModel('large');
  await loader.loadModel('small');
  expect(engine.loadModel).toHaveBeenLastCalledWith('small');
});

test('leaves no marker after a successful load', async () => {
  await loader.loadModel('small');
  expect(keyValueStore.getEntries()).toEqual({});
});

test('leaves no marker after a failed load', async () => {
  engine.loadModel.mockRejectedValue(new Error('Out of memory'));
  await loader.loadModel('large');
  expect(keyValueStore.getEntries()).toEqual({});
});

test.each(['getItem', 'setItem', 'removeItem'])(
  'loads although %s fails',
  async methodName => {
    jest
      .spyOn(keyValueStore, methodName)
      .mockRejectedValue(new Error('I/O error'));
    expect(await loader.loadModel('small')).toEqual({ ok: true });
  },
);

describe('after the process was killed during a load', () => {
  beforeEach(() => simulateKillDuringLoad('large'));

  test('fails that model with model_load without calling the engine', async () => {
    expect(await loader.loadModel('large')).toEqual({
      ok: false,
      code: 'model_load',
    });
    expect(engine.loadModel).not.toHaveBeenCalled();
  });

  test('allows a retry', async () => {
    await loader.loadModel('large');
    expect(await loader.loadModel('large')).toEqual({ ok: true });
  });

  test('loads another model', async () => {
    expect(await loader.loadModel('small')).toEqual({ ok: true });
  });
});
