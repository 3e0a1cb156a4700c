import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './device/createDeviceServices';

const services = createDeviceServices();

// Removes exports and imported copies that an earlier process left behind.
void services.files.deleteCachedFiles();

registerRootComponent(() => createElement(App, { services }));
