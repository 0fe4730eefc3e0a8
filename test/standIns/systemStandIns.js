/** Stand-ins for the device libraries that the factories in src/services take as arguments. */
import { createEmitter } from '../../src/utils/emitter.js';

const createAddEventListener = emitter => (_eventName, listener) => ({
  remove: emitter.subscribe(listener),
});

/** Stands in for React Native's AppState. */
export const createAppStateStandIn = () => {
  const changes = createEmitter();
  const appState = {
    currentState: 'active',
    addEventListener: createAddEventListener(changes),
    /** @param {'active'|'inactive'|'background'} state */
    setState: state => {
      appState.currentState = state;
      changes.emit(state);
    },
  };
  return appState;
};

/** Stands in for React Native's Linking. */
export const createLinkingStandIn = () => {
  const urlEvents = createEmitter();
  let launchUrl = null;
  let hasLaunched = false;
  return {
    addEventListener: createAddEventListener(urlEvents),
    getInitialURL: async () => {
      hasLaunched = true;
      return launchUrl;
    },
    /** Delivers `url` as a cold start until the app has asked for its launch URL. */
    deliverUrl: url => {
      if (hasLaunched) {
        urlEvents.emit({ url });
      } else {
        launchUrl = url;
      }
    },
  };
};

/** Stands in for react-native-permissions on Android. */
export const createPermissionsStandIn = appState => {
  const RESULTS = { GRANTED: 'granted', DENIED: 'denied' };
  let isGranted = true;
  let requestCount = 0;
  let settingsOpenCount = 0;

  // Android reports the app as being in the background while the permission dialog is open.
  const showDialog = async () => {
    appState.setState('background');
    await Promise.resolve();
    appState.setState('active');
  };

  return {
    PERMISSIONS: {
      ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' },
    },
    RESULTS,
    request: async () => {
      requestCount += 1;
      if (requestCount === 1) {
        await showDialog();
      }
      return isGranted ? RESULTS.GRANTED : RESULTS.DENIED;
    },
    openSettings: async () => {
      settingsOpenCount += 1;
    },
    setGranted: value => {
      isGranted = value;
    },
    getRequestCount: () => requestCount,
    getSettingsOpenCount: () => settingsOpenCount,
  };
};

/** Stands in for expo-keep-awake. */
export const createWakeLockStandIn = () => {
  const activeTags = new Set();
  return {
    activateKeepAwakeAsync: async tag => {
      activeTags.add(tag);
    },
    deactivateKeepAwake: async tag => {
      activeTags.delete(tag);
    },
    isHeld: () => activeTags.size > 0,
  };
};
