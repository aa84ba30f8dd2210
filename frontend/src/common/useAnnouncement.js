import { useEffect } from 'react';
import { useAdapters } from './ServicesContext';

/** Has the screen reader speak message whenever it changes to a non-empty value. */
export function useAnnouncement(message) {
  const { accessibility } = useAdapters();
  useEffect(() => {
    if (message) accessibility.announce(message);
  }, [accessibility, message]);
}
