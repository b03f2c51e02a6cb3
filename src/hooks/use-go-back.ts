import { useRouter } from 'expo-router';

/** Returns a handler that goes back, or to Home when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();

  return () => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}
