import type { AppServices } from '../services/appServices';
import { encodeJson } from '../world/jsonBytes';
import { listKingdomProblems } from '../world/kingdoms/kingdomProblems';
import { resolveMods } from '../world/mods/modStack';
import type { RuleMod } from '../world/mods/ruleMod';
import type { WorldProject } from '../world/project/worldProject';
import { renderScaledGridImage, type RgbaImage } from '../world/rgbaImage';
import { computeCrc32 } from '../world/saveFormat/checksums';
import { exportWorldZip } from '../world/saveFormat/worldZip';
import { runTaskSync, type TaskOptions } from '../world/task';
import type { TransferOption } from './apiTransport';

const DEFAULT_WORLD_NAME = 'Shared world';
const MAXIMUM_ZIP_MEGABYTES = 10;
const MAXIMUM_THUMBNAIL_SIDE_LENGTH = 1024;
/** Three bytes for each of these pixels stay under the server's limit of 1 MB. */
const MAXIMUM_THUMBNAIL_PIXEL_COUNT = 576 * 576;

export interface WorldUpload {
  readonly file: Blob;
  readonly thumbnail: Blob;
  /** The size of both files. */
  readonly byteCount: number;
  /** Equal for two exports as long as neither the project nor its mods have changed. */
  readonly revisionKey: string;
}

/** The world cannot be uploaded as it is. Its `message` is written for users. */
export class UploadRefusedError extends Error {}

function renderThumbnail(project: WorldProject): RgbaImage {
  const { width, height } = project;
  const scale = Math.min(
    1,
    MAXIMUM_THUMBNAIL_SIDE_LENGTH / Math.max(width, height),
    Math.sqrt(MAXIMUM_THUMBNAIL_PIXEL_COUNT / (width * height)),
  );
  return renderScaledGridImage(project, scale);
}

export interface WorldUploadOptions extends TaskOptions {
  /** The world's name inside the zip. The project's own name is never uploaded unasked. */
  name?: string;
}

/** The zip has no typed text that the upload screens do not announce, such as the seed. */
export async function exportWorldUpload(
  { clock, encodePng, createFormPart }: AppServices,
  project: WorldProject,
  {
    name = DEFAULT_WORLD_NAME,
    ...options
  }: WorldUploadOptions & { customMods: readonly RuleMod[] },
): Promise<WorldUpload> {
  const problem = listKingdomProblems(project).at(0);
  if (problem) {
    throw new UploadRefusedError(`${problem.message} Fix it in Kingdoms, then try again.`);
  }
  const bytes = await exportWorldZip(
    { ...project, name, seed: undefined },
    { ...options, encodePng, exportTime: clock.getCurrentTime(), slot: 1, isAnonymous: true },
  );
  if (bytes.length > MAXIMUM_ZIP_MEGABYTES * 1_000_000) {
    throw new UploadRefusedError(
      `This world is over ${MAXIMUM_ZIP_MEGABYTES} MB, the most that can be uploaded. You can still send its zip from Install.`,
    );
  }
  const mods = resolveMods(project.modIds, options.customMods);
  const modsChecksum = runTaskSync(computeCrc32(encodeJson(mods)));
  const thumbnailBytes = encodePng(renderThumbnail(project));
  return {
    byteCount: bytes.length + thumbnailBytes.length,
    revisionKey: `${project.id}:${Date.parse(project.updatedAt)}:${modsChecksum}`,
    file: createFormPart({ name: 'world.zip', mimeType: 'application/zip', bytes }),
    thumbnail: createFormPart({
      name: 'thumbnail.png',
      mimeType: 'image/png',
      bytes: thumbnailBytes,
    }),
  };
}

interface UploadOptions<Fields> extends TransferOption {
  body: Fields & Record<'file' | 'thumbnail', string>;
  bodySerializer: () => FormData;
}

/** Returns the options of a multipart call: `client.POST(path, createUploadOptions(...))`. */
export function createUploadOptions<const Fields extends Record<string, string>>(
  upload: WorldUpload,
  fields: Fields,
): UploadOptions<Fields> {
  return {
    transferByteCount: upload.byteCount,
    // The generated types describe a binary field as a string. Only the serializer's form is sent.
    body: { ...fields, file: '', thumbnail: '' },
    bodySerializer() {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', upload.file);
      form.append('thumbnail', upload.thumbnail);
      return form;
    },
  };
}
