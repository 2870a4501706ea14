export {DeviceProvider, useDevice} from './DeviceProvider';
export type * from './types';
