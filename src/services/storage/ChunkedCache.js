import { range } from 'lodash';

import { parseRecord, readRecord, serializeRecord } from './records';

// A UTF-16 code unit takes at most 3 bytes of UTF-8, so a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 300000;

/** Splits `items` into runs whose JSON fits in a chunk. There is always at least one run. */
function packItems(items) {
  const runs = [[]];
  let runLength = 0;
  items.forEach(item => {
    const itemLength = JSON.stringify(item).length + 1;
    if (runLength > 0 && runLength + itemLength > MAX_CHUNK_LENGTH) {
      runs.push([]);
      runLength = 0;
    }
    runs[runs.length - 1].push(item);
    runLength += itemLength;
  });
  return runs;
}

/**
 * Stores a collection of `{id}` items as numbered chunks and one manifest. An item stays in its
 * chunk, so a change rewrites only that chunk.
 */
export class ChunkedCache {
  constructor({ storage, key, version, isValidItem }) {
    this.storage = storage;
    this.key = key;
    this.chunkFormat = { version, isValid: items => items.every(isValidItem) };
    this.manifestFormat = { version, isValid: manifest => Array.isArray(manifest.itemCounts) };
    this.storedChunkCount = 0;
    this.clear();
  }

  /** Returns `{items, metadata}`, or null if any part is missing or damaged. */
  async load() {
    const manifest = await readRecord(this.storage, this.key, this.manifestFormat);
    if (!manifest) {
      return null;
    }
    this.storedChunkCount = manifest.itemCounts.length;
    const keys = range(this.storedChunkCount).map(index => this.getChunkKey(index));
    const texts = await this.storage.getMany(keys);
    const runs = keys.map(key => parseRecord(texts[key], this.chunkFormat));
    if (runs.some((items, index) => items?.length !== manifest.itemCounts[index])) {
      return null;
    }
    runs.forEach((items, index) => this.setChunk(index, items));
    this.changedIndexes.clear();
    return { items: runs.flat(), metadata: manifest.metadata };
  }

  clear() {
    this.chunks = [new Map()];
    this.chunkIndexesById = new Map();
    this.changedIndexes = new Set([0]);
  }

  put(item) {
    const index = this.chunkIndexesById.get(item.id) ?? this.chunks.length - 1;
    this.chunks[index].set(item.id, item);
    this.chunkIndexesById.set(item.id, index);
    this.changedIndexes.add(index);
  }

  delete(id) {
    const index = this.chunkIndexesById.get(id);
    if (this.chunkIndexesById.delete(id)) {
      this.chunks[index].delete(id);
      this.changedIndexes.add(index);
    }
  }

  /**
   * Writes the changed chunks and `metadata` in one transaction, so a cursor in `metadata` is never
   * ahead of the stored items. After a failure, the next call writes those chunks too.
   */
  async save(metadata) {
    [...this.changedIndexes].forEach(index => this.splitChunk(index));
    const indexes = [...this.changedIndexes];
    this.changedIndexes.clear();
    try {
      await this.storage.setMany(this.serialize(indexes, metadata));
    } catch (error) {
      indexes.filter(index => this.chunks[index]).forEach(index => this.changedIndexes.add(index));
      throw error;
    }
    const unusedIndexes = range(this.chunks.length, this.storedChunkCount, 1);
    this.storedChunkCount = this.chunks.length;
    if (unusedIndexes.length > 0) {
      await this.storage.removeMany(unusedIndexes.map(index => this.getChunkKey(index)));
    }
  }

  getChunkKey(index) {
    return `${this.key}:${index}`;
  }

  setChunk(index, items) {
    this.chunks[index] = new Map(items.map(item => [item.id, item]));
    items.forEach(item => this.chunkIndexesById.set(item.id, index));
    this.changedIndexes.add(index);
  }

  splitChunk(index) {
    const [firstRun, ...overflowRuns] = packItems([...this.chunks[index].values()]);
    this.setChunk(index, firstRun);
    overflowRuns.forEach(items => this.setChunk(this.chunks.length, items));
  }

  serialize(indexes, metadata) {
    const itemCounts = this.chunks.map(chunk => chunk.size);
    return Object.fromEntries([
      ...indexes.map(index => [
        this.getChunkKey(index),
        serializeRecord(this.chunkFormat, [...this.chunks[index].values()]),
      ]),
      [this.key, serializeRecord(this.manifestFormat, { itemCounts, metadata })],
    ]);
  }
}
