import { registerRootComponent } from 'expo';
import App from './App';
import { createSocket } from './src/api/socket';
import { serverUrl } from './src/device/serverUrl';
import { createBackendNotifier } from './src/notifications/backendNotifier';

const services = {
  http: { baseURL: serverUrl },
  createSocket: (token) => createSocket(serverUrl, token),
  createNotifier: createBackendNotifier,
};

registerRootComponent(() => <App services={services} />);
