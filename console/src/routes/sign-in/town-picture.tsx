import { usePhrases } from "@/i18n/language";

const TILT = 14;

/** An imagined town, zoned as the app would show it. */
export function TownPicture() {
  const { hourlyPrice, shortDuration, names } = usePhrases();
  const zones = [
    {
      tone: "info",
      path: "M300 160h180v80h60v160H360v-80h-60z",
      x: 410,
      y: 225,
      label: hourlyPrice(45),
    },
    {
      tone: "caution",
      path: "M120 80h180v240H180v-80h-60z",
      x: 215,
      y: 170,
      label: shortDuration(180),
    },
    { tone: "good", path: "M480 80h180v160H480z", x: 570, y: 155, label: names.status.free },
  ];
  return (
    <svg
      aria-hidden
      viewBox="0 0 740 670"
      preserveAspectRatio="xMidYMid slice"
      className="absolute inset-0 size-full"
    >
      <pattern id="blocks" width="180" height="160" patternUnits="userSpaceOnUse">
        <path
          className="fill-border/60"
          d="M4 4h52v72H4zM64 4h112v32H64zM64 42h50v34H64zM120 42h56v34h-56zM4 84h74v30H4zM4 120h74v36H4zM84 84h32v72H84zM124 84h52l-52 62zM176 94v62h-52z"
        />
      </pattern>
      <g transform={`rotate(${-TILT} 370 335)`}>
        <rect x="-200" y="-200" width="1140" height="1070" fill="url(#blocks)" />
        <g fill="none" className="stroke-card">
          <path
            id="harbour"
            d="M860 220C640 280 620 380 570 450S320 520 200 800"
            strokeWidth="64"
          />
          <use href="#harbour" className="stroke-info/12" />
        </g>
        {zones.map(({ tone, path, x, y, label }) => (
          <g key={tone} data-tone={tone}>
            <path
              d={path}
              strokeWidth="2"
              strokeLinejoin="round"
              className="origin-center scale-97 fill-tone/15 stroke-tone transform-fill"
            />
            <g transform={`translate(${x} ${y}) rotate(${TILT})`}>
              <rect
                x="-42"
                y="-15"
                width="84"
                height="30"
                rx="15"
                className="fill-card stroke-input"
              />
              <text y="5" textAnchor="middle" className="fill-tone text-sm font-semibold">
                {label}
              </text>
            </g>
          </g>
        ))}
        <circle cx="440" cy="320" r="26" className="fill-primary/30" />
        <circle
          cx="440"
          cy="320"
          r="9"
          strokeWidth="4"
          className="fill-primary stroke-primary-foreground"
        />
      </g>
    </svg>
  );
}
