import type { LiveRecord, StoredRecord } from '../records/collections';
import type { Chunk, ChunkUpdate, RecordWrite } from './chunks';

import { sumBy } from '../collections/arrays';
import { planChunkUpdates } from './chunks';

interface IdIndex {
  chunkIndexById: Map<string, number>;
  recordsById: Map<string, StoredRecord>;
}

function addToIndex({ chunkIndexById, recordsById }: IdIndex, chunk: Chunk, chunkIndex: number): void {
  for (const record of chunk.records) {
    chunkIndexById.set(record.id, chunkIndex);
    recordsById.set(record.id, record);
  }
}

/** The in-memory copy of one collection's chunks, indexed by record id. */
export class CollectionTable {
  private readonly chunks: Chunk[] = [];
  private readonly liveRecordsByChunk: LiveRecord[][] = [];
  private idIndex: IdIndex | null = null;
  private liveRecords: readonly LiveRecord[] | null = null;

  /** Built on first use, because start-up looks up no trade by its id. */
  private getIdIndex(): IdIndex {
    if (this.idIndex) return this.idIndex;
    const idIndex: IdIndex = { chunkIndexById: new Map(), recordsById: new Map() };
    this.chunks.forEach((chunk, chunkIndex) => addToIndex(idIndex, chunk, chunkIndex));
    this.idIndex = idIndex;
    return idIndex;
  }

  setChunk(chunkIndex: number, chunk: Chunk): void {
    if (this.idIndex) addToIndex(this.idIndex, chunk, chunkIndex);
    const liveRecords = chunk.records.filter((record) => !record.deleted);
    // Clearing dirty ids changes no record, so it must not invalidate the values derived from the collection.
    const previous = this.liveRecordsByChunk[chunkIndex] ?? [];
    if (previous.length !== liveRecords.length || previous.some((record, index) => record !== liveRecords[index])) {
      this.liveRecords = null;
    }
    this.chunks[chunkIndex] = chunk;
    this.liveRecordsByChunk[chunkIndex] = liveRecords;
  }

  planUpdates(writes: Iterable<RecordWrite>): Iterable<ChunkUpdate> {
    return planChunkUpdates(this.chunks, this.getIdIndex().chunkIndexById, writes);
  }

  /** Returns the same array until a live record changes. */
  getLiveRecords(): readonly LiveRecord[] {
    // `concat` copies memory blocks, whereas `flat` visits each element.
    this.liveRecords ??= ([] as LiveRecord[]).concat(...this.liveRecordsByChunk);
    return this.liveRecords;
  }

  getStoredRecord(id: string): StoredRecord | undefined {
    return this.getIdIndex().recordsById.get(id);
  }

  getStoredRecords(): StoredRecord[] {
    return [...this.getIdIndex().recordsById.values()];
  }

  getDirtyRecords(maxCount: number): StoredRecord[] {
    const records: StoredRecord[] = [];
    for (const chunk of this.chunks) {
      for (const id of chunk.dirtyIds) {
        if (records.length >= maxCount) return records;
        const record = this.getIdIndex().recordsById.get(id);
        if (record) records.push(record);
      }
    }
    return records;
  }

  countDirtyRecords(): number {
    return sumBy(this.chunks, (chunk) => chunk.dirtyIds.length);
  }
}
