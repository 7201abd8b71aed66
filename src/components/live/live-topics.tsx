"use client";

import type { LiveTopic } from "@houselights/core/venues/live-topics";
import { useRouter } from "next/navigation";
import { useEffect, useEffectEvent } from "react";

const listeners = new Set<(topic?: LiveTopic) => void>();

/** With no topic, anything may have changed: the link was down. */
export function announceChange(topic?: LiveTopic): void {
  listeners.forEach((listener) => listener(topic));
}

export function useLiveTopics(topics: LiveTopic[], onChange: () => void): void {
  const hear = useEffectEvent((topic?: LiveTopic) => {
    if (!topic || topics.includes(topic)) onChange();
  });
  useEffect(() => {
    const listener = (topic?: LiveTopic): void => hear(topic);
    listeners.add(listener);
    return (): void => void listeners.delete(listener);
  }, []);
}

let plannedRefresh: ReturnType<typeof setTimeout> | undefined;

/** Keeps the page that renders it up to date. Changes that come together cause one refresh. */
export function RefreshOn({ topics }: { topics: LiveTopic[] }): null {
  const router = useRouter();
  useLiveTopics(topics, () => {
    plannedRefresh ??= setTimeout(() => {
      plannedRefresh = undefined;
      router.refresh();
    }, 20);
  });
  return null;
}
