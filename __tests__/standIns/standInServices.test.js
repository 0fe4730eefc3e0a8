import { createStandInServices } from '../../test/standIns/standInServices.js';

const startListening = async () => {
  const { services, controls } = createStandInServices();
  const onPartial = jest.fn();
  services.recognizer.onPartial(onPartial);
  await services.recognizer.load('fast', 'en');
  await services.recognizer.start();
  return { recognizer: services.recognizer, controls, onPartial };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('speakText emits a growing hypothesis and then the final result', async () => {
  const { controls, onPartial } = await startListening();
  controls.speakText('Olá, world!');
  jest.runAllTimers();
  expect(onPartial.mock.calls).toEqual([
    ['olá', false],
    ['olá world', false],
    ['olá world', true],
  ]);
});

test('replayTake emits each event at its recorded time', async () => {
  const { controls, onPartial } = await startListening();
  controls.replayTake({
    events: [
      [100, 'one', 0],
      [900, 'one two', 1],
    ],
  });
  jest.advanceTimersByTime(899);
  expect(onPartial).toHaveBeenLastCalledWith('one', false);
  jest.advanceTimersByTime(1);
  expect(onPartial).toHaveBeenLastCalledWith('one two', true);
});

test('speech does not continue into the next listening session', async () => {
  const { recognizer, controls, onPartial } = await startListening();
  controls.speakText('one two three');
  await recognizer.stop();
  await recognizer.start();
  jest.runAllTimers();
  expect(onPartial).not.toHaveBeenCalled();
});

test('a model load error also applies to a model that is already loaded', async () => {
  const { recognizer, controls } = await startListening();
  controls.setModelLoadError('model_load');
  await recognizer.load('fast', 'en');
  expect(await recognizer.start()).toEqual({ ok: false, code: 'model_load' });
});

test('a storage write failure reaches the import service', async () => {
  const { controls } = createStandInServices();
  controls.setStorageFailure({ writes: true });
  expect(
    await controls.addScript({ name: 'talk.txt', content: 'Hello' }),
  ).toEqual({
    ok: false,
    code: 'storage_write_failed',
  });
});
