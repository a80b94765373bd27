import { act, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { Modal } from "react-native";
import { object, string } from "yup";

import { Form } from "@/components/forms/form";
import { FormSheet } from "@/components/forms/form-sheet";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { useToast } from "@/components/ui/toast";

import { renderScreen } from "./support/render-app";
import { advanceTime, enterText } from "./support/user-steps";

function SheetScreen() {
  const { showToast } = useToast();
  return (
    <BottomSheet isOpen title="Options" onClose={() => {}}>
      <Button label="Copy" onPress={() => showToast("Copied")} />
    </BottomSheet>
  );
}

test("a toast is drawn in the window of an open sheet", async () => {
  const { user } = await renderScreen(SheetScreen);

  await user.press(screen.getByRole("button", { name: "Copy" }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Copied")).toBeOnTheScreen();
});

test("a sheet reopens after the paywall that covered it closes", async () => {
  await renderScreen(SheetScreen);
  act(() => router.push("/paywall"));
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(screen.queryByText("Options", { includeHiddenElements: true })).toBeNull();

  act(() => router.back());

  expect(await screen.findByText("Options")).toBeOnTheScreen();
});

test("a sheet's form keeps its text while another screen covers it", async () => {
  await renderScreen(() => (
    <FormSheet isOpen title="New team" onClose={() => {}}>
      <Form
        initialValues={{ name: "" }}
        schema={object({ name: string().required() })}
        submitLabel="Save"
        onSubmit={jest.fn()}
      >
        <FormTextField name="name" label="Name" />
      </Form>
    </FormSheet>
  ));
  await enterText("Name", "Red team");

  act(() => router.push("/inbox"));
  await advanceTime();
  act(() => router.back());

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Red team");
});
