import type { ReactElement } from "react";
import { object, string } from "yup";

import { Form } from "@/components/forms/form";
import { FormSheet } from "@/components/forms/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { useResolveProductList } from "@/hooks/products/use-product-catalogue";
import type { Schemas } from "@/lib/api/types";

const listFormSchema = object({
  text: string()
    .required("Paste or type at least one product.")
    .matches(/[\p{L}\p{N}]/u, "Paste or type at least one product."),
});

interface PasteSheetProps {
  initialText: string;
  onResolve: (list: Schemas["ResolvedProductList"]) => void;
  onClose: () => void;
}

export function PasteSheet({ initialText, onResolve, onClose }: PasteSheetProps): ReactElement {
  const { mutateAsync: resolveList } = useResolveProductList();

  async function submitList({ text }: { text: string }): Promise<void> {
    onResolve(await resolveList(text));
    onClose();
  }

  return (
    <FormSheet isOpen title="Paste a list" height="60%" onClose={onClose}>
      <Form
        initialValues={{ text: initialText }}
        schema={listFormSchema}
        submitLabel="Find these products"
        onSubmit={submitList}
      >
        <FormTextField
          name="text"
          label="Your products"
          hint="One a line or separated by commas, with or without versions."
          placeholder={"FortiGate 7.4.2\nExchange, Chrome, OpenSSL"}
          multiline
          numberOfLines={6}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Form>
    </FormSheet>
  );
}
