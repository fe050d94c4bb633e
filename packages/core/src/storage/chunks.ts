import type { CollectionName, StoredRecord } from '../records/collections';

export const MAX_CHUNK_RECORD_COUNT = 200;
/** 1 MB at up to 3 UTF-8 bytes a code unit. Android cannot read a value above 2 MB. */
const MAX_CHUNK_LENGTH = Math.floor(2 ** 20 / 3);

/** The value of one storage key. Dirty ids are stored with their records, so that a save writes one key. */
export interface Chunk {
  records: readonly StoredRecord[];
  dirtyIds: readonly string[];
}

/** A dirty record has a change that the cloud has not received. */
export type SyncStatus = 'dirty' | 'clean';

export interface RecordWrite {
  record: StoredRecord;
  syncStatus: SyncStatus;
}

export interface ChunkUpdate {
  chunkIndex: number;
  chunk: Chunk;
  json: string;
}

export const EMPTY_CHUNK: Chunk = { records: [], dirtyIds: [] };

export function getChunkKey(collection: CollectionName, chunkIndex: number): string {
  return `${collection}/${chunkIndex}`;
}

/** Checks the structure only. Records are validated where they enter the store, not on every start. */
export function isChunk(value: unknown): value is Chunk {
  const { records, dirtyIds } = (value ?? {}) as { records?: ({ id?: unknown } | null)[]; dirtyIds?: unknown };
  return Array.isArray(dirtyIds) && Array.isArray(records) && records.every((record) => typeof record?.id === 'string');
}

function listWrites(chunk: Chunk): RecordWrite[] {
  const dirtyIds = new Set(chunk.dirtyIds);
  return chunk.records.map((record) => ({ record, syncStatus: dirtyIds.has(record.id) ? 'dirty' : 'clean' }));
}

/** Serializes `writes` as one chunk, or halves them until each part is within the size limit. */
function serializeChunks(writes: RecordWrite[]): Omit<ChunkUpdate, 'chunkIndex'>[] {
  const chunk: Chunk = {
    records: writes.map((write) => write.record),
    dirtyIds: writes.filter((write) => write.syncStatus === 'dirty').map((write) => write.record.id),
  };
  const json = JSON.stringify(chunk);
  if (json.length <= MAX_CHUNK_LENGTH || writes.length === 1) return [{ chunk, json }];
  const middle = Math.ceil(writes.length / 2);
  return [...serializeChunks(writes.slice(0, middle)), ...serializeChunks(writes.slice(middle))];
}

/**
 * Yields the chunks that `writes` change, serializing each on demand. An existing record stays in its chunk; a new one
 * joins the last chunk.
 */
export function* planChunkUpdates(
  chunks: readonly Chunk[],
  chunkIndexById: ReadonlyMap<string, number>,
  writes: Iterable<RecordWrite>,
): Generator<ChunkUpdate> {
  const contentsByChunkIndex = new Map<number, Map<string, RecordWrite>>();
  let lastChunkIndex = Math.max(0, chunks.length - 1);

  function getContents(chunkIndex: number): Map<string, RecordWrite> {
    let contents = contentsByChunkIndex.get(chunkIndex);
    if (!contents) {
      contents = new Map(listWrites(chunks[chunkIndex] ?? EMPTY_CHUNK).map((write) => [write.record.id, write]));
      contentsByChunkIndex.set(chunkIndex, contents);
    }
    return contents;
  }

  function allocateChunkIndex(): number {
    const recordCount = contentsByChunkIndex.get(lastChunkIndex)?.size ?? chunks[lastChunkIndex]?.records.length ?? 0;
    return recordCount < MAX_CHUNK_RECORD_COUNT ? lastChunkIndex : ++lastChunkIndex;
  }

  for (const write of writes) {
    getContents(chunkIndexById.get(write.record.id) ?? allocateChunkIndex()).set(write.record.id, write);
  }

  for (const [chunkIndex, contents] of contentsByChunkIndex) {
    for (const [partIndex, part] of serializeChunks([...contents.values()]).entries()) {
      yield { ...part, chunkIndex: partIndex === 0 ? chunkIndex : ++lastChunkIndex };
    }
  }
}
