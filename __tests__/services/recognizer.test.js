import fc from 'fast-check';
import { ENGINE_EVENT } from '../../src/constants/recognizer.js';
import { createRecognizer } from '../../src/services/recognizer.js';
import { createMemoryKeyValueStore } from '../../test/standIns/memoryKeyValueStore.js';
import { createScriptedEngine } from '../../test/standIns/scriptedEngine.js';

const CANCELLED = { ok: false, code: 'cancelled' };

let engine;
let controls;
let recognizer;
let partials;
let levels;
let errors;

const setUpRecognizer = () => {
  ({ engine, controls } = createScriptedEngine());
  Object.keys(engine).forEach(methodName => jest.spyOn(engine, methodName));
  recognizer = createRecognizer({
    engine,
    keyValueStore: createMemoryKeyValueStore(),
  });
  [partials, levels, errors] = [[], [], []];
  recognizer.onPartial((text, isFinal) => partials.push([text, isFinal]));
  recognizer.onLevel(level => levels.push(level));
  recognizer.onError(code => errors.push(code));
};

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Keeps the next call of `engineMethod` pending, and returns its `resolve` and `reject`. */
const deferNextCall = engineMethod => {
  const deferred = {};
  engineMethod.mockReturnValueOnce(
    new Promise((resolve, reject) =>
      Object.assign(deferred, { resolve, reject }),
    ),
  );
  return deferred;
};

beforeEach(setUpRecognizer);

describe('load', () => {
  test.each([
    ['fast', 'en', 'vosk-model-small-en-us-0.15'],
    ['accurate', 'en', 'vosk-model-en-us-0.22-lgraph'],
    ['accurate', 'ko', 'vosk-model-small-ko-0.22'],
  ])('%s %s loads %s', async (tier, language, expectedName) => {
    expect(await recognizer.load(tier, language)).toEqual({ ok: true });
    expect(controls.getLoadedModelName()).toBe(expectedName);
  });

  test('fails with model_load when the build has no model for the language', async () => {
    engine.listModels.mockResolvedValue([]);
    expect(await recognizer.load('fast', 'en')).toEqual({
      ok: false,
      code: 'model_load',
    });
  });

  test.each(['model_load', 'storage_full'])(
    'emits the failure %s',
    async code => {
      controls.setModelLoadError(code);
      await recognizer.load('fast', 'en');
      expect(errors).toEqual([code]);
    },
  );

  test('skips a load that is superseded before it begins', async () => {
    const firstLoad = recognizer.load('fast', 'es');
    await recognizer.load('fast', 'ja');
    expect(await firstLoad).toEqual(CANCELLED);
    expect(engine.loadModel.mock.calls).toEqual([['vosk-model-small-ja-0.22']]);
  });

  test('releases the microphone when called while listening', async () => {
    await recognizer.start();
    await recognizer.load('fast', 'pt');
    expect(controls.isMicrophoneOpen()).toBe(false);
  });
});

describe('start', () => {
  test('waits for a pending load', async () => {
    const engineLoad = deferNextCall(engine.loadModel);
    recognizer.load('fast', 'en');
    const pendingStart = recognizer.start();
    await flushPromises();
    expect(controls.isMicrophoneOpen()).toBe(false);
    engineLoad.resolve();
    await pendingStart;
    expect(controls.isMicrophoneOpen()).toBe(true);
  });

  test.each([
    ['no_mic_permission', 'no_mic_permission'],
    ['model_load', 'model_load'],
    ['EUNSPECIFIED', 'mic_unavailable'],
  ])('reports the rejection %s as %s', async (code, expectedCode) => {
    engine.startListening.mockRejectedValue({ code });
    expect(await recognizer.start()).toEqual({ ok: false, code: expectedCode });
    expect(errors).toEqual([expectedCode]);
  });

  test('listens after an unawaited start, stop and start', async () => {
    recognizer.start();
    recognizer.stop();
    await recognizer.start();
    controls.emitHypothesis('hello');
    expect(partials).toEqual([['hello', false]]);
  });
});

