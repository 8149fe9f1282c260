import { z } from 'zod';
import { decodeJson, encodeJson, joinBytes } from '../../world/jsonBytes';
import type { FileStorage } from '../appServices';
import { areBytesEqual, type SlotContent } from './slotContent';

const TEMPORARY_NAME = 'snapshot.tmp';
const LENGTH_BYTE_COUNT = 4;

const headerSchema = z.object({
  formatVersion: z.literal(1),
  metadata: z.unknown(),
  files: z.array(z.object({ name: z.string(), byteCount: z.int() })),
});

type Header = z.infer<typeof headerSchema>;

/** The layout is the header's length as a big-endian uint32, the JSON header, then each file. */
function encodeSnapshot(metadata: unknown, content: SlotContent): Uint8Array {
  const files = Array.from(content, ([name, bytes]) => ({ name, byteCount: bytes.length }));
  const headerBytes = encodeJson({ formatVersion: 1, metadata, files } satisfies Header);
  const lengthBytes = new Uint8Array(LENGTH_BYTE_COUNT);
  new DataView(lengthBytes.buffer).setUint32(0, headerBytes.length);
  return joinBytes([lengthBytes, headerBytes, ...content.values()]);
}

function getHeaderEnd({ buffer, byteOffset, byteLength }: Uint8Array): number {
  return LENGTH_BYTE_COUNT + new DataView(buffer, byteOffset, byteLength).getUint32(0);
}

function decodeHeader(snapshot: Uint8Array): Header {
  const headerBytes = snapshot.subarray(LENGTH_BYTE_COUNT, getHeaderEnd(snapshot));
  return headerSchema.parse(decodeJson(headerBytes));
}

/** Keeps copies of slots in the app's storage, one file each, so that none is ever half there. */
export class SnapshotDirectory<Metadata> {
  constructor(
    private readonly storage: FileStorage,
    private readonly path: string,
    private readonly metadataSchema: z.ZodType<Metadata>,
  ) {}

  async listIds(): Promise<string[]> {
    return (await this.storage.listDirectory(this.path)).filter((name) => name !== TEMPORARY_NAME);
  }

  async writeSnapshot(id: string, metadata: Metadata, content: SlotContent): Promise<void> {
    const snapshot = encodeSnapshot(metadata, content);
    const temporaryPath = this.getPath(TEMPORARY_NAME);
    try {
      await this.storage.writeFile(temporaryPath, snapshot);
      if (!(await areBytesEqual(snapshot, await this.storage.readFile(temporaryPath)))) {
        throw new Error(`Snapshot "${id}" differs from the ${snapshot.length} bytes written`);
      }
      await this.storage.moveFile(temporaryPath, this.getPath(id));
    } catch (error) {
      // A partial file would hold on to the last free space.
      await this.storage.deleteFile(temporaryPath).catch(() => undefined);
      throw error;
    }
  }

  async readMetadata(id: string): Promise<Metadata> {
    const lengthBytes = await this.storage.readFileStart(this.getPath(id), LENGTH_BYTE_COUNT);
    const startBytes = await this.storage.readFileStart(
      this.getPath(id),
      getHeaderEnd(lengthBytes),
    );
    return this.metadataSchema.parse(decodeHeader(startBytes).metadata);
  }

  async readContent(id: string): Promise<SlotContent> {
    const snapshot = await this.storage.readFile(this.getPath(id));
    const content = new Map<string, Uint8Array>();
    let offset = getHeaderEnd(snapshot);
    for (const { name, byteCount } of decodeHeader(snapshot).files) {
      content.set(name, snapshot.slice(offset, offset + byteCount));
      offset += byteCount;
    }
    if (offset !== snapshot.length) {
      throw new Error(`Snapshot "${id}" has ${snapshot.length} bytes, expected ${offset}`);
    }
    return content;
  }

  deleteSnapshot(id: string): Promise<void> {
    return this.storage.deleteFile(this.getPath(id));
  }

  private getPath(id: string): string {
    return `${this.path}/${id}`;
  }
}
