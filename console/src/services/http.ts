import type { FileFaultDetails, StaffErrorBody } from "@kvarter/core";
import { awaitToken, useSignIn } from "./sign-in-store";

type RefusalBody = Partial<StaffErrorBody> & FileFaultDetails;

/** The server answered, and said no. */
export class Refused extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export function isRefused(error: unknown, status: number): error is Refused {
  return error instanceof Refused && error.status === status;
}

/** The server may have done what was asked, and only its answer been lost. */
export const isUnanswered = (error: unknown) => !(error instanceof Refused) || error.status >= 500;

/** Who saved first, if that is why a write was refused. */
export function conflictOf<Current>(error: unknown) {
  return isRefused(error, 409) ? (error.body as StaffErrorBody<Current>).conflict : undefined;
}

interface Call {
  method?: "GET" | "POST" | "PUT" | "DELETE";
  query?: object;
  body?: object;
  signal?: AbortSignal;
  token?: string;
}

export async function send(path: string, { method, query = {}, body, signal, token }: Call) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const isFile = body instanceof File;
  const response = await fetch(given.length ? `${path}?${new URLSearchParams(given)}` : path, {
    method,
    signal,
    body: isFile ? body : JSON.stringify(body),
    headers: {
      ...(body && { "content-type": isFile ? "application/octet-stream" : "application/json" }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  if (response.ok) return response;
  // A proxy's error page is not JSON.
  throw new Refused(response.status, await response.json().catch(() => ({})));
}

/** If the sign-in has run out, the call waits until the editor has signed in again. */
export async function sendAsStaff(path: string, call: Call = {}): Promise<Response> {
  const token = await awaitToken();
  try {
    return await send(`/staff${path}`, { ...call, token });
  } catch (error) {
    if (!isRefused(error, 401) && !isRefused(error, 403)) throw error;
    if (useSignIn.getState().token === token) useSignIn.setState({ token: null });
    return sendAsStaff(path, call);
  }
}

export async function askStaffApi<Answer>(path: string, call?: Call): Promise<Answer> {
  return (await sendAsStaff(path, call)).json();
}
