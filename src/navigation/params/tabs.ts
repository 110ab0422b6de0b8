export type TabParams = {
  Home: undefined;
  Jobs: { segment?: 'requests' | 'offers' | 'dispatches' } | undefined;
  MyEquipment: { segment?: 'equipment' | 'operators' } | undefined;
  Approvals: undefined;
  Profile: undefined;
};
