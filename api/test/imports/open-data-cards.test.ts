import { readFileSync } from "node:fs";
import path from "node:path";
import { PlaceIndex, attachRules, cardFactsAtSpot } from "@kvarter/core";
import { phrasebook } from "@kvarter/phrasebook";
import { expect, test } from "vitest";
import { onOpenData } from "../../../test/support/open-data.ts";
import { importer } from "../support/importing.ts";

onOpenData("the card on Copenhagen's real kerbs", (folder) => {
  let placeIndex;

  async function copenhagen() {
    const { run, stored } = await importer();
    for (const layer of ["zones", "kerbs"]) {
      await run(
        `copenhagen-${layer}`,
        readFileSync(path.join(folder, `copenhagen/${layer}.geojson`)),
      );
    }
    return new PlaceIndex(attachRules(await stored()));
  }

  // prettier-ignore
  test.each([
    [55.666353, 12.596273, "14:50", /^Amager Boulevard, 2 m away: no parking from 15:00$/],
    [55.682512, 12.58241, "22:00", /^Adelgade, \d+ m away: no parking from Wed 08:00$/],
    [55.696742, 12.546465, "14:50", /^Allersgade, [1-6] m away: no parking$/],
    [55.652852, 12.611269, "10:00", /^This kerb’s own time limit is not known$/],
    [55.652852, 12.611269, "10:00", /^Sundbyvester as a whole: max 3 hours/],
    [55.675388, 12.568236, "10:00", /^Max 15 minutes · set disc to 10:00 · move by 10:15$/],
  ])("%d, %d at %s says %s", async (lat, lng, time, line) => {
    placeIndex ??= await copenhagen();
    const facts = cardFactsAtSpot(placeIndex, { lat, lng }, Date.parse(`2027-01-12T${time}+01:00`));
    expect(phrasebook("en").cardLines(facts)).toContainEqual(expect.stringMatching(line));
  });
});
