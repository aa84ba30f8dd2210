import { useEffect, useState } from 'react';
import { useServices } from '../../common/ServicesContext';
import { useFileUris } from './useFileUris';

/** Reads a text file of a loaded site. Returns { text, hasFailed, retry }; text is undefined while it loads. */
export function useSiteFileText(slug, fileKey) {
  const { siteContent } = useServices();
  const { getMediaUri } = useFileUris(slug);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const uri = fileKey && getMediaUri(fileKey);
  const currentResult = result?.fileKey === fileKey ? result : null;
  const isLoaded = currentResult?.text !== undefined;

  useEffect(() => {
    if (!fileKey || isLoaded) return undefined;
    let isCurrent = true;
    siteContent
      .readText(slug, fileKey)
      .then(
        (text) => ({ text }),
        () => ({ hasFailed: true }),
      )
      .then((outcome) => isCurrent && setResult({ fileKey, ...outcome }));
    return () => {
      isCurrent = false;
    };
  }, [siteContent, slug, fileKey, isLoaded, uri, attemptCount]);

  function retry() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { text: currentResult?.text, hasFailed: currentResult?.hasFailed ?? false, retry };
}
