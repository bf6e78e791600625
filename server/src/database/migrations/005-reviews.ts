export const reviewsMigration = `
  create table review_decisions (
    receipt_id uuid not null references receipts on delete cascade,
    id uuid not null,
    reviewer_id uuid not null,
    content jsonb not null,
    status text not null check (status in ('scheduled', 'applied', 'undone')),
    apply_at timestamptz not null,
    primary key (receipt_id, id)
  );
  create unique index on review_decisions (receipt_id) where status <> 'undone';
  create index on review_decisions (apply_at) where status = 'scheduled';

  create index on receipts (is_extracting, submitted_at) where status in ('submitted', 'in_review');
  create index on receipts (reviewer_id) where status = 'in_review';
  create index on receipts (total_cents);
  create index on receipts ((extraction->>'totalCents'));
`;
