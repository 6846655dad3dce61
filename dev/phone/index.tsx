import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createPhoneServices } from '../../src/platform/createPhoneServices';
import { createScriptedBilling } from '../billing/createScriptedBilling';

const services = createPhoneServices(createScriptedBilling);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
