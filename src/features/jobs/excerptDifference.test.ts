import { excerptDifference } from "./excerptDifference";

const TEN_WORDS = "1 2 3 4 5 6 7 8 9 10 ";

it("keeps a short text whole", () => {
  expect(excerptDifference("Tiles are not included.", "Tiles are included.")).toBe(
    "Tiles are not included.",
  );
});

it("keeps ten words on each side of the difference", () => {
  const buildText = (word: string) => `Start ${TEN_WORDS}${word} ${TEN_WORDS}End`;

  expect(excerptDifference(buildText("excluded"), buildText("included"))).toBe(
    `… ${TEN_WORDS}excluded ${TEN_WORDS}…`,
  );
});

it("keeps everything between two differences", () => {
  const text = `New ${TEN_WORDS.repeat(5)}new`;

  expect(excerptDifference(text, `Old ${TEN_WORDS.repeat(5)}old`)).toBe(text);
});
