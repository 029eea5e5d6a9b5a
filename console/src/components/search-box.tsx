import { Search } from "lucide-react";
import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { Input } from "./inputs";

interface Props {
  label: string;
  value: string | undefined;
  onSearch(text: string | undefined): Promise<void>;
}

/** Shows what is being typed until the address has caught up with it. */
export function SearchBox({ label, value = "", onSearch }: Props) {
  const [typed, setTyped] = useState<string | null>(null);
  const search = useDebouncedCallback(async (text: string) => {
    await onSearch(text || undefined);
    setTyped((latest) => (latest === text ? null : latest));
  }, 200);
  return (
    <span className="relative w-full sm:w-64">
      <Search className="pointer-events-none absolute top-1/2 left-3 -translate-y-1/2 text-muted-foreground" />
      <Input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        className="pl-9"
        value={typed ?? value}
        onChange={({ target }) => {
          setTyped(target.value);
          void search(target.value);
        }}
      />
    </span>
  );
}
