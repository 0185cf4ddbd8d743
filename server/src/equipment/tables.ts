export interface EquipmentTables {}
