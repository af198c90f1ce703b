import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type vacancy_status as enum ('open', 'closed');
    create type employment_type as enum ('fullTime', 'partTime', 'temporary');
    create type salary_period as enum ('hour', 'day', 'month');
    create type resume_audience as enum ('everyone', 'employers', 'me');

    create table vacancies (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      status vacancy_status not null default 'open',
      title text not null,
      description text not null,
      employment_type employment_type not null,
      salary_min money_amount,
      salary_max money_amount check (salary_max >= salary_min),
      currency text not null,
      salary_period salary_period not null,
      -- What the salary filter compares: the upper end of the range, over 21 days of 8 hours.
      monthly_salary numeric generated always as (
        coalesce(salary_max, salary_min) * case salary_period when 'hour' then 168 when 'day' then 21 else 1 end
      ) stored,
      address text not null,
      lat float8 not null,
      lng float8 not null,
      location geometry(point, 4326) not null generated always as (st_point(lng, lat, 4326)) stored,
      search_vector tsvector not null,
      created_at timestamptz(3) not null
    );
    create index on vacancies (business_id, created_at desc, id desc);
    create index on vacancies (created_at desc);
    create index on vacancies (currency, monthly_salary);
    create index on vacancies using gin (search_vector);
    create index on vacancies using gist (location);
    create index on vacancies using gist ((location::geography)) where status = 'open';

    create table resumes (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references users on delete cascade,
      title text not null,
      summary text not null,
      skills text[] not null,
      experience jsonb not null,
      is_specialist boolean not null,
      phone text,
      email text,
      contact_visibility resume_audience not null,
      is_published boolean not null,
      -- Holds no contact, so that a search cannot confirm one.
      search_vector tsvector not null,
      updated_at timestamptz(3) not null
    );
    create index on resumes (updated_at desc, id desc) where is_published;
    create index on resumes using gin (search_vector) where is_published;
  `.execute(database);
}
