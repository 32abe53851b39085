import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { Root } from '@/Root';
import { createAccountServices } from '@/services/account';
import { createBillingServices } from '@/services/billing';
import { createCaptureServices } from '@/services/capture';
import type { Services } from '@/services/context';
import { createCoreServices } from '@/services/coreServices';
import { createProductServices } from '@/services/products';
import { createShelfServices } from '@/services/shelf';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error("PUBLIC_URL was not set to the API's address when this app was built.");
}

const services: Services = {
  ...createCoreServices(apiUrl),
  ...createAccountServices(),
  ...createBillingServices(),
  ...createCaptureServices(),
  ...createProductServices(),
  ...createShelfServices(),
};

registerRootComponent(() => createElement(Root, { services }));
