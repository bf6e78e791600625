export const scanLabelsMigration = `
  -- retailer_id has no foreign key, so that an offline edit survives its retailer's deletion.
  alter table scans
    add column name text,
    add column retailer_id uuid,
    add column label_changed_at timestamptz;
`;
