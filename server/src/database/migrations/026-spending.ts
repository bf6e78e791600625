// The server fills receipt_digests when a shopper first reads their history.
export const spendingMigration = `
  alter table receipts
    add original_purchase jsonb,
    add is_withdrawn boolean not null default false,
    add constraint edited_receipt_awaits_no_review
      check ((original_purchase is null and not is_withdrawn) or status not in ('submitted', 'in_review'));

  create table receipt_digests (
    receipt_id uuid primary key references receipts on delete cascade,
    version text not null,
    reading jsonb not null,
    items jsonb not null,
    search_texts text[] not null
  );
`;
