import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schema } from '@/services/apiTypes';
import type { SubjectKey } from '@/services/fleetService';
import type { QualDocType } from '@/services/qualDocService';
import type { QualDocGroup } from '@/services/sharingService';

export type DispatchTab = 'overview' | 'documents' | 'reports';
export type RevisionKind = 'terms' | 'extension' | 'operator';

export type TabParams = {
  Home: undefined;
  Jobs: { segment?: 'requests' | 'offers' | 'dispatches' } | undefined;
  MyEquipment: { segment?: 'equipment' | 'operators' } | undefined;
  Approvals: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<TabParams> | undefined;

  SignIn: undefined;
  SignUp: { invitationCode?: string; identifier?: string } | undefined;
  ResetPassword: undefined;
  JoinCompany: { code?: string } | undefined;
  EditName: undefined;
  EditContact: undefined;
  ChangePassword: undefined;
  Company: undefined;
  DeleteAccount: undefined;
  About: undefined;

  RegionMap: undefined;
  EquipmentDetail: { equipmentId: string };
  Sites: undefined;
  SiteForm: { siteId?: string } | undefined;

  EquipmentForm: { equipmentId?: string } | undefined;
  OwnEquipment: { equipmentId: string };
  OperatorForm: { operatorId?: string } | undefined;
  OwnOperator: { operatorId: string };
  Availability: SubjectKey;
  /** Shows the subject's current document, or a new upload that is about to replace it. */
  QualDoc: SubjectKey & { docType: QualDocType; fileKey: string; suggestedExpiresOn?: string | null };

  NewRequest: { equipmentId?: string; sourceRequestId?: string } | undefined;
  RequestDetail: { requestId: string };
  OfferDetail: { offerId: string };

  DispatchDetail: {
    dispatchId: string;
    tab?: DispatchTab;
    /** Moves the payment guarantee to the top of the overview, for the task that is about it. */
    isGuaranteeFirst?: boolean;
  };
  DocumentViewer: { documentId: string };
  /** With `editedDocType`, the form was opened from that document, and saving opens its new version. */
  WorkDetailsForm: { dispatchId: string; editedDocType?: Schema<'GeneratedDocType'> };
  RevisionForm: { dispatchId: string; kind: RevisionKind; editedDocType?: Schema<'GeneratedDocType'> };
  FileViewer: {
    path: string;
    title: string;
    /** Shown under the title, and appended to the file's name. */
    subtitle?: string;
    /** Set when the PDF holds a dispatch's qualification documents, whose sharing goes into the share log. */
    qualDocs?: { dispatchId: string; group: QualDocGroup };
  };

  WorkReportForm: { dispatchId: string; date?: string };
  WorkPhoto: { fileKey: string };
  Statements: { month?: string } | undefined;
  StatementDetail: { siteId: string; supplierId: string; month: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<keyof RootStackParams>
>;
