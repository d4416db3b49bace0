import { act, screen } from "@testing-library/react-native";

import { renderComponent } from "@test/renderComponent";

import { LOAD_TIMEOUT_MS, PageSpinner } from "./PageSpinner";

const onTimeout = jest.fn();

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderComponent(<PageSpinner loadedBytes={0} onTimeout={onTimeout} />);
});

afterEach(() => {
  jest.useRealTimers();
});

it("times out when no byte arrives", () => {
  advanceTime(LOAD_TIMEOUT_MS);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

it("restarts the timeout when bytes arrive", async () => {
  advanceTime(LOAD_TIMEOUT_MS - 1);

  await screen.rerenderAsync(<PageSpinner loadedBytes={8192} onTimeout={onTimeout} />);

  advanceTime(LOAD_TIMEOUT_MS - 1);
  expect(onTimeout).not.toHaveBeenCalled();
});
