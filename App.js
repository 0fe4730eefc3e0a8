import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary.js';
import { AppearanceProvider } from './src/context/AppearanceProvider.js';
import { DialogProvider } from './src/context/DialogContext.js';
import { ErrorReportProvider } from './src/context/ErrorReportContext.js';
import { ServicesProvider } from './src/context/ServicesContext.js';
import { SettingsProvider } from './src/context/SettingsContext.js';
import RootStack from './src/navigation/RootStack.js';

/** @param {object} props.services Every device capability; index.js builds the real ones. */
const App = ({ services }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <ServicesProvider services={services}>
        <ErrorReportProvider>
          <SettingsProvider>
            <AppearanceProvider>
              <ErrorBoundary>
                <DialogProvider>
                  <RootStack />
                </DialogProvider>
              </ErrorBoundary>
            </AppearanceProvider>
          </SettingsProvider>
        </ErrorReportProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
