export const PROJECTS_DIRECTORY = 'projects';

export const PROJECT_FILE_NAMES = {
  current: 'project.bin',
  temporary: 'project.tmp',
  previous: 'project.previous.bin',
  sourceSave: 'source.wbox',
} as const;

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

export function getProjectPath(projectId: string, fileName: string): string {
  return `${getProjectDirectory(projectId)}/${fileName}`;
}
