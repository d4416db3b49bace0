import { getInitials } from "./initials";

it.each([
  ["Marco Ferri", "MF"],
  ["Via Roma flat", "VR"],
  ["giulia", "G"],
  ["mario.rossi", "MR"],
  ["Élise & (Òscar)", "ÉÒ"],
  ["🔌 Bar 900", "B9"],
  ["🔌", "?"],
])("getInitials(%j) returns %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
