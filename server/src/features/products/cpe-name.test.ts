import { expect, test } from "vitest";

import { splitCpeName } from "./cpe-name.ts";

test.each([
  ["cpe:2.3:a:acme:web_server:1.0", ["acme", "web server", "1.0"]],
  [String.raw`cpe:2.3:a:acme:net\:\:ldap_c\+\+:1.0`, ["acme", "net::ldap c++", "1.0"]],
])("%s is split into decoded fields", (criteria, expectedFields) => {
  expect(splitCpeName(criteria).slice(3)).toEqual(expectedFields);
});
