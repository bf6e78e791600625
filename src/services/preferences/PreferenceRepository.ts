import {
  getPreferencePath,
  isLaterPreferenceEdit,
  type PreferenceEdit,
} from '@cartpenny/domain';
import {queryByValues, replaceRows} from '../database/bulkStatements';
import type {SqlExecutor, Transaction} from '../database/Database';

const SELECT_EDITS =
  'SELECT path, edit_json FROM preferences WHERE user_id = ?';

interface EditRow {
  path: string;
  edit_json: string;
}

/** Stores the latest edit of each of one user's preference entries. */
export class PreferenceRepository {
  constructor(private readonly userId: string) {}

  async listEdits(executor: SqlExecutor): Promise<PreferenceEdit[]> {
    const rows = await executor.query<EditRow>(SELECT_EDITS, [this.userId]);
    return rows.map(row => JSON.parse(row.edit_json));
  }

  async findEditsByPath(
    executor: SqlExecutor,
    paths: string[],
  ): Promise<Map<string, PreferenceEdit>> {
    const rows = await queryByValues<EditRow>(
      executor,
      `${SELECT_EDITS} AND path IN`,
      [this.userId],
      paths,
    );
    return new Map(rows.map(row => [row.path, JSON.parse(row.edit_json)]));
  }

  /** Saves and returns those of `edits` that are later than the stored ones. */
  async mergeEdits(
    transaction: Transaction,
    edits: PreferenceEdit[],
  ): Promise<PreferenceEdit[]> {
    const storedEdits = await this.findEditsByPath(
      transaction,
      edits.map(getPreferencePath),
    );
    const laterEdits = edits.filter(edit =>
      isLaterPreferenceEdit(edit, storedEdits.get(getPreferencePath(edit))),
    );
    await replaceRows(
      transaction,
      'preferences',
      laterEdits.map(edit => ({
        path: getPreferencePath(edit),
        edit_json: JSON.stringify(edit),
      })),
      {user_id: this.userId},
    );
    return laterEdits;
  }

  async deleteEdits(executor: SqlExecutor): Promise<void> {
    await executor.query('DELETE FROM preferences WHERE user_id = ?', [
      this.userId,
    ]);
  }
}
