import List from 'lucide-react-native/icons/list';
import Moon from 'lucide-react-native/icons/moon';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { SegmentedControl } from '../../components/common/SegmentedControl.js';
import { SelectButton } from '../../components/common/SelectButton.js';
import { FontSizeButtons } from '../../components/Prompter/FontSizeButtons.js';
import { NATIVE_LANGUAGE_NAMES } from '../../constants/languages.js';
import { PLAYBACK_MODES } from '../../constants/playback.js';
import { useSettings } from '../../context/SettingsContext.js';
import { useSessionValue } from '../../hooks/useSessionValue.js';
import { BREAKPOINT, SPACING } from '../../theme/Metrics.js';
import { usePalette } from '../../theme/PaletteContext.js';

export const TopBar = ({ prompter, onBack, onOpenSheet }) => {
  const { script, playback, language, geometry, saveFontSize } = prompter;
  const { t } = useTranslation();
  const { isDark } = usePalette();
  const { updateSettings } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const mode = useSessionValue(playback, session => session.mode);
  const isSingleRow = width >= BREAKPOINT.wide;
  const isNarrow = width / fontScale < BREAKPOINT.narrow;

  const readingControls = (
    <View style={[styles.controls, !isSingleRow && styles.secondRow]}>
      <SegmentedControl
        label={t('prompter.mode')}
        options={PLAYBACK_MODES}
        value={mode}
        formatOption={option => t(`prompter.${option}`)}
        onChange={playback.setMode}
      />
      <SelectButton
        label={t('prompter.readingLanguage')}
        valueLabel={NATIVE_LANGUAGE_NAMES[language]}
        shortValueLabel={isNarrow ? language.toUpperCase() : undefined}
        onPress={() => onOpenSheet('language')}
      />
      <View style={styles.fontSize}>
        <FontSizeButtons fontSize={geometry.fontSize} onChange={saveFontSize} />
      </View>
    </View>
  );

  const actions = (
    <>
      {isSingleRow && readingControls}
      <IconButton
        icon={List}
        label={t('prompter.outline')}
        onPress={() => onOpenSheet('outline')}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={t('settings.sections.display')}
        onPress={() => onOpenSheet('display')}
      />
      <IconButton
        icon={isDark ? Sun : Moon}
        label={t(isDark ? 'prompter.useLightTheme' : 'prompter.useDarkTheme')}
        onPress={() => updateSettings({ theme: isDark ? 'light' : 'dark' })}
      />
    </>
  );

  return (
    <ScreenHeader title={script.title} actions={actions} onBack={onBack}>
      {!isSingleRow && readingControls}
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  secondRow: { paddingLeft: SPACING.xs, paddingBottom: SPACING.xs },
  fontSize: { flexDirection: 'row', marginLeft: 'auto' },
});
