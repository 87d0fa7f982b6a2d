import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from '@/contexts/AppearanceProvider';
import { AppServicesContext } from '@/contexts/ServicesContext';
import { AppRoot } from '@/navigation/AppRoot';
import { createAppServices } from '@/stores/appServices';

/** `adapters` are the device capabilities, which the entry point hands in. */
export function App({ adapters, apiUrl }) {
  const [services] = useState(() => createAppServices({ adapters, apiUrl }));
  return (
    <AppServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <AppRoot />
        </AppearanceProvider>
      </SafeAreaProvider>
    </AppServicesContext>
  );
}
