import type { SubjectKey } from '@/services/fleetService';
import type { QualDocType } from '@/services/qualDocService';

export type FleetParams = {
  EquipmentForm: { equipmentId?: string } | undefined;
  OwnEquipment: { equipmentId: string };
  OperatorForm: { operatorId?: string } | undefined;
  OwnOperator: { operatorId: string };
  Availability: SubjectKey;
  /** Shows the subject's current document, or a new upload that is about to replace it. */
  QualDoc: SubjectKey & { docType: QualDocType; fileKey: string; suggestedExpiresOn?: string | null };
};
