export const listItemColumnsMigration = `
  create temporary table item_tuples on commit drop as
    table list_items union all table list_item_tombstones;
  drop table list_items, list_item_tombstones, former_list_editors;

  create table list_items (
    list_id uuid not null references lists on delete cascade,
    id uuid not null,
    text text not null,
    barcode text,
    quantity integer not null check (quantity between 1 and 99),
    checked boolean not null,
    position double precision not null,
    deleted boolean not null,
    versions jsonb not null,
    revision bigint not null,
    updated_by uuid references users on delete set null,
    updated_at timestamptz not null,
    primary key (list_id, id)
  );
  insert into list_items
    select list_id, item_tuples.id, tuple->>1, tuple->>2, (tuple->>3)::integer, (tuple->>4)::boolean,
      (tuple->>5)::double precision, (tuple->>6)::boolean, tuple->7, revision, users.id, (tuple->>9)::timestamptz
    from item_tuples left join users on users.id = (tuple->>8)::uuid;
  create index on list_items (list_id, revision);
  create index on list_items (updated_by);
`;
