/** The fixed words of an exported memo. */
export interface ExportLabels {
  memo: string;
  to: string;
  from: string;
  date: string;
  confidential: string;
  /** The heading of the open flags. */
  toCheck: string;
}
