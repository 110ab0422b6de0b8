import { FileViewerScreen } from '@/screens/sharing/FileViewerScreen';
import { Stack } from '../stack';

export const sharingScreens = (
  <Stack.Group>
    <Stack.Screen name="FileViewer" component={FileViewerScreen} />
  </Stack.Group>
);
