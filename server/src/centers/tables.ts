export interface CenterTables {
  /** `facts` is JSON. */
  payment_centers: {id: string; facts: string};
}
