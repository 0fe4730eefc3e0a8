import { SegmentedControl } from '../common/SegmentedControl.js';
import { SettingRow } from './SettingRow.js';

export const SegmentedRow = ({ title, ...controlProps }) => (
  <SettingRow title={title} isStacked={controlProps.options.length > 2}>
    <SegmentedControl label={title} {...controlProps} />
  </SettingRow>
);
