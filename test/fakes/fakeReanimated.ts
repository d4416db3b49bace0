// The parts of Reanimated that the app and Gesture Handler use. Every animation ends at once.
// The library's own mock loads its 300 modules again for each test file.
import { useState } from "react";
import { View } from "react-native";

function returnValue<Value>(value: Value) {
  return value;
}

function createSharedValue<Value>(initialValue: Value) {
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set: (value: Value) => {
      currentValue = value;
    },
  };
}

const layoutAnimation = { duration: () => undefined };

export const fakeReanimated = {
  __esModule: true,
  default: { View, createAnimatedComponent: returnValue },
  Easing: { cubic: returnValue, out: returnValue },
  FadeIn: layoutAnimation,
  FadeInDown: layoutAnimation,
  FadeInUp: layoutAnimation,
  interpolate: returnValue,
  setGestureState: () => undefined,
  useAnimatedStyle: (buildStyle: () => object) => buildStyle(),
  useDerivedValue: (computeValue: () => unknown) => ({ get: computeValue }),
  useEvent: () => undefined,
  useSharedValue: (initialValue: unknown) => useState(() => createSharedValue(initialValue))[0],
  withDelay: (_delayMs: number, value: unknown) => value,
  withRepeat: returnValue,
  withSequence: (...values: unknown[]) => values.at(-1),
  withSpring: returnValue,
  withTiming: returnValue,
};
