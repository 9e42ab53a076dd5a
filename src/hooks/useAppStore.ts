import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState, Services } from '../utils/store/rootState';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The client, device and clock that thunks are given, for hooks that need no slice. */
export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, services) => services);
}
