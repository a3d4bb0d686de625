import '@expo/metro-runtime';
import '@/services/device/polyfills';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// In a browser, Skia's WebAssembly must be loaded before any module imports Skia.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  }
  return { default: (await import('./DevApp')).DevApp };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
