import {useNavigation} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type {StackRoutes} from './types';

export const Stack = createNativeStackNavigator<StackRoutes>();

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
