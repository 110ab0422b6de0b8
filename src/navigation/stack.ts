import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParams } from './types';

export const Stack = createNativeStackNavigator<RootStackParams>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // Types `useNavigation()` without a type argument.
  interface RootNavigator extends RootStack {}
}
