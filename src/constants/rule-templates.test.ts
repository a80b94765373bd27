import { RULE_TEMPLATES } from "@/constants/rule-templates";

import collaboration from "../../server/data/products/collaboration.json";
import libraries from "../../server/data/products/libraries.json";
import network from "../../server/data/products/network.json";
import operatingSystems from "../../server/data/products/operating-systems.json";
import servers from "../../server/data/products/servers.json";

const CURATED_PRODUCTS = [collaboration, libraries, network, operatingSystems, servers].flat();

test.each(RULE_TEMPLATES.flatMap(({ fields }) => fields.products ?? []))(
  "the template product $id is curated as $name",
  (product) => {
    expect(CURATED_PRODUCTS.find(({ id }) => id === product.id)).toMatchObject(product);
  },
);