describe('stop', () => {
  test('resolves without waiting for a running load', async () => {
    deferNextCall(engine.loadModel);
    recognizer.load('fast', 'en');
    await flushPromises();
    expect(await recognizer.stop()).toEqual({ ok: true });
  });

  test('suppresses the failure of a running load', async () => {
    const engineLoad = deferNextCall(engine.loadModel);
    const pendingLoad = recognizer.load('fast', 'en');
    await flushPromises();
    recognizer.stop();
    engineLoad.reject({ code: 'model_load' });
    expect(await pendingLoad).toEqual(CANCELLED);
    expect(errors).toEqual([]);
  });

  test('stops the engine once a running start completes', async () => {
    const engineStart = deferNextCall(engine.startListening);
    recognizer.start();
    await flushPromises();
    const pendingStop = recognizer.stop();
    await flushPromises();
    expect(engine.stopListening).not.toHaveBeenCalled();
    engineStart.resolve();
    await pendingStop;
    expect(engine.stopListening).toHaveBeenCalledTimes(1);
  });

  test('drops events that arrive before the engine has stopped', async () => {
    await recognizer.start();
    recognizer.stop();
    controls.emitHypothesis('late');
    controls.emitAudioLevel(0.5);
    controls.emitRecognizerError('interrupted');
    expect([...partials, ...levels, ...errors]).toEqual([]);
  });
});

describe('while listening', () => {
  beforeEach(() => recognizer.start());

  const emitResult = event => {
    const listeners = Object.fromEntries(engine.addListener.mock.calls);
    listeners[ENGINE_EVENT.RESULT](event);
  };

  test('drops a repeated partial', () => {
    ['one', 'one', 'one two'].forEach(text => controls.emitHypothesis(text));
    expect(partials.map(([text]) => text)).toEqual(['one', 'one two']);
  });

  test('emits a final that equals the last partial', () => {
    controls.emitHypothesis('one');
    controls.emitHypothesis('one', true);
    expect(partials.at(-1)).toEqual(['one', true]);
  });

  test('emits an empty final that retracts a partial', () => {
    controls.emitHypothesis('the');
    controls.emitHypothesis('', true);
    expect(partials.at(-1)).toEqual(['', true]);
  });

  test('emits a partial that repeats the previous utterance', () => {
    controls.emitHypothesis('again', true);
    controls.emitHypothesis('again');
    expect(partials.at(-1)).toEqual(['again', false]);
  });

  test('emits nothing in silence', () => {
    controls.emitHypothesis('');
    controls.emitHypothesis('', true);
    expect(partials).toEqual([]);
  });

  test('accepts a partial under the key "text"', () => {
    emitResult({ sessionId: 1, json: '{"text": "안녕"}', isFinal: false });
    expect(partials).toEqual([['안녕', false]]);
  });

  test('drops a result of the previous session', async () => {
    await recognizer.start();
    emitResult({ sessionId: 1, json: '{"partial": "stale"}', isFinal: false });
    expect(partials).toEqual([]);
  });

  test('scales the RMS to a level', () => {
    controls.emitAudioLevel(0.001);
    controls.emitAudioLevel(0.5);
    expect(levels).toEqual([0, 1]);
  });

  test('emits only the first error of a session', () => {
    controls.emitRecognizerError('interrupted');
    controls.emitRecognizerError('mic_unavailable');
    expect(errors).toEqual(['interrupted']);
  });

  test('releases the microphone after an error', async () => {
    controls.emitRecognizerError('recognition_failed');
    await flushPromises();
    expect(controls.isMicrophoneOpen()).toBe(false);
  });
});

test('the microphone is open only if the last of any interleaved calls is start', async () => {
  const callArbitrary = fc.record({
    methodName: fc.constantFrom('load', 'start', 'stop'),
    language: fc.constantFrom('en', 'ko'),
    microtaskCount: fc.nat(12),
  });
  const checkCalls = async calls => {
    setUpRecognizer();
    for (const { methodName, language, microtaskCount } of calls) {
      recognizer[methodName]('fast', language);
      for (let index = 0; index < microtaskCount; index++) {
        await Promise.resolve();
      }
    }
    await flushPromises();
    expect(controls.isMicrophoneOpen()).toBe(
      calls.at(-1).methodName === 'start',
    );
  };
  await fc.assert(
    fc.asyncProperty(fc.array(callArbitrary, { minLength: 1 }), checkCalls),
  );
});
