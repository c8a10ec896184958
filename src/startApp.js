import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from '../App.js';

export function startApp(services) {
  preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
