import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { readApiUrl, readBugsnagApiKey } from './config/environment';
import type { AppServices } from './services/appServices';
import { createInvoiceBillingService } from './services/billing/invoiceBillingService';
import { openDeviceDatabase } from './services/database/deviceDatabase';
import { createDeviceServices } from './services/device/createDeviceServices';

const deviceServices = createDeviceServices({ bugsnagApiKey: readBugsnagApiKey() });

const services: AppServices = {
  ...deviceServices,
  apiBaseUrl: readApiUrl(),
  database: openDeviceDatabase(),
  createBillingService: (api) => createInvoiceBillingService(api, deviceServices.linking),
};

registerRootComponent(() => createElement(App, { services }));
