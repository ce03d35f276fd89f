export type SnapshotProblem =
  'foreign' | 'damaged' | 'incomplete' | 'newer' | 'too-large' | 'unsafe-name';

/** A snapshot that must not be restored. */
export class SnapshotError extends Error {
  readonly problem: SnapshotProblem;

  constructor(problem: SnapshotProblem, detail: string, options?: ErrorOptions) {
    super(`snapshot rejected with problem="${problem}": ${detail}`, options);
    this.name = 'SnapshotError';
    this.problem = problem;
  }
}
