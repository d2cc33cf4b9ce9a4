import './preview/phone-behaviour';
import '@expo/metro-runtime';
import { startApp } from '@/start-app';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { PhoneFrame } from './preview/phone-frame';
import { PreviewControls } from './preview/preview-controls';
import { createPreviewServices } from './preview/preview-services';
import { SharedClock } from './preview/shared-clock';

const MAX_PHONE_WIDTH = 600;

async function startPreview(): Promise<void> {
  const clock = new SharedClock();
  await clock.readFromBackend();
  const services = createPreviewServices(clock);
  const App = startApp(services);
  window.preview = new PreviewControls(services);
  registerRootComponent(() => (
    <View style={{ flex: 1 }} {...{ dir: 'rtl' }}>
      <App />
    </View>
  ));
}

if (window.innerWidth > MAX_PHONE_WIDTH) registerRootComponent(PhoneFrame);
else void startPreview();
