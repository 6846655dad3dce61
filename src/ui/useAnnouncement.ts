import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsLockedContext } from './IsLockedContext';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = use(IsLockedContext);
  const announcedMessageRef = useRef<string>(undefined);

  useEffect(() => {
    if (isLocked || message === announcedMessageRef.current) return;
    announcedMessageRef.current = message;
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [isLocked, message]);
}
