import type {InstantColumn} from '../../database/columns';

export interface ShopperTables {
  shopperNotes: {
    userId: string;
    /** The client's id. */
    id: string;
    authorId: string;
    text: string;
    createdAt: InstantColumn;
  };
  /** A trigger keeps one row for each word of a user's name and address. */
  userSearchWords: {
    word: string;
    userId: string;
    /** All of the user's words, each after a space. */
    searchText: string;
  };
}
