import { TERM_TAGS } from "./terms.ts";

export const SIDES = ["left", "right"] as const;
export type Side = (typeof SIDES)[number];

type Tags = Record<string, unknown>;

const SIDE_KEY = /^parking:(lane:)?(left|right|both)/;
const OLD_BANS = ["no_parking", "no_stopping", "no_standing", "fire_lane"];

export const isLot = (tags: Tags) => tags.amenity === "parking";

export const isTaggedStreet = (tags: Tags) =>
  Boolean(tags.highway) && !isLot(tags) && Object.keys(tags).some((key) => SIDE_KEY.test(key));

/** One side's tags, under the keys that a lot has them. */
export function tagsOfSide(tags: Tags, side: Side): Tags {
  const lane = tags[`parking:lane:${side}`] ?? tags["parking:lane:both"];
  const own: Tags = OLD_BANS.some((ban) => ban === lane) ? { restriction: "no_parking" } : {};
  for (const key of TERM_TAGS) {
    own[key] = tags[`parking:${side}:${key}`] ?? tags[`parking:both:${key}`] ?? own[key] ?? null;
  }
  return { ...own, name: tags.name ?? null, "@id": tags["@id"] ?? null, "@side": side };
}
