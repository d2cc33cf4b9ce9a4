import { registerRootComponent } from 'expo';
import { createNativeServices } from '@/services/native/native-services';
import { startApp } from '@/start-app';

registerRootComponent(startApp(createNativeServices()));
