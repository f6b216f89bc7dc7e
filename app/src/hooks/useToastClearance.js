import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** How far toasts must rise above their usual place. */
export const useClearance = create(() => ({ height: 0 }));

/** Keeps toasts off the lowest `height` points of this screen. */
export function useToastClearance(height) {
  useFocusEffect(
    useCallback(() => {
      useClearance.setState({ height });
      return () => useClearance.setState({ height: 0 });
    }, [height]),
  );
}
