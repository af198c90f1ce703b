import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type course_owner_kind as enum ('business', 'community');
    create type lesson_kind as enum ('text', 'video');
    create type submission_status as enum ('submitted', 'passed', 'failed');

    -- Each owner kind has a generated column that carries its foreign key.
    create table courses (
      id uuid primary key default gen_random_uuid(),
      owner_kind course_owner_kind not null,
      owner_id uuid not null,
      business_id uuid generated always as (case when owner_kind = 'business' then owner_id end) stored
        references businesses on delete cascade,
      community_id uuid generated always as (case when owner_kind = 'community' then owner_id end) stored
        references communities on delete cascade,
      title text not null,
      description text not null,
      search_vector tsvector not null,
      is_published boolean not null default false,
      -- The first publication, so that publishing again does not move a course up the catalogue.
      published_at timestamptz(3) check (published_at is not null or not is_published),
      created_at timestamptz(3) not null
    );
    create index on courses (published_at desc, id desc) where is_published;
    create index on courses (owner_id);
    create index on courses (business_id);
    create index on courses (community_id);
    create index on courses using gin (search_vector);

    create table lessons (
      id uuid primary key default gen_random_uuid(),
      course_id uuid not null references courses on delete cascade,
      position integer not null,
      kind lesson_kind not null,
      title text not null,
      body text not null
    );
    create index on lessons (course_id, position);

    create table assignments (
      lesson_id uuid primary key references lessons on delete cascade,
      prompt text not null
    );

    create table enrollments (
      course_id uuid not null references courses on delete cascade,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null,
      primary key (course_id, user_id)
    );
    create index on enrollments (user_id, created_at desc);

    create table lesson_completions (
      course_id uuid not null,
      user_id uuid not null,
      lesson_id uuid not null references lessons on delete cascade,
      created_at timestamptz(3) not null,
      primary key (course_id, user_id, lesson_id),
      foreign key (course_id, user_id) references enrollments on delete cascade
    );
    create index on lesson_completions (lesson_id);

    -- One row per attempt.
    create table submissions (
      id uuid primary key default gen_random_uuid(),
      course_id uuid not null,
      user_id uuid not null,
      lesson_id uuid not null references assignments on delete cascade,
      attempt_number integer not null,
      answer text not null,
      status submission_status not null default 'submitted',
      feedback text not null default '',
      reviewer_id uuid references users on delete set null,
      reviewed_at timestamptz(3),
      created_at timestamptz(3) not null,
      unique (lesson_id, user_id, attempt_number),
      foreign key (course_id, user_id) references enrollments on delete cascade
    );
    create unique index on submissions (lesson_id, user_id) where status <> 'failed';
    create index on submissions (course_id, created_at, id) where status = 'submitted';
    create index on submissions (course_id, user_id);
    create index on submissions (reviewer_id);

    -- Names are copied at issue, so that a certificate outlives its course and a rename cannot transfer it.
    create table certificates (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      course_id uuid references courses on delete set null,
      holder_name text not null,
      course_title text not null,
      issuer_name text not null,
      assignment_count integer not null,
      issued_at timestamptz(3) not null,
      unique (course_id, user_id)
    );
    create index on certificates (user_id, issued_at desc, id desc);
  `.execute(database);
}
