import { DispatchDetailScreen } from '@/screens/dispatches/DispatchDetailScreen';
import { RevisionFormScreen } from '@/screens/dispatchForms/RevisionFormScreen';
import { WorkDetailsFormScreen } from '@/screens/dispatchForms/WorkDetailsFormScreen';
import { DocumentViewerScreen } from '@/screens/documents/DocumentViewerScreen';
import { FileViewerScreen } from '@/screens/sharing/FileViewerScreen';
import { Stack } from '../stack';

export const dispatchesScreens = (
  <Stack.Group>
    <Stack.Screen name="DispatchDetail" component={DispatchDetailScreen} />
    <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
    <Stack.Screen name="WorkDetailsForm" component={WorkDetailsFormScreen} />
    <Stack.Screen name="RevisionForm" component={RevisionFormScreen} />
    <Stack.Screen name="FileViewer" component={FileViewerScreen} />
  </Stack.Group>
);
