import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/app.js';
import LibraryScreen from '../screens/Library/LibraryScreen.js';
import PrompterScreen from '../screens/Prompter/PrompterScreen.js';
import SettingsScreen from '../screens/Settings/SettingsScreen.js';
import { usePalette } from '../theme/PaletteContext.js';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, animation: 'slide_from_right' };

// A drag or pinch on the script must never be taken for the swipe-back gesture.
const PROMPTER_OPTIONS = { gestureEnabled: false };

const RootStack = () => {
  const palette = usePalette();
  return (
    <NavigationContainer theme={palette.isDark ? DarkTheme : DefaultTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.library} component={LibraryScreen} />
        <Stack.Screen
          name={ROUTES.prompter}
          component={PrompterScreen}
          options={PROMPTER_OPTIONS}
        />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
