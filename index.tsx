import { registerRootComponent } from 'expo';
import './global.css';
import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
