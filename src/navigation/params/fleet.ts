export type FleetParams = {
  EquipmentForm: { equipmentId?: string } | undefined;
  OwnEquipment: { equipmentId: string };
  OperatorForm: { operatorId?: string } | undefined;
  OwnOperator: { operatorId: string };
};
