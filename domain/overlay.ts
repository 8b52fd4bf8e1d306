interface RecordWrite<Item> {
  id: string;
  /** Null deletes the record. */
  record: Item | null;
}

/** `records` after `writes`, matched by id. Without writes it returns `records` itself. */
export function applyWrites<Item extends { id: string }>(
  records: Item[],
  writes: readonly RecordWrite<Item>[],
): Item[] {
  if (writes.length === 0) return records;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { id, record } of writes) {
    if (record === null) recordsById.delete(id);
    else recordsById.set(id, record);
  }
  return [...recordsById.values()];
}
