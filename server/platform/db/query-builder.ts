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
import { memoize } from '../memoize';

const getStoredName = memoize(toSnakeCase);

/** Kysely's CamelCasePlugin has the same effect, but copies the syntax tree of every query. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(getStoredName(identifier));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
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
