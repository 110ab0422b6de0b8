import { EquipmentDetailScreen } from '@/screens/equipmentDetail/EquipmentDetailScreen';
import { RegionMapScreen } from '@/screens/regionMap/RegionMapScreen';
import { SiteFormScreen } from '@/screens/sites/SiteFormScreen';
import { SitesScreen } from '@/screens/sites/SitesScreen';
import { Stack } from '../stack';

export const browseScreens = (
  <Stack.Group>
    <Stack.Screen name="RegionMap" component={RegionMapScreen} />
    <Stack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
    <Stack.Screen name="Sites" component={SitesScreen} />
    <Stack.Screen name="SiteForm" component={SiteFormScreen} />
  </Stack.Group>
);
