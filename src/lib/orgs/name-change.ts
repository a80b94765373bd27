/** The rename of an organisation or a team. */
export interface NameChange {
  name: string;
  /** The name as displayed when the form opened. */
  originalName: string;
}

export function describeName({ name }: { name?: string }): string[] {
  return [`Name: ${name}`];
}
