import { object, string } from "yup";

const itemPushSchema = object({
  type: string().oneOf(["item"]).required(),
  itemId: string().uuid().required(),
}).required();

/** Returns the item id in a notification's `data`, or null for any other or malformed data. */
export function getPushItemId(data: unknown): string | null {
  return itemPushSchema.isValidSync(data, { strict: true }) ? data.itemId : null;
}

const assignmentPushSchema = object({
  type: string().oneOf(["assignment"]).required(),
  taskId: string().uuid(),
}).required();

/** Reads an assignment's `data`, in which `taskId` is absent for several tasks. Null for other data. */
export function parseAssignmentPush(data: unknown): { taskId?: string } | null {
  return assignmentPushSchema.isValidSync(data, { strict: true }) ? data : null;
}
