export const digitalReceiptsMigration = `
  alter table media
    add document_type text,
    add document_hash text,
    add check ((document_type is null) = (document_hash is null));

  alter table receipt_extractions
    add is_document boolean not null default false,
    add problem text;

  create function record_orphaned_document() returns trigger language plpgsql as $$
  begin
    insert into orphaned_media_files values (old.id, 'epoch') on conflict do nothing;
    return null;
  end $$;
  create trigger orphaned_document after delete or update of status on receipt_extractions
    for each row when (old.is_document and old.status = 'pending')
    execute function record_orphaned_document();

  alter table receipts
    add is_return boolean,
    add is_late boolean not null default false,
    add constraint late_receipt_earns_nothing check (not is_late or status = 'spending_only');

  alter table purchase_fingerprints add order_hashes text[] not null default '{}';
  create index on purchase_fingerprints using gin (order_hashes) with (fastupdate = off);
`;
