/** A B-tree of words, unlike a trigram or full-text index, lets a search for a common word stop at its first page. */
const SHOPPER_SEARCH = String.raw`
  -- Lower-case words without accents or apostrophes. A domain is one word, with its "@".
  -- normalize() needs a UTF-8 database; any text in a single-byte database takes the first branch.
  create function split_search_words(input text) returns text[] language plpgsql immutable as $$
  begin
    return array(
      select distinct (regexp_matches(
        regexp_replace(
          lower(case when octet_length(input) = length(input) then input
            else left(regexp_replace(normalize(input, nfkd), '[\u0300-\u036f\u2019]', '', 'g'), 320) end),
          '''', '', 'g'),
        '@[a-z0-9.-]+|[^\x01-\x2f\x3a-\x60\x7b-\x7f]+', 'g'))[1]);
  end $$;

  create table user_search_words (
    word text collate "C" not null,
    user_id uuid not null references users on delete cascade,
    search_text text not null,
    primary key (word, user_id) include (search_text)
  );

  create function list_user_search_words(account users) returns setof user_search_words language sql stable as $$
    select unnest(words) collate "C", account.id, ' ' || array_to_string(words, ' ')
    from split_search_words(account.email || ' ' || account.display_name) as words $$;
  insert into user_search_words select words.* from users, list_user_search_words(users) as words;
  create index on user_search_words (user_id);

  create function index_user_words() returns trigger language plpgsql as $$
  begin
    if tg_op = 'UPDATE' then
      delete from user_search_words where user_id = new.id;
    end if;
    insert into user_search_words select * from list_user_search_words(new);
    return null;
  end $$;
  create trigger user_words after insert or update of email, display_name on users
    for each row execute function index_user_words();

  create index on users (created_at);
  create index on users (mailbox_subject);
  create index on payout_accounts (destination text_pattern_ops);

  create table shopper_notes (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    author_id uuid not null,
    text text not null,
    created_at timestamptz not null,
    primary key (user_id, id)
  );
`;

/** Receipts and activations are deleted with their account, so reports need their own copy of these values. */
const BRAND_REPORTS = `
  alter table reward_entries add offer_version integer, add retailer_id uuid, add retailer_name text;

  create function copy_credit_source() returns trigger language plpgsql as $$
  begin
    new.offer_version := coalesce(
      (select offer_version from activations where user_id = new.user_id and offer_id = new.offer_id), 1);
    select retailers.id, retailers.name into new.retailer_id, new.retailer_name
    from receipts join retailers on retailers.id = receipts.retailer_id where receipts.id = new.receipt_id;
    return new;
  end $$;
  create trigger credit_source before insert or update of offer_version on reward_entries
    for each row when (new.offer_id is not null and new.offer_version is null) execute function copy_credit_source();
  -- Runs the trigger for the existing credits.
  update reward_entries set offer_version = null where offer_id is not null;

  create table deleted_activations (
    offer_id uuid not null references offers on delete cascade,
    offer_version integer not null,
    received_at timestamptz not null
  );
  create function record_deleted_activation() returns trigger language plpgsql as $$
  begin
    insert into deleted_activations values (old.offer_id, old.offer_version, date_trunc('minute', old.received_at));
    return null;
  end $$;
  create trigger deleted_activation after delete on activations
    for each row execute function record_deleted_activation();
  create index on deleted_activations (received_at);
  create index on activations (received_at) include (offer_id, offer_version);
`;

/** A checkpoint is a cache: any entry that is dated before it, as after a change of the clock, removes it. */
const LIABILITY_CHECKPOINTS = `
  create table liability_checkpoints (
    checkpoint_at timestamptz primary key,
    pending_cents bigint not null,
    available_cents bigint not null
  );

  create function delete_outdated_checkpoints() returns trigger language plpgsql as $$
  begin
    if tg_op = 'INSERT' then
      delete from liability_checkpoints where checkpoint_at > (select min(created_at) from inserted_entries);
    else
      delete from liability_checkpoints where checkpoint_at >
        least(nullif(new.reversed_at, old.reversed_at), nullif(new.forfeited_at, old.forfeited_at));
    end if;
    return null;
  end $$;
  create trigger inserted_entry_checkpoints after insert on reward_entries
    referencing new table as inserted_entries for each statement execute function delete_outdated_checkpoints();
  create trigger updated_entry_checkpoints after update of reversed_at, forfeited_at on reward_entries
    for each row execute function delete_outdated_checkpoints();
`;

const STAFF_AND_AUDIT = `
  create index users_staff_idx on users (email) where cardinality(staff_roles) > 0;
  create index users_admin_idx on users (id) where 'admin' = any(staff_roles);

  create index on audit_entries (created_at, id);
  create index on audit_entries (staff_user_id, created_at, id);
  create index on audit_entries (action, created_at, id);
`;

export const reportsMigration =
  SHOPPER_SEARCH + BRAND_REPORTS + LIABILITY_CHECKPOINTS + STAFF_AND_AUDIT;
