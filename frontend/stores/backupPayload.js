/** Converts between records and the JSON Lines payload of a backup. */
import { countRecords, listRecordsAfter } from '../database/backupRepository';
import { concatBytes, decodeJsonLine, encodeJsonLine, findLineEnd } from '../domain/backupFile';
import { batchSchema, COLLECTIONS, manifestSchema, sumCounts } from '../domain/backupSchema';
import { BATCH_SIZE, createProgressCounter, yieldToEventLoop } from './batches';

/** Resolves to {payload, counts}. Run it as one database task, for a consistent snapshot. */
export async function encodePayload(connection, manifest, onProgress) {
  const counts = await countRecords(connection);
  const addProgress = createProgressCounter(sumCounts(counts), onProgress);
  const lines = [encodeJsonLine(manifestSchema.parse(manifest))];
  for (const collection of COLLECTIONS) {
    let records = await listRecordsAfter(connection, collection, '', BATCH_SIZE);
    while (records.length > 0) {
      lines.push(encodeJsonLine(batchSchema.parse({ collection, records })));
      addProgress(records.length);
      records = await listRecordsAfter(connection, collection, records.at(-1).id, BATCH_SIZE);
    }
  }
  return { payload: concatBytes(lines), counts };
}

/** Validates every record. Resolves to {manifest, records}, with records keyed by collection. */
export async function decodePayload(payload, onProgress) {
  let lineStart = findLineEnd(payload);
  const manifest = decodeJsonLine(payload.subarray(0, lineStart), manifestSchema);
  const records = Object.fromEntries(COLLECTIONS.map((collection) => [collection, []]));
  while (lineStart < payload.length) {
    const lineEnd = findLineEnd(payload, lineStart);
    const batch = decodeJsonLine(payload.subarray(lineStart, lineEnd), batchSchema);
    for (const record of batch.records) records[batch.collection].push(record);
    lineStart = lineEnd;
    onProgress(lineEnd / payload.length);
    await yieldToEventLoop();
  }
  return { manifest, records };
}
