import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '@/root';

import { createBrowserPhone } from './browser-phone/browser-phone';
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
  window.dispatchEvent(new Event('phoneready'));
}

void startApp();
