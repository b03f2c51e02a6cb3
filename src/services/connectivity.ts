import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

/**
 * Sets the online state itself. On Android, NetInfo's listeners also receive the system's verdict,
 * which is false on a network without internet access, and no event follows an unchanged probe.
 */
function handleProbeResponse({ status }: Response): Promise<boolean> {
  const isHealthy = status === 200;
  onlineManager.setOnline(isHealthy);
  return Promise.resolve(isHealthy);
}

/**
 * Keeps TanStack Query's online state current until the returned function is called.
 * "Online" means that our server answers, so an unreachable server also shows the offline state.
 */
export function watchConnectivity(apiBaseUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: handleProbeResponse,
    useNativeReachability: false,
  });
  const removeNetInfoListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // While a probe is running, reachability is null and the previous state stands.
    if (isConnected === false) onlineManager.setOnline(false);
    else if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  // A suspended iOS app misses network changes.
  const removeFocusListener = focusManager.subscribe((isFocused) => {
    if (isFocused) void NetInfo.refresh();
  });

  return () => {
    removeNetInfoListener();
    removeFocusListener();
  };
}

/** Probes the server at once. While offline, NetInfo already probes every few seconds. */
export function recheckConnectivity(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}
