import { fireEvent, screen } from "@testing-library/react-native";
import { Formik } from "formik";
import { useState } from "react";
import { object, string } from "yup";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SwipeRow } from "@/components/ui/swipe-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useToast } from "@/components/ui/toast";
import { inAppDialogs } from "@/services/in-app-dialogs";

import { renderScreen } from "../../../test/support/render-app";
import { advanceTime } from "../../../test/support/user-steps";

test("a loading button ignores presses", async () => {
  const onPress = jest.fn();
  const { user } = await renderScreen(() => <Button label="Save" isLoading onPress={onPress} />);

  await user.press(screen.getByRole("button", { name: "Save", busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test("a password field reveals its text on request", async () => {
  const { user } = await renderScreen(() => <TextField label="Password" isPassword />);

  await user.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("a form field shows its error only after it loses focus", async () => {
  const { user } = await renderScreen(() => (
    <Formik
      initialValues={{ name: "" }}
      validationSchema={object({ name: string().min(3, "Too short.") })}
      onSubmit={jest.fn()}
    >
      <FormTextField name="name" label="Name" />
    </Formik>
  ));

  await user.type(screen.getByLabelText("Name"), "a", { skipBlur: true });
  expect(screen.queryByText("Too short.")).toBeNull();
  fireEvent(screen.getByLabelText("Name"), "blur");

  expect(await screen.findByRole("alert")).toHaveTextContent("Too short.");
});

test("a locked switch row offers the upgrade instead of a switch", async () => {
  const onLockedPress = jest.fn();
  const { user } = await renderScreen(() => (
    <SwitchRow
      title="Digest"
      isOn={false}
      onChange={jest.fn()}
      isLocked
      onLockedPress={onLockedPress}
    />
  ));

  await user.press(screen.getByRole("button", { name: "Digest, locked" }));

  expect(onLockedPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole("switch")).toBeNull();
});

test("a progress bar for 0 of 0 has the value 0", async () => {
  await renderScreen(() => <ProgressBar label="Acknowledged" fraction={NaN} />);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
});

describe("a swipe action", () => {
  async function renderSwipeRow() {
    const onDelete = jest.fn();
    const { user } = await renderScreen(() => (
      <SwipeRow actions={[{ label: "Delete", icon: "delete", onPress: onDelete }]}>
        {(childProps) => <ListRow title="Row" onPress={jest.fn()} {...childProps} />}
      </SwipeRow>
    ));
    return { user, onDelete, row: screen.getByRole("button", { name: "Row" }) };
  }

  test("is reachable by a screen reader", async () => {
    const { onDelete, row } = await renderSwipeRow();

    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "Delete" } });

    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  test("is reachable by a long press", async () => {
    const { user, onDelete, row } = await renderSwipeRow();

    await user.longPress(row);
    await user.press(screen.getByRole("button", { name: "Delete" }));

    expect(onDelete).toHaveBeenCalledTimes(1);
  });
});

test("closing a sheet removes its content", async () => {
  const { user } = await renderScreen(function SheetScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <BottomSheet isOpen={isOpen} title="Filters" onClose={() => setIsOpen(false)}>
        <Text>Content</Text>
      </BottomSheet>
    );
  });

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.queryByText("Content")).toBeNull();
});

test("a toast is dismissed after its timeout", async () => {
  const { user } = await renderScreen(function ToastScreen() {
    const { showToast } = useToast();
    return <Button label="Copy" onPress={() => showToast("Copied")} />;
  });
  await user.press(screen.getByRole("button", { name: "Copy" }));
  expect(screen.getByText("Copied")).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.queryByText("Copied")).toBeNull();
});

test("a text prompt resolves to the typed text", async () => {
  const onResult = jest.fn();
  const options = { title: "Rename search", fieldLabel: "Name", confirmLabel: "Save" };
  const { user } = await renderScreen(() => (
    <Button label="Rename" onPress={() => void inAppDialogs.promptText(options).then(onResult)} />
  ));

  await user.press(screen.getByRole("button", { name: "Rename" }));
  await user.type(screen.getByLabelText("Name"), "VPN");
  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(onResult).toHaveBeenCalledWith("VPN");
});
