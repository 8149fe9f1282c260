import { fromByteArray } from 'base64-js';
import { type PngEncoder, renderScaledGridImage } from '../world/rgbaImage';
import { IMPORT_PROBLEMS, ImportError } from '../world/saveFormat/importLimits';
import type { SaveCandidate } from '../world/saveFormat/importWorld';
import type { GridSize } from '../world/tileGrid';

export interface ImportFailure {
  readonly title: string;
  readonly message: string;
}

export interface SlotPreview extends GridSize {
  readonly name: string;
  readonly kingdomCount: number;
  readonly thumbnailUri: string;
}

/** One of the several saves in a zip. It has neither `preview` nor `failure` until it is read. */
export interface ImportSlot {
  readonly candidate: SaveCandidate;
  readonly preview?: SlotPreview;
  readonly failure?: ImportFailure;
}

const THUMBNAIL_SIDE_LENGTH = 128;

const READ_FAILURE: ImportFailure = {
  title: 'Could not open the file',
  message: 'It may have moved, or still be downloading. Save it to this phone and choose it again.',
};

export function describeImportFailure(error: unknown): ImportFailure {
  return error instanceof ImportError ? IMPORT_PROBLEMS[error.problem] : READ_FAILURE;
}

/** Draws the save's own terrain, since a slot's preview.png is often stale or blank. */
export async function readSlot(
  candidate: SaveCandidate,
  encodePng: PngEncoder,
  signal: AbortSignal,
): Promise<ImportSlot> {
  try {
    const { draft } = await candidate.readWorld({ signal });
    const { name, width, height } = draft;
    const scale = THUMBNAIL_SIDE_LENGTH / Math.max(width, height);
    const pngBytes = encodePng(renderScaledGridImage(draft, scale));
    const thumbnailUri = `data:image/png;base64,${fromByteArray(pngBytes)}`;
    const kingdomCount = (draft.playedWorld ?? draft).kingdoms?.length ?? 0;
    return { candidate, preview: { name, width, height, kingdomCount, thumbnailUri } };
  } catch (error) {
    return { candidate, failure: describeImportFailure(error) };
  }
}
