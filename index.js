// Provides crypto.getRandomValues, so it must load before uuid.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { isKnownType, pick } from '@react-native-documents/picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useKeyEventListener } from 'expo-key-event';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import {
  Appearance,
  AppRegistry,
  AppState,
  Linking,
  NativeEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { FileSystem } from 'react-native-file-access';
import permissions from 'react-native-permissions';
import { v4 as generateId } from 'uuid';
import App from './App.js';
import { name as appName } from './app.json';
import { createIncomingFileService } from './src/services/incomingFileService.js';
import { createInterruptionService } from './src/services/interruptionService.js';
import { createFileSource } from './src/services/fileSource.js';
import { createKeepAwakeService } from './src/services/keepAwakeService.js';
import { createLibraryServices } from './src/services/libraryServices.js';
import { createMicrophoneService } from './src/services/microphoneService.js';
import { createNativeServices } from './src/services/nativeServices.js';

// Every user's scripts are stored under this name, so it must never change.
const keyValueStore = createAsyncStorage('cuewren');

const { recognizer, callMonitor, contentReader } = createNativeServices({
  nativeModules: NativeModules,
  NativeEventEmitter,
  keyValueStore,
});

const sharedServices = {
  ...createLibraryServices({
    keyValueStore,
    generateId,
    fileSource: createFileSource({
      documentPicker: { pick, isKnownType },
      fileSystem: FileSystem,
      contentReader,
      platform: Platform,
    }),
    readClipboardText: () => Clipboard.getString(),
  }),
  recognizer,
  microphone: createMicrophoneService({ permissions, platform: Platform.OS }),
  keepAwake: createKeepAwakeService({
    activateKeepAwakeAsync,
    deactivateKeepAwake,
  }),
  interruptions: createInterruptionService({ appState: AppState, callMonitor }),
  systemAppearance: Appearance,
  keyboard: { useKeyEventListener },
  locale: {
    getPreferredLanguages: () =>
      getLocales().map(({ languageCode }) => languageCode),
  },
};

const Root = () => {
  // On Android the JavaScript runtime outlives the activity, and each new activity
  // mounts a new root with its own launch URI.
  const [services] = useState(() => ({
    ...sharedServices,
    incomingFiles: createIncomingFileService({ linking: Linking }),
  }));
  return <App services={services} />;
};

AppRegistry.registerComponent(appName, () => Root);
