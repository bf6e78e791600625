export const operationsMigration = `
  create table database_generations (generation bigint primary key);
  insert into database_generations values (0);

  alter table scan_histories add restored_revision bigint not null default 0;

  create index on list_items (list_id) where not deleted;

  -- Every list and scan write updates a counter, which is not worth a WAL flush.
  alter table rate_limits set unlogged;
`;
