import type { BackendServices } from './backendServices';
import type { DeviceServices } from './deviceServices';

/** Everything that touches the device or the network. */
export type AppServices = DeviceServices & BackendServices;
