const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const owner = (column) => column.notNull().references('accounts.id').onDelete('cascade');

/** Instants are ISO text in UTC, which sorts and compares alike in both databases. */
export async function createTables(db, types) {
  // Kysely runs SQLite's migrations outside a transaction, so a cut-off run must be repeatable.
  const table = (name) => db.schema.createTable(name).ifNotExists();

  await table('accounts')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('paid_plan', 'text')
    .addColumn('paid_until', 'text')
    .execute();

  await table('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('account_id', 'text', owner)
    .addColumn('expires_at', 'text', required)
    .execute();
  await db.schema
    .createIndex('tokens_by_account')
    .ifNotExists()
    .on('tokens')
    .column('account_id')
    .execute();

  await table('backups')
    .addColumn('account_id', 'text', owner)
    .addColumn('slot', 'integer', required)
    .addColumn('generation', 'integer', required)
    .addColumn('revision', 'text', required)
    .addColumn('body', types.bytes, required)
    .addPrimaryKeyConstraint('backups_key', ['account_id', 'slot'])
    .execute();

  await table('free_questions')
    .addColumn('account_id', 'text', owner)
    .addColumn('fingerprint', 'text', required)
    .addColumn('month', 'text', required)
    .addColumn('number', 'integer', required)
    .addPrimaryKeyConstraint('free_questions_key', ['account_id', 'fingerprint'])
    .addUniqueConstraint('free_questions_number', ['account_id', 'month', 'number'])
    .execute();

  await table('sign_in_attempts')
    .addColumn('key', 'text', key)
    .addColumn('attempts', 'integer', required)
    .addColumn('resets_at', 'text', required)
    .execute();
}
