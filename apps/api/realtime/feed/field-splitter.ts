import { FEED_LIMITS } from './limits.ts';

export const LENGTH_DELIMITED = 2;
const VARINT = 0;
/** By wire type. */
const FIXED_SIZES: Record<number, number> = { 1: 8, 5: 4 };
const LONGEST_VARINT = 10;

export class MalformedFeedError extends Error {
  constructor() {
    super('this is not a GTFS-Realtime feed, or it is damaged');
  }
}

/**
 * Cuts a protocol buffer into its top-level messages as its bytes arrive. Libraries decode only whole buffers, and a
 * national feed takes hundreds of megabytes that way.
 */
export class FieldSplitter {
  private pending = Buffer.alloc(0);
  private position = 0;

  *push(chunk: Uint8Array): Generator<[field: number, message: Buffer]> {
    this.pending = Buffer.concat([this.pending.subarray(this.position), chunk]);
    this.position = 0;
    for (;;) {
      const start = this.position;
      const tag = this.varint();
      const size = tag === null ? null : this.valueSize(tag);
      if (tag === null || size === null || this.position + size > this.pending.length) {
        this.position = start;
        return;
      }
      const value = this.pending.subarray(this.position, (this.position += size));
      if (tag % 8 === LENGTH_DELIMITED) yield [Math.floor(tag / 8), value];
    }
  }

  end(): void {
    if (this.position < this.pending.length) throw new MalformedFeedError();
  }

  /** Null where the bytes so far end within it. */
  private varint(): number | null {
    let value = 0;
    for (let index = 0; index < LONGEST_VARINT; index++) {
      if (this.position === this.pending.length) return null;
      const byte = this.pending[this.position++];
      value += (byte & 0x7f) * 128 ** index;
      if (byte < 0x80) return value;
    }
    throw new MalformedFeedError();
  }

  private valueSize(tag: number): number | null {
    const [field, wireType] = [Math.floor(tag / 8), tag % 8];
    // A feed has a header, entities, and extensions from field 1000 on.
    const isKnown = (field === 1 || field === 2) && wireType === LENGTH_DELIMITED;
    if (!isKnown && field < 1000) throw new MalformedFeedError();
    if (wireType === VARINT) return this.varint() === null ? null : 0;

    const size = wireType === LENGTH_DELIMITED ? this.varint() : FIXED_SIZES[wireType];
    if (size === undefined || (size ?? 0) > FEED_LIMITS.entityBytes) throw new MalformedFeedError();
    return size;
  }
}
