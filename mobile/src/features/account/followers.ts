/** A feature that keeps part of the account on the phone. */
interface Follower<Body> {
  /** Fetched at each sync, once the write queue has drained. */
  path: string;
  /** Takes the server's answer. It is never older than a write that the phone has queued. */
  receive(body: Body): void;
  /** Clears the account's data: at sign-out, at deletion, and before another account signs in. */
  forget(): Promise<void> | void;
}

export const followers = new Set<Follower<unknown>>();

export function followAccount<Body>(signal: AbortSignal, follower: Follower<Body>) {
  if (signal.aborted) return;
  followers.add(follower);
  signal.addEventListener("abort", () => followers.delete(follower));
}
