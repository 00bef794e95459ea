import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CalendarDate } from '@sunweeks/domain/calendarDate';
import type { FeedbackKind } from '@sunweeks/domain/userDocuments';

/** The child and week that the parent is planning for, which the next screen starts from. */
export interface PlanningParams {
  childId?: string;
  weekStart?: CalendarDate;
}

export type TabParams = {
  Search: PlanningParams | undefined;
  Saved: undefined;
  Plan: undefined;
  Family: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  EmailSignIn: undefined;
  PasswordReset: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CampDetail: { campId: string; sessionId?: string } & PlanningParams;
  ChildForm: { childId: string } | undefined;
  /** With `camp`, the form reports a problem with that camp. */
  Feedback: { kind: FeedbackKind; camp?: { id: string; name: string } };
  ZipForm: undefined;
  SummerForm: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export type ScreenProps<RouteName extends keyof StackParams> = StackScreenProps<
  StackParams,
  RouteName
>;

// Types every call of useNavigation.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
