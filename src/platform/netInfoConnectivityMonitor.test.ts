import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createNetInfoConnectivityMonitor } from "./netInfoConnectivityMonitor";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected=%s as online=%s", (isConnected, expected) => {
  const listener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockImplementation((emitState) => {
    emitState({ isConnected } as NetInfoState);
    return jest.fn();
  });

  createNetInfoConnectivityMonitor().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
