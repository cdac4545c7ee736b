import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/components/CrashGuard';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppState } from '@/hooks/useAppState';
import { useLanguage } from '@/hooks/useLanguage';
import { i18nReady } from '@/locales/i18n';
import { AppNavigator } from '@/navigation/AppNavigator';
import { phaseOf } from '@/navigation/phase';
import { StartingScreen } from '@/screens/StartingScreen';
import { colors, sizes } from '@/theme';
import { fontFiles } from '@/theme/font-files';

void preventAutoHideAsync();

export default function App() {
  const phase = useAppState(phaseOf);
  const sessionKnown = useAppState((state) => state.session.status !== 'loading');
  const { language } = useLanguage();
  const [languageKnown, setLanguageKnown] = useState(false);
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles);
  const ready = sessionKnown && languageKnown && (fontsLoaded || fontsFailed !== null);

  useEffect(() => void i18nReady.then(() => setLanguageKnown(true)), []);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <View role="main" style={styles.page}>
          <CrashGuard>{phase ? <AppNavigator phase={phase} /> : <StartingScreen />}</CrashGuard>
        </View>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.fill },
  page: { flex: 1, width: '100%', maxWidth: sizes.page, alignSelf: 'center', backgroundColor: colors.page },
});
