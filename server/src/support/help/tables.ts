export interface ArticleRow {
  id: string;
  /** JSON. Null once withdrawn: the row stays, so that a starter guide does not come back. */
  content: string | null;
  /** Of the starter guide last stored here. While `content` has this hash, no editor changed it. */
  starterHash: string | null;
  updatedAt: number;
  /** Running totals of `article_votes`. Null until the first vote. */
  votes: number | null;
  helpfulVotes: number | null;
}

declare module '../../platform/db/tables' {
  interface Tables {
    articles: ArticleRow;
    /** One row. Its version changes with any article, and updating it is the library's lock. */
    help_library: {id: number; version: string};
    article_votes: {articleId: string; accountId: string; helpful: number};
  }
}
