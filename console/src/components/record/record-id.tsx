/** The one thing that is sure to tell two records apart, in a list and in the history. */
export function RecordId({ id }: { id: string }) {
  return (
    <span className="ml-2 inline-block max-w-28 truncate align-bottom font-mono text-xs/5 font-normal text-muted-foreground">
      {id}
    </span>
  );
}
