import '@expo/metro-runtime';
import { startApp } from '../../apps/app/src/start-app';
import { createDemoServices } from './create-demo-services';

startApp(createDemoServices());
