import '@expo/metro-runtime';
import './src/configure-arktype';
import { createRealServices } from './src/services/adapters/create-real-services';
import { startApp } from './src/start-app';

startApp(createRealServices());
