/**
 * Reports the events that pause playback: a phone call, and the app leaving the screen.
 * @param {object} dependencies.appState React Native's AppState.
 */
export const createInterruptionService = ({ appState, callMonitor }) => ({
  onInterruption: listener => {
    // iOS reports 'inactive' for Control Centre and system alerts, while the script is still visible.
    const subscription = appState.addEventListener('change', state => {
      if (state === 'background') {
        listener();
      }
    });
    const unsubscribeCalls = callMonitor.onCallStarted(listener);
    return () => {
      subscription.remove();
      unsubscribeCalls();
    };
  },

  /** Resolves once the app is in the foreground. */
  waitUntilActive: () =>
    new Promise(resolve => {
      if (!['background', 'inactive'].includes(appState.currentState)) {
        resolve();
        return;
      }
      const subscription = appState.addEventListener('change', state => {
        if (state === 'active') {
          subscription.remove();
          resolve();
        }
      });
    }),
});
