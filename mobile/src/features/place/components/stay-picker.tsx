import { HORIZON_MS, QUICK_STAYS, dayAndTimeText, quickStay, readStayChoice } from "@kvarter/core";
import type { Instant, QuickStay } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, RoundButton } from "@/components/button";
import { ChoicePills } from "@/components/choice-pills";
import { Sheet } from "@/components/overlay";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { TimeGrid } from "@/components/time-grid";
import { Touchable } from "@/components/touchable";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { chooseStay, previewTime, useViewedTime } from "@/state/viewed-time";
import { TIGHT_TEXT_SCALE, corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

const FIELDS = ["from", "until"] as const;
type Field = (typeof FIELDS)[number];

/** The two fields as text, whether typed or picked, so that a wrong one stays as it was entered. */
function useStayDraft(now: Instant) {
  const viewed = useViewedTime();
  const textsOf = (from: Instant, until: Instant | null) => ({
    from: from > now ? dayAndTimeText(from) : "",
    until: until === null ? "" : dayAndTimeText(until),
  });
  const [texts, setTexts] = useState(() => textsOf(viewed.at, viewed.until));
  const [length, setLength] = useState<QuickStay | null>(null);
  const choice = readStayChoice(texts, now);

  function chooseLength(kind: QuickStay) {
    const { from, until } = quickStay(kind, choice.from);
    setLength(kind);
    setTexts(textsOf(from, until));
  }

  /** A quick length follows its start, until the end is set by hand. */
  function edit(field: Field, text: string) {
    const edited = { ...texts, [field]: text };
    if (field === "until") setLength(null);
    else if (length) {
      edited.until = dayAndTimeText(quickStay(length, readStayChoice(edited, now).from).until);
    }
    setTexts(edited);
  }

  return { texts, choice, length, chooseLength, edit };
}

/** Takes a start, and for a stay also an end. */
export function StayPicker({ onClose }: { onClose(): void }) {
  const { t } = useTranslation("nearby", { keyPrefix: "picker" });
  const { moment } = usePhrases();
  const now = useNow();
  const { texts, choice, length, chooseLength, edit } = useStayDraft(now);
  const [active, setActive] = useState<Field>("from");
  const [typing, setTyping] = useState(false);
  const [unfinished, setUnfinished] = useState<Field | null>(null);
  const { from, until, problems } = choice;
  const example = dayAndTimeText(quickStay("overnight", now).until);

  function errorOf(field: Field) {
    const problem = field === unfinished ? undefined : problems[field];
    return problem && t(`problems.${problem}`, { example });
  }

  function shownIn(field: Field): string {
    if (!texts[field].trim()) return t(`empty.${field}`);
    return problems[field] ? texts[field] : moment(choice[field]!, now);
  }

  function confirm() {
    setUnfinished(null);
    const wrong = FIELDS.find((field) => problems[field]);
    if (wrong) return setActive(wrong);
    if (until === null) previewTime(from);
    else chooseStay({ from, until }, length === "three_hours");
    onClose();
  }

  const tabs = (
    <Row gap="sm" align="flex-start">
      {FIELDS.map((field) => (
        <FieldButton
          key={field}
          label={t(field)}
          value={shownIn(field)}
          error={errorOf(field)}
          active={field === active}
          onPress={() => setActive(field)}
        />
      ))}
    </Row>
  );
  const footer = (
    <Row gap="sm">
      <RoundButton
        icon={typing ? "calendar-outline" : "keypad-outline"}
        label={t(typing ? "pick" : "type")}
        onPress={() => {
          setUnfinished(null);
          setTyping(!typing);
        }}
      />
      <Button fill label={t(texts.until ? "showStay" : "showTime")} onPress={confirm} />
    </Row>
  );

  return (
    <Sheet title={t("title")} onClose={onClose} header={!typing && tabs} footer={footer}>
      {typing &&
        FIELDS.map((field) => (
          <TextField
            key={field}
            mono
            label={t(field)}
            value={texts[field]}
            placeholder={field === "from" ? t("empty.from") : undefined}
            hint={t("example", { example })}
            error={errorOf(field)}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            onChangeText={(text) => {
              setUnfinished(field);
              edit(field, text);
            }}
            onBlur={() => setUnfinished(null)}
            onSubmitEditing={confirm}
          />
        ))}
      <ChoicePills
        label={t("length")}
        choices={QUICK_STAYS.map((value) => ({ value, label: t(`quick.${value}`) }))}
        value={length}
        onChange={chooseLength}
      />
      {!typing && (
        <TimeGrid
          value={choice[active] ?? from}
          blank={choice[active] === null}
          min={now}
          max={now + HORIZON_MS}
          onChange={(at) => edit(active, dayAndTimeText(at))}
        />
      )}
    </Sheet>
  );
}

interface FieldButtonProps {
  label: string;
  value: string;
  error?: string;
  /** The calendar below sets this one. */
  active: boolean;
  onPress(): void;
}

function FieldButton({ label, value, error, active, onPress }: FieldButtonProps) {
  const styles = useSheet();
  const tight = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE };
  return (
    <Column fill gap="xs">
      <Touchable
        aria-label={`${label}: ${value}`}
        aria-expanded={active}
        onPress={onPress}
        style={[styles.field, active && styles.active, !!error && styles.wrong]}
      >
        <Text {...tight} variant="overline" ink={active ? "accent" : "quiet"}>
          {label}
        </Text>
        <Text {...tight} variant="small" weight="semibold">
          {value}
        </Text>
      </Touchable>
      {error && (
        <Text {...tight} role="alert" variant="note" weight="semibold" ink="bad">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useSheet = paletteStyles((palette) => ({
  field: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.firmOutline,
    backgroundColor: palette.track,
  },
  active: { borderColor: palette.tones.accent.shape, backgroundColor: palette.tones.accent.wash },
  wrong: { borderColor: palette.tones.bad.shape },
}));
