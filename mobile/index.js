import { registerApp } from './src/registerApp.jsx';
import { createDeviceServices } from './src/services/createDeviceServices.js';

registerApp(() => createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL }));
