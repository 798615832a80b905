import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StopTarget } from '../stores/plannerStore';

export type TabParamList = {
  Map: undefined;
};

export type StackParamList = {
  SafetyNotice: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  UsageInstructions: undefined;
  Planner: undefined;
  StopPicker: { target: StopTarget };
  BoatPicker: undefined;
  RouteResult: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
