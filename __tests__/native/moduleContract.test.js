import {
  ENGINE_EVENT,
  RECOGNIZER_ERROR,
} from '../../src/constants/recognizer.js';
import { collectMatches, readText } from '../../test/native/projectFiles.js';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/cuewren';
const OBJC_DIRECTORY = 'ios/CuewrenNative/Modules';
// NativeEventEmitter calls these. On iOS, RCTEventEmitter implements them.
const EMITTER_METHODS = {
  addListener: ['eventName'],
  removeListeners: ['count'],
};

const JAVASCRIPT = readText('src/services/nativeServices.js');

const RECOGNIZER = {
  name: 'CuewrenRecognizer',
  variableName: 'recognizerModule',
  events: Object.values(ENGINE_EVENT).sort(),
  kotlin: readText(KOTLIN_DIRECTORY, 'speech/RecognizerModule.kt'),
  objc: readText(OBJC_DIRECTORY, 'CuewrenRecognizer.mm'),
};
const CALL_MONITOR = {
  name: 'CuewrenCallMonitor',
  variableName: 'callMonitorModule',
  events: collectMatches(JAVASCRIPT, /_EVENT = '(\w+)'/g),
  kotlin: readText(KOTLIN_DIRECTORY, 'CallMonitorModule.kt'),
  objc: readText(OBJC_DIRECTORY, 'CuewrenCallMonitor.mm'),
};
const CONTENT_READER = {
  name: 'CuewrenContentReader',
  variableName: 'contentReaderModule',
  events: [],
  kotlin: readText(KOTLIN_DIRECTORY, 'ContentReaderModule.kt'),
};

/** Returns `{ methodName: parameterNames }`. `methodPattern` captures a name and a parameter list. */
const parseMethods = (source, methodPattern, parameterPattern) =>
  Object.fromEntries(
    [...source.matchAll(methodPattern)].map(([, name, parameters]) => [
      name,
      parameters.match(parameterPattern) ?? [],
    ]),
  );

/** Returns the methods that JavaScript calls, each with the platform's promise parameters appended. */
const getExpectedMethods = ({ variableName }, promiseParameters) => {
  const callPattern = new RegExp(`${variableName}\\.(\\w+)\\(([^)]*)\\)`, 'g');
  const methods = parseMethods(JAVASCRIPT, callPattern, /\w+/g);
  Object.values(methods).forEach(names => names.push(...promiseParameters));
  return methods;
};

describe.each([RECOGNIZER, CALL_MONITOR, CONTENT_READER])(
  '$name in Kotlin',
  nativeModule => {
    const { kotlin, name, events } = nativeModule;

    test('has the name that JavaScript uses', () => {
      expect(kotlin).toContain(`const val NAME = "${name}"`);
      expect(collectMatches(JAVASCRIPT, /(Cuewren\w+)/g)).toContain(name);
    });

    test('is registered in the package', () => {
      const [className] = collectMatches(kotlin, /^class (\w+)/gm);
      const packageSource = readText(KOTLIN_DIRECTORY, 'CuewrenPackage.kt');
      expect(packageSource).toContain(`${className}.NAME -> ${className}(`);
      expect(packageSource).toContain(`createModuleInfo(${className}.NAME`);
    });

    // The pattern requires a block body, because React Native rejects an async method that returns a value.
    test('exports the methods that JavaScript calls', () => {
      const methods = parseMethods(
        kotlin,
        /@ReactMethod\s+fun (\w+)\(([^)]*)\) \{/g,
        /\w+(?=:)/g,
      );
      expect(methods).toEqual({
        ...getExpectedMethods(nativeModule, ['promise']),
        ...(events.length > 0 ? EMITTER_METHODS : {}),
      });
    });

    test('emits the events that JavaScript subscribes to', () => {
      expect(collectMatches(kotlin, /_EVENT = "(\w+)"/g)).toEqual(events);
    });
  },
);

describe.each([RECOGNIZER, CALL_MONITOR])(
  '$name in Objective-C++',
  nativeModule => {
    const { objc, name, events } = nativeModule;

    test('has the name that JavaScript uses', () => {
      expect(objc).toContain(`RCT_EXPORT_MODULE(${name})`);
    });

    test('exports the methods that JavaScript calls', () => {
      const methods = parseMethods(
        objc,
        /RCT_EXPORT_METHOD\(\s*(\w+)([^{]*)/g,
        /(?<=\))\w+/g,
      );
      expect(methods).toEqual(
        getExpectedMethods(nativeModule, ['resolve', 'reject']),
      );
    });

    test('emits the events that JavaScript subscribes to', () => {
      expect(collectMatches(objc, /Event = @"(\w+)"/g)).toEqual(events);
    });
  },
);

describe('the recognizer', () => {
  const errorCodes = Object.values(RECOGNIZER_ERROR).sort();
  const eventFields = ['code', 'isFinal', 'json', 'rms', 'sessionId'];

  test('has the same error codes in Kotlin', () => {
    const source = readText(KOTLIN_DIRECTORY, 'speech/engine/SpeechError.kt');
    expect(collectMatches(source, /\("(\w+)"\)/g)).toEqual(errorCodes);
  });

  test('has the same error codes in Objective-C++, which unpacks no model', () => {
    expect(collectMatches(RECOGNIZER.objc, /Code = @"(\w+)"/g)).toEqual(
      errorCodes.filter(code => code !== RECOGNIZER_ERROR.STORAGE_FULL),
    );
  });

  test('has the same event fields on both platforms', () => {
    expect(collectMatches(RECOGNIZER.kotlin, /"(\w+)" to /g)).toEqual(
      eventFields,
    );
    expect(collectMatches(RECOGNIZER.objc, /@"(\w+)" : /g)).toEqual(
      eventFields,
    );
  });
});

test('both platforms start the component that index.js registers', () => {
  const { name } = JSON.parse(readText('app.json'));
  expect(readText(KOTLIN_DIRECTORY, 'MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
  expect(readText('ios/Cuewren/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName = "${name}"`,
  );
});
