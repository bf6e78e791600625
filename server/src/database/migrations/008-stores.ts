export const storesMigration = `
  create table stores (
    id uuid primary key default gen_random_uuid(),
    retailer_id uuid not null references retailers on delete cascade,
    import_key text unique,
    name text not null,
    address text not null,
    city text not null,
    state text not null,
    postal_code text not null,
    region text not null,
    lat double precision not null check (lat between -90 and 90),
    lng double precision not null check (lng between -180 and 180)
  );
  create index on stores (retailer_id);

  -- North polar stereographic projection. It maps circles on the sphere to circles on the plane, and
  -- has no seam at the antimeridian. The factor keeps distances far above the geometric operators' 1e-6 tolerance.
  create function project_location(lat double precision, lng double precision)
    returns point language sql immutable parallel safe as $$
      select point(
        1e7 * tan(radians(90 - lat) / 2) * cos(radians(lng)),
        1e7 * tan(radians(90 - lat) / 2) * sin(radians(lng)))
    $$;
  -- Separate indexes keep a search in a small market from scanning US stores across the border.
  create index stores_us_location_idx on stores
    using gist (project_location(lat, lng)) where region = 'US';
  create index stores_other_location_idx on stores
    using gist (project_location(lat, lng)) where region <> 'US';

  create table circular_deals (
    id uuid primary key default gen_random_uuid(),
    retailer_id uuid not null references retailers on delete cascade,
    title text not null,
    price_text text not null,
    week_start date not null,
    week_end date not null check (week_end >= week_start),
    unique (retailer_id, week_start, title)
  );
  create index on circular_deals (week_end);
`;
