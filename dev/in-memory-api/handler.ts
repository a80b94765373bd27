import type { Page } from "@/lib/api/pagination";
import type { paths } from "@/lib/api/schema";
import type { Problem } from "@/lib/api/types";

type Method = "get" | "post" | "put" | "patch" | "delete";

/** Every operation of the generated schema under a key such as "GET /items/{id}". */
type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
          ? { key: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
          : never;
      }[Method];
    }[keyof paths] as Entry["key"]
  ]: Entry["operation"];
};

export type RouteKey = keyof Operations;

type ContentOf<Message> = Message extends { content: infer Content }
  ? Content[keyof Content]
  : void;

type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? ContentOf<NonNullable<Body>>
  : never;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? ContentOf<Responses[Exclude<keyof Responses, "default">]>
  : never;

type PathParams<Operation> = Operation extends { parameters: { path: infer Params } }
  ? Params
  : unknown;

/** Returns the success body: JSON, a string for a text response, or nothing for a 204. */
export type Handler<Key extends RouteKey, State> = (request: {
  state: State;
  params: PathParams<Operations[Key]>;
  query: URLSearchParams;
  body: RequestBody<Operations[Key]>;
}) => ResponseBody<Operations[Key]> | Promise<ResponseBody<Operations[Key]>>;

export type Handlers<State> = { [Key in RouteKey]?: Handler<Key, State> };

export type ScriptedProblem = Omit<Problem, "title">;

/** Thrown by a handler to respond with problem details. */
export class ProblemError extends Error {
  readonly problem: ScriptedProblem;

  constructor(problem: ScriptedProblem) {
    super(problem.detail);
    this.problem = problem;
  }
}

/** Returns the row with `id`, or throws a 404 problem. */
export function findById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (row) return row;
  throw new ProblemError({ status: 404, code: "not_found", detail: "This could not be found." });
}

const DEFAULT_PAGE_SIZE = 20;

/** Returns the page of `rows` that the query's `cursor` and `limit` select. */
export function getPage<Row>(rows: Row[], query: URLSearchParams): Page<Row> {
  const startIndex = Number(query.get("cursor") ?? 0);
  const endIndex = startIndex + Number(query.get("limit") ?? DEFAULT_PAGE_SIZE);
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
