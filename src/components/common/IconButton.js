import { AppIcon } from './AppIcon.js';
import { Touchable } from './Touchable.js';

export const IconButton = ({ icon, label, color, ...touchableProps }) => (
  <Touchable aria-label={label} {...touchableProps}>
    <AppIcon icon={icon} size="header" color={color} />
  </Touchable>
);
