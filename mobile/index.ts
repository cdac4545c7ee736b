// First: Android delivers a waiting fix as the bundle loads, and unregisters a task that is not yet defined.
import './platform/location-source';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { ServicesProvider } from './contexts/ServicesContext';
import { device } from './platform/device';
import { createServices } from './services/create-services';

const services = createServices(device);

registerRootComponent(() => createElement(ServicesProvider, { services }, createElement(App)));
