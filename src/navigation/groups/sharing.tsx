import { Stack } from '../stack';

export const sharingScreens = <Stack.Group>{null}</Stack.Group>;
