import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { AppNavigation } from './src/components/navigation/AppNavigation';
import { AppProviders } from './src/components/navigation/AppProviders';
import { realSurroundings, whenShown } from './src/utils/platform/device';
import { createAppStore } from './src/utils/store/createAppStore';
import { FONTS } from './src/utils/theme/theme';

export function App(): ReactElement | null {
  const [app] = useState(() => createAppStore(realSurroundings()));
  useEffect(() => {
    void whenShown().then(app.start);
    return app.stop;
  }, [app]);

  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: SourceSans3_400Regular,
    [FONTS.semibold]: SourceSans3_600SemiBold,
    ...Ionicons.font,
  });
  if (!fontsLoaded && !fontError) return null;
  return (
    <AppProviders store={app.store}>
      <AppNavigation />
    </AppProviders>
  );
}
