import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/Metrics.js';
import { AppText } from '../common/AppText.js';
import { useAnnouncement } from '../common/useAnnouncement.js';
import { LevelMeter } from './LevelMeter.js';
import { MicrophoneIndicator } from './MicrophoneIndicator.js';

const getStatusKey = (state, errorCode) => {
  if (errorCode === 'no_mic_permission') {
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
