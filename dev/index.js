/** The browser entry point: the real App, with stand-ins for what a browser lacks. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, AppState } from 'react-native';
import App from '../App.js';
import { name as appName } from '../app.json';
import { createStandInServices } from '../test/standIns/standInServices.js';
import { pickBrowserFile } from './browser/filePicker.js';
import { loadFonts } from './browser/fonts.js';
import { forwardKeyEvents } from './browser/keyEvents.js';
import { simulateAudioLevel } from './reader/audioLevel.js';
import { createSimulatedReader } from './reader/simulatedReader.js';
import { addVoskToEngine } from './vosk/combinedEngine.js';
import { fetchInstalledModels } from './vosk/installedModels.js';

const STAND_IN_MODEL_LOAD_MS = 1000;

const startApp = async () => {
  const [installedModels] = await Promise.all([
    fetchInstalledModels(),
    loadFonts(),
  ]);

  const { services, controls } = createStandInServices({
    keyValueStore: createAsyncStorage('cuewren'),
    preferredLanguages: navigator.languages.map(tag => tag.split('-')[0]),
    modelLoadMs: STAND_IN_MODEL_LOAD_MS,
    pickFile: pickBrowserFile,
    readClipboardText: () => navigator.clipboard.readText(),
    wrapEngine: engine => addVoskToEngine(engine, installedModels),
  });
  const isVoskInUse = () =>
    installedModels.some(model => model.name === controls.getLoadedModelName());
  const reader = createSimulatedReader({ controls, isVoskInUse });

  simulateAudioLevel({
    recognizer: services.recognizer,
    controls,
    isVoskInUse,
  });
  forwardKeyEvents(controls.pressKey);
  AppState.addEventListener('change', controls.setAppState);

  window.cuewrenDev = {
    ...controls,
    ...reader.controls,
    installedModels,
    isVoskInUse,
  };
  // The control panel and the tests set up the stand-ins here, before the first render.
  window.parent.dispatchEvent(
    new CustomEvent('cuewrendevready', { detail: window.cuewrenDev }),
  );

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {
      services: {
        ...services,
        scriptStorage: reader.observeScriptStorage(services.scriptStorage),
      },
    },
  });
};

startApp();
