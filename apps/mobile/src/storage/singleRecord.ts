import * as v from 'valibot';
import { assertValidRecord, parseJson } from './format';
import { Table, type TableChanges } from './table';

/** A root key that holds one record, or null. */
export class SingleRecord<T> extends Table {
  private record: T | null = null;
  private readonly schema: v.GenericSchema<unknown, T | null>;

  constructor(name: string, schema: v.GenericSchema<unknown, T>) {
    super(name);
    this.schema = v.nullable(schema);
  }

  getRecord(): T | null {
    return this.record;
  }

  setRecord(record: T | null): void {
    assertValidRecord(this.schema, record, this.rootKey);
    this.record = record;
    this.markDirty();
  }

  open(rootJson: string | null): void {
    if (rootJson !== null) this.record = parseJson(this.schema, rootJson);
    this.isOpen = true;
    this.notifyListeners();
  }

  clear(): void {
    this.isOpen = true;
    this.setRecord(null);
  }

  serializeChanges(): TableChanges {
    return { rootJson: JSON.stringify(this.record), chunks: [] };
  }
}
