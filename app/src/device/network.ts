import NetInfo from '@react-native-community/netinfo';

// Left to itself, NetInfo polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchOnline(listener: (online: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
