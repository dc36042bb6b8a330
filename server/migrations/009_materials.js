export async function up(knex) {
  await knex.raw(`
    create table materials (
      id uuid primary key default gen_random_uuid(),
      batch_id uuid not null references batches on delete cascade,
      title text not null,
      chapter text not null default '',
      type text not null check (type in ('pdf', 'image', 'note')),
      -- For a note published from a doubt, this is the photo of the question.
      file_url text,
      body text,
      picture_urls text[] not null default '{}',
      formulae json,
      source_doubt_id uuid unique,
      -- Counts changes to the content. A new title or chapter is not one.
      revision integer not null default 1,
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now(),
      check ((type = 'note') = (body is not null)),
      check (type = 'note' or file_url is not null)
    );
    create index materials_batch_index on materials (batch_id, chapter, created_at);

    create table material_views (
      user_id uuid not null references users on delete cascade,
      material_id uuid not null references materials on delete cascade,
      revision integer not null,
      primary key (user_id, material_id)
    );
    create index material_views_material_index on material_views (material_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table material_views, materials');
}
