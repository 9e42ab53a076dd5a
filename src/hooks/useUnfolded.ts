import { useCallback, useState } from 'react';

/** The keys of the open parts of a list, and the function that opens or closes one. */
export function useUnfolded(): [ReadonlySet<string>, (key: string) => void] {
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const flip = useCallback(
    (key: string) =>
      setUnfolded((before) => {
        const after = new Set(before);
        if (!after.delete(key)) after.add(key);
        return after;
      }),
    [],
  );
  return [unfolded, flip];
}
