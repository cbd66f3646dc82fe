import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** An existing conversation, or the phone number or email address of one that may not exist yet. */
export type ConversationTarget = { conversationId: string } | { address: string };

/** React Navigation requires an implicit index signature, which interfaces lack. */
export type ParamList<Routes> = { [Name in keyof Routes]: Routes[Name] };

/** The screens of a user who is not yet in a business. `Start` is Welcome or onboarding. */
export type EntryStackParamList = ParamList<{
  Start: undefined;
  SignIn: { email: string } | undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  JoinTeam: { code?: string } | undefined;
  DeleteNewAccount: undefined;
}>;

export type EntryScreenProps<Name extends keyof EntryStackParamList> = NativeStackScreenProps<
  EntryStackParamList,
  Name
>;

export type TabParamList = ParamList<{
  /** `target` is the conversation shown beside the list in the wide layout. */
  Inbox: { target?: ConversationTarget } | undefined;
  Dialer: undefined;
  Settings: undefined;
}>;

/** The screens of the signed-in stack. A feature adds its private routes by declaration merging. */
export interface RootRoutes {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Conversation: ConversationTarget;
  NewMessage: undefined;
  Contacts: undefined;
  Contact: { contactId: string };
  Blocked: undefined;
  BusinessDetails: undefined;
  DisplayName: undefined;
  BusinessHours: undefined;
  SavedReplies: undefined;
  SavedReply: { savedReplyId?: string };
  Signature: undefined;
  Notifications: undefined;
  Addresses: undefined;
  Team: undefined;
  Plan: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
}

export type RootStackParamList = ParamList<RootRoutes>;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type ScreenDefinition = {
  [Name in keyof RootRoutes]: {
    name: Name;
    component: ComponentType<RootScreenProps<Name>>;
    options: NativeStackNavigationOptions;
  };
}[keyof RootRoutes];
