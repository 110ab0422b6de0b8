import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Stamp from 'lucide-react-native/icons/stamp';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/common/TabBar';
import { useAccountQuery } from '@/hooks/useAccount';
import { useAlerts } from '@/hooks/useAlerts';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useReportableDispatchPrefetch } from '@/hooks/useDispatches';
import { useRefetchOnTaskChange } from '@/hooks/useRefetchOnTaskChange';
import { useReportReplay } from '@/hooks/useReportQueue';
import { useTabBadges } from '@/hooks/useTasks';
import { ApprovalsScreen } from '@/screens/approvals/ApprovalsScreen';
import { MyEquipmentScreen } from '@/screens/fleet/MyEquipmentScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { JobsScreen } from '@/screens/jobs/JobsScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import type { TabParams } from './types';
import { usePendingInvitation } from './usePendingInvitation';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Jobs: ClipboardList,
  MyEquipment: Truck,
  Approvals: Stamp,
  Profile: UserRound,
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { roles } = useCurrentUser();
  const badges = useTabBadges();
  useAccountQuery();
  useReportReplay();
  useReportableDispatchPrefetch();
  useAlerts();
  useRefetchOnTaskChange();
  usePendingInvitation();

  function getTabOptions(name: keyof TabParams): BottomTabNavigationOptions {
    const Icon = TAB_ICONS[name];
    return {
      headerShown: false,
      title: t(`account.tabs.${name}`),
      tabBarBadge: badges[name],
      tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
    };
  }

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      {roles.includes('supplier') && <Tabs.Screen name="MyEquipment" component={MyEquipmentScreen} />}
      {roles.includes('approver') && <Tabs.Screen name="Approvals" component={ApprovalsScreen} />}
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
