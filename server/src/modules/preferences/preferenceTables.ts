import type {InstantColumn} from '../../database/columns';

export interface PreferenceTables {
  /** The latest edit of each key. */
  preferences: {
    userId: string;
    name: string;
    key: string;
    /** `null` for a removed entry. It is text, because the query builder renames the keys of a jsonb value. */
    valueJson: string;
    editId: string;
    editedAt: InstantColumn;
    /** Increases per user, under `lockPreferences`. */
    revision: number;
  };
}
