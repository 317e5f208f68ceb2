import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeServices } from './src/api/native/createNativeServices';
import { TaskQueue } from './src/api/TaskQueue';
import { App } from './src/App';
import { reconcileInBackground } from './src/store/reminder/reconcileInBackground';

const services = createNativeServices();
// Shared with the background handler, which can run while the app is saving.
const queue = new TaskQueue();

function Root() {
  return <App services={services} queue={queue} />;
}

services.notifier.setBackgroundHandler(() => reconcileInBackground(services, queue));
AppRegistry.registerComponent(appName, () => Root);
