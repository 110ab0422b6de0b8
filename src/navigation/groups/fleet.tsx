import { AvailabilityScreen } from '@/screens/availability/AvailabilityScreen';
import { EquipmentFormScreen } from '@/screens/fleet/EquipmentFormScreen';
import { OperatorFormScreen } from '@/screens/fleet/OperatorFormScreen';
import { OwnEquipmentScreen } from '@/screens/fleet/OwnEquipmentScreen';
import { OwnOperatorScreen } from '@/screens/fleet/OwnOperatorScreen';
import { QualDocScreen } from '@/screens/qualDocs/QualDocScreen';
import { Stack } from '../stack';

export const fleetScreens = (
  <Stack.Group>
    <Stack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
    <Stack.Screen name="OwnEquipment" component={OwnEquipmentScreen} />
    <Stack.Screen name="OperatorForm" component={OperatorFormScreen} />
    <Stack.Screen name="OwnOperator" component={OwnOperatorScreen} />
    <Stack.Screen name="Availability" component={AvailabilityScreen} />
    {/* Drawing a mask from left to right would otherwise start iOS's back swipe. */}
    <Stack.Screen name="QualDoc" component={QualDocScreen} options={{ gestureEnabled: false }} />
  </Stack.Group>
);
