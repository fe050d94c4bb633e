import type { LiveRecord, StoredRecord } from '../records/collections';
import type { Chunk, ChunkUpdate, RecordWrite } from './chunks';

import { sumBy } from '../collections/arrays';
import { planChunkUpdates } from './chunks';

/** The in-memory copy of one collection's chunks, indexed by record id. */
export class CollectionTable {
  private readonly chunks: Chunk[] = [];
  private readonly liveRecordsByChunk: LiveRecord[][] = [];
  private readonly chunkIndexById = new Map<string, number>();
  private readonly recordsById = new Map<string, StoredRecord>();
  private liveRecords: readonly LiveRecord[] | null = null;

  setChunk(chunkIndex: number, chunk: Chunk): void {
    const liveRecords: LiveRecord[] = [];
    for (const record of chunk.records) {
      this.chunkIndexById.set(record.id, chunkIndex);
      this.recordsById.set(record.id, record);
      if (!record.deleted) liveRecords.push(record);
    }
    // Clearing dirty ids changes no record, so it must not invalidate the values derived from the collection.
    const previous = this.liveRecordsByChunk[chunkIndex] ?? [];
    if (previous.length !== liveRecords.length || previous.some((record, index) => record !== liveRecords[index])) {
      this.liveRecords = null;
    }
    this.chunks[chunkIndex] = chunk;
    this.liveRecordsByChunk[chunkIndex] = liveRecords;
  }

  planUpdates(writes: Iterable<RecordWrite>): Iterable<ChunkUpdate> {
    return planChunkUpdates(this.chunks, this.chunkIndexById, writes);
  }

  /** Returns the same array until a live record changes. */
  getLiveRecords(): readonly LiveRecord[] {
    // `concat` copies memory blocks, whereas `flat` visits each element.
    this.liveRecords ??= ([] as LiveRecord[]).concat(...this.liveRecordsByChunk);
    return this.liveRecords;
  }

  getStoredRecord(id: string): StoredRecord | undefined {
    return this.recordsById.get(id);
  }

  getStoredRecords(): StoredRecord[] {
    return [...this.recordsById.values()];
  }

  getDirtyRecords(maxCount: number): StoredRecord[] {
    const records: StoredRecord[] = [];
    for (const chunk of this.chunks) {
      for (const id of chunk.dirtyIds) {
        if (records.length >= maxCount) return records;
        const record = this.recordsById.get(id);
        if (record) records.push(record);
      }
    }
    return records;
  }

  countDirtyRecords(): number {
    return sumBy(this.chunks, (chunk) => chunk.dirtyIds.length);
  }
}
