import { Stack } from '../stack';

export const requestsScreens = <Stack.Group>{null}</Stack.Group>;
