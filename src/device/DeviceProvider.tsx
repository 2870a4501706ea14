import {createContext, useContext, type ReactNode} from 'react';
import type {DeviceServices} from './types';

const DeviceContext = createContext<DeviceServices | null>(null);

interface DeviceProviderProps {
  device: DeviceServices;
  children: ReactNode;
}

export function DeviceProvider({device, children}: DeviceProviderProps) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice must be called inside a DeviceProvider.');
  }
  return device;
}
