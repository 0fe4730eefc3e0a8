import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { useContentPadding } from '../../components/common/useContentPadding.js';
import { RECOGNIZER_ERROR } from '../../constants/recognizer.js';
import { useErrorReport } from '../../context/ErrorReportContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSettings } from '../../context/SettingsContext.js';
import { useSessionValue } from '../../hooks/useSessionValue.js';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { SPACING } from '../../theme/Metrics.js';

/** Explains why Voice mode stopped, with a button for the fix where there is one. */
export const SessionErrorBanner = ({ playback }) => {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const { settings, updateSettings } = useSettings();
  const { reportFailure } = useErrorReport();
  const styles = useStyles();
  const padding = useContentPadding(SPACING.md);
  const errorCode = useSessionValue(playback, session => session.errorCode);

  const openSystemSettings = () =>
    microphone.openSystemSettings().then(reportFailure);
  const retryWithFastModel = () => {
    updateSettings({ model: 'fast' });
    playback.updateOptions({ model: 'fast' });
    playback.startPlayback();
  };

  const getBannerProps = () => {
    if (errorCode === RECOGNIZER_ERROR.NO_MIC_PERMISSION) {
      return {
        code: errorCode,
        action: {
          label: t('prompter.openSystemSettings'),
          onPress: openSystemSettings,
        },
      };
    }
    if (
      errorCode === RECOGNIZER_ERROR.MODEL_LOAD &&
      settings.model === 'accurate'
    ) {
      return {
        code: 'accurate_model_load',
        action: {
          label: t('prompter.useFastModel'),
          onPress: retryWithFastModel,
        },
      };
    }
    return { code: errorCode };
  };

  return (
    errorCode && (
      <View style={[styles.panel, padding]}>
        <ErrorBanner {...getBannerProps()} />
      </View>
    )
  );
};

const useStyles = createStylesHook(palette => ({
  panel: { paddingVertical: SPACING.xs, backgroundColor: palette.panel },
}));
