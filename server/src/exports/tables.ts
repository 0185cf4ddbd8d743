export interface Exported {
  /** The record's place in its export. Whatever changes the record sets this back to null. */
  exportSequence?: number | null;
}

export interface ExportTables {
  export_counter: {id: number; sequence: number};
}
