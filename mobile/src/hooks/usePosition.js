import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/CoreContext.js';
import { useIsPreloaded } from '../context/PreloadContext.js';

// The key has no account id, so the query is never written to disk.
const POSITION_KEY = ['position'];
const POSITION_STALE_MS = 30_000;

async function readPosition(location) {
  if ((await location.permission()) === 'denied') return { errorCode: 'location_denied' };
  try {
    return { position: await location.current() };
  } catch (error) {
    return { errorCode: error.code };
  }
}

// On Android a system dialog backgrounds the app, so retrying on every return would loop. A denial shows no dialog.
const getStaleTime = ({ state }) => (state.data?.errorCode === 'location_denied' ? 0 : POSITION_STALE_MS);

/** Reads the position, asking for the permission once, and again when the screen or the app returns to the front. */
export function usePosition() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data, isPending, refetch } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => readPosition(location),
    staleTime: getStaleTime,
    subscribed: !useIsPreloaded(),
  });

  useFocusEffect(
    useCallback(() => {
      const refetchIfStale = () =>
        queryClient.refetchQueries({ queryKey: POSITION_KEY, stale: true }, { cancelRefetch: false });
      refetchIfStale();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') refetchIfStale();
      });
      return () => subscription.remove();
    }, [queryClient]),
  );

  return { position: data?.position, errorCode: data?.errorCode, isLocating: isPending, refreshPosition: refetch };
}

/** Returns the position that `usePosition` last read, or undefined. Never asks for the permission. */
export const useLastPosition = () => useQueryClient().getQueryData(POSITION_KEY)?.position;
