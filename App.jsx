import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastHost } from './src/components/feedback/ToastHost.jsx';
import { RootErrorBoundary } from './src/components/RootErrorBoundary.jsx';
import { ServicesContext } from './src/hooks/useServices.js';
import './src/i18n/index.js';
import { RootNavigator } from './src/navigation/RootNavigator.jsx';
import { createAppRuntime } from './src/services/session/createAppRuntime.js';
import { createThemedStyles, useThemeName } from './src/theme/index.js';

/** `services` holds Firebase and the device adapters; docs/architecture.md lists them. */
export function App({ services }) {
  const styles = useStyles();
  const themeName = useThemeName();
  const [runtime] = useState(() => createAppRuntime(services));
  useEffect(() => runtime.startServices(), [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar
          barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
        />
        <ServicesContext value={runtime.services}>
          <RootErrorBoundary onError={services.crashReporter.reportError}>
            <RootNavigator />
          </RootErrorBoundary>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
