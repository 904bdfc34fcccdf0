import { useEffect, useEffectEvent, useRef } from 'react';

/** Reacts when a loaded value gives way to another, but not to the first one after a gap. */
export function useOnChange(value: string | undefined, react: () => void): void {
  const previous = useRef(value);
  const onChange = useEffectEvent(react);
  useEffect(() => {
    if (previous.current && value && previous.current !== value) onChange();
    previous.current = value;
  }, [value]);
}
