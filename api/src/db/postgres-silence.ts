// A connection can go silent without closing, as after a failover or when a firewall forgets it.
// A limit on every statement would also end a fair wait behind an import, a migration or a restore.
// So when an answer is late, a new connection asks whether the database is still working on it.
import type { Socket } from "node:net";
import pg from "pg";

/** The database must give up on a silent connection too, or it would keep that one's locks. */
const SET_UP = `select pg_backend_pid() as pid,
  set_config('idle_in_transaction_session_timeout', '60s', false),
  set_config('tcp_keepalives_idle', '60', false)`;

const AT_WORK = `select from pg_stat_activity
  where pid = $1 and wait_event_type is distinct from 'Client'`;

/** A lost connection fails its own query. Unheard, it would end the process. */
export const ignoreError = () => {};

async function isAtWork(connectionString: string, pid: number, patienceMs: number) {
  const client = new pg.Client({ connectionString }).on("error", ignoreError);
  const deadline = setTimeout(() => client.connection.stream.destroy(), patienceMs);
  try {
    await client.connect();
    return (await client.query(AT_WORK, [pid])).rowCount === 1;
  } catch {
    return false;
  } finally {
    await client.end();
    clearTimeout(deadline);
  }
}

export async function watchForSilence(client: pg.Client, url: string, patienceMs: number) {
  const socket = client.on("error", ignoreError).connection.stream as Socket;
  let pid = 0;
  let answeredUpTo = socket.bytesWritten;
  client.on("drain", () => (answeredUpTo = socket.bytesWritten));

  socket.setTimeout(patienceMs).on("timeout", async () => {
    if (socket.bytesWritten === answeredUpTo) return;
    const heard = socket.bytesRead;
    const isAlive = (await isAtWork(url, pid, patienceMs)) || socket.bytesRead > heard;
    if (isAlive) socket.setTimeout(patienceMs);
    else socket.destroy(new Error("The database has stopped answering."));
  });
  // Once we have said goodbye, a reply that never comes must not keep the process alive.
  socket.once("finish", () => socket.destroy());

  pid = (await client.query(SET_UP)).rows[0].pid;
}
