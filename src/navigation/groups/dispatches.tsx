import { Stack } from '../stack';

export const dispatchesScreens = <Stack.Group>{null}</Stack.Group>;
