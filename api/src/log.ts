/** An error without its message, in which databases and mail servers quote what users sent. */
export function traceOf(error: unknown) {
  const { name, code, stack = "" } = Object(error) as Partial<NodeJS.ErrnoException>;
  return { error: name, code, at: stack.match(/(?<=^ {4}at ).*/gm) };
}
