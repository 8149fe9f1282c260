import { assertRecognised, assertWithinLimit, MAXIMUM_ZIP_ENTRY_COUNT } from './importLimits';

/** Every record of a zip starts with "PK". */
const SIGNATURE_START = [0x50, 0x4b];
const END_RECORD = { signature: 0x06054b50, byteCount: 22, entryCountOffset: 10 };
const ENTRY_RECORD = { signature: 0x02014b50, byteCount: 46, checksumOffset: 16 };

export function isZipFile(bytes: Uint8Array): boolean {
  return SIGNATURE_START.every((byte, index) => bytes[index] === byte);
}

/**
 * Checks the entry count and returns the CRC-32 of every entry, from the central directory. JSZip
 * gives a count only after it has parsed all entries, and checks a CRC-32 only by inflating all.
 */
export function readEntryChecksums(zipBytes: Uint8Array): Set<number> {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);

  function findLastRecord(record: { signature: number; byteCount: number }, end: number): number {
    let offset = end - record.byteCount;
    while (offset > 0 && view.getUint32(offset, true) !== record.signature) {
      offset = zipBytes.lastIndexOf(SIGNATURE_START[0], offset - 1);
    }
    assertRecognised(offset > 0, 'a complete central directory');
    return offset;
  }

  let offset = findLastRecord(END_RECORD, zipBytes.length);
  const entryCount = view.getUint16(offset + END_RECORD.entryCountOffset, true);
  assertWithinLimit(entryCount, MAXIMUM_ZIP_ENTRY_COUNT, 'too-many-entries');
  const checksums = new Set<number>();
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    offset = findLastRecord(ENTRY_RECORD, offset);
    checksums.add(view.getUint32(offset + ENTRY_RECORD.checksumOffset, true));
  }
  return checksums;
}
