import NetInfo from '@react-native-community/netinfo';

/** Gives a function that calls its listener whenever a connection returns, until the function it returns is called. */
export const createReconnectWatch = (apiUrl) => (listener) => {
  // Left alone, NetInfo probes a Google host. Configuring drops earlier listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  let wasOnline = true;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = Boolean(isConnected) && isInternetReachable !== false;
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
};
