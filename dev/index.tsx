import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/Root';
import type { Services } from '@/services/context';
import { createCoreServices } from '@/services/coreServices';

import { createDevAccountServices } from './account';
import { AccountTools } from './account/AccountTools';
import { DEV_API_URL } from './apiUrl';
import { createDevBillingServices } from './billing';
import { BillingTools } from './billing/BillingTools';
import { browserServices } from './browser';
import { createDevCaptureServices } from './capture';
import { createDevProductServices } from './products';
import { createDevShelfServices } from './shelf';
import { ShelfSeeder } from './shelf/ShelfSeeder';

const services: Services = {
  ...createCoreServices(DEV_API_URL),
  ...(Platform.OS === 'web' && browserServices),
  ...createDevAccountServices(),
  ...createDevBillingServices(),
  ...createDevCaptureServices(),
  ...createDevProductServices(),
  ...createDevShelfServices(),
};

registerRootComponent(() => (
  <Root services={services}>
    <AccountTools />
    <BillingTools />
    <ShelfSeeder />
  </Root>
));
