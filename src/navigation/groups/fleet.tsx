import { Stack } from '../stack';

export const fleetScreens = <Stack.Group>{null}</Stack.Group>;
