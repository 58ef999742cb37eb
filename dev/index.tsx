import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { UiProviders } from '@/components/UiProviders';
import { App } from '@/root';

import { createBrowserPhone, PHONE_READY_EVENT } from './browser-phone/browser-phone';
import { SIMULATOR_PATH } from './simulator/simulator-path';
import { SimulatorPage } from './simulator/SimulatorPage';
import { SystemThemeProvider } from './system-ui/SystemThemeProvider';
import { SystemUi } from './system-ui/SystemUi';

async function startApp(): Promise<void> {
  const phone = await createBrowserPhone(AsyncStorage);
  void phone.engine.start();
  registerRootComponent(() => (
    <>
      <App engine={phone.engine} services={phone.services} />
      <SystemUi phone={phone} />
    </>
  ));
  window.phone = phone;
  window.parent.dispatchEvent(new Event(PHONE_READY_EVENT));
}

function startSimulator(): void {
  registerRootComponent(() => (
    <SystemThemeProvider>
      <UiProviders>
        <SimulatorPage />
      </UiProviders>
    </SystemThemeProvider>
  ));
}

// The simulator page embeds the app in a frame, which loads this entry point again.
if (location.pathname === SIMULATOR_PATH) startSimulator();
else void startApp();
