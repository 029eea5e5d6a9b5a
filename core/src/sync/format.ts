/**
 * The format of `GET /zones`. A new field or choice does not change it, since phones notice those
 * themselves. Raise it for what they cannot notice, such as a new meaning of an old field.
 */
export const SYNC_FORMAT = 2;

/** A record that was simplified for format 1 carries its original, for when the app is updated. */
export type Synced<Item> = Item & { original?: Omit<Item, "polygon"> };
