import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

/**
 * Keeps TanStack Query's online state current until the returned function is called.
 * "Online" means that our server answers, so an unreachable server also shows the offline state.
 */
export function watchConnectivity(apiBaseUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // While a probe is running, reachability is null and the previous state stands.
    if (isConnected === false) onlineManager.setOnline(false);
    else if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
}

/** Probes the server at once. While offline, NetInfo already probes every few seconds. */
export function recheckConnectivity(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}
