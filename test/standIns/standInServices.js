import { v4 as generateUuid } from 'uuid';
import { RECOGNIZER_ERROR } from '../../src/constants/recognizer.js';
import { createIncomingFileService } from '../../src/services/incomingFileService.js';
import { createInterruptionService } from '../../src/services/interruptionService.js';
import { createKeepAwakeService } from '../../src/services/keepAwakeService.js';
import { createLibraryServices } from '../../src/services/libraryServices.js';
import { createMicrophoneService } from '../../src/services/microphoneService.js';
import { createRecognizer } from '../../src/services/recognizer.js';
import { createEmitter } from '../../src/utils/emitter.js';
import { createKeyboardStandIn } from './keyboardStandIn.js';
import { createMemoryFileSource } from './memoryFileSource.js';
import { createMemoryKeyValueStore } from './memoryKeyValueStore.js';
import { createScriptedEngine } from './scriptedEngine.js';
import { createSpeechPlayer } from './speechPlayer.js';
import { createStorageOutage } from './storageOutage.js';
import {
  createAppStateStandIn,
  createLinkingStandIn,
  createPermissionsStandIn,
  createWakeLockStandIn,
} from './systemStandIns.js';

/**
 * Builds the `services` prop of App from the real service factories over stand-in devices, and
 * the `controls` that operate those devices. docs/development.md lists the controls.
 * @param {object} [options.keyValueStore] Pass the same store again to simulate a relaunch.
 * @param {Function} [options.pickFile] Replaces the picker that `queuePickedFile` feeds.
 * @param {Function} [options.readClipboardText] Is read unless `setClipboardText` was called.
 * @param {Function} [options.wrapEngine] Maps the scripted engine to the Recognizer's engine.
 */
export const createStandInServices = ({
  keyValueStore = createMemoryKeyValueStore(),
  preferredLanguages = ['en'],
  modelLoadMs = 0,
  pickFile,
  readClipboardText = async () => '',
  wrapEngine = engine => engine,
} = {}) => {
  const { store, setStorageFailure } = createStorageOutage(keyValueStore);
  const { engine, controls: engineControls } = createScriptedEngine({
    modelLoadMs,
  });
  const fileSource = createMemoryFileSource();
  const appState = createAppStateStandIn();
  const permissions = createPermissionsStandIn(appState);
  const linking = createLinkingStandIn();
  const wakeLock = createWakeLockStandIn();
  const { useKeyEventListener, pressKey } = createKeyboardStandIn();
  const calls = createEmitter();
  let clipboardText = null;
  let systemColorScheme = null;

  const services = {
    ...createLibraryServices({
      keyValueStore: store,
      generateId: generateUuid,
      fileSource: {
        pickFile: pickFile ?? fileSource.pickFile,
        openUri: fileSource.openUri,
      },
      readClipboardText: async () => clipboardText ?? readClipboardText(),
    }),
    recognizer: createRecognizer({
      engine: wrapEngine(engine),
      keyValueStore: store,
    }),
    microphone: createMicrophoneService({ permissions, platform: 'android' }),
    keepAwake: createKeepAwakeService(wakeLock),
    interruptions: createInterruptionService({
      appState,
      callMonitor: { onCallStarted: calls.subscribe },
    }),
    keyboard: { useKeyEventListener },
    incomingFiles: createIncomingFileService({ linking }),
    systemAppearance: {
      setColorScheme: scheme => {
        systemColorScheme = scheme;
      },
    },
    locale: { getPreferredLanguages: () => preferredLanguages },
  };

  const registerFile = file => {
    const uri = `content://stand-in/${generateUuid()}`;
    fileSource.addFileAtUri(uri, file);
    return uri;
  };

  /** Imports `file` without the UI, and resolves to the result of the import. */
  const addScript = async file => {
    const { importService } = services;
    const draft = await importService.readFileAtUri(registerFile(file));
    return draft.ok
      ? importService.saveDraft(draft.value, { fallbackLanguage: 'en' })
      : draft;
  };

  const controls = {
    ...engineControls,
    ...createSpeechPlayer(engineControls),
    addScript,
    queuePickedFile: fileSource.queuePickedFile,
    openIncomingFile: file => linking.deliverUrl(registerFile(file)),
    setClipboardText: text => {
      clipboardText = text;
    },
    setStorageFailure,
    setMicrophonePermission: permissions.setGranted,
    getPermissionRequestCount: permissions.getRequestCount,
    getSystemSettingsOpenCount: permissions.getSettingsOpenCount,
    setAppState: appState.setState,
    simulateCall: () => {
      engineControls.emitRecognizerError(RECOGNIZER_ERROR.INTERRUPTED);
      calls.emit();
    },
    pressKey,
    isScreenKeptAwake: wakeLock.isHeld,
    getSystemColorScheme: () => systemColorScheme,
  };

  return { services, controls };
};
