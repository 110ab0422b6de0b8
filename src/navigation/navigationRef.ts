import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParams } from './types';

/** Navigates from outside a screen, for example when an alert is opened. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
