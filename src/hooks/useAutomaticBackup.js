import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectBackup } from '../store/backupSlice.js';
import { nudgeBackup, resumeBackup } from '../store/syncThunks.js';
import { useOnForeground } from './useOnForeground.js';
import { useServices } from './useServices.js';

/** Syncs at launch, at sign-in, on reconnect and on coming to the front. `commit` sees to it after a change. */
export function useAutomaticBackup() {
  const dispatch = useDispatch();
  const { watchReconnect } = useServices();
  const isSignedIn = useSelector((state) => selectBackup(state).isSignedIn);

  useOnForeground(() => dispatch(nudgeBackup()));
  useEffect(() => {
    if (!isSignedIn) return undefined;
    dispatch(resumeBackup());
    return watchReconnect(() => dispatch(nudgeBackup()));
  }, [dispatch, isSignedIn, watchReconnect]);
}
