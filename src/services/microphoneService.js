import { RECOGNIZER_ERROR } from '../constants/recognizer.js';
import { createFailure, createSuccess } from '../utils/result.js';

/**
 * @param {object} dependencies.permissions The react-native-permissions module.
 * @param {'android' | 'ios'} dependencies.platform
 */
export const createMicrophoneService = ({ permissions, platform }) => {
  const { PERMISSIONS, RESULTS } = permissions;
  const permission =
    platform === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO;

  return {
    /** Shows the system dialog if the user has not decided yet. Fails with `no_mic_permission`. */
    requestPermission: () =>
      permissions.request(permission).then(
        status =>
          status === RESULTS.GRANTED
            ? createSuccess()
            : createFailure(RECOGNIZER_ERROR.NO_MIC_PERMISSION),
        () => createFailure(RECOGNIZER_ERROR.MIC_UNAVAILABLE),
      ),

    openSystemSettings: () =>
      permissions
        .openSettings('application')
        .then(createSuccess, () => createFailure('system_settings_failed')),
  };
};
