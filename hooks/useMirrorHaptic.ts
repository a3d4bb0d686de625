import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { DayState } from '@/services/reflections/dayState';

/** Plays a success haptic when the day on the focused screen gets a new mirror. */
export function useMirrorHaptic({ period, reflection }: DayState): void {
  const isFocused = useIsFocused();
  const date = period.id;
  const generatedAt = reflection?.generatedAt;
  const previous = useRef({ date, generatedAt });

  useEffect(() => {
    const isNewMirror =
      date === previous.current.date &&
      generatedAt !== undefined &&
      generatedAt !== previous.current.generatedAt;
    previous.current = { date, generatedAt };
    if (isNewMirror && isFocused) void notificationAsync(NotificationFeedbackType.Success);
  }, [date, generatedAt, isFocused]);
}
