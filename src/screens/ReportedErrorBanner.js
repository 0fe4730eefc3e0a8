import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../components/common/ErrorBanner.js';
import { useContentPadding } from '../components/common/useContentPadding.js';
import { useErrorReport } from '../context/ErrorReportContext.js';
import { SPACING } from '../theme/Metrics.js';

/** Shows the most recently reported failure, on whichever screen is open. */
export const ReportedErrorBanner = () => {
  const { errorCode, clearError } = useErrorReport();
  const padding = useContentPadding(SPACING.md);
  if (!errorCode) {
    return null;
  }
  return (
    <View style={[styles.container, padding]}>
      <ErrorBanner code={errorCode} onDismiss={clearError} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
});
