import { createContext, useContext } from 'react';

import type { AccountServices } from './account';
import type { BillingServices } from './billing';
import type { CaptureServices } from './capture';
import type { CropPhoto } from './cropPhoto';
import type { FileStore } from './fileStore';
import type { PhotoPicker } from './photoPicker';
import type { ProductServices } from './products';
import type { ResponseStore } from './responseStore';
import type { ShelfServices } from './shelf';
import type { TokenStore } from './tokenStore';

export interface CoreServices {
  apiUrl: string;
  tokenStore: TokenStore;
  fileStore: FileStore;
  responseStore: ResponseStore;
  photoPicker: PhotoPicker;
  cropPhoto: CropPhoto;
  openSystemSettings: () => Promise<void>;
}

/** The implementations that an entry point hands to `Root`. */
export type Services = CoreServices &
  AccountServices &
  BillingServices &
  CaptureServices &
  ProductServices &
  ShelfServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
