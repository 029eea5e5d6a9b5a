import { describe, expect, test } from "vitest";
import { paintedPlate } from "../../test/support/painted-plate.ts";
import { bareSign, isOpenQuestion, plateLines, readSignpost } from "../src/index.ts";
import { readPhoto } from "../src/sign/photo/index.ts";

const signsOn = (...plate) => readPhoto(paintedPlate(...plate)).signs;
const drawn = (sign) => plateLines(sign).map(({ text, red }) => (red ? `red ${text}` : text));
const plateOf = (sign) => readSignpost({ signs: [sign], noPaymentSeen: true }, []).plates[0];
const red = (text) => ({ text, ink: "red" });

function outOfFocus(lines) {
  const { boxes, pixels } = paintedPlate(lines);
  const data = pixels.data.map((_, at) => 128 + 100 * Math.sin(Math.floor(at / 4) / 12));
  return { boxes, pixels: { ...pixels, data } };
}

test("a photo is called blurred also when some of its text was made out", () => {
  expect(readPhoto(outOfFocus(["2 timer"])).blurred).toBe(true);
  expect(readPhoto(paintedPlate(["2 timer"])).blurred).toBe(false);
});

describe("the lines of a photo", () => {
  test("come from the top and from the left, in whatever order they were found", () => {
    const photo = paintedPlate([
      "2 timer",
      { text: "Lordag", y: 54, width: 60 },
      { text: "9-14", x: 105, y: 50, width: 55 },
    ]);
    photo.boxes.reverse();
    expect(readPhoto(photo).signs.map(drawn)).toEqual([["2 timer", "Lørdag 9-14"]]);
  });

  test("stay apart on a slanted plate, where their boxes overlap", () => {
    const lines = ["Kun med gyldig", "P-tilladelse"].map((text, at) => ({
      text,
      y: 20 + 25 * at,
      height: 70,
    }));
    expect(drawn(signsOn(lines)[0])).toEqual(["Kun med gyldig", "P-tilladelse"]);
  });

  test("leave out a neighbouring sign, bolts and windows", () => {
    const neighbour = { text: "7-9", x: 320, y: 20, width: 60 };
    expect(signsOn(["2 timer", "8-18", "口口", "o", neighbour]).map(drawn)).toEqual([
      ["2 timer", "8-18"],
    ]);
  });

  test.each([
    ["（8 - 17）", "(8-17)"],
    ["7.30 – 16", "7.30-16"],
    ["1/2 time", "½ time"],
    ["11/2time", "1½ time"],
    ["1½ time", "1½ time"],
    ["1/2-31/3", "1/2-31/3"],
    ["12kr.pr.time", "12 kr. pr. time"],
    ["P-skive pakraevet", "P-skive påkrævet"],
    ["Elbilerundtaget", "Elbiler undtaget"],
    ["818", "818"],
  ])("turn %s into %s", (read, mended) => {
    expect(signsOn([read])[0].words).toBe(mended);
  });
});

describe("red hours", () => {
  const plates = [
    { plate: "white", ink: "black" },
    { plate: "yellow", ink: "black" },
    { plate: "blue", ink: "white" },
    { plate: "black", ink: "white" },
  ];
  const lights = { day: [1, 1, 1], dusk: [0.3, 0.33, 0.5], "a sodium lamp": [0.8, 0.5, 0.2] };

  describe.each(Object.keys(lights))("by %s", (light) => {
    test.each(plates)("are told from $ink on $plate", (colours) => {
      const [sign] = signsOn(["1 time", "8-18", "(8-14)", red("8-18")], {
        ...colours,
        light: lights[light],
      });
      expect(drawn(sign)).toEqual(["1 time", "8-18", "(8-14)", "red 8-18"]);
    });
  });

  test.each([
    [{ black: "8-18", bracketed: "(8-14)", red: "10-16" }],
    [{ black: "8-18", bracketed: "(8-14)", red: "8-18" }],
    [{ black: "7-9", bracketed: "", red: "10-16" }],
    [{ black: "", bracketed: "", red: "10-16" }],
  ])("mean the same as in the hour fields, with nothing to ask: %o", (hours) => {
    const [sign] = signsOn(
      ["P", "1 time", hours.black, hours.bracketed, red(hours.red)].filter(Boolean),
    );
    const { rules, unread, questions } = plateOf(sign);
    expect(rules).toEqual(plateOf({ ...bareSign("parking"), limit: "1 time", hours }).rules);
    expect([...unread, ...questions.filter(isOpenQuestion)]).toEqual([]);
  });

  test("keep their place above an exception, and words in red are only words", () => {
    const [sign] = signsOn(["1 time", "(8-14)", red("10-16"), red("Elbiler undtaget")]);
    expect(drawn(sign)).toEqual(["1 time", "(8-14)", "red 10-16", "Elbiler undtaget"]);
  });
});

describe("the sign above the lines", () => {
  test.each([
    [["P", "2 timer"], "parking"],
    [["P", "Privatomrade", "2 timer"], "private"],
    [["P", "2 timer", "Zone"], "zone"],
  ])("%j is %s", (lines, face) => {
    expect(signsOn(lines)).toMatchObject([{ face, faceUnread: false, words: "2 timer" }]);
  });

  test("is left to the driver where there is no P, also further down the pole", () => {
    expect(signsOn(["P", "2 timer", { text: "7-9", y: 250 }])).toMatchObject([
      { faceUnread: false, words: "2 timer" },
      { faceUnread: true, words: "7-9" },
    ]);
  });
});

describe("a photo gives no sign", () => {
  test.each([[[]], [["P"]]])("if its only text is %j", (lines) => {
    expect(readPhoto(paintedPlate(lines))).toEqual({ problem: "no_text" });
  });

  test("if it is blurred", () => {
    expect(readPhoto(outOfFocus([]))).toEqual({ problem: "blurred" });
  });

  test("if it holds more than the reader takes, since the rest may matter", () => {
    const lines = Array(12).fill("Parkering sker på eget ansvar og efter vilkårene");
    expect(readPhoto(paintedPlate(lines))).toEqual({ problem: "too_much_text" });
  });
});
