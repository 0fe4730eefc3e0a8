import { Pressable, Switch } from 'react-native';
import { usePalette } from '../../theme/PaletteContext.js';
import { SettingRow } from './SettingRow.js';

/** The whole row is the touch target; assistive technology reaches the switch itself. */
export const SwitchRow = ({ title, caption, value, onChange }) => {
  const palette = usePalette();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
    >
      <SettingRow title={title} caption={caption}>
        <Switch
          aria-label={title}
          value={value}
          thumbColor={value ? palette.ink : palette.edge}
          activeThumbColor={palette.ink}
          trackColor={{ true: palette.switchTrack, false: palette.rule }}
          ios_backgroundColor={palette.rule}
          onValueChange={onChange}
        />
      </SettingRow>
    </Pressable>
  );
};
