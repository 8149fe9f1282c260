export type ProjectFormatProblem = 'damaged' | 'newer-version';

export class ProjectFormatError extends Error {
  constructor(
    readonly problem: ProjectFormatProblem,
    message: string,
  ) {
    super(message);
  }
}
