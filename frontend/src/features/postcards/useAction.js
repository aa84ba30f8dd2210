import { useRef, useState } from 'react';

/**
 * Runs one asynchronous action at a time and ignores a second press. Returns { run, runningName, failedName },
 * where the names are those given to run(name, action).
 */
export function useAction() {
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ runningName: null, failedName: null });

  async function run(name, action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ runningName: name, failedName: null });
    const failedName = await action().then(
      () => null,
      () => name,
    );
    isRunningRef.current = false;
    setState({ runningName: null, failedName });
  }

  return { ...state, run };
}
