export type BrowseParams = {
  RegionMap: undefined;
  EquipmentDetail: { equipmentId: string };
  Sites: undefined;
  SiteForm: { siteId?: string } | undefined;
};
