import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './params/account';
import type { BillingParams } from './params/billing';
import type { BrowseParams } from './params/browse';
import type { DispatchesParams } from './params/dispatches';
import type { FleetParams } from './params/fleet';
import type { RequestsParams } from './params/requests';
import type { SharingParams } from './params/sharing';
import type { TabParams } from './params/tabs';

export type RootStackParams = { Main: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  BillingParams &
  BrowseParams &
  DispatchesParams &
  FleetParams &
  RequestsParams &
  SharingParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<keyof RootStackParams>
>;
