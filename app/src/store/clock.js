import { localDay } from '@dog-app/domain/calendar/days';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

const MINUTE = 60_000;

const reading = () => ({ now: Date.now(), today: localDay(new Date()) });

/** `{ now, today }`, renewed every minute and on return to the foreground. Select from it. */
export const useClock = create(reading);

export const useToday = () => useClock(({ today }) => today);

/** Reads the clock afresh, for the moment of an action. */
export function readClock() {
  useClock.setState(reading());
  return useClock.getState();
}

export function useRunningClock() {
  useEffect(() => {
    let timer;
    function tick() {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE - (readClock().now % MINUTE));
    }
    tick();
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, []);
}
