import { DeviceEventEmitter, NativeEventEmitter } from 'react-native';
import { createNativeServices } from '../../src/services/nativeServices.js';
import { createMemoryKeyValueStore } from '../../test/standIns/memoryKeyValueStore.js';

// The preset's mock does not report subscriptions to the native module.
jest.unmock('react-native/Libraries/EventEmitter/NativeEventEmitter');

const createModuleMock = (...methodNames) =>
  Object.fromEntries(
    [...methodNames, 'addListener', 'removeListeners'].map(name => [
      name,
      jest.fn(),
    ]),
  );

let nativeModules;
let services;

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  nativeModules = {
    CuewrenRecognizer: createModuleMock('startListening'),
    CuewrenCallMonitor: createModuleMock(),
    CuewrenContentReader: createModuleMock('readContentBase64'),
  };
  services = createNativeServices({
    nativeModules,
    NativeEventEmitter,
    keyValueStore: createMemoryKeyValueStore(),
  });
});

test('delivers a native result to onPartial', async () => {
  const listener = jest.fn();
  services.recognizer.onPartial(listener);
  await services.recognizer.start();
  const [sessionId] =
    nativeModules.CuewrenRecognizer.startListening.mock.lastCall;
  DeviceEventEmitter.emit('recognitionResult', {
    sessionId,
    json: '{\n  "text" : "今日 は"\n}',
    isFinal: true,
  });
  expect(listener).toHaveBeenCalledWith('今日 は', true);
});

test('delivers a call to onCallStarted', () => {
  const listener = jest.fn();
  services.callMonitor.onCallStarted(listener);
  DeviceEventEmitter.emit('callStarted');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('observes calls only while subscribed', () => {
  const { addListener, removeListeners } = nativeModules.CuewrenCallMonitor;
  expect(addListener).not.toHaveBeenCalled();
  const unsubscribe = services.callMonitor.onCallStarted(jest.fn());
  expect(addListener).toHaveBeenCalledTimes(1);
  unsubscribe();
  expect(removeListeners).toHaveBeenCalledWith(1);
});

test('passes maxBytes to the native reader', async () => {
  const { readContentBase64 } = nativeModules.CuewrenContentReader;
  await services.contentReader.readContentBase64('content://files/1', 512);
  expect(readContentBase64).toHaveBeenCalledWith('content://files/1', 512);
});

test('creates the services without the content reader module, as on iOS', () => {
  delete nativeModules.CuewrenContentReader;
  expect(() =>
    createNativeServices({ nativeModules, NativeEventEmitter }),
  ).not.toThrow();
});
