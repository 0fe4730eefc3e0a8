import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import { ActionButton } from '../common/ActionButton.js';
import { IconButton } from '../common/IconButton.js';

const START_APPEARANCE = {
  voice: { icon: Mic, variant: 'danger' },
  auto: { icon: Play, variant: 'ink' },
};
const PAUSE_APPEARANCE = { icon: Pause, variant: 'ink' };

export const TransportButtons = memo(({ mode, isActive, commands }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <IconButton
        icon={ArrowUpToLine}
        label={t('prompter.restart')}
        style={styles.secondary}
        onPress={commands.seekToStart}
      />
      <IconButton
        icon={Undo}
        label={t('prompter.previousSentence')}
        style={styles.secondary}
        onPress={commands.seekToPreviousSentence}
      />
      <ActionButton
        {...(isActive ? PAUSE_APPEARANCE : START_APPEARANCE[mode])}
        isMain
        label={t(isActive ? 'prompter.pause' : 'prompter.start')}
        style={styles.main}
        onPress={commands.togglePlayback}
      />
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  secondary: {
    width: 52,
    borderRadius: RADIUS.mainAction,
    backgroundColor: palette.well,
  },
  main: { flex: 1 },
}));
