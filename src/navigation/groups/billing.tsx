import { Stack } from '../stack';

export const billingScreens = <Stack.Group>{null}</Stack.Group>;
