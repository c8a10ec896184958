import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

/** Gives a function that hands an error from async work to the nearest error boundary. */
export function useRaise() {
  const [, setState] = useState();
  return useCallback(
    (error) =>
      setState(() => {
        throw error;
      }),
    [],
  );
}

/**
 * The result of the thunk `lookUp(...args)`, read again when the named revision moves. Undefined until the first
 * result, after which the previous one shows until the next arrives. `args` must be plain data, or null to wait.
 */
export function useLookUp(lookUp, args, revisionName) {
  const dispatch = useDispatch();
  const raise = useRaise();
  const revision = useSelector((state) => args && state.revisions[revisionName]);
  const [result, setResult] = useState();
  const argsJson = args && JSON.stringify(args);

  useEffect(() => {
    if (!argsJson) return undefined;
    let isWanted = true;
    dispatch(lookUp(...JSON.parse(argsJson))).then((found) => isWanted && setResult(found), raise);
    return () => {
      isWanted = false;
    };
  }, [dispatch, raise, lookUp, argsJson, revision]);
  return result;
}
