import './sources/theme/unistyles';

import { registerRootComponent } from 'expo';

import { createApp } from './sources/app/App';
import { createDeviceServices } from './sources/services/deviceServices';

registerRootComponent(createApp(createDeviceServices()));
