// The entry of `npm run capture:screenshots`: the real screens in a browser, on fake devices.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../App';
import type { AppServices } from '../../services/appServices';
import { FakeBilling } from '../FakeBilling';
import { createFakeDeviceServices } from '../fakes/fakeDeviceServices';
import { createMemoryDatabase } from '../fakes/memoryDatabase';

const fakeDeviceServices = createFakeDeviceServices({ locale: navigator.language });

// Scenarios control the fakes through this global.
Object.assign(window, { fakeDeviceServices });

const services: AppServices = {
  ...fakeDeviceServices,
  apiBaseUrl: window.location.origin,
  database: createMemoryDatabase(),
  createBillingService: (api, client) => new FakeBilling(api, client),
};

registerRootComponent(() => createElement(App, { services }));
