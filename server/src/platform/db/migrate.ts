import {OperatorError} from '../settings';
import type {Engine} from './dialects';
import {type Migration, schemaBuilder} from './schemaBuilder';

export function migrate(engine: Engine, migrations: Record<string, Migration>): Promise<void> {
  return engine.migrateAlone(async db => {
    const schema = schemaBuilder(db, engine);
    await schema.addTable('migrations', {name: 'id'}, {primary: ['name']});
    const applied = (await db.selectFrom('migrations').select('name').execute()).map(
      row => row.name,
    );
    const unknown = applied.find(name => !(name in migrations));
    if (unknown) {
      throw new OperatorError(`The database is from a newer release (migration ${unknown}).`);
    }
    for (const [name, migration] of Object.entries(migrations)) {
      if (!applied.includes(name)) {
        await migration(schema);
        await db.insertInto('migrations').values({name}).execute();
      }
    }
  });
}
