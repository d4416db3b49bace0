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

it.each([
  ["Tubo 1⅜", "Tubo 1 3/8"],
  ["Tubo 1½", "Tubo 1½"],
  ["Tubo 1⁵⁄₁₆", "Tubo 1 5/16"],
  ["Tubi ⅜⅝ e ⅜2", "Tubi 3/8 5/8 e 3/8 2"],
  ["10⁶ cicli", "10^6 cicli"],
  ["10⁻⁴ bar", "10^-4 bar"],
  ["CO₂, linea 3₁", "CO2, linea 3_1"],
  ["①2 prese", "1 2 prese"],
  ["1\ufe0f\u20e32 prese", "1 2 prese"],
  ["1\u200b⅜", "1 3/8"],
  ["2㉑, 1⒈, 10㎡2", "2 21, 1 1., 10m2 2"],
  ["5➕3➗4", "5+3÷4"],
  ["3✕2,5", "3×2,5"],
  ["3\u22154", "3/4"],
  ["2\u{1F4A1}40 W", "2 40 W"],
  ["Pendenza 5‰", "Pendenza 5 per mille"],
  ["400/√3 ≠ 220", "400/?3 <> 220"],
])("keeps the numbers of %j in %j", (text, expected) => {
  expect(convertToLatin1(text)).toBe(expected);
});
