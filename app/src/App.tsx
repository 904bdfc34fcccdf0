import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastLayer, UnderSheets } from '@/components';
import { direction } from '@/i18n';
import { Navigator } from '@/navigation/Navigator';
import { CrashBoundary } from '@/providers/CrashBoundary';
import { StoreProvider } from '@/providers/StoreProvider';
import { colors, fontFiles, paperTheme } from '@/theme';

/** On the web, this is what turns `start` and `end` round. */
const webDirection = { dir: direction };

export function App(): ReactElement {
  const [hasFonts, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  return (
    <GestureHandlerRootView>
      <View style={styles.root} {...webDirection}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <StoreProvider>
            <PaperProvider theme={paperTheme}>
              <UnderSheets>
                <CrashBoundary>{(hasFonts || fontError) && <Navigator />}</CrashBoundary>
              </UnderSheets>
            </PaperProvider>
            <ToastLayer />
          </StoreProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
