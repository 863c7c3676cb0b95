import type { DeviceServices } from './types';

let registeredServices: DeviceServices | undefined;

export function registerDeviceServices(services: DeviceServices): void {
  registeredServices = services;
}

export function getDeviceServices(): DeviceServices {
  if (!registeredServices) throw new Error('registerDeviceServices has not been called');
  return registeredServices;
}
