const SELECT_ITEMS = `select list_id, id, revision,
    json_build_array(id, text, barcode, quantity, checked, position, deleted, versions, updated_by,
      to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  from previous_list_items`;

/**
 * An edit changes no indexed column of list_items, and the fill factor leaves each page room for a
 * new version of all its rows. PostgreSQL can then update a whole list without writing an index
 * entry (HOT). Tombstones accumulate and are not edited, so they have a fully packed table.
 */
export const listItemTuplesMigration = `
  alter table list_items rename to previous_list_items;

  create table list_items (
    list_id uuid not null,
    id uuid not null,
    revision bigint not null,
    tuple json not null
  ) with (fillfactor = 40);
  insert into list_items ${SELECT_ITEMS} where not deleted order by list_id;

  create table list_item_tombstones (like list_items);
  insert into list_item_tombstones ${SELECT_ITEMS} where deleted;

  create table former_list_editors (
    user_id uuid not null references users on delete cascade,
    list_id uuid not null references lists on delete cascade,
    primary key (user_id, list_id)
  );
  create index on former_list_editors (list_id);
  insert into former_list_editors
    select updated_by, list_id from previous_list_items where updated_by is not null
    except select user_id, list_id from list_members;

  drop table previous_list_items;
  alter table list_items
    add primary key (list_id, id),
    add foreign key (list_id) references lists on delete cascade;
  alter table list_item_tombstones
    add primary key (id, list_id),
    add foreign key (list_id) references lists on delete cascade;
  create index on list_item_tombstones (list_id, revision);

  -- Random ids do not compress.
  alter table list_batches alter operation_ids set storage external;
`;
