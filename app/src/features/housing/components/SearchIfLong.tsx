import { type ComponentProps, type ReactElement, useState } from 'react';
import { SearchStrip } from '@/components';

const FEW_ROWS = 8;

type SearchIfLongProps = ComponentProps<typeof SearchStrip> & { query: { items: unknown[] } };

/** A picker's search, once its list has been too long to take in at a glance. */
export function SearchIfLong({ query, ...search }: SearchIfLongProps): ReactElement | null {
  const [isNeeded, setIsNeeded] = useState(false);
  if (!isNeeded && query.items.length > FEW_ROWS) setIsNeeded(true);
  return isNeeded ? <SearchStrip {...search} /> : null;
}
