import { forbids, plateLines, type PostedSign, type SignFace } from "@kvarter/core";
import { roadside } from "@kvarter/core/colors";
import { signText, symbolsText } from "./report-words";

function Face({ face }: { face: SignFace }) {
  return (
    <svg viewBox="0 0 100 100" className={face === "zone" ? "mx-auto mb-1 size-12" : "size-18"}>
      {forbids(face) ? (
        <g stroke={roadside.red} strokeWidth={11}>
          <circle cx={50} cy={50} r={44} fill={roadside.blue} />
          <path d={face === "no_stopping" ? "M19 19l62 62M81 19 19 81" : "M19 19l62 62"} />
        </g>
      ) : (
        <g stroke={roadside.white}>
          <rect
            x={2}
            y={2}
            width={96}
            height={96}
            rx={10}
            strokeWidth={4}
            fill={face === "private" ? roadside.black : roadside.blue}
          />
          <path d="M37 78V28h17a13 13 0 0 1 0 26H37" fill="none" strokeWidth={12} />
        </g>
      )}
    </svg>
  );
}

function DrawnSign({ sign }: { sign: PostedSign }) {
  const [lines, symbols, zone] = [plateLines(sign), symbolsText(sign), sign.face === "zone"];
  return (
    <div
      role="img"
      aria-label={signText(sign)}
      className="relative flex w-full flex-col items-center gap-1"
    >
      {!zone && <Face face={sign.face} />}
      <div
        style={{ background: roadside.white, color: roadside.black }}
        className="w-full rounded-md border-2 border-current px-1.5 py-2 text-center text-[15px]/5 font-bold wrap-anywhere empty:hidden"
      >
        {zone && <Face face={sign.face} />}
        {lines.map(({ source, red, text }) => (
          <p key={source} style={red ? { color: roadside.red } : undefined}>
            {text}
          </p>
        ))}
        {symbols && <p className="text-xs font-medium italic">{symbols}</p>}
        {zone && <p className="text-lg">Zone</p>}
      </div>
    </div>
  );
}

export function DrawnPole({ signs }: { signs: PostedSign[] }) {
  return (
    <div className="relative flex w-40 shrink-0 flex-col gap-2 rounded-row bg-info/15 px-4 pt-6 pb-8">
      <span
        style={{ background: roadside.pole }}
        className="absolute top-3 bottom-0 left-1/2 w-2 -translate-x-1/2 rounded-t-sm"
      />
      {signs.map((sign, at) => (
        <DrawnSign key={at} sign={sign} />
      ))}
    </div>
  );
}
