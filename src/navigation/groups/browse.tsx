import { Stack } from '../stack';

export const browseScreens = <Stack.Group>{null}</Stack.Group>;
