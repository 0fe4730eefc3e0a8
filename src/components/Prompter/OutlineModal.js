import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { SPACING } from '../../theme/Metrics.js';
import { OPTION_ROW_HEIGHT, OptionRow } from '../common/OptionRow.js';
import { SheetModal } from '../common/SheetModal.js';

const ROWS_ABOVE_CURRENT = 2;

// More rows than the tallest sheet shows. A list that cannot scroll must start at its first row.
const MIN_SCROLLABLE_ROWS = 24;

const getItemLayout = (_entries, index) => ({
  index,
  length: OPTION_ROW_HEIGHT,
  offset: index * OPTION_ROW_HEIGHT,
});

/** @param {{ tokenIndex: number, label: string, level: number }[]} props.entries */
export const OutlineModal = ({ entries, currentIndex, onSelect, onClose }) => {
  const { t } = useTranslation();
  const title = t('prompter.outline');

  const renderEntry = ({ item, index }) => (
    <OptionRow
      label={item.label}
      isSelected={index === currentIndex}
      style={{ paddingLeft: SPACING.lg + (item.level - 1) * SPACING.sm }}
      onPress={() => {
        onSelect(item.tokenIndex);
        onClose();
      }}
    />
  );

  return (
    <SheetModal title={title} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={entries}
        renderItem={renderEntry}
        getItemLayout={getItemLayout}
        windowSize={5}
        initialScrollIndex={
          entries.length < MIN_SCROLLABLE_ROWS
            ? 0
            : Math.max(0, currentIndex - ROWS_ABOVE_CURRENT)
        }
      />
    </SheetModal>
  );
};
