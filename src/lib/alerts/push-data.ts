import { number, object, string } from "yup";

const itemPushSchema = object({
  type: string().oneOf(["item"]).required(),
  itemId: string().uuid().required(),
}).required();

const badgeSchema = object({ badge: number().integer().min(0).required() })
  .json()
  .required();

/** Returns the item that a notification's `data` names, or null for any other or malformed data. */
export function getPushItemId(data: unknown): string | null {
  return itemPushSchema.isValidSync(data, { strict: true }) ? data.itemId : null;
}

/** Returns the unread count in a push's JSON `dataString`, or null if it has none. */
export function getPushBadgeCount(dataString: string | undefined): number | null {
  return badgeSchema.isValidSync(dataString) ? badgeSchema.cast(dataString).badge : null;
}
