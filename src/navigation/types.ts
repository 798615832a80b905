import type { Boat } from '@keelway/domain/boat';
import type { LatLng } from '@keelway/domain/geo';
import type { Place } from '@keelway/domain/places';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StopTarget } from '../stores/plannerStore';

export type TabParamList = {
  /** `place` moves the camera there and opens its sheet. */
  Map: { place: Place } | undefined;
  Routes: undefined;
  Weather: { position: LatLng; name: string | null } | undefined;
  News: undefined;
  Menu: undefined;
};

export type StackParamList = {
  SafetyNotice: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  UsageInstructions: undefined;
  Planner: undefined;
  Search: { purpose: 'map' | 'weather' } | { purpose: 'stop'; target: StopTarget };
  StopPicker: { target: StopTarget };
  BoatPicker: undefined;
  RouteResult: undefined;
  LiveRouting: undefined;
  NewsDetail: { noticeId: string };
  SignIn: undefined;
  /** `reason` explains why the screen opened by itself. */
  Premium: { reason: 'routeLimit' } | undefined;
  Account: undefined;
  Boats: undefined;
  /** Without `boat`, the editor adds one. */
  BoatEditor: { boat: Boat } | undefined;
  Units: undefined;
  Terms: undefined;
  Support: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
