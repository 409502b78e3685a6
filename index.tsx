import './global.css';

import { registerRootComponent } from 'expo';

import { createProductionServices } from '@/services/createProductionServices';

import { AppRoot } from './AppRoot';

const services = createProductionServices();

registerRootComponent(() => <AppRoot services={services} />);
