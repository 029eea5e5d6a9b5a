export interface ApiCall {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** From the root, with any query: `/zones?since=…`. */
  path: string;
  body?: unknown;
  token?: string | null;
}

export interface ApiReply {
  status: number;
  body: unknown;
}

export interface Api {
  /** Resolves with whatever the API answered, refusals included. Rejects if it did not answer. */
  send(call: ApiCall): Promise<ApiReply>;
}
