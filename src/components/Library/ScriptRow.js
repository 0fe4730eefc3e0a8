import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { RADIUS, SPACING } from '../../theme/Metrics.js';
import {
  computeReadingSeconds,
  formatApproximateDuration,
  formatOpenedAt,
} from '../../utils/time.js';
import { AppIcon } from '../common/AppIcon.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { Touchable } from '../common/Touchable.js';
import { SwipeActions } from './SwipeActions.js';

const TILE_SIZE = 38;

/** One script in the Library. Each callback receives `summary`. */
export const ScriptRow = memo(
  ({ summary, speedWpm, onOpen, onShowMenu, onRename, onDelete }) => {
    const { t, i18n } = useTranslation();
    const styles = useStyles();
    const swipeable = useRef(null);
    const [isSwiped, setIsSwiped] = useState(false);

    const runSwipeAction = action => {
      swipeable.current.close();
      action(summary);
    };
    // The touch that swipes the row must not also count as a press on it.
    const runUnlessSwiped = action => {
      if (!isSwiped) {
        action(summary);
      }
    };
    const renderActions = () => (
      <SwipeActions
        isVisible={isSwiped}
        onRename={() => runSwipeAction(onRename)}
        onDelete={() => runSwipeAction(onDelete)}
      />
    );

    const details = [
      t(`languages.${summary.detectedLanguage ?? 'unknown'}`),
      t('library.wordCount', { count: summary.wordCount }),
      formatApproximateDuration(
        computeReadingSeconds(summary.wordCount, speedWpm),
        t,
      ),
    ].join(' · ');
    const openedAt = t('library.openedAt', {
      date: formatOpenedAt(summary.lastOpenedAt, i18n.language),
    });

    return (
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        containerStyle={styles.card}
        childrenContainerStyle={styles.row}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <Touchable
          testID="script-row"
          aria-label={`${summary.title}, ${details}, ${openedAt}`}
          style={styles.summary}
          onPress={() => runUnlessSwiped(onOpen)}
          onLongPress={() => runUnlessSwiped(onShowMenu)}
        >
          <View style={styles.tile}>
            <AppIcon icon={FileText} size="tile" />
          </View>
          <View style={styles.labels}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {summary.title}
            </AppText>
            <AppText variant="caption" color="muted">
              {details}
            </AppText>
            <AppText variant="caption" color="muted">
              {openedAt}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          color="muted"
          label={t('library.moreActions', { title: summary.title })}
          onPress={() => runUnlessSwiped(onShowMenu)}
        />
      </Swipeable>
    );
  },
);

const useStyles = createStylesHook(palette => ({
  card: {
    marginBottom: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', backgroundColor: palette.panel },
  summary: { flex: 1, gap: SPACING.sm, padding: SPACING.row, paddingRight: 0 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: palette.page,
  },
  labels: { flex: 1, gap: 2 },
}));
