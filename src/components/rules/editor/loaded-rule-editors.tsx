import type { ComponentProps, ReactElement } from "react";

import { RuleEditor } from "@/components/rules/editor/rule-editor";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useProduct } from "@/hooks/products/use-product";
import { useRuleSnapshot } from "@/hooks/rules/use-rules";
import { toRuleName } from "@/lib/rules/rule-form";

const SECTION_HEIGHTS = [52, 112, 64, 44, 312];

function EditorPlaceholder({
  query,
}: Pick<ComponentProps<typeof QueryPlaceholder>, "query">): ReactElement {
  return (
    <ScrollPage>
      <QueryPlaceholder query={query}>
        <SkeletonGroup>
          {SECTION_HEIGHTS.map((height) => (
            <Skeleton key={height} height={height} radius={20} />
          ))}
        </SkeletonGroup>
      </QueryPlaceholder>
    </ScrollPage>
  );
}

/** Loads the rule with `ruleId` and then edits it. */
export function StoredRuleEditor({ ruleId }: { ruleId: string }): ReactElement {
  const { data: rule, error, refetch } = useRuleSnapshot(ruleId);
  return rule ? <RuleEditor rule={rule} /> : <EditorPlaceholder query={{ error, refetch }} />;
}

/** Loads the product with `productId` and then edits a new rule for it. */
export function ProductRuleEditor({ productId }: { productId: string }): ReactElement {
  const { data: product, error, refetch } = useProduct(productId);
  if (!product) return <EditorPlaceholder query={{ error, refetch }} />;
  const { id, name } = product;
  return <RuleEditor templateFields={{ name: toRuleName(name), products: [{ id, name }] }} />;
}
