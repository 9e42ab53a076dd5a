import { useMemo, useState } from 'react';
import { getPicks, putDismissed, resetPicks, type Picks } from '../types/api/picks';
import type { RouteRequest } from '../types/api/route';
import type { FailureKind } from '../types/client';
import { api, failureOf, request } from '../utils/store/api';
import { useAppSelector } from './useAppStore';
import { useLanguage } from './useLanguage';

const { usePicksQuery, useDismissMutation, useResetPicksMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    picks: build.query<Picks, RouteRequest<typeof getPicks>>({
      query: (parts) => request(getPicks, parts),
    }),
    dismiss: build.mutation<unknown, { id: string; dismissed: boolean }>({
      query: ({ id, dismissed }) =>
        request(putDismissed, { body: { articleIds: [id], dismissed } }),
    }),
    resetPicks: build.mutation<unknown, void>({ query: () => request(resetPicks, {}) }),
  }),
});

interface TopPicks {
  picks: Picks | undefined;
  loading: boolean;
  failure: FailureKind | null;
  /** Those of `picks` that the reader wants less of. They keep their place, for the undo. */
  dismissed: string[];
  reload: () => void;
  /** These two give the reason if they failed, and nothing has changed then. */
  setDismissed: (id: string, dismissed: boolean) => Promise<FailureKind | null>;
  reset: () => Promise<FailureKind | null>;
}

/** The picks keep their order while they are being read. What they learn shows at the next load. */
export function usePicks(): TopPicks {
  const lang = useLanguage();
  const lastVisit = useAppSelector(({ feed }) => feed.visit.answer?.since);
  const [since] = useState(lastVisit);
  const { currentData, error, isFetching, refetch } = usePicksQuery({ query: { lang, since } });
  const [[dismiss], [forget]] = [useDismissMutation(), useResetPicksMutation()];
  const [dismissed, setDismissedIds] = useState<string[]>([]);

  const made = useAppSelector(({ reads }) => reads.made);
  const [madeBefore] = useState(made.length);
  const picks = useMemo(() => {
    const marks = made.slice(madeBefore).filter((change) => change.kind === 'mark');
    const read = new Map(marks.map((mark) => [mark.articleId, mark.read]));
    const items = currentData?.items.map((it) => ({ ...it, read: read.get(it.id) ?? it.read }));
    return currentData && items && { ...currentData, items };
  }, [currentData, made, madeBefore]);

  const note = (id: string, on: boolean): void =>
    setDismissedIds((ids) => [...ids.filter((other) => other !== id), ...(on ? [id] : [])]);

  return {
    picks,
    loading: isFetching,
    failure: isFetching ? null : (failureOf(error)?.kind ?? null),
    dismissed,
    reload: () => void refetch(),
    async setDismissed(id, on) {
      note(id, on);
      const failure = failureOf((await dismiss({ id, dismissed: on })).error);
      if (failure) note(id, !on);
      return failure?.kind ?? null;
    },
    async reset() {
      const failure = failureOf((await forget()).error);
      if (failure) return failure.kind;
      setDismissedIds([]);
      void refetch();
      return null;
    },
  };
}
