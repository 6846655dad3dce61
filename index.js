import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createStoreBilling } from './src/platform/billing/createStoreBilling';
import { createPhoneServices } from './src/platform/createPhoneServices';

const services = createPhoneServices(createStoreBilling);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
