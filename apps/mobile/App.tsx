import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/crash/CrashBoundary';
import { QuestionDialog } from './components/ui/QuestionDialog';
import { colors } from './constants/theme';
import { ServicesProvider } from './context/ServicesProvider';
import { useReloadOnLanguageChange } from './hooks/ui/useReloadOnLanguageChange';
import { Home } from './screens/Home';
import { StartProblemScreen } from './screens/StartProblemScreen';
import { openFirstServices } from './services/app-services';
import type { Services } from './services/services';

export function App({ openServices = openFirstServices }: { openServices?: () => Promise<Services> }): ReactElement {
  useReloadOnLanguageChange();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider
          open={openServices}
          fallback={(problem, retry) => <StartProblemScreen problem={problem} onRetry={retry} />}
        >
          <CrashBoundary>
            <Home />
          </CrashBoundary>
          <QuestionDialog />
        </ServicesProvider>
        <StatusBar style="light" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.map },
});
