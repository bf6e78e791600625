export const catalogImportsMigration = `
  alter table retailers
    add logo_key uuid references media on delete set null,
    add color text check (color ~ '^#[0-9A-F]{6}$');
  alter table circular_deals add image_key uuid references media on delete set null;
  create index on circular_deals (image_key) where image_key is not null;

  -- An existing import_key is a hash, so its external_id stays null (unknown) until a file names it again.
  alter table offers add external_id text;
  alter table offers alter external_id set default '';
  alter table stores add external_id text default '';
  update stores set external_id = null where import_key not like 'usda:%';

  -- Filling in an unknown external_id is no change to the offer. Any other change to it also changes import_key.
  create or replace trigger offer_revision before update on offers
    for each row when (to_jsonb(old) - 'external_id' <> to_jsonb(new) - 'external_id')
    execute function increment_offer_revision();

  alter table catalog_imports add read_options jsonb not null default '{}';
  create table catalog_import_rows (
    import_id uuid not null references catalog_imports on delete cascade,
    outcome text not null,
    row_number integer not null,
    title text not null,
    description text not null,
    details jsonb not null,
    primary key (import_id, outcome, row_number)
  );
`;
