export const heartbeatsMigration = `
  create table worker_heartbeats (
    pool_id text primary key,
    heartbeat_at timestamptz not null
  );
`;
