import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';

// Only the selected module is evaluated, because each throws on import on the other platform.
const { setUpServices } =
  Platform.OS === 'web' ? require('./browser/setUpServices') : require('./phone/setUpServices');

const services = setUpServices();

registerRootComponent(() => <App services={services} />);
