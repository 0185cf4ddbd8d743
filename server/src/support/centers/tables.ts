declare module '../../platform/db/tables' {
  interface Tables {
    /** `facts` is JSON. */
    payment_centers: {id: string; facts: string};
  }
}

export {};
