import type {DocumentProblem} from '@cartpenny/domain';

/** A file that cannot be read, however often it is tried. */
export class DocumentError extends Error {
  constructor(
    readonly problem: DocumentProblem,
    message: string,
  ) {
    super(message);
    this.name = 'DocumentError';
  }
}
