import { convertToLatin1 } from "./latin1";

it.each([
  ["Quadro dell’unità – 50€", "Quadro dell'unità - 50 EUR"],
  ["€50 (20€)", "EUR 50 (20 EUR)"],
  ["“Smart” switch…", '"Smart" switch...'],
  ["Cavo 2,5 mm² a 90°, ½ pollice", "Cavo 2,5 mm² a 90°, ½ pollice"],
  ["unita\u0300", "unità"],
  ["Terra ≤ 20 Ω, tubo ⅜″", "Terra <= 20 ohm, tubo 3/8''"],
  ["Wallbox Škoda", "Wallbox Skoda"],
  ["Lights \u{1F4A1} done", "Lights done"],
  ["First\nsecond\tthird", "First second third"],
  ["Insegna 北京", "Insegna ??"],
])("converts %j to %j", (text, expected) => {
  expect(convertToLatin1(text)).toBe(expected);
});
