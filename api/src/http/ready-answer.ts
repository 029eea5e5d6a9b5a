/** JSON that is already text or bytes, with headers of its own such as Cache-Control. */
export class ReadyAnswer {
  readonly content: string | Buffer;
  readonly headers: Record<string, string>;

  constructor(content: string | Buffer, headers: Record<string, string> = {}) {
    this.content = content;
    this.headers = headers;
  }
}
