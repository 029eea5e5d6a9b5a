import {
  DAY_MS,
  HORIZON_MS,
  instantAt,
  minuteOfText,
  ruleDayOf,
  wallClock,
  type Instant,
} from "@kvarter/core";
import { useState } from "react";
import { Button, RoundButton } from "@/components/button";
import { Pill } from "@/components/choice-pills";
import { Sheet } from "@/components/overlay";
import { Section } from "@/components/section";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TimePicker } from "@/components/time-picker";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { useLanguage } from "@/i18n/language";
import { refreshPosition, removePin, useFocus } from "@/state/focus";
import { EXAMPLE_SPOTS, HIGH_STREET_SPOTS } from "../../examples";
import { TOWN_SPOTS } from "../../town-spots";
import { useLocalBillingOptions } from "../billing/local-billing";
import { useSimulation, type Simulation } from "./simulation";
import { words } from "./words";

const TUESDAY = 2;
const TUESDAY_TIMES = ["10:00", "13:05", "14:59", "17:30"];

useSimulation.subscribe((now, before) => {
  if (now.position !== before.position) void refreshPosition();
});

const setClock = (at: Instant) => useSimulation.setState({ clockOffsetMs: at - Date.now() });

function nextWorkingTuesdayAt(time: string): Instant {
  let { day } = wallClock(Date.now());
  while (ruleDayOf(day) !== TUESDAY) day++;
  return instantAt(day, minuteOfText(time));
}

export function DevelopmentControl() {
  const text = words[useLanguage()];
  const { clockOffsetMs, position } = useSimulation();
  const { refusesPurchases } = useLocalBillingOptions();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const simulating = clockOffsetMs !== 0 || position !== "device";

  return (
    <>
      <RoundButton
        icon={simulating ? "flask" : "flask-outline"}
        ink={simulating ? "caution" : "quiet"}
        label={text.title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={text.title} note={text.note} onClose={close}>
          <ClockChoices />
          <PositionChoices />
          <Section overline={text.store}>
            <Row>
              <Pill
                role="checkbox"
                label={text.refusePurchases}
                chosen={refusesPurchases}
                onPress={() =>
                  useLocalBillingOptions.setState({ refusesPurchases: !refusesPurchases })
                }
              />
            </Row>
          </Section>
          <Button label="OK" onPress={close} />
        </Sheet>
      )}
    </>
  );
}

function ClockChoices() {
  const text = words[useLanguage()];
  const phrases = usePhrases();
  const now = useNow();
  const { clockOffsetMs } = useSimulation();
  const [picking, setPicking] = useState(false);
  return (
    <Section overline={text.clock} aside={<Text variant="mono">{phrases.dateAndTime(now)}</Text>}>
      <Row gap="sm" wrap>
        <Pill
          label={text.realTime}
          disabled={clockOffsetMs === 0}
          onPress={() => useSimulation.setState({ clockOffsetMs: 0 })}
        />
        {TUESDAY_TIMES.map(nextWorkingTuesdayAt).map((at) => (
          <Pill key={at} label={phrases.dayAndTime(at)} onPress={() => setClock(at)} />
        ))}
        <Pill label={text.otherTime} onPress={() => setPicking(true)} />
      </Row>
      {picking && (
        <TimePicker
          title={text.clock}
          value={now}
          min={now - DAY_MS}
          max={now + HORIZON_MS}
          stepMinutes={5}
          onPick={setClock}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}

function PositionChoices() {
  const text = words[useLanguage()];
  const chosen = useSimulation(({ position }) => JSON.stringify(position));
  const pin = useFocus((focus) => focus.pin);
  const named = (spots: Record<string, Simulation["position"]>) =>
    Object.fromEntries(
      Object.entries(spots).map(([name, spot]) => [
        text.spots[name as keyof typeof text.spots],
        spot,
      ]),
    );
  const groups: Record<string, Record<string, Simulation["position"]>> = {
    [text.position]: {
      [text.device]: "device",
      [text.denied]: "denied",
      ...(pin && { [text.atPin]: pin }),
      ...TOWN_SPOTS,
    },
    [text.examples]: named(EXAMPLE_SPOTS),
    [text.highStreet]: named(HIGH_STREET_SPOTS),
  };
  return Object.entries(groups).map(([title, positions]) => (
    <Section key={title} overline={title}>
      <Row role="radiogroup" aria-label={title} gap="sm" wrap>
        {Object.entries(positions).map(([label, position]) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            chosen={JSON.stringify(position) === chosen}
            onPress={() => {
              removePin();
              useSimulation.setState({ position });
            }}
          />
        ))}
      </Row>
    </Section>
  ));
}
