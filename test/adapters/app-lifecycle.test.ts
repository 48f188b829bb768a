import { AppState } from "react-native";
import { appLifecycle } from "@/platform/expo/app-lifecycle";

test.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
])("reports the state %s as isActive=%s", (state, expectedIsActive) => {
  const listener = jest.fn();
  appLifecycle.addListener(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});
