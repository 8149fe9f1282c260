import { randomUUID } from 'node:crypto';
import { encodePngOnNode } from '../../../scripts/nodePngEncoder';
import { createProject, type ProjectDraft } from '../../../src/world/project/worldProject';
import { renderGridImage } from '../../../src/world/rgbaImage';
import { exportWorldZip } from '../../../src/world/saveFormat/worldZip';

/** Returns the multipart body that the app would send for `draft`. */
export async function createUploadForm(
  draft: ProjectDraft,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const exportTime = new Date();
  const zipBytes = await exportWorldZip(createProject(draft, randomUUID(), exportTime), {
    slot: 1,
    exportTime,
    encodePng: encodePngOnNode,
    customMods: [],
  });
  const thumbnailBytes = encodePngOnNode(renderGridImage(draft));

  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, value);
  }
  form.set('file', new Blob([Buffer.from(zipBytes)]), 'world.zip');
  form.set('thumbnail', new Blob([Buffer.from(thumbnailBytes)]), 'thumbnail.png');
  return form;
}
