import { memoize } from '@inbox/core/memoize';
import {
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type PostgresPool,
  type QueryCompiler,
} from 'kysely';
import type { Connection } from './connection';
import type { Database } from './database';
import { toSnakeCase } from './identifier-case';

const getStoredName = memoize(toSnakeCase);

/** Kysely's CamelCasePlugin has the same effect, but copies the syntax tree of every query. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(getStoredName(identifier));
  }
}

// Each transaction has its own Kysely instance, and a new compiler binds about 100 methods.
const sharedCompiler = new SnakeCaseCompiler();

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return sharedCompiler;
  }
}

interface ConnectionSource {
  connect: () => Promise<Connection>;
  end: () => Promise<void>;
}

export function createQueryBuilder(source: ConnectionSource): Database {
  // A Connection lacks only the overload for cursors, which Kysely calls only if given a Cursor class.
  return new Kysely({ dialect: new SnakeCaseDialect({ pool: source as unknown as PostgresPool }) });
}
