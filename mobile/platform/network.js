import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // By default NetInfo keeps probing a Google address. Our own requests already tell whether the server answers.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/api/health`, reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      let last;
      // NetInfo calls at once with the present state, and again for details such as signal strength.
      return NetInfo.addEventListener(({ isConnected, type }) => {
        const link = isConnected === false ? 'none' : type;
        if (last && link !== last) listener(link !== 'none');
        last = link;
      });
    },
  };
}
