import { OfferDetailScreen } from '@/screens/offers/OfferDetailScreen';
import { NewRequestScreen } from '@/screens/requests/NewRequestScreen';
import { RequestDetailScreen } from '@/screens/requests/RequestDetailScreen';
import { Stack } from '../stack';

export const requestsScreens = (
  <Stack.Group>
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
    <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
  </Stack.Group>
);
