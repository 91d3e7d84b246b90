// The entry of `npm run dev`: the real app on a real phone, with FakeBilling handed in.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { readApiUrl } from '../config/environment';
import type { AppServices } from '../services/appServices';
import { openDeviceDatabase } from '../services/database/deviceDatabase';
import { createDeviceServices } from '../services/device/createDeviceServices';
import { FakeBilling } from './FakeBilling';

const services: AppServices = {
  ...createDeviceServices({ bugsnagApiKey: null }),
  apiBaseUrl: readApiUrl(),
  database: openDeviceDatabase(),
  createBillingService: (api, client) => new FakeBilling(api, client),
};

registerRootComponent(() => createElement(App, { services }));
