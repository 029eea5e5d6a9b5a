import type * as v from "valibot";

/**
 * What a build understands of a value: anything (`true`), one of some choices, text of a pattern,
 * or an object with certain fields. A list has the shape of its items.
 */
export type KnownShape = true | Set<unknown> | RegExp | KnownFields;

export interface KnownFields {
  [field: string]: KnownShape;
}

/** The parts of valibot's schemas that tell a shape. */
interface Schema {
  type: string;
  entries?: v.ObjectEntries;
  wrapped?: Schema;
  item?: Schema;
  options?: readonly unknown[];
  pipe?: readonly { requirement?: unknown }[];
}

const PLAIN_TYPES = ["string", "number", "boolean", "custom"];

function shapeOf({ type, entries, wrapped, item, options, pipe }: Schema): KnownShape {
  const inner = wrapped ?? item;
  if (inner) return shapeOf(inner);
  if (entries) return knownFieldsOf({ entries });
  if (type === "picklist") return new Set(options);
  if (!PLAIN_TYPES.includes(type)) throw new Error(`A synced record cannot hold a ${type}.`);
  return pipe?.map((step) => step.requirement).find((it) => it instanceof RegExp) ?? true;
}

/** Limits of size are left out, since a longer note or a higher price is still understood. */
export function knownFieldsOf({ entries }: { entries: v.ObjectEntries }): KnownFields {
  return Object.fromEntries(Object.entries(entries).map(([name, it]) => [name, shapeOf(it)]));
}

/** An unknown field that is null or an empty list says nothing, and so is no obstacle. */
export function isKnown(value: unknown, shape: KnownShape | undefined): boolean {
  if (shape === true || value == null) return true;
  if (Array.isArray(value)) return value.every((item) => isKnown(item, shape));
  if (!shape) return false;
  if (shape instanceof Set) return shape.has(value);
  if (shape instanceof RegExp) return shape.test(value as string);
  const fields = value as Record<string, unknown>;
  for (const name in fields) {
    if (shape[name] !== true && !isKnown(fields[name], shape[name])) return false;
  }
  return true;
}

/** Takes out the choices and patterns that are not known. Unknown fields stay, as nothing reads them. */
export function withoutUnknownValues<Fields extends object>(fields: Fields, known: KnownFields) {
  const entries = Object.entries(fields).map(([name, it]) => [name, knownPart(it, known[name])]);
  return Object.fromEntries(entries) as Fields;
}

function knownPart(value: unknown, shape: KnownShape | undefined): unknown {
  if (!shape || shape === true || isKnown(value, shape)) return value;
  if (Array.isArray(value)) return value.flatMap((item) => knownPart(item, shape) ?? []);
  if (shape instanceof Set || shape instanceof RegExp) return undefined;
  return withoutUnknownValues(value as object, shape);
}
