import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECOGNIZER_ERROR } from '../../constants/recognizer.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/Metrics.js';
import { AppText } from '../common/AppText.js';
import { useAnnouncement } from '../common/useAnnouncement.js';
import { LevelMeter } from './LevelMeter.js';
import { MicrophoneIndicator } from './MicrophoneIndicator.js';

const getStatusKey = (state, errorCode) => {
  if (errorCode === RECOGNIZER_ERROR.NO_MIC_PERMISSION) {
    return 'noPermission';
  }
  return state === 'idle' || state === 'error' ? 'paused' : state;
};

export const VoiceStatus = ({ state, errorCode, speechWarning, level }) => {
  const { t } = useTranslation();
  const status = t(`prompter.status.${getStatusKey(state, errorCode)}`);
  const warning = speechWarning && t(`prompter.status.${speechWarning}`);
  useAnnouncement(warning ?? status);

  return (
    <View style={styles.row}>
      <MicrophoneIndicator isLive={state === 'listening'} />
      <View testID="voice-status" role="status" style={styles.labels}>
        <AppText variant="rowTitle">{status}</AppText>
        {warning && (
          <AppText variant="label" color="caution">
            {warning}
          </AppText>
        )}
      </View>
      <LevelMeter level={level} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  labels: { flex: 1 },
});
