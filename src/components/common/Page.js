import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.js';

/** Fills the screen with the page colour. */
export const Page = ({ children }) => {
  const styles = useStyles();
  return <View style={styles.page}>{children}</View>;
};

const useStyles = createStylesHook(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
