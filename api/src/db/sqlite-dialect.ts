// better-sqlite3 waits for a lock by blocking its thread, which would stop every request while an
// import writes. Here nothing blocks: reads have their own connection, and writes sleep and retry.
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { CompiledQuery, SelectQueryNode, SqliteAdapter, SqliteDriver } from "kysely";
import { SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import type {
  DatabaseConnection,
  Dialect,
  Driver,
  SqliteDatabase,
  TransactionSettings,
} from "kysely";
import QuickLRU from "quick-lru";

const LONGEST_PAUSE_MS = 50;
const STATEMENTS_KEPT = 50;
const LOG_BYTES_KEPT = 16 * 1024 * 1024;

async function whenUnlocked<Result>(attempt: () => Result): Promise<Awaited<Result>> {
  for (let pause = 1; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
    try {
      return await attempt();
    } catch (error) {
      const locked = error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY");
      if (!locked) throw error;
      await sleep(pause);
    }
  }
}

/** Kysely prepares a statement anew each time, which costs more than running a small one. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const prepared = new QuickLRU<string, Sqlite.Statement>({ maxSize: STATEMENTS_KEPT });
  return {
    prepare(sql) {
      if (!prepared.has(sql)) prepared.set(sql, database.prepare(sql));
      return prepared.get(sql)!;
    },
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

/** One connection, which Kysely's own driver lends to one caller at a time. */
function lane(file: string) {
  return new SqliteDriver({
    async database() {
      const database = new Sqlite(file, { timeout: 0 });
      await whenUnlocked(() => {
        database.pragma("journal_mode = WAL");
        database.pragma("synchronous = FULL");
        database.pragma(`journal_size_limit = ${LOG_BYTES_KEPT}`);
      });
      return reusingStatements(database);
    },
  });
}

type Lanes = Record<"writes" | "reads" | "snapshots", SqliteDriver>;

/** Borrows a lane for each statement, or keeps one for the length of a transaction. */
class Session implements DatabaseConnection {
  private readonly lanes: Lanes;
  private held: { lane: SqliteDriver; connection: DatabaseConnection } | null = null;

  constructor(lanes: Lanes) {
    this.lanes = lanes;
  }

  async executeQuery<Row>(query: CompiledQuery) {
    if (this.held) return this.runOn<Row>(this.held.connection, query);
    const reads = SelectQueryNode.is(query.query) || /^\s*select\b/i.test(query.sql);
    const lane = reads ? this.lanes.reads : this.lanes.writes;
    const connection = await lane.acquireConnection();
    return this.runOn<Row>(connection, query).finally(() => lane.releaseConnection());
  }

  streamQuery<Row>(query: CompiledQuery) {
    if (!this.held) throw new Error("Rows can be streamed only inside a transaction.");
    return this.held.connection.streamQuery<Row>(query);
  }

  /** A writer takes the lock at once: asking for it after a read can fail for good. */
  async begin({ accessMode }: TransactionSettings) {
    const writes = accessMode !== "read only";
    const lane = writes ? this.lanes.writes : this.lanes.snapshots;
    this.held = { lane, connection: await lane.acquireConnection() };
    await this.executeQuery(CompiledQuery.raw(writes ? "begin immediate" : "begin"));
  }

  async end(how: "commit" | "rollback") {
    await this.executeQuery(CompiledQuery.raw(how));
    await this.release();
  }

  async release() {
    await this.held?.lane.releaseConnection();
    this.held = null;
  }

  private runOn<Row>(connection: DatabaseConnection, query: CompiledQuery) {
    return whenUnlocked(() => connection.executeQuery<Row>(query));
  }
}

function createDriver(file: string): Driver {
  const lanes: Lanes = { writes: lane(file), reads: lane(file), snapshots: lane(file) };
  return {
    async init() {
      for (const each of Object.values(lanes)) await each.init();
    },
    acquireConnection: async () => new Session(lanes),
    beginTransaction: (session: Session, settings) => session.begin(settings),
    commitTransaction: (session: Session) => session.end("commit"),
    rollbackTransaction: (session: Session) => session.end("rollback"),
    releaseConnection: (session: Session) => session.release(),
    async destroy() {
      for (const each of Object.values(lanes)) await each.destroy();
    },
  };
}

/** Migrations run in a transaction, whose lock keeps other processes out. */
class LockingAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  return {
    createDriver: () => createDriver(file),
    createAdapter: () => new LockingAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
