import { searchOutline } from 'ionicons/icons';
import { useEffect, useRef } from 'react';
import { Icon } from './Icon';

export interface Option<T extends string = string> {
  value: T;
  label: string;
}

interface FilterProps<T extends string> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function FilterChips<T extends string>({ label, options, value, onChange }: FilterProps<T>) {
  return (
    <div role="group" aria-label={label} className="flex flex-wrap gap-2">
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
          className="min-h-9 rounded-full border bg-white px-3.5 text-sm font-medium hover:border-brand aria-pressed:border-brand aria-pressed:bg-brand aria-pressed:text-white pointer-coarse:min-h-11"
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}

interface SearchProps {
  label: string;
  maxLength?: number;
  /** Called with the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchBox({ label, maxLength = 40, onSearch }: SearchProps) {
  const timer = useRef<number>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return (
    <div className="relative min-w-56">
      <Icon icon={searchOutline} className="absolute top-3 left-3 size-5 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={maxLength}
        className="control pl-10 text-sm"
        onChange={({ target }) => {
          clearTimeout(timer.current);
          timer.current = window.setTimeout(() => onSearch(target.value.trim()), 250);
        }}
      />
    </div>
  );
}
