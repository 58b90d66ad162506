import { getNetworkStateAsync } from 'expo-network';

/** An unknown network state counts as online. */
export async function isOnline(): Promise<boolean> {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  return isConnected !== false && isInternetReachable !== false;
}
