import '@expo/metro-runtime';
import { createRealServices } from './src/services/adapters/create-real-services';
import { startApp } from './src/start-app';

startApp(createRealServices());
